import {useNavigation, useRoute} from '@react-navigation/native';
import {useStore} from '../app_context';
import {TextButton} from '../parts/button';

/** Closes Quick note once it is saved. If saving fails, the text stays in view. */
export default function DoneButton() {
  const {notes} = useStore();
  const navigation = useNavigation();
  const {params} = useRoute();
  async function finish() {
    if ((await notes.get(params.id)?.keep()) && navigation.isFocused()) {
      navigation.goBack();
    }
  }
  return <TextButton title="Done" onPress={finish} />;
}
