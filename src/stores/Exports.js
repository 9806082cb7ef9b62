import {exportCsv, exportFolders, exportNote} from '../files/exports';
import {Refusal} from '../rules/refusal';
import Store from './Store';

/** Writes an export and hands it to the share sheet. */
export default Store.named('Exports').actions(self => {
  const share = (hasNotes, write) =>
    self.root.toasts.attempt('Export failed', async () => {
      const {db, jobs, notes} = self.root;
      await notes.saveAll();
      if (!hasNotes()) {
        throw new Refusal('There is nothing to export yet.');
      }
      const {path, mime_type} = await jobs
        .run('Exporting', report => db.holdWrites(() => write(db, report)))
        .finally(self.root.upkeep.sweepSoon);
      await self.services.sharing.share(path, mime_type);
    });

  const shareFolders = (name, folders) =>
    share(
      () => folders.some(folder => folder.note_count > 0),
      (db, report) => exportFolders(self.services, db, name, folders, report),
    );

  return {
    note: ({id, folder_id}) => {
      const open = self.root.notes.get(id);
      const folder = () => self.root.folders.get(open?.folder_id ?? folder_id);
      return share(
        () => open?.is_stored ?? true,
        db => exportNote(self.services, db, id, folder()),
      );
    },

    folder: folder => shareFolders(folder.name, [folder]),

    everything: () => shareFolders('Sheaf notes', self.root.folders.all),

    fields: folder =>
      share(
        () => folder.note_count > 0,
        (db, report) => exportCsv(self.services, db, folder, report),
      ),
  };
});
