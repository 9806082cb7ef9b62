// Keeps the folded text that search reads in step with the stored notes. A change only
// marks a note's `seq` as stale, so that typing does not pay for folding.
import {labelOf} from '../rules/notes';
import {salvageNote} from '../rules/salvage';
import {indexEntry} from '../rules/search';
import {SEQUENCE_GAP, planSequenceNumbers} from '../rules/sequence_numbers';
import {byId, idsOf} from '../utils/lists';
import {inBatches} from './batches';
import {withCurrentLinkLabels} from './note_links';
import {readNotes} from './note_reads';
import {clause, insertRows, oneOf, raw} from './statements';
import {indexNewestOfBacklog, withFtsRestarted} from './fts_tables';

const LIVE_FOLDER = raw('iif(n.deleted_at IS NULL, n.folder_id, NULL)');
const TABLES = Object.entries({search_titles: 'title', search_texts: 'text'});

const entriesOf = async (sql, notes) =>
  (await withCurrentLinkLabels(sql, notes)).map((note, at) => ({
    id: note.id,
    ...indexEntry(note, labelOf(notes[at])),
  }));

/** Replaces the stale texts with those that `insert()` adds. */
async function replaceStale(sql, insert) {
  for (const [table] of TABLES) {
    await sql`DELETE FROM ${raw(table)} WHERE seq IN search_stale`;
  }
  await insert();
  await sql`DELETE FROM search_stale`;
}

export async function foldStaleTexts(sql) {
  const stale =
    await sql`SELECT seq, note_id AS id FROM search_stale LEFT JOIN search_notes USING (seq)`;
  async function foldSome(places) {
    // One damaged note must not stop the others from being found.
    const notes = (await readNotes(sql, idsOf(places))).map(salvageNote);
    const entries = await entriesOf(sql, notes);
    const placeOf = byId(places);
    for (const [table, part] of TABLES) {
      await insertRows(
        sql,
        table,
        entries.map(it => ({
          seq: placeOf.get(it.id).seq,
          folded_text: it[part],
        })),
      );
    }
  }
  if (stale.length > 0) {
    await replaceStale(sql, () =>
      inBatches(
        stale.filter(it => it.id),
        foldSome,
      ),
    );
  }
}

const markAmong = (sql, ids) =>
  sql`INSERT OR IGNORE INTO search_stale SELECT seq FROM search_notes WHERE note_id IN ${ids}`;

/** These notes keep their place in the order. */
export const markStale = (sql, ids) => markAmong(sql, oneOf(ids));

export const moveToNewest = (sql, id) => sql`UPDATE search_notes
  SET seq = (SELECT max(seq) FROM search_notes) + ${raw(SEQUENCE_GAP)} WHERE note_id = ${id}`;

/** As `moveToNewest`, for several notes or for new ones. */
export const markNewest = (sql, ids) => sql`
  INSERT INTO search_notes (seq, note_id, folder_id)
  SELECT (SELECT coalesce(max(seq), 0) FROM search_notes) + ${raw(SEQUENCE_GAP)} * (key + 1),
    n.id, ${LIVE_FOLDER} FROM json_each(${ids}) CROSS JOIN notes n WHERE n.id = value
  ON CONFLICT (note_id) DO UPDATE SET seq = excluded.seq`;

/** A checklist is found by the present name of each note that it links to. */
const markLinking = (sql, targets) =>
  markAmong(
    sql,
    clause`(SELECT note_id FROM note_links WHERE target_id IN ${targets})`,
  );

export async function markLinksTo(sql, before, after) {
  if (labelOf(before) !== labelOf(after)) {
    await markLinking(sql, oneOf([after.id]));
  }
}

/** Gives the notes in `unranked` their places among the rest, by `updated_at`. */
async function rankByDate(sql) {
  await foldStaleTexts(sql);
  await sql`DELETE FROM search_notes WHERE note_id IN (SELECT id FROM unranked)`;
  await sql`CREATE TEMP TABLE by_date AS
    SELECT n.id, s.seq, ${LIVE_FOLDER} AS folder_id
    FROM notes n LEFT JOIN search_notes s ON s.note_id = n.id
    ORDER BY n.updated_at, s.seq, n.id`;
  const [{total, places}] = await sql`SELECT count(*) AS total,
    json_group_array(json_array(rowid, seq)) FILTER (WHERE seq IS NOT NULL) AS places
    FROM by_date`;
  await sql`CREATE TEMP TABLE numbered AS
    SELECT d.id, folder_id, d.seq AS old_seq,
      (value ->> 'start') + (d.rowid - (value ->> 'first')) * (value ->> 'step') AS seq
    FROM json_each(${planSequenceNumbers(places, total)})
    CROSS JOIN by_date d ON d.rowid BETWEEN value ->> 'first' AND value ->> 'last'`;
  // Where there was no room, the neighbours get new numbers too.
  await sql`INSERT INTO unranked SELECT id, a.folded_text, b.folded_text FROM numbered
    CROSS JOIN search_titles a ON a.seq = old_seq CROSS JOIN search_texts b ON b.seq = old_seq`;
  await sql`DELETE FROM search_notes WHERE seq IN (SELECT old_seq FROM numbered)`;
  await sql`INSERT INTO search_notes (seq, note_id, folder_id) SELECT seq, id, folder_id FROM numbered`;
  await replaceStale(sql, async () => {
    for (const [table, part] of TABLES) {
      await sql`INSERT INTO ${raw(table)} SELECT seq, ${raw(part)} FROM numbered CROSS JOIN unranked USING (id)`;
    }
  });
  await sql`DROP TABLE by_date`;
  await sql`DROP TABLE numbered`;
}

/** Indexes the stored notes that `supply` hands to its callback, each in its place by date. */
export async function indexByDate(sql, supply) {
  // Not TEMP, since that would hold all of their text in memory.
  await sql`CREATE TABLE unranked (id TEXT PRIMARY KEY, title TEXT, text TEXT)`;
  await supply(async notes =>
    insertRows(sql, 'unranked', await entriesOf(sql, notes)),
  );
  await rankByDate(sql);
  await markLinking(sql, raw('(SELECT id FROM unranked)'));
  await foldStaleTexts(sql);
  await sql`DROP TABLE unranked`;
}

export async function indexMissingNotes(sql, report) {
  const missing =
    await sql`SELECT id FROM notes WHERE id NOT IN (SELECT note_id FROM search_notes)`;
  await indexByDate(sql, index =>
    inBatches(
      idsOf(missing),
      async ids => index(await readNotes(sql, ids)),
      report,
    ),
  );
}

export const emptyIndex = sql =>
  withFtsRestarted(sql, async () => {
    for (const table of ['notes', 'stale', 'titles', 'texts']) {
      await sql`DELETE FROM ${raw(`search_${table}`)}`;
    }
  });

export async function readArrears(sql) {
  const [arrears] =
    await sql`SELECT EXISTS (SELECT 1 FROM search_stale) AS has_stale,
    EXISTS (SELECT 1 FROM search_backlog) AS has_backlog`;
  return arrears;
}

export const isBehind = async sql =>
  Object.values(await readArrears(sql)).some(Boolean);

/** Does a small part of the indexing that is waiting. */
export async function catchUp(sql) {
  await foldStaleTexts(sql);
  if ((await readArrears(sql)).has_backlog) {
    await indexNewestOfBacklog(sql);
  }
}
