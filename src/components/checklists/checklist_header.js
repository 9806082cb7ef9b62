import {memo} from 'react';
import {View} from 'react-native';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import {FONTS, TOUCH} from '../../theme/tokens';
import FindMark from '../notes/find_mark';
import NoteInput from '../notes/note_input';
import MoreMenu from '../parts/more_menu';
import Txt from '../parts/txt';
import {addLinkedIngredients, addNoteLink} from './linking';

export default memo(function ChecklistHeader({
  note,
  blockId,
  title,
  merges,
  total,
  ticked,
}) {
  const styles = useStyles();
  const actions = [
    !merges &&
      total > 0 && {
        title: 'Add linked ingredients',
        symbol: 'link',
        run: () => addLinkedIngredients(note, blockId),
      },
    {
      title: 'Link to a note',
      symbol: 'doc.text',
      run: () => addNoteLink(note, blockId),
    },
    {
      title: 'Add nested checklist',
      symbol: 'list.bullet.indent',
      run: () => note.addNestedChecklist(blockId),
    },
    {
      title: 'Merge quantities',
      symbol: 'sum',
      checked: merges,
      run: () => note.setMerging(blockId, !merges),
    },
    {
      title: 'Uncheck all',
      symbol: 'square',
      run: () => note.uncheckAll(blockId),
    },
    {
      title: 'Delete checklist',
      symbol: 'trash',
      destructive: true,
      run: () => note.removeChecklist(blockId),
    },
  ];
  return (
    <View style={layout.tightRow}>
      <FindMark note={note} inputs={[blockId]} />
      <NoteInput
        note={note}
        input={blockId}
        label="Checklist name"
        placeholder="Checklist"
        face="small"
        value={title}
        onChangeText={text => note.setChecklistTitle(blockId, text)}
        style={styles.title}
      />
      {total > 0 && (
        <Txt
          face="small"
          weight="semibold"
          color="soft">{`${ticked}/${total}`}</Txt>
      )}
      <MoreMenu
        label="Checklist options"
        actions={actions}
        color="soft"
        size={20}
        style={styles.menu}
      />
    </View>
  );
});

const useStyles = themed(colors => ({
  title: {
    flex: 1,
    minHeight: TOUCH,
    fontFamily: FONTS.semibold,
    color: colors.soft,
  },
  menu: {marginEnd: -12},
}));
