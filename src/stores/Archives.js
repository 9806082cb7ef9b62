import {alteredFiles} from '../files/archive_reader';
import {contentsOfBackup, contentsOfLibrary} from '../files/archive_contents';
import {writeArchive} from '../files/archive_writer';
import {addArchive, backupPath} from '../files/backups';
import {exportDamagedLibrary} from '../files/exports';
import {openBackup} from '../files/open_backup';
import {discard, newScratchPath, removeIfPresent} from '../files/paths';
import {takeSnapshot} from '../files/snapshots';
import {FailedCheck} from '../rules/backup_format';
import {toCalendarDate} from '../rules/dates';
import {counted, quotedList} from '../rules/words';
import {unique} from '../utils/lists';
import Store from './Store';
import {attempt, flow} from './flow';

const NOT_BACKED_UP = 'Backup failed; your earlier backups are unchanged';
const NOT_SAVED = 'The copy was not saved';

const missingIn = (manifest, {attachments}) =>
  manifest.missing_attachments.map(name => attachments[name]);

/** Backup now and Save a copy, which each make one zip with everything in it. */
export default Store.named('Archives').actions(self => {
  const {files, log, pickers} = self.services;

  const archiveOf = flow(function* (backup, path, report) {
    const opened = yield openBackup(self.services, backup);
    try {
      const manifest = yield writeArchive(
        self.services,
        contentsOfBackup(opened),
        path,
        report,
      );
      return {
        manifest,
        missing: missingIn(manifest, opened),
        damaged_notes: [...opened.damaged_notes],
      };
    } finally {
      yield opened.close();
    }
  });

  const archiveAsStored = flow(function* (path, report) {
    const contents = contentsOfLibrary(self.root.library, self.now());
    const manifest = yield writeArchive(self.services, contents, path, report);
    return {
      manifest,
      missing: missingIn(manifest, contents),
      change_count: contents.change_count,
    };
  });

  const archiveOfWhatIsSound = flow(function* (scratch, path, report) {
    const {library, repairs} = self.root;
    yield files.makeDir(`${scratch}/snapshot`);
    const snapshot = yield takeSnapshot(
      files,
      library,
      `${scratch}/snapshot`,
      self.now(),
    );
    yield repairs.repairNotes(snapshot);
    const made = yield archiveOf({path: `${scratch}/snapshot`}, path, report);
    const damaged_notes = unique([
      ...made.damaged_notes,
      ...snapshot.damaged_notes.map(it => it.label),
    ]);
    return {
      ...made,
      damaged_notes,
      change_count: snapshot.change_count,
    };
  });

  const archiveOfLibrary = flow(function* (scratch, path, report) {
    const {notes, repairs} = self.root;
    yield notes.saveAll();
    const unsaved = notes.unsaved_warning;
    yield repairs.repairFiles();
    try {
      return {...(yield archiveAsStored(path, report)), unsaved};
    } catch (error) {
      if (!(error instanceof FailedCheck)) {
        throw error;
      }
      log.record('Backing up', error);
      yield removeIfPresent(files, path);
      return {...(yield archiveOfWhatIsSound(scratch, path, report)), unsaved};
    }
  });

  function runInScratch(work) {
    const scratch = newScratchPath(files);
    const run = flow(function* (report) {
      yield files.makeDir(scratch);
      return yield work(scratch, report);
    });
    return self.root.jobs.run('Backing up', report =>
      run(report).finally(() => discard(self.services, scratch)),
    );
  }

  /** Says what was done, and anything that the archive lacks. */
  function announce(done, whole, {missing = [], damaged_notes = [], unsaved}) {
    const detail = [
      missing.length > 0 &&
        `Missing or damaged on this phone: ${quotedList(missing)}.`,
      damaged_notes.length > 0 &&
        `Partly damaged: ${quotedList(damaged_notes)}.`,
      unsaved,
    ]
      .filter(Boolean)
      .join(' ');
    const message =
      missing.length > 0
        ? `${done} without ${counted(missing.length, 'attachment')}`
        : whole;
    self.root.toasts.show(
      detail ? {message, detail, is_error: true} : {message},
    );
  }

  const record = changes =>
    self.root.settings
      .update(changes)
      .catch(log.recorder('Recording a backup'));

  const saveCopyIn = flow(function* (scratch, chosen, report) {
    let path = `${scratch}/backup.zip`;
    let made = {manifest: chosen};
    if (chosen?.is_archive) {
      path = backupPath(files, chosen);
      const opened = yield openBackup(self.services, chosen, report);
      made.missing = yield alteredFiles(files, opened).finally(opened.close);
    } else {
      made = yield chosen
        ? archiveOf(chosen, path, report)
        : archiveOfLibrary(scratch, path, report);
    }
    const {created_at} = made.manifest;
    self.root.jobs.startStep('Saving a copy');
    if (
      yield pickers.saveCopy(
        path,
        `Sheaf backup ${toCalendarDate(created_at)}.zip`,
        'application/zip',
      )
    ) {
      // A copy of an old backup says nothing about the notes as they are now.
      if (!chosen) {
        yield record({
          last_copy_at: created_at,
          copied_change_count: made.change_count,
        });
      }
      announce('Copy saved', 'Copy saved', made);
    }
  });

  return {
    backUpNow: attempt(self, NOT_BACKED_UP, function* () {
      let made = null;
      const backup = yield runInScratch(
        flow(function* (scratch, report) {
          const path = `${scratch}/backup.zip`;
          made = yield archiveOfLibrary(scratch, path, report);
          return yield addArchive(self.services, path, made.manifest);
        }),
      );
      yield record({last_backup_at: backup.created_at});
      yield self.root.backups.rotate();
      self.root.diagnostics.record({name: 'backup_made', count: backup.notes});
      announce('Backed up', `Backed up ${counted(backup.notes, 'note')}`, made);
    }),

    /** Saves the given backup, or one of the library as it is, outside the app. */
    saveCopy: attempt(self, NOT_SAVED, function* (chosen) {
      yield runInScratch((scratch, report) =>
        saveCopyIn(scratch, chosen, report),
      );
    }),

    saveDamagedLibrary: attempt(self, NOT_SAVED, function* () {
      const {path, mime_type} = yield self.root.jobs.run('Copying', () =>
        exportDamagedLibrary(self.services),
      );
      if (yield pickers.saveCopy(path, path.split('/').at(-1), mime_type)) {
        self.root.toasts.show({message: 'Copy saved'});
      }
    }),
  };
});
