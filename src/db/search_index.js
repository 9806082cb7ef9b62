// Keeps the folded text that search reads in step with the stored notes.
import {indexEntry} from '../rules/search';
import {idsOf} from '../utils/lists';
import {BATCH_SIZE, inPages} from './batches';
import {insertRows, oneOf, raw} from './statements';

const ENROL = raw(`
  INSERT INTO search_notes (note_id, folder_id)
  SELECT id, iif(deleted_at IS NULL, folder_id, NULL) FROM notes`);

/** What search needs of each note. */
export const readSearchable = (sql, ids) => sql`
  SELECT n.id, s.seq, n.folder_id, label, excerpt, tags, plain_text AS writing,
    concat_ws(char(10),
      (SELECT group_concat(title, char(10)) FROM checklists WHERE note_id = n.id),
      (SELECT group_concat(text, char(10)) FROM checklist_lines WHERE note_id = n.id)
    ) AS checklist_text,
    (SELECT json_group_array(json_object(
        'name', f.name, 'type', f.type, 'currency', v.currency,
        'data', coalesce(value_text, value_number, value_date)))
      FROM field_values v CROSS JOIN fields f ON f.id = v.field_id WHERE v.note_id = n.id
    ) AS "values"
  FROM notes n
    CROSS JOIN note_bodies b ON b.note_id = n.id
    CROSS JOIN search_notes s ON s.note_id = n.id
  WHERE n.id IN ${oneOf(ids)}`;

/** Folds the text of these notes again, leaving their place in the order. */
export async function indexNotes(sql, ids) {
  const notes = (await readSearchable(sql, ids)).sort((a, b) => a.seq - b.seq);
  const entries = notes.map(indexEntry);
  const seqs = notes.map(note => note.seq);
  for (const [table, part] of [
    ['search_titles', 'title'],
    ['search_texts', 'text'],
  ]) {
    await sql`DELETE FROM ${raw(table)} WHERE seq IN ${oneOf(seqs)}`;
    await insertRows(
      sql,
      table,
      seqs.map((seq, index) => ({seq, folded_text: entries[index][part]})),
    );
  }
}

export async function indexEditedNote(sql, id, {is_newest = true} = {}) {
  if (is_newest) {
    await sql`DELETE FROM search_notes WHERE note_id = ${id}`;
    await sql`${ENROL} WHERE id = ${id}`;
  }
  await indexNotes(sql, [id]);
}

/** Indexes a library in which no note is indexed yet. */
export async function indexAllNotes(sql, onIndexed) {
  await sql`${ENROL} ORDER BY updated_at, id`;
  await inPages(
    last => sql`SELECT seq, note_id AS id FROM search_notes
      WHERE seq > ${last?.seq ?? 0} ORDER BY seq LIMIT ${BATCH_SIZE}`,
    async page => {
      await indexNotes(sql, idsOf(page));
      onIndexed?.(page.at(-1).seq);
    },
  );
}
