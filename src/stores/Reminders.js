import {readActiveReminders, setReminderState} from '../db/reminders';
import {updateSettings} from '../db/settings';
import {DAY, showMoment} from '../rules/dates';
import {planNotifications} from '../rules/notification_plan';
import {nextOccurrence, reminderStatus, toLocalTime} from '../rules/repeats';
import {isSame} from '../utils/compare';
import {groupBy, idsOf} from '../utils/lists';
import {coalesced} from '../utils/tasks';
import Store from './Store';
import {attempt, flow} from './flow';

const RETRY_MS = 30000;

export default Store.named('Reminders')
  .props({
    /** Whether there are reminders to come, and no permission to show them. */
    are_blocked: false,
    /** Whether the system may hold them back, for want of exact alarms. */
    may_be_late: false,
    /** Whether the last try left any unscheduled. */
    have_failed: false,
    synced_at: 0,
  })
  .volatile(() => ({active: []}))
  .views(self => ({
    isMissed: reminder =>
      self.root.settings.undelivered_reminders.includes(reminder.id) &&
      nextOccurrence(reminder, self.now()) === null,

    nextDueIn(noteId) {
      const moments = self.active
        .filter(it => it.note_id === noteId)
        .map(it => nextOccurrence(it, self.now()))
        .filter(Boolean);
      return moments.length > 0 && showMoment(Math.min(...moments), self.now());
    },
  }))
  .actions(self => {
    const {log, scheduler} = self.services;
    let retryTimer = null;

    const updateStates = flow(function* (reminders, now) {
      const stateOf = reminder => reminderStatus(reminder, now).state;
      const changed = reminders.filter(it => stateOf(it) !== it.state);
      for (const [state, some] of groupBy(changed, stateOf)) {
        yield self.root.library.change(
          sql => setReminderState(sql, idsOf(some), state),
          {scope: 'phone'},
        );
      }
    });

    const recordUndelivered = flow(function* (reminders, isPermitted) {
      const {library, settings} = self.root;
      const ids = idsOf(
        reminders.filter(
          it => self.isMissed(it) || (!isPermitted && it.state === 'scheduled'),
        ),
      );
      if (!isSame(ids, settings.undelivered_reminders)) {
        yield library.change(
          sql => updateSettings(sql, {undelivered_reminders: ids}),
          {scope: 'phone'},
        );
      }
    });

    const syncInTurn = coalesced(() => self.syncOnce().catch(self.retryLater));

    return {
      retryLater(error) {
        log.record('Scheduling reminders', error);
        self.have_failed = true;

        clearTimeout(retryTimer);
        retryTimer = setTimeout(self.sync, RETRY_MS);
      },

      /** Makes the scheduler match the database. After a failure it tries again. */
      sync() {
        self.root.locks.checkOrder('writes');
        return syncInTurn();
      },

      readActive: flow(function* (sql) {
        const active = yield readActiveReminders(
          sql,
          toLocalTime(self.now() - DAY),
        );
        self.active = isSame(active, self.active) ? self.active : active;
        return active;
      }),

      syncOnce: flow(function* () {
        clearTimeout(retryTimer);
        const now = self.now();
        const reminders = yield self.root.library.read(self.readActive);
        const isPermitted = yield scheduler.hasPermission();
        const areToCome = reminders.some(
          it => nextOccurrence(it, now) !== null,
        );
        self.are_blocked = areToCome && !isPermitted;
        self.may_be_late = areToCome && !(yield scheduler.isPunctual());
        self.synced_at = now;

        const {cancel, schedule} = planNotifications(
          isPermitted ? reminders : [],
          yield scheduler.pending(),
          now,
          scheduler,
        );
        for (const {id} of cancel) {
          yield scheduler.cancel(id).catch(self.retryLater);
        }
        let haveFailed = false;
        for (const notification of schedule) {
          try {
            yield scheduler.schedule(notification);
          } catch (error) {
            haveFailed = true;
            self.retryLater(error);
          }
        }
        self.have_failed = haveFailed;
        yield recordUndelivered(reminders, isPermitted);
        yield updateStates(reminders, now);
      }),

      askPermission: flow(function* () {
        yield scheduler
          .requestPermission()
          .catch(log.recorder('Asking to show notifications'));
        yield self.sync();
      }),

      allowExactAlarms: attempt(
        self,
        'Settings could not be opened',
        function* () {
          yield scheduler.openAlarmSettings();
          yield self.sync();
        },
      ),

      /** After a restore on a new phone, the system may not have asked yet. */
      allow: attempt(self, 'Settings could not be opened', function* () {
        yield self.askPermission();
        if (self.are_blocked) {
          yield self.services.system.openSettings();
        }
      }),
    };
  });
