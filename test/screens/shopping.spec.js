import {expect, test} from './support/fixture';

test('a list is scaled, ticked with one hand, folded and cleared', async ({
  app,
}) => {
  await app.open();
  await app.tap(
    /^Shopping/,
    /^Saturday/,
    'Pancakes · for 4',
    'More people',
    'More people',
  );
  await app.answer('Done');
  await app.text('flour 700 g').click();
  await expect(app.find('checkbox', 'flour 700 g')).toBeChecked();
  await app.tap(/^Fold away/);
  await expect(app.text('flour 700 g')).toBeHidden();
  await app.tap('Clear ticked items', 'Undo', /^\d ticked/);
  await app.sees('flour 700 g', 'Pancakes · for 6');
});

test('Backspace at the start of an item joins it to the one above', async ({
  app,
}) => {
  await app.open();
  await app.tap(/^Inbox/, 'New note', 'Add checklist');
  await app.keyboard.type('pine\napple');
  await app.keyboard.press('Home');
  await app.keyboard.press('Backspace');
  await app.keyboard.type('-');
  await expect(app.box('Item')).toHaveValue('pine-apple');
  await app.tap('Turn into a note');
  await app.find('link', 'pine-apple').click();
  await expect(app.box('Title')).toHaveValue('pine-apple');
});
