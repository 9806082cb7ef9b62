// The browser's counterpart of index.js: it hands stand-ins to the real app.
import {AppRegistry} from 'react-native';
import App from '../src/screens/App';
import createStore from '../src/stores/Root';
import createControls from './controls';
import {loadSampleLibrary} from './library/sample';
import createBackupFolder from './stand_ins/backup_folder';
import createClock from './stand_ins/clock';
import DatePicker from './stand_ins/date_picker';
import createDiagnostics from './stand_ins/diagnostics';
import EditorFrame from './stand_ins/editor_frame';
import createLinks from './stand_ins/links';
import createWatchedLog from './stand_ins/log';
import Menu from './stand_ins/menu';
import {createPickers, createSharing} from './stand_ins/pickers';
import createScheduler from './stand_ins/scheduler';
import connectStorage from './stand_ins/storage';
import system from './stand_ins/system';
import './stand_ins/touch';

const rootTag = document.getElementById('root');
const options = new URLSearchParams(window.location.search);
const install = options.has('empty') ? 'empty' : 'sample';

async function launch({sqlite, files, zip, disk}) {
  const clock = createClock(install);
  const store = createStore({
    backup_folder: createBackupFolder(files, '/outside/Documents'),
    clock,
    diagnostics: createDiagnostics(),
    files,
    links: createLinks(options.get('link')),
    log: createWatchedLog(files, clock, (error, context) =>
      console.error(`${context}:`, error),
    ),
    pickers: createPickers(disk, files),
    scheduler: createScheduler(clock, options.get('notifications'), () =>
      store.reminders.sync(),
    ),
    sharing: createSharing(disk),
    sqlite,
    system,
    zip,
  });
  await Promise.all([
    store.library.open(),
    ...[...document.fonts].map(font => font.load()),
  ]);
  if (
    install === 'sample' &&
    store.library.status === 'ready' &&
    store.settings.change_count === 0
  ) {
    await loadSampleLibrary(store, disk);
  }
  window.preview = createControls(store, disk);

  const views = {DatePicker, EditorFrame, Menu};
  document.body.className = 'app';
  AppRegistry.registerComponent('Sheaf', () => App);
  AppRegistry.runApplication('Sheaf', {rootTag, initialProps: {store, views}});
}

connectStorage(install).then(launch, () => {
  rootTag.innerHTML =
    '<p class="notice">Sheaf is open in another tab. Close that one, then reload.</p>';
});
