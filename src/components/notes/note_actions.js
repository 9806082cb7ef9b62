import {openSheet} from '../sheets/queue';

/** Asks where to, with a preview, then moves. Says whether the notes moved. */
export async function moveNotes(store, noteIds, fromId) {
  const choices = await store.moves.prepare(noteIds, fromId);
  let moving = null;
  const onMove = (...choice) =>
    (moving ??= store.moves.move(noteIds, ...choice));
  await openSheet('move', {noteIds, ...choices, onMove});
  return !!(await moving);
}

/** Menu actions on one note, which may be open or only a row. */
export const noteActions = (store, note, screens) => ({
  pin: {
    title: note.pinned ? 'Unpin' : 'Pin',
    symbol: note.pinned ? 'pin.slash' : 'pin',
    run: () =>
      store.toasts.attempt('The note could not be opened', () =>
        store.notes.edit(note.id, open => open.setPinned(!note.pinned)),
      ),
  },
  move: {
    title: 'Move',
    symbol: 'folder',
    run: () => moveNotes(store, [note.id], note.folder_id),
  },
  duplicate: {
    title: 'Duplicate',
    symbol: 'plus.square.on.square',
    run: () => screens.showCopy(note.id),
  },
  shareText: {
    title: 'Share as text',
    symbol: 'message',
    run: () => store.exports.text(note),
  },
  exportFile: {
    title: 'Export as Markdown',
    symbol: 'square.and.arrow.up',
    run: () => store.exports.note(note),
  },
  remove: {
    title: 'Delete',
    symbol: 'trash',
    destructive: true,
    run: () => store.trash.deleteNotes([note.id], note.label),
  },
});
