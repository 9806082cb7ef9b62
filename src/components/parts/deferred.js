import {useDeferredValue} from 'react';
import {View} from 'react-native';

/** Draws its children just after the rest of a new screen, keeping `height` for them. */
export default function Deferred({height, immediate = false, children}) {
  return useDeferredValue(true, immediate) ? (
    children
  ) : (
    <View style={{height}} />
  );
}
