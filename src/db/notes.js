// Reads and writes whole notes, across the tables that hold their parts.
import {checkFitsInBackup} from '../rules/backup_format';
import {hasBullets} from '../rules/checklists/from_writing';
import {progressOf} from '../rules/checklists/rows';
import {linkedNoteIds} from '../rules/checklists/sources';
import {PART_PROPERTIES} from '../rules/schemas/note';
import {withCleanBody} from '../rules/writing/clean';
import {fold, naturalKey} from '../rules/folding';
import {checkLimit} from '../rules/limits';
import {describeNote, linesOf} from '../rules/notes';
import {reminderStatus} from '../rules/repeats';
import {
  checkChanges,
  checkRecords,
  propertiesOf,
} from '../rules/schemas/records';
import {groupBy, idsOf, pick} from '../utils/lists';
import {inBatches} from './batches';
import {indexNewNotes} from './search_index';
import {
  clause,
  insertRows,
  oneOf,
  raw,
  readMany,
  upsertRows,
} from './statements';
import {valueRow, withValues} from './values';

const inOrder = items =>
  items.map((item, sort_index) => ({...item, sort_index}));

/** For each part of a note, its tables and the rows that it puts in them. */
const PART_TABLES = {
  body: {note_bodies: body => [{body}]},
  tags: {note_tags: tags => tags.map(tag => ({tag, tag_key: fold(tag)}))},
  values: {field_values: values => values.map(valueRow)},
  attachments: {attachments: inOrder},
  reminders: {
    reminders: (reminders, now) =>
      inOrder(
        reminders.map(it => ({...it, state: reminderStatus(it, now).state})),
      ),
  },
  checklists: {
    checklists: blocks =>
      inOrder(
        blocks.map(({lines, ...block}) => ({hides_ticked: false, ...block})),
      ),
    checklist_lines: blocks =>
      inOrder(
        blocks.flatMap(({id, lines}) =>
          lines.map(line => ({...line, checklist_id: id})),
        ),
      ),
    note_links: blocks => linkedNoteIds(blocks).map(target_id => ({target_id})),
  },
};

// Every property with no table of its own. Tags are in both, for quick lists.
const COLUMNS = propertiesOf('note').filter(
  key => key === 'tags' || !PART_TABLES[key],
);

function noteRow(note) {
  const {label, excerpt} = describeNote(note);
  const {total, ticked} = progressOf(note.checklists);
  return {
    ...pick(note, COLUMNS),
    label,
    label_key: naturalKey(label),
    excerpt,
    has_bullets: hasBullets(note),
    item_count: total,
    ticked_count: ticked,
  };
}

const tablesOf = parts =>
  parts.flatMap(part =>
    Object.entries(PART_TABLES[part] ?? {}).map(([table, rowsOf]) => ({
      table,
      rowsFor: (note, now) =>
        rowsOf(note[part], now).map(row => ({note_id: note.id, ...row})),
    })),
  );

export async function insertNotes(sql, notes, now) {
  checkRecords('note', notes);
  notes.forEach(checkFitsInBackup);
  await insertRows(sql, 'notes', notes.map(noteRow));
  for (const {table, rowsFor} of tablesOf(Object.keys(PART_TABLES))) {
    await insertRows(
      sql,
      table,
      notes.flatMap(note => rowsFor(note, now)),
    );
  }
}

/**
 * Adds the finished notes that `readBatches` hands to its callback, a few at a time.
 * They keep their dates, and search ranks them by those.
 */
export async function addNotes(
  sql,
  readBatches,
  now,
  {report, from_backup} = {},
) {
  await readBatches(notes => {
    // An Undo can take a note past this limit, and its backup must still restore.
    if (!from_backup) {
      notes.forEach(note =>
        checkLimit('checklist_lines', linesOf(note).length),
      );
    }
    return insertNotes(sql, notes.map(withCleanBody), now);
  });
  await indexNewNotes(sql, report);
}

async function writeParts(sql, notes, parts, now) {
  // Setting a column rewrites its indexes, even if it has not changed.
  const fixed = [
    'folder_id',
    'pinned',
    'created_at',
    'deleted_at',
    'trashed_with_folder',
  ].filter(it => !parts.includes(it));
  await upsertRows(sql, 'notes', notes.map(noteRow), 'id', fixed);
  for (const {table, rowsFor} of tablesOf(parts)) {
    await sql`DELETE FROM ${raw(table)} WHERE note_id IN ${oneOf(idsOf(notes))}`;
    await insertRows(
      sql,
      table,
      notes.flatMap(note => rowsFor(note, now)),
    );
  }
}

/** Writes stored notes again, with the parts of them that are named. */
export function updateNotes(sql, notes, parts, now) {
  notes.forEach(note =>
    checkChanges('note', pick(note, [...COLUMNS, ...parts])),
  );
  notes.forEach(checkFitsInBackup);
  return writeParts(sql, notes, parts, now);
}

/** Works out labels, excerpts and sort keys again. */
export async function refreshDerivedColumns(sql, report) {
  await inBatches(
    idsOf(await sql`SELECT id FROM notes`),
    async ids => writeParts(sql, await readNotes(sql, ids), ['values', 'tags']),
    report,
  );
}

const PART_COLUMNS = {
  attachments: PART_PROPERTIES.attachment,
  checklists: PART_PROPERTIES.checklist.filter(key => key !== 'lines'),
  checklist_lines: ['checklist_id', ...PART_PROPERTIES.line],
  reminders: PART_PROPERTIES.reminder,
};

async function readPart(sql, table, ids) {
  const rows =
    ids.length === 0
      ? []
      : await readMany(
          sql,
          ['note_id', ...PART_COLUMNS[table]],
          clause`SELECT * FROM ${raw(table)}
    WHERE note_id IN ${oneOf(ids)} ORDER BY note_id, sort_index`,
        );
  const byNote = groupBy(
    rows,
    row => row.note_id,
    ({note_id, ...item}) => item,
  );
  return note => byNote.get(note.id) ?? [];
}

/** Whole notes, in order of id. */
export async function readNotes(sql, ids) {
  if (ids.length === 0) {
    return [];
  }
  const rows = await readMany(
    sql,
    [...COLUMNS, 'body', 'has_parts'],
    clause`
    SELECT *,
      EXISTS (SELECT 1 FROM checklists WHERE note_id = notes.id) OR
      EXISTS (SELECT 1 FROM attachments WHERE note_id = notes.id) OR
      EXISTS (SELECT 1 FROM reminders WHERE note_id = notes.id) AS has_parts
    FROM notes CROSS JOIN note_bodies ON note_id = id
    WHERE id IN ${oneOf(ids)} ORDER BY id`,
  );
  // Most notes have none of these, and each query is a trip to another thread.
  const found = idsOf(rows.filter(row => row.has_parts));
  const blocksOf = await readPart(sql, 'checklists', found);
  const lineRowsOf = await readPart(sql, 'checklist_lines', found);
  const attachmentsOf = await readPart(sql, 'attachments', found);
  const remindersOf = await readPart(sql, 'reminders', found);
  return (await withValues(sql, rows)).map(({has_parts, ...note}) => {
    const lines = groupBy(
      lineRowsOf(note),
      line => line.checklist_id,
      ({checklist_id, ...line}) => line,
    );
    return {
      ...note,
      checklists: blocksOf(note).map(block => ({
        ...block,
        lines: lines.get(block.id) ?? [],
      })),
      attachments: attachmentsOf(note),
      reminders: remindersOf(note),
    };
  });
}

export const readNote = async (sql, id) => (await readNotes(sql, [id]))[0];
