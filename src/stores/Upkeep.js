import {when} from 'mobx';
import {dropUnusedFields} from '../db/fields';
import {forgetHandledLinks} from '../db/handled_links';
import {forgetMoves} from '../db/moves';
import {discard, exportsDir} from '../files/paths';
import {sweepAttachments, sweepLeftovers} from '../files/sweep';
import {DAY, MINUTE} from '../rules/dates';
import {coalesced, ignore} from '../utils/tasks';
import Store from './Store';

const QUIET_MS = 3000;
const EVERY_MS = 60 * MINUTE;
const BACKUP_RETRY_MS = MINUTE;

/** Work that nobody waits for. It runs after launch, and only between edits. */
export default Store.named('Upkeep')
  .volatile(() => ({is_quiet: true}))
  .actions(self => {
    const {files, links, system} = self.services;
    let quietTimer = null;
    let runTimer = null;
    let lastRunAt = 0;
    let stopListening = null;

    function runAfter(ms) {
      clearTimeout(runTimer);
      runTimer = setTimeout(self.run, ms);
    }

    const forgetOldRecords = () =>
      self.root.writeLocal(async (sql, now) => {
        await forgetMoves(sql, now - DAY);
        await forgetHandledLinks(sql, now - 30 * DAY);
        await dropUnusedFields(sql);
      });

    const clearLeftovers = () =>
      self.root.jobs.runUnseen(() => sweepLeftovers(files));

    async function backUp() {
      if (!(await self.root.backups.backUpIfDue())) {
        runAfter(BACKUP_RETRY_MS);
      }
    }

    async function purgeOnceBackedUp() {
      if (!(await self.root.backups.isDue())) {
        await self.root.trash.purgeExpired();
      }
    }

    function onActiveChange(isActive) {
      if (isActive) {
        self.root.reminders.sync();
        if (Math.abs(self.now() - lastRunAt) >= EVERY_MS) {
          runAfter(QUIET_MS);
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
        self.root.jobs.runUnseen(() => discard(files, exportsDir(files)));
        runAfter(QUIET_MS);
      },

      postpone() {
        self.is_quiet = false;
        clearTimeout(quietTimer);
        quietTimer = setTimeout(() => self.set({is_quiet: true}), QUIET_MS);
      },

      sweepSoon: () => setTimeout(self.sweep, QUIET_MS),

      whenQuiet: () => when(() => self.is_quiet),

      sweepAttachments() {
        const {db, notes, toasts} = self.root;
        // An Undo still on offer may bring back a removed attachment.
        const isInUse = name => notes.usesFile(name) || toasts.has_offers;
        return sweepAttachments(files, db, isInUse).catch(ignore);
      },

      sweep: () =>
        clearLeftovers()
          .catch(ignore)
          .then(() => self.root.jobs.runUnseen(self.sweepAttachments)),

      /**
       * A step that fails is tried again next time. The backup goes before the
       * purge, in case it is a wrong clock that says the time is up.
       */
      run: coalesced(async () => {
        const {reminders} = self.root;
        lastRunAt = self.now();
        runAfter(EVERY_MS);
        for (const step of [
          reminders.sync,
          clearLeftovers,
          backUp,
          purgeOnceBackedUp,
          forgetOldRecords,
          self.sweep,
        ]) {
          await self.whenQuiet();
          if (self.root.status === 'ready') {
            await step().catch(ignore);
          }
        }
      }),
    };
  });
