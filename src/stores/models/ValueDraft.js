import Note from './Note';

/** A note that is never saved, so that a field's input can be used outside the editor. */
export default Note.named('ValueDraft').actions(self => ({
  change(parts) {
    Object.assign(self, parts);
  },
}));
