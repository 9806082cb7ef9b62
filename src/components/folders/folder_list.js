import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {FLOATING_CLEARANCE, MARGIN} from '../../theme/tokens';
import {idsOf} from '../../utils/lists';
import {useStore} from '../app_context';
import useBackupActions from '../backups/use_backup_actions';
import FolderRow from '../cells/folder_row';
import RecentNotes from '../home/recent_notes';
import UpcomingCard from '../home/upcoming_card';
import useComputed from '../hooks/use_computed';
import useImport from '../import/use_import';
import Button, {TextButton} from '../parts/button';
import EmptyState from '../parts/empty_state';
import {SectionLabel} from '../parts/group';
import ReorderableList from '../parts/reorderable_list';

export default observer(function FolderList() {
  const {folders, overview} = useStore();
  const {navigate} = useNavigation();
  const {restore} = useBackupActions();
  const importing = useImport();

  // A change to one folder draws only its own row again.
  const ids = useComputed(() => idsOf(folders.all));

  if (ids.length === 0) {
    return (
      <EmptyState
        icon="folders"
        title="No folders yet"
        message="A folder gives its notes the same fields, such as author, price or rating.">
        <Button
          title="Create folder"
          onPress={() => navigate('FolderEditor')}
        />
        <Button
          title="Start from template"
          kind="plain"
          onPress={() => navigate('FolderEditor', {template: 'book'})}
        />
        <View style={styles.others}>
          <TextButton title="Import" onPress={importing.start} />
          <TextButton title="Restore" onPress={restore} />
        </View>
      </EmptyState>
    );
  }
  // Upcoming would push the folders down from under a finger.
  if (overview.is_loading) {
    return null;
  }
  return (
    <ReorderableList
      items={ids.map(id => ({id}))}
      onMove={folders.reorder}
      ListHeaderComponent={
        <View style={styles.label}>
          <RecentNotes />
          <UpcomingCard />
          <SectionLabel title="Folders" />
        </View>
      }
      contentContainerStyle={styles.list}
      renderRow={({item, drag, isActive, moveActions}) => (
        <FolderRow
          id={item.id}
          isLifted={isActive}
          onLongPress={drag}
          {...moveActions}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  others: {flexDirection: 'row', justifyContent: 'center', gap: MARGIN},
  label: {paddingHorizontal: MARGIN},
  list: {paddingBottom: FLOATING_CLEARANCE},
});
