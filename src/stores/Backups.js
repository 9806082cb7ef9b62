import {types} from 'mobx-state-tree';
import {countNotesChangedSince} from '../db/overview';
import {
  addSnapshot,
  backupPath,
  findOutdated,
  listBackups,
  withSize,
} from '../files/backups';
import {compressSnapshot} from '../files/snapshots';
import {backupStatus} from '../rules/backup_status';
import {toCalendarDate} from '../rules/dates';
import {causeOf} from '../rules/refusal';
import {pick} from '../utils/lists';
import Store from './Store';
import {attempt, flow} from './flow';

/** The backups on this phone, the daily one, and how safe the library is. */
export default Store.named('Backups')
  .props({
    /** Why the daily backup is failing, in words for the user. */
    failure: types.maybeNull(types.string),
  })
  .volatile(() => ({
    /** Newest first, once listed. */
    all: null,
  }))
  .views(self => ({
    status() {
      const {backup_folder, settings} = self.root;
      const failure = self.failure ?? backup_folder.failure;
      return backupStatus(
        {...pick(settings, ['last_copy_at', 'changed_since_copy']), failure},
        self.now(),
      );
    },

    /** Once a day, and again if that day's backup has under half of the notes. */
    isDue() {
      const {folders, settings} = self.root;
      return (
        settings.changed_since_backup &&
        (settings.last_daily_on !== toCalendarDate(self.now()) ||
          folders.note_count > 2 * settings.backed_up_note_count)
      );
    },
  }))
  .actions(self => {
    const {files, log} = self.services;

    const takeDaily = flow(function* () {
      const {diagnostics, library, repairs, settings} = self.root;
      let backup = yield addSnapshot(self.services, library, 'automatic');
      if (yield repairs.repairNotes(backup)) {
        backup = yield addSnapshot(self.services, library, 'automatic');
      }
      diagnostics.record({name: 'backup_made', count: backup.notes});
      yield settings.update({
        last_backup_at: backup.created_at,
        last_daily_on: toCalendarDate(backup.created_at),
        backed_up_change_count: backup.change_count,
        backed_up_note_count: backup.notes,
      });
    });

    const compressAndRotate = flow(function* () {
      const {repairs, settings} = self.root;
      const outdated = yield findOutdated(
        files,
        self.now(),
        settings.clock_jumped_at,
      );
      // An archive may hold the last good copy of an attachment.
      if (outdated.some(backup => backup.is_archive)) {
        yield repairs.repairFiles();
      }
      for (const backup of outdated) {
        yield files.remove(backupPath(files, backup));
      }
      for (const backup of (yield listBackups(files)).filter(
        it => !it.is_archive,
      )) {
        yield compressSnapshot(self.services, backupPath(files, backup)).catch(
          log.recorder('Compressing a backup'),
        );
      }
    });

    return {
      countChangedSince: moment =>
        self.root.library.read(sql => countNotesChangedSince(sql, moment)),

      list: flow(function* () {
        self.all = yield Promise.all(
          (yield listBackups(files)).map(it => withSize(files, it)),
        );
      }),

      /** Takes a daily snapshot, if `isNeeded()` when its turn comes. */
      backUp: flow(function* (isNeeded = self.isDue) {
        try {
          yield self.root.jobs.run(null, () => isNeeded() && takeDaily());
          self.failure = null;
        } catch (error) {
          log.record('The daily backup', error);
          self.failure =
            causeOf(error) ?? 'The daily backup could not be made.';
        }
      }),

      rotate: flow(function* () {
        try {
          yield self.root.upkeep.checkClock();
          yield self.root.jobs.run(null, compressAndRotate).finally(self.list);
        } catch (error) {
          log.record('Deleting old backups', error);
        }
      }),

      delete: attempt(self, 'The backup was not deleted', function* (backup) {
        yield self.root.jobs.run('Deleting the backup', () =>
          files.remove(backupPath(files, backup)),
        );
        self.root.upkeep.sweepSoon();
        yield self.list();
      }),
    };
  });
