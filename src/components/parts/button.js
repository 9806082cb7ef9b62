import {StyleSheet} from 'react-native';
import layout from '../../theme/layout';
import {useTheme} from '../../theme/theme';
import {CORNER, TOUCH} from '../../theme/tokens';
import Icon from './icon';
import Touchable from './touchable';
import Txt from './txt';

/** Ground and ink. */
const KINDS = {
  main: ['accent', 'on_accent'],
  plain: ['well', 'text'],
  inset: ['background', 'text'],
  danger: ['danger', 'on_danger'],
  danger_text: ['well', 'danger'],
};

export default function Button({title, icon, kind = 'main', style, ...props}) {
  const {colors} = useTheme();
  const [ground, ink] = KINDS[kind];
  return (
    <Touchable
      style={[styles.button, {backgroundColor: colors[ground]}, style]}
      {...props}>
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Txt weight="semibold" color={ink} style={[layout.shrink, styles.title]}>
        {title}
      </Txt>
    </Touchable>
  );
}

export const FloatingButton = props => (
  <Button style={styles.floating} {...props} />
);

export function TextButton({title, face, color = 'accent', ...props}) {
  return (
    <Touchable style={styles.text} {...props}>
      <Txt
        face={face}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1.4}>
        {title}
      </Txt>
    </Touchable>
  );
}

export function IconButton({icon, color, filled, size, style, ...props}) {
  return (
    <Touchable style={[styles.icon, style]} {...props}>
      <Icon name={icon} color={color} filled={filled} size={size} />
    </Touchable>
  );
}

const centred = {alignItems: 'center', justifyContent: 'center'};

const styles = StyleSheet.create({
  button: {
    ...centred,
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: CORNER,
  },
  title: {textAlign: 'center'},
  floating: {
    alignSelf: 'flex-end',
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: 28,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)',
  },
  text: {...centred, minWidth: TOUCH, minHeight: TOUCH, paddingHorizontal: 12},
  icon: {...centred, width: TOUCH, height: TOUCH},
});

export const iconButtonStyle = styles.icon;
