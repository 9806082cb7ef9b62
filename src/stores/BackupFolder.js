import {
  copyToFolder,
  hasOtherWriter,
  isInFolder,
  listRemoteBackups,
  newInstallDir,
  rotateFolder,
} from '../files/backup_folder';
import {backupPath, listBackups} from '../files/backups';
import {compressSnapshot} from '../files/snapshots';
import {toCalendarDate} from '../rules/dates';
import {NO_SPACE, causeOf} from '../rules/refusal';
import {coalesced} from '../utils/tasks';
import Store from './Store';
import {attempt, flow} from './flow';

/** The folder outside the app to which each day's snapshot is copied. */
export default Store.named('BackupFolder')
  .props({is_copying: false})
  .views(self => ({
    get failure() {
      return self.root.settings.backup_folder?.failure ?? null;
    },
  }))
  .actions(self => {
    const {backup_folder, files, log} = self.services;

    const copyNewest = flow(function* (remote, update) {
      const {jobs, repairs, settings, upkeep} = self.root;
      const {backed_up_change_count} = settings;
      const backups = yield listBackups(files);
      const backup = backups.find(
        it => it.kind === 'automatic' && !it.is_archive,
      );
      const copied_on = toCalendarDate(self.now());
      const isCopied =
        backup &&
        remote.copied === backup.name &&
        remote.copied_on === copied_on;
      if (
        !backup ||
        (isCopied &&
          !remote.failure &&
          (yield isInFolder(self.services, remote, backup)))
      ) {
        return;
      }
      self.is_copying = true;
      if (yield hasOtherWriter(self.services, remote, backups)) {
        Object.assign(remote, {dir: newInstallDir(), copied: ''});
        yield update({});
      }
      yield jobs.run(null, () =>
        compressSnapshot(self.services, backupPath(files, backup)),
      );
      const damaged = yield copyToFolder(self.services, remote, backup);
      if (damaged.length > 0) {
        yield jobs.run(null, () =>
          repairs.repairFiles(all => all.filter(it => damaged.includes(it))),
        );
        yield copyToFolder(self.services, remote, backup);
      }
      const isPresentLibrary = !!settings.last_daily_on;
      yield update(
        {copied: backup.name, copied_on, failure: null},
        isPresentLibrary && {
          last_copy_at: backup.created_at,
          copied_change_count: backed_up_change_count,
        },
      );
      yield upkeep.checkClock();
      yield rotateFolder(
        self.services,
        remote,
        self.now(),
        settings.clock_jumped_at,
      );
    });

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
        yield settings.update({backup_folder: {token, name, dir}});
        yield self.copyNow();
      }),

      /** What is in the folder stays there. */
      stop: attempt(self, 'The setting was not saved', function* () {
        yield self.root.settings.update({
          backup_folder: null,
          ...(self.failure && {last_copy_at: null}),
        });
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
        const {settings} = self.root;
        const remote = {...settings.backup_folder};
        // The user may choose another folder meanwhile.
        const update = flow(function* (changes, others) {
          if (settings.backup_folder?.token === remote.token) {
            yield settings.update({
              backup_folder: Object.assign(remote, changes),
              ...others,
            });
          }
        });
        try {
          // A restore clears `last_daily_on`: earlier snapshots are of another library.
          if (remote.token && settings.last_daily_on) {
            yield copyNewest(remote, update);
          }
        } catch (error) {
          log.record('Copying to the backup folder', error);
          const cause =
            causeOf(error) ?? 'Sheaf could not write to the backup folder.';
          const failure =
            cause === NO_SPACE
              ? 'There is not enough space for the copy.'
              : cause;
          yield update({failure}).catch(
            log.recorder('Recording a failed copy'),
          );
        } finally {
          self.is_copying = false;
        }
      }),

      list: token => listRemoteBackups(self.services, token),
    };
  });
