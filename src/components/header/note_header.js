import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useWindowDimensions} from 'react-native';
import {useStore} from '../app_context';
import useScreens from '../hooks/use_screens';
import {noteActions} from '../notes/note_actions';
import {IconButton} from '../parts/button';
import MoreMenu from '../parts/more_menu';
import {editReminder} from '../reminders/edit_reminder';
import Header from './header';
import HeaderTitle from './header_title';

// A native header does not narrow its title to fit between the buttons.
const BUTTONS_WIDTH = 170;

/** Once the note's own title has scrolled away it shows here, in place of three buttons. */
export default observer(function NoteHeader({note, isScrolled}) {
  const store = useStore();
  const navigation = useNavigation();
  const maxWidth = useWindowDimensions().width - BUTTONS_WIDTH;
  const {move, duplicate, shareText, exportFile, remove} = noteActions(
    store,
    note,
    useScreens(),
  );

  const onceStored = (action, otherwise) => async () =>
    (await note.saveWithInitialText()) &&
    (note.is_stored ? action() : otherwise());
  const sayEmpty = () => store.toasts.show({message: 'Write something first'});

  const buttons = [
    {
      title: 'Add reminder',
      icon: 'bell',
      symbol: 'bell',
      run: () => editReminder(note),
    },
    {
      title: 'History',
      icon: 'history',
      symbol: 'clock.arrow.circlepath',
      run: () => navigation.navigate('History', {id: note.id}),
    },
    {
      ...remove,
      title: 'Delete note',
      icon: 'trash',
      run: onceStored(remove.run, navigation.goBack),
    },
  ];
  const menu = [
    {title: 'Find', symbol: 'magnifyingglass', run: () => note.find('')},
    {...move, run: onceStored(move.run, sayEmpty)},
    {...duplicate, run: onceStored(duplicate.run, sayEmpty)},
    {
      ...shareText,
      run: () => (note.is_worth_keeping ? shareText.run() : sayEmpty()),
    },
    {...exportFile, run: onceStored(exportFile.run, sayEmpty)},
  ];
  const right = (
    <>
      <IconButton
        label={note.pinned ? 'Unpin note' : 'Pin note'}
        icon="pin"
        color={note.pinned ? 'accent' : 'text'}
        filled={note.pinned}
        onPress={() => note.setPinned(!note.pinned)}
      />
      {!isScrolled &&
        buttons.map(({title, icon, run}) => (
          <IconButton key={title} label={title} icon={icon} onPress={run} />
        ))}
      <MoreMenu actions={isScrolled ? [...menu, ...buttons] : menu} />
    </>
  );
  const title = isScrolled && (
    <HeaderTitle style={{maxWidth}}>{note.label}</HeaderTitle>
  );
  return <Header title={title || ''} right={right} />;
});
