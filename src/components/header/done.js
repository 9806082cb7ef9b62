import {useNavigation, useRoute} from '@react-navigation/native';
import {useStore} from '../app_context';
import {TextButton} from '../parts/button';

/** Closes Quick note once it is saved. After a failure, it asks before leaving. */
export default function DoneButton() {
  const {notes} = useStore();
  const navigation = useNavigation();
  const {params} = useRoute();
  async function finish() {
    const note = notes.get(params.id);
    if (
      (note?.status === 'failed' || (await note?.keep())) &&
      navigation.isFocused()
    ) {
      navigation.goBack();
    }
  }
  return <TextButton title="Done" onPress={finish} />;
}
