import {findDamagedNotes} from '../../src/db/damage';
import {DAY} from '../../src/rules/dates';
import {DAMAGED_DATABASE} from '../../src/rules/refusal';
import {flipBitInFile, flipBitInJson, rotSnapshot} from '../support/damage';
import {launchedPhone} from '../support/phone';
import {
  attach,
  editNote,
  everything,
  fill,
  lastToast,
  listedBackups,
  restoreFile,
  savedCopy,
  storedFiles,
  storedText,
  undo,
  upkeep,
  writeNote,
  yes,
} from '../support/use';

let phone, id, original, good;
beforeEach(async () => {
  phone = await launchedPhone();
  id = await writeNote(phone, undefined, {title: 'Emma', text: 'First'});
  phone.passTime(DAY);
  await editNote(phone, id, note => {
    fill(note, {text: 'One "line"\nAnother'});
    return attach(phone, note, 'a.pdf', 'paper');
  });
  await upkeep(phone);
  original = await everything(phone);
  [good] = await listedBackups(phone);
  phone.passTime(DAY);
  await writeNote(phone, undefined, {text: 'Later'});
});

const kinds = async () => (await listedBackups(phone)).map(it => it.kind);

describe.each([
  ['note_bodies', 'body'],
  ['versions', 'content'],
])('a bit flipped in %s', (table, column) => {
  test.each([1, 3, 10, 17, 30, 60])(
    'at %d stops no backup and no restore',
    async at => {
      flipBitInJson(phone, table, column, id, at);
      expect(await phone.store.restores.fromBackup(good, yes)).toBe(true);
      expect(await everything(phone)).toEqual(original);
      expect(await undo(phone)).toBe(true);
      flipBitInJson(phone, table, column, id, at);
      const damaged = await phone.store.library.read(findDamagedNotes);
      expect(await phone.store.archives.backUpNow()).toBe(true);
      await phone.store.versions.list(id);
      // Some flips leave valid JSON, and so nothing to log.
      if (damaged.length > 0) {
        phone.expectErrors(/^Backing up: SchemaError/);
      }
    },
  );

  test('is named by Save a copy, which still holds its words', async () => {
    flipBitInJson(phone, table, column, id);
    const other = await launchedPhone();
    expect(await restoreFile(other, await savedCopy(phone))).toBe(true);
    expect(lastToast(phone).detail).toBe('Partly damaged: “Emma”.');
    expect(await storedText(other, id)).toBe('One "line"\nAnother');
    phone.expectErrors(/^Backing up/);
  });

  test('is named, its words are kept, and the backups go on', async () => {
    flipBitInJson(phone, table, column, id);
    await upkeep(phone);
    expect([...phone.store.settings.damage]).toEqual([
      expect.stringContaining('“Emma”'),
    ]);
    expect(await storedText(phone, id)).toBe('One "line"\nAnother');
    expect(await kinds()).toEqual(['automatic', 'damaged', 'automatic']);
  });
});

test('a bit flipped in an index fails the check, and a restore repairs it', async () => {
  const before = await everything(phone);
  const [{rootpage}] = phone.sqlite.query(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'notes_by_update'",
  );
  const [{page_size}] = phone.sqlite.query('PRAGMA page_size');
  const bytes = Buffer.from(phone.sqlite.dump());
  bytes[bytes.indexOf(id, (rootpage - 1) * page_size)] += 1;
  phone.sqlite.load(bytes);
  const {archives, backups, restores} = await phone.launch();
  await upkeep(phone);
  expect([await archives.backUpNow(), backups.failure, await kinds()]).toEqual([
    false,
    DAMAGED_DATABASE,
    ['damaged', 'automatic'],
  ]);
  await restores.fromBackup(backups.all[0], yes);
  await upkeep(phone);
  expect([await everything(phone), backups.failure]).toEqual([before, null]);
});

describe('a damaged attachment', () => {
  const damage = () =>
    flipBitInFile(`${phone.home}/documents/attachments/${storedFiles(phone)}`);

  test.each([
    ['an archive', () => phone.store.archives.backUpNow()],
    ['the backup folder', () => phone.store.backup_folder.choose()],
  ])('is named, and repaired from %s', async (where, backUp) => {
    await backUp();
    damage();
    await upkeep(phone);
    expect([...phone.store.settings.damage]).toEqual([
      '“a.pdf in Emma” was damaged, and has been repaired from a backup.',
    ]);
    damage();
    await editNote(phone, id, note => note.openAttachment(note.attachments[0]));
    expect(String(phone.sent[0].bytes)).toBe('paper');
  });

  test('that no backup has is named once', async () => {
    damage();
    await upkeep(phone);
    expect(phone.store.settings.damage[0]).toMatch(/no backup here has it/);
    await phone.store.repairs.dismiss();
    phone.passTime(DAY);
    await upkeep(phone);
    expect(phone.store.settings.damage).toHaveLength(0);
  });
});

test('snapshots that have rotted push out no sound one', async () => {
  for (let n = 0; n < 12; n++) {
    await phone.store.backups.backUp(() => true);
    rotSnapshot(phone, (await listedBackups(phone))[0]);
    phone.passTime(7 * DAY);
  }
  await phone.store.backups.rotate();
  expect(
    await phone.store.restores.fromBackup((await listedBackups(phone))[0], yes),
  ).toBe(false);
  expect(lastToast(phone).detail).toMatch(/damaged/);
  expect(await phone.store.restores.fromBackup(good, yes)).toBe(true);
});
