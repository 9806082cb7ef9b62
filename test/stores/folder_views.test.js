import fc from 'fast-check';
import {launchedPhone} from '../support/phone';
import {
  editNote,
  fieldCalled,
  labelsOf,
  makeFolder,
  openFolder,
  readToEnd,
  removeField,
  writeNote,
} from '../support/use';

const FIELDS = {
  Shop: 'text',
  Count: 'number',
  Price: 'currency',
  On: 'date',
  Stars: 'rating',
  Gift: 'boolean',
  Size: ['Small', 'Large'],
};
const NOTES = {
  a: ['Zed', '0.1', '€12.50', '2027-01-03', '5', 'Yes', 'Large'],
  b: ['école', '0.2', '¥1200', '2026-12-31', '3', 'No', 'Small'],
  c: ['Farm', '-4', 'KWD 1.234', '2027-02-01', '4', 'Yes', 'Small'],
  d: [],
  e: ['100%', '10', '€0.05'],
};

let phone, folder, ids, list;

beforeEach(async () => {
  phone = await launchedPhone();
  folder = await makeFolder(phone, 'A', FIELDS);
  ids = {};
  for (const [title, texts] of Object.entries(NOTES)) {
    const values = Object.fromEntries(
      texts.map((text, at) => [folder.fields[at].name, text]),
    );
    ids[title] = await writeNote(phone, folder, {title, values});
  }
  list = await openFolder(phone, folder);
});

const idOf = name => fieldCalled(folder, name)?.id ?? name;
const order = async pageSize =>
  labelsOf(await readToEnd(list, pageSize)).join('');
const filter = byName =>
  list.setFilters(
    Object.fromEntries(
      Object.entries(byName).map(([name, it]) => [idOf(name), it]),
    ),
  );
const totals = () =>
  Object.values(list.totals)
    .flat()
    .map(total => total.replace(/\s/, ' '));

const ORDERS = [
  ['updated', 'abcde', 'edcba'],
  ['title', 'abcde', 'edcba'],
  ['Shop', 'ebcad', 'acbed'],
  ['Count', 'cabed', 'ebacd'],
  ['Price', 'eabcd', 'cbaed'],
  ['On', 'baced', 'cabed'],
  ['Stars', 'bcaed', 'acbed'],
  ['Gift', 'baced', 'cabed'],
  ['Size', 'bcaed', 'acbed'],
];

test.each(ORDERS)(
  'sorted by %s it reads %s, and reversed %s',
  async (name, rising, falling) => {
    await list.sortBy(idOf(name), false);
    expect(await order()).toBe(rising);
    await list.sortBy(idOf(name), true);
    expect(await order()).toBe(falling);
  },
);

test('pinned notes lead in every order, at any page size', () =>
  fc.assert(
    fc.asyncProperty(
      fc.subarray(Object.keys(NOTES)),
      fc.constantFrom(...ORDERS),
      fc.integer({min: 1, max: 6}),
      async (pinned, [name, rising], pageSize) => {
        for (const title of Object.keys(NOTES)) {
          await editNote(phone, ids[title], note =>
            note.setPinned(pinned.includes(title)),
          );
        }
        await list.sortBy(idOf(name), false);
        const expected = [...rising].sort(
          (x, y) => pinned.includes(y) - pinned.includes(x),
        );
        expect(await order(pageSize)).toBe(expected.join(''));
      },
    ),
    {numRuns: 40},
  ));

test.each([
  [{Size: {any_of: ['Small']}}, 'cb'],
  [{Gift: {any_of: ['No']}}, 'b'],
  [{Stars: {min: '4'}}, 'ca'],
  [{Count: {min: '0', max: '0,2'}}, 'ba'],
  [{Price: {min: '1', max: '13'}}, 'ca'],
  [{Price: {min: '€1'}}, 'a'],
  [{On: {min: '2027-01-01', max: '2027-01-31'}}, 'a'],
  [{Shop: {contains: ' ECO'}}, 'b'],
  [{Shop: {contains: '%'}}, 'e'],
  [{Gift: {any_of: ['Yes']}, Size: {any_of: ['Small']}}, 'c'],
])('the filter %j leaves %j', async (filters, titles) => {
  await filter(filters);
  expect(await order()).toBe(titles);
  expect(list.match_count).toBe(titles.length);
  await list.selectAll();
  expect([...list.selection]).toEqual([...titles].map(title => ids[title]));
});

test('totals are per currency, and follow the filter and Trash', async () => {
  await list.showAs('table');
  expect(totals()).toEqual(['6.3', '€12.55', 'JP¥1,200', 'KWD 1.234']);
  await filter({Count: {min: '0'}});
  await phone.store.trash.deleteNotes([ids.e]);
  await list.update();
  expect(totals()).toEqual(['0.3', '€12.50', 'JP¥1,200']);
  expect(list.match_count).toBe(2);
});

test('the sort and view are remembered, and the filter is not', async () => {
  await list.sortBy(idOf('Count'), false);
  await list.showAs('table');
  await filter({Stars: {min: '5'}});
  await phone.launch();
  list = await openFolder(phone, folder);
  expect([await order(), list.folder.view]).toEqual(['cabed', 'table']);
  await removeField(phone, folder, 'Count');
  expect(await order()).toBe('edcba');
});
