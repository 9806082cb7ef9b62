import {observer} from 'mobx-react';
import {Keyboard} from 'react-native';
import {ROW_MOVES} from '../checklists/row_moves';
import {openSheet} from '../sheets/queue';
import Toolbar, {Tool} from './toolbar';

const WritingToolbar = observer(({note, editor}) => {
  const {bold, italic, heading, bulletList, orderedList, link} = editor.formats;

  async function editLink() {
    const answer = await openSheet('link', {href: link, onOpen: note.openLink});
    if (answer) {
      editor.setLink(answer.href);
    }
  }
  const format =
    (command, ...args) =>
    () =>
      editor.command(command, ...args);

  return (
    <Toolbar label="Writing tools">
      <Tool
        label="Bold"
        icon="bold"
        isOn={bold}
        onPress={format('toggleBold')}
      />
      <Tool
        label="Italic"
        icon="italic"
        isOn={italic}
        onPress={format('toggleItalic')}
      />
      <Tool
        label="Heading"
        icon="heading"
        isOn={!!heading}
        onPress={format('toggleHeading', heading ?? 2)}
      />
      <Tool
        label="Bulleted list"
        icon="bullets"
        isOn={bulletList}
        onPress={format('toggleBulletList')}
      />
      {(bulletList || orderedList) && (
        <>
          <Tool
            label="Numbered list"
            icon="numbers"
            isOn={orderedList}
            onPress={format('toggleOrderedList')}
          />
          <Tool label="Outdent" icon="outdent" onPress={format('lift')} />
          <Tool label="Indent" icon="indent" onPress={format('sink')} />
        </>
      )}
      <Tool
        label={link ? 'Edit link' : 'Add link'}
        icon="link"
        isOn={!!link}
        onPress={editLink}
      />
      <Tool
        label="Add photo"
        icon="image"
        onPress={() =>
          note.attachPhotos({inWriting: true, placeImages: editor.placeImages})
        }
      />
      <Tool
        label="Add checklist"
        icon="checklist"
        onPress={note.addChecklist}
      />
      <Tool label="Attach file" icon="paperclip" onPress={note.attachFiles} />
    </Toolbar>
  );
});

function ChecklistToolbar({note}) {
  return (
    <Toolbar label="Checklist tools">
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
    </Toolbar>
  );
}

/** Follows the focus: checklist tools in a checklist, otherwise formatting. */
export default observer(function NoteToolbar({note, editor}) {
  return note.typing_line_id ? (
    <ChecklistToolbar note={note} />
  ) : (
    <WritingToolbar note={note} editor={editor} />
  );
});
