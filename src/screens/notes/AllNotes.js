import {observer} from 'mobx-react';
import NoteCards from '../../components/folders/note_cards';
import {useLibraryQuery} from '../../components/hooks/use_async';
import useLibraryRefresh from '../../components/hooks/use_library_refresh';
import useModel from '../../components/hooks/use_model';
import Chip, {ChipScroller} from '../../components/parts/chip';
import EmptyState, {Loaded} from '../../components/parts/empty_state';
import Screen from '../../components/shell/screen';
import AllNotes from '../../stores/models/AllNotes';

export default observer(function AllNotesScreen({navigation}) {
  const list = useModel(AllNotes);
  const {data: tags = []} = useLibraryQuery(list.readTags);
  useLibraryRefresh(list.refresh);
  const heading = (
    <ChipScroller>
      {tags.map(tag => (
        <Chip
          key={tag}
          title={`#${tag}`}
          onPress={() => navigation.push('Search', {tag})}
        />
      ))}
    </ChipScroller>
  );
  return (
    <Screen ruled>
      <Loaded status={list.status} onRetry={list.refresh}>
        {list.rows.length > 0 ? (
          <NoteCards list={list} heading={heading} />
        ) : (
          <EmptyState
            icon="note"
            title="No notes"
            message="Quick note, on Home, starts one."
          />
        )}
      </Loaded>
    </Screen>
  );
});
