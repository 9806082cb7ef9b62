import {Pressable, StyleSheet} from 'react-native';
import {TOUCH, TYPE} from '../../theme/tokens';
import Checklists from '../checklists/checklists';
import NoteToolbar from '../keyboard/note_toolbar';
import Deferred from '../parts/deferred';
import ScrollArea from '../parts/scroll_area';
import Screen from '../shell/screen';
import useEditor from '../writing/use_editor';
import Writing from '../writing/writing';
import Attachments from './attachments';
import {FolderLine} from './folder_line';
import NoteHeading from './note_heading';
import {SaveFailure} from './save_state';
import Tags from './tags';

/** `start` says where the cursor begins: title, writing, tags or checklist. */
export default function NoteEditor({note, start}) {
  const editor = useEditor(note, start === 'writing');
  return (
    <Screen
      footer={
        <Deferred>
          <NoteToolbar note={note} editor={editor} />
        </Deferred>
      }>
      <Deferred>
        <SaveFailure note={note} />
      </Deferred>
      <ScrollArea>
        <Deferred height={TYPE.tiny.lineHeight}>
          <FolderLine note={note} />
        </Deferred>
        <NoteHeading
          note={note}
          startsInTitle={start === 'title'}
          focusWriting={editor.focus}
        />
        <Deferred height={TOUCH} immediate={start === 'tags'}>
          <Tags note={note} startsEditing={start === 'tags'} />
        </Deferred>
        <Writing note={note} editor={editor} />
        <Deferred immediate={start === 'checklist'}>
          <Checklists note={note} />
          <Attachments note={note} />
        </Deferred>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => note.checklists.length === 0 && editor.focus()}
          style={styles.rest}
        />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({rest: {flexGrow: 1, minHeight: 72}});
