// A snapshot is a SQLite file that holds the library's tables without their
// indexes. SQLite copies and checks it, so no note passes through JavaScript.
import {noop} from '../utils/tasks';
import {MIGRATIONS, migrate} from './migrate';
import {createQueue} from './queue';
import {TABLES, examine, isOk} from './soundness';
import {raw} from './statements';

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
