import {types} from 'mobx-state-tree';
import {readSearchPage} from '../../db/search';
import {readSearchable} from '../../db/search_results';
import {readAllTags} from '../../db/suggestions';
import {checkLimit} from '../../rules/limits';
import {queryWords, wordsBeyond} from '../../rules/search';
import {characterCount} from '../../rules/text';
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
    /** What the last keystroke found: `{scope, words, narrowed}`. */
    last: null,
  }))
  .actions(self => {
    let known = {revision: null, notes: new Map()};
    return {
      /** The next keystroke mostly finds the same notes, so they are not read twice. */
      notesWith: flow(function* (sql, ids) {
        const {revision} = self.root.library;
        if (known.revision !== revision || known.notes.size > MOST_REMEMBERED) {
          known = {revision, notes: new Map()};
        }
        const unread = ids.filter(id => !known.notes.has(id));
        for (const note of unread.length > 0
          ? yield readSearchable(sql, unread)
          : []) {
          known.notes.set(note.id, note);
        }
        return ids.map(id => known.notes.get(id));
      }),
    };
  })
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
  .actions(self => ({
    readPage: flow(function* (sql, cursor, limit) {
      const words = queryWords(self.query);
      if (words.length === 0 && !self.has_filters && !self.lists_all) {
        return {rows: [], cursor: null, words, is_answered: false};
      }
      const scope = JSON.stringify([
        self.root.library.revision,
        pick(self, FILTERS),
      ]);
      const isLonger =
        self.last?.scope === scope &&
        self.last.words.every(part => words.some(word => word.includes(part)));
      const request = {
        earlier: isLonger && self.last.narrowed,
        ...pick(self, FILTERS),
        words,
        all_folders: self.root.folders.all,
        ...pick(self.root.library, ['has_trigrams', 'has_backlog']),
      };
      const {ids, narrowed, ...page} = yield readSearchPage(
        sql,
        request,
        cursor,
        limit,
      );
      self.last = {scope, words, narrowed};
      return {
        ...page,
        rows: yield self.notesWith(sql, ids),
        words,
        is_answered: true,
      };
    }),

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
