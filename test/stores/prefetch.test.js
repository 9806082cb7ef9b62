import {launchedPhone} from '../support/phone';
import {labelsOf, makeFolder, writeNote} from '../support/use';

test('what a touch began to read is used, unless the library has changed since', async () => {
  const phone = await launchedPhone();
  const {bulk_edits, notes, prefetch, trash} = phone.store;
  const folder = await makeFolder(phone, 'Books');
  const id = await writeNote(phone, folder, {title: 'Emma'});

  prefetch.note(id);
  await bulk_edits.addTags([id], 'novel');
  expect(await notes.edit(id, note => note.tags)).toEqual(['novel']);

  const props = {folder_id: folder.id};
  await prefetch.list(props);
  expect(labelsOf(prefetch.takeList(props))).toEqual(['Emma']);
  await prefetch.list(props);
  await trash.deleteNotes([id]);
  expect(prefetch.takeList(props).status).toBe('loading');
});
