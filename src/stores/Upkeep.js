import {when} from 'mobx';
import {dropUnusedFields} from '../db/fields';
import {forgetHandledLinks} from '../db/handled_links';
import {forgetMoves} from '../db/moves';
import {discard, exportsDir} from '../files/places';
import {sweepAttachments, sweepLeftovers} from '../files/sweep';
import {DAY, MINUTE} from '../rules/dates';
import {coalesced, ignore} from '../utils/tasks';
import Store from './Store';

const QUIET_MS = 3000;
const BACKUP_RETRY_MS = MINUTE;

/** Work that nobody waits for. It runs after launch, and only between edits. */
export default Store.named('Upkeep')
  .volatile(() => ({is_quiet: true}))
  .actions(self => {
    const {files, links, system} = self.services;
    let quietTimer = null;
    let runTimer = null;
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

    async function backUp() {
      if (!(await self.root.backups.backUpIfDue())) {
        runAfter(BACKUP_RETRY_MS);
      }
    }

    function onActiveChange(isActive) {
      if (isActive) {
        self.root.reminders.sync();
        runAfter(QUIET_MS);
      } else {
        self.root.notes.saveAll().catch(ignore);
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

      whenQuiet: () => when(() => self.is_quiet),

      sweepAttachments() {
        const {db, notes, toasts} = self.root;
        // An Undo still on offer may bring back a removed attachment.
        const isInUse = name => notes.usesFile(name) || toasts.has_offers;
        return sweepAttachments(files, db, isInUse).catch(ignore);
      },

      sweep: () =>
        self.root.jobs.runUnseen(async () => {
          await sweepLeftovers(files).catch(ignore);
          await self.sweepAttachments();
        }),

      /** A step that fails is tried again at the next launch or return. */
      run: coalesced(async () => {
        const {reminders, trash} = self.root;
        for (const step of [
          reminders.sync,
          trash.purgeExpired,
          forgetOldRecords,
          self.sweep,
          backUp,
        ]) {
          await self.whenQuiet();
          if (self.root.status === 'ready') {
            await step().catch(ignore);
          }
        }
      }),
    };
  });
