import {replaceAllRecords} from '../db/library_restore';
import {countNotesChangedSince} from '../db/overview';
import {updateSettings} from '../db/settings';
import {gatherFiles} from '../files/attachments';
import {addSnapshot, backupPath} from '../files/backups';
import {openBackup} from '../files/open_backup';
import {discard} from '../files/paths';
import {ImportableFile, anExport} from '../rules/backup_format';
import {DAMAGED_DATABASE, Refusal, causeOf} from '../rules/refusal';
import {counted} from '../rules/words';
import {pick} from '../utils/lists';
import {noop} from '../utils/tasks';
import Store from './Store';
import {attempt, flow} from './flow';

const FAILED = 'Restore failed; your data is unchanged';
const OWN_CHOICES = ['voice_enabled', 'diagnostics_enabled', 'backup_folder'];
// Whatever was backed up or copied so far was another library.
const NOT_BACKED_UP = {
  last_daily_on: null,
  last_copy_at: null,
  lost_files: [],
  blank_note_id: null,
};

/**
 * Replacing everything with a backup. Once it has passed its checks, `confirm` is
 * asked with `{created_at, counts, missing, newer}`.
 */
export default Store.named('Restores').actions(self => {
  const {files, log, pickers} = self.services;

  /** Null if damage stops `work`, since a restore is the cure for that. */
  const unlessDamaged = flow(function* (work) {
    try {
      return self.root.library.status === 'ready' ? yield work() : null;
    } catch (error) {
      if (causeOf(error) !== DAMAGED_DATABASE) {
        throw error;
      }
      log.record('Reading the library', error);
      return null;
    }
  });

  /** Gives the safety backup, if one could be taken. */
  const replace = flow(function* (opened, storeFiles, report) {
    const {library, settings} = self.root;
    const job = flow(function* (sql, now) {
      yield storeFiles();
      yield replaceAllRecords(sql, opened, now, report);
      yield updateSettings(sql, {
        ...pick(settings, OWN_CHOICES),
        ...NOT_BACKED_UP,
      });
    });
    let safety = null;
    const prepare = flow(function* () {
      safety = yield addSnapshot(self.services, library, 'safety');
      if (!safety.is_sound) {
        throw new Refusal(DAMAGED_DATABASE);
      }
    });
    try {
      if (
        (yield unlessDamaged(() =>
          library.change(job, {prepare, irreversible: true}),
        )) === null
      ) {
        yield library.replaceDamaged(job);
      }
    } catch (error) {
      if (safety?.is_sound && safety.change_count === settings.change_count) {
        yield discard(self.services, backupPath(files, safety));
      }
      throw error;
    }
    return safety;
  });

  const restoreOpened = flow(function* (opened, confirm, report, isUndo) {
    const {backups, diagnostics, jobs, library, toasts, undo} = self.root;
    const {created_at, counts, attachments} = opened;
    jobs.startStep('Checking attachments');
    const {lost, store} = yield gatherFiles(
      files,
      opened,
      Object.keys(attachments),
      report,
    );
    const newer = yield unlessDamaged(() =>
      library.read(sql => countNotesChangedSince(sql, created_at)),
    );
    jobs.startStep(null);
    if (
      !(yield confirm({
        created_at,
        counts,
        missing: lost.map(name => attachments[name]),
        newer,
      }))
    ) {
      return false;
    }
    jobs.startStep('Restoring');
    const safety = yield replace(opened, store, report);
    const notes = counted(counts.notes, 'note');
    const message = isUndo
      ? `Restore undone: you have ${notes} again`
      : `Restored ${notes}`;
    diagnostics.record({name: 'backup_restored', count: counts.notes});
    yield backups.list().catch(log.recorder('Listing backups'));
    if (safety && !isUndo) {
      undo.offer(
        message,
        () =>
          restore(safety, summary => safety.is_sound || confirm(summary), true),
        {
          label: 'Undo restore',
          failure: FAILED,
        },
      );
    } else {
      toasts.show({message});
    }
    return true;
  });

  const restore = (backup, confirm, isUndo) =>
    self.root.jobs.run(
      'Checking the backup',
      flow(function* (report) {
        const opened = yield openBackup(self.services, backup, report);
        return yield restoreOpened(opened, confirm, report, isUndo).finally(
          opened.close,
        );
      }),
    );

  /** Says whether everything was replaced. */
  const fromBackup = flow(function* (backup, confirm) {
    try {
      return yield restore(backup, confirm);
    } catch (error) {
      self.root.toasts.showFailure(FAILED, error);
      return false;
    }
  });

  return {
    fromBackup,

    fromFile: attempt(self, FAILED, function* (confirm, importInstead) {
      const [file] = yield pickers.pickFiles({multiple: false});
      if (file?.error) {
        throw file.error;
      }
      let isOffered = false;
      try {
        if (/\.(md|[ct]sv|enex)$/i.test(file?.name)) {
          throw anExport();
        }
        yield file && restore({path: file.path, is_archive: true}, confirm);
      } catch (error) {
        isOffered = error instanceof ImportableFile && !!importInstead;
        if (!isOffered) {
          throw error;
        }
        self.root.toasts.show({
          message: 'This is an export, not a backup',
          action: {label: 'Import it', run: () => importInstead([file])},
        });
      } finally {
        yield file && !isOffered && discard(self.services, file.path);
      }
    }),

    /** For a library that will not open: it is set aside, and a new one begun. */
    startAfresh: attempt(self, 'Nothing has changed', function* () {
      yield self.root.library.replaceDamaged(noop);
    }),
  };
});
