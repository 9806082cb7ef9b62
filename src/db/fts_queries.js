// FTS5 queries that every text with certain words matches. A query is built as a list
// of groups of terms, and a text must have one term of each group.
import {gramsIn, wordsIn} from '../rules/search_terms';
import {unique} from '../utils/lists';
import {clause, raw} from './statements';

// Each term of a query costs a walk of the index, and a few narrow enough.
const MOST_GRAMS = 8;
const MOST_PARTS = 4;
const MOST_IN_A_GROUP = 200;
const MOST_IN_A_SECOND_GROUP = 40;
const SAMPLE = 100;
const COMMON_IN_SAMPLE = 3;
// FTS5 cuts a far longer word short, and could then take it for another.
const LONGEST_PROOF = 1000;

/** The condition that a column of folded text holds a word, letter for letter. */
export const holds = (column, word) =>
  clause`${raw(column)} GLOB ${`*${word.replace(/[*?[]/g, '[$&]')}*`}`;

const quoted = term => `"${term.replaceAll('"', '""')}"`;

export const matchesNothing = groups =>
  groups.some(terms => terms.length === 0);

export const asQuery = groups =>
  groups.map(terms => `(${terms.map(quoted).join(' OR ')})`).join(' AND ');

/** Each `term` that a query selects as one group, or no group if they are too many. */
async function groupOf(sql, terms) {
  const [{json}] =
    await sql`SELECT json_group_array(term) AS json FROM (${terms} LIMIT ${MOST_IN_A_GROUP})`;
  return [JSON.parse(json)].filter(group => group.length < MOST_IN_A_GROUP);
}

async function byTrigrams(sql, table, word) {
  const letters = [...word];
  if (letters.length >= 3) {
    const all = letters
      .slice(2)
      .map((last, at) => [letters[at] + letters[at + 1] + last]);
    const step = Math.ceil(all.length / MOST_GRAMS);
    return all.filter((it, at) => at % step === 0 || at === all.length - 1);
  }
  const [{hits}] = await sql`SELECT count(*) AS hits FROM (
    SELECT 1 FROM (SELECT folded_text FROM ${raw(table)} ORDER BY seq DESC LIMIT ${SAMPLE})
    WHERE ${holds('folded_text', word)} LIMIT ${COMMON_IN_SAMPLE})`;
  const completions = clause`SELECT term FROM ${raw(`${table}_terms`)}
    WHERE term >= ${word} AND term <= ${`${word}\u{10ffff}\u{10ffff}`}`;
  return hits === COMMON_IN_SAMPLE ? [] : groupOf(sql, completions);
}

/** One group of the whole words that hold a part of one, or none if they are too many. */
async function byWholeWords(sql, part, known) {
  const [, [wider] = []] =
    [...known].findLast(
      ([other, groups]) => part.includes(other) && groups.length > 0,
    ) ?? [];
  if (wider) {
    return [wider.filter(word => word.includes(part))];
  }
  const trigrams = await byTrigrams(sql, 'search_words', part);
  if (trigrams.length === 0 || matchesNothing(trigrams)) {
    return trigrams;
  }
  const words = clause`SELECT folded_text AS term
    FROM search_words_fts(${asQuery(trigrams)}) f CROSS JOIN search_words ON seq = -f.rowid
    WHERE ${holds('folded_text', part)}`;
  return groupOf(sql, words);
}

/**
 * For each table of folded text, the `groups` for some words, and which of the words a
 * match has `proven`. `known` keeps what is learnt, for as long as the index is unchanged.
 */
export const FTS_QUERIES = {
  async search_titles(sql, words) {
    const groups = [];
    for (const word of words) {
      groups.push(...(await byTrigrams(sql, 'search_titles', word)));
    }
    return {groups, proven: []};
  },

  async search_texts(sql, words, known) {
    const parts = unique(words.flatMap(wordsIn))
      .sort((a, b) => b.length - a.length)
      .slice(0, MOST_PARTS);
    for (const part of parts.filter(it => !known.has(it))) {
      known.set(part, await byWholeWords(sql, part, known));
    }
    const choices = parts
      .flatMap(part => known.get(part).map(terms => ({part, terms})))
      .sort((a, b) => a.terms.length - b.terms.length)
      .filter(
        ({terms}, at) => at === 0 || terms.length <= MOST_IN_A_SECOND_GROUP,
      );
    const grams = gramsIn(words.join(' ')).slice(0, MOST_GRAMS);
    return {
      groups: [...choices.map(it => it.terms), ...grams.map(gram => [gram])],
      proven: choices
        .filter(({terms}) => terms.every(term => term.length < LONGEST_PROOF))
        .map(it => it.part),
    };
  },
};
