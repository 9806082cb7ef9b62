import {expect, test} from './support/fixture';
import {drag} from './support/gestures';
import {addField} from './support/steps';

test.beforeEach(({app}) => app.open());

async function editBooks(app) {
  await app.tap(/^Books/);
  await app.menu('More', 'Edit folder');
}

test('blank, long and clashing names are refused', async ({app}) => {
  await app.tap('New folder');
  for (const [name, problem] of [
    ['  ', 'Enter a name.'],
    ['x'.repeat(61), 'A name can be up to 60 characters.'],
    [' bOOKS ', 'A folder called “Books” already exists.'],
  ]) {
    await app.type('Folder name', name);
    await app.tap('Save');
    await expect(app.find('alert')).toHaveText(problem);
  }
  await addField(app, 'Colour', 'Text');
  await app.tap('Add field');
  await app.type('Field name', 'colour ');
  await app.tap('Done');
  await app.sees('A field called “Colour” already exists.');
});

test('renaming a folder, a field and an option keeps the values', async ({
  app,
}) => {
  await editBooks(app);
  await app.type('Folder name', 'Novels');
  await app.tap(/^Author/);
  await app.type('Field name', 'Writer');
  await app.answer('Done');
  await app.tap(/^Status/);
  await app.type('Option 3', 'Read');
  await app.answer('Done');
  await app.tap('Save');
  await expect(app.find('heading', 'Novels')).toBeVisible();
  await app.tap(/^Middlemarch/);
  await expect(app.box('Writer')).toHaveValue('George Eliot');
  await expect(app.find('radio', 'Read')).toBeChecked();
});

test('a field takes only a compatible type, after saying what that changes', async ({
  app,
}) => {
  await editBooks(app);
  await app.tap(/^Author/);
  await app.find('radio', 'Number').click();
  await app.sees('Text cannot become Number. Add a new field instead.');
  await expect(app.find('radio', 'Text')).toBeChecked();
  await app.find('radio', 'Link').click();
  await app.answer('Done');
  await app.tap(/^Link/);
  await app.find('radio', 'Text').click();
  await app.answer('Done');
  await app.tap('Save');
  await app.sees(
    /^1 value will change type. 11 values will move to Retained fields/,
  );
  await app.answer('Save changes');
  await app.tap(/^Middlemarch/);
  await expect(app.box('Link')).toHaveValue('https://gutenberg.org/ebooks/145');
  await expect(app.find('group', 'Retained fields')).toContainText(
    'George Eliot',
  );
});

test('the values of a removed field or option are retained', async ({app}) => {
  await editBooks(app);
  await app.tap(/^Author/);
  await app.answer('Remove field');
  await app.tap(/^Status/, 'Remove option 3', 'Move option 2 up', 'Add option');
  await app.keyboard.type('Lent');
  await app.answer('Done');
  await app.tap('Save');
  await app.sees(/^18 values will move to Retained fields/);
  await app.answer('Save changes');
  await app.tap(/^Middlemarch/);
  await expect(app.find('group', 'Retained fields')).toContainText(
    'George Eliot',
  );
  await expect(app.find('group', 'Retained fields')).toContainText('Finished');
  await expect(app.box('Author')).toBeHidden();
  await expect(app.find('radiogroup', 'Status').getByRole('radio')).toHaveText([
    'Reading',
    'To read',
    'Lent',
  ]);
});

test('a saved template fills in a later folder', async ({app}) => {
  await app.tap('New folder');
  await addField(app, 'Vintage', 'Number');
  await app.tap('Save as template');
  await app.type('Template name', 'Wine');
  await app.answer('Save template');
  await app.sees('Saved the template Wine');
  await app.reload();
  await app.tap('New folder');
  await app.find('radio', 'Wine').click();
  await app.tap('Save', 'New note');
  await expect(app.box('Vintage')).toBeVisible();
});

test('closing with changes asks before discarding them', async ({app}) => {
  await editBooks(app);
  await app.type('Folder name', 'Novels');
  await app.tap('Close');
  await app.answer('Keep editing');
  await expect(app.box('Folder name')).toHaveValue('Novels');
  await app.tap('Close');
  await app.answer('Discard');
  await expect(app.find('heading', 'Books')).toBeVisible();
});

test('a dragged field stays where it was dropped', async ({app, page}) => {
  await editBooks(app);
  await drag(page.getByTestId('Drag Status'), page.getByTestId('Drag Author'));
  await expect(app.button(/^(Author|Rating|Status) /)).toContainText([
    'Status',
    'Author',
    'Rating',
  ]);
  await app.tap('Save');
  await expect(app.button(/^Middlemarch/)).toContainText(
    'Finished · George Eliot',
  );
  await app.reload();
  await editBooks(app);
  await app.seesInOrder('Status', 'Author', 'Rating');
});
