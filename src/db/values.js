import {typeOf} from '../rules/field_types';
import {placeValues} from '../rules/placing';
import {checkChanges} from '../rules/schemas/records';
import {newId} from '../utils/ids';
import {byId, idsOf} from '../utils/lists';
import {jsonObject} from './columns';
import {readFields, writeFields} from './fields';
import {insertRows, oneOf, raw} from './statements';

/** SQL for the `values` of a note `n`, each with its field's name and type. */
export const VALUES = `(
  SELECT json_group_array(${jsonObject(
    ['field_id', 'name', 'type', 'retained'],
    {
      id: 'v.id',
      currency: 'v.currency',
      data: 'coalesce(value_text, value_number, value_date)',
    },
  )} ORDER BY v.id)
  FROM field_values v CROSS JOIN fields f ON f.id = field_id WHERE v.note_id = n.id)`;

/** `{id, folder_id, values}` for each note. */
export const readNoteValues = (sql, ids) =>
  sql`SELECT id, folder_id, ${raw(VALUES)} AS "values" FROM notes n WHERE id IN ${oneOf(ids)}`;

export const valueRow = value => ({
  id: value.id,
  field_id: value.field_id,
  value_text: null,
  value_number: null,
  value_date: null,
  [typeOf(value).column]: value.data,
  currency: value.currency,
  retained: value.retained,
  sort_key: typeOf(value).sortKey(value),
});

export async function writeValues(sql, notes) {
  notes.forEach(({values}) => checkChanges('note', {values}));
  await sql`DELETE FROM field_values WHERE note_id IN ${oneOf(idsOf(notes))}`;
  await insertRows(
    sql,
    'field_values',
    notes.flatMap(note =>
      note.values.map(value => ({note_id: note.id, ...valueRow(value)})),
    ),
  );
}

/**
 * Places values held outside the database, as in a version, among a folder's
 * fields as they are now. `lost_fields` must be stored for those whose own
 * field has gone or changed type.
 */
function placeAmong({known, fields, folderId}, held, options) {
  const standIns = [];
  const current = held.map(value => {
    const {name, type, currency} = value;
    const field = known.get(value.field_id);
    // Another folder's renaming does not reach a note that has left it.
    if (
      field?.type === type &&
      (field.folder_id === folderId || field.name === name)
    ) {
      return {...value, name: field.name};
    }
    standIns.push({
      id: newId(),
      name,
      type,
      currency,
      options: [],
      archived: true,
    });
    return {...value, field_id: standIns.at(-1).id};
  });
  const values = placeValues(current, fields, options);
  const isUsed = field => values.some(value => value.field_id === field.id);
  return {values, lost_fields: standIns.filter(isUsed)};
}

/** Places each of several lists of values, reading the fields once. */
export async function placeEachHeld(sql, lists, folderId, options) {
  const known = byId(
    await sql`SELECT id, folder_id, name, type FROM fields
      WHERE id IN ${oneOf(lists.flat().map(value => value.field_id))}`,
  );
  const fields = await readFields(sql, folderId);
  return lists.map(held =>
    placeAmong({known, fields, folderId}, held, options),
  );
}

export const placeHeldValues = async (sql, held, folderId, options) =>
  (await placeEachHeld(sql, [held], folderId, options))[0];

/** As `placeHeldValues`, and makes sure that every value's field exists. */
export async function placeAndStoreFields(sql, held, folderId, options) {
  const placed = await placeHeldValues(sql, held, folderId, options);
  await writeFields(sql, null, placed.lost_fields);
  return placed.values;
}

export async function haveValues(sql, noteIds) {
  const rows =
    await sql`SELECT 1 FROM field_values WHERE note_id IN ${oneOf(noteIds)} LIMIT 1`;
  return rows.length > 0;
}
