import {StyleSheet, Text} from 'react-native';
import {useTheme} from '../../theme/theme';
import {FONTS, TYPE} from '../../theme/tokens';

const faces = StyleSheet.create(TYPE);

/** All text. `color` is a theme colour's name, or a colour. */
export default function Txt({
  face = 'body',
  weight,
  color = 'text',
  lines,
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <Text
      numberOfLines={lines}
      style={[
        faces[face],
        {color: colors[color] ?? color},
        weight && {fontFamily: FONTS[weight]},
        style,
      ]}
      {...props}
    />
  );
}
