import {types} from 'mobx-state-tree';
import {readSearchPage} from '../../db/search';
import {suggestTags} from '../../db/suggestions';
import {checkLimit} from '../../rules/limits';
import {queryWords, wordsBeyond} from '../../rules/search';
import {characterCount} from '../../rules/text';
import {groupBy, pick} from '../../utils/lists';
import Pages from './Pages';

const FILTERS = ['folder_id', 'tag', 'has_reminder', 'has_unchecked', 'has_items'];
const TAGS_OFFERED = 200;

export default Pages.named('Search')
  .props({
    query: '',
    folder_id: types.maybeNull(types.string),
    tag: types.maybeNull(types.string),
    has_reminder: false,
    has_unchecked: false,
    has_items: false,
    /** For pickers: with nothing asked, list the latest notes. */
    lists_all: false,
  })
  .volatile(() => ({
    /** The words that `rows` answer, which may lag behind the query. */
    words: [],
    is_answered: false,
  }))
  .views(self => ({
    get has_filters() {
      return FILTERS.some(filter => self[filter]);
    },

    get matching_folders() {
      return self.words.length > 0 && !self.has_filters
        ? self.root.folders.all.filter(it => wordsBeyond(it, self.words).length === 0)
        : [];
    },

    /** `{folder, notes}`, in the order of each folder's best match. */
    get groups() {
      return [...groupBy(self.rows, row => row.folder_id)]
        .map(([id, notes]) => ({folder: self.root.folders.get(id), notes}))
        .filter(group => group.folder);
    },

    async readPage(sql, cursor, limit) {
      const words = queryWords(self.query);
      if (words.length === 0 && !self.has_filters && !self.lists_all) {
        return {rows: [], cursor: null, words, is_answered: false};
      }
      const request = {
        ...pick(self, FILTERS),
        words,
        all_folders: self.root.folders.all,
        has_trigrams: self.root.db.has_trigrams,
      };
      return {...(await readSearchPage(sql, request, cursor, limit)), words, is_answered: true};
    },

    findTags: typed => self.root.db.read(sql => suggestTags(sql, typed, TAGS_OFFERED)),
  }))
  .actions(self => ({
    /** Changes the `query` or any of the filters. */
    ask(changes) {
      self.root.toasts.unlessRefused(() => {
        checkLimit('query', characterCount(changes.query ?? ''));
        self.set(changes);
      });
      return self.restart();
    },
  }));
