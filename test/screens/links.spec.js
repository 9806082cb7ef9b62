import {expect, test} from './support/fixture';
import {flipSetting, folderOf, VOICE_OFF} from './support/steps';

const link = (action, parts) =>
  `sheaf://${action}?${new URLSearchParams(parts)}`;
const send = (app, ...args) => app.openLink(link(...args));

test('create-note at launch waits for a tap, and its text arrives whole, once', async ({
  app,
}) => {
  const lines = ['a & b = 100% + 🎉', '<b>plain</b>'];
  const parts = {folder: 'books', title: 'Dune', text: lines.join('\n')};
  await app.open(`/?link=${encodeURIComponent(link('create-note', parts))}`);
  await app.sees('Create a note in Books?');
  await app.answer('Create note');
  await expect(app.box('Title')).toHaveValue('Dune');
  await expect(app.editor.getByRole('paragraph')).toHaveText(lines);
  await app.reload();
  await expect(app.button(folderOf('Books', 12))).toBeVisible();
});

test.describe('while the app is open', () => {
  test.beforeEach(({app}) => app.open());

  test('append to the open note keeps what is being typed', async ({app}) => {
    await app.tap(/^Inbox/, 'New note');
    await app.editor.click();
    await app.keyboard.type('Packing');
    await expect(app.editor).toHaveText('Packing');
    await send(app, 'append', {note: 'packing', text: 'Passport'});
    await app.answer('Add to note');
    await app.editor.getByText('Passport').click();
    await app.keyboard.type('s');
    await app.tap('Back');
    await app.idle();
    await app.reload();
    await app.tap(/^Inbox/, /^Packing/);
    await expect(app.editor.getByRole('paragraph')).toHaveText([
      'Packing',
      'Passports',
    ]);
  });

  test('open-folder and open-note match names as search does', async ({
    app,
  }) => {
    await send(app, 'open-folder', {name: ' RUNNING log'});
    await expect(app.find('heading', 'Running log')).toBeVisible();
    await send(app, 'open-note', {note: 'creme brulee'});
    await expect(app.box('Title')).toHaveValue('Crème brûlée');
  });

  test('create-folder makes a folder only if it is approved', async ({app}) => {
    await send(app, 'create-folder', {name: 'Unwanted'});
    await app.answer('Cancel');
    await send(app, 'create-folder', {name: 'Wine'});
    await app.answer('Create folder');
    await app.tap('Back');
    await expect(app.button(/, 0 notes$/)).toHaveText([/^Wine/]);
  });

  test('with voice off the five actions are refused, and quick-note works', async ({
    app,
  }) => {
    await flipSetting(app, 'Voice assistant', false);
    for (const [action, parts] of Object.entries({
      'create-note': {title: 'Dune'},
      append: {note: 'Walden', text: 'More'},
      'open-folder': {name: 'Books'},
      'open-note': {note: 'Walden'},
      'create-folder': {name: 'Wine'},
    })) {
      await send(app, action, parts);
      await app.sees(VOICE_OFF);
      await app.tap('Dismiss');
    }
    await send(app, 'quick-note', {text: 'Shared'});
    await expect(app.box('Note text')).toBeFocused();
    await app.keyboard.type(' words');
    await app.tap('Done', folderOf('Inbox', 8));
    await app.sees('Shared words');
  });

  test('a bad link says what is wrong with it', async ({app}) => {
    for (const [url, message] of [
      ['sheaf://remind-me?at=9', 'Sheaf does not know this link.'],
      ['sheaf://append?note=Walden', 'This link is missing its “text”.'],
      ['sheaf://open-note?note=Ulysses', 'There is no note called “Ulysses”.'],
      ['sheaf://create-note?text=salt&pepper', /an extra part, “pepper”/],
    ]) {
      await app.openLink(url);
      await app.sees(message);
    }
  });
});
