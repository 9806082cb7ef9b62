// Reads a backup that is open as a temporary database, beside the library.
import {salvageNote} from '../rules/salvage';
import {isValid, propertiesOf} from '../rules/schemas/records';
import {byId, groupBy, idsOf} from '../utils/lists';
import {readFolders} from './folders';
import {readNotes} from './note_reads';
import {allOf, clause, oneOf, raw} from './statements';
import {holds} from './fts_queries';

const STATES = ['missing', 'different', 'same'];

/** From the library. It stays one string, so JavaScript never walks it. */
export async function readNoteDates(sql) {
  const [{dates}] = await sql`SELECT json_group_object(id, updated_at) AS dates
    FROM notes WHERE deleted_at IS NULL`;
  return dates;
}

/** Works out which of the backup's notes the library lacks, or has changed. */
export async function compareWithLibrary(sql, dates) {
  await sql`DROP TABLE IF EXISTS compared`;
  await sql`CREATE TABLE compared (id TEXT PRIMARY KEY, state INTEGER, updated_at INTEGER)`;
  await sql`INSERT INTO compared SELECT id, 0, updated_at FROM notes WHERE deleted_at IS NULL`;
  await sql`UPDATE compared SET state = 1 + (updated_at = value)
    FROM json_each(${dates}) WHERE compared.id = key`;
  await sql`CREATE INDEX compared_in_order ON compared (state, updated_at DESC, id)`;
}

export const markSame = (sql, ids) =>
  sql`UPDATE compared SET state = 2 WHERE id IN ${oneOf(ids)}`;

const matching = words =>
  words.length === 0
    ? raw('1')
    : clause`c.id IN (SELECT note_id FROM search_texts JOIN search_notes USING (seq)
        WHERE ${allOf(words.map(word => holds('folded_text', word)))})`;

/** Missing notes first, then different ones, then the rest. */
export async function readComparedPage(sql, words, offset, limit) {
  const rows = await sql`
    SELECT c.id, c.state, n.label, f.name AS folder_name
    FROM compared c CROSS JOIN notes n ON n.id = c.id CROSS JOIN folders f ON f.id = n.folder_id
    WHERE ${matching(words)} ORDER BY c.state, c.updated_at DESC, c.id
    LIMIT ${limit} OFFSET ${offset}`;
  return rows.map(row => ({...row, state: STATES[row.state]}));
}

export const readComparedIds = async (sql, words, state) =>
  idsOf(
    await sql`SELECT id FROM compared c WHERE state = ${STATES.indexOf(state)} AND ${matching(words)}`,
  );

/** Whole notes, each with its sound `versions` and its `folder`. */
export async function readNotesToBringBack(sql, ids) {
  const folders = byId(await readFolders(sql));
  const versions = groupBy(
    await sql`SELECT ${raw(propertiesOf('version').join())} FROM versions
      WHERE note_id IN ${oneOf(ids)} ORDER BY seq`,
    version => version.note_id,
  );
  return (await readNotes(sql, ids)).map(note => ({
    note: salvageNote(note),
    folder: folders.get(note.folder_id),
    versions: (versions.get(note.id) ?? []).filter(it =>
      isValid('version', it),
    ),
  }));
}
