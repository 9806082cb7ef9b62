import {types} from 'mobx-state-tree';
import {updateFolder} from '../db/folders';
import {readSums} from '../db/summaries';
import {conditionsFrom} from '../rules/filters';
import {hasLostField} from '../rules/saved_views';
import {resolveSummary, summarise} from '../rules/summaries';
import {dotted} from '../rules/words';
import {withItem, without} from '../utils/lists';
import {coalesced} from '../utils/tasks';
import Store from './Store';
import {attempt, flow} from './flow';

const NOT_CHANGED = 'The saved views were not changed';

/** Named filters, which folders store, and the figure that Home shows for each. */
export default Store.named('SavedViews')
  .props({figures: types.map(types.string)})
  .actions(self => {
    const write = (folderId, change) =>
      self.root.library.change(sql =>
        updateFolder(sql, folderId, {
          saved_views: change(self.root.folders.get(folderId).saved_views),
        }),
      );

    const figureOf = flow(function* (folder, view) {
      const {library, locale} = self.root;
      if (hasLostField(view, folder.fields)) {
        return 'A field has gone';
      }
      const conditions = conditionsFrom(
        view.filters,
        folder.fields,
        locale,
        self.now(),
      );
      const {measure} = resolveSummary(
        view.summary ?? {measure: 'count'},
        folder.fields,
      );
      const rows = yield library.read(sql =>
        readSums(sql, folder, conditions, {measure}),
      );
      return (
        dotted(
          ...summarise(rows, {measure}, locale).figures.map(it => it.text),
        ) || 'None'
      );
    });

    return {
      save: attempt(self, NOT_CHANGED, function* (folderId, view) {
        yield write(folderId, views => withItem(views, view));
        self.root.toasts.show({
          message: `${view.name} is on Home, under its folder`,
        });
      }),

      remove: attempt(self, NOT_CHANGED, function* (folderId, view) {
        yield write(folderId, views => without(views, view.id));
        self.root.undo.offer(`Deleted the view ${view.name}`, () =>
          write(folderId, views => withItem(views, view)),
        );
      }),

      refresh: coalesced(() =>
        self
          .readFigures()
          .catch(self.services.log.recorder('Reading saved views')),
      ),

      /** One read for each, so that nothing else waits for them all. */
      readFigures: flow(function* () {
        for (const folder of self.root.folders.all) {
          for (const view of folder.saved_views) {
            self.figures.set(view.id, yield figureOf(folder, view));
          }
        }
      }),
    };
  });
