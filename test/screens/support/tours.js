import {expect} from '@playwright/test';
import {BLOCKED, BOOKS_CSV, fileOf} from './steps';

/**
 * Between them, these visit every screen and sheet of the sample library, and
 * call `look(name)` at each. Names may have been lengthened at their ends.
 */
export default {
  async 'home and the folder editor'(app, look) {
    await app.control('permitNotifications', false);
    await app.sees(BLOCKED);
    await look('Home');
    await app.tap('Quick note');
    await look('Quick note');
    await app.tap(/^Folder: /);
    await look('Folder choice');
    await app.answer(/^Books/);
    await look('Quick note with fields');
    await app.tap('Done', 'New folder');
    await app.find('radio', 'Book').click();
    await look('Folder editor');
    for (const sheet of ['More icons', /^Status/, 'Save as template']) {
      await app.tap(sheet);
      await look(`Sheet of ${sheet}`);
      await app.answer('Close');
    }
    await app.type('Folder name', 'W'.repeat(60));
    await app.tap('Close');
    await look('Discard question');
    await app.answer('Keep editing');
    await app.tap('Save');
    await app.sees('No notes in this folder');
    await look('Empty folder');
  },

  async 'folders and search'(app, look) {
    await app.tap(/^Books/);
    await app.sees(/^Middlemarch/);
    await look('Folder');
    for (const sheet of [/^Sort: /, 'Filter']) {
      await app.tap(sheet);
      await look(`Sheet of ${sheet}`);
      await app.answer('Close');
    }
    await app.tap('Select', 'Select all');
    await app.sees('11 selected');
    await look('Select mode');
    await app.tap('Move');
    await app.sees('Move 11 notes to');
    await look('Move');
    await app.tap(/^Recipes/);
    await app.sees('Mapped');
    await look('Move preview');
    await app.answer('Confirm');
    await app.tap('Back', /^Purchases/, 'Table');
    await app.sees('Total');
    await look('Table');
    await app.tap('More');
    await look('Menu');
    await app.pick('Search in folder');
    await app.type('Search', 'middle');
    await app.sees('No matches');
    await look('No matches');
    await app.tap('Any folder');
    await app.sees(/^Middlemarch/);
    await look('Search results');
  },

  async 'capture, views and import'(app, look) {
    for (const screen of ['All notes', /^Upcoming/]) {
      await app.tap(screen);
      await app.sees(/^(Pinned|Tomorrow)$/);
      await look(`Screen of ${screen}`);
      await app.tap('Back');
    }
    await app.tap('Quick note');
    await app.keyboard.type('Tea £3.40 today food');
    await app.sees('Use all');
    await look('Suggestions');
    await app.tap('Done', /^Inbox/, /^File Tea/);
    await app.sees('Move 1 note to');
    await look('Filing');
    await app.answer('Close');
    await app.tap('Back', /^Food this month/);
    await app.sees('By Shop');
    await look('Saved view');
    await app.tap('Select', 'Select all', 'Edit');
    await app.answer('Set Date');
    await app.sees('Yesterday');
    await look('Setting a value');
    await app.answer('Close');
    await app.tap('Close', 'Back', 'Settings', /^How Sheaf/);
    await look('Privacy');
    await app.tap('Back');
    await app.chooseFiles('Import', [BOOKS_CSV, fileOf('scan.pdf', '%PDF')]);
    await app.sees('Columns');
    await look('Import preview');
    await app.tap('Import 3 notes');
    await app.sees('Imported 3 notes');
    await look('Import result');
  },

  async notes(app, look) {
    await app.tap(/^Books/, /^Middlemarch/);
    await app.chooseFiles(
      'Attach file',
      fileOf(`${'notes'.repeat(20)}.txt`, 'x'),
    );
    await app.sees('Attachments');
    await expect(app.editor).toContainText('villain');
    await app.tap('Add tag');
    await look('Note');
    for (const sheet of ['Add reminder', 'Add link']) {
      await (
        sheet === 'Add link'
          ? app.editor.getByRole('heading')
          : app.box('Title')
      ).click();
      await app.tap(sheet);
      await look(`Sheet of ${sheet}`);
      await app.answer('Close');
    }
    await app.box('Title').click();
    await app.tap('History');
    await app.sees(/^Before a move/);
    await look('History');
    await app.tap(/Before a move/);
    await app.sees('Reading');
    await look('Version changes');
    await app.find('radio', 'Whole note').click();
    await look('Whole version');
    await app.answer('Close');
    await app.tap('Back', 'Back', 'Back', /^Shopping/, /^Saturday/, 'Add item');
    await look('Checklist');
    for (const sheet of [
      /^Pancakes/,
      'Options for flour 600 g',
      'Add linked ingredients',
    ]) {
      await app.tap(sheet);
      await look(`Sheet of ${sheet}`);
      await app.answer('Close');
    }
  },

  async 'settings and recovery'(app, look) {
    await app.tap('Settings', 'Backup now');
    await app.sees(/^Backed up \d+ notes/);
    await look('Settings');
    await app.tap('Export');
    await look('Export');
    await app.answer('Close');
    await app.tap(/^Trash/);
    await app.sees('Soda bread');
    await look('Trash');
    await app.tap(/^Soda bread/);
    await app.sees('Servings');
    await look('Note in Trash');
    await app.answer('Close');
    await app.tap('Back', /^Backups on/);
    await app.sees(/^Made by you/);
    await look('Backups');
    await app.tap(/Made by you/);
    await app.answer(/^Open this backup/);
    await app.sees('Same as now');
    await look('Inside a backup');
    await app.tap('Replace everything');
    await app.sees('Restore this backup?');
    await look('Restore');
    await app.answer('Cancel');
    await app.control('damageDatabase');
    await app.reload();
    await app.tap('Try again');
    await app.sees('Your notes still cannot be opened');
    await look('Recovery');
    app.expectErrors(/Opening the library.*malformed/);
    await app.tap('More options');
    await look('Recovery options');
    await app.answer('Error log');
    await app.sees('Opening the library');
    await look('Error log');
    await app.open('/?empty');
    await look('Empty install');
  },
};
