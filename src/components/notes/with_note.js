import {useEffect, useState} from 'react';
import {useStore} from '../app_context';
import useLeaveWhen from '../hooks/use_leave_when';
import {Loading} from '../parts/empty_state';
import ErrorBoundary from '../shell/error_boundary';

/**
 * Gives a screen the `note` that its route names, and holds that open. The hold
 * outlasts a crash of the screen, so Try again finds even an unsaved note.
 */
export default function withNote(Screen) {
  return function NoteLoader({route, navigation}) {
    const {notes, toasts} = useStore();
    const {id} = route.params;
    const [note, setNote] = useState(() => notes.get(id));
    useEffect(() => {
      const opening = notes.open(id).catch(error => {
        toasts.showFailure('The note could not be opened', error);
        return null;
      });
      opening.then(setNote);
      return () => {
        opening.then(held => held && notes.close(held));
      };
    }, [notes, toasts, id]);
    useLeaveWhen(note === null);
    return note ? (
      <ErrorBoundary navigation={navigation}>
        <Screen key={note.instance_id} note={note} route={route} />
      </ErrorBoundary>
    ) : (
      <Loading />
    );
  };
}
