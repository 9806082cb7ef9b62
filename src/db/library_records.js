// Reads the whole library, a page at a time. SQLite writes each record as JSON.
import {RECORD_SEPARATOR} from '../rules/backup_format';
import {labelOf} from '../rules/notes';
import {salvageNote} from '../rules/salvage';
import {isValid, propertiesOf} from '../rules/schemas/records';
import {chunkByBytes} from '../utils/lists';
import {BATCH_SIZE, inPages} from './batches';
import {decodeRows, jsonObject} from './columns';
import {NOTE, WHOLE_NOTES} from './note_reads';
import {clause, raw} from './statements';

const BYTES_AT_ONCE = 256 * 1024;
const BYTES_BESIDES_BODY = 1024;
const STRUCTURE = {
  folder: 'folders',
  field: 'fields',
  template: 'templates',
  settings: 'settings',
};

const lineOf = (kind, object = jsonObject(propertiesOf(kind))) =>
  raw(`'{"${kind}":' || ${object} || '}'`);

async function readLines(sql, line, from) {
  const [{text}] =
    await sql`SELECT group_concat(${line}, ${RECORD_SEPARATOR}) AS text FROM ${from}`;
  return text;
}

/** The next notes, each followed by its versions. A `key` is an id or a version's `seq`. */
async function readEntries(sql, afterId) {
  const [{entries}] = await sql`
    WITH page AS (SELECT note_id, octet_length(body) + ${BYTES_BESIDES_BODY} AS bytes
      FROM note_bodies WHERE note_id > ${afterId} ORDER BY note_id LIMIT ${BATCH_SIZE})
    SELECT json_group_array(json_array(note_id, seq, bytes) ORDER BY note_id, seq) AS entries FROM (
      SELECT note_id, NULL AS seq, bytes FROM page
      UNION ALL SELECT note_id, seq, octet_length(content) FROM page CROSS JOIN versions USING (note_id))`;
  return JSON.parse(entries).map(([id, seq, bytes]) => ({
    id,
    key: seq ?? id,
    bytes,
  }));
}

const ENTRY_LINE = clause`iif(entry.type = 'text',
  (SELECT ${lineOf('note', NOTE)} FROM ${WHOLE_NOTES} WHERE n.id = entry.value),
  (SELECT ${lineOf('version')} FROM versions WHERE seq = entry.value))`;

/**
 * Gives `onPage` the lines of a backup's data, with the fraction done so far. Other
 * reads go on meanwhile; the caller sees to it that nothing is written.
 */
export async function readAllLines(db, onPage) {
  for (const [kind, table] of Object.entries(STRUCTURE)) {
    const text = await db.read(sql =>
      readLines(sql, lineOf(kind), raw(`(SELECT * FROM ${table} ORDER BY id)`)),
    );
    await (text && onPage(text, 0));
  }
  const [{total}] = await db.read(
    sql => sql`SELECT count(*) AS total FROM notes`,
  );
  let done = 0;
  await inPages(
    last => db.read(sql => readEntries(sql, last?.id ?? '')),
    async entries => {
      for (const some of chunkByBytes(entries, BYTES_AT_ONCE)) {
        const from = clause`json_each(${some.map(it => it.key)}) entry`;
        await onPage(
          await db.read(sql => readLines(sql, ENTRY_LINE, from)),
          done / total,
        );
      }
      done += BATCH_SIZE;
    },
  );
}

export async function countRecords(sql) {
  const counts = [...Object.values(STRUCTURE), 'notes', 'versions'].map(
    table => `(SELECT count(*) FROM ${table})`,
  );
  const [{count}] = await sql`SELECT ${raw(counts.join(' + '))} AS count`;
  return count;
}

function decodeLine(line) {
  const [[kind, record]] = Object.entries(line);
  decodeRows(record.checklists ?? []);
  return [kind, decodeRows([record])[0]];
}

/** As `readAllLines`, with each page as a list of `[kind, record]`. */
export const readAllRecords = (db, onBatch) =>
  readAllLines(db, (text, fraction) =>
    onBatch(JSON.parse(`[${text}]`).map(decodeLine), fraction),
  );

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
