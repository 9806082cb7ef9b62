// Keeps the folded text that search reads in step with the stored notes.
import {labelOf} from '../rules/notes';
import {indexEntry} from '../rules/search';
import {SEQUENCE_GAP, planSequenceNumbers} from '../rules/sequence_numbers';
import {byId, idsOf} from '../utils/lists';
import {inBatches} from './batches';
import {withCurrentLinkLabels} from './note_links';
import {readNotes} from './note_reads';
import {insertRows, oneOf, raw} from './statements';
import {withTrigramsRebuilt} from './trigrams';

const LIVE_FOLDER = raw('iif(n.deleted_at IS NULL, n.folder_id, NULL)');
const TABLES = Object.entries({search_titles: 'title', search_texts: 'text'});

const entriesOf = async (sql, notes) =>
  (await withCurrentLinkLabels(sql, notes)).map(note => ({
    id: note.id,
    ...indexEntry(note),
  }));

/** `places` has each note's `id` and `seq`. */
async function insertTexts(sql, notes, places) {
  const entries = byId(await entriesOf(sql, notes));
  for (const [table, part] of TABLES) {
    await insertRows(
      sql,
      table,
      places.map(({id, seq}) => ({seq, folded_text: entries.get(id)[part]})),
    );
  }
}

/** Folds the text of these notes again, leaving their place in the order. */
export async function indexInPlace(sql, notes) {
  const places =
    await sql`SELECT note_id AS id, seq FROM search_notes WHERE note_id IN ${oneOf(idsOf(notes))}`;
  // Both go before either comes back, or the trigrams of the second would stay behind.
  for (const [table] of TABLES) {
    await sql`DELETE FROM ${raw(table)} WHERE seq IN ${oneOf(places.map(it => it.seq))}`;
  }
  await insertTexts(sql, notes, places);
}

export const indexAgain = (sql, ids, report) =>
  inBatches(
    ids,
    async some => indexInPlace(sql, await readNotes(sql, some)),
    report,
  );

export async function indexAsNewest(sql, notes) {
  const ids = oneOf(idsOf(notes));
  await sql`DELETE FROM search_notes WHERE note_id IN ${ids}`;
  const [{last}] =
    await sql`SELECT coalesce(max(seq), 0) AS last FROM search_notes`;
  const places = notes.map(({id}, at) => ({
    id,
    seq: last + SEQUENCE_GAP * (at + 1),
  }));
  await insertRows(
    sql,
    'search_notes',
    notes.map((note, at) => ({
      seq: places[at].seq,
      note_id: note.id,
      folder_id: note.deleted_at === null ? note.folder_id : null,
    })),
  );
  await insertTexts(sql, notes, places);
}

/** A checklist is found by the present name of each note that it links to. */
const indexLinking = async (sql, targets) =>
  indexAgain(
    sql,
    idsOf(
      await sql`SELECT DISTINCT note_id AS id FROM note_links WHERE target_id IN ${targets}`,
    ),
  );

export async function indexLinksTo(sql, before, after) {
  if (labelOf(before) !== labelOf(after)) {
    await indexLinking(sql, oneOf([after.id]));
  }
}

/** Gives the notes in `unranked` their places among the rest, by `updated_at`. */
async function rankByDate(sql) {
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
  for (const [table, part] of TABLES) {
    await sql`INSERT INTO ${raw(table)} SELECT seq, ${raw(part)} FROM numbered CROSS JOIN unranked USING (id)`;
  }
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
  await indexLinking(sql, raw('(SELECT id FROM unranked)'));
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
  withTrigramsRebuilt(sql, () => sql`DELETE FROM search_notes`);
