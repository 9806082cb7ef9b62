// A field's filter holds text, as typed or chosen:
// `{any_of, min, max, contains, period, currency}`, or else `{is_empty}`.
import {isSame} from '../utils/compare';
import {showCalendarDate} from './dates';
import {optionAfter} from './field_changes';
import {readValue, typeOf} from './field_types';
import {fold} from './folding';
import {splitMoney} from './money';
import {PERIODS, monthAround, showMonth} from './periods';
import {isBlank, nameKey} from './text';
import {capitalised} from './words';

/** Reads a bound or a choice into `{key, currency}`, both absent if blank, or `{problem}`. */
export function readBound(field, text, locale) {
  // A bare number in a range of money means that amount of any currency.
  const bare =
    typeOf(field).has_currency &&
    readValue({type: 'number'}, text, locale).content;
  if (bare) {
    return {key: bare.data};
  }
  const {content, problem} = readValue(field, text, locale);
  return content
    ? {key: typeOf(field).sortKey(content), currency: content.currency}
    : {problem};
}

/** `{min, max, currency}` as sort keys, or the `problem` with the two together. */
export function readRange(field, {min = '', max = '', currency}, locale) {
  const [from, to] = [min, max].map(text =>
    readBound({...field, currency: currency ?? field.currency}, text, locale),
  );
  const currencies = [
    typeOf(field).has_currency && currency,
    from.currency,
    to.currency,
  ].filter(Boolean);
  if (new Set(currencies).size > 1) {
    return {problem: 'Use one currency for the whole range'};
  }
  return from.key > to.key
    ? {problem: 'The range ends before it starts'}
    : {min: from.key, max: to.key, currency: currencies[0]};
}

/** A month's `{min, max}`, cut to the period that is already chosen. */
export const narrowed = (filter, condition) =>
  filter.min && condition
    ? {
        min: condition.min > filter.min ? condition.min : filter.min,
        max: condition.max < filter.max ? condition.max : filter.max,
      }
    : filter;

function conditionFor(field, filter, locale, now) {
  const {any_of = [], contains = '', period, is_empty} = filter;
  const {problem, ...range} = readRange(
    field,
    {...filter, ...PERIODS[period]?.(now)},
    locale,
  );
  const parts = {
    ...range,
    is_empty,
    // An option that has gone matches nothing, and not everything.
    any_of:
      any_of.length > 0
        ? any_of.map(text => readBound(field, text, locale).key ?? text)
        : undefined,
    contains: isBlank(contains)
      ? undefined
      : fold(contains.trim()).replace(/^https?:\/\//, ''),
  };
  return Object.values(parts).some(part => part !== undefined)
    ? [{field_id: field.id, ...parts}]
    : [];
}

/** The filters that say something, as conditions on the values' sort keys. */
export const conditionsFrom = (filters, fields, locale, now) =>
  fields.flatMap(field =>
    filters[field.id]
      ? conditionFor(field, filters[field.id], locale, now)
      : [],
  );

function describeRange(field, {min, max, currency}) {
  const isPeriod = typeOf(field).filter === 'period';
  if (isPeriod && min && isSame({min, max}, monthAround(min))) {
    return showMonth(min);
  }
  const [from, to] = [min, max].map(it =>
    it && isPeriod ? showCalendarDate(it) : it,
  );
  const range =
    from && to
      ? `${from} to ${to}`
      : (from && `from ${from}`) || (to && `up to ${to}`);
  return [range, currency].filter(Boolean).join(' ');
}

/** A filter's chip. It leaves out the field's name only where no other could be meant. */
export function describeFilter(field, filter, fields) {
  if (filter.is_empty) {
    return `No ${field.name.toLowerCase()}`;
  }
  const words =
    filter.period ||
    filter.any_of?.join(', ') ||
    filter.contains?.trim() ||
    describeRange(field, filter);
  const isPlain =
    (typeOf(field).has_options || typeOf(field).filter === 'period') &&
    fields.filter(it => it.type === field.type).length === 1;
  return isPlain ? capitalised(words) : `${field.name}: ${words}`;
}

/** A filter that asks the same of a field that has been edited. */
function filterAfter(field, filter) {
  const spelled = text =>
    field.options.find(it => nameKey(it) === nameKey(text)) ?? text;
  if (filter.any_of) {
    return {
      ...filter,
      any_of: filter.any_of.map(it => spelled(optionAfter(field, it))),
    };
  }
  const bare = (text = '') => splitMoney(text).amount ?? text;
  return field.type === 'number'
    ? {...filter, min: bare(filter.min), max: bare(filter.max)}
    : filter;
}

export const filtersAfter = (fields, filters) => ({
  ...filters,
  ...Object.fromEntries(
    fields
      .filter(it => filters[it.id])
      .map(field => [field.id, filterAfter(field, filters[field.id])]),
  ),
});
