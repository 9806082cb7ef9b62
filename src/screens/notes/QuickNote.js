import {useRef} from 'react';
import useHeldNote from '../../components/hooks/use_held_note';
import QuickToolbar from '../../components/keyboard/quick_toolbar';
import {FolderChipLine} from '../../components/notes/folder_line';
import NoteHeading from '../../components/notes/note_heading';
import PlainWriting from '../../components/notes/plain_writing';
import {SaveFailure} from '../../components/notes/save_state';
import ScrollingPage from '../../components/parts/scrolling_page';
import Screen from '../../components/shell/screen';

export default function QuickNoteScreen({route}) {
  const note = useHeldNote(route.params.id);
  const writing = useRef(null);
  return (
    <Screen footer={<QuickToolbar note={note} />}>
      <SaveFailure note={note} />
      <ScrollingPage>
        <FolderChipLine note={note} />
        <NoteHeading note={note} focusWriting={() => writing.current.focus()} />
        <PlainWriting note={note} inputRef={writing} />
      </ScrollingPage>
    </Screen>
  );
}
