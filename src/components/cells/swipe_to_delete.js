import {useEffect, useRef, useState} from 'react';
import {Platform, View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import {themed} from '../../theme/theme';
import {CORNER} from '../../theme/tokens';
import Icon from '../parts/icon';

const FAR_ENOUGH = 96;

/** `id` names what is shown, since a list gives one of these many rows in turn. */
export default function SwipeToDelete({id, enabled, onDelete, children}) {
  const styles = useStyles();
  const swipeable = useRef(null);
  const isOpen = useRef(false);
  const [wasPulled, setPulled] = useState(false);

  function close() {
    if (isOpen.current) {
      isOpen.current = false;
      swipeable.current?.reset();
    }
  }
  useEffect(close, [id]);

  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      useNativeAnimations={Platform.OS !== 'web'}
      onSwipeableOpenStartDrag={() => setPulled(true)}
      rightThreshold={FAR_ENOUGH}
      // A swipe to the right stays the system's way back.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      onSwipeableWillOpen={async () => {
        isOpen.current = true;
        await onDelete();
        close();
      }}
      renderRightActions={() => (
        <View style={styles.behind}>
          {wasPulled && <Icon name="trash" color="on_danger" />}
        </View>
      )}>
      {children}
    </Swipeable>
  );
}

const useStyles = themed(colors => ({
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingEnd: 24,
    borderRadius: CORNER,
    backgroundColor: colors.danger,
  },
}));
