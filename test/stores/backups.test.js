import {randomBytes} from 'node:crypto';
import fs from 'node:fs';
import {needsNotice} from '../../src/rules/backup_status';
import {DAY, MINUTE} from '../../src/rules/dates';
import {NO_SPACE} from '../../src/rules/refusal';
import {sum} from '../../src/utils/lists';
import {readArchive} from '../support/archives';
import {launchedPhone} from '../support/phone';
import {
  attach,
  editNote,
  elapse,
  failCalls,
  fill,
  lastToast,
  listedBackups,
  makeFolder,
  restoreFile,
  savedCopy,
  storedFiles,
  storedText,
  trashItems,
  upkeep,
  writeNote,
  yes,
} from '../support/use';

let phone, archives, backups, id;
beforeEach(async () => {
  phone = await launchedPhone();
  ({archives, backups} = phone.store);
  id = await writeNote(phone, undefined, {title: 'Before', text: 'Before'});
});

const listed = async () => {
  await backups.list();
  return backups.all.map(({kind, notes}) => `${kind} ${notes}`);
};

/** Edits the note as soon as a backup has begun to write, and gives that edit. */
function editDuringBackup() {
  return new Promise(resolve => {
    phone.intercept = async (name, args, call) => {
      if (name === 'files.appendText' && resolve) {
        resolve(editNote(phone, id, {title: 'After', text: 'After'}));
        resolve = null;
        await new Promise(setImmediate);
      }
      return call();
    };
  });
}

test('the archive is valid JSON, a record to a line, with a manifest', async () => {
  await editNote(phone, id, note => attach(phone, note, 'Crème.pdf', 'text'));
  const {entries, manifest, records} = readArchive(await savedCopy(phone));
  expect(Object.keys(entries).sort()).toEqual([
    `attachments/${storedFiles(phone)}`,
    'data.json',
    'manifest.json',
  ]);
  expect(
    Buffer.from(entries['data.json']).toString().trim().split('\n'),
  ).toHaveLength(records.length + 2);
  expect(manifest).toMatchObject({
    format_version: 2,
    counts: {notes: 1, folders: 1, attachments: 1},
  });
  expect(phone.sent[0].name).toBe('Sheaf backup 2027-01-08.zip');
});

test('an archive that the zip library silently spoils never becomes a backup', async () => {
  await archives.backUpNow();
  const {last_backup_at} = phone.store.settings;
  phone.passTime(DAY);
  phone.intercept = async (name, args, call) => {
    const result = await call();
    return name === 'zip.pack' ? fs.truncateSync(args[1], 200) : result;
  };
  expect(await archives.backUpNow()).toBe(false);
  expect(lastToast(phone)).toMatchObject({
    is_error: true,
    detail: 'The new backup did not pass its check.',
  });
  expect(await listed()).toEqual(['manual 1']);
  expect(phone.store.settings.last_backup_at).toBe(last_backup_at);
  phone.expectErrors(/invalid zip data/);
});

test('a full disk is named as the cause', async () => {
  failCalls(phone, /appendText/, 'ENOSPC: no space left on device');
  await archives.backUpNow();
  expect(lastToast(phone).detail).toMatch(/not enough space/);
});

test('an attachment that was already missing is reported, listed and accepted', async () => {
  await editNote(phone, id, note => attach(phone, note, 'a.pdf', 'text'));
  const [name] = storedFiles(phone);
  fs.rmSync(`${phone.home}/documents/attachments/${name}`);
  await archives.backUpNow();
  expect(lastToast(phone).message).toBe('Backed up without 1 attachment');
  const copy = await savedCopy(phone);
  expect(readArchive(copy).manifest.missing_attachments).toEqual([name]);
  expect(await restoreFile(await launchedPhone(), copy)).toBe(true);
});

test('an edit during Backup now is neither lost nor half in the archive', async () => {
  const edit = editDuringBackup();
  const data = JSON.stringify(readArchive(await savedCopy(phone)).records);
  await edit;
  expect([data.match(/Before/g).length, data.includes('After')]).toEqual([
    2,
    false,
  ]);
  expect(await storedText(phone, id)).toBe('After');
  expect(phone.store.settings.changed_since_backup).toBe(true);
});

