import {expect, test} from './support/fixture';
import {drag, longPress, scrollTo, swipeLeft} from './support/gestures';
import {folderOf} from './support/steps';

test.beforeEach(({app}) => app.open());

test('a dragged folder stays where it was dropped', async ({app}) => {
  const order = ['Books', 'Inbox', 'Expenses', 'Recipes'];
  await app.sees('Upcoming');
  await drag(app.button(/^Books/), app.button(/^Inbox/));
  await expect(app.button(/\d notes$/)).toContainText(order);
  await app.idle();
  await app.reload();
  await expect(app.button(/\d notes$/)).toContainText(order);
});

test('a swipe deletes a note, and Undo brings it back', async ({app}) => {
  await app.tap(/^Books/);
  await swipeLeft(app.button(/^Persuasion/), 60);
  await expect(app.button(/^Persuasion/)).toBeInViewport({ratio: 1});
  await swipeLeft(app.button(/^Persuasion/), 185);
  await app.sees('Moved Persuasion to Trash');
  await expect(app.button(/^Persuasion/)).toBeHidden();
  await expect(app.button(/^Walden/)).toBeInViewport({ratio: 1});
  await app.tap('Undo');
  await expect(app.button(/^Persuasion/)).toBeInViewport({ratio: 1});
});

test('sliding away from a long press deletes nothing', async ({app, page}) => {
  await app.tap(/^Books/);
  await app.button(/^Persuasion/).hover();
  await page.mouse.down();
  await expect(page.getByRole('menu')).toBeVisible();
  await page.mouse.move(10, 400, {steps: 10});
  await page.mouse.up();
  await app.pick('Duplicate');
  await expect(app.box('Title')).toHaveValue('Persuasion');
});

test('a long press offers to pin, move, select and delete', async ({app}) => {
  async function choose(note, item) {
    await longPress(app.button(note));
    await app.pick(item);
  }
  await app.tap(/^Books/);
  await choose(/^Walden/, 'Pin');
  await app.seesInOrder('Walden', 'Middlemarch', 'The Time Machine');
  await choose(/^The Time Machine/, 'Move');
  await app.tap('Recipes');
  await app.sees('Mapped', 'Retained');
  await app.answer('Confirm');
  await app.sees('Moved 1 note to Recipes');
  await expect(app.button(/^The Time Machine/)).toBeHidden();
  await choose(/^Persuasion/, 'Delete');
  await expect(app.button(/^Persuasion/)).toBeHidden();
  await choose(/^Walden/, 'Select');
  await expect(app.find('checkbox', /^Walden/)).toBeChecked();
});

test('a move that fails says so and changes nothing', async ({app}) => {
  await app.tap(/^Books/, 'Select', 'Select all', 'Move', 'Recipes');
  await app.control('failWrites', 1000);
  await app.answer('Confirm');
  await app.sees('The move failed; nothing has changed');
  await app.reload();
  await expect(app.button(folderOf('Books', 11))).toBeVisible();
  app.expectErrors(/disk is full/);
});

test('a sort keeps pinned notes first, reverses and is remembered', async ({
  app,
}) => {
  await app.tap(/^Books/, 'Sort: Last updated');
  await app.answer('Title');
  await app.seesInOrder('Middlemarch', 'Frankenstein', 'Kokoro', 'Moby-Dick');
  await app.tap('Sort: Title');
  await app.answer(/^Title/);
  await app.seesInOrder('Middlemarch', 'Walden', 'The Time Machine');
  await app.reload();
  await app.tap(/^Books/);
  await app.seesInOrder('Middlemarch', 'Walden', 'The Time Machine');
});

test('filters combine, and can be cleared', async ({app}) => {
  await app.tap(/^Books/, 'Filter');
  await app.type('Author contains', 'ELIOT');
  await app.sees('Show 2 notes');
  await app.find('radio', '5 stars').click();
  await app.answer('Show 1 note');
  await app.sees('1 of 11', 'Middlemarch');
  await expect(app.button(/^Silas Marner/)).toBeHidden();
  await app.tap(/^Filter/);
  await app.find('checkbox', 'To read').click();
  await app.answer('Show 0 notes');
  await app.sees('No matches');
  await app.tap('Clear filter');
  await app.sees('Walden');
});

test('the table sorts by a column and totals each currency apart', async ({
  app,
}) => {
  await app.tap(/^Purchases/, 'Table', 'Sort by Price');
  await app.seesInOrder(
    'Headphones',
    'Bookshelf',
    'Desk lamp',
    'Notebook',
    'Total',
  );
  await app.sees('€478.40', '£205.00');
  await app.tap('Filter');
  await app.type('Price to', '30');
  await app.answer('Show 2 notes');
  await app.sees('€40.50');
  await app.tap(/^Notebook/);
  await expect(app.box('Price')).toHaveValue('12.50');
});

test('a long folder scrolls through its pages and keeps its place', async ({
  app,
}) => {
  await app.control('loadLargeLibrary', {notes: 1000});
  await app.tap(folderOf('Books', 200), 'New note');
  await app.type('Title', 'Zzzz, the last');
  await app.tap('Back', /^Sort: /);
  await app.answer('Title');
  const last = app.button(/^Zzzz/);
  await expect(last).not.toBeInViewport();
  await scrollTo(last, 3000);
  await last.hover();
  const place = await last.boundingBox();
  await last.click();
  await expect(app.box('Title')).toHaveValue('Zzzz, the last');
  await app.tap('Back');
  await app.idle();
  await expect.poll(() => last.boundingBox()).toEqual(place);
});
