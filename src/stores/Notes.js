import {observable, when} from 'mobx';
import {discardNote} from '../db/note_saves';
import {attachmentPath} from '../files/paths';
import {CONTENT_PARTS} from '../rules/schemas/note';
import {documentFromText} from '../rules/writing/document';
import {newNote} from '../rules/notes';
import {Refusal, UNSAVED_NOTE} from '../rules/refusal';
import {quotedList} from '../rules/words';
import {pick} from '../utils/lists';
import {flow} from './flow';
import Store from './Store';

/**
 * The notes being edited. Each has one state, however many places use it.
 * `create` and `open` give a note that is held until a matching `close`.
 */
export default Store.named('Notes')
  .volatile(() => ({
    opened: observable.map({}, {deep: false}),
    /** The images last taken out of any writing, which may be on the clipboard. */
    cut_images: [],
    /** By field id, what was last picked there. */
    last_picked: {},
  }))
  .views(self => ({
    get: id => self.opened.get(id),

    get all() {
      return [...self.opened.values()];
    },

    get stored() {
      return self.all.filter(note => note.is_stored);
    },

    get failing() {
      return self.all.filter(note => note.status === 'failed');
    },

    /** For a backup or an export that is made while a save is failing. */
    get unsaved_warning() {
      const labels = self.failing.map(note => note.label);
      return labels.length > 0
        ? `It lacks your latest changes to ${quotedList(labels)}, which are not saved yet.`
        : null;
    },

    uriOf: fileName =>
      self.services.files.uriOf(attachmentPath(self.services.files, fileName)),

    usesFile: fileName =>
      [
        ...self.cut_images,
        ...self.all.flatMap(note => note.reachable_attachments),
      ].some(it => it.file_name === fileName),
  }))
  .actions(self => {
    function add(record, as_of) {
      const note = self.root.prefetch.takeNoteModel();
      note.load(record, as_of);
      return note;
    }

    return {
      /** A new note is stored once it has something in it, and is edited or closed. */
      create: (folder = self.root.folders.default, text = '') =>
        self.hold(
          add({...newNote(folder, self.now()), body: documentFromText(text)}),
        ),

      open: flow(function* (id) {
        const as_of = self.root.library.changes_begun;
        const record = self.get(id) ?? (yield self.root.prefetch.takeNote(id));
        if (!record || record.deleted_at !== null) {
          throw new Refusal(
            record ? 'It is in Trash.' : 'It has been deleted.',
          );
        }
        return self.hold(self.get(id) ?? add(record, as_of));
      }),

      hold(note) {
        self.opened.set(note.id, note);
        note.addHolders(1);
        return note;
      },

      /** Ends the caller's hold once another, such as a screen, has its own. */
      closeOnceShared(note) {
        when(() => note.holders > 1).then(() => self.close(note));
      },

      /** Opens a note for as long as `change(note)` takes. */
      edit: flow(function* (id, change) {
        const note = yield self.open(id);
        try {
          return yield change(note);
        } finally {
          yield self.close(note);
        }
      }),

      close(note) {
        note.addHolders(-1);
        return note.holders > 0 ? note.save() : self.evict(note);
      },

      /** Lets go of a note that nothing holds, but only once it is saved. */
      evict: flow(function* (note) {
        const {library, undo} = self.root;
        yield note.saveWithInitialText();
        const isBlank = () => note.is_new && !note.is_worth_keeping;
        const mustStay = () =>
          note.needs_saving || (isBlank() && undo.needs(note.id));
        if (note.holders > 0 || self.get(note.id) !== note) {
          return;
        }
        if (mustStay()) {
          when(() => !mustStay()).then(() => self.evict(note));
          return;
        }
        self.opened.delete(note.id);
        self.root.upkeep.indexSoon();
        note.reportInvalidInput();
        if (isBlank() && note.is_stored) {
          yield library
            .change(
              (sql, now) => self.get(note.id) ?? discardNote(sql, note.id, now),
            )
            .catch(self.services.log.recorder('Discarding a blank note'));
        }
      }),

      rememberValue(field, text) {
        self.last_picked = {
          ...self.last_picked,
          [field.id]: text || self.last_picked[field.id],
        };
      },

      /** Gives a held copy of a note's content, without its reminders. */
      duplicate: id =>
        self.edit(id, note => {
          const copy = self.create(note.folder);
          copy.change(pick(note, CONTENT_PARTS), {is_undoable: false});
          copy.save();
          return copy;
        }),

      rememberCutImages(attachments) {
        self.cut_images = attachments;
      },

      saveAll: () => Promise.all(self.all.map(note => note.save())),

      requireSaved: flow(function* () {
        if ((yield self.saveAll()).includes(false)) {
          throw new Refusal(UNSAVED_NOTE);
        }
      }),

      applyStored(notes, records) {
        notes.forEach(note =>
          note.applyStored(records.find(it => it.id === note.id)),
        );
      },
    };
  });
