import {DAY} from '../../src/rules/dates';
import {daysLeft} from '../../src/rules/trash';
import {launchedPhone} from '../support/phone';
import {
  editNote,
  elapse,
  failCalls,
  fill,
  folderCalled,
  labelsIn,
  labelsOf,
  makeFolder,
  search,
  storedValues,
  trashItems,
  undo,
  upkeep,
  writeNote,
} from '../support/use';

let phone, trash, books, early, late;
beforeEach(async () => {
  phone = await launchedPhone();
  trash = phone.store.trash;
  books = await makeFolder(phone, 'Books', {Author: 'text'});
  early = await writeNote(phone, books, {
    title: 'Early',
    values: {Author: 'Eliot'},
  });
  late = await writeNote(phone, books, {title: 'Late'});
});

const names = async () => (await trashItems(phone)).map(item => item.name);

async function trashEarlyThenFolder() {
  await trash.deleteNotes([early]);
  phone.passTime(DAY);
  await trash.deleteFolder(books);
}

test('a folder is one item, and comes back without notes trashed before it', async () => {
  await trashEarlyThenFolder();
  const [folder, note] = await trashItems(phone);
  expect([folder, note]).toMatchObject([
    {name: 'Books', note_count: 1},
    {name: 'Early', folder_name: 'Books'},
  ]);
  expect(
    [folder, note].map(it => daysLeft(it.deleted_at, phone.store.now())),
  ).toEqual([30, 29]);
  await trash.restore(folder);
  expect(await labelsIn(phone, books)).toEqual(['Late']);
  expect(await names()).toEqual(['Early']);
});

test('a note brings its folder back alone, renamed if the name is taken', async () => {
  await trashEarlyThenFolder();
  await makeFolder(phone, 'books');
  await trash.restore({id: early});
  expect(
    await labelsIn(phone, folderCalled(phone, 'Books (restored)')),
  ).toEqual(['Early']);
  expect(await names()).toEqual(['Late']);
});

test('a note whose folder is gone goes to the default folder, with its values retained', async () => {
  await trashEarlyThenFolder();
  await trash.purge({kind: 'folder', id: books.id});
  await upkeep(phone);
  await trash.restore({id: early});
  expect(await labelsIn(phone, folderCalled(phone, 'Inbox'))).toEqual([
    'Early',
  ]);
  expect(await storedValues(phone, early)).toEqual([
    'Author: Eliot (retained)',
  ]);
});

test('the default passes to the first remaining folder, back on Undo, and at last to Inbox', async () => {
  const {folders, settings} = phone.store;
  const other = await makeFolder(phone, 'Other');
  await settings.setDefaultFolder(other.id);
  await trash.deleteFolder(other);
  expect(folders.default.name).toBe('Books');
  await undo(phone);
  expect(folders.default.name).toBe('Other');
  await trash.deleteFolder(other);
  await trash.deleteFolder(books);
  await writeNote(phone, undefined, {text: 'Idea'});
  expect(folders.default).toMatchObject({name: 'Inbox', note_count: 1});
});

test('items are purged after 30 days, and a failed purge is retried at the next launch', async () => {
  await trashEarlyThenFolder();
  phone.passTime(29 * DAY - 1000);
  await upkeep(phone);
  expect(await names()).toEqual(['Books', 'Early']);
  phone.passTime(1000);
  const fix = failCalls(phone, /DELETE FROM notes/);
  await upkeep(phone);
  expect(await names()).toEqual(['Books', 'Early']);
  fix();
  await phone.launch();
  await elapse(3000);
  expect(await names()).toEqual(['Books']);
  phone.passTime(DAY);
  await upkeep(phone);
  expect(
    phone.sqlite.query(
      'SELECT id FROM notes UNION SELECT id FROM folders UNION SELECT id FROM fields',
    ),
  ).toEqual([]);
});

test('nothing is purged until the daily backup has been made', async () => {
  await trash.deleteNotes([early]);
  phone.passTime(40 * DAY);
  const fix = failCalls(phone, /CREATE TABLE/);
  await upkeep(phone);
  expect(await names()).toEqual(['Early']);
  fix();
  await upkeep(phone);
  expect(await names()).toEqual([]);
});

test('Delete now never touches a note that has come back', async () => {
  await trash.deleteNotes([early, late]);
  await undo(phone);
  await trash.purge({id: early});
  await trash.empty();
  expect(folderCalled(phone, 'Books').note_count).toBe(2);
});

test('Trash can be emptied while a full disk keeps a note from saving', async () => {
  const id = await writeNote(phone, undefined, {text: 'one'});
  await phone.store.trash.deleteNotes([
    await writeNote(phone, undefined, {text: 'Junk'}),
  ]);
  failCalls(phone, /INSERT INTO note_bodies/, 'database or disk is full');
  fill(await phone.store.notes.open(id), {text: 'two'});
  await phone.store.trash.empty();
  expect(await trashItems(phone)).toEqual([]);
});

test('a launch with the clock a year ahead does not age Trash', async () => {
  await trashEarlyThenFolder();
  await upkeep(phone);
  for (const jump of [365, -365]) {
    phone.passTime(jump * DAY);
    await phone.launch();
    await upkeep(phone);
    expect(
      (await trashItems(phone)).map(it =>
        daysLeft(it.deleted_at, phone.store.now()),
      ),
    ).toEqual([30, 29]);
  }
});

test('a restored folder is the default again, unless another was chosen', async () => {
  const {folders, settings} = phone.store;
  await writeNote(phone, undefined, {text: 'Idea'});
  const inbox = folders.default;
  const defaults = [];
  for (const meanwhile of [
    () => {},
    () => settings.setDefaultFolder(books.id),
  ]) {
    await trash.deleteFolder(inbox);
    await meanwhile();
    await trash.restore({...inbox, kind: 'folder'});
    defaults.push(folders.default.name);
  }
  expect(defaults).toEqual(['Inbox', 'Books']);
});

test('the words of a note deleted for good leave the search index, even if the app stops just after', async () => {
  const id = await writeNote(phone, books, {title: 'Zyxqj', text: 'a zyxqj'});
  await writeNote(phone, books, {text: 'a keeper'});
  await phone.store.library.updateSearchIndex();
  await trash.deleteNotes([id]);
  await trash.purge({id});
  await phone.launch();
  await upkeep(phone);
  expect(Buffer.from(phone.sqlite.dump()).includes('xqj')).toBe(false);
  expect(labelsOf(await search(phone, {query: 'eepe'}))).toEqual(['a keeper']);
});

test('the text of a note deleted for good leaves the database file', async () => {
  const id = await writeNote(phone, books, {
    title: 'Zyxqj',
    text: 'zyxqj '.repeat(2000),
    tags: 'zyxqj',
    values: {Author: 'zyxqj'},
  });
  phone.passTime(DAY);
  await editNote(phone, id, {text: 'zyxqj again'});
  await trash.deleteNotes([id]);
  await trash.purge({id});
  expect(Buffer.from(phone.sqlite.dump()).includes('yxqj')).toBe(false);
  await elapse(3000);
  expect(Buffer.from(phone.sqlite.dump()).includes('xqj')).toBe(false);
});
