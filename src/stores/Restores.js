import {countNotesChangedSince, replaceAllRecords} from '../db/library_records';
import {openDatabase} from '../db/open';
import {isDamage} from '../db/queue';
import {updateSettings} from '../db/settings';
import {openArchive} from '../files/archive_reader';
import {storeFile} from '../files/attachments';
import {backupPath, makeBackup} from '../files/backups';
import {discard, withScratch} from '../files/paths';
import {withLibrarySetAside} from '../files/set_aside';
import {counted} from '../rules/words';
import {pick} from '../utils/lists';
import Store from './Store';

const FAILED = 'Restore failed; your data is unchanged';

/**
 * Restoring a backup. Once it has passed every check, `confirm` is asked with
 * `{created_at, counts, missing, newer}`.
 */
export default Store.named('Restores').actions(self => {
  const {files, pickers} = self.services;

  /** Null if damage stops `work`: that must not stand in the way of its own cure. */
  async function unlessUnreadable(work) {
    try {
      return self.root.status === 'ready' ? await work() : null;
    } catch (error) {
      if (isDamage(error)) {
        return null;
      }
      throw error;
    }
  }

  async function replaceWith({manifest, pathOf, readRecords}, write, report) {
    const total = manifest.counts.notes + manifest.counts.trashed_notes;
    const supply = take =>
      readRecords((records, share) => {
        report(share * 0.7);
        return take(records);
      });
    self.root.jobs.retitle('Restoring');
    for (const {file_name} of manifest.attachments) {
      await storeFile(files, pathOf(file_name), file_name);
    }
    await self.root.notes.writeAndFollow(
      (sql, now) =>
        replaceAllRecords(sql, supply, now, done =>
          report(0.7 + (0.2 * done) / total),
        ),
      write,
    );
  }

  async function replaceUnreadable(archive, report) {
    const {root} = self;
    const ownChoices = pick(root.settings, [
      'voice_enabled',
      'diagnostics_enabled',
    ]);
    root.set({status: 'unreadable'});
    await root.disconnect();
    await withLibrarySetAside(self.services, async () => {
      const db = await openDatabase(self.services.sqlite);
      await db.write(sql => updateSettings(sql, ownChoices));
      await replaceWith(archive, db.write, report);
      root.becomeReady(db);
    }).finally(root.start);
  }

  /** Gives the safety backup, if one could be taken. */
  async function replace(archive, report) {
    const {db, jobs, notes} = self.root;
    let safety = null;
    // Nothing is written between taking the safety backup and the switch.
    async function backUpAndSwitch(write) {
      jobs.retitle('Backing up what you have now');
      safety = await makeBackup(self.services, db, 'safety', {
        onRead: share => report(share / 2),
        onCheck: share => report(0.5 + share / 2),
      });
      await replaceWith(archive, write, report);
    }
    await notes.saveAll();
    try {
      if (
        (await unlessUnreadable(() => db.holdWrites(backUpAndSwitch))) !== null
      ) {
        return safety;
      }
    } catch (error) {
      // Kept, it would push out the safety backup of a restore that did happen.
      await (safety && discard(files, backupPath(files, safety)));
      throw error;
    }
    await replaceUnreadable(archive, report);
    return safety;
  }

  async function summarise({created_at, counts, missing_attachments}) {
    const newer = await unlessUnreadable(() =>
      self.root.db.read(sql => countNotesChangedSince(sql, created_at)),
    );
    return {created_at, counts, missing: missing_attachments.length, newer};
  }

  const restore = (path, confirm) =>
    self.root.jobs.run('Checking the backup', report =>
      withScratch(files, async dir => {
        const {backups, diagnostics, jobs, reminders, toasts} = self.root;
        const archive = await openArchive(self.services, path, dir, report);
        const summary = await summarise(archive.manifest);
        jobs.retitle(null);
        if (!(await confirm(summary))) {
          return;
        }
        const safety = await replace(archive, report);
        if (safety) {
          await backups.rotate(safety);
        }
        await reminders.sync();
        diagnostics.record({
          name: 'backup_restored',
          count: summary.counts.notes,
        });
        toasts.withdrawOffers();
        await self.root.upkeep.sweepAttachments();
        toasts.show({
          message: `Restored ${counted(summary.counts.notes, 'note')}`,
          action: safety && {
            label: 'Undo restore',
            run: () => self.fromBackup(safety, () => true),
          },
        });
      }),
    );

  return {
    fromBackup: (backup, confirm) =>
      self.root.toasts.attempt(FAILED, () =>
        restore(backupPath(files, backup), confirm),
      ),

    fromFile: confirm =>
      self.root.toasts.attempt(FAILED, async () => {
        for (const {path} of await pickers.pickFiles({multiple: false})) {
          await restore(path, confirm).finally(() => discard(files, path));
        }
      }),
  };
});
