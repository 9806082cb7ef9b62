import {StyleSheet, Text, View} from 'react-native';
import {daysLeft} from '../../rules/trash';
import {counted} from '../../rules/words';
import layout from '../../theme/layout';
import {useStore} from '../app_context';
import FieldButton from '../fields/field_button';
import {TextButton} from '../parts/button';
import {Row} from '../parts/group';
import Txt from '../parts/txt';
import {choose, confirm} from '../sheets/questions';
import {openSheet} from '../sheets/queue';

const LAST_DAYS = 3;

export const GONE_FOR_GOOD =
  'This cannot be undone. Backups made earlier hold a copy until they expire.';

export default function TrashItem({item}) {
  const store = useStore();
  const isFolder = item.kind === 'folder';
  const notes = counted(item.note_count, 'note');
  const place = isFolder
    ? `Folder with ${notes}`
    : (item.folder_name ?? 'No folder');
  const days = daysLeft(item.deleted_at, store.now());

  async function purge() {
    const what = isFolder
      ? `The folder and its ${notes}, with their`
      : 'The note, with its';
    const isSure = await confirm({
      title: `Delete ${item.name} for good?`,
      message: `${what} history and attachments, will go. ${GONE_FOR_GOOD}`,
      action: 'Delete now',
      isDestructive: true,
    });
    if (isSure) {
      store.trash.purge(item);
    }
  }

  async function chooseNote() {
    const inFolder = await store.trash.notesIn(item.id);
    return choose({
      title: item.name,
      none: 'This folder is empty',
      options: inFolder.map(({id, label}) => ({
        title: label,
        value: {id, name: label},
      })),
    });
  }

  async function preview() {
    const note = isFolder ? await chooseNote() : item;
    const question = {
      title: note?.name,
      subtitle: 'In Trash',
      load: () => store.trash.readNote(note.id),
      action: 'Restore this note',
    };
    if (note && (await openSheet('note-preview', question))) {
      await store.trash.restore(note);
    }
  }

  return (
    <View role="group" aria-label={item.name} style={styles.item}>
      <Row
        icon={isFolder ? 'folder' : 'note'}
        title={item.name}
        weight="semibold"
        detail={
          <Text>
            {`${place} · `}
            <Txt
              face="small"
              color={
                days <= LAST_DAYS ? 'danger' : 'soft'
              }>{`${counted(days, 'day')} left`}</Txt>
          </Text>
        }
        trailing={false}
        onPress={() => store.toasts.attempt('It could not be read', preview)}
        style={layout.fill}
      />
      <TextButton
        title="Restore"
        removesItself
        onPress={() => store.trash.restore(item)}
      />
      <FieldButton label="Delete now" icon="trash" onPress={purge} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'center'},
});
