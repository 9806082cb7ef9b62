import {observer} from 'mobx-react';
import {Keyboard, useWindowDimensions} from 'react-native';
import {SMALL_PHONE} from '../../theme/tokens';
import {idsOf} from '../../utils/lists';
import {ROW_MOVES} from '../checklists/row_moves';
import AddAnother from './add_another';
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
    <Tool
      label="Take photo"
      icon="camera"
      onPress={() =>
        note.attachPhotos({
          inWriting: true,
          withCamera: true,
          placeImages: editor.placeImages,
        })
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
        label="Turn into a note"
        icon="note"
        onPress={() => note.turnIntoNote(note.typing_line_id)}
      />
      <Tool
        label="Delete item"
        icon="trash"
        onPress={() => note.removeRow(note.typing_line_id)}
      />
    </ScrollingTools>
    <Tool label="Done" icon="check" color="accent" onPress={Keyboard.dismiss} />
  </Toolbar>
);

const FieldToolbar = ({note, editor}) => (
  <Toolbar label="Field tools">
    <UndoTools
      note={note}
      hasRedo={useWindowDimensions().width >= SMALL_PHONE.width}
    />
    <ScrollingTools>
      <Tool
        label="Previous field"
        icon="up"
        onPress={() => note.stepFocus(-1)}
      />
      <Tool label="Next field" icon="down" onPress={() => note.stepFocus(1)} />
      <InsertTools note={note} editor={editor} />
    </ScrollingTools>
    <AddAnother note={note} screen="Note" />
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
  const fieldIds = idsOf(note.folder.fields);
  if (
    !editor.is_writing &&
    fieldIds.length > 0 &&
    ['title', ...fieldIds].includes(note.focused_input)
  ) {
    return <FieldToolbar note={note} editor={editor} />;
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
