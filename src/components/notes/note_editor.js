import {Pressable, StyleSheet} from 'react-native';
import {TOUCH, TYPE} from '../../theme/tokens';
import Checklists from '../checklists/checklists';
import NoteToolbar from '../keyboard/note_toolbar';
import Later from '../parts/later';
import ScrollingPage from '../parts/scrolling_page';
import Screen from '../shell/screen';
import useWritingPage from '../writing/use_writing_page';
import Writing from '../writing/writing';
import Attachments from './attachments';
import {FolderLine} from './folder_line';
import NoteHeading from './note_heading';
import {SaveFailure} from './save_state';
import Tags from './tags';

/** `start` says where the cursor begins: title, writing, tags or checklist. */
export default function NoteEditor({note, start}) {
  const page = useWritingPage(note, start === 'writing');
  return (
    <Screen
      footer={
        <Later>
          <NoteToolbar note={note} page={page} />
        </Later>
      }>
      <Later>
        <SaveFailure note={note} />
      </Later>
      <ScrollingPage>
        <Later height={TYPE.tiny.lineHeight}>
          <FolderLine note={note} />
        </Later>
        <NoteHeading
          note={note}
          startsInTitle={start === 'title'}
          focusWriting={page.focus}
        />
        <Later height={TOUCH} unless={start === 'tags'}>
          <Tags note={note} startsEditing={start === 'tags'} />
        </Later>
        <Writing note={note} page={page} />
        <Later unless={start === 'checklist'}>
          <Checklists note={note} />
          <Attachments note={note} />
        </Later>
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
