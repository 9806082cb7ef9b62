import {when} from 'mobx';
import {types} from 'mobx-state-tree';
import {markHandled} from '../../db/handled_links';
import {saveNote} from '../../db/note_saves';
import {EMPTY_DOCUMENT} from '../../rules/document';
import {hasContent, storedForm} from '../../rules/notes';
import {causeOf} from '../../rules/refusal';
import {EDITABLE_PARTS} from '../../rules/schemas/note';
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
    id: types.string,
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
    /** Rises when the writing changes other than by typing, so the editor reloads. */
    writing_revision: 0,
  })
  .volatile(() => ({
    ...pick({}, EDITABLE_PARTS),
    /** The parts as last stored. Parts are replaced, never changed in place. */
    saved: {},

    /** An earlier stored state, which may yet become a version. */
    longest: undefined,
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
      load(record) {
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
        const parts = applyParts(
          record,
          EDITABLE_PARTS,
          storedForm(self.saved),
        );
        self.deleted_at = record.deleted_at;
        self.writing_revision += Number(parts.includes('body'));
        if (parts.includes('values')) {
          self.entries.clear();
        }
      },

      /** With `is_edit: false` the change is saved, but the note keeps its date. */
      change(parts, {is_edit = true, link_ids = []} = {}) {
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
          longest: self.longest,
          parts: self.changed_parts,
        };
        const parts = pick(self, EDITABLE_PARTS);

        unsaved = {is_edit: false, link_ids: []};
        try {
          const job = flow(function* (sql, now) {
            yield markHandled(sql, saving.link_ids, now);
            return yield saveNote(
              sql,
              {id: self.id, ...storedForm(parts)},
              saving,
              now,
            );
          });
          const result = yield self.root.library.change(job, {scope: 'note'});
          self.longest = result.longest;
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
