import {useNavigation} from '@react-navigation/native';
import {editReminder} from '../reminders/edit_reminder';
import Toolbar, {Spacer, Tool, UndoTools} from './toolbar';

/** Each tool carries the same note on into the full editor. */
export default function QuickToolbar({note}) {
  const {replace} = useNavigation();
  const expand = start => replace('Note', {id: note.id, start, expanded: true});
  const expandAnd = (action, start) => () => {
    expand(start);
    action();
  };
  return (
    <Toolbar label="Quick note tools">
      <UndoTools note={note} hasRedo={false} />

      <Tool
        label="Add checklist"
        icon="checklist"
        onPress={expandAnd(note.addChecklist, 'checklist')}
      />
      <Tool
        label="Take photo"
        icon="camera"
        onPress={expandAnd(() =>
          note.attachPhotos({inWriting: true, withCamera: true}),
        )}
      />
      <Tool label="Add tag" icon="hash" onPress={() => expand('tags')} />
      <Tool
        label="Add reminder"
        icon="bell"
        onPress={expandAnd(() => editReminder(note))}
      />
      <Spacer />
      <Tool label="Expand" icon="expand" onPress={() => expand('writing')} />
    </Toolbar>
  );
}
