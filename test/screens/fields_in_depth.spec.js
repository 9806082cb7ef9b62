import {expect, test} from './support/fixture';
import {folderOf} from './support/steps';

test.beforeEach(({app}) => app.open());

test('15 books with author, rating and status take at most 60 taps', async ({
  app,
}) => {
  test.slow();
  const taps = await app.countTaps();
  await app.tap(/^Books/, 'New note');
  for (let number = 1; number <= 15; number++) {
    await expect(app.box('Title')).toHaveValue('');
    await expect(app.box('Title')).toBeFocused();
    await app.keyboard.type(`Volume ${number}\nProust`);
    await app.find('radio', '4 stars').click();
    await app.find('radio', 'Reading').click();
    await app.tap(number < 15 ? 'Add another' : 'Back');
  }
  expect(await taps()).toBeLessThanOrEqual(60);
  await app.tap('Summary');
  await app.chooser('Group by').click();
  await app.pick('Author');
  await app.tap('Proust 15 notes');
  await expect(app.button('Author: Proust')).toBeVisible();
});

test('last month’s total for a category takes three taps, and none once saved', async ({
  app,
}) => {
  await app.tap(/^Expenses/);
  const taps = await app.countTaps();
  await app.tap('Filter');
  await app.find('checkbox', 'Last month').click();
  await app.answer('Show 5 notes');
  await expect(app.button('Food 2 £104.55')).toBeVisible();
  expect(await taps()).toBe(3);
  await app.tap('Food 2 £104.55', 'Save view');
  await app.answer('Save');
  await app.sees('Last month, Food is on Home, under its folder');
  await app.reload();
  await expect(app.button('Last month, Food £104.55')).toBeVisible();
});

test('a cell is edited in the table, and a selection all at once, with Undo', async ({
  app,
}) => {
  await app.tap(/^Expenses/, 'Table');
  await app.text('£3.40').click();
  await app.type('Amount', '4.10');
  await app.answer('Done');
  await app.sees('£4.10');
  await app.tap('Undo');
  await app.sees('£3.40');
  await app.tap('Select', 'Select all', 'Edit');
  await app.answer('Set Amount');
  await app.type('Amount', '2');
  await app.answer('Set Amount');
  await app.sees('Set Amount on 9 notes', '£18.00');
});

test('Next reaches every field, a copy is whole, and the folder label moves the note', async ({
  app,
}) => {
  await app.tap(/^Expenses/, 'New note');
  await app.type('Title', 'Tea');
  await app.tap('Next field');
  await app.keyboard.type('2');
  await app.tap('Next field', 'Yesterday');
  await app.find('radio', 'Food').click();
  await expect(app.box('Shop')).toBeFocused();
  await app.menu('More', 'Duplicate');
  await app.sees('This is the copy');
  await expect(app.chooser('Date')).toHaveText(/Jan 2027/);
  await app.tap('Move from Expenses', 'Inbox');
  await app.answer('Confirm');
  await app.tap('Back', 'Back', 'Back');
  await expect(app.button(folderOf('Expenses', 10))).toBeVisible();
});

test('what is typed in a cell is saved on leaving the app', async ({
  app,
  page,
}) => {
  await app.tap(/^Expenses/, 'Table');
  await app.text('£3.40').click();
  await app.type('Amount', '4.10');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByText(/^Set Amount on “/)).toBeAttached();
  await app.reload();
  await app.tap(/^Expenses,/);
  await app.sees('£4.10');
});
