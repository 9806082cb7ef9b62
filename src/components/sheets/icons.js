import {StyleSheet, View} from 'react-native';
import {FOLDER_ICONS} from '../../theme/tokens';
import {IconChoice} from '../folders/look_picker';
import Sheet, {useAnswerSheet} from './sheet';

export default function IconsSheet({icon, color}) {
  const answer = useAnswerSheet();
  return (
    <Sheet title="Icon">
      <View style={styles.grid}>
        {FOLDER_ICONS.map(name => (
          <IconChoice
            key={name}
            name={name}
            color={color}
            selected={name === icon}
            onPress={() => answer(name)}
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
