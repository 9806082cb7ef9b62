// SQLite has no booleans and no JSON values, so such columns of a table or a result
// are known by their names.
import {salvageTexts, salvageWriting} from '../rules/salvage';

const none = () => [];

/** Each with what stands in for JSON that is damaged. The daily backup reports those. */
const JSON_COLUMNS = {
  backup_folder: () => null,
  body: salvageWriting,
  damage: none,
  content: () => null,
  fields: none,
  lost_files: none,
  options: salvageTexts,
  places: none,
  saved_views: none,
  sources: none,
  tags: salvageTexts,
  undelivered_reminders: none,
  values: none,
};

const BOOLEAN_COLUMNS = new Set([
  'archived',
  'checked',
  'folded',
  'has_reminder',
  'hides_ticked',
  'inline',
  'merges',
  'pinned',
  'retained',
  'sort_descending',
  'starts_with_ingredients',
  'trashed_with_folder',
  'voice_enabled',
  'diagnostics_enabled',
]);

export function encode(value) {
  switch (typeof value) {
    case 'boolean':
      return Number(value);
    case 'string':
      // The phone's driver would drop everything after a NUL.
      return value.includes('\0') ? value.replaceAll('\0', '') : value;
    case 'object':
      return value && JSON.stringify(value);
    default:
      return value;
  }
}

export function decodeJson(column, json) {
  try {
    const value = JSON.parse(json);
    return column === 'body' && !Array.isArray(value?.content)
      ? salvageWriting(json)
      : value;
  } catch (error) {
    if (error.name !== 'SyntaxError') {
      throw error;
    }
    return JSON_COLUMNS[column](json);
  }
}

/** Turns JSON and boolean columns back into values. */
export function decodeRows(rows) {
  for (const column of Object.keys(rows[0] ?? {})) {
    if (JSON_COLUMNS[column]) {
      for (const row of rows.filter(it => typeof it[column] === 'string')) {
        row[column] = decodeJson(column, row[column]);
      }
    } else if (BOOLEAN_COLUMNS.has(column)) {
      rows.forEach(row => (row[column] = !!row[column]));
    }
  }
  return rows;
}

/** SQL for whether a JSON column is undamaged. */
export const isSoundJson = column =>
  column === 'body'
    ? `(json_valid(body) AND body GLOB '{"type":"doc","content":[[]*')`
    : `json_valid(${column})`;

function asJson(column) {
  if (BOOLEAN_COLUMNS.has(column)) {
    return `iif(${column}, jsonb('true'), jsonb('false'))`;
  }
  if (JSON_COLUMNS[column]) {
    return `iif(${isSoundJson(column)}, json(${column}), ${column})`;
  }
  // JSON keeps 15 digits of a number, and a third of a cup needs all 17.
  return column === 'quantity'
    ? 'iif(quantity IS NULL, NULL, json(quote(quantity)))'
    : column;
}

/**
 * SQL for a JSON object of these columns, and of `others`, which are expressions by
 * name. Damaged JSON stays a string, for `decodeRows`.
 */
export const jsonObject = (columns, others = {}) =>
  `json_object(${[...columns.map(it => [it, asJson(it)]), ...Object.entries(others)].map(([name, value]) => `'${name}', ${value}`)})`;
