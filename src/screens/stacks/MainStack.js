import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Platform} from 'react-native';
import BackButton, {CloseButton} from '../../components/header/back';

import {headerWith} from '../../components/header/header';
import {liveHeaderOptions} from '../../components/header/live_header';
import ErrorBoundary from '../../components/shell/error_boundary';
import {FONTS} from '../../theme/tokens';
import FolderScreen from '../folders/Folder';
import FolderEditorScreen from '../folders/FolderEditor';
import HomeScreen from '../folders/Home';
import AllNotesScreen from '../notes/AllNotes';
import HistoryScreen from '../notes/History';
import NoteScreen from '../notes/Note';
import QuickNoteScreen from '../notes/QuickNote';
import UpcomingScreen from '../notes/Upcoming';
import SearchScreen from '../search/Search';
import BackupScreen from '../settings/Backup';
import BackupsScreen from '../settings/Backups';
import ErrorLogScreen from '../settings/ErrorLog';
import FolderBackupsScreen from '../settings/FolderBackups';
import ImportScreen from '../settings/Import';
import PrivacyScreen from '../settings/Privacy';
import RecoveryScreen from '../settings/Recovery';
import SettingsScreen from '../settings/Settings';
import TrashScreen from '../settings/Trash';

const Stack = createNativeStackNavigator();

const EVERY_SCREEN = {
  ...headerWith({left: <BackButton />}),
  headerBackVisible: false,
  headerShadowVisible: false,
  headerTitleAlign: 'left',
  headerTitleStyle: {
    fontFamily: FONTS.semibold,
    // iOS picks the face by its weight. Android would make a bold face bolder still.
    fontWeight: Platform.OS === 'ios' ? '600' : 'normal',
    fontSize: 17,
  },
};

// These rise like modals but stay in the stack: over a true modal, iOS would
// refuse to show the app's sheets.
const RISING = {animation: 'slide_from_bottom', animationDuration: 250};

const CLOSABLE = {...RISING, ...headerWith({left: <CloseButton />})};
const NO_HEADER = {headerShown: false};
const QUICK_NOTE = {...RISING, ...NO_HEADER};

const noteOptions = ({route}) => ({
  title: '',
  animation: route.params.expanded ? 'fade' : 'default',
});
const byId = ({params}) => params.view_id ?? params.id;
const guarded = ({navigation, children}) => (
  <ErrorBoundary navigation={navigation}>{children}</ErrorBoundary>
);

export default function MainStack({isReadable}) {
  return (
    <Stack.Navigator screenOptions={EVERY_SCREEN} screenLayout={guarded}>
      {isReadable ? (
        <>
          <Stack.Screen
            name="Home"
            component={HomeScreen}
            options={NO_HEADER}
          />
          <Stack.Screen
            name="Folder"
            component={FolderScreen}
            getId={byId}
            options={liveHeaderOptions}
          />
          <Stack.Screen
            name="FolderEditor"
            component={FolderEditorScreen}
            options={CLOSABLE}
          />
          <Stack.Screen
            name="QuickNote"
            component={QuickNoteScreen}
            getId={byId}
            options={QUICK_NOTE}
          />
          <Stack.Screen
            name="Note"
            component={NoteScreen}
            getId={byId}
            options={noteOptions}
          />
          <Stack.Screen
            name="AllNotes"
            component={AllNotesScreen}
            options={{title: 'All notes'}}
          />
          <Stack.Screen name="Upcoming" component={UpcomingScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen
            name="Search"
            component={SearchScreen}
            options={NO_HEADER}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Backups" component={BackupsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen
            name="Import"
            component={ImportScreen}
            options={CLOSABLE}
          />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Trash" component={TrashScreen} />
        </>
      ) : (
        <Stack.Screen
          name="Recovery"
          component={RecoveryScreen}
          options={{title: 'Sheaf', headerLeft: undefined}}
        />
      )}
      <Stack.Screen
        name="FolderBackups"
        component={FolderBackupsScreen}
        navigationKey={String(isReadable)}
      />
      <Stack.Screen name="ErrorLog" component={ErrorLogScreen} />
    </Stack.Navigator>
  );
}
