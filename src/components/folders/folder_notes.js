import {observer} from 'mobx-react';
import {View} from 'react-native';
import {hasLostField} from '../../rules/saved_views';
import {MARGIN} from '../../theme/tokens';
import useScreens from '../hooks/use_screens';
import Banner from '../parts/banner';
import Button from '../parts/button';
import Deferred from '../parts/deferred';
import EmptyState, {Loaded} from '../parts/empty_state';
import NoteCards from './note_cards';
import NoteTable from './note_table';
import ViewBar, {VIEW_BAR_HEIGHT} from './view_bar';

const INSET = {paddingHorizontal: MARGIN};

export default observer(function FolderNotes({list}) {
  const {folder} = list;
  const screens = useScreens();
  if (folder.note_count === 0) {
    return (
      <EmptyState
        icon={folder.icon}
        color={folder.color}
        title="No notes in this folder"
        message={
          folder.fields.length > 0
            ? 'Each note here gets this folder’s fields, and room to write.'
            : 'Write the first one, or move some here.'
        }>
        <Button title="New note" onPress={() => screens.showNewNote(folder)} />
      </EmptyState>
    );
  }
  const notes =
    folder.view === 'table' ? (
      <NoteTable list={list} folder={folder} />
    ) : (
      <NoteCards list={list} />
    );
  return (
    <>
      <Deferred height={VIEW_BAR_HEIGHT}>
        <ViewBar list={list} folder={folder} />
      </Deferred>
      {list.saved_view && hasLostField(list.saved_view, folder.fields) && (
        <View style={INSET}>
          <Banner
            icon="warning"
            color="amber"
            message="This view used a field that has gone, so it now leaves that out."
          />
        </View>
      )}
      <Loaded status={list.status} onRetry={list.update}>
        {list.rows.length === 0 && list.conditions.length > 0 ? (
          <EmptyState
            icon="filter"
            color={folder.color}
            title="No matches"
            message="No note in this folder passes the filter.">
            <Button
              title="Clear filter"
              kind="plain"
              onPress={() => list.setFilters({})}
            />
          </EmptyState>
        ) : (
          notes
        )}
      </Loaded>
    </>
  );
});
