import {showValue, typeOf} from './field_types';
import {liveValue} from './placing';
import {shortened} from './words';

const FIELDS_SHOWN = 2;
const LONGEST_NAME = 16;

/** What a card says of a note's values: the folder's first two, and the one that it is sorted by. */
export function cardValues(values, {fields, sort_by}, locale) {
  return fields.flatMap((field, index) => {
    const value =
      (index < FIELDS_SHOWN || field.id === sort_by) &&
      liveValue(values, field);
    if (!value) {
      return [];
    }
    const {needs_name, reads_alike} = typeOf(field);
    const isNamed =
      index >= FIELDS_SHOWN ||
      needs_name ||
      (reads_alike &&
        fields.some(it => it !== field && it.type === field.type));
    return {
      value,
      name: isNamed ? `${shortened(field.name, LONGEST_NAME)}: ` : '',
      text: shortened(showValue(value, locale)),
    };
  });
}
