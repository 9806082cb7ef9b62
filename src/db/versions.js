import {withCleanBody} from '../rules/clean_document';
import {hasContent} from '../rules/notes';
import {CONTENT_PARTS} from '../rules/schemas/note';
import {checkRecords} from '../rules/schemas/records';
import {UPGRADES, upgradeRecord} from '../rules/upgrades';
import {VERSIONS_KEPT} from '../rules/versions';
import {newId} from '../utils/ids';
import {idsOf, pick} from '../utils/lists';
import {BATCH_SIZE, inPages} from './batches';
import {insertRows, oneOf, upsertRows} from './statements';

async function insertVersions(sql, versions) {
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

/** Adds versions from outside the database, oldest first. */
export function addVersions(sql, versions) {
  checkRecords('version', versions);
  return insertVersions(
    sql,
    versions.map(it => ({...it, content: withCleanBody(it.content)})),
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

/** Versions hold their content as JSON, which no change to a table reaches. */
export async function upgradeVersions(sql, format) {
  if (!UPGRADES.slice(format - 1).some(it => it.content || it.version)) {
    return;
  }
  await inPages(
    last =>
      sql`SELECT * FROM versions WHERE seq > ${last?.seq ?? 0} ORDER BY seq LIMIT ${BATCH_SIZE}`,
    versions =>
      upsertRows(
        sql,
        'versions',
        versions.map(it => upgradeRecord('version', it, format)),
        'seq',
      ),
  );
}
