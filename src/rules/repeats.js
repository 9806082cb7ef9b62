// A reminder is `{id, local_at, repeat}`. `local_at` is its first date and time
// on the wall clock, so it follows the phone through clock and zone changes.
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {addWeeks} from 'date-fns/addWeeks';
import {format} from 'date-fns/format';
import {nextMonday} from 'date-fns/nextMonday';
import {parseISO} from 'date-fns/parseISO';
import {DAY, fromCalendarDate, showMoment, toCalendarDate} from './dates';
import {dotted} from './words';

export const REPEATS = {
  none: {label: 'None'},
  daily: {label: 'Daily', add: addDays, longest: DAY},
  weekly: {label: 'Weekly', add: addWeeks, longest: 7 * DAY},
  monthly: {label: 'Monthly', add: addMonths, longest: 31 * DAY},
};

const FURTHEST = 100 * 365 * DAY;

export const toLocalTime = moment => format(moment, "yyyy-MM-dd'T'HH:mm");

/** A skipped time falls an hour later; a repeated one, the first time round. */
export const fromLocalTime = localAt => parseISO(localAt).getTime();

// Counting from the first date keeps the 31st after a shorter month.
export function occurrence({local_at, repeat}, count) {
  const [date, time] = local_at.split('T');
  const day = REPEATS[repeat].add(fromCalendarDate(date), count);
  return fromLocalTime(`${toCalendarDate(day)}T${time}`);
}

/** Up to `count` moments after `now` at which the reminder is due. */
export function occurrencesAfter(reminder, now, count) {
  const first = fromLocalTime(reminder.local_at);
  const {longest} = REPEATS[reminder.repeat];
  if (!longest) {
    return first > now ? [first] : [];
  }
  const moments = [];
  let step = Math.max(0, Math.floor((now - first) / longest) - 1);
  while (moments.length < count) {
    const moment = occurrence(reminder, step++);
    if (Number.isNaN(moment)) {
      break;
    }
    if (moment > now) {
      moments.push(moment);
    }
  }
  return moments;
}

export const nextOccurrence = (reminder, now) =>
  occurrencesAfter(reminder, now, 1)[0] ?? null;

/** When the reminder is next due, or last was, and whether it is still to come. */
export function reminderStatus(reminder, now) {
  const next = nextOccurrence(reminder, now);
  return next === null
    ? {state: 'fired', fire_at: fromLocalTime(reminder.local_at)}
    : {state: 'scheduled', fire_at: next};
}

/** "Tomorrow, 09:00 · Weekly" */
export const showReminder = (reminder, now) =>
  dotted(
    showMoment(reminderStatus(reminder, now).fire_at, now),
    reminder.repeat !== 'none' && REPEATS[reminder.repeat].label,
  );

export const timeProblem = (reminder, now) => {
  if (!(fromLocalTime(reminder.local_at) < now + FURTHEST)) {
    return 'Choose a time within the next 100 years.';
  }
  return nextOccurrence(reminder, now) ? null : 'Choose a time in the future.';
};

export const quickTimes = now =>
  [
    ['This evening', now, '18:00'],
    ['Tomorrow', addDays(now, 1), '09:00'],
    ['Next week', nextMonday(addDays(now, 1)), '09:00'],
  ]
    .map(([label, day, time]) => ({
      label,
      local_at: `${toCalendarDate(day)}T${time}`,
    }))
    .filter(({local_at}) => !timeProblem({local_at, repeat: 'none'}, now));
