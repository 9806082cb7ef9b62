import {reaction} from 'mobx';
import {dropUnusedFields} from '../db/fields';
import {forgetHandledLinks} from '../db/handled_links';
import {forgetMoves} from '../db/moves';
import {recordVisit} from '../db/trash';
import {discard, exportsDir, importDir, openedDir} from '../files/paths';
import {
  deleteAttachments,
  findUnusedFiles,
  sweepLeftovers,
} from '../files/sweep';
import {DAY, MINUTE} from '../rules/dates';
import {coalesced} from '../utils/tasks';
import {IDLE_AFTER_MS} from './Activity';
import Store from './Store';
import {flow} from './flow';

const EVERY_MS = 60 * MINUTE;

const forgetOldRecords = flow(function* (sql, now) {
  yield forgetMoves(sql, now - DAY);
  yield forgetHandledLinks(sql, now - 30 * DAY);
  yield dropUnusedFields(sql);
});

/** Background work. It runs after launch and each hour, in pauses between edits. */
export default Store.named('Upkeep').actions(self => {
  const {files, links, log, system} = self.services;
  let soonTimer = null;
  let hourlyTimer = null;
  let indexTimer = null;
  let lastRunAt = 0;

  let stops = [];
  /** Whether earlier changes are in no backup, so that upkeep cannot wait for a pause. */
  let isOverdue = false;

  function runSoon() {
    soonTimer ??= setTimeout(self.run, IDLE_AFTER_MS);
  }

  const clearLeftovers = () =>
    self.root.jobs.run(null, () => sweepLeftovers(files));

  const unusedFiles = flow(function* () {
    const {library, notes, undo} = self.root;
    return (yield findUnusedFiles(files, library)).filter(
      name => !notes.usesFile(name) && !undo.needs(name),
    );
  });

  const deleteUnusedFiles = flow(function* () {
    yield deleteAttachments(files, yield unusedFiles());
  });

  const sweepAttachments = flow(function* () {
    // With changes paused, no file can gain a reference as it goes.
    if ((yield unusedFiles()).length > 0) {
      yield self.root.library.pauseChanges(deleteUnusedFiles);
    }
  });

  // The backup goes first, in case it is a wrong clock that says the time is up.
  const purgeOnceBackedUp = flow(function* () {
    yield self.checkClock();
    if (!self.root.backups.isDue()) {
      yield self.root.trash.purgeExpired();
    }
  });

  // An open note would only be saved again.
  const indexWhileNoNoteIsOpen = () =>
    self.root.library.updateSearchIndex(() => self.root.notes.all.length === 0);

  function beginVisit() {
    isOverdue = self.root.backups.isDue() || !self.root.settings.last_daily_on;
    runSoon();
  }

  function onActiveChange(isActive) {
    if (!isActive) {
      self.endVisit();
      return;
    }
    self.root.reminders.sync();
    if (
      self.root.backups.isDue() ||
      self.root.backups.status() === 'failing' ||
      Math.abs(self.now() - lastRunAt) >= EVERY_MS
    ) {
      beginVisit();
    }
  }

  return {
    /** Other apps may read these late, so they stay until the next launch. */
    clearSharedFiles: () =>
      [exportsDir(files), importDir(files), openedDir(files)].forEach(dir =>
        discard(self.services, dir),
      ),

    start() {
      const {backups, settings} = self.root;
      stops.forEach(stop => stop());
      stops = [
        system.onActiveChange(onActiveChange),
        // The count is read so that each change looks at the date again.
        reaction(
          () => settings.change_count > 0 && backups.isDue(),
          isDue => isDue && runSoon(),
        ),
      ];
      links.setVoiceEnabled(settings.voice_enabled);
      beginVisit();
    },

    endVisit: flow(function* () {
      const {activity, backups, notes} = self.root;
      yield notes.saveAll();
      activity.markIdle();
      if (backups.isDue()) {
        yield backups.backUp();
        yield self.root.backup_folder.sync();
      }
    }),

    checkClock: () => self.root.library.change(recordVisit, {scope: 'phone'}),

    indexSoon() {
      clearTimeout(indexTimer);
      indexTimer = setTimeout(
        () => indexWhileNoNoteIsOpen().catch(log.recorder('Indexing')),
        IDLE_AFTER_MS,
      );
    },

    sweepSoon: () => setTimeout(self.sweep, IDLE_AFTER_MS),

    sweep: flow(function* () {
      yield clearLeftovers().catch(log.recorder('Sweeping leftovers'));
      yield self.root.jobs
        .run(null, sweepAttachments)
        .catch(log.recorder('Sweeping attachments'));
    }),

    run: coalesced(() => self.runSteps()),

    /** A step that fails is tried again next time. */
    runSteps: flow(function* () {
      const {activity, backup_folder, backups, library, reminders, repairs} =
        self.root;
      lastRunAt = self.now();
      [soonTimer, hourlyTimer].forEach(clearTimeout);
      soonTimer = null;
      hourlyTimer = setTimeout(self.run, EVERY_MS);
      const mayWait = !isOverdue;
      isOverdue = false;
      for (const step of [
        backups.backUp,
        self.checkClock,
        reminders.sync,
        purgeOnceBackedUp,
        backups.rotate,
        () => library.change(forgetOldRecords, {scope: 'phone'}),
        self.sweep,
        backup_folder.sync,
        repairs.checkFilesDaily,
        indexWhileNoNoteIsOpen,
      ]) {
        if (mayWait) {
          yield activity.whenIdle();
        }
        if (library.status === 'ready') {
          yield step().catch(log.recorder('Upkeep'));
        }
      }
    }),
  };
});
