import {expect, test} from './support/fixture';
import {
  addChecklist,
  createFolder,
  flipSetting,
  quickNote,
  startNote,
} from './support/steps';

const MARK = 'zqsecret';

/** Puts the mark wherever text can go, and gives the events that were recorded. */
async function tour(app) {
  await quickNote(app, `${MARK} writing`);
  await createFolder(app, `${MARK} folder`, [[MARK, 'Text']]);
  await startNote(app, `${MARK} title`, {[MARK]: `${MARK} value`});
  await app.tap('Add tag');
  await app.keyboard.type(`${MARK}\n`);
  await addChecklist(app, `${MARK} item`);
  await app.menu('More', 'Move');
  await app.tap('Inbox');
  await app.answer('Confirm');
  await app.sees('Moved 1 note to Inbox');
  await app.tap('Back', 'Back', 'Search');
  await app.keyboard.type(MARK);
  await app.tap('Back', 'Settings', 'Backup now');
  await app.sees('Backed up 2 notes');
  await app.openLink(`sheaf://open-note?note=${MARK}`);
  await app.sees(/^There is no note called/);
  return app.page.evaluate(() => window.preview.events);
}

test.beforeEach(({app}) => app.open('/?empty'));

test('diagnostics start off, and record nothing', async ({app}) => {
  expect(await tour(app)).toEqual([]);
});

test('with diagnostics on, no event holds any of the user’s text', async ({
  app,
}) => {
  await flipSetting(app, 'Anonymous diagnostics', true);
  const events = await tour(app);
  expect(events.map(event => event.name)).toEqual(
    expect.arrayContaining([
      'note_saved',
      'notes_moved',
      'backup_made',
      'shortcut_run',
    ]),
  );
  expect(JSON.stringify(events)).not.toContain(MARK);
});
