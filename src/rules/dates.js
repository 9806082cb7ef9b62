import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {parseISO} from 'date-fns/parseISO';

export const MINUTE = 60 * 1000;
export const DAY = 24 * 60 * MINUTE;

/** A calendar date is `YYYY-MM-DD`, and reads the same in every time zone. */
export const toCalendarDate = moment => format(moment, 'yyyy-MM-dd');

export const fromCalendarDate = date => parseISO(`${date}T12:00`);

// A day past the end of its month rolls over. In UTC, no day was ever skipped.
export const isCalendarDate = text =>
  /^\d{4}-(0[1-9]|1[0-2])-\d\d$/.test(text) &&
  new Date(text).getUTCDate() === Number(text.slice(8));

export const showCalendarDate = (date, month = 'MMM') =>
  format(fromCalendarDate(date), `d ${month} yyyy`);

export const showTime = moment => format(moment, 'HH:mm');

const NEAR_DAYS = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

/** "Today", "Monday", "28 Dec", "3 Mar 2025" */
export function showDay(moment, now, month = 'MMM') {
  const days = differenceInCalendarDays(moment, now);
  if (Math.abs(days) < 7) {
    return NEAR_DAYS[days] ?? format(moment, 'EEEE');
  }
  const isNear = isSameYear(moment, now) || Math.abs(days) < 90;
  return format(moment, isNear ? `d ${month}` : `d ${month} yyyy`);
}

export const showLongDay = (moment, now) => showDay(moment, now, 'MMMM');

/** "Today, 10:42" */
export const showMoment = (moment, now) =>
  `${showLongDay(moment, now)}, ${showTime(moment)}`;

/** A day or moment as it reads in the middle of a sentence. */
export const midSentence = shown =>
  shown.replace(/^(Yesterday|Today|Tomorrow)/, day => day.toLowerCase());

/** At most `size` of the items. Over successive days, each has its turn. */
export const sliceForDay = (items, size, now) =>
  items.filter(
    (item, index) =>
      (index + Math.floor(now / DAY)) % Math.ceil(items.length / size) === 0,
  );
