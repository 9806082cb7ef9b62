import {observable} from 'mobx';
import {types} from 'mobx-state-tree';
import {
  countMatches,
  readFolderPage,
  readMatchingIds,
  readTotals,
  stillInFolder,
} from '../../db/folder_pages';
import {conditionsFrom} from '../../rules/filters';
import {coalesced} from '../../utils/tasks';
import {attempt, flow} from '../flow';
import Pages from './Pages';

/** The notes of one folder, with its filter, totals and selection. */
export default Pages.named('NoteList')
  .props({
    folder_id: types.string,
    /** By field id, what the filter sheet holds. */
    filters: types.frozen({}),
    match_count: types.maybeNull(types.integer),
    is_selecting: false,
  })
  .volatile(() => ({
    totals: [],
    selection: observable.set([], {deep: false}),
  }))
  .views(self => ({
    get folder() {
      return self.root.folders.get(self.folder_id);
    },
    get conditions() {
      return conditionsFrom(
        self.filters,
        self.folder?.fields ?? [],
        self.root.locale,
      );
    },
    readPage: (sql, cursor, limit) =>
      self.folder
        ? readFolderPage(sql, self.folder, self.conditions, cursor, limit)
        : {rows: [], cursor: null},
  }))
  .actions(self => ({
    summarise: coalesced(() =>
      self.root.library.read(self.readSummary).catch(self.fail),
    ),

    readSummary: flow(function* (sql) {
      const {folder, conditions} = self;
      const selected = [...self.selection];
      if (selected.length > 0) {
        const remaining = new Set(
          yield stillInFolder(sql, self.folder_id, selected),
        );
        selected
          .filter(id => !remaining.has(id))
          .forEach(id => self.selection.delete(id));
      }
      self.match_count =
        conditions.length > 0
          ? yield countMatches(sql, folder, conditions)
          : null;
      self.totals =
        folder?.view === 'table'
          ? yield readTotals(sql, folder, conditions)
          : [];
    }),

    /** Totals read the whole folder, so they follow the first page. */
    update: () => self.refresh().then(self.summarise),

    setFilters(filters) {
      self.filters = filters;
      self.match_count = null;
      self.totals = [];
      self.selection.clear();
      return self.restart().then(self.summarise);
    },

    sortBy: flow(function* (sort_by, sort_descending) {
      yield self.root.folders.saveViewOptions(self.folder_id, {
        sort_by,
        sort_descending,
      });
      yield self.restart();
    }),

    showAs: flow(function* (view) {
      yield self.root.folders.saveViewOptions(self.folder_id, {view});
      yield self.summarise();
    }),

    select(ids) {
      self.is_selecting = true;
      self.selection.replace(ids);
    },

    selectAll: attempt(self, 'The notes could not be selected', function* () {
      self.select(
        yield self.root.library.read(sql =>
          readMatchingIds(sql, self.folder, self.conditions),
        ),
      );
    }),

    toggleSelected(id) {
      if (!self.selection.delete(id)) {
        self.selection.add(id);
      }
    },

    stopSelecting() {
      self.is_selecting = false;
      self.selection.clear();
    },
  }));
