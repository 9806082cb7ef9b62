import {MIGRATIONS, migrate, readSchemaVersion} from './migrate';
import {createQueue} from './queue';
import {raw} from './statements';
import {prepareTrigrams} from './trigrams';

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'checkpoint_fullfsync = ON',
  'secure_delete = ON',
  'foreign_keys = ON',
  'temp_store = MEMORY',
  'cache_size = -32000',
  'journal_size_limit = 8000000',
];

/** `whileUpgrading(work)` runs the migration of an older library, `work(report)`. */
export async function openDatabase({sqlite, log}, whileUpgrading) {
  const db = createQueue(await sqlite.open(), log);
  try {
    for (const pragma of PRAGMAS) {
      await db.read(sql => sql`PRAGMA ${raw(pragma)}`);
    }
    const version = await db.read(readSchemaVersion);
    const upgrade = report => db.write(sql => migrate(sql, version, report));
    if (version < MIGRATIONS.length) {
      await (version === 0 ? upgrade() : whileUpgrading(upgrade));
    }
    db.has_trigrams = await prepareTrigrams(db);
    return db;
  } catch (error) {
    await db.close().catch(log.recorder('Closing the database'));
    throw error;
  }
}
