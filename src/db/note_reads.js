// SQLite puts a whole note together as JSON, from the tables that hold its parts.
import {PART_PROPERTIES} from '../rules/schemas/note';
import {propertiesOf} from '../rules/schemas/records';
import {decodeRows, jsonObject} from './columns';
import {clause, oneOf, raw, readMany} from './statements';
import {VALUES} from './values';

const objectOf = (properties, nested = {}) =>
  jsonObject(
    properties.filter(key => !nested[key]),
    nested,
  );

// Each table's primary key keeps a note's rows in order.
const partsIn = (table, object, where = '') =>
  `(SELECT json_group_array(${object}) FROM ${table} WHERE note_id = n.id ${where})`;

/** SQL for the JSON of a row of `WHOLE_NOTES`. */
export const NOTE = objectOf(propertiesOf('note'), {
  values: VALUES,
  checklists: partsIn(
    'checklists',
    objectOf(PART_PROPERTIES.checklist, {
      lines: partsIn(
        'checklist_lines',
        objectOf(PART_PROPERTIES.line),
        'AND checklist_id = checklists.id',
      ),
    }),
  ),
  attachments: partsIn('attachments', objectOf(PART_PROPERTIES.attachment)),
  reminders: partsIn('reminders', objectOf(PART_PROPERTIES.reminder)),
});

export const WHOLE_NOTES = raw(
  'notes n CROSS JOIN note_bodies ON note_id = n.id',
);

/** Whole notes, in order of id. */
export async function readNotes(sql, ids) {
  const notes =
    ids.length > 0
      ? await readMany(
          sql,
          NOTE,
          clause`${WHOLE_NOTES} WHERE n.id IN ${oneOf(ids)}`,
        )
      : [];
  notes.forEach(note => decodeRows(note.checklists));
  return notes;
}

export const readNote = async (sql, id) => (await readNotes(sql, [id]))[0];
