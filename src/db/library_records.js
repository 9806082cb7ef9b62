// The whole library as a stream of `[kind, record]`, out to a backup and back.
import {labelOf} from '../rules/notes';
import {salvageNote} from '../rules/salvage';
import {isValid, propertiesOf} from '../rules/schemas/records';
import {byId, chunkByBytes, groupBy, idsOf, pick} from '../utils/lists';
import {noop} from '../utils/tasks';
import {BATCH_SIZE, inPages} from './batches';
import {upsertFields} from './fields';
import {insertFolders} from './folders';
import {addNotes, readNotes} from './notes';
import {readSettings, updateSettings} from './settings';
import {oneOf, raw} from './statements';
import {writeTemplates} from './templates';
import {withTrigramsRebuilt} from './trigrams';
import {addVersions, readVersions} from './versions';

const BYTES_AT_ONCE = 256 * 1024;
const BYTES_BESIDES_BODY = 1024;

const tagged = (kind, records) => records.map(record => [kind, record]);

async function readStructure(sql) {
  const readAll = async kind =>
    tagged(
      kind,
      await sql`SELECT ${raw(propertiesOf(kind).join())} FROM ${raw(`${kind}s`)} ORDER BY id`,
    );

  return [
    ...(await readAll('folder')),
    ...(await readAll('field')),
    ...(await readAll('template')),
    ['settings', pick(await readSettings(sql), propertiesOf('settings'))],
  ];
}

/** Each note's id and size, followed by those of its versions. */
async function withVersionSizes(sql, notes) {
  const versions = groupBy(
    await sql`SELECT seq, note_id, octet_length(content) AS bytes FROM versions
      WHERE note_id IN ${oneOf(idsOf(notes))} ORDER BY note_id, seq`,
    version => version.note_id,
  );
  return notes.flatMap(note => [note, ...(versions.get(note.id) ?? [])]);
}

async function readEntries(sql, entries) {
  const notes = byId(await readNotes(sql, idsOf(entries).filter(Boolean)));
  const seqs = entries.map(entry => entry.seq).filter(Boolean);
  const versions = new Map(
    (await readVersions(sql, seqs)).map(({seq, ...version}) => [seq, version]),
  );
  return entries.map(({id, seq}) =>
    id ? ['note', notes.get(id)] : ['version', versions.get(seq)],
  );
}

/**
 * Gives `onBatch` every record, a few at a time, with the fraction done so far. Other
 * reads go on meanwhile; the caller sees to it that nothing is written.
 */
export async function readAllRecords(db, onBatch) {
  const [{total}] = await db.read(
    sql => sql`SELECT count(*) AS total FROM notes`,
  );
  let done = 0;
  await onBatch(await db.read(readStructure), 0);
  await inPages(
    last =>
      db.read(
        sql => sql`
          SELECT note_id AS id, octet_length(body) + ${BYTES_BESIDES_BODY} AS bytes
          FROM note_bodies WHERE note_id > ${last?.id ?? ''}
          ORDER BY note_id LIMIT ${BATCH_SIZE}`,
      ),
    async notes => {
      const entries = await db.read(sql => withVersionSizes(sql, notes));
      for (const some of chunkByBytes(entries, BYTES_AT_ONCE)) {
        await onBatch(
          await db.read(sql => readEntries(sql, some)),
          done / total,
        );
      }
      done += notes.length;
    },
  );
}

/** As `readAllRecords`, less what is damaged. `onDamage` gets each such note's label. */
export function readSoundRecords(db, onBatch, onDamage) {
  let note = null;
  function sound([kind, record]) {
    const isSound = isValid(kind, record);
    if (kind === 'note') {
      note = isSound ? record : salvageNote(record);
    } else if (kind !== 'version') {
      return [[kind, record]];
    }
    if (!isSound) {
      onDamage(labelOf(note));
    }
    return kind === 'note'
      ? [[kind, note]]
      : [[kind, record]].filter(() => isSound);
  }
  return readAllRecords(db, (records, fraction) =>
    onBatch(records.flatMap(sound), fraction),
  );
}

// In the order in which rows may refer to each other.
const WRITERS = {
  folder: insertFolders,
  field: upsertFields,
  template: writeTemplates,
  settings: (sql, [settings]) => updateSettings(sql, settings),
  note: (sql, notes, addBatch) => addBatch(notes),
  version: addVersions,
};

async function writeRecords(sql, records, now, addBatch) {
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
      await write(sql, byKind.get(kind), addBatch);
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

/** Replaces the library with the records that `readBatches` hands to its callback. */
export async function replaceAllRecords(sql, readBatches, now, report = noop) {
  const supplyNotes = addBatch =>
    readBatches((records, fraction) => {
      report(0.7 * fraction);
      return writeRecords(sql, records, now, addBatch);
    });
  async function replace() {
    for (const table of [
      'move_batches',
      'notes',
      'fields',
      'folders',
      'templates',
    ]) {
      await sql`DELETE FROM ${raw(table)}`;
    }
    await addNotes(sql, supplyNotes, now, {
      report: fraction => report(0.7 + 0.2 * fraction),
      from_backup: true,
    });
  }
  // In this order, the indexes fill the pages that building the trigrams has freed.
  await withIndexesRebuilt(sql, () => withTrigramsRebuilt(sql, replace));
}

export async function countNotesChangedSince(sql, moment) {
  const [{count}] = await sql`
    SELECT count(*) AS count FROM folders f CROSS JOIN notes n ON n.folder_id = f.id
    WHERE n.deleted_at IS NULL AND n.pinned IN (0, 1) AND n.updated_at > ${moment}`;
  return count;
}
