import {readActiveReminders, setReminderState} from '../db/reminders';
import {DAY} from '../rules/dates';
import {planNotifications} from '../rules/notification_plan';
import {nextOccurrence, reminderStatus, toLocalTime} from '../rules/repeats';
import {groupBy, idsOf} from '../utils/lists';
import {coalesced, ignore} from '../utils/tasks';
import Store from './Store';

const RETRY_MS = 30000;

export default Store.named('Reminders')
  .volatile(() => ({
    /** Whether there are reminders to come, and no permission to show them. */
    are_blocked: false,
    synced_at: 0,
  }))
  .actions(self => {
    const {scheduler} = self.services;
    let retryTimer = null;

    async function updateStates(reminders, now) {
      const stateOf = reminder => reminderStatus(reminder, now).state;
      const changed = reminders.filter(it => stateOf(it) !== it.state);
      for (const [state, some] of groupBy(changed, stateOf)) {
        await self.root.writeLocal(sql =>
          setReminderState(sql, idsOf(some), state),
        );
        self.root.set({revision: self.root.revision + 1});
      }
    }

    async function match() {
      const now = self.now();
      const reminders = await self.root.db.read(sql =>
        readActiveReminders(sql, toLocalTime(now - DAY)),
      );
      const isPermitted = await scheduler.hasPermission();
      const anyToCome = reminders.some(it => nextOccurrence(it, now) !== null);
      self.set({are_blocked: anyToCome && !isPermitted, synced_at: now});
      const {cancel, schedule} = planNotifications(
        isPermitted ? reminders : [],
        await scheduler.pending(),
        now,
        scheduler,
      );
      const failures = [];
      for (const {id} of cancel) {
        await scheduler.cancel(id).catch(error => failures.push(error));
      }
      for (const notification of schedule) {
        await scheduler
          .schedule(notification)
          .catch(error => failures.push(error));
      }
      await updateStates(reminders, now);
      if (failures.length > 0) {
        throw failures[0];
      }
    }

    return {
      /** Makes the scheduler match the database. After a failure it tries again. */
      sync: coalesced(() => {
        clearTimeout(retryTimer);
        return match().catch(() => {
          retryTimer = setTimeout(self.sync, RETRY_MS);
        });
      }),

      async askPermission() {
        await scheduler.requestPermission().catch(ignore);
        await self.sync();
      },

      /** After a restore on a new phone, the system may not have asked yet. */
      async allow() {
        await self.askPermission();
        if (self.are_blocked) {
          await self.services.system.openSettings();
        }
      },
    };
  });
