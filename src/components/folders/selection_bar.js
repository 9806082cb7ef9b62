import {observer} from 'mobx-react';
import {View} from 'react-native';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import {MARGIN} from '../../theme/tokens';
import {useStore} from '../app_context';
import {moveNotes} from '../notes/note_actions';
import Button from '../parts/button';
import {editSelection} from './edit_values';

export default observer(function SelectionBar({list}) {
  const styles = useStyles();
  const store = useStore();
  const actOn = action => ({
    disabled: list.selection.size === 0,
    style: layout.fill,
    onPress: async () =>
      (await action([...list.selection])) && list.stopSelecting(),
  });
  return (
    <View style={[layout.row, styles.bar]}>
      <Button
        title="Move"

        {...actOn(ids => moveNotes(store, ids, list.folder_id))}
      />
      <Button title="Edit" kind="plain" {...actOn(() => editSelection(list))} />
      <Button
        title="Delete"
        kind="danger_text"
        {...actOn(store.trash.deleteNotes)}
      />
    </View>
  );
});

const useStyles = themed(colors => ({
  bar: {
    paddingHorizontal: MARGIN,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
