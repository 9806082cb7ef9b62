import {expect, test} from './support/fixture';
import {BLOCKED, DAY, MINUTE} from './support/steps';

test('a reminder fires, opens its note and repeats', async ({app}) => {
  await app.open();
  await app.tap(/^Inbox/, /^Allotment/, 'Add reminder', /^Time/);
  await app.pickMoment('time', '11:00');
  await app.find('radio', 'Daily').click();
  await app.answer('Save reminder');
  await app.sees('Today, 11:00 · Daily', 'Saved');
  await app.tap('Back', 'Back');
  await app.control('moveClock', 61 * MINUTE);
  await app.tap('Allotment Reminder from Sheaf');
  await expect(app.box('Title')).toHaveValue('Allotment');
  await app.sees('Tomorrow, 11:00 · Daily');
});

test('a removed reminder does not fire', async ({app}) => {
  await app.open();
  await app.control('permitNotifications', true);
  await app.tap(/^Inbox/, /^Boiler/, /^Reminder: /);
  await app.answer('Remove');
  await app.tap('Back');
  await expect(app.find('img', 'Has a reminder')).toBeHidden();
  await app.tap('Back');
  await app.control('moveClock', DAY);
  expect(await app.button(/Reminder from Sheaf/).count()).toBe(0);
});

test('the banner opens settings, and goes once permission is given', async ({
  app,
}) => {
  await app.open('/?notifications=denied');
  await app.sees(BLOCKED);
  await app.tap('Open settings');
  await app.sees(/^System settings/);
  await app.control('permitNotifications', true);
  await expect(app.text(BLOCKED)).toBeHidden();
  await app.control('moveClock', DAY);
  await expect(app.button('Boiler service Reminder from Sheaf')).toBeVisible();
});

test('a time in the past is refused', async ({app}) => {
  await app.open();
  await app.tap(/^Inbox/, /^Allotment/, 'Add reminder', /^Date/);
  await app.pickMoment('date', '2027-01-12');
  await app.sees('Choose a time in the future.');
  await expect(app.button('Save reminder')).toBeDisabled();
});
