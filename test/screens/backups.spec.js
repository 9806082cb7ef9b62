import {expect, test} from './support/fixture';
import {
  DAY,
  PHOTO,
  fileOf,
  folderOf,
  quickNote,
  seesPhoto,
} from './support/steps';

test.beforeEach(({app}) => app.open());

async function backUp(app) {
  await app.tap('Settings', 'Backup now');
  await app.sees(/^Backed up \d+ notes/);
  await app.tap('Back');
}

async function chooseOwnBackup(app) {
  await app.tap(/Made by you/);
  await app.answer('Restore this backup');
}

test('a saved copy brings everything to a new install', async ({app}) => {
  const folders = app.button(/, \d+ notes$/);
  await expect(folders).toHaveCount(8);
  const before = await folders.allTextContents();
  await app.tap('Settings');
  const {name, buffer} = await app.download(() => app.tap('Save a copy'));
  expect(name).toBe('Sheaf backup 2027-01-13.zip');
  await app.sees('Copied outside Sheaf', /latest is from today/);

  await app.open('/?empty');
  await app.sees('No folders yet');
  await app.tap('Settings');
  await app.chooseFiles('Restore from file', fileOf('renamed.bin', buffer));
  await app.answer('Restore');
  await app.sees(/^Restored \d+ notes/);
  await app.reload();
  await expect(folders).toHaveText(before);
  await app.tap(/^Inbox/, /^Weekend in the hills/);
  await seesPhoto(app);
  await expect(app.find('checkbox', 'Book the inn')).toBeChecked();
  await app.tap('Back', /^Boiler service/);
  await app.sees('Tomorrow, 09:00');
  await app.tap('Back', 'Back', /^Books/, /^Middlemarch/);
  await expect(app.box('Author')).toHaveValue('George Eliot');
  await app.tap('History', /Before a move/);
  await app.answer('Restore this version');
  await expect(app.editor).toHaveText('Started on the train.');
  await app.tap('Back', 'Back', 'Settings', /^Trash/);
  await app.sees('Soda bread');
});

test('Undo restore brings back what was newer than the backup', async ({
  app,
}) => {
  await backUp(app);
  await quickNote(app, 'Written since');
  await app.tap('Settings', /^Backups on this phone/);
  await chooseOwnBackup(app);
  await app.sees('1 note on this phone is newer than this backup.');
  await app.answer('Restore');
  await app.sees(/^Restored \d+ notes/);
  await app.tap('Back', 'Back');
  await expect(app.button(folderOf('Inbox', 7))).toBeVisible();
  await app.tap('Undo restore', folderOf('Inbox', 8));
  await app.sees('Written since');
});

test('a file that is no backup is refused, with the cause', async ({app}) => {
  await app.tap('Settings');
  await app.chooseFiles('Restore from file', fileOf('letter.txt', 'Dear Sir'));
  await expect(app.find('alert')).toContainText(
    /Restore failed; your data is unchanged.*not a Sheaf backup/,
  );
});

test('a damaged database opens on the recovery screen, which restores a backup', async ({
  app,
}) => {
  await backUp(app);
  await app.control('damageDatabase');
  await app.reload();
  await app.sees('Your notes could not be opened');
  await app.tap('Try again');
  await app.sees('Your notes still cannot be opened');
  app.expectErrors(/Opening the library.*malformed/);
  await chooseOwnBackup(app);
  await app.sees(/set aside on this phone, not deleted/);
  await app.answer('Restore');
  await app.tap(folderOf('Inbox', 7), /^Weekend in the hills/);
  await seesPhoto(app);
});

test('after the install is erased, the backup folder brings everything back', async ({
  app,
}) => {
  await app.open('/?empty');
  await app.tap('Settings', 'Choose folder');
  await app.sees('Copied outside Sheaf');
  await app.tap('Back', 'Quick note');
  await app.keyboard.type('Holiday');
  await app.chooseFiles('Take photo', PHOTO);
  await seesPhoto(app);
  await app.tap('Back', 'Settings');
  await app.control('moveClock', DAY);
  await app.sees(/It has your 1 note\./);
  await Promise.all([app.page.waitForEvent('load'), app.control('reset')]);
  await app.started();
  await app.tap('Restore');
  await app.answer('From a backup folder');
  await app.tap(/Daily · 1 note/);
  await app.answer('Restore this backup');
  await app.answer('Restore');
  await app.tap(folderOf('Inbox', 1), /^Holiday/);
  await seesPhoto(app);
  await app.tap('Back', 'Back', 'Settings');
  await app.sees('Copied outside Sheaf');
});

test('Home mentions a missing copy until put off, and a failing one always', async ({
  app,
}) => {
  await app.sees('No copy outside Sheaf');
  await app.tap('Remind me in a month');
  await expect(app.text('No copy outside Sheaf')).toBeHidden();
  await app.tap('Settings', 'Choose folder');
  await app.sees('Copied outside Sheaf');
  await app.tap('Back');
  await app.control('deleteBackupFolder');
  await app.sees('Backups are failing');
  await app.tap('Choose folder');
  await expect(app.text('Backups are failing')).toBeHidden();
});

test('a note is read in Trash, deleted for good, then read in a backup and brought back', async ({
  app,
}) => {
  await backUp(app);
  await app.tap(/^Books/, /^Middlemarch/, 'Delete note');
  await expect(app.find('heading', 'Books')).toBeVisible();
  await app.tap('Back', 'Settings', /^Trash/, /^Middlemarch/);
  await app.sees('George Eliot');
  await app.answer('Close');
  await app.tap('Empty');
  await app.sees(/Backups made earlier hold a copy until they expire/);
  await app.answer('Empty Trash');
  await app.tap('Back', /^Backups on/, /Made by you/);
  await app.answer(/^Open this backup/);
  await app.type('Search this backup', 'villain');
  await app.sees('Not on this phone');
  await app.tap(/^Middlemarch/);
  await app.sees('George Eliot');
  await app.answer('Select to bring back');
  await app.tap('Bring back 1 note');
  await app.sees('Brought back 1 note', 'Same as now');
  await app.tap('Back', 'Back', 'Back');
  await expect(app.button(folderOf('Books', 11))).toBeVisible();
});
