import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {counted, dotted} from '../../rules/words';
import Search from '../../stores/models/Search';
import {chunk, idsOf, withItem, without} from '../../utils/lists';
import {useStore} from '../app_context';
import useModel from '../hooks/use_model';
import Button from '../parts/button';
import {Loaded} from '../parts/empty_state';
import {GroupItem, Row} from '../parts/group';
import {SearchInput} from '../parts/input';
import TickBox from '../parts/tick_box';
import {FolderTile, NoMatches} from './choose';
import {confirm} from './questions';
import Sheet, {useCloseSheet} from './sheet';

/** Answers with notes: one, or with `picksRecipes`, any that have a checklist. */
export default observer(function NotePickerSheet({
  title,
  picksRecipes = false,
  hiddenIds = [],
}) {
  const {folders, notes: openNotes, toasts} = useStore();
  const close = useCloseSheet();
  const search = useModel(Search, {lists_all: true, has_list: picksRecipes});
  const [picked, setPicked] = useState([]);
  useEffect(() => {
    search.refresh();
  }, [search]);
  const leads = note =>
    Number(picksRecipes && folders.get(note.folder_id).starts_with_ingredients);
  const notes = chunk(search.rows, search.page_size)
    .flatMap(page => page.sort((a, b) => leads(b) - leads(a)))
    .filter(note => !hiddenIds.includes(note.id));

  const hasOnlyBullets = note => picksRecipes && note.item_count === 0;

  async function pick(note) {
    const question = {
      title: `Make a checklist in ${note.label}?`,
      message:
        'Only a checklist can be linked, and this note has bullets. Its bulleted lists would become checklists.',
      action: 'Make a checklist',
    };
    const canLink =
      !hasOnlyBullets(note) ||
      ((await confirm(question, {nested: true})) &&
        (await toasts.attempt('The note was not changed', () =>
          openNotes
            .edit(note.id, it => it.makeBulletsChecklists())
            .then(search.refresh),
        )));
    if (canLink) {
      setPicked(others => withItem(others, note));
    }
  }

  function renderItem({item: note, index}) {
    const folder = folders.get(note.folder_id);
    const isPicked = idsOf(picked).includes(note.id);
    const asOneOfMany = picksRecipes && {
      role: 'checkbox',
      'aria-checked': isPicked,
      trailing: <TickBox checked={isPicked} />,
      onPress: () =>
        isPicked ? setPicked(without(picked, note.id)) : pick(note),
    };
    return (
      <GroupItem index={index} count={notes.length}>
        <Row
          leading={<FolderTile folder={folder} />}
          title={note.label}
          detail={dotted(
            folder.name,
            hasOnlyBullets(note)
              ? 'Has bullets, not a checklist'
              : note.excerpt,
          )}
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