test('the daily backup runs once a day, and only after a change', async () => {
  await upkeep(phone);
  await writeNote(phone, undefined, {text: 'Second'});
  await upkeep(phone);
  expect(await listed()).toEqual(['automatic 1']);
  for (const day of [1, 2]) {
    phone.passTime(day * DAY);
    await upkeep(phone);
  }
  expect(await listed()).toEqual(['automatic 2', 'automatic 1']);
});

test('the day’s backup is taken on leaving the app, though under 24 hours have passed', async () => {
  await upkeep(phone);
  phone.passTime(DAY - 15 * MINUTE);
  fill(await phone.store.notes.open(id), {text: 'Typing'});
  phone.setActive(false);
  await elapse(0);
  expect(await listed()).toEqual(['automatic 1', 'automatic 1']);
});

test('a week of short visits, all typing and each killed, gives seven backups and a purge', async () => {
  await phone.store.trash.deleteNotes([
    await writeNote(phone, undefined, {text: 'Junk'}),
  ]);
  phone.passTime(25 * DAY);
  for (let day = 0; day < 7; day++) {
    phone.passTime(DAY);
    const note = await (await phone.launch()).notes.open(id);
    for (let keystroke = 0; keystroke < 25; keystroke++) {
      fill(note, {text: `${day} ${keystroke}`});
      await elapse(200);
    }
    expect(await listedBackups(phone)).toHaveLength(day + 1);
  }
  expect(await trashItems(phone)).toEqual([]);
});

test('snapshots share attachments, which stay for as long as one refers to them', async () => {
  await editNote(phone, id, note =>
    attach(phone, note, 'a.pdf', randomBytes(1e6)),
  );
  for (let day = 0; day < 3; day++) {
    await editNote(phone, id, {tags: `day${day}`});
    await upkeep(phone);
    phone.passTime(DAY);
  }
  await savedCopy(phone);
  await phone.store.trash.deleteNotes([id]);
  await phone.store.trash.empty();
  await upkeep(phone);
  await phone.store.restores.fromBackup(
    (await listedBackups(phone)).at(-1),
    yes,
  );
  await upkeep(phone);
  const sizes = fs
    .readdirSync(phone.home, {recursive: true})
    .map(it => fs.statSync(`${phone.home}/${it}`).size);
  expect([storedFiles(phone).length, sum(sizes) < 1.2e6]).toEqual([1, true]);

  await phone.store.trash.deleteNotes([id]);
  await phone.store.trash.empty();
  for (const backup of await listedBackups(phone)) {
    await backups.delete(backup);
  }
  await phone.store.upkeep.sweep();
  expect(storedFiles(phone)).toEqual([]);
});

test('the newest archive stays, and for 30 days the one with the most notes', async () => {
  await archives.backUpNow();
  await phone.store.trash.deleteNotes([id]);
  await archives.backUpNow();
  await archives.backUpNow();
  expect(await listed()).toEqual(['manual 0', 'manual 1']);
  phone.passTime(31 * DAY);
  await archives.backUpNow();
  expect(await listed()).toEqual(['manual 0']);
});

test('a zip made by the first release is still listed, and restores', async () => {
  fs.cpSync(
    'test/released/1/backup.zip',
    `${phone.home}/documents/backups/sheaf-2027-01-07T09-00-00-000Z-automatic-5-notes-3-files.zip`,
  );
  await upkeep(phone);
  expect(await listed()).toEqual(['automatic 1', 'automatic 5']);
  await phone.store.restores.fromBackup(backups.all[1], yes);
  expect(phone.store.folders.note_count).toBe(5);
});

