import {fold} from '../rules/folding';
import {groupBy, idsOf, unique} from '../utils/lists';
import {foldedPart} from './note_filters';
import {clause, raw} from './statements';

const MOST_HOPS = 500;
const MOST_WORDS = 60;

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

const valuesOf = fieldId => ({
  rows: clause`field_values WHERE field_id = ${fieldId} AND retained = 0`,
  key: raw('sort_key'),
  text: raw('value_text'),
});

export const suggestValues = (sql, fieldId, typed, limit) =>
  suggest(sql, valuesOf(fieldId), typed, limit);

/** By field id, the texts in use that start with one of a text's words. */
export async function readKnownTexts(sql, fields, text) {
  const starts = unique(fold(text).match(/\p{L}+/gu) ?? []).slice(
    0,
    MOST_WORDS,
  );
  const texts = idsOf(fields.filter(it => it.type === 'text'));
  const next = bound => clause`(SELECT min(sort_key) FROM field_values
    WHERE field_id = field AND retained = 0 AND sort_key ${raw(bound)} AND sort_key < word || 'a')`;
  const rows = await sql`
    WITH RECURSIVE keys (field, word, k) AS (
      SELECT field, word, ${next('>= word')} FROM (SELECT f.value AS field, w.value AS word FROM json_each(${texts}) f, json_each(${starts}) w)
      UNION ALL
      SELECT field, word, ${next('> k')} FROM keys WHERE k IS NOT NULL LIMIT ${texts.length * starts.length + 4 * MOST_HOPS}
    )
    SELECT field, (SELECT value_text FROM field_values WHERE field_id = field AND retained = 0 AND sort_key = k
      AND EXISTS (SELECT 1 FROM notes WHERE notes.id = note_id AND deleted_at IS NULL)) AS text
    FROM keys WHERE k IS NOT NULL AND text IS NOT NULL`;
  return Object.fromEntries(
    groupBy(
      rows,
      row => row.field,
      row => row.text,
    ),
  );
}
