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

const NOT_DELETED = 'Nothing was deleted';

export default Store.named('Trash').actions(self => {
  async function change(title, job) {
    await self.root.jobs.show(title, () => self.root.notes.write(job));
    self.root.reminders.sync();
  }

  const deleteWithUndo = (message, job, undo) =>
    self.root.toasts.attempt(NOT_DELETED, async () => {
      await change('Moving to Trash', job);
      self.root.toasts.offerUndo(message, () => change('Restoring', undo));
    });

  const deleteForGood = job =>
    self.root.toasts.attempt(NOT_DELETED, async () => {
      // This frees space, so a note that a full disk cannot save must not stop it.
      await self.root.jobs.show('Deleting', () =>
        self.root.notes.writeAndFollow(job),
      );
      self.root.toasts.withdrawOffers();
      await self.root.upkeep.sweep();
    });

  return {
    count: () => self.root.db.read(countTrash),

    deleteNotes: (ids, name = counted(ids.length, 'note')) =>
      deleteWithUndo(
        `Moved ${shortened(name)} to Trash`,
        (sql, now) => trashNotes(sql, ids, now),
        (sql, now) => restoreNotes(sql, ids, now),
      ),

    deleteFolder({id, name}) {
      const wasDefault = self.root.settings.default_folder_id === id;
      return deleteWithUndo(
        `Moved ${shortened(name)} to Trash`,
        (sql, now) => trashFolder(sql, id, now),
        async sql => {
          await restoreFolder(sql, id);
          if (wasDefault) {
            await updateSettings(sql, {default_folder_id: id});
          }
        },
      );
    },

    restore: ({kind, id, name}) =>
      self.root.toasts.attempt('Nothing was restored', async () => {
        await change('Restoring', (sql, now) =>
          kind === 'folder'
            ? restoreFolder(sql, id)
            : restoreNotes(sql, [id], now),
        );
        self.root.toasts.show({message: `Restored ${name}`});
      }),

    purge: ({kind, id}) =>
      deleteForGood(sql =>
        (kind === 'folder' ? purgeFolder : purgeNote)(sql, id),
      ),

    empty: () =>
      deleteForGood(sql => purgeTrashFrom(sql, Number.MAX_SAFE_INTEGER)),

    /** A few notes to a transaction, so that a save never waits long. */
    async purgeExpired() {
      const cutoff = purgeCutoff(self.now());
      let remains = await self.root.db.read(sql => hasTrashFrom(sql, cutoff));
      while (remains) {
        await self.root.upkeep.whenQuiet();
        remains = await self.root.write(sql =>
          purgeTrashFrom(sql, cutoff, BATCH_SIZE),
        );
      }
    },
  };
});
