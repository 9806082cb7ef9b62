import {expect} from '@playwright/test';
import fs from 'node:fs';
import {eventually} from './user';

/** The entries of the app's error log that no test has expected. */
export function loggedErrors(phone) {
  const path = `${phone.documents_dir}/errors.json`;
  const entries = fs.existsSync(path) ? JSON.parse(fs.readFileSync(path)) : [];
  return entries
    .map(it => JSON.stringify(it))
    .filter(text => !phone.expected_errors.some(it => it.test(text)));
}

export async function expectLogged(phone, pattern) {
  await eventually(() => expect(loggedErrors(phone).join()).toMatch(pattern));
  phone.expected_errors.push(pattern);
}

export const lastSent = (phone, count) =>
  eventually(() => {
    expect(phone.sent).toHaveLength(count);
    return phone.sent.at(-1);
  });

export async function createFolder(user, name, fields = {}) {
  await user.tap('New folder');
  await user.type('Folder name', name);
  for (const [field, type] of Object.entries(fields)) {
    await user.tap('Add field');
    await user.type('Field name', field);
    await user.tap(type);
    await user.leaveBy('Done');
  }
  await user.leaveBy('Save');
}

export async function startNote(user, title, values = {}) {
  await user.tap('New note');
  for (const [name, text] of Object.entries({Title: title, ...values})) {
    await user.type(name, text);
  }
}

export async function quickNote(user, text) {
  await user.tap('Quick note');
  await user.type('Note text', text);
  await user.leaveBy('Done');
}

export async function goBack(user, screens = 1) {
  for (let left = screens; left > 0; left--) {
    await user.leaveBy('Back');
  }
}

export async function addReminder(user) {
  await user.tap('Add reminder', /^Tomorrow/);
  await user.leaveBy('Save reminder');
}
