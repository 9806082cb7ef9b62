import {useRef} from 'react';
import QuickNoteHeader from '../../components/header/quick_note_header';
import useHeldNote from '../../components/hooks/use_held_note';
import QuickToolbar from '../../components/keyboard/quick_toolbar';
import {FolderChipLine} from '../../components/notes/folder_line';
import NoteHeading from '../../components/notes/note_heading';
import PlainWriting from '../../components/notes/plain_writing';
import {SaveFailure} from '../../components/notes/save_state';
import Later from '../../components/parts/later';
import ScrollingPage from '../../components/parts/scrolling_page';
import Screen from '../../components/shell/screen';
import {TOUCH} from '../../theme/tokens';

export default function QuickNoteScreen({route}) {
  const note = useHeldNote(route.params.id);
  const writing = useRef(null);
  const focusWriting = () => writing.current?.focus();
  return (
    <Screen
      footer={
        <Later>
          <QuickToolbar note={note} />
        </Later>
      }>
      <QuickNoteHeader note={note} />
      <Later>
        <SaveFailure note={note} />
      </Later>
      <ScrollingPage>
        <Later height={2 * TOUCH}>
          <FolderChipLine note={note} onChosen={focusWriting} />
          <NoteHeading note={note} focusWriting={focusWriting} />
        </Later>
        <PlainWriting note={note} inputRef={writing} />
      </ScrollingPage>
    </Screen>
  );
}
