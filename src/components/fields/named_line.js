import {StyleSheet, View, useWindowDimensions} from 'react-native';
import layout from '../../theme/layout';
import {TOUCH} from '../../theme/tokens';
import Txt from '../parts/txt';

const NAME_WIDTH = 80;

/** A field's name, with its input or its value beside it. */
export function NamedLine({name, children}) {
  const {fontScale} = useWindowDimensions();
  const minWidth = NAME_WIDTH * Math.min(fontScale, 1.5);
  return (
    <View style={styles.line}>
      <Txt
        face="small"
        color="soft"
        lines={3}
        style={[styles.name, {minWidth}]}>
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
    alignSelf: 'flex-start',
    marginVertical: 12,
  },
  controls: {flexDirection: 'row', alignItems: 'center', minHeight: TOUCH},
});
