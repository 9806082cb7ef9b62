import {CONTENT_PARTS, hasContent} from '../rules/notes';
import {VERSIONS_KEPT} from '../rules/versions';
import {newId} from '../utils/ids';
import {idsOf, pick} from '../utils/lists';
import {insertRows, oneOf} from './statements';

/** Adds versions, oldest first. */
export async function insertVersions(sql, versions) {
  const [{last}] =
    await sql`SELECT coalesce(max(seq), 0) AS last FROM versions`;
  const rows = versions.map((version, index) => ({
    seq: last + index + 1,
    ...version,
  }));
  await insertRows(sql, 'versions', rows);
  await insertRows(
    sql,
    'version_files',
    rows.flatMap(({seq, content}) =>
      content.attachments.map(({file_name}) => ({version_seq: seq, file_name})),
    ),
  );
}

/** Keeps each of these stored notes as it is now. */
export async function takeVersions(sql, notes, reason, now) {
  const ids = oneOf(idsOf(notes));
  await insertVersions(
    sql,
    notes.filter(hasContent).map(note => ({
      id: newId(),
      note_id: note.id,
      reason,
      written_at: note.updated_at,
      created_at: now,
      content: pick(note, CONTENT_PARTS),
    })),
  );
  await sql`DELETE FROM versions WHERE seq IN (
    SELECT seq FROM (
      SELECT seq, row_number() OVER (PARTITION BY note_id ORDER BY seq DESC) AS age
      FROM versions WHERE note_id IN ${ids}
    ) WHERE age > ${VERSIONS_KEPT})`;
}

/** A note's versions, newest first, without their content. */
export const listVersions = (sql, noteId) => sql`
  SELECT seq, id, reason, written_at FROM versions
  WHERE note_id = ${noteId} ORDER BY seq DESC`;

export const readVersions = (sql, seqs) =>
  sql`SELECT * FROM versions WHERE seq IN ${oneOf(seqs)}`;
