import {useState} from 'react';
import {FIELD_INPUTS} from '../fields/field_inputs';

/** How the cursor goes from the title through the fields to the writing. */
export default function useFocusChain(note, onEnd) {
  return useState(() => ({
    /** An input's props. Return skips the fields that would put the keyboard away. */
    link: key => ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      // What react-native-web reads, to submit from an input of many lines.
      blurOnSubmit: true,
      onSubmitEditing() {
        const {fields} = note.folder;
        const next = fields
          .slice(fields.findIndex(it => it.id === key) + 1)
          .find(it => !FIELD_INPUTS[it.type].is_picked);
        return next ? note.requestFocus({input: next.id}) : onEnd();
      },
    }),

    /** A field that was reached with Next hands on to the one after it. */
    pick(field, text) {
      note.setValue(field, text);
      if (
        note.focused_input === field.id &&
        field !== note.folder.fields.at(-1)
      ) {
        note.stepFocus(1);
      }
    },
  }))[0];
}
