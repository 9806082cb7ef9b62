import {observer} from 'mobx-react';
import {ScrollView, View} from 'react-native';
import {useStore} from '../../components/app_context';
import useBackupActions from '../../components/backups/use_backup_actions';
import {useLibraryQuery} from '../../components/hooks/use_async';
import Button from '../../components/parts/button';
import EmptyState, {Loaded} from '../../components/parts/empty_state';
import {Introduction} from '../../components/parts/group';
import BackupList from '../../components/backups/backup_list';
import Screen from '../../components/shell/screen';
import layout from '../../theme/layout';

export default observer(function BackupsScreen() {
  const {archives, backups} = useStore();
  const {restoreFromFolder} = useBackupActions();
  const fromFolder = (
    <Button
      title="Open a backup folder"
      kind="plain"
      onPress={restoreFromFolder}
    />
  );
  const {status, retry} = useLibraryQuery(backups.list);
  return (
    <Screen ruled>
      <Loaded status={status} onRetry={retry}>
        {backups.all?.length === 0 ? (
          <EmptyState
            icon="archive"
            title="No backups yet"
            message="Sheaf makes one a day when something has changed.">
            <Button title="Backup now" onPress={() => archives.backUpNow()} />
            {fromFolder}
          </EmptyState>
        ) : (
          <ScrollView contentContainerStyle={layout.content}>
            <Introduction text="These go if Sheaf is uninstalled or the phone is lost. Daily and safety backups share your attachments, so they take little room." />
            <View style={layout.stack}>
              <BackupList backups={backups.all} />
              {fromFolder}
            </View>
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
});
