import {showValue, typeOf} from './field_types';
import {liveValue} from './placing';
import {shortened} from './words';

const FIELDS_SHOWN = 2;
const LONGEST_NAME = 16;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f]/;

/** Right-to-left text would otherwise change places with its neighbours. */
const isolated = text =>
  RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;

/** "Pages: ", or nothing where the value speaks for itself. */
export function nameBefore(field, fields, isWanted = false) {
  const {needs_name, reads_alike} = typeOf(field);
  const isNamed =
    isWanted ||
    needs_name ||
    (reads_alike && fields.some(it => it !== field && it.type === field.type));
  return isNamed ? `${isolated(shortened(field.name, LONGEST_NAME))}: ` : '';
}

/** What a card says of a note's values: the folder's first two, and the one that it is sorted by. */
export function cardValues(values, {fields, sort_by}, locale) {
  return fields.flatMap((field, index) => {
    const value =
      (index < FIELDS_SHOWN || field.id === sort_by) &&
      liveValue(values, field);
    if (!value) {
      return [];
    }
    return {
      value,
      name: nameBefore(field, fields, index >= FIELDS_SHOWN),
      text: isolated(shortened(showValue(value, locale))),
    };
  });
}
