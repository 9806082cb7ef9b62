import {moveNotes, undoMove} from '../db/moves';
import {haveValues} from '../db/values';
import {newFolder} from '../rules/templates';
import {tidy} from '../rules/text';
import {counted} from '../rules/words';
import Store from './Store';
import {attempt} from './flow';

const NOT_MOVED = 'The move failed; nothing has changed';

export default Store.named('Moves').actions(self => ({
  /** A destination that the move itself will create. */
  newDestination: name => newFolder({name: tidy(name), is_new: true}),

  /** Without values there is nothing to preview. */
  needsPreview: noteIds =>
    self.root.notes
      .saveAll()
      .then(() => self.root.library.read(sql => haveValues(sql, noteIds))),

  move: attempt(self, NOT_MOVED, function* (noteIds, folder) {
    const {diagnostics, library, undo} = self.root;
    const batchId = yield library.change(
      (sql, now, report) => moveNotes(sql, noteIds, folder, now, report),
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
