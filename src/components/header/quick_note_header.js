import {useNavigation} from '@react-navigation/native';
import AddAnother from '../keyboard/add_another';
import {TextButton} from '../parts/button';
import Deferred from '../parts/deferred';
import TopBar from './top_bar';

export default function QuickNoteHeader({note}) {
  const navigation = useNavigation();

  // Closes once the note is saved. After a failure, it asks before leaving.
  async function finish() {
    if (
      (note.status === 'failed' || (await note.saveWithInitialText())) &&
      navigation.isFocused()
    ) {
      navigation.goBack();
    }
  }

  return (
    <TopBar title="Quick note" face="name">
      <Deferred>
        <AddAnother note={note} screen="QuickNote" />
        <TextButton title="Done" onPress={finish} />
      </Deferred>
    </TopBar>
  );
}
