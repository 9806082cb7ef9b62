import 'react-native-url-polyfill/auto';
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import backupFolder from './src/device/backup_folder';
import clock from './src/device/clock';
import DatePicker from './src/device/date_picker';
import EditorFrame from './src/device/editor_frame';
import files from './src/device/files';
import createLinks from './src/device/links';
import Menu from './src/device/menu';
import createPickers from './src/device/pickers';
import scheduler, {listenToNotifications} from './src/device/scheduler';
import sharing from './src/device/sharing';
import sqlite from './src/device/sqlite';
import system from './src/device/system';
import logUncaughtErrors from './src/device/uncaught_errors';
import zip from './src/device/zip';
import createErrorLog from './src/files/error_log';
import App from './src/screens/App';
import createStore from './src/stores/Root';

const log = createErrorLog(files, clock);
logUncaughtErrors(log);

const store = createStore({
  backup_folder: backupFolder,
  clock,
  // Sheaf has no server, so on a phone there is nowhere for events to go.
  diagnostics: {record() {}},
  files,
  links: createLinks(log),
  log,
  pickers: createPickers(log),
  scheduler,
  sharing,
  sqlite,
  system,
  zip,
});
const views = {DatePicker, EditorFrame, Menu};
const started = store.library.open();

listenToNotifications(() => started.then(store.reminders.sync));

const Sheaf = () => <App store={store} views={views} />;

AppRegistry.registerComponent(name, () => Sheaf);
