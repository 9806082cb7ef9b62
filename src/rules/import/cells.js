// Reads one cell of text as another app or a spreadsheet wrote it.
import {de, en, es, fr, nl} from 'chrono-node';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {toCalendarDate} from '../dates';
import {readValue} from '../field_types';
import {plainDecimal} from '../numbers';
import {nameKey} from '../text';

const NUMERIC_DATE =
  /^(\d{1,4})([-/.]) ?(\d\d?)\2 ?(\d{1,4})\.?(?:(?:T|,? )(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?([ap]m)? ?(Z|UTC|[+-]\d\d:?\d\d)?)?$/i;
const MAY_BE_WORDED = /^(?=.*\p{L}{3})(?=.*\d\D+\d\d).{8,50}$/u;
// Spreadsheets count days from 30 December 1899.
const SERIAL_DATE = /^[2-5]\d{4}([.,]\d+)?$/;
const KEPT_AS_TEXT = /^="(.*)"$/s;
const ANSWERS = {
  Yes: /^(y|yes|true|ja|oui|vrai|wahr|sí|x|✓|✔|checked)$/i,
  No: /^(n|no|false|nein|non|faux|falsch|unchecked)$/i,
};

export const isKeptAsText = cell => KEPT_AS_TEXT.test(cell);

/** Without the marks that stop a spreadsheet from reading it as a number or a formula. */
export const plainCell = cell =>
  cell
    .trim()
    .replace(KEPT_AS_TEXT, '$1')
    .replace(/^'(?=\s*[=+\-@＝＋－＠])/, '');

/** 'day' or 'month' if only that can come first, 'either' if both can, and otherwise null. */
export function dayOrderOf(text) {
  const [, first, , second] = text.match(NUMERIC_DATE) ?? [];
  if (!first || first.length > 2 || Number(first) === Number(second)) {
    return null;
  }
  return (first > 12 && 'day') || (second > 12 && 'month') || 'either';
}

function readWordedDate(text) {
  const spaced = text.replace(/(?<=\p{L})\.?-|-(?=\p{L})/gu, ' ');
  const isWhole = it =>
    it?.text.length >= spaced.length - 1 &&
    !it.end &&
    ['day', 'year'].every(part => it.start.isCertain(part));
  let found;
  const readsIn = language => isWhole((found = language.parse(spaced)[0]));
  return MAY_BE_WORDED.test(text) && [en.GB, fr, de, es, nl].some(readsIn)
    ? {date: toCalendarDate(found.date()), moment: found.date().getTime()}
    : null;
}

// Midnight is only how some apps write a day.
const writtenTime = text =>
  text
    .match(/\d\d?:\d\d.*/)?.[0]
    .replace(/^(0?0:00(?!:\d?[1-9])|12:00(:00)? ?am).*/i, '') ?? '';

/** Apps store a moment in UTC, and their users saw it in local time. */
const isInUtc = text => /(Z|UTC|\+00:?00)$/i.test(writtenTime(text));

/** `{date, moment}`, or null. */
export function readDate(text, order) {
  const [
    ,
    a,
    ,
    b,
    c,
    hours = '12',
    minutes = '00',
    seconds = '00',
    half,
    zone = '',
  ] = text.match(NUMERIC_DATE) ?? [];
  if (!a) {
    return readWordedDate(text);
  }
  const [year, month, day] =
    a.length > 2 ? [a, b, c] : order === 'month' ? [c, a, b] : [c, b, a];
  const two = number => String(number).padStart(2, '0');
  const century = year.length === 2 ? (year < 70 ? '20' : '19') : '';
  const date = `${century}${year}-${two(month)}-${two(day)}`;
  const hour = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : hours;
  const moment = parseISO(
    `${date}T${two(hour)}:${minutes}:${seconds}${zone.replace(/utc/i, 'Z')}`,
  ).getTime();
  if (date.length !== 10 || Number.isNaN(moment)) {
    return null;
  }
  return {date: isInUtc(text) ? toCalendarDate(moment) : date, moment};
}

/** What a date field cannot hold of a cell. */
export function timeOfDayIn(text, order) {
  const moment = isInUtc(text) && readDate(text, order)?.moment;
  return moment
    ? format(moment, 'HH:mm:ss').replace(/:00$/, '')
    : writtenTime(text);
}

/** The decimal mark that a number proves, 'either' for "1.000", and otherwise null. */
export function decimalMarkOf(text) {
  const [, whole, mark, fraction] =
    text.match(/([\d.,' ]*)([.,])(\d+)\D*$/) ?? [];
  if (!mark) {
    return null;
  }
  if (whole.includes(mark)) {
    return mark === '.' ? ',' : '.';
  }
  return fraction.length === 3 && /^ *[1-9]\d{0,2}$/.test(whole)
    ? 'either'
    : mark;
}

/** For each type, a cell as a person would type it there. Blank is no value. */
const AS_TYPED = {
  // A larger exponent is an id that a spreadsheet has already spoilt.
  number: (text, {mark}) =>
    /^-?\d([.,]\d+)?e[+-]?0?\d$/i.test(text)
      ? plainDecimal(Number(text.replace(',', '.'))).replace('.', mark)
      : text,
  date: (text, {order, name}) =>
    /date|datum/i.test(name) && SERIAL_DATE.test(text)
      ? toCalendarDate(new Date(1899, 11, 30 + parseInt(text, 10)))
      : readDate(text, order)?.date,
  rating: text =>
    /^[★⭐☆\ufe0f]+$/.test(text)
      ? String(text.match(/[★⭐]/g)?.length ?? '')
      : text.replace(/^0([.,]0+)?$| ?\/ ?5$/, ''),
  boolean: text =>
    Object.keys(ANSWERS).find(answer => ANSWERS[answer].test(text)) ??
    {1: 'Yes', 0: 'No'}[Number(text)],
  choice: (text, {options}) =>
    options.includes(text)
      ? text
      : options.find(it => nameKey(it) === nameKey(text)),
};

/** As `readValue`. `field` also has the column's decimal `mark` and day `order`. */
export function readCell(field, text, locale) {
  const typed = AS_TYPED[field.type] ? AS_TYPED[field.type](text, field) : text;
  return typed === undefined
    ? {problem: 'It does not fit'}
    : readValue(field, typed, locale);
}
