import {types} from 'mobx-state-tree';
import {importDrafts, readImportedKeys, undoImport} from '../db/imports';
import {storeFiles} from '../files/attachments';
import {addSnapshot} from '../files/backups';
import stageImport from '../files/import/staging';
import {inferColumns} from '../rules/import/columns';
import {shortName} from '../rules/import/drafts';
import {Cancelled} from '../rules/refusal';
import {nameKey} from '../rules/text';
import {counted} from '../rules/words';
import {pick, sum, withItem} from '../utils/lists';
import Store from './Store';
import {attempt, flow} from './flow';

const FAILED = 'Nothing was imported';

/** One import at a time: read, previewed and then added. */
export default Store.named('Imports')
  .props({
    /** Each `{id, name, source, count, folder_id, columns, empty_columns}`. */
    groups: types.frozen([]),
    skips_known: true,
  })
  .volatile(() => ({staged: null, known_keys: new Set(), result: null}))
  .views(self => ({
    get known_count() {
      return (
        self.staged?.keys.filter(
          ([key, isTrashed]) => !isTrashed && self.known_keys.has(key),
        ).length ?? 0
      );
    },
    get count() {
      return (
        sum(self.groups.map(it => it.count)) -
        (self.skips_known ? self.known_count : 0)
      );
    },
  }))
  .actions(self => {
    const {files, pickers} = self.services;

    const changeGroup = (id, changes) =>
      (self.groups = withItem(self.groups, {...self.groups[id], ...changes}));

    const unlessStopped = flow(function* (title, work) {
      try {
        return yield self.root.jobs.runCancellable(title, work);
      } catch (error) {
        if (error instanceof Cancelled) {
          self.root.toasts.show({message: FAILED});
        } else {
          self.root.toasts.showFailure(FAILED, error);
        }
        return null;
      }
    });

    return {
      pick: flow(function* () {
        try {
          return yield pickers.pickFiles({multiple: true});
        } catch (error) {
          self.root.toasts.showFailure(FAILED, error);
          return [];
        }
      }),

      /** Says whether there is a preview to show. A backup goes to `confirmRestore` instead. */
      read: flow(function* (picked, {folder, confirmRestore} = {}) {
        const {folders, library, locale, restores, toasts} = self.root;
        yield self.close();
        self.result = null;
        self.skips_known = true;
        self.staged =
          picked.length > 0
            ? yield unlessStopped('Reading', report =>
                stageImport(self.services, picked, report),
              )
            : null;
        const {backup, groups = [], left_out, keys} = self.staged ?? {};
        if (backup) {
          yield restores.fromBackup(
            {path: backup.path, is_archive: true},
            confirmRestore,
          );
        } else if (self.staged && groups.length === 0) {
          const [first] = left_out;
          toasts.show({
            message: FAILED,
            detail: first
              ? `${first.name}: ${first.why}`
              : 'There are no notes in it.',
            is_error: true,
          });
        }
        self.known_keys =
          groups.length > 0
            ? yield unlessStopped('Reading', () =>
                library.read(sql => readImportedKeys(sql, keys)),
              )
            : null;
        if (!self.known_keys) {
          yield self.close();
          return false;
        }
        self.groups = groups.map(group => {
          const columns = inferColumns(group.tallies, group, locale);
          return {
            ...pick(group, ['id', 'source', 'count']),
            name: shortName(group.name),
            columns,
            empty_columns: group.tallies.size - columns.length,
          };
        });
        self.groups.forEach(({id, name}) =>
          self.setFolder(
            id,
            folder ?? folders.all.find(it => it.name_key === nameKey(name)),
          ),
        );
        return true;
      }),

      /** A column takes the type of the folder's field of the same name. With no folder, one is made. */
      setFolder(id, folder, name = self.groups[id].name) {
        const typeIn = column =>
          column.role !== 'title' &&
          folder?.fields.find(it => nameKey(it.name) === nameKey(column.name))
            ?.type;
        changeGroup(id, {
          name,
          folder_id: folder?.id ?? null,
          columns: self.groups[id].columns.map(it => ({
            own_role: it.role,
            ...it,
            role: typeIn(it) || (it.own_role ?? it.role),
          })),
        });
      },

      setRole(id, name, role) {
        const isSole = ['title', 'created', 'updated'].includes(role);
        const roleFor = it =>
          it.name === name ? role : isSole && it.role === role ? 'text' : null;
        changeGroup(id, {
          columns: self.groups[id].columns.map(it =>
            roleFor(it)
              ? {...it, role: roleFor(it), own_role: roleFor(it)}
              : it,
          ),
        });
      },

      answer: (id, key, value) =>
        changeGroup(id, {
          columns: self.groups[id].columns.map(it =>
            it.doubts[key] ? {...it, [key]: value} : it,
          ),
        }),

      setSkipsKnown(skips) {
        self.skips_known = skips;
      },

      /** Says whether the notes were added. */
      run: flow(function* () {
        const {library, locale, undo} = self.root;
        const {staged, groups} = self;
        const skipped = self.skips_known ? self.known_keys : new Set();
        const add = report => (sql, now) => {
          let done = 0;
          const readDrafts = work =>
            staged.readDrafts(drafts => {
              report((0.95 * (done += drafts.length)) / staged.keys.length);
              return work(drafts.filter(it => !skipped.has(it.key)));
            });
          const beforeAdding = notes =>
            storeFiles(
              files,
              notes.flatMap(it => it.attachments),
              staged.paths,
            );
          return importDrafts(
            sql,
            {groups, readDrafts, beforeAdding, locale},
            now,
          ).then(added => {
            // The last moment at which Cancel counts.
            report(1);
            return added;
          });
        };
        const prepare = () => addSnapshot(self.services, library, 'safety');
        const done = yield unlessStopped('Importing', report =>
          library.change(add(report), {prepare}),
        );
        if (done) {
          self.result = {
            ...done,
            left_out: staged.left_out,
            message: `Imported ${counted(done.count, 'note')}`,
          };
        }
        // With something to report, the result has a screen, and Undo is there.
        if (done && staged.left_out.length === 0) {
          undo.offer(self.result.message, () => self.takeBack(done));
        }
        yield self.close();
        return !!done;
      }),

      takeBack: done =>
        self.root.library.change(
          (sql, now, report) => undoImport(sql, done, now, report),
          {title: 'Undoing the import'},
        ),

      undoResult: attempt(self, 'That could not be undone', function* () {
        yield self.takeBack(self.result);
      }),

      close() {
        const {staged} = self;
        self.staged = null;
        return staged?.close();
      },
    };
  });
