import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {useTheme} from '../../theme/theme';
import {FLOATING_CLEARANCE, SMALL_PHONE} from '../../theme/tokens';
import useDelay from '../hooks/use_delay';
import Button from './button';
import Tile from './tile';
import Txt from './txt';

/** What a screen shows in place of its content. Children are its buttons. */
export default function EmptyState({
  icon,
  color = 'teal',
  title,
  message,
  children,
}) {
  const isShort = useWindowDimensions().height < SMALL_PHONE.height;
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isShort && styles.compact]}
      keyboardShouldPersistTaps="handled">
      {!isShort && <Tile icon={icon} color={color} size={80} />}
      <Txt role="heading" face="title" style={[styles.text, styles.title]}>
        {title}
      </Txt>
      <Txt color="soft" style={styles.text}>
        {message}
      </Txt>
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

export function Loading() {
  const {colors} = useTheme();
  return useDelay(300) ? (
    <ActivityIndicator
      aria-label="Loading"
      color={colors.accent}
      style={styles.content}
    />
  ) : null;
}

/** Shows its children once `status` is ready, and until then, why not. */
export function Loaded({status, cause, onRetry, children}) {
  if (status === 'failed') {
    return (
      <EmptyState
        icon="warning"
        color="rust"
        title="This could not be read"
        message={cause ?? 'Nothing has been changed or deleted.'}>
        <Button title="Try again" onPress={() => onRetry()} />
      </EmptyState>
    );
  }
  return status === 'ready' ? children : <Loading />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 40,
    paddingTop: 24,
    paddingBottom: FLOATING_CLEARANCE,
  },
  compact: {paddingTop: 0, paddingHorizontal: 24},
  text: {textAlign: 'center'},
  title: {marginTop: 20, marginBottom: 8},
  buttons: {alignSelf: 'stretch', gap: 10, marginTop: 24},
});
