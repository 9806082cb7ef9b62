import {Children} from 'react';
import {Switch, View} from 'react-native';
import layout from '../../theme/layout';
import {themed, useTheme} from '../../theme/theme';
import {CORNER} from '../../theme/tokens';
import {TextButton} from './button';
import Icon from './icon';
import Touchable from './touchable';
import Txt from './txt';

export function SectionLabel({title, style}) {
  const styles = useStyles();
  return (
    <Txt
      role="heading"
      face="small"
      weight="semibold"
      color="soft"
      style={[styles.label, style]}>
      {title}
    </Txt>
  );
}

/** A section's label, with a text button at its end. */
export function SectionHeader({title, action, ...button}) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <SectionLabel title={title} style={layout.fill} />
      {!!action && <TextButton title={action} face="small" {...button} />}
    </View>
  );
}

export function Introduction({text}) {
  const styles = useStyles();
  return (
    <Txt face="small" color="soft" style={styles.introduction}>
      {text}
    </Txt>
  );
}

/** One row's share of a group, for lists that draw their rows one by one. */
export function GroupItem({index, count, style, children}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
        style,
      ]}>
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** Rows on one rounded ground, with lines between. */
export function Group({style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.item, styles.first, styles.last, style]}>
      {Children.toArray(children).flatMap((child, index) => [
        index > 0 && <View key={`above ${child.key}`} style={styles.divider} />,
        child,
      ])}
    </View>
  );
}

/** `leading` and `trailing` stand in for the icon and the chevron. */
export function Row({
  icon,
  leading,
  title,
  detail,
  detailLines = 3,
  value,
  trailing,
  weight,
  color,
  style,
  ...props
}) {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[styles.row, style]} {...props}>
      {leading ??
        (icon && <Icon name={icon} size={20} color={color ?? 'soft'} />)}
      <View style={layout.fill}>
        <Txt weight={weight} color={color} lines={2}>
          {title}
        </Txt>
        {!!detail && (
          <Txt face="small" color="soft" lines={detailLines}>
            {detail}
          </Txt>
        )}
      </View>
      {value !== undefined && (
        <Txt face="small" color="soft" lines={1} style={styles.value}>
          {value}
        </Txt>
      )}
      {trailing ??
        (props.onPress && <Icon name="forward" size={18} color="soft" />)}
    </Frame>
  );
}

export function SwitchRow({isOn, onChange, ...props}) {
  const {colors} = useTheme();
  const control = (
    <Switch
      // A phone's switch does not read `aria-label`.
      accessibilityLabel={props.title}
      value={isOn}
      onValueChange={onChange}
      trackColor={{true: colors.accent, false: colors.track}}
      thumbColor="#FFFFFF"
    />
  );
  return <Row trailing={control} {...props} />;
}

const useStyles = themed(colors => ({
  label: {marginTop: 20, marginBottom: 8},
  header: {flexDirection: 'row', alignItems: 'baseline', marginEnd: -12},
  introduction: {marginVertical: 14},
  item: {paddingHorizontal: 14, backgroundColor: colors.well},
  first: {borderTopLeftRadius: CORNER, borderTopRightRadius: CORNER},
  last: {borderBottomLeftRadius: CORNER, borderBottomRightRadius: CORNER},
  // A faint ink rather than the line colour, so that it suits tinted grounds too.
  divider: {height: 1, backgroundColor: colors.text, opacity: 0.08},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingVertical: 9,
  },
  value: {maxWidth: '45%'},
}));
