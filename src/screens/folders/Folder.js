import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useStore} from '../../components/app_context';
import FolderNotes from '../../components/folders/folder_notes';
import SelectionBar from '../../components/folders/selection_bar';
import FolderHeader from '../../components/header/folder_header';
import useLibraryRefresh from '../../components/hooks/use_library_refresh';
import useScreens from '../../components/hooks/use_screens';
import useLeaveWhen from '../../components/hooks/use_leave_when';
import {FloatingButton} from '../../components/parts/button';
import Deferred from '../../components/parts/deferred';
import Screen from '../../components/shell/screen';

const NewNoteButton = observer(({list}) => {
  const navigation = useNavigation();
  const screens = useScreens();
  function addNote() {
    if (navigation.isFocused()) {
      screens.showNewNote(list.folder);
      // A filter would probably hide it.
      list.setFilters({});
    }
  }
  return (
    list.has_notes && (
      <FloatingButton title="New note" icon="plus" onPress={addNote} />
    )
  );
});

export default observer(function FolderScreen({route}) {
  const {prefetch} = useStore();
  const {id: folder_id, view_id} = route.params;
  const [list] = useState(() => prefetch.takeList({folder_id, view_id}));
  const {has_folder, is_selecting} = list;
  useLibraryRefresh(list.update);
  useLeaveWhen(!has_folder);
  // The system's Back leaves Select mode first.
  usePreventRemove(is_selecting, list.stopSelecting);
  return (
    has_folder && (
      <Screen
        footer={is_selecting && <SelectionBar list={list} />}
        floating={
          !is_selecting && (
            <Deferred>
              <NewNoteButton list={list} />
            </Deferred>
          )
        }>
        <FolderHeader list={list} />
        <FolderNotes list={list} />
      </Screen>
    )
  );
});
