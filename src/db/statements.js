// Statements are written as tagged templates. Whatever is interpolated becomes
// a bound parameter, unless it is itself a clause.
import {salvageTexts, salvageWriting} from '../rules/salvage';
import {chunk} from '../utils/lists';

const MAX_PARAMETERS = 4000;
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
// A third of a cup needs all 17 digits.
const AS_JSON = {
  quantity: 'iif(quantity IS NULL, NULL, json(quote(quantity)))',
};
const BOOLEAN_COLUMNS = [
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
];

class Clause {
  constructor(text, params = []) {
    this.text = text;
    this.params = params;
  }
}

function encode(value) {
  switch (typeof value) {
    case 'boolean':
      return Number(value);
    case 'string':
      // The phone's driver would drop everything after a NUL.
      return value.replaceAll('\0', '');
    case 'object':
      return value && JSON.stringify(value);
    default:
      return value;
  }
}

function parse(column, json) {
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

/** Turns JSON and boolean columns, known by their names, back into values. */
export function decodeRows(rows) {
  for (const column of Object.keys(rows[0] ?? {})) {
    if (JSON_COLUMNS[column]) {
      rows.forEach(row => (row[column] = parse(column, row[column])));
    } else if (BOOLEAN_COLUMNS.includes(column)) {
      rows.forEach(row => (row[column] = !!row[column]));
    }
  }
  return rows;
}

/** SQL that the app wrote itself, such as a table's name. Never user text. */
export const raw = text => new Clause(text);

export function clause(strings, ...values) {
  let text = strings[0];
  const params = values.flatMap((value, index) => {
    const isClause = value instanceof Clause;
    text += (isClause ? value.text : '?') + strings[index + 1];
    return isClause ? value.params : [encode(value)];
  });
  return new Clause(text, params);
}

const joined = (clauses, separator) =>
  new Clause(
    clauses.map(({text}) => text).join(separator),
    clauses.flatMap(({params}) => params),
  );

/** All of the conditions that are given; false ones are left out. */
export const allOf = (...conditions) =>
  joined([raw('1'), ...conditions.flat().filter(Boolean)], ' AND ');

/** A list of any length, for the right-hand side of IN. */
export const oneOf = values => clause`(SELECT value FROM json_each(${values}))`;

/**
 * The rows of `query` with these columns, passed as one JSON text. That is several
 * times quicker than passing each cell by itself. JSON keeps 15 digits of a number.
 */
export async function readMany(sql, columns, query) {
  const pairs = columns.map(
    name => `'${name}', ${AS_JSON[name] ?? `"${name}"`}`,
  );
  const [{json}] =
    await sql`SELECT json_group_array(json_object(${raw(pairs.join())})) AS json FROM (${query})`;
  return decodeRows(JSON.parse(json));
}

export const assignments = changes =>
  joined(
    Object.entries(changes).map(
      ([name, value]) => clause`${raw(name)} = ${value}`,
    ),
    ', ',
  );

export async function insertRows(sql, table, rows, onConflict = '') {
  const columns = Object.keys(rows[0] ?? {});
  const slots = `(${columns.map(() => '?').join()})`;
  for (const some of chunk(rows, Math.floor(MAX_PARAMETERS / columns.length))) {
    const values = new Clause(
      some.map(() => slots).join(),
      some.flatMap(row => columns.map(column => encode(row[column]))),
    );
    await sql`INSERT INTO ${raw(table)} (${raw(columns.join())})
      VALUES ${values} ${raw(onConflict)}`;
  }
}

/** Inserts rows, or updates those whose `key` is already there, apart from the `fixed` columns. */
export function upsertRows(sql, table, rows, key = 'id', fixed = []) {
  const others = Object.keys(rows[0] ?? {}).filter(
    column => column !== key && !fixed.includes(column),
  );
  const updates = others.map(column => `${column} = excluded.${column}`);
  return insertRows(
    sql,
    table,
    rows,
    `ON CONFLICT (${key}) DO UPDATE SET ${updates}`,
  );
}
