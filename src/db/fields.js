import {checkRecords} from '../rules/schemas/records';
import {groupBy} from '../utils/lists';
import {jsonObject} from './columns';
import {clause, oneOf, readMany, upsertRows} from './statements';

const FIELD = jsonObject([
  'id',
  'folder_id',
  'name',
  'type',
  'options',
  'currency',
]);

/** The live fields of each of these folders, in order. */
export async function readFieldsByFolder(sql, folderIds) {
  const rows = await readMany(
    sql,
    FIELD,
    clause`(SELECT * FROM fields
    WHERE folder_id IN ${oneOf(folderIds)} AND NOT archived ORDER BY sort_index)`,
  );
  return groupBy(
    rows,
    row => row.folder_id,
    ({folder_id, ...field}) => field,
  );
}

export const readFields = async (sql, folderId) =>
  (await readFieldsByFolder(sql, [folderId])).get(folderId) ?? [];

export function upsertFields(sql, fields) {
  checkRecords('field', fields);
  return upsertRows(sql, 'fields', fields);
}

export const writeFields = (sql, folderId, fields) =>
  upsertFields(
    sql,
    fields.map(
      ({id, name, type, options, currency, archived = false}, index) => ({
        id,
        folder_id: folderId,
        name,
        type,
        options,
        currency,
        sort_index: index,
        archived,
      }),
    ),
  );

/** A definition lives while its folder, a value or the Undo of a move needs it. */
export const dropUnusedFields = sql => sql`
  DELETE FROM fields WHERE (archived OR folder_id IS NULL)
    AND NOT EXISTS (SELECT 1 FROM move_batches)
    AND NOT EXISTS (SELECT 1 FROM field_values WHERE field_id = fields.id)`;