test('a copy or an export made while a save is failing says what it lacks', async () => {
  failCalls(phone, /INSERT INTO note_bodies/, 'database or disk is full');
  fill(await phone.store.notes.open(id), {text: 'Unsaved'});
  for (const make of [archives.saveCopy, phone.store.exports.everything]) {
    phone.store.toasts.dismiss();
    await make();
    expect(lastToast(phone).detail).toMatch(
      /lacks your latest changes to “Before”/,
    );
  }
});

describe('the status', () => {
  test('follows the copy of the present library', async () => {
    await archives.backUpNow();
    expect(backups.status()).toBe('no_copy');
    await archives.saveCopy(backups.all[0]);
    expect(backups.status()).toBe('no_copy');
    const copy = await savedCopy(phone);
    phone.passTime(8 * DAY);
    expect(backups.status()).toBe('safe');
    await editNote(phone, id, {text: 'Changed'});
    expect(backups.status()).toBe('behind');
    await savedCopy(phone);
    await restoreFile(phone, copy);
    expect(backups.status()).toBe('no_copy');
  });

  test('is failing for as long as the daily backup is', async () => {
    await savedCopy(phone);
    const fix = failCalls(phone, /CREATE TABLE/, 'database or disk is full');
    await upkeep(phone);
    expect([backups.status(), backups.failure]).toEqual(['failing', NO_SPACE]);
    fix();
    await upkeep(phone);
    expect(backups.status()).toBe('safe');
  });

  test.each([
    ['no_copy', 9, null, false],
    ['no_copy', 10, null, true],
    ['no_copy', 10, 29, false],
    ['behind', 1, 29, false],
    ['behind', 1, 30, true],
    ['failing', 1, 0, true],
    ['safe', 99, null, false],
  ])(
    '%s with %d notes, put off %s days ago, shows on Home: %s',
    (status, note_count, days, shows) =>
      expect(
        needsNotice(
          status,
          {note_count, snoozed_at: days === null ? null : 0},
          days * DAY,
        ),
      ).toBe(shows),
  );
});

test('Save a copy holds the latest edit, and a cancelled one does not count', async () => {
  phone.cancels_saving = true;
  await archives.saveCopy();
  expect(phone.store.settings.last_copy_at).toBeNull();
  phone.cancels_saving = false;
  await editNote(phone, id, {title: 'Latest'});
  expect(JSON.stringify(readArchive(await savedCopy(phone)).records)).toContain(
    'Latest',
  );
  expect(phone.store.settings.last_copy_at).toBe(phone.store.now());
});

test('a backup or an attachment that has rotted since is never passed on as whole', async () => {
  await editNote(phone, id, note => attach(phone, note, 'a.pdf', 'paper'));
  fs.truncateSync(`${phone.home}/documents/attachments/${storedFiles(phone)}`);
  await phone.store.archives.backUpNow();
  expect(lastToast(phone).message).toBe('Backed up without 1 attachment');
  fs.truncateSync(
    `${phone.home}/documents/backups/${phone.store.backups.all[0].name}`,
    50,
  );
  await phone.store.archives.saveCopy(phone.store.backups.all[0]);
  expect([lastToast(phone).detail, phone.sent]).toEqual([
    expect.stringMatching(/damaged/),
    [],
  ]);
  phone.expectErrors(/invalid zip data/);
});

test('a NUL, wherever it is typed, never stops a backup', async () => {
  expect(await makeFolder(phone, '\0')).toBeUndefined();
  await writeNote(phone, await makeFolder(phone, 'a\0', {F: 'text'}), {
    title: '\0a',
    tags: '\0',
    items: ['\0'],
    values: {F: '\0'},
  });
  expect(await phone.store.archives.backUpNow()).toBe(true);
});

test('an app left open still makes its daily backup', async () => {
  await jest.advanceTimersByTimeAsync(3000);
  await phone.store.upkeep.run();
  await editNote(phone, id, {text: 'two'});
  phone.passTime(DAY);
  await jest.advanceTimersByTimeAsync(DAY / 24);
  await elapse(0);
  await backups.list();
  expect(phone.store.backups.all.map(it => it.kind)).toEqual([
    'automatic',
    'automatic',
  ]);
});
