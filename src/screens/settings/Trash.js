import {observer} from 'mobx-react';
import {useStore} from '../../components/app_context';
import TrashItem, {GONE_FOR_GOOD} from '../../components/cells/trash_item';
import Header from '../../components/header/header';
import {useLibraryQuery} from '../../components/hooks/use_async';
import useLibraryRefresh from '../../components/hooks/use_library_refresh';
import useModel from '../../components/hooks/use_model';
import {TextButton} from '../../components/parts/button';
import EmptyState, {Loaded} from '../../components/parts/empty_state';
import {GroupItem, Introduction} from '../../components/parts/group';
import PagedList from '../../components/parts/paged_list';
import {confirm} from '../../components/sheets/questions';
import Screen from '../../components/shell/screen';
import {TRASH_DAYS} from '../../rules/trash';
import {counted} from '../../rules/words';
import TrashList from '../../stores/models/TrashList';
import layout from '../../theme/layout';

const PROMISE = `Items stay here for ${TRASH_DAYS} days, with their history and attachments.`;

export default observer(function TrashScreen() {
  const {trash} = useStore();
  const list = useModel(TrashList);
  const {data: count} = useLibraryQuery(trash.count);
  const {rows} = list;
  useLibraryRefresh(list.refresh);

  async function empty() {
    const isSure = await confirm({
      title: 'Empty Trash?',
      message: `${counted(count, 'item')} will go, with all history and attachments. ${GONE_FOR_GOOD}`,
      action: 'Empty Trash',
      isDestructive: true,
    });
    if (isSure) {
      trash.empty();
    }
  }

  return (
    <Screen ruled>
      <Header
        right={
          count > 0 && (
            <TextButton title="Empty" color="danger" onPress={empty} />
          )
        }
      />
      <Loaded status={list.status} onRetry={list.refresh}>
        {rows.length === 0 ? (
          <EmptyState
            icon="trash"
            color="slate"
            title="Trash is empty"
            message={PROMISE}
          />
        ) : (
          <PagedList
            pages={list}
            data={rows}
            contentContainerStyle={layout.content}
            ListHeaderComponent={<Introduction text={PROMISE} />}
            renderItem={({item, index}) => (
              <GroupItem index={index} count={rows.length}>
                <TrashItem item={item} />
              </GroupItem>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
});
