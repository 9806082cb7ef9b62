import {observer} from 'mobx-react';
import {useStore} from '../../components/app_context';
import {useAsync} from '../../components/hooks/use_async';
import Button from '../../components/parts/button';
import EmptyState from '../../components/parts/empty_state';
import BackupList, {
  confirmRestore,
} from '../../components/settings/backup_list';
import Screen from '../../components/shell/screen';

export default observer(function RecoveryScreen({navigation}) {
  const store = useStore();
  useAsync(store.backups.list);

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
          onPress={() => store.restores.fromFile(confirmRestore)}
        />
        <Button
          title="Error log"
          kind="plain"
          onPress={() => navigation.navigate('ErrorLog')}
        />
        <BackupList />
      </EmptyState>
    </Screen>
  );
});
