import fs from 'node:fs';
import {MINUTE} from '../../src/rules/dates';
import {entriesOf} from '../support/archives';
import {launchedPhone} from '../support/phone';
import {
  attach,
  editNote,
  everything,
  failCalls,
  fill,
  lastToast,
  listedBackups,
  makeFolder,
  restoreFile,
  savedCopy,
  storedFiles,
  storedText,
  undo,
  upkeep,
  writeNote,
  yes,
} from '../support/use';

const MALFORMED = 'database disk image is malformed';

let phone, original, id;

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
  await upkeep(phone);
  original = await everything(phone);
  phone.passTime(1000);
  await writeNote(phone, undefined, {text: 'Newer'});
});

describe('a database that will not open', () => {
  const setAside = () =>
    fs
      .readdirSync(`${phone.home}/documents/set-aside`, {recursive: true})
      .map(path => path.replace(/^.*\//, ''));

  async function restoreLatest() {
    await phone.store.backups.list();
    return phone.store.restores.fromBackup(phone.store.backups.all[0], yes);
  }

  test('opens on Try again, if the fault has passed', async () => {
    const fix = failCalls(phone, /sqlite.open/);
    expect((await phone.launch()).library.status).toBe('unreadable');
    fix();
    await phone.store.library.open();
    expect(phone.store.folders.note_count).toBe(2);
  });

  test.each([
    ['garbage', new Uint8Array(8192).fill(7)],
    ['emptied', new Uint8Array(0)],
  ])(
    'is set aside with its files when %s, and a backup takes over',
    async (what, bytes) => {
      const shared = storedFiles(phone);
      await editNote(phone, id, note =>
        attach(phone, note, 'later.pdf', 'paper'),
      );
      const files = storedFiles(phone).filter(name => !shared.includes(name));
      phone.sqlite.load(bytes);
      expect((await phone.launch()).library.status).toBe('unreadable');
      await restoreLatest();
      expect([phone.store.library.status, await everything(phone)]).toEqual([
        'ready',
        original,
      ]);
      await phone.store.upkeep.sweep();
      expect(storedFiles(phone)).toEqual(shared);
      expect(setAside()).toEqual(
        expect.arrayContaining(['sheaf.sqlite', ...files]),
      );
      if (bytes.length > 0) {
        phone.expectErrors(/not a database/);
      }
    },
  );

  test('is not replaced by an empty one when that restore fails', async () => {
    phone.sqlite.load(new Uint8Array(8192).fill(7));
    await phone.launch();
    const fix = failCalls(phone, /INSERT INTO notes/);
    expect(await restoreLatest()).toBe(false);
    fix();
    expect((await phone.launch()).library.status).toBe('unreadable');
    phone.expectErrors(/not a database/);
  });

  test('can be restored over when the damage shows only later', async () => {
    const [{rootpage}] = phone.sqlite.query(
      "SELECT rootpage FROM sqlite_schema WHERE name = 'note_bodies'",
    );
    const [{page_size}] = phone.sqlite.query('PRAGMA page_size');
    phone.sqlite.load(
      phone.sqlite
        .dump()
        .fill(7, (rootpage - 1) * page_size, rootpage * page_size),
    );
    expect((await phone.launch()).library.status).toBe('ready');
    await restoreLatest();
    expect(await everything(phone)).toEqual(original);
    phone.expectErrors(/malformed/);
  });

  test('lets a backup or the damaged file be saved, and a new library be started', async () => {
    const garbage = new Uint8Array(8192).fill(7);
    phone.sqlite.load(garbage);
    const {archives, restores} = await phone.launch();
    await archives.saveCopy((await listedBackups(phone))[0]);
    expect(lastToast(phone)).toEqual({message: 'Copy saved'});
    await archives.saveDamagedLibrary();
    expect(Object.keys(entriesOf(phone.sent[1].bytes)).sort()).toEqual([
      `attachments/${storedFiles(phone)}`,
      'sheaf.sqlite',
    ]);
    await restores.startAfresh();
    expect([
      (await phone.launch()).library.status,
      phone.store.folders.all,
    ]).toEqual(['ready', []]);
    expect(setAside()).toContain('sheaf.sqlite');
    phone.expectErrors(/not a database/);
  });

  test('is left alone when a newer version made it', async () => {
    phone.sqlite.query('PRAGMA user_version = 99');
    expect((await phone.launch()).library.cause).toMatch(/newer version/);
  });
});

test('damage found while switching keeps the safety backup and this phone’s choices', async () => {
  const copy = await savedCopy(phone);
  await phone.store.settings.setVoiceEnabled(false);
  await writeNote(phone, undefined, {text: 'Newer'});
  const before = await everything(phone);

  phone.intercept = (name, [sql], call) =>
    sql === 'DELETE FROM notes' && phone.store.library.status === 'ready'
      ? Promise.reject(new Error(MALFORMED))
      : call();
  await restoreFile(phone, copy);
  expect([
    fs.existsSync(`${phone.home}/documents/set-aside`),
    phone.store.folders.note_count,
    phone.store.settings.voice_enabled,
  ]).toEqual([true, 2, false]);
  await undo(phone);
  expect(await everything(phone)).toEqual(before);
});

test('a failed restore over a damaged database puts it back, and lets no save into the new one', async () => {
  await editNote(phone, id, {text: 'one'});
  await editNote(phone, id, note => attach(phone, note, 'a.pdf', 'paper'));
  const [copy, files] = [await savedCopy(phone), storedFiles(phone)];
  phone.sqlite.load(phone.sqlite.dump());
  await phone.launch();
  const note = await phone.store.notes.open(id);
  phone.intercept = async (name, [sql], call) => {
    if (/^INSERT INTO folders/.test(sql)) {
      fill(note, {text: 'two'});
      expect(await note.save()).toBe(false);
      throw new Error('I/O error');
    }
    return /NOT INDEXED/.test(sql)
      ? Promise.reject(new Error(MALFORMED))
      : call();
  };
  expect(await restoreFile(phone, copy)).toBe(false);
  expect([
    phone.store.library.status,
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
      return /NOT INDEXED/.test(sql)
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
