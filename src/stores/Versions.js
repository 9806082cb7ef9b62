import {restoreVersion} from '../db/note_saves';
import {readNote} from '../db/note_reads';
import {placeEachHeld} from '../db/values';
import {listVersions, readVersions} from '../db/versions';
import {compareNotes, summariseChanges} from '../rules/differences';
import {Refusal} from '../rules/refusal';
import {isValid} from '../rules/schemas/records';
import {chunk} from '../utils/lists';
import Store from './Store';
import {attempt, flow} from './flow';

const NOT_RESTORED = 'The version was not restored; the note is unchanged';

// Few enough that versions of the longest notes fit in memory.
const VERSIONS_PER_READ = 10;

/** By `seq`, the `content` and `changes` of each version that can be read. */
const compare = flow(function* (sql, note, versions) {
  const readable = (yield readVersions(
    sql,
    versions.map(it => it.seq),
  )).filter(({content}) => isValid('version', {content}));
  const placed = yield placeEachHeld(
    sql,
    readable.map(it => it.content.values),
    note.folder_id,
  );
  return new Map(
    readable.map((version, at) => {
      const content = {...version.content, values: placed[at].values};
      return [version.seq, {content, changes: compareNotes(note, content)}];
    }),
  );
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
      for (const some of chunk(versions, VERSIONS_PER_READ)) {
        const compared = yield read(sql => compare(sql, note, some));
        for (const version of some) {
          const changes = compared.get(version.seq)?.changes;
          version.summary = changes && summariseChanges(changes);
        }
      }
      return versions.filter(version => version.summary);
    }),

    /** The version's `content`, and the `changes` that restoring it would make. */
    preview: flow(function* (noteId, version) {
      const note = yield read(sql => readNote(sql, noteId));
      const compared = yield read(sql => compare(sql, note, [version]));
      if (!compared.has(version.seq)) {
        throw new Refusal('This version is no longer kept.');
      }
      return compared.get(version.seq);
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
