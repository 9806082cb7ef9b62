import fs from 'node:fs';
import {DAY} from '../../src/rules/dates';
import {readArchive} from '../support/archives';
import {launchedPhone} from '../support/phone';
import {
  attach,
  editNote,
  failCalls,
  lastToast,
  makeFolder,
  restoreFile,
  savedCopy,
  storedFiles,
  storedText,
  upkeep,
  writeNote,
} from '../support/use';

let phone, backups, id;
beforeEach(async () => {
  phone = await launchedPhone();
  backups = phone.store.backups;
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
  await backups.backUpNow();
  const {last_backup_at} = phone.store.settings;
  phone.passTime(DAY);
  phone.intercept = async (name, args, call) => {
    const result = await call();
    return name === 'zip.pack' ? fs.truncateSync(args[1], 200) : result;
  };
  expect(await backups.backUpNow()).toBe(false);
  expect(lastToast(phone)).toMatchObject({
    is_error: true,
    detail: 'The new backup did not pass its check.',
  });
  expect(await listed()).toEqual(['manual 1']);
  expect(phone.store.settings.last_backup_at).toBe(last_backup_at);
});

test('a full disk is named as the cause', async () => {
  failCalls(phone, /appendText/, 'ENOSPC: no space left on device');
  await backups.backUpNow();
  expect(lastToast(phone).detail).toMatch(/not enough space/);
});

test('an attachment that was already missing is reported, listed and accepted', async () => {
  await editNote(phone, id, note => attach(phone, note, 'a.pdf', 'text'));
  const [name] = storedFiles(phone);
  fs.rmSync(`${phone.home}/documents/attachments/${name}`);
  await backups.backUpNow();
  expect(lastToast(phone).message).toBe('Backed up without 1 attachment');
  const copy = await savedCopy(phone);
  expect(readArchive(copy).manifest.missing_attachments).toEqual([name]);
  expect(await restoreFile(await launchedPhone(), copy)).toBe(true);
});

test('an edit during Backup now waits, and is neither lost nor half in the archive', async () => {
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

test('the daily backup gives way to an edit, and tries again', async () => {
  const edit = editDuringBackup();
  upkeep(phone);
  await edit;
  await phone.store.jobs.run(null, () => {});
  expect([await listed(), lastToast(phone)]).toEqual([[], undefined]);
  await jest.advanceTimersByTimeAsync(60000);
  await phone.store.jobs.run(null, () => {});
  expect(await listed()).toEqual(['automatic 1']);
});

test('each kind keeps its newest two, and the largest stays for 30 days', async () => {
  await upkeep(phone);
  const second = await writeNote(phone, undefined, {text: 'Second'});
  await backups.backUpNow();
  phone.passTime(90 * DAY);
  await phone.store.trash.deleteNotes([id, second]);
  for (let n = 0; n < 3; n++) {
    await backups.backUpNow();
  }
  expect(await listed()).toEqual([
    'manual 0',
    'manual 0',
    'manual 0',
    'manual 2',
    'automatic 1',
  ]);
  phone.passTime(31 * DAY);
  await backups.backUpNow();
  expect(await listed()).toEqual(['manual 0', 'manual 0', 'automatic 1']);
});

test('Save a copy holds the latest edit, and a cancelled one does not count', async () => {
  phone.cancels_saving = true;
  await backups.saveCopy();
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
  await phone.store.backups.backUpNow();
  expect(lastToast(phone).message).toBe('Backed up without 1 attachment');
  fs.truncateSync(
    `${phone.home}/documents/backups/${phone.store.backups.all[0].name}`,
    50,
  );
  await phone.store.backups.saveCopy(phone.store.backups.all[0]);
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
  expect(await phone.store.backups.backUpNow()).toBe(true);
});

test('an app left open still makes its daily backup', async () => {
  await jest.advanceTimersByTimeAsync(3000);
  await phone.store.upkeep.run();
  await editNote(phone, id, {text: 'two'});
  phone.passTime(DAY);
  await jest.advanceTimersByTimeAsync(DAY / 24);
  await phone.store.jobs.run(null, phone.store.backups.list);
  expect(phone.store.backups.all.map(it => it.kind)).toEqual([
    'automatic',
    'automatic',
  ]);
});
