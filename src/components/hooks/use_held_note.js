import {useEffect, useState} from 'react';
import {useStore} from '../app_context';

/** A note that was opened before navigating here, kept open while this is shown. */
export default function useHeldNote(id) {
  const {notes} = useStore();
  const [note] = useState(() => notes.get(id));
  useEffect(() => {
    const release = notes.hold(note);
    return () => {
      release();
    };
  }, [notes, note]);
  return note;
}
