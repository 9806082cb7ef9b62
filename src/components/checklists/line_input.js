import {useLayoutEffect, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import NoteInput from '../notes/note_input';

const MOMENT_MS = 150;

/** Returns a function that says whether `value` has only just changed. */
function useJustChanged(value) {
  const last = useRef({value, at: 0});
  useLayoutEffect(() => {
    const isChange =
      value !== null &&
      last.current.value !== null &&
      value !== last.current.value;
    last.current = {value, at: isChange ? Date.now() : 0};
  }, [value]);
  return () => Date.now() - last.current.at < MOMENT_MS;
}

/** `typingAt` is the row's position while it has the cursor, and otherwise null. */
export default function LineInput({note, line, typingAt, style}) {
  const input = useRef(null);
  const selection = useRef(null);
  const isTyping = typingAt !== null;

  const hasJustMoved = useJustChanged(typingAt);
  const editedAt = useRef(0);

  useLayoutEffect(() => {
    if (isTyping && !input.current.isFocused()) {
      input.current.focus();
    }
  }, [isTyping]);

  // A phone takes a row out and puts it back to move it, which blurs it.
  const onBlur = () =>
    hasJustMoved() && note.typing_line_id === line.id
      ? input.current?.focus()
      : note.stopTyping(line.id);

  // A phone delivers every waiting event before it draws, so `line` may be out of date.
  const hasCursor = () => note.typing_line_id === line.id;

  function breakLine({nativeEvent: {text}}) {
    const {start = text.length, end = start} = selection.current ?? {};
    if (hasCursor()) {
      note.typeLine(line.id, `${text.slice(0, start)}\n${text.slice(end)}`);
    }
  }

  function onKeyPress(event) {
    // Some Android keyboards report a Backspace after the change that it made.
    const isEcho =
      Platform.OS === 'android' && Date.now() - editedAt.current < MOMENT_MS;
    if (
      event.nativeEvent.key === 'Backspace' &&
      hasCursor() &&
      (note.rowOf(line.id).row.line.text === '' ||
        (event.target.selectionEnd ?? selection.current?.end) === 0) &&
      !isEcho
    ) {
      event.preventDefault();
      note.joinUp(line.id);
    }
  }

  return (
    <NoteInput
      note={note}
      input={line.id}
      ref={input}
      label="Item"
      multiline
      value={line.text}
      onChangeText={text => {
        editedAt.current = Date.now();
        note.typeLine(line.id, text);
      }}
      initialSelection={
        isTyping &&
        note.typing_caret !== null && {
          start: note.typing_caret,
          end: note.typing_caret,
        }
      }
      onSelect={range => (selection.current = range)}
      submitBehavior="submit"
      onSubmitEditing={breakLine}
      onKeyPress={onKeyPress}
      onFocus={() => note.startTyping(line.id)}
      onBlur={onBlur}
      autoFocus={isTyping}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {flex: 1, paddingTop: 13, paddingBottom: 13},
});
