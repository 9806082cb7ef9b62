import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import layout from '../../theme/layout';
import {MARGIN} from '../../theme/tokens';
import {TextButton} from '../parts/button';
import Txt from '../parts/txt';

/** Lighter than the stack's header, since the first key waits for it. */
export default function QuickNoteHeader({note}) {
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();

  // Closes once the note is saved. After a failure, it asks before leaving.
  async function finish() {
    if (
      (note.status === 'failed' || (await note.keep())) &&
      navigation.isFocused()
    ) {
      navigation.goBack();
    }
  }

  return (
    <View style={[layout.row, styles.bar, {marginTop: top}]}>
      <Txt role="heading" face="name" style={layout.fill}>
        Quick note
      </Txt>
      <TextButton title="Done" onPress={finish} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: 56, paddingStart: MARGIN, paddingEnd: 4},
});
