import {types} from 'mobx-state-tree';
import {
  copyToFolder,
  isInFolder,
  listRemoteBackups,
  newInstallDir,
  rotateFolder,
} from '../files/backup_folder';
import {backupPath, listBackups} from '../files/backups';
import {compressSnapshot} from '../files/snapshots';
import {NO_SPACE, causeOf} from '../rules/refusal';
import {coalesced} from '../utils/tasks';
import Store from './Store';
import {attempt, flow} from './flow';

/** The folder outside the app to which each day's snapshot is copied. */
export default Store.named('BackupFolder')
  .props({
    is_copying: false,
    /** Why copying is failing, in words for the user. */
    failure: types.maybeNull(types.string),
  })
  .actions(self => {
    const {backup_folder, files, log} = self.services;

    return {
      choose: attempt(self, 'The folder was not chosen', function* () {
        const chosen = yield backup_folder.choose();
        if (chosen) {
          yield self.use(chosen);
        }
      }),

      use: flow(function* ({token, name}) {
        const {settings} = self.root;
        const isSameFolder = settings.backup_folder?.token === token;
        const dir = isSameFolder ? settings.backup_folder.dir : newInstallDir();
        yield settings.update({backup_folder: {token, name, dir, copied: ''}});
        yield self.copyNow();
      }),

      /** What is in the folder stays there. */
      stop: attempt(self, 'The setting was not saved', function* () {
        yield self.root.settings.update({backup_folder: null});
        self.failure = null;
      }),

      copyNow: flow(function* () {
        self.is_copying = true;
        yield self.root.notes.saveAll();
        yield self.root.backups.backUp(() => true);
        yield self.sync();
      }),

      /** Copies the newest daily snapshot, if the folder does not have it. */
      sync: coalesced(() => self.syncOnce()),

      syncOnce: flow(function* () {
        const {jobs, settings} = self.root;
        const {backed_up_change_count, last_daily_on} = settings;
        const remote = settings.backup_folder && {...settings.backup_folder};
        try {
          // A restore clears `last_daily_on`: earlier snapshots are of another library.
          const backups =
            remote && last_daily_on ? yield listBackups(files) : [];
          const backup = backups.find(
            it => it.kind === 'automatic' && !it.is_archive,
          );
          if (
            backup &&
            (remote.copied !== backup.name ||
              !(yield isInFolder(self.services, remote, backup)))
          ) {
            self.is_copying = true;
            yield jobs.run(null, () =>
              compressSnapshot(self.services, backupPath(files, backup)),
            );
            yield copyToFolder(self.services, remote, backup);
            if (
              settings.backup_folder?.dir === remote.dir &&
              settings.last_daily_on
            ) {
              yield settings.update({
                backup_folder: {...remote, copied: backup.name},
                last_copy_at: backup.created_at,
                copied_change_count: backed_up_change_count,
              });
            }
            yield self.root.upkeep.checkClock();
            yield rotateFolder(
              self.services,
              remote,
              self.now(),
              settings.clock_jumped_at,
            );
          }
          self.failure = null;
        } catch (error) {
          log.record('Copying to the backup folder', error);
          const cause =
            causeOf(error) ?? 'Sheaf could not write to the backup folder.';
          self.failure =
            cause === NO_SPACE
              ? 'There is not enough space for the copy.'
              : cause;
        } finally {
          self.is_copying = false;
        }
      }),

      list: token => listRemoteBackups(self.services, token),
    };
  });
