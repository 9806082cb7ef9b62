import fc from 'fast-check';
import {DAY} from '../../src/rules/dates';
import {typeOf} from '../../src/rules/field_types';
import NoteList from '../../src/stores/models/NoteList';
import {launchedPhone} from '../support/phone';
import {
  addFields,
  changeField,
  editFolder,
  editNote,
  everything,
  fieldCalled,
  folderCalled,
  labelsOf,
  makeFolder,
  openFolder,
  readToEnd,
  removeField,
  restoreFile,
  savedCopy,
  search,
  storedNote,
  storedValues,
  undo,
  writeNote,
} from '../support/use';

let phone;
beforeEach(async () => {
  phone = await launchedPhone({locale: 'de-DE'});
});

const EXPENSES = {
  Amount: 'currency',
  Date: 'date',
  Kind: ['Food', 'Travel'],
  Shop: 'text',
};

async function expenses(rows) {
  const folder = await makeFolder(phone, 'Expenses', EXPENSES);
  const ids = [];
  for (const [title, Amount, Date = '', Kind = '', Shop = ''] of rows) {
    ids.push(
      await writeNote(phone, folder, {
        title,
        values: {Amount, Date, Kind, Shop},
      }),
    );
  }
  return {
    folder,
    ids,
    list: await openFolder(phone, folder),
    field: name => fieldCalled(folder, name),
  };
}

const ROWS = [
  ['Week 10', '10', '2026-12-31', 'Food', 'Shop 10'],
  ['Week 2', '2,50', '2026-12-01', 'Food', 'shop 9'],
  ['Week 1', '300 JPY', '2026-12-09', 'Travel', 'Amazon.de'],
  ['Week 03', '7', '2027-01-01'],
];

const plain = text => text.replace(/\s/g, ' ');
const bars = ({summary}) =>
  summary.groups.map(it =>
    plain(`${it.name} ${it.figures.map(({text}) => text).join(' + ')}`),
  );
const rename = (folder, from, to, options) =>
  changeField(phone, folder, 'Kind', {options, renamed_options: [[from, to]]});

test('titles and text sort as people count, and money within its currency', async () => {
  const {list, field} = await expenses(ROWS);
  const sorted = async by => {
    await list.sortBy(by, false);
    return labelsOf(await readToEnd(list)).join();
  };
  expect(await sorted('title')).toBe('Week 1,Week 2,Week 03,Week 10');
  expect(await sorted(field('Shop').id)).toBe('Week 1,Week 2,Week 10,Week 03');
  expect(await sorted(field('Amount').id)).toBe(
    'Week 2,Week 03,Week 10,Week 1',
  );
  expect(await sorted('created')).toBe('Week 10,Week 2,Week 1,Week 03');
  await list.setFilter(field('Shop'), {contains: '0'});
  expect(labelsOf(list)).toEqual(['Week 10']);
});

test('a summary keeps currencies apart, and each bar filters to its notes', async () => {
  const {list, field} = await expenses(ROWS);
  await list.setSummary({});
  expect(bars(list)).toEqual([
    'Food 12,50 €',
    'Travel 300 ¥',
    'No kind 7,00 €',
  ]);
  await list.setSummary({by: field('Date').id});
  expect(bars(list)).toEqual([
    'January 2027 7,00 €',
    'December 2026 12,50 € + 300 ¥',
  ]);
  for (const by of ['Date', 'Kind', 'Shop'].map(field)) {
    await list.setFilters({});
    await list.setSummary({by: by.id});
    for (const {filter, notes} of list.summary.groups) {
      await list.setFilter(by, filter);
      expect([list.match_count, list.rows.length]).toEqual([notes, notes]);
    }
  }
});

test('any summary equals a plain sum', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.integer({min: -9999, max: 9999}),
          fc.constantFrom('JPY', 'KRW'),
          fc.constantFrom('Food', 'Travel', ''),
          fc.boolean(),
        ),
        {maxLength: 8},
      ),
      async rows => {
        phone = await launchedPhone();
        const {list, ids} = await expenses(
          rows.map(([amount, currency, kind]) => [
            'x',
            `${amount} ${currency}`,
            '',
            kind,
          ]),
        );
        await phone.store.trash.deleteNotes(
          ids.filter((id, at) => rows[at][3]),
        );
        await list.setSummary({});
        const expected = {};
        for (const [amount, currency, kind] of rows.filter(it => !it[3])) {
          expected[kind + currency] = (expected[kind + currency] ?? 0) + amount;
        }
        expect(
          Object.fromEntries(
            list.summary.groups.flatMap(({key, figures}) =>
              figures.map(it => [(key ?? '') + it.currency, it.size]),
            ),
          ),
        ).toEqual(expected);
      },
    ),
    {numRuns: 10},
  ));

