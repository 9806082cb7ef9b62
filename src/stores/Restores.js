import {countNotesChangedSince, replaceAllRecords} from '../db/library_records';
import {isDamage} from '../db/queue';
import {updateSettings} from '../db/settings';
import {openArchive} from '../files/archive_reader';
import {storeFile} from '../files/attachments';
import {backupPath, makeBackup} from '../files/backups';
import {discard, newScratchPath} from '../files/paths';
import {counted} from '../rules/words';
import {pick} from '../utils/lists';
import Store from './Store';
import {attempt, flow} from './flow';

const FAILED = 'Restore failed; your data is unchanged';

/**
 * Restoring a backup. Once it has passed every check, `confirm` is asked with
 * `{created_at, counts, missing, newer}`.
 */
export default Store.named('Restores').actions(self => {
  const {files, pickers} = self.services;

  /** Null if damage stops `work`, since a restore is the cure for that. */
  const unlessDamaged = flow(function* (work) {
    try {
      return self.root.library.status === 'ready' ? yield work() : null;
    } catch (error) {
      if (!isDamage(error)) {
        throw error;
      }
      self.services.log.record('Reading the library', error);
      return null;
    }
  });

  const storeFiles = flow(function* ({manifest, pathOf}) {
    self.root.jobs.startStep('Restoring');
    for (const {file_name} of manifest.attachments) {
      yield storeFile(files, pathOf(file_name), file_name);
    }
  });

  /** Gives the safety backup, if one could be taken. */
  const replace = flow(function* (archive, report) {
    const {jobs, library, settings} = self.root;
    const supply = take =>
      archive.readRecords((records, fraction) => {
        report(fraction * 0.7);
        return take(records);
      });
    const job = (sql, now) =>
      replaceAllRecords(sql, supply, now, it => report(0.7 + 0.2 * it));
    let safety = null;
    const prepare = flow(function* () {
      jobs.startStep('Backing up what you have now');
      safety = yield makeBackup(self.services, library, 'safety', {
        onRead: fraction => report(fraction / 2),
        onCheck: fraction => report(0.5 + fraction / 2),
      });
      yield storeFiles(archive);
    });
    try {
      if (
        (yield unlessDamaged(() =>
          library.change(job, {prepare, irreversible: true}),
        )) !== null
      ) {
        return safety;
      }
    } catch (error) {
      if (safety) {
        yield discard(self.services, backupPath(files, safety));
      }
      throw error;
    }
    yield library.replaceDamaged(
      flow(function* (sql, now) {
        yield updateSettings(
          sql,
          pick(settings, ['voice_enabled', 'diagnostics_enabled']),
        );
        yield storeFiles(archive);
        yield job(sql, now);
      }),
    );
    return safety;
  });

  const restoreIn = flow(function* (dir, path, confirm, report) {
    const {backups, diagnostics, jobs, library, toasts, undo} = self.root;
    yield files.makeDir(dir);
    const archive = yield openArchive(self.services, path, dir, report);
    const {created_at, counts, missing_attachments} = archive.manifest;
    const newer = yield unlessDamaged(() =>
      library.read(sql => countNotesChangedSince(sql, created_at)),
    );
    jobs.startStep(null);
    if (
      confirm &&
      !(yield confirm({
        created_at,
        counts,
        missing: missing_attachments.length,
        newer,
      }))
    ) {
      return;
    }
    const safety = yield replace(archive, report);
    const message = `Restored ${counted(counts.notes, 'note')}`;
    diagnostics.record({name: 'backup_restored', count: counts.notes});
    if (safety) {
      yield backups.rotate(safety);
      undo.offer(message, () => restore(backupPath(files, safety)), {
        label: 'Undo restore',
        failure: FAILED,
      });
    } else {
      toasts.show({message});
    }
  });

  function restore(path, confirm) {
    const dir = newScratchPath(files);
    return self.root.jobs.run('Checking the backup', report =>
      restoreIn(dir, path, confirm, report).finally(() =>
        discard(self.services, dir),
      ),
    );
  }

  return {
    fromBackup: attempt(self, FAILED, function* (backup, confirm) {
      yield restore(backupPath(files, backup), confirm);
    }),

    fromFile: attempt(self, FAILED, function* (confirm) {
      for (const {path} of yield pickers.pickFiles({multiple: false})) {
        yield restore(path, confirm).finally(() =>
          discard(self.services, path),
        );
      }
    }),
  };
});
