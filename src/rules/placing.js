import {isSame} from '../utils/compare';
import {newId} from '../utils/ids';
import {byId, pick, withItem, without} from '../utils/lists';
import {typeOf} from './field_types';
import {nameKey} from './text';

/** A value's data as the field spells it. Undefined if the field has no such option. */
const spellingIn = ({options}, {type, data}) =>
  !typeOf({type}).has_options || options.includes(data)
    ? data
    : options.find(it => nameKey(it) === nameKey(data));

export const canHold = (field, value) =>
  field.type === value.type && spellingIn(field, value) !== undefined;

export const retain = value =>
  value.retained ? value : {...value, retained: true};

export const settle = (value, field) =>
  !value.retained &&
  value.field_id === field.id &&
  value.name === field.name &&
  value.data === spellingIn(field, value)
    ? value
    : {
        ...value,
        field_id: field.id,
        name: field.name,
        data: spellingIn(field, value),
        retained: false,
      };

/** Lower wins: live values before retained ones, a field's own before others. */
const claim = (value, field) =>
  (value.retained ? 2 : 0) + (value.field_id === field.id ? 0 : 1);

/**
 * Gives each of a note's values its place among a folder's fields: its own
 * field, else the one of the same name and type, else it is retained.
 * Values that do not change keep their identity.
 */
export function placeValues(values, fields, {revive = true} = {}) {
  const wanted = values.map(value => {
    if (value.retained && !revive) {
      return undefined;
    }
    const able = fields.filter(field => canHold(field, value));
    return (
      able.find(field => field.id === value.field_id) ??
      able.find(field => nameKey(field.name) === nameKey(value.name))
    );
  });
  const winners = new Map();
  values.forEach((value, index) => {
    const field = wanted[index];
    const rival = winners.get(field);
    if (field && (!rival || claim(value, field) < claim(rival, field))) {
      winners.set(field, value);
    }
  });
  return values.map((value, index) =>
    winners.get(wanted[index]) === value
      ? settle(value, wanted[index])
      : retain(value),
  );
}

/** Each value with what a move would do to it: kept, mapped or retained. */
export const previewPlaces = (values, fields) =>
  placeValues(values, fields).map((placed, index) => {
    const value = values[index];
    const joins = placed.field_id === value.field_id ? 'kept' : 'mapped';
    return {...value, outcome: placed.retained ? 'retained' : joins};
  });

/** Puts values back in the places they had before a move, with later edits. */
export function returnValues(values, places, fields) {
  const earlier = byId(places);
  const returned = values.map(value =>
    earlier.get(value.id)?.type === value.type
      ? {...value, ...earlier.get(value.id)}
      : value,
  );
  return placeValues(returned, fields, {revive: false});
}

const contentOf = value => value && pick(value, ['type', 'data', 'currency']);

export const hasSameContent = (a, b) => isSame(contentOf(a), contentOf(b));

/**
 * Makes the change from `before` to `after` in values that may have moved on. One that
 * has another place keeps it, and one that was edited in the meantime is left alone.
 */
export function withSameChange(values, before, after) {
  if (isSame(values, before)) {
    return after;
  }
  const [was, is] = [before, after].map(byId);
  const changed = values.flatMap(value => {
    const [from, to] = [was.get(value.id), is.get(value.id)];
    if (!hasSameContent(value, from)) {
      return value;
    }
    return to && isSame(placeOf(from), placeOf(to))
      ? {...value, ...contentOf(to)}
      : (to ?? []);
  });
  const isFree = ({id, field_id, retained}) =>
    !byId(values).has(id) && (retained || !liveValue(changed, {id: field_id}));
  return [...changed, ...after.filter(it => !was.has(it.id) && isFree(it))];
}

export const placeOf = ({id, field_id, name, type, retained}) => ({
  id,
  field_id,
  name,
  type,
  retained,
});

export const liveValue = (values, field) =>
  values.find(value => !value.retained && value.field_id === field.id);

/** A note's live values, in the order of its folder's fields. */
export const liveValues = (values, fields) =>
  fields.map(field => liveValue(values, field)).filter(Boolean);

/** The values with a field's set to `content`, or cleared. The same list if nothing changes. */
export function withValue(values, field, content) {
  const current = liveValue(values, field);
  if (
    current?.data === content?.data &&
    current?.currency === content?.currency
  ) {
    return values;
  }
  return content
    ? withItem(values, {
        id: current?.id ?? content.id ?? newId(),
        field_id: field.id,
        name: field.name,
        type: field.type,
        data: content.data,
        currency: content.currency,
        retained: false,
      })
    : without(values, current.id);
}