test('a saved view moves with the date, and survives a rename, a backup and a removal', async () => {
  const {folder, list, field} = await expenses(ROWS);
  const figure = async () => {
    await phone.store.saved_views.refresh();
    return plain([...phone.store.saved_views.figures.values()].join());
  };
  await list.setFilters({
    [field('Date').id]: {period: 'Last month'},
    [field('Kind').id]: {any_of: ['Food']},
  });
  await list.saveView('Food last month');
  await rename(folder, 'Food', 'Meals', ['Meals', 'Travel']);
  await list.update();
  expect(list.match_count).toBe(2);
  await restoreFile(phone, await savedCopy(phone));
  expect(await figure()).toBe('12,50 €');
  const [{id}] = folderCalled(phone, 'Expenses').saved_views;
  const opened = await readToEnd(
    phone.store.spawn(NoteList, {folder_id: folder.id, view_id: id}),
  );
  await phone.store.exports.fields({
    ...opened.folder,
    conditions: opened.conditions,
  });
  expect(String(phone.sent.at(-1).bytes).match(/Week \d+/g)).toEqual([
    'Week 2',
    'Week 10',
  ]);
  phone.passTime(31 * DAY);
  expect(await figure()).toBe('None');
  await removeField(phone, folder, 'Date');
  expect(await figure()).toBe('A field has gone');
});

test('a bulk edit is searchable, leaves history, and undoes without losing later edits', async () => {
  const {ids, field} = await expenses(ROWS);
  const before = await storedNote(phone, ids[0]);
  await phone.store.bulk_edits.setValue(ids, field('Shop'), {
    data: 'Kiosk',
    currency: null,
  });
  await phone.store.bulk_edits.addTags(ids, '#trip');
  expect(
    (await search(phone, {query: 'kiosk trip'})).rows.filter(it => it.label),
  ).toHaveLength(4);
  expect(await phone.store.versions.list(ids[0])).toHaveLength(2);
  await editNote(phone, ids[1], {values: {Shop: 'Later'}});
  await undo(phone);
  await undo(phone);
  expect(await storedNote(phone, ids[0])).toEqual({
    ...before,
    versioned_at: expect.any(Number),
  });
  expect(await storedValues(phone, ids[1])).toContain('Shop: Later');
});

test('a change of type and its reverse give the first values, in history too', async () => {
  const {folder, ids} = await expenses([
    ['a', '12000 JPY', '', 'Food', 'Amazon.de'],
    ['b', '5', '', '', 'https://a.org'],
    ['c', '', '', '', 'no link'],
  ]);
  await changeField(phone, folder, 'Amount', {currency: 'JPY'});
  const all = () => Promise.all(ids.map(id => storedValues(phone, id)));
  const first = await all();
  await changeField(phone, folder, 'Amount', {type: 'number'});
  await changeField(phone, folder, 'Shop', {type: 'link', name: 'Site'});
  await changeField(phone, folder, 'Amount', {type: 'currency'});
  await changeField(phone, folder, 'Site', {name: 'Shop'});
  await changeField(phone, folder, 'Shop', {type: 'text'});
  expect(await all()).toEqual(first);

  phone.passTime(DAY);
  await editNote(phone, ids[0], {title: 'later'});
  await changeField(phone, folder, 'Amount', {type: 'number'});
  await rename(folder, 'Food', 'Meals', ['Meals']);
  const [version] = await phone.store.versions.list(ids[0]);
  await phone.store.versions.restore(ids[0], version);
  expect(await storedValues(phone, ids[0])).toEqual([
    'Amount: 12000',
    'Kind: Meals',
    'Shop: Amazon.de',
  ]);
});

test('a note that has left is not renamed, and an option returns in any case', async () => {
  const {folder, ids} = await expenses([
    ['a', '', '', 'Food'],
    ['b', '', '', 'Travel'],
  ]);
  await phone.store.moves.move(
    [ids[0]],
    await makeFolder(phone, 'Other', {Label: 'text'}),
  );
  await changeField(phone, folder, 'Kind', {
    name: 'Sort',
    options: ['Meals'],
    renamed_options: [['Food', 'Meals']],
  });
  await changeField(phone, folder, 'Sort', {options: ['Meals', 'travel']});
  expect(await storedValues(phone, ids[0])).toEqual(['Kind: Food (retained)']);
  expect(await storedValues(phone, ids[1])).toEqual(['Sort: travel']);
  await editNote(phone, ids[0], note =>
    note.placeRetained(note.values[0], note.fieldsFitting(note.values[0])[0]),
  );
  expect(await storedValues(phone, ids[0])).toEqual(['Label: Food']);
});

