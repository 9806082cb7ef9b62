import {observer} from 'mobx-react';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {markWords} from '../../rules/folding';
import {counted} from '../../rules/words';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import SearchResult, {Marked} from '../cells/search_result';
import useScreens from '../hooks/use_screens';
import Button from '../parts/button';
import EmptyState, {Loaded} from '../parts/empty_state';
import {Row} from '../parts/group';
import Icon from '../parts/icon';
import PagedList from '../parts/paged_list';
import Tile from '../parts/tile';
import Txt from '../parts/txt';

function FolderResult({folder, words}) {
  const screens = useScreens();
  return (
    <Row
      leading={<Tile icon={folder.icon} color={folder.color} />}
      title={<Marked runs={markWords(folder.name, words)} />}
      weight="semibold"
      detail={`Folder with ${counted(folder.note_count, 'note')}`}
      onPress={() => screens.showFolder(folder.id)}
    />
  );
}

function GroupHeading({folder}) {
  const {ink} = useTone(folder.color);
  return (
    <View style={styles.heading}>
      <Icon name={folder.icon} size={16} color={ink} />
      <Txt
        role="heading"
        face="small"
        weight="semibold"
        color={ink}
        lines={1}
        style={layout.shrink}>
        {folder.name}
      </Txt>
    </View>
  );
}

const CELLS = {
  folder: FolderResult,
  heading: memo(GroupHeading),
  note: SearchResult,
};

const itemsOf = ({matching_folders, groups, words, has_reminder, root}) => [
  ...matching_folders.map(folder => ({
    kind: 'folder',
    id: `folder ${folder.id}`,
    folder,
    words,
  })),
  ...groups.flatMap(({folder, notes}) => [
    {kind: 'heading', id: `above ${notes[0].id}`, folder},
    ...notes.map(note => ({
      kind: 'note',
      id: note.id,
      note,
      words,
      color: folder.color,
      due: has_reminder && root.reminders.nextDueIn(note.id),
    })),
  ]),
];

function renderItem({item: {kind, id, ...props}}) {
  const Cell = CELLS[kind];
  return <Cell {...props} />;
}

function Nothing({search}) {
  return search.is_answered ? (
    <EmptyState
      icon="search"
      color="slate"
      title="No matches"
      message={
        search.has_filters
          ? 'Try fewer words or filters.'
          : 'Try fewer words, or part of one.'
      }
    />
  ) : (
    <EmptyState
      icon="search"
      title="Search everything"
      message="Titles, writing, fields, tags and checklists. Any part of a word will do."
    />
  );
}

export default observer(function SearchResults({search}) {
  const items = itemsOf(search);
  const {is_answered, has_filters} = search;
  return (
    <Loaded status={search.status} onRetry={search.refresh}>
      {items.length === 0 ? (
        <Nothing search={{is_answered, has_filters}} />
      ) : (
        <PagedList
          pages={search}
          onEndReachedThreshold={0.75}
          data={items}
          renderItem={renderItem}
          keyboardDismissMode="on-drag"
          contentContainerStyle={layout.content}
          ListFooterComponent={
            search.cursor && (
              <Button
                title="More results"
                kind="plain"
                onPress={() => search.loadMore()}
              />
            )
          }
        />
      )}
    </Loaded>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: 14,
    paddingBottom: 8,
  },
});
