// The FTS5 indexes. They only speed a search, so the app works the same where SQLite
// was built without them.
//
// Texts are indexed by whole word. Titles, and the list of every word in use, are
// indexed by trigram, which finds a part of a word. A rowid is the negated `seq`,
// since FTS5 is much quicker forwards than backwards.
import {TRIGRAM_PADDING} from '../rules/search';
import {gramsIn, wordsIn} from '../rules/search_terms';
import {chunkByBytes, unique} from '../utils/lists';
import {insertRows, raw} from './statements';

const BYTES_AT_ONCE = 128 * 1024;
const NOTES_AT_ONCE = 500;
const BY_TRIGRAM = 'trigram case_sensitive 1';
const TOKENIZERS = {
  search_titles: BY_TRIGRAM,
  search_texts: 'ascii',
  search_words: BY_TRIGRAM,
};
const TABLES = Object.keys(TOKENIZERS);

const REMOVAL = [
  'DELETE FROM search_backlog',
  'DROP TABLE IF EXISTS search_words',
  'DROP TRIGGER IF EXISTS search_text_added',
  'DROP TRIGGER IF EXISTS search_text_removed',
];

const CREATION = [
  ...REMOVAL,
  'CREATE TABLE search_words (seq INTEGER PRIMARY KEY, folded_text TEXT NOT NULL UNIQUE) STRICT',
  ...TABLES.flatMap(table => [
    // Schema 1 called its indexes `grams`.
    ...['terms', 'grams', 'fts'].map(
      it => `DROP TABLE IF EXISTS ${table}_${it}`,
    ),
    `CREATE VIRTUAL TABLE ${table}_fts USING fts5(x, content='',
      contentless_delete=1, detail=none, tokenize='${TOKENIZERS[table]}')`,
    `CREATE VIRTUAL TABLE ${table}_terms USING fts5vocab(${table}_fts, row)`,
  ]),
  'INSERT INTO search_backlog SELECT seq FROM search_titles',
  // A text first joins a backlog, so that no import or restore waits for indexing.
  `CREATE TRIGGER search_text_added AFTER INSERT ON search_texts BEGIN
    INSERT INTO search_backlog VALUES (new.seq) ON CONFLICT DO NOTHING;
  END`,
  `CREATE TRIGGER search_text_removed AFTER DELETE ON search_texts
  WHEN old.seq NOT IN search_backlog BEGIN
    DELETE FROM search_titles_fts WHERE rowid = -old.seq;
    DELETE FROM search_texts_fts WHERE rowid = -old.seq;
  END`,
  `CREATE TRIGGER search_word_removed AFTER DELETE ON search_words BEGIN
    DELETE FROM search_words_fts WHERE rowid = -old.seq;
  END`,
];

async function run(sql, statements) {
  for (const statement of statements) {
    await sql`${raw(statement)}`;
  }
}

async function readState(sql) {
  const [state] = await sql`SELECT
    EXISTS (SELECT 1 FROM pragma_module_list WHERE name = 'fts5') AS available,
    EXISTS (SELECT 1 FROM sqlite_schema WHERE name = 'search_text_added') AS in_use`;
  return state;
}

/** Starts the indexes or stops keeping them, to suit this SQLite. Says if they are in use. */
export async function prepareFts(db) {
  const {available, in_use} = await db.read(readState);
  if (available !== in_use) {
    await db.write(sql => run(sql, available ? CREATION : REMOVAL));
  }
  return !!available;
}

/** For emptying the tables: starting the indexes again is quicker than deleting from them. */
export async function withFtsRestarted(sql, work) {
  await run(sql, REMOVAL);
  await work();
  if ((await readState(sql)).available) {
    await run(sql, CREATION);
  }
}

// FTS5 writes a new segment whenever a rowid is lower than the one before.
const indexTrigrams = (sql, table, which) => sql`
  INSERT INTO ${raw(`${table}_fts`)} (rowid, x)
  SELECT -seq, folded_text FROM ${raw(table)} WHERE ${raw(which)} ORDER BY seq DESC`;

async function addWords(sql, words) {
  const [{last}] =
    await sql`SELECT coalesce(max(seq), 0) AS last FROM search_words`;
  await sql`INSERT OR IGNORE INTO search_words (folded_text)
    SELECT value || ${TRIGRAM_PADDING} FROM json_each(${words})`;
  await indexTrigrams(sql, 'search_words', `seq > ${last}`);
}

export async function indexNewestOfBacklog(sql) {
  const [some] = chunkByBytes(
    await sql`SELECT seq, coalesce(octet_length(folded_text), 0) AS bytes
      FROM search_backlog LEFT JOIN search_texts USING (seq) ORDER BY seq DESC LIMIT ${NOTES_AT_ONCE}`,
    BYTES_AT_ONCE,
  );
  const which = `seq IN (SELECT seq FROM search_backlog WHERE seq >= ${some.at(-1).seq})`;
  const texts =
    await sql`SELECT seq, folded_text FROM search_texts WHERE ${raw(which)} ORDER BY seq DESC`;
  const words = texts.map(it => wordsIn(it.folded_text));
  await insertRows(
    sql,
    'search_texts_fts',
    texts.map(({seq, folded_text}, at) => ({
      rowid: -seq,
      x: words[at].concat(gramsIn(folded_text)).join(' '),
    })),
  );
  await addWords(sql, unique(words.flat()));
  await indexTrigrams(sql, 'search_titles', which);
  await sql`DELETE FROM search_backlog WHERE ${raw(which)}`;
}

const merging = table =>
  `INSERT INTO ${table}_fts (${table}_fts) VALUES ('optimize')`;

/** The indexes keep a deleted note's words until this is done. */
export async function forgetDeletedWords(sql) {
  await sql`UPDATE settings SET purged_count = 0`;
  if ((await readState(sql)).in_use) {
    await run(sql, ['search_titles', 'search_texts'].map(merging));
    // FTS5 cuts a very long word short, so only a query can find that one.
    await sql`DELETE FROM search_words
      WHERE folded_text NOT IN (SELECT term || ${TRIGRAM_PADDING} FROM search_texts_terms)
        AND NOT EXISTS (SELECT 1 FROM search_texts_fts('"' || folded_text || '"'))`;
    await run(sql, [merging('search_words')]);
  }
}
