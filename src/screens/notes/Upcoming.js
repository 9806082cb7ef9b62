import {observer} from 'mobx-react';
import {FlatList} from 'react-native';
import {useStore} from '../../components/app_context';
import useLibraryRefresh from '../../components/hooks/use_library_refresh';
import useScreens from '../../components/hooks/use_screens';
import EmptyState from '../../components/parts/empty_state';
import {Group, Row, SectionLabel} from '../../components/parts/group';
import Screen from '../../components/shell/screen';
import layout from '../../theme/layout';
import {runsOf} from '../../utils/lists';

export default observer(function UpcomingScreen() {
  const {overview} = useStore();
  const screens = useScreens();
  useLibraryRefresh(overview.refresh);
  const renderDay = ({item: entries}) => (
    <>
      <SectionLabel title={entries[0].day} />
      <Group>
        {entries.map(({id, note_id, label, icon, detail}) => (
          <Row
            key={id}
            icon={icon}
            title={label}
            detail={detail}
            onPress={() => screens.showNote(note_id)}
          />
        ))}
      </Group>
    </>
  );
  return (
    <Screen ruled>
      {overview.upcoming.length > 0 ? (
        <FlatList
          data={runsOf(overview.upcoming, it => it.day)}
          keyExtractor={([first]) => first.id}
          renderItem={renderDay}
          contentContainerStyle={layout.content}
        />
      ) : (
        <EmptyState
          icon="calendar_clock"
          title="Nothing coming up"
          message="Reminders and future dates from your fields show here."
        />
      )}
    </Screen>
  );
});
