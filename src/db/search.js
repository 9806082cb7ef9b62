import {wordsBeyond} from '../rules/search';
import {groupBy, idsOf, sum} from '../utils/lists';
import {FTS_QUERIES, asQuery, holds, matchesNothing} from './fts_queries';
import {
  HAS_LIST,
  HAS_REMINDER,
  HAS_UNCHECKED,
  fewCandidates,
  hasTag,
  passing,
} from './note_filters';

import {foldStaleTexts, readArrears} from './search_index';
import {allOf, clause, oneOf, raw} from './statements';

const TABLE_OF_RANK = ['search_titles', 'search_texts'];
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
  const {groups, proven} = search.has_fts
    ? await FTS_QUERIES[table](sql, words, search.known_words)
    : {groups: []};
  const backlog = search.has_backlog && {
    ...notes,
    where: raw('s.seq IN search_backlog'),
  };
  if (matchesNothing(groups)) {
    return backlog;
  }
  if (groups.length > 0) {
    return {
      also: backlog,
      proven,

      from: raw(`${table}_fts g CROSS JOIN search_notes s ON s.seq = -g.rowid`),
      earlierThan: seq => clause`g.rowid > -CAST(${seq} AS INTEGER)`,
      order: raw('g.rowid'),
      where: clause`${raw(`${table}_fts`)} MATCH ${asQuery(groups)}`,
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

async function readPage(sql, request, cursor, limit) {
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
  let titleCount = 0;
  // For each table that was read to its end, the only notes that a longer query can find.
  const narrowed = {};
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
    titleCount = rank === 0 ? found.length : titleCount;
    if (found.length < limit && !cursor && words.length > 0) {
      narrowed[TABLE_OF_RANK[rank]] = idsOf(found);
    }
    [rank, before] =
      found.length < limit ? [rank + 1, NEWEST] : [rank, found.at(-1).seq];
  }
  return {
    ids: idsOf(found),
    narrowed,
    are_all_by_title: found.length === titleCount,
    cursor: found.length === limit ? {rank, before} : null,
  };
}

/**
 * A page of the `ids` of notes that hold every word and pass the filters. The request's
 * `memory` is an object to hand in again for as long as the library has not changed.
 */
export async function readSearchPage(sql, {memory, ...request}, cursor, limit) {
  const {has_stale, has_backlog} = memory.known_words
    ? {}
    : await readArrears(sql);
  // Once folded, a stale text is in the backlog.
  const isBehind = !!(has_stale || has_backlog);
  const known_words = isBehind ? new Map() : (memory.known_words ??= new Map());
  const read = () =>
    readPage(
      sql,
      {...request, known_words, has_backlog: isBehind},
      cursor,
      limit,
    );
  // Nothing is stored, so that search is exact even when the disk is full.
  return has_stale
    ? sql.withoutKeeping(() => foldStaleTexts(sql).then(read))
    : read();
}
