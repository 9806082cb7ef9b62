import {observer} from 'mobx-react';
import {useStore} from '../app_context';
import useScreens from '../hooks/use_screens';
import {noteActions} from '../notes/note_actions';
import {ActionMenu} from '../parts/more_menu';
import Touchable from '../parts/touchable';

/** What a touch does to a note in a list: open it, show its menu, or select it. */
export default observer(function NoteTarget({list, row, intercept, ...props}) {
  const store = useStore();
  const screens = useScreens();
  if (list.is_selecting) {
    return (
      <Touchable
        role="checkbox"
        aria-checked={list.selection.has(row.id)}
        onPress={() => list.toggleSelected(row.id)}
        {...props}
      />
    );
  }
  const {pin, move, duplicate, shareText, exportFile, remove} = noteActions(
    store,
    row,
    screens,
  );
  const select = list.select && {
    title: 'Select',
    symbol: 'checkmark.circle',
    run: () => list.select([row.id]),
  };
  return (
    <ActionMenu
      opensOnLongPress
      actions={[pin, move, duplicate, select, shareText, exportFile, remove]}>
      <Touchable
        {...screens.toNote(row.id)}
        onPress={event => intercept?.(event) || screens.showNote(row.id)}
        {...props}
      />
    </ActionMenu>
  );
});
