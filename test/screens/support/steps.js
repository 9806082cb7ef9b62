import {expect} from '@playwright/test';

export const MINUTE = 60 * 1000;
export const DAY = 24 * 60 * MINUTE;
export const BLOCKED = 'Notifications are off, so reminders cannot alert you.';
export const VOICE_OFF = "This app's voice access is turned off";

export const PHOTO = {
  name: 'dot.png',
  mimeType: 'image/png',
  buffer: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
};

export const fileOf = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

export const BOOKS_CSV = fileOf(
  'library.csv',
  `Title,Author,My Rating,Shelf,Review,Date Read,Owned
Middlemarch,George Eliot,5,read,Nobody in it is a villain,03/04/2026,
Walden,Henry David Thoreau,3,read,,11/02/2026,
Kokoro,Natsume Sōseki,4,to-read,,,`,
);

/** The name of a folder's row on the home screen. */
export const folderOf = (name, notes) =>
  new RegExp(`^${name.replace(/[()]/g, '\\$&')}, .*, ${notes} notes?$`);

export async function addField(app, name, type, options = []) {
  await app.tap('Add field');
  await app.type('Field name', name);
  await app.find('radio', type).click();
  for (const [index, option] of options.entries()) {
    await app.type(`Option ${index + 1}`, option);
    await app.keyboard.press('Enter');
  }
  await app.answer('Done');
}

/** From the home screen to the new folder's. */
export async function createFolder(app, name, fields = []) {
  await app.tap('New folder');
  await app.type('Folder name', name);
  for (const field of fields) {
    await addField(app, ...field);
  }
  await app.tap('Save');
  await app.sees('No notes in this folder');
}

/** From a folder's screen to the editor. */
export async function startNote(app, title, values = {}) {
  await app.tap('New note');
  for (const [name, text] of Object.entries({Title: title, ...values})) {
    await app.type(name, text);
  }
}

export async function quickNote(app, text) {
  await app.tap('Quick note');
  await app.keyboard.type(text);
  await app.tap('Done');
  await expect(app.button('Quick note')).toBeVisible();
}

export async function addChecklist(app, ...lines) {
  await app.tap('Add checklist');
  await app.keyboard.type(lines.join('\n'));
}

export async function flipSetting(app, name, isOn) {
  await app.tap('Settings');
  await app.find('switch', name).click();
  await expect(app.find('switch', name)).toBeChecked({checked: isOn});
  await app.tap('Back');
}

/** The editor gives an image its pixels through a style rule. */
export const seesPhoto = app =>
  expect(app.editor.getByRole('img', {name: 'Photo'})).toHaveCSS(
    'content',
    /^url\("blob:/,
  );

export async function paste(app, type, content) {
  await app.page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.page.evaluate(
    item => navigator.clipboard.write([new window.ClipboardItem(item)]),
    {[type]: content},
  );
  await app.keyboard.press('ControlOrMeta+V');
}
