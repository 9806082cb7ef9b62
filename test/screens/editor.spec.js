import {expect, test} from './support/fixture';
import {paste, PHOTO, seesPhoto, startNote} from './support/steps';

const WORDS = 'Petrichor, gloaming, smeuse, apricity.';

test.beforeEach(async ({app}) => {
  await app.open();
  await app.tap(/^Inbox/);
});

async function reopen(app, name) {
  await app.tap('Back');
  await app.idle();
  await app.reload();
  await app.tap(/^Inbox/, name);
}

/** A tool lights up once the editor's page has taken its command. */
async function switchTool(tool, isOn) {
  const isLit = () =>
    tool.evaluate(
      it => getComputedStyle(it).backgroundColor !== 'rgba(0, 0, 0, 0)',
    );
  await expect.poll(isLit).toBe(!isOn);
  await tool.click();
  await expect.poll(isLit).toBe(isOn);
}

test('a dead editor comes back with the last text', async ({app}) => {
  await startNote(app, 'Fragile');
  await app.editor.click();
  await app.keyboard.type('Before');
  await app.editorFrame.evaluate(
    frame =>
      new Promise(done => {
        frame.addEventListener('load', () => done());
        frame.contentWindow.location = 'about:blank';
      }),
  );
  await expect(app.editor).toHaveText('Before');
  await app.editor.click();
  await app.keyboard.type(' and after');
  await reopen(app, /^Fragile/);
  await expect(app.editor).toHaveText('Before and after');
});

test('an editor that never loads does not blank the note', async ({
  app,
  page,
}) => {
  // The app hears nothing from the editor's page, so never gives it the note.
  await page.evaluate(() =>
    window.addEventListener(
      'message',
      event => event.stopImmediatePropagation(),
      true,
    ),
  );
  await app.tap(/^Words I like/);
  await expect(
    page.frameLocator('iframe').locator('[contenteditable]'),
  ).toHaveText('');
  await app.sees(WORDS);
  await app.type('Title', 'Good words');
  await reopen(app, /^Good words/);
  await expect(app.editor).toHaveText(WORDS);
});

test('opening a note changes neither its place nor its date', async ({app}) => {
  for (const name of [/^Boiler service/, /^Weekend in the hills/]) {
    const card = await app.button(name).textContent();
    await app.tap(name);
    await app.editor.getByRole('paragraph').first().click();
    await reopen(app, name);
    await app.tap('Back');
    await expect(app.button(name)).toHaveText(card);
  }
  await app.seesInOrder(
    'Birthday present ideas',
    'Boiler service',
    'Weekend in the hills',
  );
});

test('formatting, a link and an image survive a reload', async ({app}) => {
  const {editor, keyboard} = app;
  await app.tap('New note');
  await keyboard.type('Styled\n');
  await expect(editor).toBeFocused();
  for (const [formats, text] of [
    [{Heading: true}, 'Top\n'],
    [{Bold: true}, 'heavy'],
    [{Bold: false, Italic: true}, 'leaning'],
    [{Italic: false}, ' plain\n'],
    [{'Bulleted list': true}, 'dot\n\nbetween\n'],
    [{'Bulleted list': true, 'Numbered list': true}, 'first\n\n'],
  ]) {
    for (const [tool, isOn] of Object.entries(formats)) {
      await switchTool(app.button(tool), isOn);
    }
    await keyboard.type(text);
  }
  await app.tap('Add link');
  await app.type('Web address', 'ftp://example.com');
  await app.tap('Save link');
  await app.sees('Use a link that starts with http or https');
  await app.type('Web address', 'example.com/page');
  await app.answer('Save link');
  await app.chooseFiles('Add photo', PHOTO);
  await seesPhoto(app);

  await reopen(app, /^Styled/);
  await expect(editor.getByRole('heading')).toHaveText('Top');
  await expect(editor.getByRole('strong')).toHaveText('heavy');
  await expect(editor.getByRole('emphasis')).toHaveText('leaning');
  await expect(editor.locator('ul')).toHaveText('dot');
  await expect(editor.locator('ol')).toHaveText('first');
  await expect(editor.getByRole('link')).toHaveAttribute(
    'href',
    'https://example.com/page',
  );
  await seesPhoto(app);
});

test('pasted HTML keeps its text and loads no image', async ({
  app,
  context,
  baseURL,
}) => {
  const address = `${baseURL}/pasted.png`;
  const requested = [];
  context.on('request', request => requested.push(request.url()));
  await startNote(app, 'Clipping');
  await app.editor.click();
  await paste(
    app,
    'text/html',
    `<p>From <b>the web</b></p><img src="${address}"><blockquote>Quoted</blockquote>`,
  );
  await expect(app.editor).toContainText('Quoted');
  await reopen(app, /^Clipping/);
  await expect(app.editor.getByRole('paragraph')).toHaveText([
    'From the web',
    'Quoted',
  ]);
  await expect(app.editor.getByRole('img')).toHaveCount(0);
  expect(requested).not.toContain(address);
});

test('the caret stays in view in a long note', async ({app}) => {
  await startNote(app, 'Long');
  await app.editor.click();
  await app.keyboard.type(`First${'\n.'.repeat(40)}\nLast`);
  await expect(app.editor.getByText('Last')).toBeInViewport({ratio: 1});
  await expect(app.editor.getByText('First')).not.toBeInViewport();
  await app.keyboard.press('ControlOrMeta+A');
  await app.keyboard.press('ArrowLeft');
  await expect(app.editor.getByText('First')).toBeInViewport();
});

test('tags are typed, suggested and removed', async ({app}) => {
  await startNote(app, 'Tagged');
  await app.tap('Add tag');
  await app.keyboard.type('#one,two\ngar');
  await expect(app.button(/^Add #/)).toHaveText(['garden']);
  await app.tap('Add #garden', 'Remove #two');
  await app.keyboard.type('unfinished');
  await reopen(app, /^Tagged/);
  await expect(app.button(/^#/)).toHaveText(['#one', '#garden', '#unfinished']);
});
