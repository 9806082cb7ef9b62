import {StyleSheet, View} from 'react-native';
import layout from '../../theme/layout';
import {TOUCH} from '../../theme/tokens';
import Txt from '../parts/txt';

/** A field's name, with its input or its value beside it. */
export function NamedLine({name, children}) {
  return (
    <View style={styles.line}>
      <Txt face="small" color="soft" lines={3} style={styles.name}>
        {name}
      </Txt>
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

export const Controls = ({children}) => (
  <View style={styles.controls}>{children}</View>
);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: 8},
  name: {
    width: '26%',
    minWidth: 80,
    alignSelf: 'flex-start',
    marginVertical: 12,
  },
  controls: {flexDirection: 'row', alignItems: 'center', minHeight: TOUCH},
});
