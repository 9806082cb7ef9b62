import {BATCH_SIZE} from '../db/batches';
import {readNote} from '../db/note_reads';
import {
  emptyLog,
  hasTrashFrom,
  purgeFolder,
  purgeNote,
  purgeTrashFrom,
} from '../db/purge';
import {updateSettings} from '../db/settings';
import {
  countTrash,
  readNotesTrashedWith,
  restoreFolder,
  restoreNotes,
  trashFolder,
  trashNotes,
} from '../db/trash';
import {forgetDeletedWords} from '../db/fts_tables';
import {purgeCutoff} from '../rules/trash';
import {counted, shortened} from '../rules/words';
import {IDLE_AFTER_MS} from './Activity';
import Store from './Store';
import {attempt, flow} from './flow';

const NOT_DELETED = 'Nothing was deleted';

export default Store.named('Trash').actions(self => {
  let mergeTimer = null;
  const logFailure = self.services.log.recorder('Overwriting deleted text');

  const overwriteDeleted = () =>
    self.root.library.read(emptyLog).catch(logFailure);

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
    yield overwriteDeleted();
    // Merging the search index is slow in a large library, so nobody waits for it.
    clearTimeout(mergeTimer);
    mergeTimer = setTimeout(self.mergeSearchIndex, IDLE_AFTER_MS);
  });

  return {
    count: () => self.root.library.read(countTrash),

    readNote: id => self.root.library.read(sql => readNote(sql, id)),

    notesIn: folderId =>
      self.root.library.read(sql => readNotesTrashedWith(sql, folderId)),

    mergeSearchIndex: () =>
      self.root.library
        .change(forgetDeletedWords, {scope: 'phone'})
        .then(overwriteDeleted, logFailure),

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
        remains = yield library.change(sql =>
          purgeTrashFrom(sql, cutoff, BATCH_SIZE),
        );
        yield remains && activity.whenIdle();
      }
      // Also for a deletion just before the app last stopped.
      yield self.root.settings.purged_count > 0 && self.mergeSearchIndex();
    }),
  };
});
