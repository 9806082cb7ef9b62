import {useRef} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {continueWriting} from '../../rules/document';

/** Holds the keyboard up, and adds keystrokes to the note, until the editor can. */
export default function KeystrokeCatcher({note, onBlur}) {
  const last = useRef({typed: ''});

  function take(typed) {
    // If something else has changed the writing, go on from there.
    const {base, from} =
      note.body === last.current.body
        ? last.current
        : {base: note.body, from: last.current.typed.length};
    note.root.toasts.unlessRefused(() =>
      note.replaceWriting(continueWriting(base, typed.slice(from))),
    );
    last.current = {base, from, typed, body: note.body};
  }

  return (
    <TextInput
      aria-label="Note text"
      autoFocus
      multiline
      autoCapitalize="none"
      onChangeText={take}
      onBlur={onBlur}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: {position: 'absolute', width: 1, height: 1, opacity: 0},
});
