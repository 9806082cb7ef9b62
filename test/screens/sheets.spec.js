import {expect, test} from './support/fixture';
import {folderOf} from './support/steps';

test.beforeEach(({app}) => app.open());

for (const answer of ['Keep editing', 'Discard']) {
  test(`a link’s question waits behind one answered with ${answer}`, async ({
    app,
  }) => {
    await app.tap('New folder');
    await app.type('Folder name', 'Wine');
    await app.tap('Close');
    await app.sees('Discard your changes?');
    await app.openLink('sheaf://create-note?text=a&id=1');
    await app.idle();
    await expect(app.text('Create a note in Inbox?')).toBeHidden();
    await app.answer(answer);
    await app.answer('Create note');
    await expect(app.editor).toHaveText('a');
    await app.reload();
    await expect(app.button(folderOf('Inbox', 8))).toBeVisible();
  });
}

test('a sheet closes with its note when a link opens another', async ({
  app,
}) => {
  await app.tap(/^Books/, /^Walden/, 'Add reminder');
  await app.sees('Save reminder');
  await app.openLink('sheaf://open-note?note=Middlemarch');
  await expect(app.text('Save reminder')).toBeHidden();
  await expect(app.box('Title')).toHaveValue('Middlemarch');
  await app.tap('Add reminder');
  await app.answer('Save reminder');
  await expect(app.button(/^Reminder: /)).toBeVisible();
  await app.tap('Back');
  await expect(app.box('Title')).toHaveValue('Walden');
  await expect(app.button(/^Reminder: /)).toBeHidden();
});

test('a sheet over a sheet closes with it, and what was typed is kept', async ({
  app,
}) => {
  await app.tap('New folder', 'Add field');
  await app.type('Field name', 'Cost');
  await app.find('radio', 'Currency').click();
  await app.tap(/^Default currency/);
  await app.sees('Euro');
  await app.openLink('sheaf://open-note?note=Walden');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.tap('Add reminder');
  await app.answer('Close');
  await app.tap('Back');
  await app.sees('Cost');
});
