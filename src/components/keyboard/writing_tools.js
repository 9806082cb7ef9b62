import {observer} from 'mobx-react';
import {openSheet} from '../sheets/queue';
import {Tool} from './toolbar';

export default observer(function WritingTools({note, editor}) {
  const {bold, italic, strike, heading, bulletList, orderedList, link} =
    editor.formats;

  async function editLink() {
    const answer = await openSheet('link', {href: link, onOpen: note.openLink});
    if (answer) {
      editor.setLink(answer.href);
    }
  }

  const tool = (label, icon, isOn, ...command) => (
    <Tool
      label={label}
      icon={icon}
      isOn={isOn}
      onPress={() => editor.command(...command)}
    />
  );
  return (
    <>
      {tool('Bold', 'bold', bold, 'toggleBold')}
      {tool('Italic', 'italic', italic, 'toggleItalic')}
      {tool(
        'Heading',
        'heading',
        heading <= 2,
        'toggleHeading',
        heading <= 2 ? heading : 2,
      )}
      {tool(
        'Subheading',
        'subheading',
        heading > 2,
        'toggleHeading',
        heading > 2 ? heading : 3,
      )}
      {tool('Bulleted list', 'bullets', bulletList, 'toggleBulletList')}
      {tool('Numbered list', 'numbers', orderedList, 'toggleOrderedList')}
      {(bulletList || orderedList) && (
        <>
          {tool('Outdent', 'outdent', undefined, 'lift')}
          {tool('Indent', 'indent', undefined, 'sink')}
        </>
      )}
      <Tool
        label={link ? 'Edit link' : 'Add link'}
        icon="link"
        isOn={!!link}
        onPress={editLink}
      />
      {tool('Strikethrough', 'strike', strike, 'toggleStrike')}
    </>
  );
});
