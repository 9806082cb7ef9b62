import {MIGRATIONS, migrate, readSchemaVersion} from './migrate';
import {createQueue} from './queue';
import {raw} from './statements';
import {prepareFts} from './fts_tables';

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

// VACUUM builds its copy in memory.
const LARGEST_COMPACTED = 150e6;

/** Gives back the pages that an upgrade has freed. A larger file just uses them again. */
async function compact(sql) {
  const [{bytes}] =
    await sql`SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size`;
  if (bytes <= LARGEST_COMPACTED) {
    await sql`VACUUM`;
  }
}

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
      await (version === 0
        ? upgrade()
        : whileUpgrading(report =>
            upgrade(report).then(() =>
              db.read(compact).catch(log.recorder('Compacting the database')),
            ),
          ));
    }
    db.has_fts = await prepareFts(db);
    return db;
  } catch (error) {
    await db.close().catch(log.recorder('Closing the database'));
    throw error;
  }
}
