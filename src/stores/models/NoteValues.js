import {observable} from 'mobx';
import {types} from 'mobx-state-tree';
import {suggestValues} from '../../db/suggestions';
import {contentFor} from '../../rules/field_changes';
import {readValue, typeOf} from '../../rules/field_types';
import {liveValue, placeValues, retain, withValue} from '../../rules/placing';
import {listed} from '../../rules/words';
import {isSame} from '../../utils/compare';
import {withItem, without} from '../../utils/lists';
import {flow} from '../flow';

const SUGGESTIONS = 5;

/** The field values of an open note. */
export default types
  .model('NoteValues')
  .volatile(() => ({
    /**
     * By field id, text being typed: `{name, text, currency, problem}`, with the value
     * `before` it and the `chosen` currency. Its steps of Undo run from `first_step` up to `end_step`.
     */
    entries: observable.map({}, {deep: false}),
  }))
  .views(self => ({
    valueIn: field => liveValue(self.values, field),

    /** What a field's input shows: `{value, text, currency, problem}`. */
    inputFor(field) {
      const value = self.valueIn(field);
      const entry = self.entries.get(field.id);
      return {
        value,
        text:
          entry?.text ??
          (value ? typeOf(value).typed(value, self.root.locale) : ''),
        currency: entry?.currency ?? value?.currency ?? field.currency,
        problem: entry?.problem,
      };
    },

    fieldsFitting: value =>
      self.folder.fields.filter(field =>
        contentFor(value, field, self.root.locale),
      ),

    /** The field whose text is the latest edit, if that changed no value and so is no step. */
    get unrecorded_field_id() {
      return [...self.entries].findLast(
        ([, entry]) => entry.first_step === self.undo_steps.length,
      )?.[0];
    },

    get retained_values() {
      return self.values.filter(value => value.retained);
    },
  }))
  .actions(self => {
    function put(field, content) {
      const values = withValue(self.values, field, content);
      if (values !== self.values) {
        self.change({values});
      }
    }

    return {
      /** While the text is invalid, the value is the one from before this edit. */
      typeValue(field, text, newlyChosen) {
        const entry = self.entries.get(field.id) ?? {
          name: field.name,
          before: self.valueIn(field),
          chosen: self.inputFor(field).currency,
        };
        const first_step =
          entry.end_step === self.undo_steps.length
            ? entry.first_step
            : self.sealSteps().length;
        const chosen = newlyChosen ?? entry.chosen;
        const {content, problem} = readValue(
          {...field, currency: chosen},
          text,
          self.root.locale,
        );
        // A sign counts only while it is in the text: "20 from Sam" passes through "20 fr".
        const currency = content?.currency ?? chosen;
        put(field, problem ? entry.before : content);
        self.entries.set(field.id, {
          ...entry,
          text,
          chosen,
          currency,
          problem,
          first_step,
          end_step: self.undo_steps.length,
        });
      },

      /** Invalid text, or a currency chosen for an empty field, outlasts the Undo of a later edit. */
      dropUndoneEntries() {
        for (const [id, {text, problem, end_step, before}] of [
          ...self.entries,
        ]) {
          if (
            (!problem && text !== '') ||
            end_step > self.undo_steps.length ||
            !isSame(self.valueIn({id}), before)
          ) {
            self.entries.delete(id);
          }
        }
      },

      /** Ends an edit. Invalid text stays on screen, with its error. */
      finishValue(field) {
        const {problem, text, currency} = self.inputFor(field);
        // A currency chosen before the amount has nowhere else to wait.
        if (!problem && (text !== '' || currency === field.currency)) {
          self.entries.delete(field.id);
        } else {
          self.entries.set(field.id, {
            ...self.entries.get(field.id),
            before: self.valueIn(field),
          });
        }
      },

      /** On leaving, when the error beside the input can no longer be seen. */
      reportInvalidInput() {
        const invalid = [...self.entries.values()].filter(
          entry => entry.problem,
        );
        if (invalid.length > 0) {
          self.root.toasts.show({
            message: `Not saved: ${listed(invalid.map(it => `${it.name} “${it.text}”`))}`,
            detail: invalid[0].problem,
            is_error: true,
            outlasts_undo: true,
          });
        }
      },

      setValue(field, text) {
        self.asOneStep(() => self.typeValue(field, text));
        self.finishValue(field);
        self.root.notes.rememberValue(field, text);
      },

      /** Keeps the amount as it reads, under another currency. */
      setCurrency(field, currency) {
        self.finishValue(field);
        const {text} = self.inputFor(field);
        self.asOneStep(() => self.typeValue(field, text, currency));
        self.finishValue(field);
      },

      /** What the field held, if anything, is retained in its turn. */
      placeRetained(value, field) {
        const current = self.valueIn(field);
        const others = without(self.values, value.id).map(it =>
          it === current ? retain(it) : it,
        );
        self.endEntries();
        self.asOneStep(() =>
          self.change({
            values: withValue(
              others,
              field,
              contentFor(value, field, self.root.locale),
            ),
          }),
        );
      },

      removeRetained: value =>
        self.changeWithUndo(
          `Removed ${value.name}`,
          {values: without(self.values, value.id)},
          note => ({
            values: placeValues(
              withItem(note.values, value),
              note.folder.fields,
            ),
          }),
        ),

      suggestionsFor: flow(function* (field, typed) {
        const found = yield self.root.library.read(sql =>
          suggestValues(sql, field.id, typed, SUGGESTIONS + 1),
        );
        const own = [typed.trim(), liveValue(self.saved.values, field)?.data];
        return found.filter(text => !own.includes(text)).slice(0, SUGGESTIONS);
      }),
    };
  });
