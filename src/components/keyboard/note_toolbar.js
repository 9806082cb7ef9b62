import {observer} from 'mobx-react';
import {Keyboard} from 'react-native';
import {ROW_MOVES} from '../checklists/row_moves';
import FindBar from './find_bar';
import Toolbar, {ScrollingTools, Spacer, Tool, UndoTools} from './toolbar';
import WritingTools from './writing_tools';

const InsertTools = ({note, editor}) => (
  <>
    <Tool label="Add checklist" icon="checklist" onPress={note.addChecklist} />
    <Tool
      label="Add photo"
      icon="image"
      onPress={() =>
        note.attachPhotos({inWriting: true, placeImages: editor.placeImages})
      }
    />
    <Tool label="Attach file" icon="paperclip" onPress={note.attachFiles} />
  </>
);

const ChecklistToolbar = ({note}) => (
  <Toolbar label="Checklist tools">
    <UndoTools note={note} />
    <ScrollingTools>
      {ROW_MOVES.map(({direction, ...tool}) => (
        <Tool
          key={direction}
          {...tool}
          onPress={() => note.shiftRow(note.typing_line_id, direction)}
        />
      ))}
      <Tool
        label="Delete item"
        icon="trash"
        onPress={() => note.removeRow(note.typing_line_id)}
      />
      <Tool
        label="Done"
        icon="check"
        color="accent"
        onPress={Keyboard.dismiss}
      />
    </ScrollingTools>
  </Toolbar>
);

/** Follows the cursor: formatting in the writing, and moves in a checklist. */
export default observer(function NoteToolbar({note, editor}) {
  if (note.find_query !== null) {
    return <FindBar note={note} />;
  }
  if (note.typing_line_id) {
    return <ChecklistToolbar note={note} />;
  }
  return (
    <Toolbar label={editor.is_writing ? 'Writing tools' : 'Note tools'}>
      <UndoTools note={note} />
      {editor.is_writing ? (
        <ScrollingTools>
          <WritingTools note={note} editor={editor} />
          <InsertTools note={note} editor={editor} />
        </ScrollingTools>
      ) : (
        <>
          <Spacer />
          <InsertTools note={note} editor={editor} />
        </>
      )}
    </Toolbar>
  );
});
