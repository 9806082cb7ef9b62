import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {counted, dotted} from '../../rules/words';
import Search from '../../stores/models/Search';
import {chunk, idsOf, without} from '../../utils/lists';
import {useStore} from '../app_context';
import useModel from '../hooks/use_model';
import Button from '../parts/button';
import {Loaded} from '../parts/empty_state';
import {GroupItem, Row} from '../parts/group';
import {SearchInput} from '../parts/input';
import TickBox from '../parts/tick_box';
import {FolderTile, NoMatches} from './choose';
import Sheet, {useCloseSheet} from './sheet';

/** Answers with notes: one, or with `picksRecipes`, any that have a checklist. */
export default observer(function NotePickerSheet({
  title,
  picksRecipes = false,
  hiddenIds = [],
}) {
  const {folders} = useStore();
  const close = useCloseSheet();
  const search = useModel(Search, {lists_all: true, has_items: picksRecipes});
  const [picked, setPicked] = useState([]);
  useEffect(() => {
    search.refresh();
  }, [search]);
  const leads = note =>
    Number(picksRecipes && folders.get(note.folder_id).starts_with_ingredients);
  const notes = chunk(search.rows, search.page_size)
    .flatMap(page => page.sort((a, b) => leads(b) - leads(a)))
    .filter(note => !hiddenIds.includes(note.id));

  function renderItem({item: note, index}) {
    const folder = folders.get(note.folder_id);
    const isPicked = idsOf(picked).includes(note.id);
    const asOneOfMany = picksRecipes && {
      role: 'checkbox',
      'aria-checked': isPicked,
      trailing: <TickBox checked={isPicked} />,
      onPress: () =>
        setPicked(isPicked ? without(picked, note.id) : [...picked, note]),
    };
    return (
      <GroupItem index={index} count={notes.length}>
        <Row
          leading={<FolderTile folder={folder} />}
          title={note.label}
          detail={dotted(folder.name, note.excerpt)}
          detailLines={1}
          onPress={() => close([note])}
          {...asOneOfMany}
        />
      </GroupItem>
    );
  }

  const nothingYet = picksRecipes
    ? 'No other note has a checklist yet'
    : 'There are no other notes yet';
  return (
    <Sheet
      title={title}
      isTall
      footer={
        picksRecipes && (
          <Button
            title={
              picked.length > 0
                ? `Link ${counted(picked.length, 'recipe')}`
                : 'Link recipes'
            }
            disabled={picked.length === 0}
            onPress={() => close(picked)}
          />
        )
      }
      list={{
        data: notes,
        renderItem,
        onEndReached: () => search.loadMore(),
        ListEmptyComponent: (
          <Loaded status={search.status} onRetry={search.refresh}>
            <NoMatches title={search.query ? undefined : nothingYet} />
          </Loaded>
        ),
      }}>
      <SearchInput
        value={search.query}
        onChangeText={query => search.setQuery(query)}
      />
    </Sheet>
  );
});
