import {StyleSheet, View, useWindowDimensions} from 'react-native';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import {CORNER} from '../../theme/tokens';
import useAnnouncement from '../hooks/use_announcement';
import {IconButton, TextButton} from './button';
import Icon from './icon';
import Txt from './txt';

// With less room than this, as in large text, the action moves below.
const MESSAGE_WIDTH = 104;

/** A lasting notice within a screen, with the one thing to do about it. */
export default function Banner({
  icon,
  color,
  message,
  action,
  onPress,
  dismiss,
}) {
  const {ink, tint} = useTone(color);
  const minWidth = MESSAGE_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  useAnnouncement(message);
  return (
    <View
      role="alert"
      style={[layout.row, styles.banner, {backgroundColor: tint}]}>
      <Icon name={icon} size={18} color={ink} />
      <Txt face="small" style={[styles.message, {minWidth}]}>
        {message}
      </Txt>
      <View style={[layout.row, styles.actions]}>
        <TextButton
          title={action}
          face="small"
          color={color === 'slate' ? 'accent' : ink}
          onPress={() => onPress()}
        />
        {dismiss && (
          <IconButton
            icon="close"
            size={16}
            color="soft"
            removesItself
            style={styles.dismiss}
            {...dismiss}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {marginStart: 'auto'},
  banner: {
    flexWrap: 'wrap',
    rowGap: 0,
    marginVertical: 6,
    paddingStart: 12,
    borderRadius: CORNER,
  },
  dismiss: {marginStart: -20},
  message: {flex: 1, paddingVertical: 10, paddingEnd: 8},
});
