import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useStore} from '../app_context';

// A screen that is already in the stack is returned to, never shown twice.
const POP = {pop: true};

/** The ways to the screens that show one note or folder. */
export default function useScreens() {
  const navigation = useNavigation();
  const {notes, toasts} = useStore();
  return useMemo(
    () => ({
      showFolder: id => navigation.navigate('Folder', {id}, POP),

      showNote: id =>
        toasts.attempt('The note could not be opened', async () => {
          await notes.open(id);
          navigation.navigate('Note', {id}, POP);
        }),

      showNewNote: folder =>
        navigation.navigate('Note', {
          id: notes.create(folder).id,
          start: 'title',
        }),

      showQuickNote: note => navigation.navigate('QuickNote', {id: note.id}),
    }),
    [navigation, notes, toasts],
  );
}
