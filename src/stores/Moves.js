import {moveNotes, undoMove} from '../db/moves';
import {newFolder} from '../rules/templates';
import {tidy} from '../rules/text';
import {counted} from '../rules/words';
import Store from './Store';

export default Store.named('Moves').actions(self => ({
  /** A destination that the move itself will create. */
  newDestination: name => newFolder({name: tidy(name), is_new: true}),

  move(noteIds, folder) {
    const {diagnostics, jobs, notes, toasts} = self.root;
    return toasts.attempt('The move failed; nothing has changed', async () => {
      const batchId = await jobs.show('Moving notes', report =>
        notes.write((sql, now) => moveNotes(sql, noteIds, folder, now, report)),
      );
      diagnostics.record({name: 'notes_moved', count: noteIds.length});
      toasts.offerUndo(
        `Moved ${counted(noteIds.length, 'note')} to ${folder.name}`,
        () =>
          jobs.show('Moving notes back', () =>
            notes.write(sql => undoMove(sql, batchId)),
          ),
      );
    });
  },
}));
