import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useStore} from '../app_context';
import {noteActions} from '../notes/note_actions';
import {IconButton} from '../parts/button';
import MoreMenu from '../parts/more_menu';
import {editReminder} from '../reminders/edit_reminder';

export default observer(function NoteButtons({note}) {
  const store = useStore();
  const navigation = useNavigation();
  const {move, share, remove} = noteActions(store, note);

  const onceStored = (action, otherwise) => async () =>
    (await note.saveWithInitialText()) &&
    (note.is_stored ? action() : otherwise());
  const sayEmpty = () => store.toasts.show({message: 'Write something first'});

  return (
    <>
      <IconButton
        label={note.pinned ? 'Unpin note' : 'Pin note'}
        icon="pin"
        color={note.pinned ? 'accent' : 'text'}
        filled={note.pinned}
        onPress={() => note.setPinned(!note.pinned)}
      />
      <IconButton
        label="Add reminder"
        icon="bell"
        onPress={() => editReminder(note)}
      />
      <IconButton
        label="History"
        icon="history"
        onPress={() => navigation.navigate('History', {id: note.id})}
      />
      <IconButton
        label="Delete note"
        icon="trash"
        onPress={onceStored(remove.run, navigation.goBack)}
      />
      <MoreMenu
        actions={[move, share].map(it => ({
          ...it,
          run: onceStored(it.run, sayEmpty),
        }))}
      />
    </>
  );
});
