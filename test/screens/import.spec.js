import {expect, test} from './support/fixture';
import {BOOKS_CSV, fileOf} from './support/steps';

test.beforeEach(({app}) => app.open('/?empty'));

test('a spreadsheet becomes a typed folder, and a second time is noticed', async ({
  app,
}) => {
  await app.chooseFiles('Import', BOOKS_CSV);
  await expect(app.chooser('My Rating becomes')).toHaveText('Rating');
  await app.chooser('Shelf becomes').click();
  await app.pick('Tags');
  await app.find('radio', '4 March').click();
  await app.tap('Import 3 notes');
  await app.sees('Imported 3 notes', '#to-read');
  await app.seesInOrder('Middlemarch', 'Walden', 'Kokoro');
  await app.tap(/^Middlemarch/);
  await expect(app.chooser('Date Read')).toHaveText('4 Mar 2026');
  await app.tap('Back', 'Back', 'Settings');
  await app.chooseFiles('Import', BOOKS_CSV);
  await expect(app.button('Import 0 notes')).toBeDisabled();
  await app.find('switch', 'Skip what is already here').click();
  await expect(app.button('Import 3 notes')).toBeEnabled();
});

test('an export chosen in Restore is imported, with what is missing named, and undone', async ({
  app,
}) => {
  await app.tap('Settings');
  await app.chooseFiles('Restore from file', fileOf('Trip.md', '![](map.png)'));
  await app.tap('Import it', 'Import 1 note');
  await app.sees('Imported 1 note', 'map.png');
  await app.tap('Undo');
  await app.sees('Your data');
  await app.tap('Back');
  await app.sees('No folders yet');
});
