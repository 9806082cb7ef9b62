import fc from 'fast-check';
import {DAY, MINUTE} from '../../src/rules/dates';
import {altered, entriesOf, zipOf} from '../support/archives';
import {launchedPhone} from '../support/phone';
import {populatedPhone, someSteps, take} from '../support/random_use';
import {
  attach,
  editNote,
  everything,
  fill,
  lastToast,
  listedBackups,
  makeFolder,
  restoreFile,
  savedCopy,
  storedFiles,
  trashItems,
  undo,
  upkeep,
  writeNote,
  yes,
} from '../support/use';

let phone, copy, original, id;

beforeEach(async () => {
  phone = await launchedPhone();
  id = await writeNote(
    phone,
    await makeFolder(phone, 'Books', {Author: 'text'}),
    note => {
      fill(note, {title: 'Emma', values: {Author: 'Austen'}});
      return attach(phone, note, 'cover.png', 'pixels');
    },
  );
  phone.passTime(6 * MINUTE);
  await editNote(phone, id, {items: ['Reread']});
  copy = await savedCopy(phone);
  original = await everything(phone);
  phone.passTime(1000);
  await writeNote(phone, undefined, {text: 'Newer'});
});

test('the preview gives the counts and what is newer, and declining changes nothing', async () => {
  const before = await everything(phone);
  const decline = jest.fn(async () => false);
  await restoreFile(phone, copy, decline);
  expect(decline.mock.calls).toMatchObject([
    [{counts: {notes: 1, folders: 1, versions: 1, attachments: 1}, newer: 1}],
  ]);
  expect(await everything(phone)).toEqual(before);
});

test('Undo restore brings back what was replaced', async () => {
  const before = await everything(phone);
  await restoreFile(phone, copy);
  expect(await everything(phone)).toEqual(original);
  await undo(phone);
  expect(await everything(phone)).toEqual(before);
});

test('Trash gets a fresh 30 days, and this phone keeps its own choices', async () => {
  await phone.store.trash.deleteNotes([id]);
  const other = await launchedPhone();
  other.passTime(100 * DAY);
  await other.store.settings.setVoiceEnabled(false);
  await other.store.settings.setDiagnosticsEnabled(true);
  await restoreFile(other, await savedCopy(phone));
  await upkeep(other);
  expect(await trashItems(other)).toMatchObject([
    {name: 'Emma', deleted_at: other.store.now()},
  ]);
  expect(other.store.settings).toMatchObject({
    voice_enabled: false,
    diagnostics_enabled: true,
  });
});

test('an archive that was unpacked and zipped again on a Mac restores', async () => {
  const wrapped = Object.entries(entriesOf(copy)).map(([name, bytes]) => [
    `My backup/${name}`,
    bytes,
  ]);
  await restoreFile(
    phone,
    zipOf({
      ...Object.fromEntries(wrapped),
      '__MACOSX/My backup/._data.json': 'x',
      'My backup/.DS_Store': 'x',
    }),
  );
  expect(await everything(phone)).toEqual(original);
});

const first = (records, kind) => records.find(record => record[kind])[kind];
const changed = change => () => altered(copy, change);

test.each([
  ['a file that is no zip', () => 'Dear diary', /not a Sheaf backup/],
  ['an empty file', () => '', /not a Sheaf backup/],
  [
    'an unrelated zip',
    () => zipOf({'photos/a.jpg': 'x'}),
    /not a Sheaf backup/,
  ],
  [
    'another app’s manifest',
    () => zipOf({'manifest.json': '{"name": "x"}'}),
    /not a Sheaf backup/,
  ],
  ['a file cut short', () => copy.subarray(0, 400), /damaged/, /invalid zip/],
  [
    'a newer format',
    changed(({manifest}) => (manifest.format_version += 1)),
    /newer version/,
  ],
  [
    'Sheaf’s own export',
    () => zipOf({'Books/a.md': 'x', 'Inbox/b.md': 'x'}),
    /an export/,
  ],
  [
    'a zip of two folders',
    () => zipOf({'a/a.jpg': 'x', 'b/b.jpg': 'x'}),
    /not a Sheaf backup/,
  ],
  [
    'an unlisted attachment',
    changed(({manifest}) => manifest.attachments.pop()),
    /attachment is missing/,
  ],
  [
    'a dangling folder',
    changed(({records}) => (first(records, 'note').folder_id = 'gone')),
    /folder is missing/,
  ],
  [
    'a dangling field',
    changed(({records}) => (first(records, 'field').id = 'other')),
    /field is missing/,
  ],
  [
    'a dangling version',
    changed(({records}) => (first(records, 'version').note_id = 'gone')),
    /note is missing/,
  ],
  [
    'a dropped record',
    changed(({records}) => records.pop()),
    /records are missing/,
  ],
  [
    'a record of the wrong shape',
    changed(({records}) => (first(records, 'note').tags = 7)),
    /note record cannot be read/,
    /Invalid tags/,
  ],
  [
    'a file name that leaves its folder',
    changed(
      ({records}) =>
        (first(records, 'note').attachments[0].file_name = '../../x'),
    ),
    /file name/,
    /file name/,
  ],
  [
    'such a name in the manifest',
    changed(
      ({manifest}) => (manifest.attachments[0].file_name = '../data.json'),
    ),
    /file name/,
    /file name/,
  ],
  [
    'a record over 32 MB',
    changed(
      ({records}) => (first(records, 'note').title = 'x'.repeat(33 * 2 ** 20)),
    ),
    /32 MB/,
  ],
])('%s is refused by its cause', async (...[, bytes, cause, logged]) => {
  const before = await everything(phone);
  await restoreFile(phone, bytes());
  expect(lastToast(phone)).toMatchObject({
    message: 'Restore failed; your data is unchanged',
    detail: expect.stringMatching(cause),
  });
  if (logged) {
    phone.expectErrors(logged);
  }
  expect(await everything(phone)).toEqual(before);
});

