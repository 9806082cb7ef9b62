import {StyleSheet, View} from 'react-native';
import FieldValue from './field_value';
import {Controls, NamedLine} from './named_line';

export default function ValueLine({value, children}) {
  return (
    <NamedLine name={value.name}>
      <Controls>
        <View style={styles.value}>
          <FieldValue value={value} lines={0} selectable />
        </View>
        {children}
      </Controls>
    </NamedLine>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1, paddingVertical: 8, paddingEnd: 8},
});
