import {getEnv, types} from 'mobx-state-tree';
import Activity from './Activity';
import Archives from './Archives';
import BackupFolder from './BackupFolder';
import Backups from './Backups';
import BulkEdits from './BulkEdits';
import Diagnostics from './Diagnostics';
import Exports from './Exports';
import Folders from './Folders';
import Imports from './Imports';
import Jobs from './Jobs';
import Library from './Library';
import Locks from './Locks';
import Moves from './Moves';
import Notes from './Notes';
import Overview from './Overview';
import Prefetch from './Prefetch';
import Reminders from './Reminders';
import Repairs from './Repairs';
import Restores from './Restores';
import SavedViews from './SavedViews';
import Settings from './Settings';
import Shortcuts from './Shortcuts';
import Store from './Store';
import Suggestions from './Suggestions';
import Toasts from './Toasts';
import Trash from './Trash';
import Undo from './Undo';
import Upkeep from './Upkeep';
import Versions from './Versions';

const child = model => types.optional(model, {});

const Root = Store.named('Root')
  .props({
    activity: child(Activity),
    archives: child(Archives),
    backup_folder: child(BackupFolder),
    backups: child(Backups),
    bulk_edits: child(BulkEdits),
    diagnostics: child(Diagnostics),
    exports: child(Exports),
    folders: child(Folders),
    imports: child(Imports),
    jobs: child(Jobs),
    library: child(Library),
    locks: child(Locks),
    moves: child(Moves),
    notes: child(Notes),
    overview: child(Overview),
    prefetch: child(Prefetch),
    reminders: child(Reminders),
    repairs: child(Repairs),
    restores: child(Restores),
    saved_views: child(SavedViews),
    settings: child(Settings),
    shortcuts: child(Shortcuts),
    suggestions: child(Suggestions),
    toasts: child(Toasts),
    trash: child(Trash),
    undo: child(Undo),
    upkeep: child(Upkeep),
    versions: child(Versions),
  })
  .views(self => ({
    get locale() {
      return self.services.system.locale;
    },
    /** Makes a model that belongs to one screen rather than to the tree. */
    spawn: (model, props) => model.create(props, getEnv(self)),
  }));

export default function createStore(services) {
  const environment = {services};
  environment.root = Root.create({}, environment);
  return environment.root;
}
