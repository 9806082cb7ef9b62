import {autorun} from 'mobx';
import fs from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {MIGRATIONS} from '../../src/db/migrate';
import {FORMAT_VERSION, UPGRADES} from '../../src/rules/upgrades';
import {unique} from '../../src/utils/lists';
import {createPhone, launchedPhone} from '../support/phone';
import {recordsOf} from '../support/reference_search';
import {everything, labelsOf, restoreFile, search} from '../support/use';

const released = name => fs.readFileSync(`test/released/1/${name}`);

function firstReleasePhone() {
  const phone = createPhone();
  phone.sqlite.load(gunzipSync(released('database.sqlite.gz')));
  return phone;
}

test('an upgrade shows its progress', async () => {
  const phone = firstReleasePhone();
  const shown = [];
  phone.intercept = (name, args, call) => {
    const {jobs} = phone.store;
    if (name === 'sqlite.open') {
      autorun(() => shown.push([jobs.title, jobs.fraction]));
    }
    return call();
  };
  await phone.launch();
  expect(shown).toContainEqual(['Updating your notes', 1]);
  expect(phone.store.jobs.title).toBeNull();
});

test('an upgrade that fails or dies at any statement is done whole the next time', async () => {
  const clean = firstReleasePhone();
  const statements = [];
  clean.intercept = (name, [sql], call) => statements.push(sql) && call();
  await clean.launch();
  const expected = await everything(clean);
  for (
    let point = statements.indexOf('BEGIN IMMEDIATE');
    point <= statements.indexOf('COMMIT');
    point++
  ) {
    const phone = firstReleasePhone();
    let calls = 0;
    await new Promise(stopped => {
      const fault = () =>
        point % 2
          ? Promise.reject(new Error('I/O error'))
          : new Promise(() => stopped());
      phone.intercept = (name, args, call) =>
        calls++ === point ? fault() : call();
      phone.launch().then(stopped);
    });
    await phone.sqlite.open();
    expect(phone.sqlite.query('PRAGMA user_version')).toEqual([
      {user_version: 1},
    ]);
    await phone.launch();
    expect(await everything(phone)).toEqual(expected);
    phone.discard();
  }
});

describe('an upgrade of content reaches versions', () => {
  const [real] = UPGRADES;
  const tagged = content => ({
    ...(real.content?.(content) ?? content),
    tags: ['upgraded'],
  });
  beforeEach(() => {
    UPGRADES[0] = {...real, content: tagged};
  });
  afterEach(() => {
    UPGRADES[0] = real;
  });

  const tagsIn = async (phone, kind) =>
    unique(
      recordsOf(await everything(phone), kind).map(
        it => `${(it.content ?? it).tags}`,
      ),
    );

  test('and notes, in an older backup', async () => {
    const phone = await launchedPhone();
    await restoreFile(phone, released('backup.zip'));
    expect([
      await tagsIn(phone, 'note'),
      await tagsIn(phone, 'version'),
    ]).toEqual([['upgraded'], ['upgraded']]);
  });

  test('in an older database', async () => {
    const phone = firstReleasePhone();
    await phone.launch();
    expect(await tagsIn(phone, 'version')).toEqual(['upgraded']);
  });
});

test('the schema and the backup format have one number', () =>
  expect(MIGRATIONS).toHaveLength(FORMAT_VERSION));

test('a library that was indexed with FTS5 is upgraded without it', async () => {
  const phone = firstReleasePhone();
  phone.sqlite.has_fts5 = false;
  await phone.launch();
  expect(labelsOf(await search(phone, {query: 'asa oil'}))).toEqual(['Anvil']);
});
