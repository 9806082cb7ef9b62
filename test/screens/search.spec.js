import {expect, test} from './support/fixture';
import {folderOf} from './support/steps';

test.beforeEach(({app}) => app.open());

test('matches are grouped by folder and marked on their own letters', async ({
  app,
  page,
}) => {
  await app.tap('Search');
  await app.keyboard.type('CREME');
  await app.seesInOrder(
    'Recipes',
    'Crème brûlée',
    'Leek tart',
    'Purchases',
    'Ramekins',
  );
  await expect
    .poll(async () =>
      (await page.getByTestId('match').allTextContents()).sort(),
    )
    .toEqual(['Crème', 'Crème', 'crème']);
  await expect(app.button(/^Ramekins/)).toContainText('Shop · La Crèmerie');
});

test('signs mean themselves, and Trash is left out', async ({app}) => {
  await app.tap('Quick note');
  await app.type('Note text', 'Signs\n100% C++ "世界" Straße');
  await app.tap('Done', 'Search');
  for (const [query, marked = query] of [
    ['%'],
    ['c++', 'C++'],
    ['"'],
    ['世'],
    ['strasse', 'Straße'],
  ]) {
    await app.type('Search', query);
    await expect(
      app
        .button(/^Signs/)
        .getByTestId('match')
        .first(),
    ).toHaveText(marked);
  }
  await app.type('Search', 'soda bread');
  await app.sees('No matches');
});

test('each filter narrows the results', async ({app}) => {
  const results = app.button(
    /^(Middlemarch|Persuasion|Boiler service|Allotment)/,
  );
  await app.tap('Search');
  await app.find('checkbox', 'Reminder').click();
  await app.sees('Persuasion', 'Boiler service');
  await expect(results).toHaveCount(2);
  await app.tap('Folder');
  await app.answer('Books');
  await expect(results).toHaveText([/^Persuasion/]);
  await app.find('checkbox', 'Reminder').click();
  await app.find('checkbox', 'Unchecked items').click();
  await expect(results).toHaveText([/^Middlemarch/]);
  await app.find('checkbox', 'Unchecked items').click();
  await app.tap('Tag');
  await app.answer('#home');
  await app.sees('No matches');
  await app.tap('Any folder');
  await app.sees('Boiler service', 'Allotment');
  await expect(results).toHaveCount(2);
});

test('tapping a tag finds the notes that share it', async ({app}) => {
  await app.tap(/^Inbox/, /^Birthday/, '#family');
  await app.sees('Birthday present ideas', 'Parents’ evening');
  await expect(app.button(/^Boiler/)).toBeHidden();
});

test('Back keeps the results, and they show an edit', async ({app}) => {
  await app.tap('Search');
  await app.keyboard.type('eliot');
  await app.sees('Author · George Eliot');
  await expect(app.button(/^Silas Marner/).getByTestId('match')).toHaveText(
    'Eliot',
  );
  await app.tap(/^Silas Marner/);
  await app.type('Title', 'Romola');
  await app.tap('Back');
  await expect(app.box('Search')).toHaveValue('eliot');
  await app.seesInOrder('Romola', 'Middlemarch');
});

test('a folder whose name matches is a result', async ({app}) => {
  await app.tap('Search');
  await app.type('Search', 'running');
  await app.tap(/Folder with 5 notes/);
  await app.sees('Park run', 'New note');
});

test('more results arrive as the list is scrolled', async ({app, page}) => {
  await app.control('loadLargeLibrary', {notes: 400});
  await app.tap(folderOf('Inbox', 100));
  await app.menu('More', 'Search in folder');
  const results = app.button(/^(?!(Back|Inbox|Any folder|Tag|More results)$)/);
  const seen = new Set();
  await expect(app.box('Search')).toBeVisible();
  await results.first().hover();
  await expect
    .poll(
      async () => {
        (await results.allTextContents()).forEach(text => seen.add(text));
        await page.mouse.wheel(0, 300);
        return seen.size;
      },
      {intervals: [50], timeout: 40000},
    )
    .toBeGreaterThan(80);
});
