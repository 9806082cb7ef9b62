import {typeOf} from '../rules/field_types';
import {placeValues} from '../rules/placing';
import {checkChanges} from '../rules/schemas/records';
import {newId} from '../utils/ids';
import {byId, groupBy, idsOf} from '../utils/lists';
import {readFields, writeFields} from './fields';
import {clause, insertRows, oneOf, readMany} from './statements';

/** Gives each of the notes its `values`, with their field's name and type. */
export async function withValues(sql, notes) {
  if (notes.length === 0) {
    return [];
  }
  const rows = await readMany(
    sql,
    [
      'note_id',
      'id',
      'field_id',
      'name',
      'type',
      'currency',
      'retained',
      'data',
    ],
    clause`
    SELECT v.note_id, v.id, v.field_id, f.name, f.type, v.currency, v.retained,
      coalesce(v.value_text, v.value_number, v.value_date) AS data
    FROM field_values v CROSS JOIN fields f ON f.id = v.field_id
    WHERE v.note_id IN ${oneOf(idsOf(notes))} ORDER BY v.note_id, v.id`,
  );
  const values = groupBy(
    rows,
    row => row.note_id,
    ({note_id, ...value}) => value,
  );
  return notes.map(note => ({...note, values: values.get(note.id) ?? []}));
}

/** `{id, folder_id, values}` for each note. */
export const readNoteValues = async (sql, ids) =>
  withValues(
    sql,
    await sql`SELECT id, folder_id FROM notes WHERE id IN ${oneOf(ids)}`,
  );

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
