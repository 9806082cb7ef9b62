import {
  fromCalendarDate,
  midSentence,
  showLongDay,
  showMoment,
  showTime,
} from './dates';
import {REPEATS, reminderStatus} from './repeats';
import {dotted} from './words';

const MISSED = 'Missed';
const MOST_REMINDERS = 100;

/** Missed reminders, then reminders and dates by day: `{id, note_id, label, day, detail, icon}`. */
export function listUpcoming(reminders, missed, dates, now) {
  const nearest = reminders
    .map(it => ({...it, ...reminderStatus(it, now)}))
    .filter(it => it.state === 'scheduled' || missed(it))
    .sort((a, b) => a.fire_at - b.fire_at)
    .slice(0, MOST_REMINDERS);
  const entryFor = reminder => {
    const {fire_at, state} = reminder;
    const {id, note_id, label, repeat} = reminder;
    const entry = {id, note_id, label, at: fire_at};
    if (state !== 'scheduled') {
      return {
        ...entry,
        at: -1,
        day: MISSED,
        icon: 'bell_off',
        detail: showMoment(fire_at, now),
      };
    }
    return {
      ...entry,
      day: showLongDay(fire_at, now),
      icon: 'bell',
      detail: dotted(
        showTime(fire_at),
        repeat !== 'none' && REPEATS[repeat].label,
      ),
    };
  };
  return [
    ...nearest.map(entryFor),
    ...dates.map(({note_id, label, name, date}) => {
      const at = fromCalendarDate(date).setHours(0);
      return {
        id: note_id + name,
        note_id,
        label,
        at,
        day: showLongDay(at, now),
        icon: 'calendar',
        detail: name,
      };
    }),
  ].sort((a, b) => a.at - b.at);
}

export const describeUpcoming = ({label, day, detail}) =>
  day === MISSED
    ? `${MISSED}: ${label}`
    : dotted(`${label}, ${midSentence(day)}`, detail);
