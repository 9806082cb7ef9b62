import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import {TOUCH} from '../../theme/tokens';
import Chip from '../parts/chip';
import Icon from '../parts/icon';
import Touchable from '../parts/touchable';
import Txt from '../parts/txt';
import {chooseFolder} from '../sheets/questions';
import {moveNotes} from './note_actions';
import {SaveMark} from './save_state';

export const FOLDER_LINE_HEIGHT = 28;

async function changeFolder(note) {
  const folder = await chooseFolder(
    'Save this note in',
    note.root.folders.destinations,
    note.folder,
  );
  if (folder) {
    note.chooseFolder(folder);
  }
}

/** Where a note is, and whether it is saved. */
export const FolderLine = observer(({note}) => {
  const {name, icon, color} = note.folder;
  const {ink} = useTone(color);
  async function move() {
    if (await note.saveWithInitialText()) {
      await (note.is_stored
        ? moveNotes(note.root, [note.id], note.folder_id)
        : changeFolder(note));
    }
  }
  return (
    <View style={layout.tightRow}>
      <Touchable
        label={`Move from ${name}`}
        onPress={move}
        hitSlop={8}
        style={[layout.tightRow, styles.label]}>
        <Icon name={icon} size={14} color={ink} />
        <Txt face="tiny" color={ink} lines={1} style={layout.shrink}>
          {name}
        </Txt>
      </Touchable>
      <SaveMark note={note} follows />
    </View>
  );
});

/** The same for Quick note, where the folder can be changed. */
export const FolderChipLine = observer(({note, onChosen}) => {
  return (
    <View style={[layout.row, styles.apart]}>
      <Chip
        label={`Folder: ${note.folder.name}`}
        title={note.folder.name}
        icon={note.folder.icon}
        opens
        onPress={() => changeFolder(note).then(onChosen)}
      />
      <SaveMark note={note} />
    </View>
  );
});

const styles = StyleSheet.create({
  apart: {justifyContent: 'space-between'},
  label: {flexShrink: 1, minWidth: TOUCH, minHeight: FOLDER_LINE_HEIGHT},
});
