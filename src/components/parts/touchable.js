import {Pressable, StyleSheet} from 'react-native';
import {DOUBLE_TAP_MS} from '../../theme/tokens';

const DOUBLE_TAP_DISTANCE = 24;

let lastRemoval = null;

const repeatsRemoval = ({x, y, at}) =>
  at - lastRemoval?.at < DOUBLE_TAP_MS &&
  Math.hypot(x - lastRemoval.x, y - lastRemoval.y) < DOUBLE_TAP_DISTANCE;

/**
 * After a tap on one that `removesItself`, something else slides under the
 * finger, so the second half of a double tap is ignored.
 */
export default function Touchable({
  label,
  role = 'button',
  removesItself,
  onPress,
  style,
  ...props
}) {
  function press(event) {
    const {pageX: x, pageY: y} = event.nativeEvent;
    const tap = {x, y, at: Date.now()};
    if (!repeatsRemoval(tap)) {
      lastRemoval = removesItself && x ? tap : null;
      onPress?.(event);
    }
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      // A browser would wait, and a phone does not.
      delayPressIn={0}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
