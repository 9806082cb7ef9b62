import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useStore} from '../app_context';

// A screen that is already in the stack is returned to, never shown twice.
const POP = {pop: true};

/** The ways to the screens that show one note or folder. */
export default function useScreens() {
  const navigation = useNavigation();
  const {notes, prefetch, toasts} = useStore();
  return useMemo(() => {
    function showHeld(note, screen, params, options) {
      navigation.navigate(screen, {id: note.id, ...params}, options);
      notes.closeOnceShared(note);
    }
    const screens = {
      showFolder: (id, view_id) =>
        navigation.navigate('Folder', {id, view_id}, POP),

      /** With a `query`, it opens at its first match. If it `suggests`, offers show. */
      showNote: (id, params) =>
        toasts.attempt('The note could not be opened', async () =>
          showHeld(await notes.open(id), 'Note', params, POP),
        ),

      showCopy: id =>
        toasts.attempt('The note was not duplicated', async () => {
          showHeld(await notes.duplicate(id), 'Note');
          toasts.show({message: 'This is the copy'});
        }),
      showNewNote: folder =>
        showHeld(notes.create(folder), 'Note', {start: 'title'}),

      showQuickNote: note => showHeld(note, 'QuickNote'),

      /** Props for a Touchable that leads there. */
      toFolder: (folder_id, view_id) => ({
        onPressIn: () => prefetch.list({folder_id, view_id}),
        onPress: () => screens.showFolder(folder_id, view_id),
      }),
      toNote: (id, params) => ({
        onPressIn: () => prefetch.note(id),
        onPress: () => screens.showNote(id, params),
      }),
    };
    return screens;
  }, [navigation, notes, prefetch, toasts]);
}
