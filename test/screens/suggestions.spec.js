import {expect, test} from './support/fixture';
import {PHOTO, folderOf, quickNote} from './support/steps';

test.beforeEach(({app}) => app.open());

test('an expense takes three taps from Home, and is then a tap away', async ({
  app,
}) => {
  const taps = await app.countTaps();
  await app.tap('Quick note');
  await app.keyboard.type('Tea £2.80 today food at laynes');
  await app.sees('Save in Expenses', 'Laynes');
  await app.tap('Use all', 'Done');
  expect(await taps()).toBe(3);
  await app.tap(/^Recent Expenses Tea/);
  await expect(app.box('Amount')).toHaveValue('2.80');
  await expect(app.box('Shop')).toHaveValue('Laynes');
  await expect(app.find('radio', 'Food')).toBeChecked();
  await expect(app.editor).toHaveText('Tea £2.80 today food at laynes');
});

test('twenty in a row take at most 45 taps', async ({app}) => {
  test.slow();
  const taps = await app.countTaps();
  await app.tap('Quick note');
  for (let number = 1; number <= 20; number++) {
    await expect(app.box('Note text')).toHaveValue('');
    await app.keyboard.insertText(`Bus £${number} yesterday travel`);
    await app.tap('Use all', number < 20 ? 'Add another' : 'Done');
  }
  expect(await taps()).toBeLessThanOrEqual(45);
  await expect(app.button(folderOf('Expenses', 29))).toBeVisible();
});

test('one chip is taken alone, Undo takes it back, and an address is a link', async ({
  app,
}) => {
  await app.tap('Quick note');
  await app.keyboard.type('Vet tomorrow 4pm #pets example.org/vet\n[] lead');
  await app.tap('Use Tomorrow, 16:00');
  await expect(app.button(/^Reminder: Tomorrow/)).toBeVisible();
  await app.tap('Undo edit');
  await expect(app.button(/^Reminder: Tomorrow/)).toBeHidden();
  await app.tap('Use all', 'Done', /^Upcoming/, /^Vet/);
  await app.sees('#pets');
  await expect(app.find('checkbox', 'lead')).toBeVisible();
  await expect(app.editor.getByRole('link')).toHaveAttribute(
    'href',
    'https://example.org/vet',
  );
});

test('an Inbox note is filed in two taps, and Undo empties its fields again', async ({
  app,
}) => {
  await quickNote(app, 'Emma by jane austen 4/5');
  await app.tap(/^Inbox/, /^File Emma/);
  await app.answer('Move to Books and use all');
  await app.tap('Back', 'All notes');
  await expect(app.button(/^Emma by/)).toContainText('Jane Austen');
  await app.tap('Undo');
  await expect(app.button(/^Emma by/)).toContainText('Inbox');
  await app.tap(/^Emma by/);
  await expect(app.box('Title')).toBeVisible();
  await expect(app.find('group', 'Retained fields')).toBeHidden();
});

test('a dictated note gets offers, and a photo gets a name and a thumbnail', async ({
  app,
}) => {
  await app.openLink('sheaf://create-note?text=Taxi%20%C2%A312%20travel');
  await app.answer('Create note');
  await app.tap('Use £12.00');
  await expect(app.box('Amount')).toHaveValue('12.00');
  await app.tap('Back', 'Quick note');
  await app.chooseFiles('Take photo', PHOTO);
  await app.sees('Saved');
  await app.tap('Back', /^Inbox/);
  await expect(app.button(/^Photo/).getByTestId('Thumbnail')).toBeVisible();
});
