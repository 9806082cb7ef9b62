// Writes whole notes, across the tables that hold their parts.
import {checkFitsInBackup} from '../rules/backup_format';
import {hasBullets} from '../rules/checklists/from_writing';
import {progressOf} from '../rules/checklists/rows';
import {linkedNoteIds} from '../rules/checklists/sources';
import {isBlank} from '../rules/text';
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
import {writingLength} from '../rules/writing/document';
import {idsOf, pick} from '../utils/lists';
import {inBatches} from './batches';
import {readNotes} from './note_reads';
import {emptyIndex, indexByDate} from './search_index';
import {insertRows, oneOf, raw, updateRows, upsertRows} from './statements';
import {valueRow} from './values';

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

export function checkNotes(notes) {
  checkRecords('note', notes);
  notes.forEach(checkFitsInBackup);
}

export async function insertCheckedNotes(sql, notes, now) {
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
export const addNotes = (
  sql,
  readBatches,
  now,
  {from_backup, are_checked} = {},
) =>
  indexByDate(sql, index =>
    readBatches(async given => {
      // An Undo can take a note past this limit, and its backup must still restore.
      if (!from_backup) {
        given.forEach(note =>
          checkLimit('checklist_lines', linesOf(note).length),
        );
      }
      const notes = given.map(withCleanBody);
      if (!are_checked) {
        checkNotes(notes);
      }
      await insertCheckedNotes(sql, notes, now);
      await index(notes);
    }),
  );

const EDIT_TIMES = ['updated_at', 'versioned_at'];

/** Setting a column rewrites its indexes, even if it has not changed. */
function columnsUnaffected(notes, parts) {
  const keepsLabel =
    !parts.includes('title') && notes.every(it => !isBlank(it.title));
  return [
    ...COLUMNS.filter(it => !parts.includes(it) && !EDIT_TIMES.includes(it)),
    ...(keepsLabel ? ['label', 'label_key'] : []),
    ...(parts.includes('checklists') ? [] : ['item_count', 'ticked_count']),
  ];
}

// Long writing is deleted first, so that its pages are used again and written once.
const isShort = note => writingLength(note.body) < 4000;

async function writeParts(sql, notes, parts, {now, unaffected = []} = {}) {
  await updateRows(sql, 'notes', notes.map(noteRow), unaffected);
  for (const {table, rowsFor} of tablesOf(parts)) {
    const rows = notes.flatMap(note => rowsFor(note, now));
    if (table === 'note_bodies' && notes.every(isShort)) {
      await upsertRows(sql, table, rows, 'note_id');
    } else {
      await sql`DELETE FROM ${raw(table)} WHERE note_id IN ${oneOf(idsOf(notes))}`;
      await insertRows(sql, table, rows);
    }
  }
}

/** Writes stored notes again, with the parts of them that are named. */
export function updateNotes(sql, notes, parts, now) {
  notes.forEach(note =>
    checkChanges('note', pick(note, [...COLUMNS, ...parts])),
  );
  notes.forEach(checkFitsInBackup);
  return writeParts(sql, notes, parts, {
    now,
    unaffected: columnsUnaffected(notes, parts),
  });
}

/** Works out labels, excerpts, sort keys and the search index again. */
export async function refreshDerived(sql, report) {
  const all = idsOf(await sql`SELECT id FROM notes`);
  await emptyIndex(sql);
  await indexByDate(sql, index =>
    inBatches(
      all,
      async ids => {
        const notes = await readNotes(sql, ids);
        await writeParts(sql, notes, ['values', 'tags']);
        await index(notes);
      },
      report,
    ),
  );
}
