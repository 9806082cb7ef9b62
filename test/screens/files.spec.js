import {writeFile} from 'node:fs/promises';
import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';
import {parse} from 'yaml';
import {expect, test} from './support/fixture';
import {fileOf} from './support/steps';

test.beforeEach(({app}) => app.open());

test('an attachment lasts, opens as it was, and its removal can be undone', async ({
  app,
}) => {
  await app.tap(/^Inbox/, /^Allotment/);
  await app.chooseFiles('Attach file', fileOf('plot 7.txt', 'Beans'));
  await app.tap('Remove plot 7.txt');
  await expect(app.button(/^Open plot 7.txt/)).toBeHidden();
  await app.tap('Undo');
  await app.sees('plot 7.txt', 'Saved');
  await app.reload();
  await app.tap(/^Inbox/, /^Allotment/);
  const {name, buffer} = await app.download(() => app.tap(/^Open plot 7.txt/));
  expect([name, String(buffer)]).toEqual(['plot 7.txt', 'Beans']);
});

test('a file over 25 MB is refused, and one chosen with it is kept', async ({
  app,
}, info) => {
  const paths = [info.outputPath('film.mov'), info.outputPath('small.txt')];
  await writeFile(paths[0], Buffer.alloc(25 * 1024 * 1024 + 1));
  await writeFile(paths[1], 'Fits');
  await app.tap(/^Inbox/, /^Allotment/);
  await app.chooseFiles('Attach file', paths);
  await expect(app.find('alert')).toContainText(/Not attached.*25 MB/);
  await expect(app.button(/^Open /)).toHaveText([/^small\.txt/]);
});

test('a note exports as Markdown with its fields in the header', async ({
  app,
}) => {
  await app.tap(/^Books/, /^Middlemarch/);
  const {name, buffer} = await app.download(() =>
    app.menu('More', 'Export as Markdown'),
  );
  const [, header, writing] = String(buffer).split('---\n');
  expect(name).toBe('Middlemarch.md');
  expect(parse(header)).toMatchObject({Author: 'George Eliot', Rating: 5});
  expect(writing).toContain('**recognise**');
  expect(writing).toContain('- [x] Mark three passages');
});

test('a folder’s fields export as CSV', async ({app}) => {
  await app.tap(/^Purchases/);
  const {name, buffer} = await app.download(() =>
    app.menu('More', 'Export fields as CSV'),
  );
  const {data} = Papa.parse(String(buffer), {
    header: true,
    skipEmptyLines: true,
  });
  expect(name).toBe('Purchases.csv');
  expect(data).toHaveLength(9);
  expect(data.find(row => row.Title === 'Notebook')).toMatchObject({
    Price: '12.50',
    'Price currency': 'EUR',
    'Bought on': '2026-12-02',
  });
});

test('all notes export as a zip, a file to a note, with their attachments', async ({
  app,
}) => {
  await app.tap('Settings', 'Export');
  const {buffer} = await app.download(() =>
    app.answer('All notes as Markdown'),
  );
  const files = unzipSync(buffer);
  expect(Object.keys(files).filter(path => path.endsWith('.md'))).toHaveLength(
    51,
  );
  const [, image] = strFromU8(files['Inbox/Weekend in the hills.md']).match(
    /!\[.*\]\((.+)\)/,
  );
  expect(Object.keys(files)).toContain(`Inbox/${decodeURI(image)}`);
});
