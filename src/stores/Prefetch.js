import {readNote} from '../db/note_reads';
import {isSame} from '../utils/compare';
import Note from './models/Note';
import NoteList from './models/NoteList';
import Store from './Store';

/** Starts to read a note or a folder when a finger lands on it, ahead of the tap. */
export default Store.named('Prefetch').actions(self => {
  let fetched = null;
  let spareModel = null;

  function keep(key, value) {
    fetched = {key, value, as_of: self.root.library.changes_begun};
    return value;
  }

  function take(key) {
    const last = fetched;
    fetched = null;
    return isSame(last?.key, key) &&
      last.as_of === self.root.library.changes_begun
      ? last.value
      : null;
  }

  const read = id => self.root.library.read(sql => readNote(sql, id));

  return {
    /** Making a note's model takes longer than reading the note. */
    noteModel: () => (spareModel ??= self.root.spawn(Note)),

    takeNoteModel() {
      const model = self.noteModel();
      spareModel = null;
      return model;
    },

    note(id) {
      keep(
        id,
        read(id).catch(self.services.log.recorder('Reading a note')),
      ).then(self.noteModel);
    },

    takeNote: id => take(id)?.then(record => record ?? read(id)) ?? read(id),

    list: props => keep(props, self.root.spawn(NoteList, props)).refresh(),

    takeList: props => take(props) ?? self.root.spawn(NoteList, props),
  };
});
