import {observer} from 'mobx-react';
import {useStore} from '../app_context';
import Chip, {ChipScroller} from '../parts/chip';
import {choose, chooseFolder} from '../sheets/questions';

export default observer(function SearchFilters({search}) {
  const {folders, toasts} = useStore();
  const folder = folders.get(search.folder_id);

  async function pickFolder() {
    const picked = await chooseFolder('Search in', folders.all, folder);
    search.filterByFolder(picked?.id ?? search.folder_id);
  }

  const pickTag = () =>
    toasts.attempt('The tags could not be read', async () => {
      const options = (await search.allTags()).map(value => ({
        value,
        title: `#${value}`,
      }));
      const tag = await choose({
        title: 'Tag',
        chosen: search.tag,
        options,
        none: 'No note has a tag yet',
      });
      search.filterByTag(tag ?? search.tag);
    });

  const picker = (filterBy, name, shown, onPress) => (
    <Chip
      title={shown || name}
      opens={!shown}
      selected={!!shown}
      onPress={onPress}
      removeLabel={`Any ${name.toLowerCase()}`}
      onRemove={shown ? () => filterBy(null) : undefined}
    />
  );
  const toggle = (filter, title) => (
    <Chip
      role="checkbox"
      title={title}
      selected={search[filter]}
      onPress={() => search.toggleFilter(filter)}
    />
  );
  return (
    <ChipScroller>
      {picker(search.filterByFolder, 'Folder', folder?.name, pickFolder)}
      {picker(
        search.filterByTag,
        'Tag',
        search.tag && `#${search.tag}`,
        pickTag,
      )}
      {toggle('has_reminder', 'Reminder')}
      {toggle('has_unchecked', 'Unchecked items')}
    </ChipScroller>
  );
});
