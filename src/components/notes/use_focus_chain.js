import {useState} from 'react';

/**
 * Makes Return go from the title through the typed fields to the writing.
 * `link(key)` gives an input its props; `focusWriting` must not change.
 */
export default function useFocusChain(note, focusWriting) {
  return useState(() => {
    const inputs = new Map();
    function focusAfter(key) {
      const order = note.folder.fields.map(field => field.id);
      const next = order
        .slice(order.indexOf(key) + 1)
        .find(id => inputs.get(id));
      return next ? inputs.get(next).focus() : focusWriting();
    }
    return {
      link: key => ({
        ref: input => {
          inputs.set(key, input);
        },
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        // What react-native-web reads, to submit from an input of many lines.
        blurOnSubmit: true,
        onSubmitEditing: () => focusAfter(key),
      }),
    };
  })[0];
}
