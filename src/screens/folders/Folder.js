import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import FolderNotes from '../../components/folders/folder_notes';
import SelectionBar from '../../components/folders/selection_bar';
import FolderHeader from '../../components/header/folder_header';
import useLibraryRefresh from '../../components/hooks/use_library_refresh';
import useScreens from '../../components/hooks/use_screens';
import useLeaveWhen from '../../components/hooks/use_leave_when';
import useModel from '../../components/hooks/use_model';
import {FloatingButton} from '../../components/parts/button';
import Screen from '../../components/shell/screen';
import NoteList from '../../stores/models/NoteList';

export default observer(function FolderScreen({route, navigation}) {
  const screens = useScreens();
  const list = useModel(NoteList, {
    folder_id: route.params.id,
    view_id: route.params.view_id,
  });
  const {folder, is_selecting} = list;
  useLibraryRefresh(list.update);
  useLeaveWhen(!folder);
  // The system's Back leaves Select mode first.
  usePreventRemove(is_selecting, list.stopSelecting);
  if (!folder) {
    return null;
  }
  function addNote() {
    if (navigation.isFocused()) {
      screens.showNewNote(folder);
      // A filter would probably hide it.
      list.setFilters({});
    }
  }
  return (
    <Screen
      footer={is_selecting && <SelectionBar list={list} />}
      floating={
        !is_selecting &&
        folder.note_count > 0 && (
          <FloatingButton title="New note" icon="plus" onPress={addNote} />
        )
      }>
      <FolderHeader list={list} folder={folder} />
      <FolderNotes list={list} folder={folder} />
    </Screen>
  );
});
