// A summary's settings are `{measure, by}`: the id of a measure, and of a field.
import {groupBy, sum} from '../utils/lists';
import {showValue, typeOf} from './field_types';
import {showNumber} from './numbers';
import {monthAround, showMonth} from './periods';
import {counted} from './words';

const COUNT = {id: 'count', name: 'Notes'};

/** What a folder's notes can be measured by, the likeliest first. */
export function measuresOf(fields) {
  const having = trait => fields.filter(field => typeOf(field)[trait]);
  const totals = [
    ...new Set([...having('has_currency'), ...having('has_total')]),
  ];
  return [
    ...totals.map(field => ({
      id: `total ${field.id}`,
      name: field.name,
      field,
    })),
    COUNT,
    ...having('has_average').map(field => ({
      id: `average ${field.id}`,
      name: `Average ${field.name.toLowerCase()}`,
      field,
      is_average: true,
    })),
  ];
}

export const groupingsOf = fields => [
  ...new Set([
    ...fields.filter(it => typeOf(it).has_options),
    ...fields.filter(it => typeOf(it).groups),
  ]),
];

/** The measure and the field that settings name, or else the likeliest. */
export function resolveSummary(settings, fields) {
  const chosen = (all, id) => all.find(it => it.id === id) ?? all[0];
  return {
    measure: chosen(measuresOf(fields), settings?.measure),
    by: chosen(groupingsOf(fields), settings?.by),
  };
}

/** From rows of `{notes, count, total, currency}`, a `{size, text}` for each currency. */
function figuresOf(rows, {field, is_average}, locale) {
  if (!field) {
    const size = sum(rows.map(it => it.notes));
    return [{size, text: counted(size, 'note'), currency: null}];
  }
  return [
    ...groupBy(
      rows.filter(it => it.count > 0),
      it => it.currency,
    ),
  ]
    .map(([currency, some]) => {
      const count = sum(some.map(it => it.count));
      const exact = sum(some.map(it => it.total)) / (is_average ? count : 1);
      // Decimals that cancel out leave a binary remainder far below nine places.
      const size = Number(exact.toFixed(currency ? 0 : is_average ? 2 : 9)) + 0;
      const text = currency
        ? showValue({type: field.type, data: size, currency}, locale)
        : showNumber(size, locale);
      return {size, text, currency, count};
    })
    .sort((a, b) => b.count - a.count);
}

function describeGroup(by, data, locale) {
  if (data === null) {
    return {name: `No ${by.name.toLowerCase()}`, filter: {is_empty: true}};
  }
  const value = {type: by.type, data};
  return typeOf(by).groups === 'month'
    ? {name: showMonth(data), filter: monthAround(data)}
    : {
        name: showValue(value, locale) + (typeOf(by).has_average ? ' ★' : ''),
        filter: {any_of: [typeOf(by).typed(value, locale)]},
      };
}

/** `{figures, groups}`. A group's `share` is its bar's length, in the commonest currency. */
export function summarise(rows, {measure, by}, locale) {
  const figures = figuresOf(rows, measure, locale);
  const groups = [...groupBy(by ? rows : [], row => row.key)].map(
    ([key, some]) => {
      const own = figuresOf(some, measure, locale);
      return {
        key,
        ...describeGroup(by, some[0].data, locale),
        notes: sum(some.map(it => it.notes)),
        figures: own,
        size: Math.abs(
          own.find(it => it.currency === figures[0].currency)?.size ?? 0,
        ),
      };
    },
  );
  const largest = groups.reduce((most, it) => Math.max(most, it.size), 0);
  const isInOrder =
    by && (typeOf(by).groups === 'month' || typeOf(by).has_average);
  groups.sort(
    (a, b) =>
      (a.key === null) - (b.key === null) ||
      (isInOrder ? (a.key < b.key) - (a.key > b.key) : b.size - a.size),
  );
  return {
    figures,
    groups: groups.map(it => ({...it, share: it.size / (largest || 1)})),
  };
}
