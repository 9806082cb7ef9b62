import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import {useStore} from '../app_context';
import Chip from '../parts/chip';
import Icon from '../parts/icon';
import Txt from '../parts/txt';
import {chooseFolder} from '../sheets/questions';
import {SaveMark} from './save_state';

/** Where a note is, and whether it is saved. */
export const FolderLine = observer(({note}) => {
  const {name, icon, color} = note.folder;
  const {ink} = useTone(color);
  return (
    <View style={layout.tightRow}>
      <Icon name={icon} size={14} color={ink} />
      <Txt face="tiny" color={ink} lines={1} style={layout.shrink}>
        {name}
      </Txt>
      <SaveMark note={note} follows />
    </View>
  );
});

/** The same for Quick note, where the folder can be changed. */
export const FolderChipLine = observer(({note, onChosen}) => {
  const {folders} = useStore();
  async function change() {
    const folder = await chooseFolder(
      'Save this note in',
      folders.destinations,
      note.folder,
    );
    if (folder) {
      note.setFolder(folder);
    }
    onChosen();
  }
  return (
    <View style={[layout.row, styles.apart]}>
      <Chip
        label={`Folder: ${note.folder.name}`}
        title={note.folder.name}
        icon={note.folder.icon}
        opens
        onPress={change}
      />
      <SaveMark note={note} />
    </View>
  );
});

const styles = StyleSheet.create({apart: {justifyContent: 'space-between'}});
