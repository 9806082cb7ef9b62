import {plainText} from '../../src/rules/writing/document';
import {dotted} from '../../src/rules/words';
import OpenBackup from '../../src/stores/models/OpenBackup';
import {launchedPhone} from '../support/phone';
import {
  attach,
  editNote,
  fill,
  folderCalled,
  labelsOf,
  listedBackups,
  makeFolder,
  readToEnd,
  search,
  storedFiles,
  storedText,
  storedValues,
  trashItems,
  undo,
  writeNote,
} from '../support/use';

describe.each([
  ['a snapshot', ({backups}) => backups.backUp()],
  ['an archive', ({archives}) => archives.backUpNow()],
])('inside %s', (what, backUp) => {
  let phone, books, ids, contents;
  beforeEach(async () => {
    phone = await launchedPhone();
    books = await makeFolder(phone, 'Books', {Author: 'text'});
    ids = {};
    for (const title of ['Gone', 'Trashed', 'Edited', 'Same', 'Edited back']) {
      ids[title] = await writeNote(phone, books, note => {
        fill(note, {title, text: `Crème ${title}`, values: {Author: 'Eliot'}});
        return attach(phone, note, 'a.pdf', title);
      });
    }
    await backUp(phone.store);
    await phone.store.trash.deleteNotes([ids.Gone, ids.Trashed]);
    await phone.store.trash.purge({id: ids.Gone});
    await phone.store.upkeep.sweep();
    await editNote(phone, ids.Edited, {text: 'New', values: {Author: 'Evans'}});
    await editNote(phone, ids['Edited back'], {title: 'x'});
    await editNote(phone, ids['Edited back'], {title: 'Edited back'});
    contents = phone.store.spawn(OpenBackup, {
      backup: (await listedBackups(phone))[0],
    });
  });

  const rows = async () =>
    (await readToEnd(contents)).rows.map(it =>
      dotted(it.label, it.state, it.detail),
    );

  async function bringBackAll() {
    await rows();
    await contents.selectAll('missing');
    await contents.selectAll('different');
    expect(await contents.bringBack()).toBe(true);
  }

  test('notes are compared, searched and read', async () => {
    expect(await rows()).toEqual([
      'Trashed · missing · In Trash',
      'Gone · missing',
      'Edited · different · Author and writing differ',
      'Edited back · same',
      'Same · same',
    ]);
    await contents.setQuery('CREME gon');
    expect(await rows()).toEqual(['Gone · missing']);
    expect(plainText((await contents.readNote(ids.Gone)).body)).toBe(
      'Crème Gone',
    );
  });

  test('chosen notes come back, what they replace is a version, and Undo reverses it', async () => {
    const before = await rows();
    await bringBackAll();
    expect((await rows()).filter(row => !row.endsWith('same'))).toEqual([]);
    expect(storedFiles(phone)).toHaveLength(5);
    expect(labelsOf(await search(phone, {query: 'creme'}))).toEqual([
      'Edited',
      'Edited back',
      'Same',
      'Trashed',
      'Gone',
    ]);
    expect((await phone.store.versions.list(ids.Edited))[0]).toMatchObject({
      reason: 'restore',
      summary: 'Author and writing differ',
    });
    await undo(phone);
    expect([
      (await rows()).slice(2),
      await storedText(phone, ids.Edited),
    ]).toEqual([before.slice(2), 'New']);
    await bringBackAll();
    expect(await trashItems(phone)).toEqual([]);
  });

  test('a note whose folder is gone brings it back, with its fields', async () => {
    await phone.store.trash.deleteFolder(books);
    await phone.store.trash.empty();
    await bringBackAll();
    expect([
      folderCalled(phone, 'Books').note_count,
      await storedValues(phone, ids.Gone),
    ]).toEqual([5, ['Author: Eliot']]);
  });
});
