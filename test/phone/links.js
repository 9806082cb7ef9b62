import {expect} from '@playwright/test';
import fs from 'node:fs';
import {wait} from '../../src/utils/tasks';
import {createFolder, startNote} from './support/steps';
import {eventually} from './support/user';

export default {
  async 'A link that starts the app runs once'(user, phone) {
    phone.initial_url = 'sheaf://quick-note?text=a%20%26%20b';
    phone.launch();
    await user.sees('a & b');
    await user.leaveBy('Done');
    phone.leaveAndReturn();
    await user.tap(/^Inbox.*1 note$/);
  },

  async 'A question that comes while a viewer is up opens after it'(
    user,
    phone,
  ) {
    await user.control('Quick note');
    phone.is_covered = true;
    phone.openLink('sheaf://create-folder?name=Wine');
    await wait(500);
    phone.is_covered = false;
    await eventually(() =>
      expect(user.texts()).toContain('Create the folder Wine?'),
    );
    await user.leaveBy('Create folder');
    await user.sees('No notes in this folder');
  },

  async 'Dictation for a misheard note is saved before it leaves the queue'(
    user,
    phone,
  ) {
    const queue = `${phone.private_dir}/intent_queue`;
    await user.control('Quick note');
    fs.mkdirSync(queue);
    fs.writeFileSync(
      `${queue}/1.link`,
      'sheaf://append?note=Nowhere&text=milk&id=0198c0de-0000-7000-8000-000000000001',
    );
    phone.openLink('sheaf://intents-waiting');
    // Only iOS has the queue.
    await eventually(() =>
      expect(fs.readdirSync(queue)).toHaveLength(phone.is_ios ? 0 : 1),
    );
    phone.launch();
    await user.control(phone.is_ios ? /^Inbox.*1 note$/ : 'Create folder');
  },

  async 'A web address opens in the browser'(user, phone) {
    await createFolder(user, 'Sites', {Site: 'Link'});
    await startNote(user, 'Example', {Site: 'example.org'});
    await user.tap(/^Open/);
    await eventually(() =>
      expect(phone.opened.join()).toMatch(/^https:..example.org/),
    );
  },

  async 'Links go unheard once the screens have gone'(user, phone) {
    await user.control('Quick note');
    phone.runtime.realm.RN$stopSurface(1);
    await eventually(() =>
      expect(
        phone.runtime.realm.__rctDeviceEventEmitter.listenerCount('url'),
      ).toBe(0),
    );
  },
};
