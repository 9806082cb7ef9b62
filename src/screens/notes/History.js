import {Fragment, useCallback} from 'react';
import {ScrollView} from 'react-native';
import {useStore} from '../../components/app_context';
import {useLibraryQuery} from '../../components/hooks/use_async';
import EmptyState, {Loaded} from '../../components/parts/empty_state';
import {Group, Row, SectionLabel} from '../../components/parts/group';
import {openSheet} from '../../components/sheets/queue';
import Screen from '../../components/shell/screen';
import {showLongDay, showTime} from '../../rules/dates';
import {dotted} from '../../rules/words';
import layout from '../../theme/layout';
import {groupBy} from '../../utils/lists';

const REASONS = {
  move: 'Before a move',
  restore: 'Before a restore',
  removal: 'Before a deletion',
};

export default function HistoryScreen({route, navigation}) {
  const store = useStore();
  const noteId = route.params.id;
  const {
    status,
    data: versions = [],
    retry,
  } = useLibraryQuery(
    useCallback(() => store.versions.list(noteId), [store, noteId]),
  );
  const days = groupBy(versions, version =>
    showLongDay(version.written_at, store.now()),
  );

  async function preview(version) {
    if (
      (await openSheet('version', {noteId, version})) &&
      (await store.versions.restore(noteId, version))
    ) {
      navigation.goBack();
    }
  }

  return (
    <Screen ruled>
      <Loaded status={status} onRetry={retry}>
        {versions.length === 0 ? (
          <EmptyState
            icon="history"
            title="No earlier versions"
            message="Sheaf keeps a version every five minutes while you edit, and before a move, a restore or a deletion."
          />
        ) : (
          <ScrollView contentContainerStyle={layout.content}>
            {[...days].map(([day, ofDay]) => (
              <Fragment key={day}>
                <SectionLabel title={day} />
                <Group>
                  {ofDay.map(version => (
                    <Row
                      key={version.id}
                      title={showTime(version.written_at)}
                      weight="semibold"
                      detail={dotted(REASONS[version.reason], version.summary)}
                      onPress={() => preview(version)}
                    />
                  ))}
                </Group>
              </Fragment>
            ))}
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}
