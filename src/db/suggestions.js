import {fold} from '../rules/folding';
import {unique} from '../utils/lists';
import {foldedPart} from './note_filters';
import {clause, raw} from './statements';

const MOST_HOPS = 500;

/**
 * Distinct texts of live notes whose key holds the typed text. It hops from one
 * key to the next, so a text used 10,000 times costs no more than one.
 */
async function hop(sql, {rows, key, text}, wanted, {from, hops, limit}) {
  const found = await sql`
    WITH RECURSIVE keys (k) AS (
      SELECT min(${key}) FROM ${rows} AND ${key} >= ${from}
      UNION ALL
      SELECT (SELECT min(${key}) FROM ${rows} AND ${key} > k) FROM keys
      WHERE k IS NOT NULL LIMIT ${hops}
    )
    SELECT (
      SELECT ${text} FROM ${rows} AND ${key} = k AND EXISTS (
        SELECT 1 FROM notes WHERE notes.id = note_id AND deleted_at IS NULL)
    ) AS suggestion
    FROM keys WHERE instr(${foldedPart(raw('k'))}, ${wanted}) AND suggestion IS NOT NULL LIMIT ${limit}`;
  return found.map(row => row.suggestion);
}

/** Texts that start as typed, then others that hold it, as far as is quick. */
async function suggest(sql, source, typed, limit) {
  const wanted = fold(typed.trim());
  return unique([
    ...(await hop(sql, source, wanted, {
      from: wanted.split(/\d/)[0],
      hops: 4 * limit,
      limit,
    })),
    ...(await hop(sql, source, wanted, {from: '', hops: MOST_HOPS, limit})),
  ]);
}

const TAGS = {
  rows: raw('note_tags WHERE 1'),
  key: raw('tag_key'),
  text: raw('tag'),
};

export const readAllTags = sql =>
  hop(sql, TAGS, '', {from: '', hops: -1, limit: -1});

export const suggestTags = (sql, typed, limit) =>
  suggest(sql, TAGS, typed.replace(/^\s*#/, ''), limit);

export const suggestValues = (sql, fieldId, typed, limit) =>
  suggest(
    sql,
    {
      rows: clause`field_values WHERE field_id = ${fieldId} AND retained = 0`,
      key: raw('sort_key'),
      text: raw('value_text'),
    },
    typed,
    limit,
  );
