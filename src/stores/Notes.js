import {observable, when} from 'mobx';
import {flow} from 'mobx-state-tree';
import {discardNote} from '../db/note_saves';
import {readNote, readNotes} from '../db/notes';
import {attachmentPath} from '../files/paths';
import {documentFromText} from '../rules/document';
import {newNote} from '../rules/notes';
import {Refusal} from '../rules/refusal';
import {byId, idsOf} from '../utils/lists';
import {ignore} from '../utils/tasks';
import Note from './models/Note';
import Store from './Store';

/** The notes being edited. Each has one state, however many places use it. */
export default Store.named('Notes')
  .volatile(() => ({opened: observable.map({}, {deep: false})}))
  .views(self => ({
    get: id => self.opened.get(id),

    get failing() {
      return [...self.opened.values()].filter(note => note.status === 'failed');
    },

    uriOf: fileName =>
      self.services.files.uriOf(attachmentPath(self.services.files, fileName)),

    usesFile: fileName =>
      [...self.opened.values()].some(note =>
        [...note.attachments, ...(note.fullest?.attachments ?? [])].some(
          it => it.file_name === fileName,
        ),
      ),
  }))
  .actions(self => {
    const holders = new Map();

    function add(record, state) {
      const note = self.root.spawn(Note, {id: record.id});
      note.begin(record, state);
      self.opened.set(note.id, note);
      return note;
    }

    return {
      /** A new note is stored once it has something in it, and is edited or closed. */
      create: (folder = self.root.folders.default, text = '') =>
        add(
          {...newNote(folder, self.now()), body: documentFromText(text)},
          {is_new: true},
        ),

      /** Opens a note for as long as `change(note)` takes. */
      async edit(id, change) {
        const note =
          self.get(id)?.deleted_at === null
            ? self.get(id)
            : await self.open(id);
        const release = self.hold(note);
        try {
          await change(note);
        } finally {
          await release();
        }
      },

      open: flow(function* (id) {
        const record =
          self.get(id) ?? (yield self.root.db.read(sql => readNote(sql, id)));
        if (!record || record.deleted_at !== null) {
          throw new Refusal(
            record ? 'It is in Trash.' : 'It has been deleted.',
          );
        }
        return self.get(id) ?? add(record, {is_stored: true});
      }),

      /** Keeps a note open until the returned function is called. */
      hold(note) {
        self.opened.set(note.id, self.get(note.id) ?? note);
        holders.set(note, (holders.get(note) ?? 0) + 1);
        return () => {
          holders.set(note, holders.get(note) - 1);
          return self.close(note);
        };
      },

      /** Lets go of a note that nothing holds, but only once it is saved. */
      close: flow(function* (note) {
        const isHeld = () => holders.get(note) > 0;
        if (!(yield note.keep())) {
          if (!isHeld()) {
            note.whenSaved().then(() => self.close(note));
          }
          return;
        }
        const isUnwanted = () => note.is_new && !note.is_worth_keeping;
        if (
          isUnwanted() &&
          note.has_offered_undo &&
          self.root.toasts.has_offers
        ) {
          when(() => !self.root.toasts.has_offers).then(() => self.close(note));
          return;
        }
        if (isHeld() || self.get(note.id) !== note) {
          return;
        }
        holders.delete(note);
        self.opened.delete(note.id);
        note.reportInvalidInput();
        if (isUnwanted() && note.is_stored) {
          yield self.root
            .write((sql, now) => discardNote(sql, note.id, now))
            .catch(ignore);
        }
      }),

      /** Says whether every open note is now saved. */
      async saveAll() {
        const saved = await Promise.all(
          [...self.opened.values()].map(it => it.save()),
        );
        return !saved.includes(false);
      },

      async requireSaved() {
        if (!(await self.saveAll())) {
          throw new Refusal('A note that you were editing is not saved yet.');
        }
      },

      /** A write that may touch open notes: they save first, and then follow it. */
      async write(job) {
        await self.requireSaved();
        return self.writeAndFollow(job);
      },

      async writeAndFollow(job, write) {
        const {result, stored, records} = await self.root.write(
          async (sql, now) => {
            const done = {
              result: await job(sql, now),
              stored: [...self.opened.values()].filter(it => it.is_stored),
            };
            return {
              ...done,
              records: byId(await readNotes(sql, idsOf(done.stored))),
            };
          },
          write,
        );
        for (const note of stored) {
          if (records.has(note.id)) {
            note.follow(records.get(note.id));
          } else if (!note.needs_saving) {
            note.set({deleted_at: self.now()});
          }
        }
        return result;
      },
    };
  });
