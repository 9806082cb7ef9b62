import {useNavigation} from '@react-navigation/native';
import {DAMAGED_DATABASE, FOLDER_UNREACHABLE} from '../../rules/refusal';
import {useStore} from '../app_context';
import useImport from '../import/use_import';
import {chooseAction, confirmRestore} from '../sheets/questions';

/** What Home, Settings and Recovery offer to do about backups, each `{title, onPress}`. */
export default function useBackupActions() {
  const {
    archives,
    backup_folder,
    backups,
    library,
    restores,
    services,
    settings,
    toasts,
  } = useStore();
  const {navigate, push} = useNavigation();

  const {preview} = useImport();

  const showFolder = ({token, name}) => push('FolderBackups', {token, name});

  const restoreFromFolder = () =>
    toasts.attempt('The folder could not be opened', async () => {
      const folder = await services.backup_folder.choose();
      return folder && showFolder(folder);
    });

  const restoreFromFile = () =>
    restores.fromFile(confirmRestore, library.status === 'ready' && preview);

  const restore = () =>
    chooseAction('Restore', 'From a copy that was made outside Sheaf.', [
      {title: 'From a backup folder', icon: 'folder', value: restoreFromFolder},
      {title: 'From a file', icon: 'file', value: restoreFromFile},
    ]);

  const manageFolder = () =>
    chooseAction(
      settings.backup_folder.name,
      'Sheaf copies each day’s backup to this folder.',
      [
        {title: 'Copy now', icon: 'refresh', value: backup_folder.copyNow},
        {
          title: 'See its backups',
          icon: 'archive',
          value: () => showFolder(settings.backup_folder),
        },
        {
          title: 'Choose another folder',
          icon: 'folder',
          value: backup_folder.choose,
        },
        {
          title: 'Stop copying',
          icon: 'close',
          color: 'danger',
          value: backup_folder.stop,
        },
      ],
    );

  const chooseFolder = {
    title: 'Choose folder',
    onPress: () => backup_folder.choose(),
  };
  const folder = settings.backup_folder
    ? {title: 'Backup folder', onPress: manageFolder}
    : chooseFolder;
  const saveCopy = {title: 'Save a copy', onPress: () => archives.saveCopy()};

  /** The one action that fixes what is wrong. */
  function fixFor(status) {
    if (backups.failure === DAMAGED_DATABASE) {
      return {title: 'See backups', onPress: () => navigate('Backups')};
    }
    if (backup_folder.failure === FOLDER_UNREACHABLE) {
      return chooseFolder;
    }
    if (status === 'failing' || settings.backup_folder) {
      return {
        title: status === 'failing' ? 'Try again' : 'Copy now',
        onPress: () => backup_folder.copyNow(),
      };
    }
    return status === 'behind' ? saveCopy : chooseFolder;
  }

  return {
    folder,
    saveCopy,
    fixFor,
    restore,
    restoreFromFile,
    restoreFromFolder,
  };
}
