import {expect, test} from './support/fixture';
import {
  addChecklist,
  BLOCKED,
  createFolder,
  fileOf,
  flipSetting,
  folderOf,
  MINUTE,
  quickNote,
  startNote,
  VOICE_OFF,
} from './support/steps';

const CHECKS = {
  async 'Quick note on a fresh install'(app) {
    await app.sees('No folders yet', 'Create folder', 'Start from template');
    await quickNote(app, 'Idea');
    await app.tap(folderOf('Inbox', 1));
    await app.sees('Idea');
    await app.tap('Back');
  },

  async 'Invalid field value'(app) {
    await createFolder(app, 'Films', [
      ['Rating', 'Rating'],
      ['Price', 'Currency'],
    ]);
    await startNote(app, 'Oldest', {Rating: '4', Price: '12.50'});
    await app.type('Rating', '6');
    await expect(app.find('alert')).toHaveText(
      'Enter a whole number from 1 to 5',
    );
    await app.sees('Saved');
    await app.reload();
    await app.tap(/^Films/, /^Oldest/);
    await expect(app.box('Rating')).toHaveValue('4');
    await app.tap('Back');
  },

  async 'Pinning from inside a note'(app) {
    for (const title of ['Middle', 'Newest']) {
      await startNote(app, title);
      await app.tap('Back');
    }
    await app.seesInOrder('Newest', 'Middle', 'Oldest');
    await app.tap(/^Oldest/, 'Pin note', 'Back');
    await app.seesInOrder('Oldest', 'Newest', 'Middle');
    await app.tap('Back');
  },

  async 'Move with Undo'(app) {
    const authors = Object.entries({Emma: 'Austen', Dune: 'Herbert'});
    async function moveBoth() {
      await app.tap('Select', 'Select all', 'Move', 'New folder');
      await app.type('Folder name', 'B');
      await app.tap('Continue');
      for (const [title, author] of authors) {
        await expect(app.find('group', title)).toContainText(
          `author${author}Retained`,
        );
      }
      await app.answer('Confirm');
      await app.sees('No notes in this folder');
      await app.tap('Back');
      await expect(app.button(folderOf('B', 2))).toBeVisible();
    }

    await createFolder(app, 'A', [['author', 'Text']]);
    for (const [title, author] of authors) {
      await startNote(app, title, {author});
      await app.tap('Back');
    }
    await moveBoth();
    await app.tap('Undo');
    await expect(app.button(/^B, /)).toBeHidden();
    await app.tap(folderOf('A', 2));
    await app.sees('Austen', 'Herbert');

    // Looked at after a second move, so that looking cannot outlast the Undo.
    await moveBoth();
    await app.tap(folderOf('B', 2));
    for (const [title, author] of authors) {
      await app.text(title).click();
      await expect(app.find('group', 'Retained fields')).toContainText(
        `author${author}`,
      );
      await app.tap('Back');
    }
    await app.tap('Back');
  },

  async 'Merging linked ingredients'(app) {
    await createFolder(app, 'Kitchen');
    for (const [title, line] of [
      ['X', 'flour 200 g'],
      ['Y', 'flour 0.3 kg'],
    ]) {
      await startNote(app, title);
      await addChecklist(app, line);
      await app.tap('Back');
    }
    await startNote(app, 'Shopping');
    await addChecklist(app, 'flour 100 g');
    await app.menu('Checklist options', 'Add linked ingredients');
    await app.find('checkbox', /^X/).click();
    await app.find('checkbox', /^Y/).click();
    await app.answer('Link 2 recipes');
    await app.sees('flour 600 g', 'X, Y, manual');
    await expect(app.find('checkbox')).toHaveCount(1);
    await app.tap('Remove Y');
    await app.sees('flour 300 g', 'X, manual');
  },

  async 'Incompatible units'(app) {
    await app.tap('Checklist options');
    await expect(
      app.find('menuitemcheckbox', 'Merge quantities'),
    ).toBeChecked();
    await app.page.locator('.veil').click({position: {x: 2, y: 2}});
    await app.tap('Add item');
    await app.keyboard.type('milk 1 cup\nmilk 2');
    await app.tap('Done');
    await expect(app.find('toolbar', 'Note tools')).toBeVisible();
    await expect(app.find('checkbox', 'milk 1 cup')).toBeVisible();
    await expect(app.find('checkbox', 'milk 2')).toBeVisible();
    await app.tap('Back', 'Back');
  },

  async 'Search by field value'(app) {
    await app.tap('Search');
    await app.keyboard.type('12.5');
    await expect(
      app.button(/^Oldest Price/).getByTestId('match'),
    ).toContainText('12.5');
    await app.tap('Back');
  },

  async 'Restoring a version'(app) {
    await app.tap(/^Inbox/);
    await startNote(app, 'Plan');
    await app.editor.click();
    await app.keyboard.type('Go by train');
    await expect(app.editor).toHaveText('Go by train');
    await app.tap('Back');
    await app.sees('Go by train');
    await app.control('moveClock', 6 * MINUTE);
    await app.tap(/^Plan/);
    await app.editor.click();
    await app.keyboard.type(' or bus');
    await app.tap('History', /^10:\d\d/);
    await app.answer('Restore this version');
    await expect(app.editor).toHaveText('Go by train');
    await app.tap('History', /Before a restore/);
    await app.find('radio', 'Whole note').click();
    await app.sees('Go by train or bus');
    await app.answer('Close');
    await app.tap('Back', 'Back', 'Back');
  },

  async 'Failed restore'(app) {
    const folders = app.button(/, \d+ notes?$/);
    await expect(folders).toHaveCount(5);
    const before = await folders.allTextContents();
    await app.tap('Settings');
    const {name, buffer} = await app.download(() => app.tap('Save a copy'));
    await app.chooseFiles(
      'Restore from file',
      fileOf(name, buffer.subarray(0, -500)),
    );
    await app.sees('Restore failed; your data is unchanged');
    app.expectErrors(/invalid zip data/);
    await app.reload();
    await expect(folders).toHaveText(before);
  },

  async 'Voice access turned off'(app) {
    await flipSetting(app, 'Voice assistant', false);
    await app.openLink('sheaf://create-note?title=Spoken');
    await app.sees(VOICE_OFF);
    await app.tap(folderOf('Inbox', 2));
    await app.sees('Plan', 'Idea');
    await expect(app.text('Spoken')).toBeHidden();
  },

  async 'Reminder without notification permission'(app) {
    await app.tap(/^Idea/, 'Add reminder');
    await app.find('radio', /^Tomorrow/).click();
    await app.answer('Save reminder');
    await app.sees(BLOCKED, 'Open settings');
    await app.reload();
    await app.tap(/^Inbox/, /^Idea/);
    await expect(app.button(/^Reminder: Tomorrow/)).toBeVisible();
  },
};

test('the eleven acceptance checks pass in turn on one install', async ({
  app,
}) => {
  test.slow();
  await app.open('/?empty&notifications=denied');
  for (const [name, check] of Object.entries(CHECKS)) {
    await test.step(name, () => check(app));
  }
});
