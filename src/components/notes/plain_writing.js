import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {documentFromText, plainText} from '../../rules/document';
import Input from '../parts/input';

/** Quick note's writing. A native input takes keystrokes at once, as a web page cannot. */
export default observer(function PlainWriting({note, inputRef}) {
  return (
    <Input
      ref={inputRef}
      label="Note text"
      placeholder="Start writing"
      face="writing"
      multiline
      autoFocus
      value={plainText(note.body)}
      onChangeText={text => note.setWriting(documentFromText(text))}
      style={styles.writing}
    />
  );
});

const styles = StyleSheet.create({
  writing: {
    flexGrow: 1,
    minHeight: 104,
    paddingTop: 4,
    paddingBottom: 24,
    verticalAlign: 'top',
  },
});
