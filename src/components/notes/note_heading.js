import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {TOUCH} from '../../theme/tokens';
import FieldPanel from '../fields/field_panel';
import RetainedFields from '../fields/retained_fields';
import NoteReminders from '../reminders/note_reminders';
import FindMark from './find_mark';
import NoteInput from './note_input';
import useFocusChain from './use_focus_chain';

const TitleInput = observer(({note, chain, autoFocus}) => (
  <View>
    <FindMark note={note} inputs={['title']} />
    <NoteInput
      note={note}
      input="title"
      label="Title"
      placeholder="Title"
      face="title"
      multiline
      autoFocus={autoFocus}
      value={note.title}
      onChangeText={note.setTitle}
      style={styles.title}
      {...chain.link('title')}
    />
  </View>
));

/** What stands above the writing, in Quick note and the editor alike. */
export default function NoteHeading({note, startsInTitle, focusWriting}) {
  const chain = useFocusChain(note, focusWriting);
  return (
    <>
      <TitleInput note={note} chain={chain} autoFocus={startsInTitle} />
      <NoteReminders note={note} />
      <FieldPanel note={note} chain={chain} />
      <RetainedFields note={note} />
    </>
  );
}

const styles = StyleSheet.create({
  title: {minHeight: TOUCH, paddingTop: 7, paddingBottom: 7},
});
