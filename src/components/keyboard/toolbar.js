import {ScrollView, View} from 'react-native';
import {themed} from '../../theme/theme';
import {CORNER} from '../../theme/tokens';
import {IconButton} from '../parts/button';

/** A button in a toolbar. One that can be on or off is given `isOn`. */
export function Tool({isOn, onPress, ...props}) {
  const styles = useStyles();
  return (
    <IconButton
      color={isOn ? 'accent' : 'text'}
      accessibilityState={{selected: isOn}}
      onPress={() => onPress()}
      style={[styles.tool, isOn && styles.on]}
      {...props}
    />
  );
}

/** The slim bar above the keyboard. It scrolls on phones too narrow for it. */
export default function Toolbar({label, children}) {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label={label} style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tools}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = themed(colors => ({
  bar: {borderTopWidth: 1, borderTopColor: colors.line},
  tools: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  // Eight fit on the narrowest phone.
  tool: {flexGrow: 1, width: 38, maxWidth: 52},
  on: {borderRadius: CORNER, backgroundColor: colors.well},
}));
