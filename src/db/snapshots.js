// A snapshot is a SQLite file that holds the library's tables without their
// indexes. SQLite copies and checks it, so no note passes through JavaScript.
import {isDamage} from '../rules/refusal';
import {isSame} from '../utils/compare';
import {pick} from '../utils/lists';
import {noop} from '../utils/tasks';
import {MIGRATIONS, migrate} from './migrate';
import {createQueue} from './queue';
import {raw} from './statements';

// In the order in which rows may refer to each other.
const TABLES = [
  'folders',
  'fields',
  'templates',
  'settings',
  'notes',
  'note_bodies',
  'field_values',
  'checklists',
  'checklist_lines',
  'attachments',
  'reminders',
  'versions',
];

const MAIN = raw('main');

let attachedCount = 0;

async function withAttached(sql, path, work) {
  // A new name each time, so that a DETACH that failed blocks nothing.
  const schema = raw(`snapshot_${++attachedCount}`);
  await sql`ATTACH DATABASE ${path} AS ${schema}`;
  try {
    return await work(schema);
  } finally {
    await sql`DETACH DATABASE ${schema}`;
  }
}

const isOk = ([row]) => Object.values(row)[0] === 'ok';

async function readCounts(sql, schema) {
  const [counts] = await sql`SELECT
    (SELECT count(*) FROM ${schema}.folders WHERE deleted_at IS NULL) AS folders,
    (SELECT count(*) FROM ${schema}.notes WHERE deleted_at IS NULL) AS notes,
    (SELECT count(*) FROM ${schema}.notes WHERE deleted_at IS NOT NULL) AS trashed_notes,
    (SELECT count(*) FROM ${schema}.note_bodies) AS bodies,
    (SELECT count(*) FROM ${schema}.versions) AS versions`;
  return counts;
}

/** Whether the library's tables, and their indexes, are undamaged and agree. */
async function isSound(sql, copied) {
  for (const table of TABLES) {
    if (!isOk(await sql`PRAGMA main.integrity_check(${raw(table)})`)) {
      return false;
    }
  }
  return (
    copied.bodies === copied.notes + copied.trashed_notes &&
    isSame(copied, await readCounts(sql, MAIN))
  );
}

const COUNTS = ['folders', 'notes', 'trashed_notes', 'versions'];

/** The library's `counts`, and whether it `is_sound`, going by a copy of it or by itself. */
export async function examine(sql, schema = MAIN) {
  const counts = await readCounts(sql, schema);
  const is_sound = await isSound(sql, counts).catch(error =>
    isDamage(error) ? false : Promise.reject(error),
  );
  return {counts: pick(counts, COUNTS), is_sound};
}

/** Copies the library to a new file. Gives what `examine` does. */
export const writeSnapshot = (sql, path) =>
  withAttached(sql, path, async schema => {
    await sql`PRAGMA ${schema}.journal_mode = MEMORY`;
    for (const table of TABLES.map(raw)) {
      await sql`CREATE TABLE ${schema}.${table} AS SELECT * FROM main.${table} NOT INDEXED`;
    }
    if (!isOk(await sql`PRAGMA ${schema}.quick_check`)) {
      throw new Error('The snapshot did not pass its check');
    }
    return examine(sql, schema);
  });

/** Gives a temporary database once `fill(sql)` has filled it. Closing it deletes it. */
export async function openTemporary({sqlite, log}, fill) {
  const db = createQueue(await sqlite.openTemporary(), log);
  try {
    await db.read(async sql => {
      for (const pragma of [
        'journal_mode = MEMORY',
        'synchronous = OFF',
        'temp_store = MEMORY',
      ]) {
        await sql`PRAGMA ${raw(pragma)}`;
      }
      await fill(sql);
    });
    return db;
  } catch (error) {
    await db.close().catch(log.recorder('Closing a backup'));
    throw error;
  }
}

/** Fills an empty database from a snapshot of any format, and migrates it. */
export async function loadSnapshot(sql, path, format) {
  for (const statement of MIGRATIONS.slice(0, format)
    .flat()
    .filter(it => typeof it === 'string')) {
    await sql`${raw(statement)}`;
  }
  await sql`DELETE FROM settings`;
  await withAttached(sql, path, async schema => {
    for (const table of TABLES.map(raw)) {
      await sql`INSERT INTO main.${table} SELECT * FROM ${schema}.${table}`;
    }
  });
  await migrate(sql, format, noop);
}
