import {useNavigation} from '@react-navigation/native';
import {showMoment} from '../../rules/dates';
import {counted, dotted, fileSize} from '../../rules/words';
import {useStore} from '../app_context';
import {Group, Row} from '../parts/group';
import {chooseAction, confirm, confirmRestore} from '../sheets/questions';

const KINDS = {
  automatic: 'Daily',
  manual: 'Made by you',
  safety: 'Safety backup',
  damaged: 'Partly damaged',
};

export const contentsOf = ({notes, attachments}) =>
  counted(notes, 'note') +
  (attachments > 0 ? ` and ${counted(attachments, 'attachment')}` : '');

/** A new install that restores from a folder goes on using it. */
export function useRestoreBackup(folder) {
  const {backup_folder, library, restores, settings, toasts} = useStore();
  const navigation = useNavigation();
  return async backup => {
    const wasReadable = library.status === 'ready';
    const wasRestored = await restores.fromBackup(backup, confirmRestore);
    if (wasRestored && folder && !settings.backup_folder) {
      toasts.attempt('The backup folder was not set', () =>
        backup_folder.use(folder),
      );
    }
    if (wasRestored && wasReadable && folder) {
      navigation.popToTop();
    }
    return wasRestored;
  };
}

/** `folder` is given for the backups in one outside the app. */
export default function BackupList({backups, folder}) {
  const store = useStore();
  const {navigate} = useNavigation();
  const restore = useRestoreBackup(folder);

  async function remove(backup) {
    const isSure = await confirm({
      title: 'Delete this backup?',
      message: `Its ${contentsOf(backup)} will go. Your notes as they are now are not affected.`,
      action: 'Delete backup',
      isDestructive: true,
    });
    return isSure && store.backups.delete(backup);
  }

  const offer = (backup, title) =>
    chooseAction(title, contentsOf(backup), [
      store.library.status === 'ready' && {
        title: 'Open this backup',
        detail: 'Read its notes, and bring some back',
        icon: 'search',
        value: () => navigate('Backup', {backup, folder}),
      },
      {
        title: 'Restore this backup',
        icon: 'restore',
        value: () => restore(backup),
      },
      !folder && {
        title: 'Save a copy',
        icon: 'share',
        value: () => store.archives.saveCopy(backup),
      },
      !folder && {
        title: 'Delete',
        icon: 'trash',
        color: 'danger',
        value: () => remove(backup),
      },
    ]);

  return (
    backups?.length > 0 && (
      <Group>
        {backups.map(backup => {
          const title = showMoment(backup.created_at, store.now());
          return (
            <Row
              key={backup.name}
              icon="archive"
              title={title}
              weight="semibold"
              detail={dotted(
                KINDS[backup.kind],
                counted(backup.notes, 'note'),
                fileSize(backup.bytes),
              )}
              onPress={() => offer(backup, title)}
            />
          );
        })}
      </Group>
    )
  );
}
