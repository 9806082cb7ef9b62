import {dropUnusedFields} from '../db/fields';
import {forgetHandledLinks} from '../db/handled_links';
import {forgetMoves} from '../db/moves';
import {attachmentPath, discard, exportsDir} from '../files/paths';
import {findUnusedFiles, sweepLeftovers} from '../files/sweep';
import {DAY, MINUTE} from '../rules/dates';
import {coalesced} from '../utils/tasks';
import {IDLE_AFTER_MS} from './Activity';
import Store from './Store';
import {flow} from './flow';

const EVERY_MS = 60 * MINUTE;
const BACKUP_RETRY_MS = MINUTE;

const forgetOldRecords = flow(function* (sql, now) {
  yield forgetMoves(sql, now - DAY);
  yield forgetHandledLinks(sql, now - 30 * DAY);
  yield dropUnusedFields(sql);
});

/** Background work. It runs after launch and each hour, in pauses between edits. */
export default Store.named('Upkeep').actions(self => {
  const {files, links, log, system} = self.services;
  let runTimer = null;
  let lastRunAt = 0;
  let stopListening = null;

  function runAfter(ms) {
    clearTimeout(runTimer);
    runTimer = setTimeout(self.run, ms);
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
    for (const name of yield unusedFiles()) {
      yield files.remove(attachmentPath(files, name));
    }
  });

  const sweepAttachments = flow(function* () {
    // With changes paused, no file can gain a reference as it goes.
    if ((yield unusedFiles()).length > 0) {
      yield self.root.library.pauseChanges(deleteUnusedFiles);
    }
  });

  const backUpThenPurge = flow(function* () {
    const {backups, trash} = self.root;
    if (!(yield backups.backUpIfDue())) {
      runAfter(BACKUP_RETRY_MS);
    } else if (!(yield backups.isDue())) {
      yield trash.purgeExpired();
    }
  });

  function onActiveChange(isActive) {
    if (isActive) {
      self.root.reminders.sync();
      if (Math.abs(self.now() - lastRunAt) >= EVERY_MS) {
        runAfter(IDLE_AFTER_MS);
      }
    } else {
      self.root.notes.saveAll();
    }
  }

  return {
    start() {
      stopListening?.();
      stopListening = system.onActiveChange(onActiveChange);
      links.setVoiceEnabled(self.root.settings.voice_enabled);
      discard(self.services, exportsDir(files));
      runAfter(IDLE_AFTER_MS);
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
      const {activity, library, reminders} = self.root;
      lastRunAt = self.now();
      runAfter(EVERY_MS);
      for (const step of [
        reminders.sync,
        clearLeftovers,
        backUpThenPurge,
        () => library.change(forgetOldRecords, {scope: 'phone'}),
        self.sweep,
      ]) {
        yield activity.whenIdle();
        if (library.status === 'ready') {
          yield step().catch(log.recorder('Upkeep'));
        }
      }
    }),
  };
});
