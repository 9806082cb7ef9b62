import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Modal, Pressable, StyleSheet, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../theme/theme';
import {FONTS} from '../theme/tokens';

function BarButton({title, fontFamily, onPress}) {
  const {colors} = useTheme();
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <Text style={[styles.buttonText, {color: colors.accent, fontFamily}]}>
        {title}
      </Text>
    </Pressable>
  );
}

function Question({mode, value, onPick, onCancel}) {
  const {colors, is_dark} = useTheme();
  const insets = useSafeAreaInsets();
  const [date, setDate] = useState(value);
  const [answer, setAnswer] = useState(null);
  const cancel = () => setAnswer(first => first ?? 'cancel');
  const confirm = () => setAnswer(first => first ?? 'done');

  // The caller hears only once the modal has gone: until then, iOS would refuse
  // to present another, or to close the sheet underneath.
  return (
    <Modal
      transparent
      animationType="fade"
      visible={answer === null}
      onRequestClose={cancel}
      onDismiss={() => (answer === 'done' ? onPick(date) : onCancel())}>
      <View style={styles.page} onAccessibilityEscape={cancel}>
        <Pressable
          accessible={false}
          onPress={cancel}
          style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
        />
        <View
          style={[
            styles.sheet,
            {backgroundColor: colors.raised, paddingBottom: insets.bottom},
          ]}>
          <View style={styles.bar}>
            <BarButton
              title="Cancel"
              fontFamily={FONTS.regular}
              onPress={cancel}
            />
            <BarButton
              title="Done"
              fontFamily={FONTS.semibold}
              onPress={confirm}
            />
          </View>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={date}
            onValueChange={(event, chosen) => setDate(chosen)}
            accentColor={colors.accent}
            themeVariant={is_dark ? 'dark' : 'light'}
            style={styles.picker}
          />
        </View>
      </View>
    </Modal>
  );
}

// iOS has a picker but no dialog around it. A new mode is a new question.
export default function DateModal(props) {
  return <Question key={props.mode} {...props} />;
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'flex-end'},
  sheet: {borderTopLeftRadius: 20, borderTopRightRadius: 20, paddingTop: 4},
  bar: {flexDirection: 'row', justifyContent: 'space-between'},
  button: {minHeight: 48, justifyContent: 'center', paddingHorizontal: 16},
  buttonText: {fontSize: 17},
  pressed: {opacity: 0.6},
  picker: {alignSelf: 'center'},
});
