import fs from 'node:fs';
import {DAY} from '../../src/rules/dates';
import {unique} from '../../src/utils/lists';
import {flipBitInFile} from '../support/damage';
import {createPhone, launchedPhone} from '../support/phone';
import {
  attach,
  everything,
  failCalls,
  storedFiles,
  upkeep,
  writeNote,
  yes,
} from '../support/use';

let phone, id, outside;
beforeEach(async () => {
  phone = await launchedPhone();
  outside = `${phone.home}/Outside`;
  id = await writeNote(phone, undefined, async note => {
    await attach(phone, note, 'a.png', 'first pixels');
    await attach(phone, note, 'b.png', 'second pixels');
  });
});

const listing = () => fs.readdirSync(outside, {recursive: true}).sort();

async function nextDay(on = phone) {
  on.passTime(DAY);
  await writeNote(on, undefined, {text: 'Daily'});
  await upkeep(on);
}

test('a new install restores from it, and never deletes what the old one wrote', async () => {
  await phone.store.backup_folder.choose();
  await nextDay();
  expect(phone.store.backups.status()).toBe('safe');
  const written = listing();
  const other = await launchedPhone({outside});
  const [newest] = await other.store.backup_folder.list(outside);
  await other.store.restores.fromBackup(newest, yes);
  expect([await everything(other), storedFiles(other)]).toEqual([
    await everything(phone),
    storedFiles(phone),
  ]);

  await other.store.backup_folder.choose();
  await other.store.trash.deleteNotes([id]);
  await other.store.trash.empty();
  for (let week = 0; week < 13; week++) {
    other.passTime(6 * DAY);
    await nextDay(other);
  }
  const own = listing().filter(path => !written.includes(path));
  expect(listing()).toEqual(expect.arrayContaining(written));
  expect(
    [/manifest/, /\.png/].map(kind => own.filter(it => kind.test(it)).length),
  ).toEqual([11, 0]);
});

test('a copy that was cut short carries on, and sends nothing twice', async () => {
  const uploads = [];
  await new Promise(died => {
    phone.intercept = (name, [, path], call) =>
      name === 'folder.upload' && uploads.push(path) === 2
        ? new Promise(() => died())
        : call();
    phone.store.backup_folder.choose();
  });
  await phone.launch();
  expect([
    phone.store.backups.status(),
    await phone.store.backup_folder.list(outside),
  ]).toEqual(['no_copy', []]);
  await upkeep(phone);
  expect([
    phone.store.backups.status(),
    uploads.length,
    unique(uploads).length,
  ]).toEqual(['safe', 5, 4]);
});

test.each([
  ['is gone', () => fs.rmSync(outside, {recursive: true}), /has gone/],
  [
    'may not be used',
    () => (phone.may_use_folder = false),
    /no longer allowed/,
  ],
  [
    'is full',
    () => failCalls(phone, /folder.upload/, 'ENOSPC'),
    /not enough space/,
  ],
  [
    'spoils files',
    () =>
      (phone.intercept = (name, args, call) =>
        name === 'folder.sha256' ? 'other' : call()),
    /did not arrive whole/,
  ],
])(
  'a folder that %s is reported, and the phone’s own backups go on',
  async (what, spoil, cause) => {
    const {backup_folder, backups} = phone.store;
    await backup_folder.choose();
    const {intercept} = phone;
    spoil();
    await nextDay();
    expect([
      backups.status(),
      backup_folder.failure,
      backups.all.length,
    ]).toEqual(['failing', expect.stringMatching(cause), 2]);
    Object.assign(phone, {intercept, may_use_folder: true});
    await backup_folder.choose();
    expect(backups.status()).toBe('safe');
  },
);

test('a file that has rotted in the folder is sent again', async () => {
  await phone.store.backup_folder.choose();
  const paths = listing()
    .filter(it => /\.(png|zip)$/.test(it))
    .map(it => `${outside}/${it}`);
  const contents = () => paths.map(path => fs.readFileSync(path));
  const before = contents();
  paths.forEach(flipBitInFile);
  phone.passTime(DAY);
  await upkeep(phone);
  expect(contents()).toEqual(before);
});

test('a phone cloned from another moves to a folder of its own', async () => {
  await phone.store.backup_folder.choose();
  const clone = createPhone({outside});
  clone.sqlite.load(phone.sqlite.dump());
  fs.cpSync(`${phone.home}/documents`, `${clone.home}/documents`, {
    recursive: true,
  });
  await clone.launch();
  await nextDay();
  await nextDay(clone);
  expect(fs.readdirSync(outside)).toHaveLength(2);
});
