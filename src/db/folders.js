import {nameProblem} from '../rules/names';
import {Refusal} from '../rules/refusal';
import {checkChanges} from '../rules/schemas/records';
import {INBOX, newFolder} from '../rules/templates';
import {nameKey, tidy} from '../rules/text';
import {idsOf, without} from '../utils/lists';
import {readFieldsByFolder, writeFields} from './fields';
import {readSettings, updateSettings} from './settings';
import {assignments, insertRows} from './statements';

export const readLiveFolders = sql =>
  sql`SELECT * FROM folders WHERE deleted_at IS NULL ORDER BY sort_index, id`;

/** Live folders in the user's order, each with its fields. */
export async function readFolders(sql) {
  const folders = await readLiveFolders(sql);
  const fields = await readFieldsByFolder(sql, idsOf(folders));
  return folders.map(folder => ({
    ...folder,
    fields: fields.get(folder.id) ?? [],
  }));
}

export async function isLiveFolder(sql, id) {
  const rows =
    await sql`SELECT 1 FROM folders WHERE id = ${id} AND deleted_at IS NULL`;
  return rows.length > 0;
}

function folderRow(row) {
  checkChanges('folder', row);
  return 'name' in row ? {...row, name_key: nameKey(row.name)} : row;
}

export const insertFolders = (sql, rows) =>
  insertRows(sql, 'folders', rows.map(folderRow));

export const updateFolder = (sql, id, changes) =>
  sql`UPDATE folders SET ${assignments(folderRow(changes))} WHERE id = ${id}`;

/** The columns that the folder editor sets, once the name is known to be free. */
export async function checkedDetails(sql, folder, now) {
  const others = without(await readLiveFolders(sql), folder.id);
  const problem = nameProblem(folder.name, others, 'folder');
  if (problem) {
    throw new Refusal(problem);
  }
  const {name, icon, color, starts_with_ingredients} = folder;
  return {
    name: tidy(name),
    icon,
    color,
    starts_with_ingredients,
    updated_at: now,
  };
}

export async function createFolder(sql, folder, now) {
  const details = await checkedDetails(sql, folder, now);
  const [{sort_index}] = await sql`
    SELECT coalesce(max(sort_index) + 1, 0) AS sort_index FROM folders`;
  await insertFolders(sql, [
    {id: folder.id, ...details, sort_index, created_at: now},
  ]);
  await writeFields(sql, folder.id, folder.fields);
  return folder.id;
}

export const orderFolders = (sql, ids) => sql`
  UPDATE folders SET sort_index = wanted.key
  FROM json_each(${ids}) AS wanted WHERE folders.id = wanted.value`;

/** The default folder's id. If there is none, Inbox is found or made. */
export async function ensureDefaultFolder(sql, now) {
  const {default_folder_id} = await readSettings(sql);
  if (default_folder_id) {
    return default_folder_id;
  }
  const folders = await readLiveFolders(sql);
  let id = folders.find(folder => folder.name_key === nameKey(INBOX.name))?.id;
  if (!id) {
    id = await createFolder(sql, newFolder(INBOX), now);
    await orderFolders(sql, [id, ...idsOf(folders)]);
  }
  await updateSettings(sql, {default_folder_id: id});
  return id;
}

/** A folder that the user called Inbox becomes the default once it is used. */
export const adoptInbox = (sql, folderId) => sql`
  UPDATE settings SET default_folder_id = ${folderId}
  WHERE default_folder_id IS NULL AND EXISTS (
    SELECT 1 FROM folders WHERE id = ${folderId} AND name_key = ${nameKey(INBOX.name)})`;

/** If a folder that is going is the default, the first remaining one takes over. */
export const reassignDefault = (sql, goingId) => sql`
  UPDATE settings SET trashed_default_id = coalesce(trashed_default_id, ${goingId}),
  default_folder_id = (
    SELECT id FROM folders WHERE deleted_at IS NULL AND id != ${goingId}
    ORDER BY sort_index, id LIMIT 1
  ) WHERE default_folder_id = ${goingId}`;
