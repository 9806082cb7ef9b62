import {
  exportCsv,
  exportErrorLog,
  exportFolders,
  exportNote,
} from '../files/exports';
import {noteToText} from '../rules/note_text';
import {Refusal, UNSAVED_NOTE} from '../rules/refusal';
import {quotedList} from '../rules/words';
import Store from './Store';
import {attempt} from './flow';

/** Writes an export and hands it to the share sheet. */
export default Store.named('Exports').actions(self => {
  const share = attempt(self, 'Export failed', function* (hasNotes, write) {
    const {jobs, library, notes, toasts, upkeep} = self.root;
    let warning = null;
    const writeIfAny = report => {
      if (!hasNotes()) {
        throw new Refusal(
          notes.failing.length > 0
            ? UNSAVED_NOTE
            : 'There is nothing to export yet.',
        );
      }
      warning = notes.unsaved_warning;
      return write(library, report);
    };
    const {
      path,
      mime_type,
      missing = [],
    } = yield jobs
      .run('Exporting', report =>
        library.pauseChanges(() => writeIfAny(report)),
      )
      .finally(upkeep.sweepSoon);
    yield self.services.sharing.share(path, mime_type);
    const detail = [
      warning,
      missing.length > 0 && `Missing from this phone: ${quotedList(missing)}.`,
    ]
      .filter(Boolean)
      .join(' ');
    if (detail) {
      toasts.show({
        message: 'The export is not complete',
        detail,
        is_error: true,
      });
    }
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

    text: attempt(self, 'The note was not shared', function* ({id}) {
      const text = yield self.root.notes.edit(id, note =>
        noteToText(note, note.folder.fields, self.root.locale),
      );
      yield self.services.sharing.shareText(text);
    }),

    folder: folder => shareFolders(folder.name, [folder]),

    everything: () => shareFolders('Sheaf notes', self.root.folders.all),

    errorLog: attempt(self, 'The log was not shared', function* () {
      yield self.services.sharing.share(
        yield exportErrorLog(self.services),
        'text/plain',
      );
    }),

    fields: folder =>
      share(
        () => folder.note_count > 0,
        (db, report) => exportCsv(self.services, db, folder, report),
      ),
  };
});
