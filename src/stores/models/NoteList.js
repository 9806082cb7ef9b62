import {observable} from 'mobx';
import {types} from 'mobx-state-tree';
import {
  countMatches,
  readFolderPage,
  readMatchingIds,
  readTotals,
} from '../../db/folder_pages';
import {conditionsFrom} from '../../rules/filters';
import {coalesced} from '../../utils/tasks';
import Pages from './Pages';

/** The notes of one folder, with its filter, totals and selection. */
export default Pages.named('NoteList')
  .props({folder_id: types.string})
  .volatile(() => ({
    /** By field id, what the filter sheet holds. */
    filters: {},
    match_count: null,
    totals: [],
    is_selecting: false,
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
  .actions(self => {
    async function readSummary(sql) {
      const {folder, conditions} = self;
      return {
        match_count:
          conditions.length > 0
            ? await countMatches(sql, folder, conditions)
            : null,
        totals:
          folder?.view === 'table'
            ? await readTotals(sql, folder, conditions)
            : [],
      };
    }

    return {
      summarise: coalesced(() =>
        self.root.db
          .read(readSummary)
          .then(self.set, () => self.set({status: 'failed'})),
      ),

      /** Totals read the whole folder, so they follow the first page. */
      update: () => self.refresh().then(self.summarise),

      setFilters(filters) {
        self.set({filters, match_count: null, totals: []});
        self.selection.clear();
        return self.restart().then(self.summarise);
      },

      async sortBy(sort_by, sort_descending) {
        await self.root.folders.arrange(self.folder_id, {
          sort_by,
          sort_descending,
        });
        await self.restart();
      },

      async showAs(view) {
        await self.root.folders.arrange(self.folder_id, {view});
        await self.summarise();
      },

      select(ids) {
        self.is_selecting = true;
        self.selection.replace(ids);
      },

      selectAll: () =>
        self.root.toasts.attempt('The notes could not be selected', async () =>
          self.select(
            await self.root.db.read(sql =>
              readMatchingIds(sql, self.folder, self.conditions),
            ),
          ),
        ),

      toggleSelected(id) {
        if (!self.selection.delete(id)) {
          self.selection.add(id);
        }
      },

      stopSelecting() {
        self.is_selecting = false;
        self.selection.clear();
      },
    };
  });
