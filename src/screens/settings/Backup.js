import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  contentsOf,
  useRestoreBackup,
} from '../../components/backups/backup_list';
import BackupNotes from '../../components/backups/backup_notes';
import Header from '../../components/header/header';
import useLibraryRefresh from '../../components/hooks/use_library_refresh';
import useModel from '../../components/hooks/use_model';
import Button from '../../components/parts/button';
import {Loaded} from '../../components/parts/empty_state';
import {Introduction} from '../../components/parts/group';
import {SearchInput} from '../../components/parts/input';
import Screen from '../../components/shell/screen';
import {showMoment} from '../../rules/dates';
import {counted} from '../../rules/words';
import OpenBackup from '../../stores/models/OpenBackup';
import {MARGIN} from '../../theme/tokens';

export default observer(function BackupScreen({route}) {
  const {backup, folder} = route.params;
  const contents = useModel(OpenBackup, {backup});
  const restore = useRestoreBackup(folder);
  const {size} = contents.selection;
  useLibraryRefresh(contents.refresh);
  useEffect(
    () => () => {
      contents.close();
    },
    [contents],
  );

  const footer = (
    <View style={styles.footer}>
      {size > 0 && (
        <Button
          title={`Bring back ${counted(size, 'note')}`}
          removesItself
          onPress={() => contents.bringBack()}
        />
      )}
      <Button
        title="Replace everything"
        kind="plain"
        onPress={() => restore(backup)}
      />
    </View>
  );
  return (
    <Screen ruled footer={contents.status === 'ready' && footer}>
      <Header title={showMoment(backup.created_at, contents.now())} />
      <Loaded
        status={contents.status}
        cause={contents.cause}
        onRetry={contents.refresh}>
        <View style={styles.top}>
          <Introduction text={`${contentsOf(backup)}, checked`} />
          <SearchInput
            label="Search this backup"
            placeholder="Search this backup"
            value={contents.query}
            onChangeText={contents.setQuery}
          />
        </View>
        <BackupNotes contents={contents} />
      </Loaded>
    </Screen>
  );
});

const styles = StyleSheet.create({
  top: {paddingHorizontal: MARGIN},
  footer: {gap: 8, paddingHorizontal: MARGIN, paddingVertical: 12},
});
