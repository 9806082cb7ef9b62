// Past a few hundred notes, lists and search take other routes through SQL.
import {loadLargeLibrary} from '../../dev/library/large';
import {fold} from '../../src/rules/folding';
import {liveValue} from '../../src/rules/placing';
import NoteList from '../../src/stores/models/NoteList';
import Search from '../../src/stores/models/Search';
import {idsOf} from '../../src/utils/lists';
import {launchedPhone} from '../support/phone';
import {referenceSearch, recordsOf} from '../support/reference_search';
import {
  everything,
  fieldCalled,
  folderCalled,
  readToEnd,
  restoreFile,
  savedCopy,
} from '../support/use';

test('3,000 notes page, filter, search, back up and restore as a few do', async () => {
  const phone = await launchedPhone();
  const {store} = phone;
  await loadLargeLibrary(store, {notes: 3000, seed: 5});
  const records = await everything(phone);

  const folder = folderCalled(phone, 'Purchases');
  const [price, shop] = ['Price', 'Shop'].map(name =>
    fieldCalled(folder, name),
  );
  const list = store.spawn(NoteList, {folder_id: folder.id});
  await list.setFilters({[price.id]: {min: '20'}});
  await list.sortBy(shop.id, false);
  const {rows} = await readToEnd(list, 70);
  const dear = recordsOf(records, 'note').filter(
    note => liveValue(note.values, price)?.data >= 2000,
  );
  expect(dear.length).toBeGreaterThan(500);
  expect(idsOf(rows).sort()).toEqual(idsOf(dear));
  const shops = rows
    .filter(row => !row.pinned)
    .map(row => fold(liveValue(row.values, shop)?.data ?? '~'));
  expect(shops).toEqual([...shops].sort());

  const tag = rows.find(row => row.tags.length > 0).tags[0];
  for (const request of [
    {query: 'the gard'},
    {query: 'qu'},
    {query: 'xz'},
    {query: 'boo water'},
    {query: 'a', tag},
    {has_unchecked: true},
  ]) {
    const found = await readToEnd(store.spawn(Search, request), 150);
    expect(idsOf(found.rows)).toEqual(referenceSearch(records, request));
  }

  const other = await launchedPhone();
  await restoreFile(other, await savedCopy(phone));
  expect(await everything(other)).toEqual(await everything(phone));
});
