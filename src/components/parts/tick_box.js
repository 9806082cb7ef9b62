import {View} from 'react-native';
import {themed} from '../../theme/theme';
import Icon from './icon';

export default function TickBox({checked}) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon name="check" size={16} color="on_accent" />}
    </View>
  );
}

const useStyles = themed(colors => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.soft,
  },
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
