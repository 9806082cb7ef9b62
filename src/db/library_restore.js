// Replaces the whole library with a stream of `[kind, record]`.
import {groupBy} from '../utils/lists';
import {noop} from '../utils/tasks';
import {upsertFields} from './fields';
import {insertFolders} from './folders';
import {addNotes} from './notes';
import {emptyIndex} from './search_index';
import {updateSettings} from './settings';
import {raw} from './statements';
import {writeTemplates} from './templates';
import {addVersions} from './versions';

// In the order in which rows may refer to each other.
const WRITERS = {
  folder: insertFolders,
  field: upsertFields,
  template: writeTemplates,
  settings: (sql, [settings]) => updateSettings(sql, settings),
  note: (sql, notes, {addBatch}) => addBatch(notes),
  version: addVersions,
};

async function writeRecords(sql, records, now, options) {
  const byKind = groupBy(
    records,
    ([kind]) => kind,
    // Whatever was in Trash starts its thirty days again.
    ([, record]) =>
      Number.isInteger(record.deleted_at)
        ? {...record, deleted_at: now}
        : record,
  );
  for (const [kind, write] of Object.entries(WRITERS)) {
    if (byKind.has(kind)) {
      await write(sql, byKind.get(kind), options);
    }
  }
}

/** Sorting once is quicker than putting each row in its place in a large index. */
async function withIndexesRebuilt(sql, work) {
  const indexes = await sql`SELECT name, sql AS creation FROM sqlite_schema
    WHERE type = 'index' AND sql IS NOT NULL AND tbl_name IN ('notes', 'field_values', 'note_tags')`;
  for (const {name} of indexes) {
    await sql`DROP INDEX ${raw(name)}`;
  }
  await work();
  for (const {creation} of indexes) {
    await sql`${raw(creation)}`;
  }
}

/**
 * Replaces the library with the records that `readRecords` hands to its callback. If
 * they `are_checked` already, that is not done again.
 */
export async function replaceAllRecords(
  sql,
  {readRecords, are_checked},
  now,
  report = noop,
) {
  const supplyNotes = addBatch =>
    readRecords((records, fraction) => {
      report(0.9 * fraction);
      return writeRecords(sql, records, now, {addBatch, are_checked});
    });
  await emptyIndex(sql);
  await withIndexesRebuilt(sql, async () => {
    for (const table of [
      'move_batches',
      'notes',
      'fields',
      'folders',
      'templates',
    ]) {
      await sql`DELETE FROM ${raw(table)}`;
    }
    await addNotes(sql, supplyNotes, now, {from_backup: true, are_checked});
  });
}
