import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import Header from '../../components/header/header';
import NoteButtons from '../../components/header/note_buttons';
import useFresh from '../../components/hooks/use_fresh';
import useHeldNote from '../../components/hooks/use_held_note';
import useLeaveWhen from '../../components/hooks/use_leave_when';
import NoteEditor from '../../components/notes/note_editor';
import Later from '../../components/parts/later';

export default observer(function NoteScreen({route}) {
  const note = useHeldNote(route.params.id);
  useFresh(note.refreshLinks);
  useLayoutEffect(() => note.dropBlankLines, [note]);
  useLeaveWhen(note.deleted_at !== null);
  return (
    <>
      <Later>
        <Header right={<NoteButtons note={note} />} />
      </Later>
      <NoteEditor note={note} start={route.params.start} />
    </>
  );
});
