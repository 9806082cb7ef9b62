// A filter is `{table, id, where}`: the rows of a table that name passing notes.
import {fold} from '../rules/folding';

import {allOf, clause, oneOf, raw, readIds} from './statements';

const FEW = 500;

const filter = (table, where, id = 'note_id') => ({
  table: raw(table),
  id: raw(`${table}.${id}`),
  where,
});

export const hasTag = tag =>
  filter('note_tags', clause`tag_key = ${fold(tag)}`);

export const HAS_REMINDER = filter('reminders', raw("state = 'scheduled'"));

export const HAS_LIST = filter(
  'notes',
  raw('item_count + has_bullets > 0'),
  'id',
);

export const HAS_UNCHECKED = filter(
  'notes',
  raw('item_count + has_bullets > 0 AND ticked_count < item_count'),
  'id',
);

/** The folded text at the end of a natural sort key. */
export const foldedPart = key =>
  clause`substr(${key}, instr(${key}, char(1)) + 1)`;

const lacksValue = fieldId =>
  filter(
    'notes',
    clause`folder_id = (SELECT folder_id FROM fields WHERE id = ${fieldId})
  AND NOT EXISTS (SELECT 1 FROM field_values WHERE note_id = notes.id AND field_id = ${fieldId} AND retained = 0)`,
    'id',
  );

/** Bounds and choices are sort keys. */
export function hasValue(
  fieldId,
  {any_of, min, max, contains, currency, is_empty},
) {
  if (is_empty) {
    return lacksValue(fieldId);
  }
  const within = key =>
    allOf(
      clause`field_id = ${fieldId} AND retained = 0`,
      any_of && clause`${key} IN ${oneOf(any_of)}`,
      currency && clause`currency = ${currency}`,
      min !== undefined && clause`${key} >= ${min}`,
      max !== undefined && clause`${key} <= ${max}`,
      // A sort key differs from its text only in its digits.
      contains !== undefined &&
        clause`instr(${/\d/.test(contains) ? foldedPart(key) : key}, ${contains})`,
    );
  return {
    ...filter('field_values', within(raw('sort_key'))),
    // Without the plus, SQLite walks the whole range to check each note.
    check: within(raw('+sort_key')),
  };
}

/** The condition that the note whose id is in `column` passes the filters. */
export const passing = (filters, column) =>
  allOf(
    filters.map(
      ({table, id, where, check = where}) =>
        clause`EXISTS (SELECT 1 FROM ${table} WHERE ${check} AND ${id} = ${raw(column)})`,
    ),
  );

/**
 * The notes that pass one of the filters, if they are few, otherwise null.
 * Few are best looked up directly; many turn up soon in any order.
 */
export async function fewCandidates(sql, filters) {
  for (const {table, id, where} of filters) {
    const candidates = await readIds(
      sql,
      clause`SELECT ${id} AS id FROM ${table} WHERE ${where} LIMIT ${FEW}`,
    );
    if (candidates.length < FEW) {
      return candidates;
    }
  }
  return null;
}
