import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import layout from '../../theme/layout';
import {MARGIN} from '../../theme/tokens';
import HeaderTitle from './header_title';

/**
 * The header of a screen with no Back. It is lighter than the stack's, which a
 * quick note's first keystroke would wait for, and iOS does not centre its title.
 */
export default function TopBar({title, face, children}) {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {marginTop: top}]}>
      <HeaderTitle face={face} style={layout.fill}>
        {title}
      </HeaderTitle>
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
