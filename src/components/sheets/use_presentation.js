import {useEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {closeOrphanedSheets} from './queue';

const RETRY_MS = 1500;

/**
 * iOS shows no modal over a picker or a viewer, and never tries again. So until the
 * sheet has opened, `tries` keeps rising, as a key that makes it anew.
 */
export default function usePresentation() {
  const ref = useRef(null);
  const [tries, setTries] = useState(0);
  const [isWaiting, setWaiting] = useState(Platform.OS === 'ios');
  useEffect(() => {
    if (isWaiting) {
      if (tries > 0) {
        ref.current.show();
      }
      const timer = setTimeout(setTries, RETRY_MS, tries + 1);
      return () => clearTimeout(timer);
    }
  }, [isWaiting, tries]);
  function onOpen() {
    setWaiting(false);
    closeOrphanedSheets();
  }
  return {tries, ref, onOpen};
}
