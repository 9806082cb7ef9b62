import {Refusal} from '../rules/refusal';
import {unique} from '../utils/lists';
import firstSchema from './migrations/1_first_schema';
import secondSchema from './migrations/2_second_schema';
import {raw} from './statements';
import {upgradeVersions} from './versions';

/**
 * Each is a list of SQL statements and of functions, `(sql, report)`. Released
 * migrations never change. Add the next one at the end.
 */
export const MIGRATIONS = [firstSchema, secondSchema];

export async function readSchemaVersion(sql) {
  const [{user_version}] = await sql`PRAGMA user_version`;
  if (user_version > MIGRATIONS.length) {
    throw new Refusal(
      'They were saved by a newer version of Sheaf. Update the app to open them.',
    );
  }
  return user_version;
}

/** Functions use today's code, so they run once the tables have today's shape. */
export async function migrate(sql, from, report) {
  const steps = MIGRATIONS.slice(from).flat();
  for (const statement of steps.filter(it => typeof it === 'string')) {
    await sql`${raw(statement)}`;
  }
  if (from > 0) {
    await upgradeVersions(sql, from);
    const functions = unique(steps.filter(it => typeof it === 'function'));
    for (const [index, run] of functions.entries()) {
      await run(sql, fraction => report((index + fraction) / functions.length));
    }
  }
  await sql`PRAGMA user_version = ${raw(MIGRATIONS.length)}`;
}
