import {expect, test} from './support/fixture';
import {seesPhoto} from './support/steps';

test.beforeEach(({app}) => app.open());

test('a tap on a photo offers to remove it, and Undo brings it back', async ({
  app,
}) => {
  await app.tap(/^Inbox/, /^Weekend/);
  await seesPhoto(app);
  await app.editor.getByRole('img').click();
  await app.answer('Remove photo');
  await expect(app.editor.getByRole('img')).toHaveCount(0);
  await app.tap('Undo');
  await seesPhoto(app);
});

test('formatting is not offered while the cursor is in a field', async ({
  app,
}) => {
  await app.tap(/^Books/, /^Walden/);
  await expect(app.editor).toContainText('sermons');
  await app.box('Author').click();
  await expect(app.find('toolbar', 'Field tools')).toBeVisible();
  await expect(app.button('Heading')).toBeHidden();
});

test('closing a half-edited field asks first', async ({app}) => {
  await app.tap('New folder', 'Add field');
  await app.type('Field name', 'Grape');
  const close = () => app.sheet.getByRole('button', {name: 'Close'}).click();
  await close();
  await app.sees('Discard your changes?');
  await app.answer('Keep editing');
  await expect(app.box('Field name')).toHaveValue('Grape');
  await close();
  await app.tap('Discard');
  await expect(app.box('Field name')).toBeHidden();
});

test('emptied and abandoned checklist lines do not stay', async ({app}) => {
  await app.tap(/^Shopping/, /^Saturday/, 'Options for flour 600 g');
  await app.type('Your own item', '');
  await app.answer('Done');
  await app.sees('flour 500 g');
  await expect(app.find('checkbox', 'Empty item')).toHaveCount(0);
  await app.menu('Checklist options', 'Add nested checklist');
  await expect(app.find('checkbox', 'Empty item')).toHaveCount(2);
  await app.tap('Back', /^Saturday/);
  await app.sees('flour 500 g');
  await expect(app.find('checkbox', 'Empty item')).toHaveCount(0);
});
