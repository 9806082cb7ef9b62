import {flow, getEnv, types} from 'mobx-state-tree';
import {readFolders} from '../db/folders';
import {countChange, readSettings} from '../db/settings';
import {openLibrary} from '../files/library';
import {causeOf} from '../rules/refusal';
import {ignore, createTaskQueue} from '../utils/tasks';
import Backups from './Backups';
import Diagnostics from './Diagnostics';
import Exports from './Exports';
import Folders from './Folders';
import Jobs from './Jobs';
import Moves from './Moves';
import Notes from './Notes';
import Reminders from './Reminders';
import Restores from './Restores';
import Settings from './Settings';
import Shortcuts from './Shortcuts';
import Store from './Store';
import Toasts from './Toasts';
import Trash from './Trash';
import Upkeep from './Upkeep';
import Versions from './Versions';

const child = model => types.optional(model, {});

const readOverview = async sql => ({
  folders: await readFolders(sql),
  settings: await readSettings(sql),
});

const Root = Store.named('Root')
  .props({
    backups: child(Backups),
    diagnostics: child(Diagnostics),
    exports: child(Exports),
    folders: child(Folders),
    jobs: child(Jobs),
    moves: child(Moves),
    notes: child(Notes),
    reminders: child(Reminders),
    restores: child(Restores),
    settings: child(Settings),
    shortcuts: child(Shortcuts),
    toasts: child(Toasts),
    trash: child(Trash),
    upkeep: child(Upkeep),
    versions: child(Versions),
  })
  .volatile(() => ({
    /** opening, ready or unreadable */
    status: 'opening',
    cause: null,
    db: null,
    /** Rises with each change to the library, so that lists know to read again. */
    revision: 0,
  }))
  .views(self => ({
    get locale() {
      return self.services.system.locale;
    },
    /** Makes a model that belongs to one screen rather than to the tree. */
    spawn: (model, props) => model.create(props, getEnv(self)),
  }))
  .actions(self => {
    const enqueue = createTaskQueue();

    function adopt({folders, settings}) {
      self.folders.adopt(folders);
      self.settings.set(settings);
    }

    const commit = flow(function* (job, write) {
      const {result, overview} = yield write(async sql => ({
        result: await job(sql, self.now()),
        overview: await readOverview(sql),
      }));
      if (overview.settings.change_count !== self.settings.change_count) {
        self.revision += 1;
      }
      adopt(overview);
      return result;
    });

    return {
      /** Runs `job(sql, now)` as one transaction that changes the library. */
      write: (job, write = self.db.write) =>
        commit(async (sql, now) => {
          await countChange(sql);
          return job(sql, now);
        }, write),

      /** The same for this phone's own records, which call for no backup. */
      writeLocal: job => commit(job, self.db.write),

      disconnect: async () => self.db?.close().catch(ignore),

      /** Only now can anything else reach the database, and so write to it. */
      becomeReady(db) {
        self.set({db, status: 'ready'});
        self.upkeep.start();
      },

      /** Opens the library. Safe to call again, as Try again does. */
      start: () =>
        enqueue(async () => {
          if (self.status === 'ready') {
            return;
          }
          const began = self.now();
          try {
            await self.disconnect();
            const db = await openLibrary(self.services);
            adopt(await db.read(readOverview));
            self.becomeReady(db);
            self.diagnostics.record({name: 'launched', ms: self.now() - began});
          } catch (error) {
            self.set({status: 'unreadable', cause: causeOf(error)});
          }
        }),
    };
  });

export default function createStore(services) {
  const environment = {services};
  environment.root = Root.create({}, environment);
  return environment.root;
}
