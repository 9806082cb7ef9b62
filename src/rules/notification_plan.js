import {byId, groupBy} from '../utils/lists';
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

/**
 * An inexact alarm can run late, and after a flight east its time on the clock
 * may have passed. Cancelling it then would lose the reminder.
 */
function isRunningLate({id}, reminders, now) {
  const [reminderId, at, repeat] = id.split('@');
  const reminder = reminders.find(it => it.id === reminderId);
  return (
    !!reminder &&
    repeat === 'none' &&
    now - Number(at) < DAY &&
    (Number(at) <= now || nextOccurrence(reminder, now) === null)
  );
}

/** What to cancel and what to schedule, so that `pending` matches reminders. */
export function planNotifications(reminders, pending, now, {limit, repeats}) {
  const late = pending.filter(it => isRunningLate(it, reminders, now));
  // Two reminders of one note at one moment make one notification.
  const wanted = [
    ...groupBy(
      nearest(reminders, now, limit - late.length, repeats),
      it => `${it.note_id} ${it.at} ${it.repeat}`,
    ).values(),
  ].map(([first]) => first);
  const [kept, held] = [byId([...late, ...wanted]), byId(pending)];
  return {
    cancel: pending.filter(({id}) => !kept.has(id)),
    // Scheduling an id again replaces it, so a new title leaves no gap.
    schedule: wanted.filter(({id, title}) => held.get(id)?.title !== title),
  };
}
