import {BATCH_SIZE} from '../db/batches';
import {
  hasTrashFrom,
  purgeFolder,
  purgeNote,
  purgeTrashFrom,
} from '../db/purge';
import {updateSettings} from '../db/settings';
import {
  countTrash,
  restoreFolder,
  restoreNotes,
  trashFolder,
  trashNotes,
} from '../db/trash';
import {purgeCutoff} from '../rules/trash';
import {counted, shortened} from '../rules/words';
import Store from './Store';
import {attempt, flow} from './flow';

const NOT_DELETED = 'Nothing was deleted';

export default Store.named('Trash').actions(self => {
  const restore = job => self.root.library.change(job, {title: 'Restoring'});

  const deleteWithUndo = attempt(
    self,
    NOT_DELETED,
    function* (name, job, undoJob) {
      yield self.root.library.change(job, {title: 'Moving to Trash'});
      self.root.undo.offer(`Moved ${shortened(name)} to Trash`, () =>
        restore(undoJob),
      );
    },
  );

  const deleteForGood = attempt(self, NOT_DELETED, function* (job) {
    yield self.root.library.change(job, {
      title: 'Deleting',
      irreversible: true,
    });
  });

  return {
    count: () => self.root.library.read(countTrash),

    deleteNotes: (ids, name = counted(ids.length, 'note')) =>
      deleteWithUndo(
        name,
        (sql, now) => trashNotes(sql, ids, now),
        (sql, now) => restoreNotes(sql, ids, now),
      ),

    deleteFolder({id, name}) {
      const wasDefault = self.root.settings.default_folder_id === id;
      return deleteWithUndo(
        name,
        (sql, now) => trashFolder(sql, id, now),
        flow(function* (sql) {
          yield restoreFolder(sql, id);
          if (wasDefault) {
            yield updateSettings(sql, {default_folder_id: id});
          }
        }),
      );
    },

    restore: attempt(
      self,
      'Nothing was restored',
      function* ({kind, id, name}) {
        yield restore((sql, now) =>
          kind === 'folder'
            ? restoreFolder(sql, id)
            : restoreNotes(sql, [id], now),
        );
        self.root.toasts.show({message: `Restored ${name}`});
      },
    ),

    purge: ({kind, id}) =>
      deleteForGood(sql =>
        (kind === 'folder' ? purgeFolder : purgeNote)(sql, id),
      ),

    empty: () =>
      deleteForGood(sql => purgeTrashFrom(sql, Number.MAX_SAFE_INTEGER)),

    /** A few notes to a transaction, so that a save never waits long. */
    purgeExpired: flow(function* () {
      const {activity, library} = self.root;
      const cutoff = purgeCutoff(self.now());
      let remains = yield library.read(sql => hasTrashFrom(sql, cutoff));
      while (remains) {
        yield activity.whenIdle();
        remains = yield library.change(sql =>
          purgeTrashFrom(sql, cutoff, BATCH_SIZE),
        );
      }
    }),
  };
});
