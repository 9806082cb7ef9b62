import {expect, test} from './support/fixture';
import {createFolder, DAY, folderOf} from './support/steps';

const actOn = (app, item, action) =>
  app
    .find('group', item)
    .getByRole('button', {name: action, exact: true})
    .click();

test.beforeEach(({app}) => app.open());

test('a note deleted from inside comes back from Trash with its history', async ({
  app,
}) => {
  await app.tap(/^Books/, /^Middlemarch/, 'Delete note');
  await expect(app.find('heading', 'Books')).toBeVisible();
  await expect(app.button(/^Middlemarch/)).toBeHidden();
  await app.tap('Back', 'Settings', /^Trash/);
  await expect(app.find('group', 'Middlemarch')).toContainText(
    'Books · 30 days left',
  );
  await actOn(app, 'Middlemarch', 'Restore');
  await expect(app.find('group', 'Middlemarch')).toBeHidden();
  await app.tap(
    'Back',
    'Back',
    folderOf('Books', 11),
    /^Middlemarch/,
    'History',
  );
  await app.sees(/^Before a move/);
});

test('selected notes are deleted together, and Undo returns them', async ({
  app,
}) => {
  await app.tap(/^Books/, 'Select');
  await app.find('checkbox', /^Walden/).click();
  await app.find('checkbox', /^Persuasion/).click();
  await app.tap('Delete', 'Back');
  await expect(app.button(folderOf('Books', 9))).toBeVisible();
  await app.tap('Undo');
  await expect(app.button(folderOf('Books', 11))).toBeVisible();
});

test('a deleted folder is one item, and returns beside a namesake', async ({
  app,
}) => {
  await app.tap(/^Inbox/);
  await app.menu('More', 'Delete folder');
  await expect(app.button(/^Expenses/)).toContainText('Quick notes land here');
  await createFolder(app, 'Inbox');
  await app.tap('Back', 'Settings', /^Trash/);
  await expect(app.find('group', 'Inbox')).toContainText('Folder with 7 notes');
  await actOn(app, 'Inbox', 'Restore');
  await app.tap('Back', 'Back');
  await expect(app.button(folderOf('Inbox (restored)', 7))).toBeVisible();
});

test('deleting for good asks first, for one item and for all', async ({
  app,
}) => {
  await app.tap('Settings', /^Trash/);
  await actOn(app, 'Soda bread', 'Delete now');
  await app.answer('Cancel');
  await actOn(app, 'Soda bread', 'Delete now');
  await app.answer('Delete now');
  await expect(app.find('group', 'Soda bread')).toBeHidden();
  await app.tap('Empty');
  await app.sees(/^1 item will go/);
  await app.answer('Empty Trash');
  await app.sees('Trash is empty');
});

test('Trash empties itself after 30 days', async ({app}) => {
  await app.tap('Settings', /^Trash/);
  await app.sees('Soda bread');
  await app.control('moveClock', 31 * DAY);
  await app.sees('Trash is empty');
});

test('a double tap on Restore restores one item', async ({app, page}) => {
  await app.tap('Settings', /^Trash/);
  await expect(app.button('Restore')).toHaveCount(2);
  await app.button('Restore').first().hover();
  await page.mouse.down();
  await page.mouse.up();
  await app.idle();
  await page.waitForTimeout(80);
  await page.mouse.down();
  await page.mouse.up();
  await app.tap('Back');
  await expect(app.button(/^Trash/)).toHaveText('Trash1');
});
