import {expect, test} from './support/fixture';
import {scrollTo} from './support/gestures';
import {addChecklist, paste, startNote} from './support/steps';

const INDENT = 28;

/** Expects these rows, with a space before each for every level of indent. */
const seesRows = (app, rows) =>
  expect
    .poll(() =>
      app.find('checkbox').evaluateAll(
        (boxes, indent) =>
          boxes.map(box => {
            const offset =
              box.getBoundingClientRect().x -
              boxes[0].getBoundingClientRect().x;
            return ' '.repeat(offset / indent) + box.ariaLabel;
          }),
        INDENT,
      ),
    )
    .toEqual(rows);

async function linkTo(app, title) {
  await app.menu('Checklist options', 'Link to a note');
  await app.type('Search', title);
  await expect(app.sheet.getByRole('button', {name: 'Pancakes'})).toBeHidden();
  await app.answer(new RegExp(`^${title}`));
}

test.beforeEach(async ({app}) => {
  await app.open();
  await app.tap(/^Shopping/);
});

test('Return splits a line, and Backspace takes an empty one away', async ({
  app,
}) => {
  await startNote(app, 'List');
  await addChecklist(app, 'tea', 'jamam');
  for (let step = 0; step < 2; step++) {
    await app.keyboard.press('ArrowLeft');
  }
  await app.keyboard.press('Enter');
  await app.keyboard.type('h');
  await seesRows(app, ['tea', 'jam', 'ham']);
  await app.tap('Add item');
  await app.keyboard.press('Backspace');
  await seesRows(app, ['tea', 'jam', 'ham']);
  await expect(app.box('Item').last()).toBeFocused();
});

test('a pasted list becomes items, without its bullets', async ({app}) => {
  await startNote(app, 'List');
  await addChecklist(app);
  await paste(app, 'text/plain', '- tea\r\n\r\n* [x] jam\n• ham\n');
  await seesRows(app, ['tea', 'jam', 'ham']);
  await expect(app.find('checkbox', 'jam')).toBeChecked();
  await app.keyboard.type('s');
  await seesRows(app, ['tea', 'jam', 'hams']);
});

test('items indent to three levels and no further', async ({app}) => {
  await startNote(app, 'List');
  await addChecklist(app, 'one');
  for (const line of ['two', 'three', 'four']) {
    await app.keyboard.type(`\n${line}`);
    await app.tap('Indent');
  }
  await app.sees('Checklists nest three levels deep at most.');
  await seesRows(app, ['one', ' two', '  three', '  four']);
  await app.tap('Outdent');
  await seesRows(app, ['one', ' two', '  three', ' four']);
});

test('an item moves up and down, and keeps the cursor', async ({app}) => {
  await startNote(app, 'List');
  await addChecklist(app, 'a', 'b', 'c');
  await app.tap('Move up', 'Move up');
  await seesRows(app, ['c', 'a', 'b']);
  await app.tap('Move down');
  await app.keyboard.type('at');
  await seesRows(app, ['a', 'cat', 'b']);
  await app.tap('Delete item');
  await seesRows(app, ['a', 'b']);
  await app.tap('Undo');
  await seesRows(app, ['a', 'cat', 'b']);
});

test('a group ticks its children, and stays folded', async ({app}) => {
  await app.tap(/^Saturday shop/);
  await app.find('checkbox', 'Chemist').click();
  await app.tap('Fold Chemist');
  await expect(app.find('checkbox', 'plasters')).toBeHidden();
  await app.sees('Saved');
  await app.reload();
  await app.tap(/^Shopping/, /^Saturday shop/, 'Unfold Chemist');
  await expect(app.find('checkbox', 'plasters')).toBeChecked();
});

test('a link opens its note, and a link back is refused', async ({app}) => {
  await app.tap(/^Hardware shop/);
  await linkTo(app, 'Weekend in the hills');
  await app.find('link', 'Weekend in the hills').click();
  await expect(app.box('Title')).toHaveValue('Weekend in the hills');
  await linkTo(app, 'Hardware shop');
  await app.sees('“Hardware shop” already leads back to this note.');
  await expect(app.find('link')).toHaveCount(0);
});

test('a changed recipe offers Update, and a row that grows is unticked', async ({
  app,
}) => {
  await app.tap(/^Saturday shop/);
  await app.find('checkbox', 'flour 600 g').click();
  await app.tap(/^Pancakes/);
  await app.answer('Open recipe');
  await expect(app.find('checkbox', 'flour 200 g')).not.toBeChecked();
  await app.box('Item').first().fill('flour 250 g');
  await app.tap('Back');
  await app.sees('Pancakes has changed.');
  await expect(app.find('checkbox', 'flour 600 g')).toBeChecked();
  await app.tap('Update');
  await expect(app.find('checkbox', 'flour 650 g')).not.toBeChecked();
  await expect(app.button('Update')).toBeHidden();
});

test('a list of 500 lines scrolls to its end and is edited there', async ({
  app,
}) => {
  const lines = Array.from({length: 500}, (_, index) => `Line ${index + 1}`);
  await startNote(app, 'Long list');
  await addChecklist(app);
  await paste(app, 'text/plain', lines.join('\n'));
  await expect(app.find('checkbox', 'Line 500')).toBeInViewport();
  await app.tap('Back', /^Long list/);
  await scrollTo(app.find('checkbox', 'Line 500'), 4000);
  expect(await app.find('checkbox').count()).toBeLessThan(100);
  await app.find('checkbox', 'Line 499').click();
  await app.box('Item').last().click();
  await app.keyboard.type('\nOne more');
  await expect(app.find('checkbox', 'One more')).toBeInViewport();
  await app.tap('Back');
  await expect(app.button(/^Long list/)).toContainText('1/501');
});