test('an archive too large to unpack is refused before unpacking', async () => {
  const calls = [];
  phone.intercept = (name, args, call) =>
    calls.push(name) && name === 'files.freeSpace' ? 100 : call();
  await restoreFile(phone, copy);
  expect(lastToast(phone).detail).toMatch(/not enough space/);
  expect(calls).not.toContain('zip.unpack');
});

test('with any one byte changed, or cut short anywhere, it is refused or exact', async () => {
  const flipped = at =>
    copy.map((byte, index) => (index === at ? 255 - byte : byte));
  let expected = await everything(phone);
  for (let at = 0; at < copy.length; at++) {
    for (const spoiled of [copy.subarray(0, at), flipped(at)]) {
      const wasRestored = await restoreFile(phone, spoiled);
      expect(await everything(phone)).toEqual(
        wasRestored ? original : expected,
      );
      if (wasRestored) {
        await editNote(phone, id, {title: `Edit ${at}`});
        expected = await everything(phone);
      }
    }
  }
  phone.expectErrors(/^Restore failed.*(\n.*fflate|SyntaxError|SchemaError)/);
});

test('backup then restore reproduces a random library', () =>
  fc.assert(
    fc.asyncProperty(someSteps(), async steps => {
      const [from, to] = [await populatedPhone(), await populatedPhone()];
      for (const step of steps) {
        await take(from, step);
      }
      expect(await restoreFile(to, await savedCopy(from))).toBe(true);
      const library = async it =>
        (await everything(it)).map(([kind, record]) => [
          kind,
          {...record, deleted_at: !!record.deleted_at},
        ]);
      expect(await library(to)).toEqual(await library(from));
      expect(to.store.folders.all).toEqual(from.store.folders.all);
      await from.launch();
      await from.store.upkeep.sweep();
      expect(storedFiles(to)).toEqual(storedFiles(from));
    }),
    {numRuns: 25},
  ));

test('an open note that a restore removes counts as deleted', async () => {
  const note = await phone.store.notes.open(
    await writeNote(phone, undefined, {text: 'Newer'}),
  );
  await restoreFile(phone, copy);
  expect(note.deleted_at).not.toBeNull();
});

test('a zip that holds the backup restores', async () => {
  await restoreFile(phone, zipOf({'Downloads/Sheaf backup.zip': copy}));
  expect(await everything(phone)).toEqual(original);
});

test.each([
  ['absent', (entries, name) => delete entries[name]],
  ['altered', (entries, name) => (entries[name] = 'x')],
])(
  'an %s attachment is named, and the rest can be restored',
  async (how, spoil) => {
    const spoiled = altered(copy, ({entries}) =>
      spoil(entries, `attachments/${storedFiles(phone)}`),
    );
    const [other, confirm] = [await launchedPhone(), jest.fn(yes)];
    await restoreFile(other, spoiled, confirm);
    expect(confirm.mock.calls[0][0].missing).toEqual(['cover.png in Emma']);
    expect([await everything(other), storedFiles(other)]).toEqual([
      original,
      [],
    ]);
  },
);

test('after two wrong restores and an Undo, the first library can still be had', async () => {
  const mine = await everything(phone);
  await restoreFile(phone, copy);
  await restoreFile(phone, copy);
  await undo(phone);
  await upkeep(phone);
  await phone.store.restores.fromBackup(
    (await listedBackups(phone)).at(-1),
    yes,
  );
  expect(await everything(phone)).toEqual(mine);
});
