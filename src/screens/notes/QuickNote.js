import {observer} from 'mobx-react';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import Checklists from '../../components/checklists/checklists';
import QuickNoteHeader from '../../components/header/quick_note_header';

import QuickToolbar from '../../components/keyboard/quick_toolbar';
import {FolderChipLine} from '../../components/notes/folder_line';
import NoteHeading from '../../components/notes/note_heading';
import SuggestionCard from '../../components/notes/suggestion_card';
import Tags from '../../components/notes/tags';
import PlainWriting from '../../components/writing/plain_writing';
import {SaveFailure} from '../../components/notes/save_state';
import withNote from '../../components/notes/with_note';
import Deferred from '../../components/parts/deferred';
import ScrollArea from '../../components/parts/scroll_area';
import Screen from '../../components/shell/screen';
import {TOUCH} from '../../theme/tokens';

const AcceptedTags = observer(
  ({note}) => note.tags.length > 0 && <Tags note={note} />,
);

const AcceptedItems = observer(
  ({note}) =>
    note.accepted.some(offer => offer.items) && <Checklists note={note} />,
);

function QuickNoteScreen({note}) {
  const writing = useRef(null);
  const focusWriting = () => writing.current?.focus();
  return (
    <Screen
      footer={
        <Deferred>
          <SuggestionCard note={note} />
          <QuickToolbar note={note} />
        </Deferred>
      }>
      <QuickNoteHeader note={note} />
      <Deferred>
        <SaveFailure note={note} />
      </Deferred>
      <ScrollArea>
        <Deferred height={2 * TOUCH}>
          <FolderChipLine note={note} onChosen={focusWriting} />
          <NoteHeading note={note} focusWriting={focusWriting} />
          <AcceptedTags note={note} />
        </Deferred>
        <PlainWriting note={note} ref={writing} style={styles.writing} />
        <Deferred>
          <AcceptedItems note={note} />
        </Deferred>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  writing: {flexGrow: 1, minHeight: 104, paddingBottom: 24},
});

export default withNote(QuickNoteScreen);
