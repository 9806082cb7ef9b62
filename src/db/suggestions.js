import {fold} from '../rules/folding';
import {clause, raw} from './statements';

/**
 * Distinct texts of live notes whose key holds the typed text. It hops from
 * one key to the next, so a text used 10,000 times costs no more than one.
 */
async function distinctTexts(sql, {rows, key, text}, typed, limit) {
  const found = await sql`
    WITH RECURSIVE keys (k) AS (
      SELECT min(${key}) FROM ${rows}
      UNION ALL
      SELECT (SELECT min(${key}) FROM ${rows} AND ${key} > k) FROM keys WHERE k IS NOT NULL
    )
    SELECT (
      SELECT ${text} FROM ${rows} AND ${key} = k AND EXISTS (
        SELECT 1 FROM notes WHERE notes.id = note_id AND deleted_at IS NULL)
    ) AS suggestion
    FROM keys WHERE instr(k, ${fold(typed.trim())}) AND suggestion IS NOT NULL
    LIMIT ${limit}`;
  return found.map(row => row.suggestion);
}

export const suggestTags = (sql, typed, limit) =>
  distinctTexts(
    sql,
    {rows: raw('note_tags WHERE 1'), key: raw('tag_key'), text: raw('tag')},
    typed.replace(/^\s*#/, ''),
    limit,
  );

export const suggestValues = (sql, fieldId, typed, limit) =>
  distinctTexts(
    sql,
    {
      rows: clause`field_values WHERE field_id = ${fieldId} AND retained = 0`,
      key: raw('sort_key'),
      text: raw('value_text'),
    },
    typed,
    limit,
  );
