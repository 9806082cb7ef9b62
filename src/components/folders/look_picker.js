import {observer} from 'mobx-react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {capitalised} from '../../rules/words';
import {useTone} from '../../theme/theme';
import {FOLDER_COLORS, FOLDER_ICONS, MARGIN, TOUCH} from '../../theme/tokens';
import {SectionLabel} from '../parts/group';
import Tile from '../parts/tile';
import Touchable from '../parts/touchable';
import {openSheet} from '../sheets/queue';

function Swatch({name, selected, onPress}) {
  const {ink} = useTone(name);
  return (
    <Touchable
      role="radio"
      label={capitalised(name)}
      aria-checked={selected}
      onPress={onPress}
      style={styles.swatch}>
      <View style={[styles.ring, selected && {borderColor: ink}]}>
        <View style={[styles.dot, {backgroundColor: ink}]} />
      </View>
    </Touchable>
  );
}

export function IconChoice({name, color, selected, onPress}) {
  return (
    <Touchable
      role="radio"
      label={`${capitalised(name)} icon`}
      aria-checked={selected}
      onPress={onPress}>
      <Tile
        icon={name}
        color={selected ? color : 'slate'}
        size={TOUCH}
        outlined={selected}
      />
    </Touchable>
  );
}

export default observer(function LookPicker({draft}) {
  const {color, icon} = draft;
  const room =
    Math.floor((useWindowDimensions().width - MARGIN) / (TOUCH + 8)) - 1;
  const first = FOLDER_ICONS.slice(0, room);
  const icons = first.includes(icon) ? first : [icon, ...first.slice(0, -1)];

  async function chooseIcon() {
    draft.setIcon((await openSheet('icons', {color, icon})) ?? icon);
  }

  return (
    <>
      <SectionLabel title="Colour" />
      <View role="radiogroup" aria-label="Colour" style={styles.line}>
        {Object.keys(FOLDER_COLORS).map(name => (
          <Swatch
            key={name}
            name={name}
            selected={name === color}
            onPress={() => draft.setColor(name)}
          />
        ))}
      </View>
      <SectionLabel title="Icon" />
      <View style={styles.line}>
        {icons.map(name => (
          <IconChoice
            key={name}
            name={name}
            color={color}
            selected={name === icon}
            onPress={() => draft.set({icon: name})}
          />
        ))}
        <Touchable label="More icons" onPress={chooseIcon}>
          <Tile icon="more" color="slate" size={TOUCH} />
        </Touchable>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  line: {flexDirection: 'row', justifyContent: 'space-between'},
  swatch: {
    flex: 1,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: 20,
    borderColor: 'transparent',
  },
  dot: {width: 30, height: 30, borderRadius: 15},
});
