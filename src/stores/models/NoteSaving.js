import {when} from 'mobx';
import {types} from 'mobx-state-tree';
import {saveNote} from '../../db/note_saves';
import {EMPTY_DOCUMENT} from '../../rules/writing/document';
import {hasContent, storedForm} from '../../rules/notes';
import {causeOf} from '../../rules/refusal';
import {CONTENT_PARTS, EDITABLE_PARTS} from '../../rules/schemas/note';
import {isSame} from '../../utils/compare';
import {newId} from '../../utils/ids';
import {pick} from '../../utils/lists';
import {coalesced} from '../../utils/tasks';
import Store from '../Store';
import {flow} from '../flow';

const PAUSE_MS = 800;
const LONGEST_UNSAVED_MS = 2000;
const RETRY_MS = 2000;

/** An open note's parts, and the one path by which they are saved. */
export default Store.named('NoteSaving')
  .props({
    id: '',
    /** Differs each time the note is read in again. */
    instance_id: types.optional(types.string, () => newId()),
    is_new: false,
    is_stored: false,
    deleted_at: types.maybeNull(types.integer),
    /** How many screens and actions keep it open. */
    holders: 0,
    failure: types.maybeNull(
      types.model({cause: types.maybeNull(types.string)}),
    ),
  })
  .volatile(() => ({
    ...pick({}, EDITABLE_PARTS),
    /** The parts as last stored. Parts are replaced, never changed in place. */
    saved: {},

    /** What history needs to know from one save to the next. */
    sitting: {},
  }))
  .views(self => ({
    get changed_parts() {
      return EDITABLE_PARTS.filter(part => self[part] !== self.saved[part]);
    },
    get is_worth_keeping() {
      return self.reminders.length > 0 || hasContent(self);
    },
    get needs_saving() {
      return (
        self.changed_parts.length > 0 &&
        (self.is_stored || self.is_worth_keeping)
      );
    },
    /** blank, saving, saved or failed */
    get status() {
      if (self.needs_saving) {
        return self.failure ? 'failed' : 'saving';
      }
      return self.is_stored ? 'saved' : 'blank';
    },
  }))
  .actions(self => {
    let pauseTimer = null;
    let deadlineTimer = null;

    /** The stored `record`, `as_of` the library's `changes_begun`. */
    let lastStored = null;
    let unsaved = {is_edit: false, link_ids: []};
    const saveInTurn = coalesced(() => self.saveOnce());

    function saveAfter(ms) {
      clearTimeout(pauseTimer);
      pauseTimer = setTimeout(self.save, ms);
      deadlineTimer ??= setTimeout(self.save, LONGEST_UNSAVED_MS);
    }

    /** Takes on stored parts that differ, except where newer edits wait. */
    function applyParts(record, candidates, known = self.saved) {
      const parts = candidates.filter(
        part =>
          !self.changed_parts.includes(part) &&
          !isSame(known[part], record[part]),
      );
      self.saved = {...self.saved, ...pick(record, parts)};
      Object.assign(self, pick(record, parts));
      return parts;
    }

    const addPending = ({is_edit, link_ids}) => {
      unsaved = {
        is_edit: unsaved.is_edit || is_edit,
        link_ids: [...unsaved.link_ids, ...link_ids],
      };
    };

    return {
      /** A note that was read has `as_of`, and a new one has not. */
      load(record, as_of) {
        self.id = record.id;
        self.is_stored = as_of !== undefined;
        self.is_new = !self.is_stored;
        lastStored = {record, as_of};
        self.saved = pick(record, EDITABLE_PARTS);
        Object.assign(self, self.saved);
      },

      addHolders(count) {
        self.holders += count;
      },

      /** Takes on a change made in the database, such as a move or a deletion. */
      applyStored(record) {
        if (!record) {
          self.deleted_at = self.needs_saving ? null : self.now();
          return;
        }
        const before = pick(self, CONTENT_PARTS);
        const parts = applyParts(
          record,
          EDITABLE_PARTS,
          storedForm(self.saved),
        );
        const content = parts.filter(part => part in before);
        self.deleted_at = record.deleted_at;
        if (parts.includes('body')) {
          self.reloadWriting();
        }
        if (content.length > 0 || parts.includes('folder_id')) {
          self.reportInvalidInput();
          self.endEntries();
        }
        // A move or a bulk edit changes values alone, and has an Undo of its own.
        if (content.some(part => part !== 'values')) {
          self.asOneStep(() =>
            self.recordStep(pick(before, content), pick(record, content)),
          );
        }
      },

      /** With `is_edit: false` the change is saved, but the note keeps its date. */
      change(
        parts,
        {is_edit = true, is_undoable = is_edit, link_ids = []} = {},
      ) {
        const changed = Object.keys(parts).filter(
          part => parts[part] !== self[part],
        );
        // An earlier step would bring back the reminders of its own time.
        if (!is_undoable && changed.includes('reminders')) {
          self.dropFromSteps('reminders');
        }
        if (is_undoable && changed.length > 0) {
          self.recordStep(pick(self, changed), pick(parts, changed));
        }
        Object.assign(self, parts);
        addPending({is_edit, link_ids});
        saveAfter(PAUSE_MS);
        self.root.activity.markBusy();
      },

      /** Saves now, and says whether everything changed so far is stored. */
      save() {
        self.root.locks.checkOrder('writes');
        return saveInTurn();
      },

      /** As `save`, and also stores a new note that came with text of its own. */
      saveWithInitialText() {
        if (!self.is_stored) {
          self.saved = {...self.saved, body: EMPTY_DOCUMENT};
        }
        return self.save();
      },

      whenSaved: () => when(() => !self.needs_saving),

      saveOnce: flow(function* () {
        clearTimeout(pauseTimer);
        clearTimeout(deadlineTimer);
        deadlineTimer = null;
        if (!self.needs_saving) {
          return true;
        }
        const saving = {
          ...unsaved,
          sitting: self.sitting,
          parts: self.changed_parts,
          is_blank: self.is_new && !self.is_worth_keeping,
        };
        const parts = pick(self, EDITABLE_PARTS);

        unsaved = {is_edit: false, link_ids: []};
        try {
          let as_of = null;
          function job(sql, now) {
            const {library, settings} = self.root;
            as_of = library.changes_begun;
            const known =
              lastStored.as_of === as_of - 1 ? lastStored.record : null;
            const was_blank = settings.blank_note_id === self.id;
            const note = {id: self.id, ...storedForm(parts)};
            return saveNote(sql, note, {...saving, known, was_blank}, now);
          }
          const result = yield self.root.library.change(job, {scope: 'note'});
          lastStored = {record: result.note, as_of};
          self.sitting = result.sitting;
          self.saved = {...self.saved, ...pick(parts, saving.parts)};
          self.is_stored = true;
          self.failure = null;
          // A save may assign the default folder, and remap values to its fields.
          applyParts(result.note, ['folder_id', 'values']);
        } catch (error) {
          self.services.log.record('Saving a note', error);
          self.failure = {cause: causeOf(error)};
          self.root.diagnostics.record({name: 'save_failed'});
          addPending(saving);
          saveAfter(RETRY_MS);
          return false;
        }
        self.root.diagnostics.record({name: 'note_saved'});

        return true;
      }),
    };
  });
