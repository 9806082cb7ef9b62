import {en} from 'chrono-node';
import {toCalendarDate} from '../dates';
import {toLocalTime} from '../repeats';
import {fieldFor, fieldNear} from './field_words';
import {TAKEN} from './line';

const DEFAULT_TIME = '09:00';
const MAY_HAVE_ONE =
  /\d|day|tom|tmr|night|noon|\b(mon|tue|wed|thu|fri|sat|sun|in)/i;

const A_SPAN_OF_TIME =
  /\b(seconds?|secs?|minutes?|mins?|hours?|hrs?|days?|weeks?|weekend|weekday|months?|years?|now)\b|\d ?[smhdwy]$/i;
const FROM_NOW = /^in (?!.*\d ?[sm]$)|ago$|^(the )?day (after|before)/i;
const SURE_TIME = /\d ?[ap]\.?m\b|\d:\d\d|noon|midday|midnight|o.clock/i;
const PART_OF_DAY = /afternoon|evening|night/i;
const ALSO_A_WORD = /^(sat|sun|wed|mon)\W*$/i;
const TELLS_OF_THE_PAST =
  /^(i |we )?(met|saw|went|had|was|were|did|got|ran|paid|bought|spoke|woke|took|sent|left|\w{2,}[^e\W]ed)\b/i;

export const isMonthFirst = locale =>
  /^(en(-(US|PH|CA))?$|(hu|ja|ko|zh)\b(?!.*-(HK|MO|SG)))/.test(locale);

// The library would read the price in "3.40 today" as a time, and misplace "evening 26 Jan".
const MISLEADING =
  /(?<![\d.]|\bat )\d+\.\d\d(?![.\d])|(evening|night)(?= \d+\w* [a-z]{3})/gi;

const forLibrary = text =>
  text
    .replace(/(?<=\d)\.(?=\d\d ?[ap]m)/gi, ':')
    .replace(MISLEADING, it => TAKEN.repeat(it.length));

let last = {};

/** Every folder asks about much the same text. */
export function parseDates(text, {now, locale}, forwardDate = false) {
  const key = [text, now, locale, forwardDate].join();
  if (last.key !== key) {
    last = {
      key,
      found: (isMonthFirst(locale) ? en.casual : en.GB).parse(
        forLibrary(text),
        new Date(now),
        {
          forwardDate,
        },
      ),
    };
  }
  return last.found;
}

const namesDay = parts => parts.isCertain('day') || parts.isCertain('weekday');

/** "Friday Night Lights", "the Sunday papers", "Edge of Tomorrow". */
function isPartOfName(text, before, after) {
  return (
    (/^\p{Lu}[\p{L} ]+$/u.test(text) && /^ \p{Lu}\p{Ll}/u.test(after)) ||
    (/^\p{L}+$/u.test(text) &&
      (/\b(the|a|black|good|every) $/i.test(before) ||
        /^(['’]s| roast)/.test(after))) ||
    (/\w $/.test(before) && /Tomorrow|Yesterday/.test(text) && !/\d/.test(text))
  );
}

function isMeant(line, {text, index, start}, isNamed) {
  const [before, after] = [
    line.rest.slice(0, index),
    line.rest.slice(index + text.length),
  ];
  const isLedUpTo =
    isNamed ||
    /\b(on|by|at|due|until|till|before) $/i.test(before) ||
    /^(on|at) /i.test(text);
  if (
    A_SPAN_OF_TIME.test(text) &&
    !FROM_NOW.test(text) &&
    !start.isCertain('weekday')
  ) {
    return false;
  }
  if (/^\d+[/.-]\d+$/.test(text)) {
    return (
      text.includes('/') && (isLedUpTo || /^\d\d\/(0\d|1[12])$/.test(text))
    );
  }
  if (!namesDay(start)) {
    return SURE_TIME.test(text) && (isLedUpTo || /[ap]\.?m/i.test(text));
  }
  if (ALSO_A_WORD.test(text) && !/^(Sat|Wed|Mon)/.test(text)) {
    return isLedUpTo;
  }
  return (
    !/weekend|weekday|^\d\d?[.-]\d+[.-]\d\d?$/i.test(text) &&
    !isPartOfName(text, before, after)
  );
}

const hasTime = ({text, start}) =>
  start.isCertain('hour') || PART_OF_DAY.test(text);

function reminderFor(found) {
  const moment = found.start.date();
  // Nobody means "at 5" in the morning without saying so.
  if (
    /(\bat [1-6]\b|(^| )[1-6]:\d\d)/i.test(found.text) &&
    !/\d ?a\.?m|morning/i.test(found.text)
  ) {
    moment.setHours((moment.getHours() % 12) + 12);
  }
  return hasTime(found)
    ? toLocalTime(moment)
    : `${toCalendarDate(moment)}T${DEFAULT_TIME}`;
}

export const dateContent = parts => ({
  data: toCalendarDate(parts.date()),
  currency: null,
});

export function readDates(line) {
  const all = (MAY_HAVE_ONE.test(line.rest) ? parseDates(line.rest, line) : [])
    .map(found => {
      const span = {start: found.index, end: found.index + found.text.length};
      return {
        found,
        span,
        named: fieldNear(line, span, line.emptyFields('date')),
      };
    })
    .filter(({found, named}) => isMeant(line, found, !!named))
    .sort((a, b) => !a.named - !b.named);

  for (const {found, span, named} of all) {
    const isDay =
      namesDay(found.start) && !/^in .*(min|hour|h$)/i.test(found.text);
    const field = isDay && (named ?? fieldFor(line, span, 'date'));
    line.offer(field, dateContent(found.start), span, 0.5);
    if (
      field &&
      found.end &&
      dateContent(found.end).data > dateContent(found.start).data
    ) {
      line.offer(
        line.emptyFields('date')[0],
        dateContent(found.end),
        span,
        0.5,
      );
    }
    const looksBack =
      field ||
      /\p{Sc}/u.test(line.text) ||
      /last|ago|yesterday|today/i.test(found.text) ||
      TELLS_OF_THE_PAST.test(
        line.text
          .slice(0, span.start)
          .split(/[,;.\n] */)
          .at(-1),
      );
    const at = reminderFor(
      looksBack ? found : (parseDates(found.text, line, true)[0] ?? found),
    );
    const isDue =
      hasTime(found) || (!field && at.slice(0, 10) > toCalendarDate(line.now));
    if (isDue && at > toLocalTime(line.now) && !line.reminder_at) {
      line.reminder_at = at;
      line.take(span);
    }
    line.skip(span);
  }
}
