import {StyleSheet, View} from 'react-native';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import {CORNER} from '../../theme/tokens';
import useAnnouncement from '../hooks/use_announcement';
import {IconButton, TextButton} from './button';
import Icon from './icon';
import Txt from './txt';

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
  useAnnouncement(message);
  return (
    <View
      role="alert"
      style={[layout.row, styles.banner, {backgroundColor: tint}]}>
      <Icon name={icon} size={18} color={ink} />
      <Txt face="small" style={styles.message}>
        {message}
      </Txt>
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
  );
}

const styles = StyleSheet.create({
  banner: {marginVertical: 6, paddingStart: 12, borderRadius: CORNER},
  dismiss: {marginStart: -20},
  message: {flex: 1, paddingVertical: 10},
});
