import {StyleSheet, View} from 'react-native';
import {useTone} from '../../theme/theme';
import Icon from './icon';

/** An icon on a rounded square, in one of the folder colours. */
export default function Tile({icon, color, size = 40, outlined}) {
  const {ink, tint} = useTone(color);
  const shape = {width: size, height: size, borderRadius: size * 0.28};
  return (
    <View
      style={[
        styles.tile,
        shape,
        {backgroundColor: tint, borderColor: ink},
        outlined && styles.outlined,
      ]}>
      <Icon name={icon} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  outlined: {borderWidth: 1.5},
});
