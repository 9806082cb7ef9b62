import {Pressable, StyleSheet} from 'react-native';
import Checklists from '../checklists/checklists';
import NoteToolbar from '../keyboard/note_toolbar';
import ScrollingPage from '../parts/scrolling_page';
import Screen from '../shell/screen';
import useWritingPage from '../writing/use_writing_page';
import Writing from '../writing/writing';
import Attachments from './attachments';
import {FolderLine} from './folder_line';
import NoteHeading from './note_heading';
import {SaveFailure} from './save_state';
import Tags from './tags';

/** `start` says where the cursor begins: title, writing or tags. */
export default function NoteEditor({note, start}) {
  const page = useWritingPage(note, start === 'writing');
  return (
    <Screen footer={<NoteToolbar note={note} page={page} />}>
      <SaveFailure note={note} />
      <ScrollingPage>
        <FolderLine note={note} />
        <NoteHeading
          note={note}
          startsInTitle={start === 'title'}
          focusWriting={page.focus}
        />
        <Tags note={note} startsEditing={start === 'tags'} />
        <Writing note={note} page={page} />
        <Checklists note={note} />
        <Attachments note={note} />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => note.checklists.length === 0 && page.focus()}
          style={styles.rest}
        />
      </ScrollingPage>
    </Screen>
  );
}

const styles = StyleSheet.create({rest: {flexGrow: 1, minHeight: 72}});
