import {useLayoutEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Input from '../parts/input';

export default function LineInput({note, line, isTyping, style}) {
  const input = useRef(null);
  const selection = useRef(null);

  useLayoutEffect(() => {
    if (isTyping && !input.current.isFocused()) {
      input.current.focus();
    }
  }, [isTyping]);

  function breakLine() {
    const {start = line.text.length, end = start} = selection.current ?? {};
    note.typeLine(
      line.id,
      `${line.text.slice(0, start)}\n${line.text.slice(end)}`,
    );
  }

  function onKeyPress(event) {
    if (event.nativeEvent.key === 'Backspace' && line.text === '') {
      event.preventDefault();
      note.removeRow(line.id);
    }
  }

  return (
    <Input
      ref={input}
      label="Item"
      multiline
      value={line.text}
      onChangeText={text => note.typeLine(line.id, text)}
      onSelectionChange={({nativeEvent}) =>
        (selection.current = nativeEvent.selection)
      }
      submitBehavior="submit"
      onSubmitEditing={breakLine}
      onKeyPress={onKeyPress}
      onFocus={() => note.startTyping(line.id)}
      onBlur={() => note.stopTyping(line.id)}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {flex: 1, paddingTop: 13, paddingBottom: 13},
});
