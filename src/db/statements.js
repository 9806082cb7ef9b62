// Statements are written as tagged templates. Whatever is interpolated becomes
// a bound parameter, unless it is itself a clause.
import {chunk, pick} from '../utils/lists';
import {decodeRows, encode} from './columns';

const MAX_PARAMETERS = 4000;

class Clause {
  constructor(text, params = []) {
    this.text = text;
    this.params = params;
  }
}

/** SQL that the app wrote itself, such as a table's name. Never user text. */
export const raw = text => new Clause(text);

export function clause(strings, ...values) {
  let text = strings[0];
  const params = [];
  values.forEach((value, index) => {
    if (value instanceof Clause) {
      text += value.text + strings[index + 1];
      params.push(...value.params);
    } else {
      text += `?${strings[index + 1]}`;
      params.push(encode(value));
    }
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
export const oneOf = values =>
  values.length === 1
    ? clause`(${values[0]})`
    : clause`(SELECT value FROM json_each(${values}))`;

/**
 * A `jsonObject` for each row that `from` gives, all passed as one text. That is several
 * times quicker than passing each cell by itself.
 */
export async function readMany(sql, object, from) {
  const [{json}] =
    await sql`SELECT json_group_array(${raw(object)}) AS json FROM ${from}`;
  return decodeRows(JSON.parse(json));
}

/** The `id` of each row that a query selects, passed as one text too. */
export async function readIds(sql, query) {
  const [{json}] =
    await sql`SELECT json_group_array(id) AS json FROM (${query})`;
  return JSON.parse(json);
}

export const assignments = changes =>
  joined(
    Object.entries(changes).map(
      ([name, value]) => clause`${raw(name)} = ${value}`,
    ),
    ', ',
  );

/** The rows as VALUES clauses, each few enough for one statement. */
function* valuesOf(rows, columns) {
  for (const some of chunk(rows, Math.floor(MAX_PARAMETERS / columns.length))) {
    const params = [];
    // Binding is slow, and a null or a whole number can be written in safely.
    function slot(value) {
      if (value === null || Number.isSafeInteger(value)) {
        return String(value);
      }
      params.push(value);
      return '?';
    }
    const tuples = some.map(
      row => `(${columns.map(column => slot(encode(row[column])))})`,
    );
    yield new Clause(`VALUES ${tuples}`, params);
  }
}

export async function insertRows(sql, table, rows, onConflict = '') {
  const columns = Object.keys(rows[0] ?? {});
  for (const values of valuesOf(rows, columns)) {
    await sql`INSERT INTO ${raw(`${table} (${columns})`)} ${values} ${raw(onConflict)}`;
  }
}

/** Updates rows by their `id`, apart from the `fixed` columns. */
export async function updateRows(sql, table, rows, fixed) {
  const columns = Object.keys(rows[0] ?? {}).filter(
    it => it !== 'id' && !fixed.includes(it),
  );
  // A join is slow to set up, and most saves are of one row.
  if (rows.length === 1) {
    await sql`UPDATE ${raw(table)} SET ${assignments(pick(rows[0], columns))} WHERE id = ${rows[0].id}`;
    return;
  }
  const changes = columns.map((column, at) => `${column} = column${at + 2}`);
  for (const values of valuesOf(rows, ['id', ...columns])) {
    await sql`UPDATE ${raw(`${table} SET ${changes}`)} FROM (${values}) WHERE id = column1`;
  }
}

/** Inserts rows, or updates those whose `key` is already there. */
export function upsertRows(sql, table, rows, key = 'id') {
  const others = Object.keys(rows[0] ?? {}).filter(column => column !== key);
  const updates = others.map(column => `${column} = excluded.${column}`);
  return insertRows(
    sql,
    table,
    rows,
    `ON CONFLICT (${key}) DO UPDATE SET ${updates}`,
  );
}
