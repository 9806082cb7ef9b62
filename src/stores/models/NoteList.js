import {types} from 'mobx-state-tree';
import {readFolderPage} from '../../db/folder_pages';
import {countMatches, readSums} from '../../db/summaries';
import {typeOf} from '../../rules/field_types';
import {conditionsFrom, filtersAfter, narrowed} from '../../rules/filters';
import {resolveSummary, summarise} from '../../rules/summaries';
import {nameKey, tidy} from '../../rules/text';
import {isSame} from '../../utils/compare';
import {newId} from '../../utils/ids';
import {pick} from '../../utils/lists';
import {coalesced} from '../../utils/tasks';
import {flow} from '../flow';
import NoteSelection from './NoteSelection';
import Pages from './Pages';

const SORT = ['sort_by', 'sort_descending'];

/** The notes of one folder, with its filters, sort and summary. */
export default types
  .compose('NoteList', Pages, NoteSelection)
  .props({
    folder_id: types.string,
    /** The saved view that it was opened as, which has a sort of its own. */
    view_id: types.maybe(types.string),
    own_sort: types.frozen(null),
    /** By field id, what the filter sheet holds, and how many folder edits came before. */
    chosen_filters: types.frozen({}),
    edits_before: 0,
    /** The moment that presets such as This month go by. */
    read_at: 0,
    /** Null while the summary is hidden. */
    summary_settings: types.frozen(null),
    match_count: types.maybeNull(types.integer),
  })
  .volatile(() => ({
    summary: null,
    totals: {},
    /** What cards need of the folder. It changes with the rows, so they are drawn once. */
    card_folder: null,
  }))
  .views(self => ({
    get folder() {
      const folder = self.root.folders.get(self.folder_id);
      return folder && self.own_sort ? {...folder, ...self.own_sort} : folder;
    },
    get has_folder() {
      return !!self.folder;
    },
    get has_notes() {
      return self.folder?.note_count > 0;
    },
    get saved_view() {
      return self.folder?.saved_views.find(it => it.id === self.view_id);
    },
    get filters() {
      return self.root.folders.edits
        .slice(self.edits_before)
        .reduce(
          (filters, fields) => filtersAfter(fields, filters),
          self.chosen_filters,
        );
    },
    get conditions() {
      return conditionsFrom(
        self.filters,
        self.folder?.fields ?? [],
        self.root.locale,
        self.read_at,
      );
    },
    get summary_plan() {
      return resolveSummary(self.summary_settings, self.folder.fields);
    },
    readPage: (sql, cursor, limit) =>
      self.folder
        ? readFolderPage(sql, self.folder, self.conditions, cursor, limit)
        : {rows: [], cursor: null},
  }))
  .actions(self => {
    let wasSummaryHidden = false;

    const summed = (sql, plan) =>
      readSums(sql, self.folder, self.conditions, plan).then(rows =>
        summarise(rows, plan, self.root.locale),
      );

    function chooseFilters(filters) {
      self.chosen_filters = filters;
      self.edits_before = self.root.folders.edits.length;
      self.read_at = self.now();
    }

    return {
      afterCreate() {
        const view = self.saved_view;
        chooseFilters(view?.filters ?? {});
        self.own_sort = view ? pick(view, SORT) : null;
        self.summary_settings = view?.summary ?? null;
      },

      afterLoad() {
        const next =
          self.folder &&
          pick(self.folder, ['id', 'name', 'color', 'fields', 'sort_by']);
        self.card_folder = isSame(next, self.card_folder)
          ? self.card_folder
          : next;
      },

      readTotals: flow(function* (sql) {
        const totals = {};
        for (const field of self.folder.fields.filter(
          it => typeOf(it).has_total,
        )) {
          totals[field.id] = (yield summed(sql, {
            measure: {field},
          })).figures.map(it => it.text);
        }
        self.totals = isSame(totals, self.totals) ? self.totals : totals;
      }),

      summarise: coalesced(() =>
        self.root.library.read(self.readFigures).catch(self.fail),
      ),

      readFigures: flow(function* (sql) {
        const {folder, conditions} = self;
        yield self.pruneSelection(sql);
        if (!folder) {
          return;
        }
        self.match_count =
          conditions.length > 0
            ? yield countMatches(sql, folder, conditions)
            : null;
        const plan = self.summary_plan;
        self.summary = self.summary_settings && {
          ...plan,
          ...(yield summed(sql, plan)),
        };
        if (folder.view === 'table') {
          yield self.readTotals(sql);
        }
      }),

      /** Figures read the whole folder, so they follow the first page. */
      update() {
        self.read_at = self.now();
        return self.refresh().then(self.summarise);
      },

      /** In a folder of amounts, a filter is a question, so the summary comes with it. */
      setFilters(filters) {
        chooseFilters(filters);
        if (
          !wasSummaryHidden &&
          self.folder.view === 'cards' &&
          self.conditions.length > 0 &&
          self.folder.fields.some(it => typeOf(it).has_currency)
        ) {
          self.summary_settings ??= {};
        }
        self.match_count = null;
        self.totals = {};
        self.selection.clear();
        return self.restart().then(self.summarise);
      },

      setFilter: (field, filter) =>
        self.setFilters({...self.filters, [field.id]: filter}),

      narrowTo: (field, filter) =>
        self.setFilter(
          field,
          narrowed(
            filter,
            self.conditions.find(it => it.field_id === field.id),
          ),
        ),

      setSummary(settings) {
        wasSummaryHidden = !settings;
        self.summary_settings = settings && {
          ...self.summary_settings,
          ...settings,
        };
        return self.summarise();
      },

      sortBy: flow(function* (sort_by, sort_descending) {
        const sort = {sort_by, sort_descending};
        self.own_sort = sort;
        yield self.restart();
        if (
          !self.view_id &&
          (yield self.root.folders.saveViewOptions(self.folder_id, sort))
        ) {
          self.own_sort = isSame(self.own_sort, sort) ? null : self.own_sort;
        }
      }),

      showAs: flow(function* (view) {
        if (view === 'table') {
          self.summary_settings = self.summary = null;
        }
        // Totals set the widths of columns, so they come first.
        yield Promise.all([
          view === 'table' &&
            self.root.library.read(self.readTotals).catch(self.fail),
          self.root.folders.saveViewOptions(self.folder_id, {view}),
        ]);
      }),

      /** A view of the same name is replaced. */
      saveView(name) {
        const {measure, by} = self.summary_plan;
        return self.root.saved_views.save(self.folder_id, {
          id:
            self.folder.saved_views.find(
              it => nameKey(it.name) === nameKey(name),
            )?.id ?? newId(),
          name: tidy(name),
          ...pick(self.folder, SORT),
          filters: pick(
            self.filters,
            self.conditions.map(it => it.field_id),
          ),
          summary: self.summary_settings && {measure: measure.id, by: by?.id},
        });
      },
    };
  });
