// A folder's order is a series of segments, such as pinned notes or notes with
// no value. Each is read straight off an index, so a page costs the same in a
// folder of any size.
import {typeOf} from '../rules/field_types';
import {idsOf} from '../utils/lists';
import {fewCandidates, hasValue, passing} from './note_filters';
import {readRows} from './note_rows';
import {allOf, clause, raw, readIds} from './statements';

const NOTES = raw('notes n');
const NOTE_KEYS = {title: 'n.label_key', created: 'n.created_at'};
// The offset gives every amount the same number of digits.
const CURRENCY_THEN_AMOUNT =
  'v.currency || (CAST(v.value_number AS INTEGER) + 2000000000000000000)';
const FIRST = {segment: 0, last: null};

export const asFilters = conditions =>
  conditions.map(({field_id, ...condition}) => hasValue(field_id, condition));

const inFolder = (folder, conditions) => clause`
  n.folder_id = ${folder.id} AND n.deleted_at IS NULL
  AND ${passing(asFilters(conditions), 'n.id')}`;

/** `notes` is a source of few enough notes to sort, or null. */
function segmentsOf(folder, notes) {
  const descending = folder.sort_descending;
  const field = folder.fields.find(({id}) => id === folder.sort_by);
  const byNote = {from: notes ?? NOTES, id: 'n.id', key: 'n.updated_at'};
  if (!field) {
    const key = NOTE_KEYS[folder.sort_by] ?? byNote.key;
    // The indexes of titles and creation times end in the rowid, which is shorter than the id.
    return [
      {...byNote, key, descending, ...(key !== byNote.key && {tie: 'n.rowid'})},
    ];
  }
  const byValue = where => ({
    from: notes
      ? clause`${notes} CROSS JOIN field_values v ON v.note_id = n.id`
      : raw('field_values v CROSS JOIN notes n ON n.id = v.note_id'),
    where: allOf(clause`v.field_id = ${field.id} AND v.retained = 0`, where),
    id: 'v.note_id',
    key: 'v.sort_key',
    descending,
  });
  const otherwise = typeOf(field).has_currency
    ? [
        byValue(clause`v.currency = ${field.currency}`),
        {
          ...byValue(clause`v.currency != ${field.currency}`),
          key: CURRENCY_THEN_AMOUNT,
        },
      ]
    : [byValue()];
  const options = descending ? [...field.options].reverse() : field.options;
  return [
    ...(typeOf(field).has_options
      ? options.map(option => ({
          ...byValue(clause`v.sort_key = ${option}`),
          key: 'v.note_id',
        }))
      : otherwise),
    {
      ...byNote,
      where: clause`NOT (${passing([hasValue(field.id, {})], 'n.id')})`,
      descending: true,
    },
  ];
}

function readSegment(
  sql,
  {from, where, id, key, tie = id, descending},
  within,
  last,
  limit,
) {
  const [beyond, direction] = descending ? ['<', 'DESC'] : ['>', 'ASC'];
  const columns = [...new Set([key, tie])];
  const position =
    key === tie ? last?.tie : clause`(${last?.key}, ${last?.tie})`;
  return sql`
    SELECT ${raw(id)} AS id, ${raw(key)} AS key, ${raw(tie)} AS tie FROM ${from}
    WHERE ${allOf(within, where, last && clause`${raw(`(${columns}) ${beyond}`)} ${position}`)}
    ORDER BY ${raw(columns.map(column => `${column} ${direction}`).join())}
    LIMIT ${limit}`;
}

/** A page of a folder in its own order: `{rows, cursor}`. */
export async function readFolderPage(sql, folder, conditions, cursor, limit) {
  const candidates = await fewCandidates(sql, asFilters(conditions));
  const few =
    candidates &&
    clause`json_each(${candidates}) c CROSS JOIN notes n ON n.id = c.value`;
  const segments = [true, false].flatMap(pinned =>
    segmentsOf(folder, few ?? (pinned ? NOTES : null)).map(it => ({
      ...it,
      pinned,
    })),
  );
  const found = [];
  let {segment, last} = cursor ?? FIRST;
  const read = (current, after) =>
    readSegment(
      sql,
      current,
      clause`${inFolder(folder, conditions)} AND n.pinned = ${current.pinned}`,
      after,
      limit,
    );
  // Pinned notes seldom fill a page, so the first of the rest are asked for at the same time.
  const early = cursor
    ? []
    : await Promise.all(
        segments.slice(0, segments.length / 2 + 1).map(it => read(it)),
      );
  while (segment < segments.length && found.length < limit) {
    const rows = early[segment] ?? (await read(segments[segment], last));
    found.push(...rows.slice(0, limit - found.length));
    [segment, last] =
      found.length < limit ? [segment + 1, null] : [segment, found.at(-1)];
  }
  return {
    rows: await readRows(sql, idsOf(found)),
    cursor: last && {segment, last},
  };
}

export const readMatchingIds = (sql, folder, conditions) =>
  readIds(
    sql,
    clause`SELECT n.id FROM notes n WHERE ${inFolder(folder, conditions)}
      ORDER BY n.pinned DESC, n.updated_at DESC`,
  );

/** Those of the ids whose notes are still in the folder, and pass its filters. */
export const stillListed = async (sql, folder, conditions, ids) =>
  idsOf(
    await sql`SELECT n.id FROM json_each(${ids}) CROSS JOIN notes n ON n.id = value
      WHERE ${inFolder(folder, conditions)}`,
  );
