import App from './support/app';
import {expect, test} from './support/fixture';
import {folderOf, PHOTO, seesPhoto, startNote} from './support/steps';

const SENTENCE = 'The quick brown fox jumps over the lazy dog, twice over.';

/** Each leaves the cursor in the empty writing of a new note in Inbox. */
const PLACES = {
  'Quick note': {
    enter: app => app.tap('Quick note'),
    shows: (app, text) => expect(app.box('Note text')).toHaveValue(text),
    exit: ['Done'],
  },
  'the editor': {
    async enter(app) {
      await app.tap(/^Inbox/, 'New note');
      await app.editor.click();
    },
    shows: (app, text) => expect(app.editor).toHaveText(text),
    exit: ['Back', 'Back'],
  },
};

test('keys straight after the tap, and straight after Expand, arrive whole', async ({
  app,
}) => {
  await app.open('/?empty');
  await app.tap('Quick note');
  await app.keyboard.type(SENTENCE);
  await expect(app.box('Note text')).toHaveValue(SENTENCE);
  await app.tap('Expand');
  // Slow enough to be still typing when the editor takes over.
  await app.keyboard.type(` ${SENTENCE}`, {delay: 20});
  await expect(app.editor).toHaveText(`${SENTENCE} ${SENTENCE}`);
  await app.sees('Saved');
  await app.reload();
  await app.tap(folderOf('Inbox', 1), /^The quick/);
  await expect(app.editor).toHaveText(`${SENTENCE} ${SENTENCE}`);
});

test('Quick note closed with only white space saves nothing', async ({app}) => {
  await app.open('/?empty');
  await app.tap('Quick note', 'Done', 'Quick note');
  await app.keyboard.type('  \n ');
  await app.tap('Done');
  await app.idle();
  await app.sees('No folders yet');
});

for (const [place, {enter, shows, exit}] of Object.entries(PLACES)) {
  test(`leaving ${place} 0, 100 or 799 ms after a key loses nothing`, async ({
    app,
    page,
  }) => {
    await app.open();
    const waits = [0, 100, 799];
    for (const ms of waits) {
      await enter(app);
      await app.button(exit[0]).hover();
      await app.keyboard.type(`Left after ${ms} ms`);
      await page.waitForTimeout(ms);
      await page.mouse.down();
      await page.mouse.up();
      await expect(app.box('Title')).toBeHidden();
      await app.idle();
      await app.reload();
    }
    await app.tap(folderOf('Inbox', 10));
    await app.sees(...waits.map(ms => `Left after ${ms} ms`));
  });

  test(`a page killed during unbroken typing in ${place} loses at most 3 s`, async ({
    app,
    page,
    context,
  }) => {
    await app.open();
    await enter(app);
    const keys = [];
    for (const end = Date.now() + 10000; Date.now() < end;) {
      const key = String(keys.length % 10);
      keys.push({key, at: Date.now()});
      await app.keyboard.press(key, {delay: 200});
    }
    const safeUntil = Date.now() - 3000;
    // A killed app is not told that it is going to the background.
    await page.evaluate(() =>
      window.addEventListener(
        'visibilitychange',
        event => event.stopPropagation(),
        true,
      ),
    );
    await page.close();

    const relaunched = new App(await context.newPage());
    await relaunched.open();
    await relaunched.tap(/^Inbox/, /^0123/);
    await expect(relaunched.editor).toContainText('0123');
    const kept = await relaunched.editor.textContent();
    expect(kept).toBe(
      keys
        .slice(0, kept.length)
        .map(it => it.key)
        .join(''),
    );
    expect(kept.length).toBeGreaterThanOrEqual(
      keys.filter(it => it.at < safeUntil).length,
    );
  });

  test(`a failing write in ${place} keeps the text, says so and recovers`, async ({
    app,
  }) => {
    await app.open();
    await enter(app);
    await app.control('failWrites', 1000);
    await app.keyboard.type('Hard won');
    await expect(app.find('alert').first()).toContainText(
      /Could not save.*Your text is still here/,
    );
    await app.sees('Not saved');
    await shows(app, 'Hard won');
    app.expectErrors(/disk is full/);
    await app.control('failWrites', 0);
    await app.sees('Saved');
    await app.reload();
    await app.tap(folderOf('Inbox', 8));
    await app.sees('Hard won');
  });

  test(`emoji, right-to-left text and markup typed in ${place} come back`, async ({
    app,
  }) => {
    const lines = [
      'Odd 👩‍👩‍👧 🇯🇵',
      'שלום עולם مرحبا',
      '</script><b>&amp; "\\n" $& `${x}',
    ];
    await app.open();
    await enter(app);
    await app.keyboard.type(lines.join('\n'));
    await app.tap(...exit);
    await app.idle();
    await app.reload();
    await app.tap(/^Inbox/, /^Odd/);
    await expect(app.editor.getByRole('paragraph')).toHaveText(lines);
  });
}

test('leaving a note that cannot be saved asks first, and saving goes on', async ({
  app,
}) => {
  await app.open();
  await app.tap(/^Inbox/);
  await app.control('failWrites', 1000);
  await startNote(app, 'Stuck');
  await app.sees('Not saved');
  await app.button('Back').click();
  await app.answer('Stay');
  await app.button('Back').click();
  await app.answer('Leave anyway');
  await app.sees('“Stuck” is not saved yet');
  app.expectErrors(/disk is full/);
  await app.control('failWrites', 0);
  await expect(app.button(/^Stuck/)).toBeVisible();
  await expect(app.text('“Stuck” is not saved yet')).toBeHidden();
});

test('the folder chip changes the folder for this note only', async ({app}) => {
  await app.open();
  await app.tap('Quick note');
  await app.keyboard.type('Borrow Dune');
  await app.sees('Saved');
  await app.tap('Folder: Inbox');
  await app.answer('Books');
  await app.type('Author', 'Frank Herbert');
  await app.tap('Done', folderOf('Books', 12));
  await expect(app.button(/^Borrow Dune/)).toContainText('Frank Herbert');
  await app.tap('Back');
  await expect(app.button(folderOf('Inbox', 7))).toBeVisible();
  await app.tap('Quick note');
  await expect(app.button('Folder: Inbox')).toBeVisible();
});

const TOOLS = {
  async Expand(app) {
    await app.tap('Expand', 'Bold');
    await expect(app.editor).toBeFocused();
    await app.keyboard.type('loudly');
    await expect(app.editor.getByRole('strong')).toHaveText('loudly');
  },
  async 'Add checklist'(app) {
    await app.tap('Add checklist');
    await app.keyboard.type('Stamps');
    await expect(app.find('checkbox', 'Stamps')).toBeVisible();
  },
  async 'Take photo'(app) {
    await app.chooseFiles('Take photo', PHOTO);
    await seesPhoto(app);
  },
  async 'Add tag'(app) {
    await app.tap('Add tag');
    await app.keyboard.type('errand\n');
    await expect(app.button('#errand')).toBeVisible();
  },
  async 'Add reminder'(app) {
    await app.tap('Add reminder');
    await app.answer('Save reminder');
    await expect(app.button(/^Reminder: /)).toBeVisible();
  },
};

test('each tool of Quick note carries the same note into the editor', async ({
  app,
}) => {
  await app.open('/?empty');
  for (const [name, use] of Object.entries(TOOLS)) {
    await test.step(name, async () => {
      await app.tap('Quick note');
      await app.keyboard.type('Carried on ');
      await use(app);
      await expect(app.editor).toContainText('Carried on');
      await app.tap('Back');
    });
  }
  await expect(app.button(folderOf('Inbox', 5))).toBeVisible();
});
