import {View} from 'react-native';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import {MARGIN} from '../../theme/tokens';
import useBottomInset from '../hooks/use_bottom_inset';
import Toasts from './toasts';

/**
 * A screen's frame. Toasts stack above the `floating` button. The `footer` rides
 * on the keyboard; above it toasts take room, so as not to cover the cursor.
 */
export default function Screen({ruled, floating, footer, children}) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <View style={[layout.fill, ruled && styles.ruled, {paddingBottom}]}>
      <View style={layout.fill}>
        {children}
        {!footer && (
          <View style={styles.overlay}>
            <Toasts />
            {floating}
          </View>
        )}
      </View>
      {footer && <Toasts style={styles.aboveFooter} />}
      {footer}
    </View>
  );
}

const useStyles = themed(colors => ({
  ruled: {borderTopWidth: 1, borderTopColor: colors.line},
  aboveFooter: {marginHorizontal: MARGIN, marginBottom: 6},
  overlay: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    bottom: MARGIN,
    gap: 8,
    pointerEvents: 'box-none',
  },
}));
