import fc from 'fast-check';
import {expect, test} from './support/fixture';
import {PHOTO, addChecklist, paste, seesPhoto} from './support/steps';

const seed = Number(process.env.SEED ?? 2027);

test.beforeEach(({app}) => app.open());

async function startWriting(app) {
  await app.tap(/^Inbox/, 'New note');
  await app.editor.click();
}

const expectStored = (app, text) =>
  expect.poll(() => app.storedWriting()).toBe(text);

const KEYSTROKES = fc.array(
  fc.constantFrom(
    ...'ab1 *_~`#-.[]()>:"',
    '**',
    '* ',
    ' * ',
    '1984. ',
    '## ',
    '😀',
    'Backspace',
    'Enter',
    'Compose',
  ),
  {minLength: 45, maxLength: 45},
);

/** Presses the keys, and gives the text that they should leave. */
async function press(app, keys, start = '') {
  let text = start;
  for (const key of keys) {
    const next =
      key === 'Backspace'
        ? [...text].slice(0, -1).join('')
        : text + ({Enter: '\n', Compose: '日本'}[key] ?? key);
    if (/^(-|1\.|#) /m.test(next)) {
      continue;
    }
    text = next;
    if (key === 'Compose') {
      for (const kana of ['に', 'にほ', 'にほん']) {
        await app.devtools.send('Input.imeSetComposition', {
          text: kana,
          selectionStart: kana.length,
          selectionEnd: kana.length,
        });
      }
      await app.keyboard.insertText('日本');
    } else {
      await app.keyboard[/^[A-Z]/.test(key) ? 'press' : 'type'](key);
    }
  }
  return text;
}

test('random typing is stored exactly in Quick note, across the hand-over and in the editor, on a slow CPU', async ({
  app,
}) => {
  test.slow();
  const [inQuickNote, across, inEditor] = fc.sample(KEYSTROKES, {
    seed,
    numRuns: 3,
  });
  await app.throttle(4);
  await app.tap('Quick note');
  let text = await press(app, ['a', ...inQuickNote]);
  await expectStored(app, text);
  await app.tap('Expand');
  text = await press(app, ['Backspace', ...across], text);
  await expectStored(app, text);
  await expect(app.editor).toBeFocused();
  await expectStored(app, await press(app, inEditor, text));
});

test('random pasted HTML keeps every word and number, apart and in order', async ({
  app,
}) => {
  const wrap = (tag, inside) =>
    fc
      .array(inside, {minLength: 1, maxLength: 3})
      .map(parts => `<${tag}>${parts.join('')}</${tag}>`);
  const words = fc.constantFrom(
    '@',
    '<b>@</b> @',
    '<s>@</s> <a href="https://a.org">@</a>',
    '@<br>@',
    '<code>@</code>',
  );
  const {block} = fc.letrec(tie => ({
    block: fc.oneof(
      {maxDepth: 3},
      ...['p', 'h1', 'pre'].map(tag =>
        words.map(it => `<${tag}>${it}</${tag}>`),
      ),
      ...['div', 'blockquote'].map(tag => wrap(tag, tie('block'))),
      ...['ul', 'ol'].map(tag => wrap(tag, wrap('li', tie('block')))),
      wrap(
        'table',
        wrap(
          'tr',
          fc.oneof(words, tie('block')).map(it => `<td>${it}</td>`),
        ),
      ),
    ),
  }));
  await startWriting(app);
  for (const shape of fc.sample(wrap('div', block), {seed, numRuns: 12})) {
    const expected = [];
    const html = shape.replace(
      /@/g,
      () =>
        expected[
          expected.push(`${expected.length % 2 ? '' : 'w'}${expected.length}`) -
            1
        ],
    );
    await app.keyboard.press('ControlOrMeta+A');
    await paste(app, 'text/html', html);
    await expect
      .poll(async () => (await app.storedWriting()).match(/\w+/g))
      .toEqual(expected);
  }
});

test('pasted verses keep their blank line, and a list shows its whole number', async ({
  app,
}) => {
  await startWriting(app);
  await paste(app, 'text/plain', 'one\n  two\n\nthree');
  await expectStored(app, 'one\n  two\n\nthree');
  await app.keyboard.press('Enter');
  await paste(app, 'text/html', '<ol start="1984"><li>A good year</li></ol>');
  const [item, line] = [
    app.editor.locator('li'),
    app.editor.getByText('A good year'),
  ];
  expect(
    (await line.boundingBox()).x - (await item.boundingBox()).x,
  ).toBeGreaterThan(40);
});

test('only three beginnings format a line, and Undo turns them back', async ({
  app,
}) => {
  await startWriting(app);
  for (const [typed, tag] of [
    ['- ', 'ul'],
    ['1. ', 'ol'],
    ['# ', 'h2'],
  ]) {
    await app.keyboard.type(typed);
    await expect(app.editor.locator(tag)).toHaveCount(1);
    await app.tap('Undo edit');
    await app.keyboard.type('x');
    await expectStored(app, `${typed}x`);
    await app.keyboard.press('ControlOrMeta+A');
    await app.keyboard.press('Backspace');
  }
});

test('Undo runs from a checklist back through the editor to Quick note, and outlives the web view', async ({
  app,
}) => {
  await app.tap('Quick note');
  await app.keyboard.type('Meet at ten');
  await app.tap('Undo edit');
  await app.keyboard.type('10');
  await app.tap('Expand');
  await expect(app.editor).toBeFocused();
  await app.keyboard.type('!');
  await app.type('Title', 'Plan');
  await app.editorFrame.evaluate(
    frame => (frame.contentWindow.location = 'about:blank'),
  );
  await addChecklist(app, 'Pen');
  await app.tap('Undo edit', 'Undo edit', 'Undo edit');
  await expect(app.box('Title')).toHaveValue('');
  await expect(app.box('Title')).toBeFocused();
  await app.tap('Undo edit', 'Undo edit');
  await expect(app.editor).toHaveText('Meet');
  await app.tap(...Array(5).fill('Redo edit'));
  await expect(app.find('checkbox', 'Pen')).toBeVisible();
  await expectStored(app, 'Meet at 10!');
});

test('the selection in Quick note carries over to the editor', async ({
  app,
}) => {
  await app.tap('Quick note');
  await app.keyboard.type('First\nSecond');
  await app.keyboard.press('ControlOrMeta+Home');
  await app.keyboard.press('Shift+End');
  await app.tap('Expand', 'Heading');
  await expect(app.editor.getByRole('heading')).toHaveText('First');
});

test('formatting added through a link survives typing in Quick note', async ({
  app,
}) => {
  await app.tap('Quick note');
  await app.keyboard.type('Loud');
  await app.openLink('sheaf://open-note?note=Loud');
  await app.editor.getByText('Loud').click({clickCount: 3});
  await app.tap('Bold');
  await expect(app.editor.getByRole('strong')).toHaveText('Loud');
  await app.tap('Back');
  await app.box('Note text').pressSequentially('er');
  await app.tap('Expand');
  await expect(app.editor.getByRole('strong')).toHaveText('Louder');
});

test('after a link, typing is plain and Add link adds another', async ({
  app,
}) => {
  await startWriting(app);
  for (const address of ['a.org', 'b.org']) {
    await app.tap('Add link');
    await app.type('Web address', address);
    await app.answer('Save link');
    await app.tap('Back', /^https/);
    await app.box('Title').press('Enter');
    await expect(app.editor).toBeFocused();
  }
  await app.keyboard.type('!');
  await expectStored(app, 'https://a.org https://b.org!');
  await expect(app.editor.getByRole('link')).toHaveText([
    'https://a.org',
    'https://b.org',
  ]);
});

test('text and a photo that are cut arrive in another note', async ({
  app,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.tap(/^Inbox/, /^Weekend/);
  await app.editor.getByRole('paragraph').first().click();
  const text = await app.storedWriting();
  await app.keyboard.press('ControlOrMeta+A');
  await app.keyboard.press('ControlOrMeta+X');
  await app.tap('Back', 'New note');
  await app.editor.click();
  await app.keyboard.press('ControlOrMeta+V');
  await expectStored(app, text);
  await seesPhoto(app);
});

test('a keystroke on its way as a voice append arrives is kept', async ({
  app,
  page,
}) => {
  await startWriting(app);
  await app.keyboard.type('Pack');
  await expectStored(app, 'Pack');
  await page.evaluate(async () => {
    document
      .querySelector('iframe')
      .contentDocument.execCommand('insertText', false, 'i');
    // Long enough for the editor to see it, but not for the app to hear of it.
    await Promise.resolve();
    window.preview.store.notes.all[0].append('Passport');
  });
  await expect(app.editor).toContainText('Packi');
  await app.keyboard.type('ng');
  await expectStored(app, 'Packing\nPassport');
});

test('a damaged picture is refused by name', async ({app}) => {
  await startWriting(app);
  await app.chooseFiles('Add photo', {
    ...PHOTO,
    buffer: PHOTO.buffer.subarray(0, 20),
  });
  await app.sees('“dot.png” is damaged, and cannot be shown.');
});

test('a search result opens at its match, and Find steps through the rest', async ({
  app,
}) => {
  await startWriting(app);
  await paste(
    app,
    'text/plain',
    `Haystack${'\nhay'.repeat(60)}\nA néedle\nAnother needle`,
  );
  await app.tap('Back', 'Back', 'Search');
  await app.type('Search', 'needle');
  await app.tap(/^Haystack/);
  await app.sees('1 of 2');
  await expect(app.editor.getByText('A néedle')).toBeInViewport();
  await expect(app.editorFrame.contentFrame().locator('mark')).toHaveCount(2);
  await expect(app.find('heading', 'Haystack')).toBeVisible();
  await app.tap('Next match', 'Close Find');
  await expect(app.button('Bold')).toBeHidden();
  await app.menu('More', 'Find');
  await app.type('Find in note', 'hay');
  await expect(app.editor.getByText('Haystack')).toBeInViewport();
  await app.tap('Previous match');
  await app.sees('61 of 61');
});

test('Undo puts the caret before a word that begins like the one undone', async ({
  app,
}) => {
  await startWriting(app);
  await app.keyboard.type('buy milk');
  await app.keyboard.press('Control+ArrowLeft');
  await app.keyboard.insertText('more than a little');
  await app.tap('Undo edit');
  await expect(app.editor).toHaveText('buy milk');
  await app.keyboard.type('oat ');
  await expectStored(app, 'buy oat milk');
});

test('part of a line, or of a heading, is pasted into the line with its spaces', async ({
  app,
}) => {
  await startWriting(app);
  await app.keyboard.type('a');
  await paste(app, 'text/html', '<b> big </b>');
  await paste(app, 'text/html', '<h2>dog</h2>');
  await expectStored(app, 'a big dog');
});

test('an address pasted over a selection links the words, and keeps them', async ({
  app,
}) => {
  await startWriting(app);
  await app.keyboard.type('Front door 4821\nBack door 9917');
  await app.keyboard.press('ControlOrMeta+A');
  await paste(app, 'text/plain', 'https://example.org/codes');
  await expect(app.editor.getByRole('link')).toHaveCount(2);
  await expectStored(app, 'Front door 4821\nBack door 9917');
});

test('a typed address is a link before a comma, and at the very end', async ({
  app,
}) => {
  await app.tap(/^Inbox/, 'New note');
  await app.type('Title', 'Sites');
  await app.editor.click();
  await app.keyboard.type('example.com/a, then example.org/end');
  await app.tap('Back', /^Sites/);
  await expect(app.editor.getByRole('link')).toHaveText([
    'example.com/a',
    'example.org/end',
  ]);
});

async function openLinkSheet(app) {
  await app.tap('Quick note');
  await app.keyboard.type('Sites example.com/a');
  await app.tap('Done', /^Inbox,/, /^Sites/);
  await app.editor.click();
  await app.keyboard.press('End');
  await app.keyboard.press('ArrowLeft');
  await app.tap(/^(Add|Edit) link/);
}

test('a link that was taken off an address stays off as the typing goes on', async ({
  app,
}) => {
  await openLinkSheet(app);
  await app.answer('Remove link');
  await expect(app.editor.getByRole('link')).toBeHidden();
  await expect(app.editor).toBeFocused();
  await app.keyboard.type('b');
  await app.tap('Back', /^Sites/);
  await expect(app.editor).toHaveText(/example\.com\/(ab|ba)$/);
  await expect(app.editor.getByRole('link')).toBeHidden();
});

test('after a link is changed, the next key does not replace its words', async ({
  app,
}) => {
  await openLinkSheet(app);
  await app.type('Web address', 'example.org');
  await app.answer('Save link');
  await expect(app.editor.getByRole('link')).toHaveAttribute(
    'href',
    /^https:\/\/example\.org/,
  );
  await expect(app.editor).toBeFocused();
  await app.keyboard.type('b');
  await expect(app.editor).toHaveText(/example\.com\/(ab|ba)$/);
});
