// Things that arrive in an awkward order.
import fs from 'node:fs';
import {DAY} from '../../src/rules/dates';
import {launchedPhone} from '../support/phone';
import {
  attach,
  changeField,
  editNote,
  everything,
  failCalls,
  fill,
  lastToast,
  makeFolder,
  restoreFile,
  rowsOf,
  savedCopy,
  storedFiles,
  storedNote,
  storedText,
  storedValues,
  trashItems,
  undo,
  writeNote,
} from '../support/use';

const MALFORMED = 'database disk image is malformed';

let phone, store, id;
beforeEach(async () => {
  phone = await launchedPhone();
  store = phone.store;
  id = await writeNote(phone, undefined, {text: 'one'});
});

async function held(noteId) {
  const note = await store.notes.open(noteId);
  store.notes.hold(note);
  return note;
}

test('damage found while switching keeps the safety backup and this phone’s choices', async () => {
  const copy = await savedCopy(phone);
  await store.settings.setVoiceEnabled(false);
  await writeNote(phone, undefined, {text: 'Newer'});
  const before = await everything(phone);
  const damaged = store.db;
  phone.intercept = (name, [sql], call) =>
    sql === 'DELETE FROM notes' &&
    store.status === 'ready' &&
    store.db === damaged
      ? Promise.reject(new Error(MALFORMED))
      : call();
  await restoreFile(phone, copy);
  expect([
    store.db === damaged,
    store.folders.note_count,
    store.settings.voice_enabled,
  ]).toEqual([false, 1, false]);
  await undo(phone);
  expect(await everything(phone)).toEqual(before);
});

test('a failed restore over a damaged database puts it back, and lets no save into the new one', async () => {
  await editNote(phone, id, note => attach(phone, note, 'a.pdf', 'paper'));
  const [copy, files] = [await savedCopy(phone), storedFiles(phone)];
  phone.sqlite.load(phone.sqlite.dump());
  store = await phone.launch();
  const note = await held(id);
  phone.intercept = async (name, [sql], call) => {
    if (name === 'files.copy') {
      fill(note, {text: 'two'});
      expect(await note.save()).toBe(false);
      throw new Error('I/O error');
    }
    return /octet_length/.test(sql)
      ? Promise.reject(new Error(MALFORMED))
      : call();
  };
  expect(await restoreFile(phone, copy)).toBe(false);
  expect([
    store.status,
    await storedText(phone, id),
    storedFiles(phone),
  ]).toEqual(['ready', 'one', files]);
  await note.save();
  expect(await storedText(phone, id)).toBe('two');
});

test('dying during a restore over a damaged database leaves the old library', async () => {
  const copy = await savedCopy(phone);
  await editNote(phone, id, note => attach(phone, note, 'a.pdf', 'paper'));
  const [before, files] = [await everything(phone), storedFiles(phone)];
  phone.sqlite.load(phone.sqlite.dump());
  await phone.launch();
  await new Promise(died => {
    phone.intercept = (name, [sql], call) => {
      if (/^INSERT INTO notes/.test(sql)) {
        died();
        return new Promise(() => {});
      }
      return /octet_length/.test(sql)
        ? Promise.reject(new Error(MALFORMED))
        : call();
    };
    restoreFile(phone, copy);
  });
  phone.intercept = (name, args, call) => call();
  await phone.launch();
  expect([await everything(phone), storedFiles(phone)]).toEqual([
    before,
    files,
  ]);
});

test('an open note that a restore removes counts as deleted', async () => {
  const copy = await savedCopy(phone);
  const note = await held(await writeNote(phone, undefined, {text: 'Newer'}));
  await restoreFile(phone, copy);
  expect(note.deleted_at).not.toBeNull();
});

test('a backup or an attachment that has rotted since is never passed on as whole', async () => {
  await editNote(phone, id, note => attach(phone, note, 'a.pdf', 'paper'));
  fs.truncateSync(`${phone.home}/documents/attachments/${storedFiles(phone)}`);
  await store.backups.backUpNow();
  expect(lastToast(phone).message).toBe('Backed up without 1 attachment');
  fs.truncateSync(
    `${phone.home}/documents/backups/${store.backups.all[0].name}`,
    50,
  );
  await store.backups.saveCopy(store.backups.all[0]);
  expect([lastToast(phone).detail, phone.sent]).toEqual([
    expect.stringMatching(/damaged/),
    [],
  ]);
});

