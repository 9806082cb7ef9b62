import {wordsBeyond} from '../rules/search';
import {groupBy, idsOf, sum} from '../utils/lists';
import {
  HAS_LIST,
  HAS_REMINDER,
  HAS_UNCHECKED,
  fewCandidates,
  hasTag,
  passing,
} from './note_filters';

import {allOf, clause, oneOf, raw} from './statements';
import {NOWHERE, holds, isProvenByTrigrams, trigramQuery} from './trigrams';

const NEWEST = Number.MAX_SAFE_INTEGER;
// Reading a part of the library this small beats sifting the whole index.
const SMALL_FRACTION = 0.02;

const sizeOf = folders => sum(folders.map(folder => folder.note_count));

/** Where to find the notes worth reading, newest first: `{from, where, order, earlierThan, also}`. */
async function chooseSource(sql, search, {table, words, folders}) {
  const notes = {
    from: raw('search_notes s'),
    earlierThan: seq => clause`s.seq < CAST(${seq} AS INTEGER)`,
    order: raw('s.seq DESC'),
  };
  const inFolders = oneOf(idsOf(folders));
  const candidates = search.earlier?.[table] ?? search.candidates;
  if (candidates?.length === 0) {
    return null;
  }
  if (candidates) {
    const where = clause`s.seq IN (
      SELECT seq FROM search_notes WHERE note_id IN ${oneOf(candidates)})`;
    return {...notes, where};
  }
  if (sizeOf(folders) < SMALL_FRACTION * sizeOf(search.all_folders)) {
    const where = clause`s.seq IN (
      SELECT seq FROM search_notes WHERE folder_id IN ${inFolders})`;
    return {...notes, where};
  }
  const query = search.has_trigrams && (await trigramQuery(sql, table, words));
  const backlog = search.has_backlog && {
    ...notes,
    where: raw('s.seq IN search_backlog'),
  };
  if (query === NOWHERE) {
    return backlog;
  }
  if (query) {
    return {
      also: backlog,
      proven: words.filter(isProvenByTrigrams),
      from: raw(
        `${table}_grams g CROSS JOIN search_notes s ON s.seq = -g.rowid`,
      ),
      earlierThan: seq => clause`g.rowid > -CAST(${seq} AS INTEGER)`,
      order: raw('g.rowid'),
      where: clause`${raw(`${table}_grams`)} MATCH ${query}`,
    };
  }
  return {
    ...notes,
    where: folders.length === 1 && clause`s.folder_id = ${folders[0].id}`,
  };
}

/** Notes of `folders` whose text in `table` holds `words`, newest first. */
function scan(sql, search, {source, ...pass}, before, limit) {
  const toRead = pass.words.filter(word => !source.proven?.includes(word));
  return sql`
    SELECT s.seq, s.note_id AS id FROM ${source.from}
    ${raw(toRead.length > 0 ? `CROSS JOIN ${pass.table} t ON t.seq = s.seq` : '')}
    WHERE ${allOf(
      source.where,
      source.earlierThan(before),
      clause`+s.folder_id IN ${oneOf(idsOf(pass.folders))}`,
      passing(search.filters, 's.note_id'),
      toRead.map(word => holds('t.folded_text', word)),
      pass.except,
    )}
    ORDER BY ${source.order} LIMIT ${limit}`;
}

/**
 * Results come in two ranks: title matches, then the rest. A word in a folder's
 * name counts for all its notes, so folders that leave different words to find
 * are scanned apart.
 */
function ranksFor(words, folders) {
  if (words.length === 0) {
    return [[{table: 'search_texts', words, folders}]];
  }
  const except = clause`NOT EXISTS (SELECT 1 FROM search_titles
    WHERE seq = s.seq AND ${allOf(words.map(word => holds('folded_text', word)))})`;
  const alike = groupBy(folders, folder =>
    wordsBeyond(folder, words).join(' '),
  );
  return [
    [{table: 'search_titles', words, folders}],
    [...alike.values()].map(group => ({
      table: 'search_texts',
      words: wordsBeyond(group[0], words),
      folders: group,
      except,
    })),
  ];
}

/** A page of the `ids` of notes that hold every word and pass the filters. */
export async function readSearchPage(sql, request, cursor, limit) {
  const {words, all_folders, folder_id, tag} = request;
  const filters = [
    tag && hasTag(tag),
    request.has_reminder && HAS_REMINDER,
    request.has_unchecked && HAS_UNCHECKED,
    request.has_list && HAS_LIST,
  ].filter(Boolean);
  const search = {
    ...request,
    filters,
    candidates: await fewCandidates(sql, filters),
  };
  const folders = all_folders.filter(({id}) => !folder_id || id === folder_id);
  const ranks = ranksFor(words, folders);

  let found = [];
  let {rank, before} = cursor ?? {rank: 0, before: NEWEST};
  while (rank < ranks.length && found.length < limit) {
    const hits = [];
    for (const pass of ranks[rank]) {
      const chosen = await chooseSource(sql, search, pass);
      for (const source of [chosen, chosen?.also].filter(Boolean)) {
        hits.push(
          ...(await scan(
            sql,
            search,
            {...pass, source},
            before,
            limit - found.length,
          )),
        );
      }
    }
    found = [...found, ...hits.sort((a, b) => b.seq - a.seq)].slice(0, limit);
    [rank, before] =
      found.length < limit ? [rank + 1, NEWEST] : [rank, found.at(-1).seq];
  }
  const ids = idsOf(found);
  return {
    ids,
    // For each table that was read to its end, the only notes that a longer query can find.
    narrowed:
      !cursor &&
      words.length > 0 &&
      Object.fromEntries(
        ['search_titles', 'search_texts']
          .slice(0, rank)
          .map(table => [table, ids]),
      ),
    cursor: found.length === limit ? {rank, before} : null,
  };
}
