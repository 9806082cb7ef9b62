import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import layout from '../../theme/layout';
import {MARGIN} from '../../theme/tokens';
import Txt from '../parts/txt';

/**
 * The header of a screen with no Back. It is lighter than the stack's, which a
 * quick note's first keystroke would wait for, and iOS does not centre its title.
 */
export default function TopBar({title, face, children}) {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {marginTop: top}]}>
      <Txt
        role="heading"
        face={face}
        lines={1}
        maxFontSizeMultiplier={1.4}
        style={layout.fill}>
        {title}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingStart: MARGIN,
    paddingEnd: 4,
  },
});
