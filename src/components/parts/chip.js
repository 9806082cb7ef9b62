import {ScrollView, StyleSheet, View} from 'react-native';
import layout from '../../theme/layout';
import {useTheme} from '../../theme/theme';
import {MARGIN, TOUCH} from '../../theme/tokens';
import Icon from './icon';
import Touchable from './touchable';
import Txt from './txt';

/** With a `role` of radio or checkbox, `selected` is also told to screen readers. */
export default function Chip({
  title,
  icon,
  opens,
  selected = false,
  ground = 'well',
  color = 'text',
  onRemove,
  removeLabel = `Remove ${title}`,
  ...props
}) {
  const {colors} = useTheme();
  const ink = selected ? 'on_accent' : color;
  return (
    <View style={styles.chip}>
      <View
        style={[
          styles.pill,
          {backgroundColor: colors[selected ? 'accent' : ground]},
        ]}
      />
      <Touchable
        style={[styles.main, onRemove && styles.beforeRemove]}
        aria-checked={props.role && selected}
        {...props}>
        {icon && <Icon name={icon} size={15} color={ink} />}
        {!!title && (
          <Txt
            face="small"
            weight="medium"
            color={ink}
            lines={1}
            style={layout.shrink}>
            {title}
          </Txt>
        )}
        {opens && <Icon name="down" size={15} color={ink} />}
      </Touchable>
      {onRemove && (
        <Touchable
          label={removeLabel}
          removesItself
          onPress={onRemove}
          hitSlop={6}
          style={styles.remove}>
          <Icon name="close" size={15} color={ink} />
        </Touchable>
      )}
    </View>
  );
}

/** A line of chips that scrolls to the screen's edges from within its margins. */
export function ChipScroller({children}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {flexDirection: 'row', flexShrink: 1, minWidth: TOUCH, maxWidth: 280},
  // The pill is smaller than the area that answers a touch.
  pill: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 6,
    bottom: 6,
    borderRadius: TOUCH,
  },
  main: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH,
    minHeight: TOUCH,
    paddingHorizontal: 11,
    paddingVertical: 12,
  },
  beforeRemove: {paddingEnd: 0},
  remove: {width: 32, alignItems: 'center', justifyContent: 'center'},
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -MARGIN},
  scrolled: {gap: 8, paddingHorizontal: MARGIN},
});
