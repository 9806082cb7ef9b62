import {startTransition, useEffect, useState} from 'react';
import {View} from 'react-native';

/** Draws its children after a new screen's first frame, which has `meanwhile` or a gap of `height`. */
export default function Deferred({
  height,
  meanwhile,
  immediate = false,
  children,
}) {
  const [isDue, setDue] = useState(immediate);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setDue(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue
    ? children
    : (meanwhile ?? (height > 0 && <View style={{height}} />));
}
