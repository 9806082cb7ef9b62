import {StyleSheet, View} from 'react-native';
import {FOLDER_ICONS} from '../../theme/tokens';
import {IconChoice} from '../folders/look_picker';
import Sheet, {useCloseSheet} from './sheet';

export default function IconsSheet({icon, color}) {
  const close = useCloseSheet();
  return (
    <Sheet title="Icon">
      <View style={styles.grid}>
        {FOLDER_ICONS.map(name => (
          <IconChoice
            key={name}
            name={name}
            color={color}
            selected={name === icon}
            onPress={() => close(name)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 16,
  },
});
