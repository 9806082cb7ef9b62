import {moveNotes, undoMove} from '../db/moves';
import {readNotes} from '../db/note_reads';
import {haveValues} from '../db/values';
import {LIKELY_FIT} from '../rules/suggestions';
import {newFolder} from '../rules/templates';
import {tidy} from '../rules/text';
import {counted} from '../rules/words';
import {without} from '../utils/lists';
import Store from './Store';
import {attempt, flow} from './flow';

const NOT_MOVED = 'The move failed; nothing has changed';

export default Store.named('Moves').actions(self => ({
  /** A destination that the move itself will create. */
  newDestination: name => newFolder({name: tidy(name), is_new: true}),

  /** The `destinations`, for one note the likeliest first, and whether there are values to preview. */
  prepare: flow(function* (noteIds, fromId) {
    const {folders, library, notes, suggestions} = self.root;
    const others = without(folders.all, fromId);
    yield notes.saveAll();
    const [note] =
      noteIds.length === 1
        ? yield library.read(sql => readNotes(sql, noteIds))
        : [];
    return {
      needsPreview: yield library.read(sql => haveValues(sql, noteIds)),
      destinations: note
        ? (yield library.read(sql =>
            suggestions.forMove(sql, note, others),
          )).map(it => (it.fit >= LIKELY_FIT ? it : {...it, offers: []}))
        : others.map(folder => ({folder, offers: []})),
    };
  }),

  move: attempt(self, NOT_MOVED, function* (noteIds, folder, accepted = {}) {
    const {diagnostics, library, undo} = self.root;
    const batchId = yield library.change(
      (sql, now, report) =>
        moveNotes(sql, noteIds, {folder, accepted}, now, report),
      {title: 'Moving notes'},
    );
    diagnostics.record({name: 'notes_moved', count: noteIds.length});
    undo.offer(
      `Moved ${counted(noteIds.length, 'note')} to ${folder.name}`,
      () =>
        library.change(sql => undoMove(sql, batchId), {
          title: 'Moving notes back',
        }),
    );
  }),
}));
