import {isDamage} from '../rules/refusal';
import {isSame} from '../utils/compare';
import {pick} from '../utils/lists';
import {raw} from './statements';

// In the order in which rows may refer to each other.
export const TABLES = [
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

export const isOk = ([row]) => Object.values(row)[0] === 'ok';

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
