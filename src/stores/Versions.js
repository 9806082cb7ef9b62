import {restoreVersion} from '../db/note_saves';
import {readNote} from '../db/notes';
import {placeHeldValues} from '../db/values';
import {listVersions, readVersions} from '../db/versions';
import {compareNotes, summariseChanges} from '../rules/differences';
import Store from './Store';

async function compare(sql, note, version) {
  const [{content}] = await readVersions(sql, [version.seq]);
  const {values} = await placeHeldValues(sql, content.values, note.folder_id);
  const restored = {...content, values};
  return {content: restored, changes: compareNotes(note, restored)};
}

/** The history of notes. */
export default Store.named('Versions').actions(self => {
  const read = job => self.root.db.read(job);

  async function put(noteId, content) {
    const replaced = await self.root.notes.write((sql, now) =>
      restoreVersion(sql, noteId, content, now),
    );
    self.root.reminders.sync();
    return replaced;
  }

  return {
    /** Newest first, each with a `summary` of how it differs from the note now. */
    async list(noteId) {
      await self.root.notes.get(noteId)?.save();
      const note = await read(sql => readNote(sql, noteId));
      const versions = await read(sql => listVersions(sql, noteId));
      for (const version of versions) {
        const {changes} = await read(sql => compare(sql, note, version));
        version.summary = summariseChanges(changes);
      }
      return versions;
    },

    /** The version's `content`, and the `changes` that restoring it would make. */
    preview: (noteId, version) =>
      read(async sql => compare(sql, await readNote(sql, noteId), version)),

    restore: (noteId, version) =>
      self.root.toasts.attempt(
        'The version was not restored; the note is unchanged',
        async () => {
          const [{content}] = await read(sql =>
            readVersions(sql, [version.seq]),
          );
          const replaced = await put(noteId, content);
          self.root.toasts.offerUndo('Version restored', () =>
            put(noteId, replaced),
          );
        },
      ),
  };
});
