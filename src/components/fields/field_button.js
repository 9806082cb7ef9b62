import {StyleSheet} from 'react-native';
import {IconButton} from '../parts/button';

/** A small button at the end of a field's line, reaching into its margin. */
export default function FieldButton(props) {
  return <IconButton size={18} color="soft" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({button: {marginEnd: -12}});
