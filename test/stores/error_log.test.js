import fs from 'node:fs';
import {describeError} from '../../src/rules/error_reports';
import {launchedPhone} from '../support/phone';
import {failCalls, lastToast, writeNote} from '../support/use';

let phone;
beforeEach(async () => {
  phone = await launchedPhone();
});

const entries = () => phone.store.services.log.read();

test('a fault behind a toast is logged, outlives a relaunch, and can be shared', async () => {
  await phone.store.moves.move(['a'], undefined);
  phone.expectErrors(/TypeError/);
  await entries();
  await phone.launch();
  await phone.store.exports.errorLog();
  expect(phone.sent[0].bytes.toString()).toMatch(
    /The move failed; nothing has changed \(×1\)\n {2}TypeError: Cannot read .*reading id.*\n {2}at .*moves\.js:\d+/,
  );
});

test('a refusal is not logged', async () => {
  await phone.store.exports.everything();
  expect([lastToast(phone).is_error, await entries()]).toEqual([true, []]);
});

test('a repeated error is one entry, and only the latest 50 stay', async () => {
  const {log} = phone.store.services;
  for (let n = 0; n < 60; n++) {
    log.record('Test', new Error(`Fault ${n}`));
  }
  phone.expectErrors(/Fault/);
  failCalls(phone, /COMMIT/, 'database or disk is full');
  await writeNote(phone, undefined, {text: 'Precious'});
  await jest.advanceTimersByTimeAsync(2000);
  const all = await entries();
  expect([all.length, all[0].context, all[0].count, all[1].message]).toEqual([
    50,
    'Saving a note',
    2,
    'Error: Fault 59',
  ]);
});

test('a damaged log starts again, and says so', async () => {
  fs.writeFileSync(`${phone.home}/documents/errors.json`, '[{"at');
  expect(await entries()).toMatchObject([{context: 'Reading the error log'}]);
});

test.each([
  `Unexpected token 'S', "{"text": SECRET}" is not valid JSON`,
  "ENOENT: no such file or directory, open '/data/cache/My SECRET plan.md'",
  '/data/user/0/cache/exports/My SECRET plan.md (No such file or directory)',
  'The file “SECRET.md” couldn’t be saved in the folder “SECRET”.',
  'Could not copy SECRET return 2026.pdf',
  'Entry SECRET plans/Letter.md failed',
  '「SECRET」を開けません',
  'Unable to open URL: https://example.com/SECRET',
  'Could not open mailto:SECRET@example.com',
  'No Activity found to handle Intent { dat=tel:SECRET }',
  "Cannot create property 'id' on string 'SECRET'",
  '[mobx-state-tree] Error while converting `"SECRET"` to `integer`',
  'First line\n    at SECRET (on a second line)',
])('what the user wrote is left out of %j', message => {
  const described = describeError(new Error(message));
  expect(JSON.stringify(described)).not.toContain('SECRET');
  expect(described.frames[0]).toContain('error_log.test.js');
});
