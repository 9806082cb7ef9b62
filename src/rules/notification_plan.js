import {DAY} from './dates';
import {nextOccurrence, occurrence, occurrencesAfter} from './repeats';

const byTime = (a, b) => a.at - b.at;

// An id names its reminder and its moment, so the pending list can be compared
// with the plan without keeping any other record.
const notification = (reminder, at, repeat = 'none') => ({
  id: `${reminder.id}@${at}@${repeat}`,
  note_id: reminder.note_id,
  title: reminder.label,
  at,
  repeat,
});

/** The system's repeats ignore a start date: they fire at the next match. */
const suitsSystemRepeat = (reminder, now, systemRepeats) =>
  systemRepeats.includes(reminder.repeat) && occurrence(reminder, -1) <= now;

/** The nearest notifications that fit: each reminder's next one comes first. */
function nearest(reminders, now, room, systemRepeats) {
  const due = reminders
    .map(reminder => ({
      reminder,
      at: nextOccurrence(reminder, now),
      bySystem: suitsSystemRepeat(reminder, now, systemRepeats),
    }))
    .filter(({at}) => at !== null)
    .sort(byTime)
    .slice(0, room);
  const spare = room - due.length;
  const later = due
    .filter(({bySystem}) => !bySystem)
    .flatMap(({reminder, at}) =>
      occurrencesAfter(reminder, at, spare).map(it =>
        notification(reminder, it),
      ),
    );
  return [
    ...due.map(({reminder, at, bySystem}) =>
      notification(reminder, at, bySystem ? reminder.repeat : 'none'),
    ),
    ...later.sort(byTime).slice(0, spare),
  ];
}

/** An inexact alarm can run late. Cancelling it then would lose the reminder. */
function isRunningLate({id}, reminders, now) {
  const [reminderId, at, repeat] = id.split('@');
  return (
    repeat === 'none' &&
    Number(at) <= now &&
    now - Number(at) < DAY &&
    reminders.some(reminder => reminder.id === reminderId)
  );
}

/** What to cancel and what to schedule, so that `pending` matches reminders. */
export function planNotifications(reminders, pending, now, {limit, repeats}) {
  const late = pending.filter(it => isRunningLate(it, reminders, now));
  const wanted = nearest(reminders, now, limit - late.length, repeats);
  const isIn = (list, {id, title}) =>
    list.some(other => other.id === id && other.title === title);
  return {
    cancel: pending.filter(it => !late.includes(it) && !isIn(wanted, it)),
    schedule: wanted.filter(it => !isIn(pending, it)),
  };
}
