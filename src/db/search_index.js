// Keeps the folded text that search reads in step with the stored notes.
import {labelOf} from '../rules/notes';
import {indexEntry} from '../rules/search';
import {SEQUENCE_GAP, planSequenceNumbers} from '../rules/sequence_numbers';
import {plainText} from '../rules/writing/document';
import {idsOf} from '../utils/lists';
import {memoised} from '../utils/memo';
import {BATCH_SIZE, inBatches, inPages} from './batches';
import {decodeRows, insertRows, oneOf, raw} from './statements';
import {withTrigramsRebuilt} from './trigrams';

const LIVE_FOLDER = raw('iif(n.deleted_at IS NULL, n.folder_id, NULL)');

/** Most results never show their writing, so it is decoded on demand. */
const decodeWriting = memoised(note =>
  plainText(decodeRows([{body: note.unread_body}])[0].body),
);

function writing() {
  return decodeWriting(this);
}

/** What search needs of each note. */
export const readSearchable = async (sql, ids) =>
  (
    await sql`
  SELECT n.id, s.seq, n.folder_id, label, excerpt, item_count, tags, body AS unread_body,
    concat_ws(char(10),
      (SELECT group_concat(title, char(10)) FROM checklists WHERE note_id = n.id),
      (SELECT group_concat(coalesce((SELECT label FROM notes WHERE id = linked_note_id), text), char(10))
        FROM checklist_lines WHERE note_id = n.id)
    ) AS checklist_text,
    (SELECT '' || json_group_array(json_object(
        'name', f.name, 'type', f.type, 'currency', v.currency,
        'data', coalesce(value_text, value_number, value_date)))
      FROM field_values v CROSS JOIN fields f ON f.id = v.field_id WHERE v.note_id = n.id
    ) AS "values"
  FROM notes n
    CROSS JOIN note_bodies b ON b.note_id = n.id
    CROSS JOIN search_notes s ON s.note_id = n.id
  WHERE n.id IN ${oneOf(ids)}`
  ).map(note => ({...note, writing}));

/** Folds the text of these notes again, leaving their place in the order. */
export async function indexNotes(sql, ids, {are_new = false} = {}) {
  const notes = (await readSearchable(sql, ids)).sort((a, b) => a.seq - b.seq);
  const entries = notes.map(indexEntry);
  const seqs = notes.map(note => note.seq);
  const tables = Object.entries({search_titles: 'title', search_texts: 'text'});
  // Both go before either comes back, or the trigrams of the second would stay behind.
  for (const [table] of are_new ? [] : tables) {
    await sql`DELETE FROM ${raw(table)} WHERE seq IN ${oneOf(seqs)}`;
  }
  for (const [table, part] of tables) {
    await insertRows(
      sql,
      table,
      seqs.map((seq, index) => ({seq, folded_text: entries[index][part]})),
    );
  }
}

export async function indexEditedNotes(sql, ids, {is_newest = true} = {}) {
  if (is_newest) {
    await sql`DELETE FROM search_notes WHERE note_id IN ${oneOf(ids)}`;
    await sql`INSERT INTO search_notes (seq, note_id, folder_id)
      SELECT (SELECT coalesce(max(seq), 0) FROM search_notes) + ${raw(SEQUENCE_GAP)} * (key + 1),
        n.id, ${LIVE_FOLDER} FROM json_each(${ids}) CROSS JOIN notes n ON n.id = value`;
  }
  await indexNotes(sql, ids, {are_new: is_newest});
}

/** A checklist is found by the present name of each note that it links to. */
export async function indexLinksTo(sql, before, after) {
  if (labelOf(before) !== labelOf(after)) {
    await inBatches(
      idsOf(
        await sql`SELECT note_id AS id FROM note_links WHERE target_id = ${after.id}`,
      ),
      ids => indexNotes(sql, ids),
    );
  }
}

/** Indexes the notes that are not yet, each in its place by `updated_at`. */
export async function indexNewNotes(sql, report) {
  await sql`CREATE TEMP TABLE by_date AS
    SELECT n.id, s.seq, ${LIVE_FOLDER} AS folder_id
    FROM notes n LEFT JOIN search_notes s ON s.note_id = n.id
    ORDER BY n.updated_at, s.seq, n.id`;
  const [{total, places}] = await sql`SELECT count(*) AS total,
    json_group_array(json_array(rowid, seq)) FILTER (WHERE seq IS NOT NULL) AS places
    FROM by_date`;
  await sql`CREATE TEMP TABLE numbered AS
    SELECT d.id, folder_id,
      (value ->> 'start') + (d.rowid - (value ->> 'first')) * (value ->> 'step') AS seq
    FROM json_each(${planSequenceNumbers(places, total)})
    CROSS JOIN by_date d ON d.rowid BETWEEN value ->> 'first' AND value ->> 'last'`;
  await sql`DELETE FROM search_notes WHERE note_id IN (SELECT id FROM numbered)`;
  await sql`INSERT INTO search_notes (seq, note_id, folder_id)
    SELECT seq, id, folder_id FROM numbered`;
  const [{count}] = await sql`SELECT count(*) AS count FROM numbered`;
  await inPages(
    last => sql`SELECT rowid AS position, id FROM numbered
      WHERE rowid > ${last?.position ?? 0} ORDER BY rowid LIMIT ${BATCH_SIZE}`,
    async page => {
      await indexNotes(sql, idsOf(page), {are_new: true});
      report?.(page.at(-1).position / count);
    },
  );
  await sql`DROP TABLE by_date`;
  await sql`DROP TABLE numbered`;
}

export const reindexAllNotes = (sql, report) =>
  withTrigramsRebuilt(sql, async () => {
    await sql`DELETE FROM search_notes`;
    await indexNewNotes(sql, report);
  });
