import {asFilters} from './folder_pages';
import {hasValue} from './note_filters';
import {allOf, clause, raw} from './statements';

/**
 * The rows of a filter that also pass others. Live values belong to the folder's own
 * notes, so only its Trash need be left out.
 */
const rowsPassing = (
  folder,
  [first, ...others],
) => clause`${first.table} WHERE ${first.where}
  AND ${first.id} NOT IN (SELECT id FROM notes WHERE folder_id = ${folder.id} AND deleted_at >= 0)
  AND ${allOf(others.map(({table, id, where}) => clause`+${first.id} IN (SELECT ${id} FROM ${table} WHERE ${where})`))}`;

/** A table `n` of the ids of a folder's matching notes. */
function matching(folder, conditions) {
  const filters = asFilters(conditions);
  return filters.length > 0
    ? clause`(SELECT ${filters[0].id} AS id FROM ${rowsPassing(folder, filters)}) n`
    : clause`(SELECT id FROM notes WHERE folder_id = ${folder.id} AND deleted_at IS NULL) n`;
}

export async function countMatches(sql, folder, conditions) {
  const [{count}] =
    await sql`SELECT count(*) AS count FROM ${matching(folder, conditions)}`;
  return count;
}

const valueOf = (field, alias) => clause`LEFT JOIN field_values ${raw(alias)}
  ON ${field ? clause`(${raw(`${alias}.note_id, ${alias}.field_id, ${alias}.retained`)}) = (n.id, ${field.id}, 0)` : raw(`${alias}.note_id = ''`)}`;

/** From the index of values alone. */
const readTotals = (sql, folder, field) => sql`
  SELECT currency, count(*) AS count, sum(value_number) AS total
  FROM ${rowsPassing(folder, [hasValue(field.id, {})])} GROUP BY currency`;

/** For each group and currency: its `notes`, and the `count` and `total` of their values. */
export const readSums = (sql, folder, conditions, {measure, by}) =>
  !by && measure.field && conditions.length === 0
    ? readTotals(sql, folder, measure.field)
    : sql`
  SELECT coalesce(substr(g.value_date, 1, 7), g.sort_key) AS key, m.currency,
    coalesce(g.value_text, g.value_number, g.value_date) AS data,
    count(*) AS notes, count(m.value_number) AS count, sum(m.value_number) AS total
  FROM ${matching(folder, conditions)} ${valueOf(by, 'g')} ${valueOf(measure.field, 'm')}
  GROUP BY 1, 2`;
