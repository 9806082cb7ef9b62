import {reaction} from 'mobx';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import Input from '../parts/input';

/** One of a note's inputs. It takes the cursor when the note asks it to. */
export default function NoteInput({
  ref,
  note,
  input,
  initialSelection,
  onSelect,
  onFocus,
  ...props
}) {
  const native = useRef(null);
  // Set only until the input has moved its caret there.
  const [selection, setSelection] = useState(initialSelection);
  useImperativeHandle(ref, () => native.current, []);
  useEffect(
    () =>
      reaction(
        () => note.focus_request,
        request => {
          if (request?.input === input) {
            note.requestFocus(null);
            native.current.focus();
            setSelection(
              request.caret >= 0 && {start: request.caret, end: request.caret},
            );
          }
        },
        {fireImmediately: true},
      ),
    [note, input],
  );
  return (
    <Input
      ref={native}
      selection={selection || undefined}
      {...props}
      onSelectionChange={({nativeEvent}) => {
        setSelection(null);
        onSelect?.(nativeEvent.selection);
      }}
      onChangeText={text => {
        setSelection(null);
        props.onChangeText(text);
      }}
      onFocus={event => {
        note.enterInput(input);
        onFocus?.(event);
      }}
    />
  );
}
