// A field's filter holds text, as typed or chosen: `{any_of, min, max, contains}`.
import {readValue, typeOf} from './field_types';
import {isBlank} from './text';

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

function conditionFor(
  field,
  {any_of = [], min = '', max = '', contains = ''},
  locale,
) {
  const read = text => readBound(field, text, locale);
  const choices = any_of
    .map(text => read(text).key)
    .filter(key => key !== undefined);
  const parts = {
    any_of: choices.length > 0 ? choices : undefined,
    min: read(min).key,
    max: read(max).key,
    contains: isBlank(contains)
      ? undefined
      : typeOf(field).sortKey({data: contains.trim()}),
  };
  const currency = read(min).currency ?? read(max).currency;
  return Object.values(parts).some(part => part !== undefined)
    ? [{field_id: field.id, ...parts, currency}]
    : [];
}

/** The filters that say something, as conditions on the values' sort keys. */
export const conditionsFrom = (filters, fields, locale) =>
  fields.flatMap(field => conditionFor(field, filters[field.id] ?? {}, locale));
