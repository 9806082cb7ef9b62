import {StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import {BackupNotice, DamageNotice} from '../../components/backups/notices';
import FolderList from '../../components/folders/folder_list';
import HomeHeader from '../../components/header/home_header';
import useLibraryRefresh from '../../components/hooks/use_library_refresh';
import useScreens from '../../components/hooks/use_screens';
import {FloatingButton} from '../../components/parts/button';
import {SearchFrame} from '../../components/parts/input';
import Touchable from '../../components/parts/touchable';
import Txt from '../../components/parts/txt';
import {ReminderProblem} from '../../components/reminders/note_reminders';
import Screen from '../../components/shell/screen';
import {MARGIN} from '../../theme/tokens';

export default function HomeScreen({navigation}) {
  const {notes, overview, prefetch, saved_views} = useStore();
  useLibraryRefresh(overview.refresh);
  useLibraryRefresh(saved_views.refresh);
  const screens = useScreens();
  return (
    <Screen
      floating={
        <FloatingButton
          title="Quick note"
          icon="write"
          onPressIn={() => prefetch.noteModel()}
          onPress={() =>
            navigation.isFocused() && screens.showQuickNote(notes.create())
          }
        />
      }>
      <HomeHeader />
      <View style={styles.top}>
        <Touchable label="Search" onPress={() => navigation.navigate('Search')}>
          <SearchFrame>
            <Txt color="soft">Search</Txt>
          </SearchFrame>
        </Touchable>
        <ReminderProblem />
        <DamageNotice />
        <BackupNotice />
      </View>
      <FolderList />
    </Screen>
  );
}

const styles = StyleSheet.create({top: {paddingHorizontal: MARGIN}});
