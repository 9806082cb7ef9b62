import {observable} from 'mobx';
import {types} from 'mobx-state-tree';
import {readMatchingIds, stillListed} from '../../db/folder_pages';
import {attempt, flow} from '../flow';

/** The selected notes of a folder's list. */
export default types
  .model('NoteSelection', {is_selecting: false})
  .volatile(() => ({selection: observable.set([], {deep: false})}))
  .actions(self => ({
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

    /** Drops notes that are no longer in the list. */
    pruneSelection: flow(function* (sql) {
      const selected = [...self.selection];
      if (selected.length > 0) {
        const remaining = new Set(
          yield stillListed(
            sql,
            {id: self.folder_id},
            self.conditions,
            selected,
          ),
        );
        selected
          .filter(id => !remaining.has(id))
          .forEach(id => self.selection.delete(id));
      }
    }),
  }));
