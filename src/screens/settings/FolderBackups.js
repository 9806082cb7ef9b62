import {useCallback} from 'react';
import {ScrollView} from 'react-native';
import {useStore} from '../../components/app_context';
import BackupList from '../../components/backups/backup_list';
import Header from '../../components/header/header';
import {useAsync} from '../../components/hooks/use_async';
import EmptyState, {Loaded} from '../../components/parts/empty_state';
import {Introduction} from '../../components/parts/group';
import Screen from '../../components/shell/screen';
import layout from '../../theme/layout';

/** The backups in a folder outside the app, whichever install made them. */
export default function FolderBackupsScreen({route: {params: folder}}) {
  const {backup_folder} = useStore();
  const {status, cause, data, retry} = useAsync(
    useCallback(
      () => backup_folder.list(folder.token),
      [backup_folder, folder],
    ),
  );
  return (
    <Screen ruled>
      <Header title={folder.name} />
      <Loaded status={status} cause={cause} onRetry={retry}>
        {data?.length === 0 ? (
          <EmptyState
            icon="folder"
            color="slate"
            title="No backups here"
            message="Go back, and choose the folder that holds one called “Sheaf backups”."
          />
        ) : (
          <ScrollView contentContainerStyle={layout.content}>
            <Introduction text="The backups in this folder, newest first." />
            <BackupList backups={data} folder={folder} />
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}
