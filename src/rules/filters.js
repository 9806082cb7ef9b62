// A field's filter holds text, as typed or chosen: `{any_of, min, max, contains}`.
import {FIELD_TYPES, readValue, typeOf} from './field_types';
import {fold} from './folding';
import {isBlank} from './text';

/** Reads one bound or choice into `{key}`, which is undefined if blank, or `{problem}`. */
export function readBound(field, text, locale) {
  // A range of money is of the amounts as they read, whatever their currency.
  const type = typeOf(field).filter === 'range' ? 'number' : field.type;
  const {content, problem} = readValue(
    {...field, type},
    type === field.type ? text : text.replace(/\p{Sc}/u, ''),
    locale,
  );
  return {
    problem,
    key: content ? FIELD_TYPES[type].sortKey(content) : undefined,
  };
}

function conditionFor(
  field,
  {any_of = [], min = '', max = '', contains = ''},
  locale,
) {
  const keyOf = text => readBound(field, text, locale).key;
  const choices = any_of.map(keyOf).filter(key => key !== undefined);
  const parts = {
    any_of: choices.length > 0 ? choices : undefined,
    min: keyOf(min),
    max: keyOf(max),
    contains: isBlank(contains)
      ? undefined
      : typeOf(field).sortKey({data: fold(contains.trim())}),
  };
  return Object.values(parts).some(part => part !== undefined)
    ? [{field_id: field.id, ...parts}]
    : [];
}

/** The filters that say something, as conditions on the values' sort keys. */
export const conditionsFrom = (filters, fields, locale) =>
  fields.flatMap(field => conditionFor(field, filters[field.id] ?? {}, locale));
