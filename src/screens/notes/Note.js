import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';

import useLibraryRefresh from '../../components/hooks/use_library_refresh';

import useLeaveWhen from '../../components/hooks/use_leave_when';
import NoteEditor from '../../components/notes/note_editor';
import withNote from '../../components/notes/with_note';

function NoteScreen({note, route}) {
  useLibraryRefresh(note.refreshLinks);
  useLayoutEffect(() => note.dropBlankLines, [note]);
  useLeaveWhen(note.deleted_at !== null);
  const {query, start, suggests} = route.params;
  useLayoutEffect(() => note.showMatchesOf(query ?? null), [note, query]);
  return <NoteEditor note={note} start={start} suggests={suggests} />;
}

export default withNote(observer(NoteScreen));
