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
import Store from './Store';
import {flow} from './flow';

const FAILED = 'Backup failed; your earlier backups are unchanged';

class GaveWay extends Error {}

export default Store.named('Backups')
  .volatile(() => ({
    /** The backups on this phone, newest first, once listed. */
    all: null,
  }))
  .actions(self => {
    const {files, log, pickers} = self.services;

    const make = flow(function* (kind, progress) {
      const {library} = self.root;
      const {change_count} = yield library.read(readSettings);
      return {
        change_count,
        ...(yield makeBackup(self.services, library, kind, progress)),
      };
    });

    // The backup is whole by now. Failing here costs only an early next one.
    const register = flow(function* (backup) {
      const {diagnostics, settings, toasts} = self.root;
      yield settings
        .update({
          last_backup_at: backup.created_at,
          backed_up_change_count: backup.change_count,
        })
        .catch(log.recorder('Recording a backup'));
      yield self.rotate(backup);
      diagnostics.record({name: 'backup_made', count: backup.notes});
      if (backup.missing > 0) {
        toasts.show({
          message: `Backed up without ${counted(backup.missing, 'attachment')}`,
          detail: 'They were already missing or damaged on this phone.',
          is_error: true,
        });
      }
      return backup;
    });

    const makeManual = flow(function* (report) {
      return yield register(
        yield self.root.library.pauseChanges(() =>
          make('manual', {
            onRead: fraction => report(fraction * 0.6),
            onCheck: fraction => report(0.7 + fraction * 0.3),
          }),
        ),
      );
    });

    const run = (failure, work) =>
      self.root.toasts.attempt(failure, () =>
        self.root.jobs.run('Backing up', work),
      );

    const isDue = flow(function* () {
      const isRecent = ({kind, created_at}) =>
        kind === 'automatic' && Math.abs(self.now() - created_at) < DAY;
      return (
        self.root.settings.changed_since_backup &&
        !(yield listBackups(files)).some(isRecent)
      );
    });

    const makeAutomatic = flow(function* () {
      const {activity, jobs, library} = self.root;
      const {change_count} = yield library.read(readSettings);
      const giveWayIf = condition => {
        if (condition || jobs.running > 0) {
          throw new GaveWay();
        }
      };
      yield register(
        yield make('automatic', {
          onRead: () =>
            library
              .read(readSettings)
              .then(now =>
                giveWayIf(
                  now.change_count !== change_count || !activity.is_idle,
                ),
              ),
          onCheck: () => activity.whenIdle().then(() => giveWayIf(false)),
        }),
      );
    });

    return {
      list: flow(function* () {
        self.all = yield listBackups(files);
      }),

      rotate: latest =>
        rotateBackups(files, latest, self.now())
          .finally(self.list)
          .catch(log.recorder('Deleting old backups')),

      backUpNow: () =>
        run(
          FAILED,
          flow(function* (report) {
            const {notes, missing} = yield makeManual(report);
            if (missing === 0) {
              self.root.toasts.show({
                message: `Backed up ${counted(notes, 'note')}`,
              });
            }
          }),
        ),

      /** Saves the given backup, or one of the library as it is, outside the app. */
      saveCopy: chosen =>
        run(
          'The copy was not saved',
          flow(function* (report) {
            if (chosen) {
              yield checkArchive(
                self.services,
                backupPath(files, chosen),
                report,
              );
            }
            const backup = chosen ?? (yield makeManual(report));
            const name = `Sheaf backup ${toCalendarDate(backup.created_at)}.zip`;
            self.root.jobs.startStep('Saving a copy');
            if (
              yield pickers.saveCopy(
                backupPath(files, backup),
                name,
                'application/zip',
              )
            ) {
              yield self.root.settings
                .update({last_copy_at: self.now()})
                .catch(log.recorder('Recording a copy'));
              if (!backup.missing) {
                self.root.toasts.show({message: 'Copy saved'});
              }
            }
          }),
        ),

      isDue,

      /** The daily backup. Says false if it gave way, and should be tried again. */
      backUpIfDue: flow(function* () {
        try {
          if (yield isDue()) {
            yield self.root.jobs.run(null, makeAutomatic);
          }
        } catch (error) {
          if (error instanceof GaveWay) {
            return false;
          }
          self.root.toasts.showFailure(FAILED, error);
        }
        return true;
      }),
    };
  });
