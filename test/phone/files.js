import {expect} from '@playwright/test';
import fs from 'node:fs';
import {
  createFolder,
  expectLogged,
  goBack,
  lastSent,
  quickNote,
  startNote,
} from './support/steps';
import {eventually} from './support/user';

const UNFINISHED = 'sheaf-2027-01-01T10-00-00-000Z-automatic-1-notes-1-files-0';

const file = (name, content, rest) => ({
  name,
  content: Buffer.from(content, 'latin1'),
  ...rest,
});

async function attach(user, phone, button, ...files) {
  phone.picked = files;
  await user.tap(button);
}

function damageDatabase(phone) {
  phone.kill();
  fs.writeFileSync(
    `${phone.private_dir}/database/sheaf.sqlite`,
    'x'.repeat(8192),
  );
  phone.launch();
}

export default {
  async 'One bad file spoils no other, and each opens somehow'(user, phone) {
    await createFolder(user, 'Notes');
    await startNote(user, 'Papers');
    await attach(
      user,
      phone,
      'Attach file',
      file('a #1 100%.pdf', '%PDF'),
      file('empty.xyz', ''),
      {name: 'lost.txt'},
      {name: 'film.mov', size: 2 ** 32},
    );
    await user.sees(
      'a #1 100%.pdf',
      'empty.xyz',
      /“lost.txt” could not be read.\n“film.mov” is 4/,
    );
    await expectLogged(phone, /No data was copied/);
    await user.tap(/^(Open )?empty/);
    expect(await lastSent(phone, 1)).toMatchObject({
      by: 'sharing',
      name: 'empty.xyz',
    });
    await user.tap(/^(Open )?a #1/);
    expect(await lastSent(phone, 2)).toEqual({
      by: 'viewer',
      ...file('a #1 100%.pdf', '%PDF'),
    });
  },

  async 'A GIF is kept with the other photos, and none stays in the cache'(
    user,
    phone,
  ) {
    await createFolder(user, 'Notes');
    await startNote(user, 'Album');
    await attach(
      user,
      phone,
      'Add photo',
      file('a.heic', '\xFF\xD8\xFF\xE0'),
      file('b.gif', 'GIF89a'),
    );
    await eventually(() =>
      expect(
        fs
          .readdirSync(`${phone.documents_dir}/attachments`)
          .map(it => it.slice(-3))
          .sort(),
      ).toEqual(['gif', 'jpg']),
    );
    await eventually(() =>
      expect(fs.readdirSync(phone.cache_dir).join()).not.toMatch(/jpg/),
    );
    const file_name = fs
      .readdirSync(`${phone.documents_dir}/attachments`)
      .find(it => it.endsWith('gif'));
    for (const message of [
      {type: 'editor-ready'},
      {type: 'sheaf', payload: {name: 'needsPicture', file_name}},
    ]) {
      phone.fabric.send(await user.view('RNCWebView'), 'topMessage', {
        data: JSON.stringify(message),
      });
    }
    await eventually(() =>
      expect(phone.injected.join()).toContain(
        `data:image/gif;base64,${btoa('GIF89a')}`,
      ),
    );
    await attach(user, phone, 'Add photo');
    await user.sees('Sheaf is not allowed to open your photos');
  },

  async 'A photo from the camera makes a note called Photo'(user, phone) {
    await user.tap('Quick note');
    await attach(user, phone, 'Take photo', file('c.jpg', '\xFF\xD8\xFF\xE0'));
    await user.sees('Saved');
    await goBack(user);
    await user.sees('Photo');
  },

  async 'Importing a Latin-1 table, Markdown and an Evernote notebook'(
    user,
    phone,
  ) {
    phone.picked = [
      file(
        'menu.csv',
        'Plat;Prix\nCrème brûlée à la française;4,50 EUR\nThé glacé très léger;2,10 EUR',
      ),
      file('Idea.md', '---\nyear: 2020\n---\n- [x] done'),
      file(
        'old.enex',
        '<en-export><note><title>Lease</title><resource><data>JVBERg==</data><mime>application/pdf</mime></resource></note></en-export>',
      ),
    ];
    await user.tap('Import', 'Import 4 notes');
    await user.sees('Imported 4 notes', 'Thé glacé très léger', '€4.50');
    await user.tap(/^old Lease/, /^Open Attachment.pdf/);
    expect(String((await lastSent(phone, 1)).content)).toBe('%PDF');
  },

  async 'Sharing a note, and a full disk'(user, phone) {
    await quickNote(user, 'Crème 🍮');
    await user.tap(/^Inbox/, /^Crème/);
    await user.input('Title');
    await user.menu('More', 'Share as text');
    expect((await lastSent(phone, 1)).message).toBe('Crème 🍮');
    await user.menu('More', 'Export as Markdown');
    expect(String((await lastSent(phone, 2)).content)).toContain('Crème 🍮');
    phone.is_full = true;
    await user.menu('More', 'Export as Markdown');
    await user.sees('There is not enough space on this phone.');
  },

  async 'The backup folder brings everything to a fresh install'(user, phone) {
    await createFolder(user, 'Notes');
    await startNote(user, 'Lease');
    await attach(user, phone, 'Attach file', file('lease.pdf', '%PDF'));
    await user.sees('lease.pdf');
    await goBack(user, 2);
    phone.cancels = true;
    await user.tap('Settings', /^Choose/);
    await user.control(/^Choose/);
    phone.cancels = false;
    await user.tap(/^Choose/);
    await user.sees('Copied outside Sheaf');
    const install = `${phone.outside}/${fs.readdirSync(phone.outside)[0]}`;
    fs.mkdirSync(`${install}/${UNFINISHED}`);
    await user.tap('Backup folder');
    await user.leaveBy('Copy now');
    await eventually(() =>
      expect(fs.readdirSync(install)).not.toContain(UNFINISHED),
    );
    phone.kill();
    for (const dir of [phone.private_dir, phone.documents_dir]) {
      fs.rmSync(dir, {recursive: true});
      fs.mkdirSync(dir);
    }
    phone.launch();
    await user.tap(/^Restore/);
    await user.leaveBy('From a backup folder');
    await user.tap(/^Today/, 'Restore this backup', 'Restore');
    await user.control('Undo restore');
    phone.launch();
    await user.tap(/^Notes.*1 note$/, /^Lease/, /^(Open )?lease/);
    expect(String((await lastSent(phone, 1)).content)).toBe('%PDF');
  },

  async 'A damaged database is kept, even through a restore that fails'(
    user,
    phone,
  ) {
    await quickNote(user, 'Precious');
    await user.tap('Settings', 'Save a copy');
    const backup = await lastSent(phone, 1);
    await goBack(user);
    damageDatabase(phone);
    await user.tap('More options');
    await user.leaveBy('Save the damaged file');
    await lastSent(phone, 2);
    phone.failing_sql = /^CREATE TABLE/;
    phone.picked = [backup];
    await user.tap('Restore from file', 'Restore');
    await user.sees(/^Restore failed/);
    await eventually(() =>
      expect(
        fs.readFileSync(`${phone.private_dir}/database/sheaf.sqlite`, 'utf8'),
      ).toBe('x'.repeat(8192)),
    );
    phone.failing_sql = null;
    phone.picked = [backup];
    await user.tap('Restore from file', 'Restore', /^Inbox.*1 note$/);
    await expectLogged(phone, /not a database|disk I/);
  },
};
