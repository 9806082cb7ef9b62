import {when} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import {markHandled} from '../../db/handled_links';
import {saveNote} from '../../db/note_saves';
import {EMPTY_DOCUMENT} from '../../rules/document';
import {
  EDITABLE_PARTS,
  hasContent,
  labelOf,
  storedForm,
} from '../../rules/notes';
import {causeOf} from '../../rules/refusal';
import {isSame} from '../../utils/compare';
import {pick} from '../../utils/lists';
import {coalesced} from '../../utils/tasks';
import Store from '../Store';

const PAUSE_MS = 800;
const LONGEST_UNSAVED_MS = 2000;
const RETRY_MS = 2000;

/** An open note's parts, and the one path by which they are saved. */
export default Store.named('NoteSaving')
  .props({id: types.string})
  .volatile(() => ({
    ...pick({}, EDITABLE_PARTS),
    /** The parts as last stored. Parts are replaced, never changed in place. */
    saved: {},
    deleted_at: null,
    is_new: false,
    is_stored: false,
    failure: null,
    has_offered_undo: false,
    /** An earlier stored state, which may yet become a version. */
    fullest: undefined,
    /** Rises when the writing changes other than by typing, so the editor reloads. */
    writing_revision: 0,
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

    function saveAfter(ms) {
      clearTimeout(pauseTimer);
      pauseTimer = setTimeout(self.save, ms);
      deadlineTimer ??= setTimeout(self.save, LONGEST_UNSAVED_MS);
    }

    /** Takes on stored parts that differ, except where newer edits wait. */
    function adopt(record, candidates, known = self.saved) {
      const parts = candidates.filter(
        part =>
          !self.changed_parts.includes(part) &&
          !isSame(known[part], record[part]),
      );
      self.saved = {...self.saved, ...pick(record, parts)};
      self.set(pick(record, parts));
      return parts;
    }

    const remember = ({is_edit, link_ids}) => {
      unsaved = {
        is_edit: unsaved.is_edit || is_edit,
        link_ids: [...unsaved.link_ids, ...link_ids],
      };
    };

    return {
      begin(record, state) {
        self.saved = pick(record, EDITABLE_PARTS);
        self.set({...self.saved, ...state});
      },

      /** Follows a change made in the database, such as a move. */
      follow(record) {
        const parts = adopt(record, EDITABLE_PARTS, storedForm(self.saved));
        self.deleted_at = record.deleted_at;
        self.writing_revision += Number(parts.includes('body'));
        if (parts.includes('values')) {
          self.entries.clear();
        }
      },

      /** With `is_edit: false` the change is saved, but the note keeps its date. */
      change(parts, {is_edit = true, link_ids = []} = {}) {
        self.set(parts);
        remember({is_edit, link_ids});
        saveAfter(PAUSE_MS);
        self.root.upkeep.postpone();
      },

      /** Saves now, and says whether everything changed so far is stored. */
      save: coalesced(() => self.store()),

      /** As `save`, and also stores a new note that came with text of its own. */
      keep() {
        if (!self.is_stored) {
          self.saved = {...self.saved, body: EMPTY_DOCUMENT};
        }
        return self.save();
      },

      whenSaved: () => when(() => !self.needs_saving),

      store: flow(function* () {
        clearTimeout(pauseTimer);
        clearTimeout(deadlineTimer);
        deadlineTimer = null;
        if (!self.needs_saving) {
          return true;
        }
        const saving = {
          ...unsaved,
          fullest: self.fullest,
          parts: self.changed_parts,
        };
        const parts = pick(self, EDITABLE_PARTS);
        const altersReminders =
          parts.reminders !== self.saved.reminders ||
          (parts.reminders.length > 0 &&
            labelOf(parts) !== labelOf(self.saved));
        unsaved = {is_edit: false, link_ids: []};
        try {
          const result = yield self.root.write(async (sql, now) => {
            await markHandled(sql, saving.link_ids, now);
            return saveNote(
              sql,
              {id: self.id, ...storedForm(parts)},
              saving,
              now,
            );
          });
          self.fullest = result.fullest;
          const saved = {...self.saved, ...pick(parts, saving.parts)};
          self.set({saved, is_stored: true, failure: null});
          // Saving finds the note a folder, and its values their fields.
          adopt(result.note, ['folder_id', 'values']);
        } catch (error) {
          self.failure = {cause: causeOf(error)};
          self.root.diagnostics.record({name: 'save_failed'});
          remember(saving);
          saveAfter(RETRY_MS);
          return false;
        }
        self.root.diagnostics.record({name: 'note_saved'});
        if (altersReminders) {
          self.root.reminders.sync();
        }
        return true;
      }),
    };
  });
