import {observable} from 'mobx';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/theme';
import {TOUCH} from '../../theme/tokens';
import Checklists from '../checklists/checklists';
import NoteHeader from '../header/note_header';
import useComputed from '../hooks/use_computed';
import NoteToolbar from '../keyboard/note_toolbar';
import Deferred from '../parts/deferred';
import ScrollArea from '../parts/scroll_area';
import Screen from '../shell/screen';
import useEditor from '../writing/use_editor';
import Writing from '../writing/writing';
import Attachments from './attachments';
import {FOLDER_LINE_HEIGHT, FolderLine} from './folder_line';
import NoteHeading from './note_heading';
import {SaveFailure} from './save_state';
import SuggestionCard from './suggestion_card';
import Tags from './tags';

const TITLE_HIDDEN_AT = 56;

const ScrollingHeader = observer(({note, scroll}) => {
  const {colors} = useTheme();
  const isScrolled = useComputed(() => scroll.get() > TITLE_HIDDEN_AT);
  return (
    <>
      <NoteHeader note={note} isScrolled={isScrolled} />
      {isScrolled && (
        <View style={[styles.edge, {backgroundColor: colors.line}]} />
      )}
    </>
  );
});

/** `start` says where the cursor begins: title, writing, tags or checklist. */
export default function NoteEditor({note, start, suggests}) {
  const editor = useEditor(note, start === 'writing');
  const [scroll] = useState(() => observable.box(0));
  return (
    <Screen
      footer={
        <Deferred>
          {suggests && <SuggestionCard note={note} />}
          <NoteToolbar note={note} editor={editor} />
        </Deferred>
      }>
      <Deferred>
        <ScrollingHeader note={note} scroll={scroll} />
        <SaveFailure note={note} />
      </Deferred>
      <ScrollArea offset={scroll}>
        <Deferred height={FOLDER_LINE_HEIGHT}>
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

const styles = StyleSheet.create({
  edge: {position: 'absolute', zIndex: 1, left: 0, right: 0, height: 1},
  rest: {flexGrow: 1, minHeight: 72},
});
