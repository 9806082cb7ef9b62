import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {TextButton} from '../parts/button';

/** Saves the note, and starts the next one of its folder in its place. */
export default observer(function AddAnother({note, screen}) {
  const navigation = useNavigation();
  const {notes} = note.root;

  // It does not wait for the save, or the next keys would go into this note.
  function addAnother() {
    note.saveWithInitialText();
    if (note.status !== 'failed' && navigation.isFocused()) {
      const next = notes.create(note.folder);
      navigation.replace(screen, {id: next.id, start: 'title', expanded: true});
      notes.closeOnceShared(next);
    }
  }

  return (
    note.folder.fields.length > 0 && (
      <TextButton
        title="Add another"
        disabled={!note.is_worth_keeping}
        onPress={addAnother}
      />
    )
  );
});
