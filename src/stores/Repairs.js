import {readAttachmentNames} from '../db/attachments';
import {repairNotes} from '../db/damage';
import {gatherFiles, isIntact} from '../files/attachments';
import {repairFromFolder} from '../files/backup_folder';
import {listBackups} from '../files/backups';
import {openBackup} from '../files/open_backup';
import {DamagedBackup} from '../rules/backup_format';
import {sliceForDay, toCalendarDate} from '../rules/dates';
import {DAMAGED_DATABASE, Refusal} from '../rules/refusal';
import {unique} from '../utils/lists';
import Store from './Store';
import {attempt, flow} from './flow';

const FILES_CHECKED_EACH_DAY = 200;

const describeNoteDamage = ({label, is_history}) =>
  is_history
    ? `An earlier version of “${label}” was damaged, and has left its history.`
    : `“${label}” was damaged. Sheaf kept what it could read, and an earlier backup may have the rest.`;

/** Finds and repairs damage to notes and attachments, and tells the user of it. */
export default Store.named('Repairs').actions(self => {
  const {files, log} = self.services;

  const report = sentences =>
    self.root.settings.update({
      damage: unique([...self.root.settings.damage, ...sentences]),
    });

  /** Gives the names that this backup lacks too. */
  const repairFrom = flow(function* (backup, names) {
    let opened = null;
    try {
      opened = yield openBackup(self.services, backup);
      const {lost, store} = yield gatherFiles(files, opened, names);
      yield store();
      return lost;
    } catch (error) {
      if (!(error instanceof DamagedBackup)) {
        throw error;
      }
      log.record('Repairing an attachment', error);
      return names;
    } finally {
      yield opened?.close();
    }
  });

  return {
    /** Acts on what a new snapshot found, and says whether that changed anything. */
    repairNotes: flow(function* ({is_sound, damaged_notes}) {
      if (!is_sound) {
        throw new Refusal(DAMAGED_DATABASE);
      }
      if (damaged_notes.length > 0) {
        yield report(damaged_notes.map(describeNoteDamage));
        yield self.root.library.change((sql, now) =>
          repairNotes(sql, damaged_notes, now),
        );
      }
      return damaged_notes.length > 0;
    }),

    /** Checks attachments, by default all. Call it while holding the files lock. */
    repairFiles: flow(function* (choose = all => all) {
      const {library, settings} = self.root;
      const titles = yield library.read(readAttachmentNames);
      const broken = [];
      for (const name of choose(Object.keys(titles))) {
        if (!(yield isIntact(files, name))) {
          broken.push(name);
        }
      }
      if (broken.length === 0) {
        return;
      }
      let lost = broken;
      if (settings.backup_folder) {
        lost =
          (yield repairFromFolder(
            self.services,
            settings.backup_folder,
            lost,
          ).catch(log.recorder('Repairing an attachment'))) ?? lost;
      }
      for (const backup of (yield listBackups(files)).filter(
        it => it.is_archive,
      )) {
        const isNews = lost.some(name => !settings.lost_files.includes(name));
        lost = isNews ? yield repairFrom(backup, lost) : lost;
      }
      yield report(
        broken
          .filter(
            name => !lost.includes(name) || !settings.lost_files.includes(name),
          )
          .map(
            name =>
              `“${titles[name]}” was damaged, and ${lost.includes(name) ? 'no backup here has it' : 'has been repaired from a backup'}.`,
          ),
      );
      yield settings.update({
        lost_files: [
          ...settings.lost_files.filter(it => !broken.includes(it)),
          ...lost,
        ],
      });
    }),

    /** In a large library, each day takes a different part. */
    checkFilesDaily: flow(function* () {
      const {jobs, settings} = self.root;
      const today = toCalendarDate(self.now());

      if (settings.last_checked_on !== today) {
        yield settings.update({last_checked_on: today});
        yield jobs.run(null, () =>
          self.repairFiles(all =>
            sliceForDay(all, FILES_CHECKED_EACH_DAY, self.now()),
          ),
        );
      }
    }),

    /** For when a file is about to be shown. Says whether it is intact now. */
    ensureIntact: flow(function* (fileName) {
      if (yield isIntact(files, fileName)) {
        return true;
      }
      yield self.root.jobs.run(null, () =>
        self.repairFiles(all => all.filter(name => name === fileName)),
      );
      return yield isIntact(files, fileName);
    }),

    dismiss: attempt(self, 'That was not saved', function* () {
      yield self.root.settings.update({damage: []});
    }),
  };
});
