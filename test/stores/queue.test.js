import {openDatabase} from '../../src/db/open';
import {launchedPhone} from '../support/phone';
import {failCalls} from '../support/use';

let phone, db;
beforeEach(async () => {
  phone = await launchedPhone();
  db = await openDatabase(phone.store.services);
});

const add = (sql, id) => sql`INSERT INTO handled_links VALUES (${id}, 0)`;
const count = () =>
  db.read(sql => sql`SELECT id FROM handled_links`).then(rows => rows.length);

test('the database uses WAL, full syncs and foreign keys', () => {
  const pragmas = ['journal_mode', 'synchronous', 'foreign_keys'].flatMap(
    name => phone.sqlite.query(`PRAGMA ${name}`),
  );
  expect(pragmas).toEqual([
    {journal_mode: 'wal'},
    {synchronous: 2},
    {foreign_keys: 1},
  ]);
});

test('a read never sees half of a write', async () => {
  let seen;
  await db.write(async sql => {
    await add(sql, 'a');
    seen = count();
    await new Promise(setImmediate);
    await add(sql, 'b');
  });
  expect(await seen).toBe(2);
});

test('a write whose COMMIT and ROLLBACK both fail is still undone before the next read', async () => {
  const fix = failCalls(phone, /COMMIT|ROLLBACK/);
  await expect(db.write(sql => add(sql, 'a'))).rejects.toThrow('I/O error');
  fix();
  expect(await count()).toBe(0);
});
