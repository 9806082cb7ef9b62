import {restoreVersion} from '../db/note_saves';
import {readNote} from '../db/notes';
import {placeHeldValues} from '../db/values';
import {listVersions, readVersions} from '../db/versions';
import {compareNotes, summariseChanges} from '../rules/differences';
import {isValid} from '../rules/schemas/records';
import Store from './Store';
import {attempt, flow} from './flow';

const NOT_RESTORED = 'The version was not restored; the note is unchanged';

const compare = flow(function* (sql, note, version) {
  const [{content}] = yield readVersions(sql, [version.seq]);
  if (!isValid('version', {content})) {
    return {};
  }
  const {values} = yield placeHeldValues(sql, content.values, note.folder_id);
  const restored = {...content, values};
  return {content: restored, changes: compareNotes(note, restored)};
});

/** The history of notes. */
export default Store.named('Versions').actions(self => {
  const read = job => self.root.library.read(job);

  const replaceContent = (noteId, content) =>
    self.root.library.change((sql, now) =>
      restoreVersion(sql, noteId, content, now),
    );

  return {
    /** Newest first, each with a `summary` of how it differs from the note now. */
    list: flow(function* (noteId) {
      yield self.root.notes.saveAll();
      const note = yield read(sql => readNote(sql, noteId));
      const versions = yield read(sql => listVersions(sql, noteId));
      for (const version of versions) {
        const {changes} = yield read(sql => compare(sql, note, version));
        version.summary = changes && summariseChanges(changes);
      }
      return versions.filter(version => version.summary);
    }),

    /** The version's `content`, and the `changes` that restoring it would make. */
    preview: flow(function* (noteId, version) {
      const note = yield read(sql => readNote(sql, noteId));
      return yield read(sql => compare(sql, note, version));
    }),

    restore: attempt(self, NOT_RESTORED, function* (noteId, version) {
      const [{content}] = yield read(sql => readVersions(sql, [version.seq]));
      const replaced = yield replaceContent(noteId, content);
      self.root.undo.offer('Version restored', () =>
        replaceContent(noteId, replaced),
      );
    }),
  };
});
