import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {useStore} from '../app_context';
import {moveNotes} from '../notes/note_actions';
import {IconButton} from '../parts/button';
import CardFace, {canFile} from './card_face';
import NoteTarget from './note_target';
import SwipeToDelete from './swipe_to_delete';

/** A card that answers no touch, and so is far quicker to draw. */
export const StillCard = props => (
  <CardFace style={styles.spacing} {...props} />
);

export default observer(function NoteCard({list, row, folder}) {
  const store = useStore();
  return (
    <SwipeToDelete
      id={row.id}
      enabled={!list.is_selecting}
      onDelete={() =>
        store.trash.deleteNotes([row.id], row.label).then(list.refresh)
      }
      style={styles.spacing}>
      <CardFace
        list={list}
        row={row}
        folder={folder}
        Frame={NoteTarget}
        frameProps={{list, row}}
      />
      {canFile(list) && (
        <IconButton
          label={`File ${row.label}`}
          icon="move"
          size={20}
          color="soft"
          style={styles.file}
          onPress={() => moveNotes(store, [row.id], folder.id)}
        />
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  spacing: {marginBottom: 8},
  file: {position: 'absolute', end: 0, height: '100%'},
});
