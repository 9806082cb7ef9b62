import {types} from 'mobx-state-tree';
import {targetsLeadingTo} from '../../db/note_links';
import {cutLinks, linkedNoteIds} from '../../rules/checklists/sources';
import {placeValues, withSameChange} from '../../rules/placing';
import {INBOX} from '../../rules/templates';
import {focusAfter, sealed, withStep} from '../../rules/undo_steps';
import {pick} from '../../utils/lists';
import {attempt, flow} from '../flow';

/** One history of an open note's edits, whichever input they were made in. */
export default types
  .model('NoteUndo')
  .volatile(() => ({undo_steps: [], redo_steps: []}))
  .views(self => ({
    get can_undo() {
      return self.undo_steps.length > 0 || !!self.unrecorded_field_id;
    },
    get can_redo() {
      return self.redo_steps.length > 0;
    },
    /** Every attachment that the note has, or could get back. */
    get reachable_attachments() {
      const states = [...self.undo_steps, ...self.redo_steps].flatMap(it => [
        it.before,
        it.after,
      ]);
      return [self, self.sitting.longest, ...states].flatMap(
        it => it?.attachments ?? [],
      );
    },
  }))
  .actions(self => {
    /** A link that comes back must not close a circle made in the meantime. */
    const withoutCircles = flow(function* (parts) {
      yield self.root.notes.requireSaved();
      const circular = yield self.root.library.read(sql =>
        targetsLeadingTo(sql, self.id, linkedNoteIds(parts.checklists)),
      );
      return {...parts, checklists: cutLinks(parts.checklists, circular)};
    });

    const addsLinks = ({checklists = []}) =>
      linkedNoteIds(checklists).some(
        id => !linkedNoteIds(self.checklists).includes(id),
      );

    function show(parts, options) {
      const focus = focusAfter(
        pick(self, Object.keys(parts)),
        parts,
        self.root.locale,
      );
      const {fields} =
        self.root.folders.get(parts.folder_id) ??
        ('folder_id' in parts ? INBOX : self.folder);
      self.finishTag();
      self.change(
        {
          ...parts,
          ...(parts.values && {
            values: placeValues(parts.values, fields, {revive: false}),
          }),
        },
        options,
      );
      self.dropUndoneEntries();
      if (parts.body) {
        self.reloadWriting(
          focus?.input === 'writing' ? focus.caret : undefined,
        );
      }
      if (!self.checklistWith(self.typing_line_id)) {
        self.typing_line_id = null;
      }
      // A value is typed otherwise than it is shown, so its caret stays at the end.
      return focus && parts.values ? {input: focus.input} : focus;
    }

    /** A move or a bulk edit changes values without a step, and that must stay. */
    function withCurrentValues(parts, undone) {
      return parts.values
        ? {
            ...parts,
            values: withSameChange(self.values, undone.values, parts.values),
          }
        : parts;
    }

    const travel = (from, to, side) =>
      attempt(self, 'That could not be undone', function* () {
        const step = self[from].at(-1);
        const parts =
          step &&
          (addsLinks(step[side])
            ? yield withoutCircles(step[side])
            : step[side]);
        if (step && step === self[from].at(-1)) {
          self[from] = sealed(self[from].slice(0, -1));
          self[to] = sealed([...self[to], step]);
          const undone = side === 'before' ? step.after : step.before;
          self.requestFocus(
            show(withCurrentValues(parts, undone), {is_undoable: false}),
          );
          yield step.elsewhere?.[side]();
        }
      });

    return {
      recordStep(before, after) {
        self.undo_steps = withStep(
          self.undo_steps,
          before,
          after,
          self.root.locale,
        );
        self.redo_steps = self.can_redo ? [] : self.redo_steps;
      },

      dropFromSteps(part) {
        const drop = parts =>
          pick(
            parts,
            Object.keys(parts).filter(key => key !== part),
          );
        for (const list of ['undo_steps', 'redo_steps']) {
          self[list] = self[list]
            .map(step => ({
              ...step,
              before: drop(step.before),
              after: drop(step.after),
            }))
            .filter(step => Object.keys(step.before).length > 0);
        }
      },

      sealSteps: () => (self.undo_steps = sealed(self.undo_steps)),

      /**
       * Makes whatever `edit` changes a single step of its own. If it reaches beyond the
       * note, `elsewhere` has functions that bring back the state `before` and `after` it.
       */
      asOneStep(edit, elsewhere) {
        const earlier = self.sealSteps();
        const result = edit();
        const steps = self.undo_steps.slice(earlier.length);
        if (steps.length > 0) {
          const before = Object.assign(
            {},
            ...steps.map(it => it.before).reverse(),
          );
          self.undo_steps = [
            ...earlier,
            {before, after: pick(self, Object.keys(before)), elsewhere},
          ];
        }
        return result;
      },

      undo() {
        const input = self.unrecorded_field_id;
        if (input) {
          self.entries.delete(input);
          return self.requestFocus({input});
        }
        self.root.undo.withdrawFor(self.id);
        return travel('undo_steps', 'redo_steps', 'before')();
      },

      redo: travel('redo_steps', 'undo_steps', 'after'),

      /** Also offers Undo in a toast. `reverse(note)` gives the parts for that, even after leaving. */
      changeWithUndo(message, parts, reverse) {
        const {notes, undo} = self.root;
        const needs = [self.id, ...self.attachments.map(it => it.file_name)];
        self.asOneStep(() => self.change(parts));
        undo.offer(
          message,
          () => notes.edit(self.id, note => note.revert(reverse)),
          {needs},
        );
      },

      revert: flow(function* (reverse) {
        const parts = reverse(self);
        const allowed = addsLinks(parts) ? yield withoutCircles(parts) : parts;
        self.asOneStep(() => show(allowed));
      }),
    };
  });
