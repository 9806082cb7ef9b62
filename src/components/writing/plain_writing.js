import {untracked} from 'mobx';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {plainText} from '../../rules/writing/document';
import NoteInput from '../notes/note_input';
import {PLACEHOLDER, SMALLEST_HEIGHT, WRITING_PADDING} from './writing_style';

/** The writing in a native input, which takes keystrokes at once, as a web view cannot. */
export default observer(function PlainWriting({note, style, ...props}) {
  const [initialSelection] = useState(() =>
    untracked(() => note.writing_selection),
  );
  return (
    <NoteInput
      note={note}
      input="writing"
      label="Note text"
      placeholder={PLACEHOLDER}
      face="writing"
      multiline
      autoFocus
      initialSelection={initialSelection}
      value={plainText(note.body)}
      onChangeText={note.typeWriting}
      onSelect={note.selectWriting}
      style={[styles.writing, style]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  writing: {
    minHeight: SMALLEST_HEIGHT,
    paddingTop: WRITING_PADDING,
    paddingBottom: WRITING_PADDING,
    verticalAlign: 'top',
  },
});
