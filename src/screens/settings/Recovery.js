import {observer} from 'mobx-react';
import {useStore} from '../../components/app_context';
import useBackupActions from '../../components/backups/use_backup_actions';
import {useAsync} from '../../components/hooks/use_async';
import Button from '../../components/parts/button';
import EmptyState from '../../components/parts/empty_state';
import BackupList from '../../components/backups/backup_list';
import {chooseAction, confirm} from '../../components/sheets/questions';
import Screen from '../../components/shell/screen';

export default observer(function RecoveryScreen({navigation}) {
  const store = useStore();
  const {restoreFromFile, restoreFromFolder} = useBackupActions();
  useAsync(store.backups.list);

  async function startAfresh() {
    const isSure = await confirm({
      title: 'Start with no notes?',
      message:
        'The damaged file and its attachments are set aside on this phone, not deleted. You can still restore a backup later.',
      action: 'Start afresh',
    });
    return isSure && store.restores.startAfresh();
  }

  const showOptions = () =>
    chooseAction('More options', '', [
      {
        title: 'Restore from a backup folder',
        icon: 'folder',
        value: restoreFromFolder,
      },
      {
        title: 'Save the damaged file',
        icon: 'share',
        value: store.archives.saveDamagedLibrary,
      },
      {title: 'Start afresh', icon: 'refresh', value: startAfresh},
      {
        title: 'Error log',
        icon: 'warning',
        value: () => navigation.navigate('ErrorLog'),
      },
    ]);

  async function tryAgain() {
    await store.library.open();
    if (store.library.status !== 'ready') {
      store.toasts.show({
        message: 'Your notes still cannot be opened',
        is_error: true,
      });
    }
  }

  return (
    <Screen>
      <EmptyState
        icon="shield_alert"
        color="amber"
        title="Your notes could not be opened"
        message={`${store.library.cause ?? 'Try again, or restore a backup.'} Nothing has been deleted.`}>
        <Button title="Try again" onPress={tryAgain} />
        <Button
          title="Restore from file"
          kind="plain"
          onPress={restoreFromFile}
        />
        <Button title="More options" kind="plain" onPress={showOptions} />
        <BackupList backups={store.backups.all} />
      </EmptyState>
    </Screen>
  );
});
