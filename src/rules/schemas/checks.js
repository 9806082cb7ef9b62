import * as v from 'valibot';
import {hasRepeats, idsOf} from '../../utils/lists';
import {FIELD_TYPES} from '../field_types';
import {isStoredFileName} from '../file_names';
import {checkLimit} from '../limits';
import {characterCount} from '../text';

export const UNSAFE_NAME = 'a file name in it is not allowed';

// A backup has millions of these, and one check is quicker than a pipe of several.
const matching = pattern =>
  v.custom(it => typeof it === 'string' && pattern.test(it));
const countUpTo = most =>
  v.custom(it => Number.isSafeInteger(it) && it >= 0 && it <= most);

export const id = matching(/^[\w-]{1,64}$/);
export const count = countUpTo(Infinity);
export const moment = countUpTo(Date.UTC(9999, 0));
// A NUL is dropped on the way into SQLite.
export const name = matching(/[^\0]/);
export const sha256 = matching(/^[a-f\d]{64}$/);
export const fileName = v.custom(isStoredFileName, UNSAFE_NAME);
export const fieldType = v.picklist(Object.keys(FIELD_TYPES));
export const currency = v.nullable(matching(/^[A-Z]{3}$/));

export const distinct = item =>
  v.pipe(
    v.array(item),
    v.check(items => items.length < 2 || !hasRepeats(idsOf(items))),
  );

/** Throws the limit's own `Refusal` when `measure` is past it. */
export const limited = (schema, limit, measure = characterCount) =>
  v.pipe(
    schema,
    v.check(value => !checkLimit(limit, measure(value))),
  );

/** Names the property at fault but not its value, so that it can be logged. */
export class SchemaError extends Error {
  name = 'SchemaError';
}

export function checkSchema(schema, input) {
  const {issues} = v.safeParse(schema, input, {abortEarly: true});
  if (issues) {
    throw new SchemaError(
      issues[0].message === UNSAFE_NAME
        ? UNSAFE_NAME
        : `Invalid ${v.getDotPath(issues[0])} (${issues[0].type})`,
    );
  }
}
