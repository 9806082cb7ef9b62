import {expect} from '@playwright/test';
import {MINUTE} from '../../src/rules/dates';
import {
  addReminder,
  createFolder,
  expectLogged,
  goBack,
  lastSent,
  quickNote,
  startNote,
} from './support/steps';
import {eventually} from './support/user';

async function listNote(user, title, line) {
  await startNote(user, title);
  await user.tap('Add checklist');
  await user.type('Item', line);
}

export default {
  async 'Quick note on a fresh install'(user, phone) {
    await user.sees('No folders yet');
    await quickNote(user, 'Idée 💡');
    phone.launch();
    await user.tap(/^Inbox.*1 note$/);
    await user.sees('Idée 💡');
  },

  async 'An invalid field value, and search by field value'(user, phone) {
    await createFolder(user, 'Films', {Rating: 'Rating', Price: 'Currency'});
    await startNote(user, 'Alien', {Rating: '4', Price: '12.50'});
    await user.type('Rating', '6');
    await user.sees('Enter a whole number from 1 to 5', 'Saved');
    phone.launch();
    await user.tap('Search');
    await user.type(/^Search/, '12.5');
    await user.tap(/^Alien/);
    expect((await user.input('Rating')).props.text).toBe('4');
  },

  async 'Pinning from inside a note'(user) {
    await createFolder(user, 'Notes');
    for (const title of ['Oldest', 'Newest']) {
      await startNote(user, title);
      await goBack(user);
    }
    await user.seesInOrder('Newest', 'Oldest');
    await user.tap(/^Oldest/, 'Pin note');
    await goBack(user);
    await user.seesInOrder('Oldest', 'Newest');
  },

  async 'Move with Undo'(user) {
    await createFolder(user, 'A', {author: 'Text'});
    await startNote(user, 'Emma', {author: 'Austen'});
    await goBack(user);
    await user.tap('Select', 'Select all', 'Move', 'New folder');
    await user.type('Folder name', 'B');
    await user.tap('Continue');
    await user.sees('Retained');
    await user.leaveBy('Confirm');
    await user.sees('No notes in this folder');
    await user.tap('Undo');
    await user.sees('Austen');
  },

  async 'Merging linked ingredients, and incompatible units'(user) {
    await createFolder(user, 'Notes');
    for (const [title, line] of [
      ['X', 'flour 200 g'],
      ['Y', 'flour 0.3 kg'],
    ]) {
      await listNote(user, title, line);
      await goBack(user);
    }
    await listNote(user, 'Shopping', 'flour 100 g\nmilk 1 cup\nmilk 2');
    await user.menu('Checklist options', 'Add linked ingredients');
    await user.tap(/^X/, /^Y/);
    await user.leaveBy('Link 2 recipes');
    await user.sees('flour 600 g', 'X, Y, manual', 'milk 1 cup', 'milk 2');
    await user.tap('Remove Y');
    await user.sees('flour 300 g');
  },

  async 'Restoring a version'(user, phone) {
    await createFolder(user, 'Notes');
    await startNote(user, 'By train');
    await goBack(user);
    await user.sees('By train');
    phone.passTime(6 * MINUTE);
    await user.tap(/^By train/);
    await user.type('Title', 'By bus');
    await user.tap('History', /^10:\d\d/);
    await user.leaveBy('Restore this version');
    await user.sees('By train');
    await user.tap('History');
    await user.sees(/Before a restore/);
  },

  async 'A failed restore, and one that works'(user, phone) {
    await quickNote(user, 'Café 💡');
    await user.tap('Settings', 'Save a copy');
    const {name, content} = await lastSent(phone, 1);
    expect(name).toMatch(/2027-01-08/);
    await goBack(user);
    await quickNote(user, 'Later');
    phone.picked = [{name, content: content.subarray(0, -200)}];
    await user.tap('Settings', 'Restore from file');
    await user.sees('Restore failed; your data is unchanged');
    await expectLogged(phone, /invalid zip data/);
    phone.launch();
    await user.control(/^Inbox.*2 notes$/);
    phone.picked = [{name, content}];
    await user.tap('Settings', 'Restore from file', 'Restore');
    await user.control('Undo restore');
    await goBack(user);
    await user.tap(/^Inbox.*1 note$/);
    await user.sees('Café 💡');
  },

  async 'Voice access turned off'(user, phone) {
    await user.tap('Settings', 'Voice assistant');
    await goBack(user);
    phone.openLink('sheaf://create-note?title=Spoken');
    await user.sees("This app's voice access is turned off");
    expect(phone.user_defaults).toEqual(
      phone.is_ios ? {voice_enabled: false} : {},
    );
  },

  async 'A reminder without notification permission'(user, phone) {
    phone.may_notify = false;
    await createFolder(user, 'Notes');
    await startNote(user, 'Bins');
    await addReminder(user);
    await user.sees(/^Notifications are off/, /^Tomorrow/);
    await user.tap('Open settings');
    await eventually(() => expect(phone.opened).toEqual(['settings']));
    expect(phone.alarms.size).toBe(0);
  },
};
