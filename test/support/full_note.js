import {newId} from '../../src/utils/ids';
import {attach, fill, makeFolder, writeNote} from './use';

/** Writes a note that uses every list in the note's schema, and gives its id. */
export default async function writeFullNote(phone) {
  const folder = await makeFolder(phone, `Full ${newId()}`, {
    Price: 'currency',
  });
  const recipe = await writeNote(phone, folder, {
    title: 'Bread',
    items: ['flour 1 kg'],
  });
  return writeNote(phone, folder, async note => {
    fill(note, {
      title: 'Shop',
      text: 'Early',
      tags: 'food',
      values: {Price: '3'},
      items: ['flour 5 g'],
    });
    await note.linkRecipes(note.checklists[0].id, [recipe]);
    await attach(phone, note, 'a.pdf', 'paper');
    await note.setReminder({local_at: '2030-01-01T09:00', repeat: 'daily'});
  });
}