test('a NUL, wherever it is typed, never stops a backup', async () => {
  expect(await makeFolder(phone, '\0')).toBeUndefined();
  await writeNote(phone, await makeFolder(phone, 'a\0', {F: 'text'}), {
    title: '\0a',
    tags: '\0',
    items: ['\0'],
    values: {F: '\0'},
  });
  expect(await store.backups.backUpNow()).toBe(true);
});

test('Trash can be emptied while a full disk keeps a note from saving', async () => {
  await store.trash.deleteNotes([
    await writeNote(phone, undefined, {text: 'Junk'}),
  ]);
  failCalls(phone, /INSERT INTO note_bodies/, 'database or disk is full');
  fill(await held(id), {text: 'two'});
  await store.trash.empty();
  expect(await trashItems(phone)).toEqual([]);
});

test('“Choose a file”, tapped after reopening the note, keeps newer writing', async () => {
  phone.picked = Object.assign(new Error('Denied'), {code: 'permission'});
  await editNote(phone, id, note => note.attachPhotos({inWriting: true}));
  fill(await held(id), {text: 'one two'});
  phone.picked = [];
  phone.offer('cat.png', 'pixels', 'image/png');
  await store.toasts.act(lastToast(phone));
  expect((await storedText(phone, id)).trim()).toBe('one two');
});

test('a new note emptied by a deletion waits for its Undo', async () => {
  const emptied = () =>
    writeNote(phone, undefined, async note => {
      fill(note, {items: ['milk']});
      await note.save();
      note.removeChecklist(note.checklists[0].id);
    });
  const kept = await emptied();
  await undo(phone);
  const dropped = await emptied();
  await jest.advanceTimersByTimeAsync(10000);
  expect((await storedNote(phone, kept)).checklists.map(rowsOf)).toEqual([
    ['milk'],
  ]);
  expect(await storedNote(phone, dropped)).toBeUndefined();
});

test('Update leaves a deleted line out until it changes, and Undo then does not double it', async () => {
  const recipe = await writeNote(phone, undefined, {
    title: 'X',
    items: ['flour 200 g'],
  });
  const note = await held(id);
  fill(note, {items: ['tea']});
  const link = () => note.linkRecipes(note.checklists[0].id, [recipe]);
  await link();
  note.removeRow(note.checklists[0].lines[1].id);
  await editNote(phone, recipe, {items: ['salt']});
  await link();
  expect(rowsOf(note.checklists[0])).toEqual(['tea', 'salt [X]']);
  await editNote(phone, recipe, other =>
    other.typeLine(other.checklists[0].lines[0].id, 'flour 300 g'),
  );
  await link();
  await undo(phone);
  expect(rowsOf(note.checklists[0])).toEqual([
    'tea',
    'salt [X]',
    'flour 300 g [X]',
  ]);
});

test('retyping a field leaves its retained values in other folders as they are', async () => {
  const folder = await makeFolder(phone, 'A', {Price: 'currency'});
  const moved = await writeNote(phone, folder, {values: {Price: '12.50'}});
  await store.moves.move([moved], store.folders.default);
  await changeField(phone, folder, 'Price', {type: 'number'});
  expect(await storedValues(phone, moved)).toEqual([
    'Price: 12.50 GBP (retained)',
  ]);
});

test('an app left open still makes its daily backup', async () => {
  await jest.advanceTimersByTimeAsync(3000);
  await store.upkeep.run();
  await editNote(phone, id, {text: 'two'});
  phone.passTime(DAY);
  await jest.advanceTimersByTimeAsync(DAY / 24);
  await store.jobs.runUnseen(store.backups.list);
  expect(store.backups.all.map(it => it.kind)).toEqual([
    'automatic',
    'automatic',
  ]);
});