const EDITS = [
  (draft, field) => draft.removeField(field.id),
  (draft, field) => draft.putField({...field, name: `${field.name}x`}),
  (draft, field) =>
    draft.putField({...field, type: typeOf(field).converts_to ?? field.type}),
  (draft, field) =>
    draft.putField({
      ...field,
      options: field.options.slice(-1),
      renamed_options: field.options.length > 1 ? [field.options] : [],
    }),
  (draft, field) =>
    draft.putField({
      ...field,
      options: field.options.map(it => it.toUpperCase()),
    }),
  (draft, field) =>
    draft.removeField(field.id) && draft.putField({...field, id: undefined}),
];

test('any run of folder edits undoes exactly', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...EDITS), fc.nat()), {
        minLength: 1,
        maxLength: 3,
      }),
      async edits => {
        phone = await launchedPhone();
        const {folder, ids} = await expenses(ROWS);
        await phone.store.bulk_edits.addTags(ids, 'versioned');
        await phone.store.moves.move(
          [ids[0]],
          await makeFolder(phone, 'Other'),
        );
        phone.store.undo.withdrawAll();
        const before = await everything(phone);
        for (const [edit, at] of edits) {
          await editFolder(phone, folder, draft =>
            edit(draft, draft.fields[at % draft.fields.length]),
          );
        }
        while (phone.store.undo.offers.length > 0) {
          expect(await undo(phone)).toBe(true);
        }
        expect(await everything(phone)).toEqual(before);
      },
    ),
    {numRuns: 30},
  ));

test('Undo of a bulk edit leaves an amount whose currency has changed since', async () => {
  const folder = await makeFolder(phone, 'Expenses', EXPENSES);
  const id = await writeNote(phone, folder, {values: {Amount: '£2'}});
  await phone.store.bulk_edits.setValue([id], folder.fields[0], {
    data: 600,
    currency: 'GBP',
  });
  await editNote(phone, id, {values: {Amount: '€6'}});
  await undo(phone);
  expect(await storedValues(phone, id)).toEqual(['Amount: 6.00 EUR']);
});

test('Undo of a change of type gives a saved view its currency back', async () => {
  const folder = await makeFolder(phone, 'Expenses', EXPENSES);
  const list = await openFolder(phone, folder);
  await list.setFilter(folder.fields[0], {min: '€4'});
  await list.saveView('Dear');
  const {saved_views} = folderCalled(phone, 'Expenses');
  await changeField(phone, folder, 'Amount', {type: 'number'});
  expect(folderCalled(phone, 'Expenses').saved_views).not.toEqual(saved_views);
  await undo(phone);
  expect(folderCalled(phone, 'Expenses').saved_views).toEqual(saved_views);
});

test('a saved view takes to a field that is added again, and Undo takes it back', async () => {
  const folder = await makeFolder(phone, 'Parcels', {Weight: 'number'});
  for (const Weight of ['5', '12', '30']) {
    await writeNote(phone, folder, {values: {Weight}});
  }
  const list = await openFolder(phone, folder);
  await list.setFilter(folder.fields[0], {min: '10'});
  await list.setSummary({});
  await list.saveView('Heavy');
  const {saved_views} = phone.store;
  const figures = () =>
    saved_views.refresh().then(() => [...saved_views.figures.values()]);
  await removeField(phone, folder, 'Weight');
  await editFolder(phone, folder, draft =>
    addFields(draft, {weight: 'number'}),
  );
  expect(await figures()).toEqual(['42']);
  await undo(phone);
  expect(await figures()).toEqual(['A field has gone']);
  await undo(phone);
  expect(await figures()).toEqual(['42']);
});

test('tags are parted by the commas and signs of any keyboard', async () => {
  const id = await writeNote(phone, undefined, {tags: '＃旅、仕事，家، ，'});
  expect((await storedNote(phone, id)).tags).toEqual(['旅', '仕事', '家']);
});

test('a paste of 3,000 tags is refused, and the note keeps its own', async () => {
  const id = await writeNote(phone, undefined, {tags: 'work'});
  await editNote(phone, id, {
    tags: Array.from({length: 3000}, (_, at) => `t${at}`).join(),
  });
  expect(phone.store.toasts.current.message).toBe(
    'A note can have up to 200 tags.',
  );
  expect((await storedNote(phone, id)).tags).toEqual(['work']);
});
