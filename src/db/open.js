import {Refusal} from '../rules/refusal';
import {ignore} from '../utils/tasks';
import firstSchema from './migrations/1_first_schema';
import {createQueue} from './queue';
import {raw} from './statements';
import {prepareTrigrams} from './trigrams';

// Released migrations never change. Add the next one at the end.
const MIGRATIONS = [firstSchema];

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'temp_store = MEMORY',
  'cache_size = -32000',
  'journal_size_limit = 8000000',
];

async function migrate(db) {
  const [{user_version: stored}] = await db.read(
    sql => sql`PRAGMA user_version`,
  );
  if (stored > MIGRATIONS.length) {
    throw new Refusal(
      'They were saved by a newer version of Sheaf. Update the app to open them.',
    );
  }
  for (let version = stored + 1; version <= MIGRATIONS.length; version++) {
    await db.write(async sql => {
      for (const statement of MIGRATIONS[version - 1]) {
        await sql`${raw(statement)}`;
      }
      await sql`PRAGMA user_version = ${raw(version)}`;
    });
  }
}

export async function openDatabase(sqlite) {
  const db = createQueue(await sqlite.open());
  try {
    for (const pragma of PRAGMAS) {
      await db.read(sql => sql`PRAGMA ${raw(pragma)}`);
    }
    await migrate(db);
    db.has_trigrams = await prepareTrigrams(db);
    return db;
  } catch (error) {
    await db.close().catch(ignore);
    throw error;
  }
}
