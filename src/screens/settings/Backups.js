import {observer} from 'mobx-react';
import {ScrollView} from 'react-native';
import {useStore} from '../../components/app_context';
import {useLibraryQuery} from '../../components/hooks/use_async';
import Button from '../../components/parts/button';
import EmptyState, {Loaded} from '../../components/parts/empty_state';
import {Introduction} from '../../components/parts/group';
import BackupList from '../../components/settings/backup_list';
import Screen from '../../components/shell/screen';
import layout from '../../theme/layout';

export default observer(function BackupsScreen() {
  const {backups} = useStore();
  const {status, retry} = useLibraryQuery(backups.list);
  return (
    <Screen ruled>
      <Loaded status={status} onRetry={retry}>
        {backups.all?.length === 0 ? (
          <EmptyState
            icon="archive"
            title="No backups yet"
            message="Sheaf makes one a day when something has changed.">
            <Button title="Backup now" onPress={() => backups.backUpNow()} />
          </EmptyState>
        ) : (
          <ScrollView contentContainerStyle={layout.content}>
            <Introduction text="These go if Sheaf is uninstalled or the phone is lost. Save a copy somewhere else to be safe." />
            <BackupList />
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
});
