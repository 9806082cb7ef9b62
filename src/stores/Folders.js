import {saveFolderEdit, undoFolderEdit} from '../db/folder_edits';
import {orderFolders, updateFolder} from '../db/folders';
import {fold} from '../rules/folding';
import {Refusal} from '../rules/refusal';
import {INBOX} from '../rules/templates';
import {nameKey, tidy} from '../rules/text';
import {isSame} from '../utils/compare';
import {idsOf, moved, sum} from '../utils/lists';
import Store from './Store';
import {flow} from './flow';

export default Store.named('Folders')
  .volatile(() => ({
    all: [],
    /** The fields of each edit since launch, for open lists to follow renamed options. */
    edits: [],
  }))
  .views(self => ({
    get: id => self.all.find(folder => folder.id === id),

    /** Where quick notes land. Undefined while Inbox has yet to be made. */
    get default() {
      return (
        self.get(self.root.settings.default_folder_id) ??
        self.all.find(folder => folder.name_key === nameKey(INBOX.name))
      );
    },

    /** Where a quick note can go: Inbox too, even before it is made. */
    get destinations() {
      return self.default ? self.all : [INBOX, ...self.all];
    },

    get note_count() {
      return sum(self.all.map(folder => folder.note_count));
    },

    named: name => self.all.filter(it => fold(it.name) === fold(tidy(name))),
  }))
  .actions(self => ({
    /** What has not changed keeps its identity, so that it is not drawn again. */
    applyStored(folders) {
      if (!isSame(folders, self.all)) {
        self.all = folders.map(it =>
          isSame(it, self.get(it.id)) ? self.get(it.id) : it,
        );
      }
    },

    saveEdit: flow(function* (folder) {
      const {library, undo} = self.root;
      const change = (job, {fields}) =>
        library
          .change(job, {title: 'Saving the folder'})
          .then(result => self.recordEdit(fields) ?? result);
      const done = yield change(
        (sql, now, report) => saveFolderEdit(sql, folder, now, report),
        folder,
      );

      const saved = self.get(folder.id).fields;
      undo.offer(`Changed ${folder.name}`, () => {
        if (!isSame(self.get(folder.id)?.fields, saved)) {
          throw new Refusal(
            'The folder has been changed again. Undo that first.',
          );
        }
        return change(
          (sql, now, report) => undoFolderEdit(sql, done, report),
          done.folder,
        );
      });
    }),

    recordEdit(fields) {
      self.edits = [...self.edits, fields];
    },

    reorder: flow(function* (from, to) {
      const before = self.all;
      const after = moved(before, from, to);
      self.all = after;
      const saved = yield self.root.toasts.attempt(
        'The new order was not saved',
        () => self.root.library.change(sql => orderFolders(sql, idsOf(after))),
      );
      if (!saved) {
        self.all = before;
      }
    }),

    /** Remembers a folder's `sort_by`, `sort_descending` or `view`. */
    saveViewOptions: (id, changes) =>
      self.root.toasts.attempt('The view was not changed', () =>
        self.root.library.change(sql => updateFolder(sql, id, changes)),
      ),
  }));
