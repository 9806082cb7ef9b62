import {StyleSheet, View} from 'react-native';
import layout from '../../theme/layout';
import {TOUCH} from '../../theme/tokens';
import Txt from '../parts/txt';
import FieldValue from './field_value';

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

export default function ValueLine({value, children}) {
  return (
    <NamedLine name={value.name}>
      <Controls>
        <View style={styles.value}>
          <FieldValue value={value} lines={6} selectable />
        </View>
        {children}
      </Controls>
    </NamedLine>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: 8},
  name: {width: '29%', alignSelf: 'flex-start', marginVertical: 12},
  controls: {flexDirection: 'row', alignItems: 'center', minHeight: TOUCH},
  value: {flex: 1, paddingVertical: 8, paddingEnd: 8},
});
