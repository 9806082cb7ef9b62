// Deleting for good. Files go later, once these changes have committed.
import {clause} from './statements';

export const purgeNote = (sql, id) =>
  sql`DELETE FROM notes WHERE id = ${id} AND deleted_at IS NOT NULL`;

export async function purgeFolder(sql, id) {
  await sql`DELETE FROM notes WHERE folder_id = ${id} AND trashed_with_folder`;
  await sql`DELETE FROM folders WHERE id = ${id} AND deleted_at IS NOT NULL`;
}

const notesDeletedBy = moment => clause`
  SELECT id FROM notes WHERE trashed_with_folder IN (0, 1) AND deleted_at <= ${moment}`;

export async function hasTrashFrom(sql, moment) {
  const rows = await sql`${notesDeletedBy(moment)}
    UNION ALL SELECT id FROM folders WHERE deleted_at <= ${moment} LIMIT 1`;
  return rows.length > 0;
}

/**
 * Purges up to `limit` notes deleted by a moment, and the folders that they
 * empty. Says whether any remain.
 */
export async function purgeTrashFrom(sql, moment, limit = -1) {
  await sql`DELETE FROM notes WHERE id IN (${notesDeletedBy(moment)} LIMIT ${limit})`;
  await sql`DELETE FROM folders WHERE deleted_at <= ${moment} AND NOT EXISTS (
    SELECT 1 FROM notes WHERE folder_id = folders.id AND trashed_with_folder)`;
  return hasTrashFrom(sql, moment);
}

/** Deleted text is overwritten in the file only once the write-ahead log is emptied. */
export const emptyLog = sql => sql`PRAGMA wal_checkpoint(TRUNCATE)`;
