import {readSettings} from '../db/settings';
import {
  backupPath,
  checkArchive,
  listBackups,
  makeBackup,
  rotateBackups,
} from '../files/backups';
import {DAY, toCalendarDate} from '../rules/dates';
import {counted} from '../rules/words';
import {ignore} from '../utils/tasks';
import Store from './Store';

const FAILED = 'Backup failed; your earlier backups are unchanged';

class GaveWay extends Error {}

export default Store.named('Backups')
  .volatile(() => ({
    /** The backups on this phone, newest first, once listed. */
    all: null,
  }))
  .actions(self => {
    const {files, pickers} = self.services;

    async function make(kind, progress) {
      const {db} = self.root;
      const {change_count} = await db.read(readSettings);
      return {
        change_count,
        ...(await makeBackup(self.services, db, kind, progress)),
      };
    }

    // The backup is whole by now. Failing here costs only an early next one.
    async function register(backup) {
      const {diagnostics, settings, toasts} = self.root;
      await settings
        .update({
          last_backup_at: backup.created_at,
          backed_up_change_count: backup.change_count,
        })
        .catch(ignore);
      await self.rotate(backup);
      diagnostics.record({name: 'backup_made', count: backup.notes});
      if (backup.missing > 0) {
        toasts.show({
          message: `Backed up without ${counted(backup.missing, 'attachment')}`,
          detail: 'They were already missing or damaged on this phone.',
          is_error: true,
        });
      }
      return backup;
    }

    const makeManual = async report =>
      register(
        await self.root.db.holdWrites(() =>
          make('manual', {
            onRead: share => report(share * 0.6),
            onCheck: share => report(0.7 + share * 0.3),
          }),
        ),
      );

    const run = (failure, work) =>
      self.root.toasts.attempt(failure, async () => {
        // A note that cannot be saved is no reason to go without a backup.
        await self.root.notes.saveAll();
        await self.root.jobs.run('Backing up', work);
      });

    async function isDue() {
      const isRecent = ({kind, created_at}) =>
        kind === 'automatic' && Math.abs(self.now() - created_at) < DAY;
      return (
        self.root.settings.changed_since_backup &&
        !(await listBackups(files)).some(isRecent)
      );
    }

    async function makeAutomatic() {
      const {db, jobs, upkeep} = self.root;
      const earlierWrites = db.holdWrites(ignore);
      const asked = db.writes_asked;
      const giveWayIf = condition => {
        if (condition || jobs.running > 0) {
          throw new GaveWay();
        }
      };
      await earlierWrites;
      return make('automatic', {
        onRead: () => giveWayIf(db.writes_asked !== asked || !upkeep.is_quiet),
        onCheck: () => upkeep.whenQuiet().then(() => giveWayIf(false)),
      });
    }

    return {
      list: async () => self.set({all: await listBackups(files)}),

      rotate: latest =>
        rotateBackups(files, latest, self.now())
          .finally(self.list)
          .catch(ignore),

      backUpNow: () =>
        run(FAILED, async report => {
          const {notes, missing} = await makeManual(report);
          if (missing === 0) {
            self.root.toasts.show({
              message: `Backed up ${counted(notes, 'note')}`,
            });
          }
        }),

      /** Saves the given backup, or one of the library as it is, outside the app. */
      saveCopy: chosen =>
        run('The copy was not saved', async report => {
          if (chosen) {
            await checkArchive(
              self.services,
              backupPath(files, chosen),
              report,
            );
          }
          const backup = chosen ?? (await makeManual(report));
          const name = `Sheaf backup ${toCalendarDate(backup.created_at)}.zip`;
          self.root.jobs.retitle('Saving a copy');
          if (
            await pickers.saveCopy(
              backupPath(files, backup),
              name,
              'application/zip',
            )
          ) {
            await self.root.settings
              .update({last_copy_at: self.now()})
              .catch(ignore);
            if (!backup.missing) {
              self.root.toasts.show({message: 'Copy saved'});
            }
          }
        }),

      isDue,

      /** The daily backup. Says false if it gave way, and should be tried again. */
      async backUpIfDue() {
        try {
          if (await isDue()) {
            await self.root.jobs.runUnseen(async () =>
              register(await makeAutomatic()),
            );
          }
        } catch (error) {
          if (error instanceof GaveWay) {
            return false;
          }
          self.root.toasts.fail(FAILED, error);
        }
        return true;
      },
    };
  });
