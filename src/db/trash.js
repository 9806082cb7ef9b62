import {restoredName} from '../rules/names';
import {LONGEST_TRUSTED_GAP} from '../rules/trash';
import {
  ensureDefaultFolder,
  reassignDefault,
  readLiveFolders,
  updateFolder,
} from './folders';
import {readSettings, updateSettings} from './settings';
import {clause, oneOf, raw} from './statements';

export const trashNotes = (sql, ids, now) => sql`
  UPDATE notes SET deleted_at = ${now}
  WHERE id IN ${oneOf(ids)} AND deleted_at IS NULL`;

export async function trashFolder(sql, id, now) {
  await reassignDefault(sql, id);
  await sql`UPDATE notes SET deleted_at = ${now}, trashed_with_folder = 1
    WHERE folder_id = ${id} AND deleted_at IS NULL`;
  await updateFolder(sql, id, {deleted_at: now});
}

/** Brings back a folder, and unless `alone`, the notes that went to Trash with it. */
export async function restoreFolder(sql, id, {alone = false} = {}) {
  const [folder] = await sql`
    SELECT name FROM folders WHERE id = ${id} AND deleted_at IS NOT NULL`;
  if (folder) {
    const name = restoredName(folder.name, await readLiveFolders(sql));
    await updateFolder(sql, id, {name, deleted_at: null});
    await sql`UPDATE notes
      SET deleted_at = iif(${alone}, deleted_at, NULL), trashed_with_folder = 0
      WHERE folder_id = ${id} AND trashed_with_folder`;
    await sql`UPDATE settings SET default_folder_id = ${id}, trashed_default_id = NULL
      WHERE trashed_default_id = ${id}`;
  }
}

export async function restoreNotes(sql, ids, now) {
  const trashed = clause`id IN ${oneOf(ids)} AND deleted_at IS NOT NULL`;
  const homes =
    await sql`SELECT DISTINCT folder_id FROM notes WHERE ${trashed}`;
  for (const {folder_id} of homes.filter(home => home.folder_id)) {
    await restoreFolder(sql, folder_id, {alone: true});
  }
  if (homes.some(home => !home.folder_id)) {
    const homeless = clause`${trashed} AND folder_id IS NULL`;
    const defaultId = await ensureDefaultFolder(sql, now);
    await sql`UPDATE field_values SET retained = 1
      WHERE note_id IN (SELECT id FROM notes WHERE ${homeless})`;
    await sql`UPDATE notes SET folder_id = ${defaultId} WHERE ${homeless}`;
  }
  await sql`UPDATE notes SET deleted_at = NULL, trashed_with_folder = 0 WHERE ${trashed}`;
}

/** A page of Trash, newest first. A folder and its notes are one item. */
export async function readTrashPage(sql, last, limit) {
  const before = clause`(${last?.deleted_at ?? Number.MAX_SAFE_INTEGER}, ${last?.id ?? ''})`;
  const rows = await sql`
    SELECT * FROM (
      SELECT 'note' AS kind, n.id, n.label AS name, n.deleted_at,
        f.name AS folder_name, NULL AS note_count
      FROM notes n LEFT JOIN folders f ON f.id = n.folder_id
      WHERE n.trashed_with_folder = 0 AND n.deleted_at IS NOT NULL
        AND (n.deleted_at, n.id) < ${before}
      ORDER BY n.deleted_at DESC, n.id DESC LIMIT ${limit}
    ) UNION ALL
    SELECT 'folder', id, name, deleted_at, NULL, (
      SELECT count(*) FROM notes WHERE folder_id = folders.id AND trashed_with_folder
    ) FROM folders WHERE (deleted_at, id) < ${before}
    ORDER BY deleted_at DESC, id DESC LIMIT ${limit}`;
  return {rows, cursor: rows.length === limit ? rows.at(-1) : null};
}

export async function countTrash(sql) {
  const [{count}] = await sql`SELECT
    (SELECT count(*) FROM notes WHERE trashed_with_folder = 0 AND deleted_at IS NOT NULL) +
    (SELECT count(*) FROM folders WHERE deleted_at IS NOT NULL) AS count`;
  return count;
}

export const readNotesTrashedWith = (sql, folderId) => sql`
  SELECT id, label FROM notes WHERE folder_id = ${folderId} AND trashed_with_folder
  ORDER BY updated_at DESC`;

/** Records the time. If the clock has jumped, Trash moves with it and ages not at all. */
export async function recordVisit(sql, now) {
  const last = (await readSettings(sql)).last_seen_at ?? now;
  const gap = now - last;
  if (Math.abs(gap) > LONGEST_TRUSTED_GAP) {
    for (const table of ['notes', 'folders']) {
      // What is nearer to now was deleted after the jump.
      await sql`UPDATE ${raw(table)} SET deleted_at = max(0, deleted_at + ${gap})
        WHERE abs(deleted_at - ${last}) < abs(deleted_at - ${now})`;
    }
    await sql`UPDATE settings SET clock_jumped_at = ${now}, last_copy_at = min(last_copy_at, ${now})`;
  }
  await updateSettings(sql, {last_seen_at: now});
}
