// An FTS5 index of trigrams over each table of folded text. It only speeds a
// search, so the app works the same where SQLite was built without it.
// A text first joins a backlog, so that no save, import or restore waits for indexing.
// Its rowid is the negated `seq`, since FTS5 is much quicker forwards than backwards.
import {unique} from '../utils/lists';
import {clause, raw} from './statements';

const TABLES = ['search_titles', 'search_texts'];
const INDEXED_AT_ONCE = 250;
const MOST_TRIGRAMS = 8;
const MOST_COMPLETIONS = 200;
const SAMPLE = 100;
const COMMON_IN_SAMPLE = 3;

const removal = table => [
  `DROP TRIGGER IF EXISTS ${table}_added`,
  `DROP TRIGGER IF EXISTS ${table}_removed`,
  'DELETE FROM search_backlog',
];

const optimising = table =>
  `INSERT INTO ${table}_grams (${table}_grams) VALUES ('optimize')`;

const creation = table => [
  ...removal(table),
  `DROP TABLE IF EXISTS ${table}_terms`,
  `DROP TABLE IF EXISTS ${table}_grams`,
  `CREATE VIRTUAL TABLE ${table}_grams USING fts5(x, content='',
    contentless_delete=1, detail=none, tokenize='trigram case_sensitive 1')`,
  `CREATE VIRTUAL TABLE ${table}_terms USING fts5vocab(${table}_grams, row)`,
  'INSERT INTO search_backlog SELECT seq FROM search_notes',
  `CREATE TRIGGER ${table}_added AFTER INSERT ON ${table} BEGIN
    INSERT OR IGNORE INTO search_backlog VALUES (new.seq);
  END`,
  `CREATE TRIGGER ${table}_removed AFTER DELETE ON ${table}
    WHEN old.seq NOT IN search_backlog BEGIN
    DELETE FROM ${table}_grams WHERE rowid = -old.seq;
  END`,
];

async function run(sql, statementsFor) {
  for (const statement of TABLES.flatMap(statementsFor)) {
    await sql`${raw(statement)}`;
  }
}

async function readState(sql) {
  const [state] = await sql`SELECT
    EXISTS (SELECT 1 FROM pragma_module_list WHERE name = 'fts5') AS available,
    EXISTS (SELECT 1 FROM sqlite_schema WHERE name = 'search_texts_added') AS in_use`;
  return state;
}

/** Builds the index or stops keeping it, to suit this SQLite. Says if it is in use. */
export async function prepareTrigrams(db) {
  const {available, in_use} = await db.read(readState);
  if (available !== in_use) {
    await db.write(sql => run(sql, available ? creation : removal));
  }
  return !!available;
}

/** For emptying the tables: starting the index again is quicker than deleting from it. */
export async function withTrigramsRebuilt(sql, work) {
  await run(sql, removal);
  await work();
  if ((await readState(sql)).available) {
    await run(sql, creation);
  }
}

export const hasBacklog = async sql =>
  (await sql`SELECT 1 FROM search_backlog LIMIT 1`).length > 0;

/** Indexes the newest part of the backlog, and says whether any remains. */
export async function indexSomeBacklog(sql) {
  const some = raw(
    `(SELECT seq FROM search_backlog ORDER BY seq DESC LIMIT ${INDEXED_AT_ONCE})`,
  );
  for (const table of TABLES) {
    // FTS5 writes a new segment whenever a rowid is lower than the last.
    await sql`INSERT INTO ${raw(`${table}_grams`)} (rowid, x)
      SELECT -seq, folded_text FROM ${raw(table)} WHERE seq IN ${some} ORDER BY seq DESC`;
  }
  await sql`DELETE FROM search_backlog WHERE seq IN ${some}`;
  return hasBacklog(sql);
}

/** The condition that a column of folded text holds a word, letter for letter. */
export const holds = (column, word) =>
  clause`${raw(column)} GLOB ${`*${word.replace(/[*?[]/g, '[$&]')}*`}`;

const quoted = term => `"${term.replaceAll('"', '""')}"`;

/** The trigrams that start with a short word, or null if it is too common to help. */
async function completionsOf(sql, table, word) {
  const [{hits}] = await sql`SELECT count(*) AS hits FROM (
    SELECT 1 FROM (SELECT folded_text FROM ${raw(table)} ORDER BY seq DESC LIMIT ${SAMPLE})
    WHERE ${holds('folded_text', word)} LIMIT ${COMMON_IN_SAMPLE})`;
  if (hits === COMMON_IN_SAMPLE) {
    return null;
  }
  const rows = await sql`SELECT term FROM ${raw(`${table}_terms`)}
    WHERE term >= ${word} AND term <= ${`${word}\u{10ffff}\u{10ffff}`}
    LIMIT ${MOST_COMPLETIONS}`;
  return rows.length < MOST_COMPLETIONS ? rows.map(row => row.term) : null;
}

/** The index does not know where its trigrams are, so it proves only a word that is one. */
export const isProvenByTrigrams = word => [...word].length === 3;

export const NOWHERE = Symbol('no text holds these words');

/** An FTS5 query that every text with these words matches; '' if none helps. */
export async function trigramQuery(sql, table, words) {
  const terms = [];
  for (const word of words) {
    const letters = [...word];
    if (letters.length >= 3) {
      // Each trigram costs a walk of the index, and a few narrow enough.
      const all = letters
        .slice(2)
        .map((last, at) => letters[at] + letters[at + 1] + last);
      const step = Math.ceil(all.length / MOST_TRIGRAMS);
      terms.push(
        ...all
          .filter((it, at) => at % step === 0 || at === all.length - 1)
          .map(quoted),
      );
      continue;
    }
    const completions = await completionsOf(sql, table, word);
    if (completions?.length === 0) {
      return NOWHERE;
    }
    if (completions) {
      terms.push(`(${completions.map(quoted).join(' OR ')})`);
    }
  }
  return unique(terms).join(' AND ');
}

/** The index keeps a deleted note's trigrams until it is merged. */
export async function mergeTrigrams(sql) {
  if ((await readState(sql)).in_use) {
    await run(sql, table => [optimising(table)]);
  }
}
