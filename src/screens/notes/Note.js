import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import Header from '../../components/header/header';
import NoteButtons from '../../components/header/note_buttons';
import useLibraryRefresh from '../../components/hooks/use_library_refresh';

import useLeaveWhen from '../../components/hooks/use_leave_when';
import NoteEditor from '../../components/notes/note_editor';
import withNote from '../../components/notes/with_note';
import Deferred from '../../components/parts/deferred';

function NoteScreen({note, route}) {
  useLibraryRefresh(note.refreshLinks);
  useLayoutEffect(() => note.dropBlankLines, [note]);
  useLeaveWhen(note.deleted_at !== null);
  return (
    <>
      <Deferred>
        <Header right={<NoteButtons note={note} />} />
      </Deferred>
      <NoteEditor note={note} start={route.params.start} />
    </>
  );
}

export default withNote(observer(NoteScreen));
