import {types} from 'mobx-state-tree';
import {readSearchPage} from '../../db/search';
import {readSearchable, readTitleMatches} from '../../db/search_results';
import {readAllTags} from '../../db/suggestions';
import {checkLimit} from '../../rules/limits';
import {queryWords, wordsBeyond} from '../../rules/search';
import {characterCount} from '../../rules/text';
import {isSame} from '../../utils/compare';
import {chunk, groupBy, pick, runsOf} from '../../utils/lists';
import {flow} from '../flow';
import Pages from './Pages';

const MOST_REMEMBERED = 200;
const FILTERS = [
  'folder_id',
  'tag',
  'has_reminder',
  'has_unchecked',
  'has_list',
];

export default Pages.named('Search')
  .props({
    query: '',
    folder_id: types.maybeNull(types.string),
    tag: types.maybeNull(types.string),
    has_reminder: false,
    has_unchecked: false,
    has_list: false,
    /** For pickers: with nothing asked, list the latest notes. */
    lists_all: false,
    is_answered: false,
    // A keystroke costs in step with the results it finds, and this fills two screens.
    page_size: 20,
  })
  .volatile(() => ({
    /** The words that `rows` answer, which may lag behind the query. */
    words: [],
  }))
  .views(self => ({
    get has_filters() {
      return FILTERS.some(filter => self[filter]);
    },

    get matching_folders() {
      return self.words.length > 0 && !self.has_filters
        ? self.root.folders.all.filter(
            it => wordsBeyond(it, self.words).length === 0,
          )
        : [];
    },

    /**
     * `{folder, notes}`, in the order of each folder's best match. Pages are
     * grouped one by one, so that more results never shift those on screen.
     */
    get groups() {
      const rows = chunk(self.rows, self.page_size).flatMap(page =>
        [...groupBy(page, row => row.folder_id).values()].flat(),
      );
      return runsOf(rows, row => row.folder_id)
        .map(notes => ({
          folder: self.root.folders.get(notes[0].folder_id),
          notes,
        }))
        .filter(group => group.folder);
    },
  }))
  .actions(self => {
    // The next keystroke mostly finds the same notes, so it builds on this one.
    let memory = {};
    return {
      readPage: flow(function* (sql, cursor, limit) {
        const {changes_begun: as_of, has_fts} = self.root.library;
        const words = queryWords(self.query);
        if (words.length === 0 && !self.has_filters && !self.lists_all) {
          return {rows: [], cursor: null, words, is_answered: false};
        }
        const all_folders = self.root.folders.all;
        if (memory.as_of !== as_of || memory.all_folders !== all_folders) {
          memory = {as_of, all_folders, notes: new Map()};
        }
        const {last, notes} = memory;
        const filters = pick(self, FILTERS);
        const isLonger =
          isSame(last?.filters, filters) &&
          last.words.every(part => words.some(word => word.includes(part)));
        const request = {
          ...filters,
          words,
          has_fts,
          memory,
          earlier: isLonger && last.narrowed,
          all_folders,
        };
        const {ids, narrowed, are_all_by_title, ...page} = yield readSearchPage(
          sql,
          request,
          cursor,
          limit,
        );
        memory.last = {filters, words, narrowed};
        if (notes.size > MOST_REMEMBERED) {
          notes.clear();
        }
        const unread = ids.filter(id =>
          are_all_by_title ? !notes.has(id) : !notes.get(id)?.writing,
        );
        const read = are_all_by_title ? readTitleMatches : readSearchable;
        for (const note of unread.length > 0 ? yield read(sql, unread) : []) {
          notes.set(note.id, note);
        }
        return {
          ...page,
          rows: ids.map(id => notes.get(id)),
          words,
          is_answered: true,
        };
      }),
    };
  })
  .actions(self => ({
    allTags: () => self.root.library.read(readAllTags),

    afterLoad({words, is_answered}) {
      self.words = words;
      self.is_answered = is_answered;
    },

    setQuery(query) {
      self.root.toasts.unlessRefused(() => {
        checkLimit('query', characterCount(query));
        self.query = query;
      });
      return self.restart();
    },

    filterByFolder(id) {
      self.folder_id = id;
      return self.restart();
    },

    filterByTag(tag) {
      self.tag = tag;
      return self.restart();
    },

    toggleFilter(name) {
      self[name] = !self[name];
      return self.restart();
    },
  }));
