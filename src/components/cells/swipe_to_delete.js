import {useEffect, useRef, useState} from 'react';
import {Animated, Dimensions, Platform, View} from 'react-native';
import {PanGestureHandler, State} from 'react-native-gesture-handler';
import {themed} from '../../theme/theme';
import {CORNER} from '../../theme/tokens';
import Icon from '../parts/icon';

const FAR_ENOUGH = 96;
const LONG_PRESS_MS = 400;
// A swipe to the right stays the system's way back.
const LEFTWARDS = -10;
const useNativeDriver = Platform.OS !== 'web';

function createMotion() {
  const pull = new Animated.Value(0);
  const translateX = pull.interpolate({
    inputRange: [-1, 0],
    outputRange: [-1, 0],
    extrapolateRight: 'clamp',
  });
  return {
    style: {transform: [{translateX}]},
    follow: Animated.event([{nativeEvent: {translationX: pull}}], {
      useNativeDriver,
    }),
    slideTo: toValue =>
      new Promise(resolve =>
        Animated.timing(pull, {toValue, duration: 140, useNativeDriver}).start(
          resolve,
        ),
      ),
    reset: () => pull.setValue(0),
  };
}

/**
 * The library's Swipeable would double the views in each card. `id` names what is
 * shown, since a list gives one of these many rows in turn.
 */
export default function SwipeToDelete({
  id,
  enabled,
  onDelete,
  style,
  children,
}) {
  const styles = useStyles();
  const touch = useRef({});
  const [motion] = useState(createMotion);
  const [pulledId, setPulledId] = useState(null);
  const isPulled = pulledId === id;
  useEffect(() => (isPulled ? motion.reset : undefined), [isPulled, motion]);

  async function onStateChange({nativeEvent: {state, oldState, translationX}}) {
    if (state === State.BEGAN) {
      touch.current = {id, at: Date.now()};
    } else if (state === State.ACTIVE) {
      // A finger that rested first has opened the card's menu.
      touch.current.is_swipe = Date.now() - touch.current.at < LONG_PRESS_MS;
      setPulledId(touch.current.is_swipe ? id : null);
    } else if (oldState === State.ACTIVE) {
      const {is_swipe, id: touchedId} = touch.current;
      await (is_swipe &&
      touchedId === id &&
      state === State.END &&
      translationX < -FAR_ENOUGH
        ? Promise.all([
            motion.slideTo(-Dimensions.get('window').width),
            onDelete(),
          ])
        : motion.slideTo(0));
      setPulledId(null);
    }
  }

  return (
    <PanGestureHandler
      enabled={enabled}
      activeOffsetX={LEFTWARDS}
      touchAction="pan-y"
      onGestureEvent={motion.follow}
      onHandlerStateChange={onStateChange}>
      <Animated.View style={[style, motion.style]}>
        {children}
        {isPulled && (
          <View style={styles.beside}>
            <Icon name="trash" color="on_danger" />
          </View>
        )}
      </Animated.View>
    </PanGestureHandler>
  );
}

const useStyles = themed(colors => ({
  beside: {
    position: 'absolute',
    left: '100%',
    width: '100%',
    height: '100%',
    marginLeft: 8,
    justifyContent: 'center',
    paddingLeft: 32,
    borderRadius: CORNER,
    backgroundColor: colors.danger,
  },
}));
