import fc from 'fast-check';
import {describeMatch} from '../../src/rules/search';
import Search from '../../src/stores/models/Search';
import {idsOf} from '../../src/utils/lists';
import {createPhone, launchedPhone} from '../support/phone';
import {referenceSearch} from '../support/reference_search';
import {WORDS, populatedPhone, someSteps, take} from '../support/random_use';
import {
  editNote,
  everything,
  failCalls,
  labelsOf,
  makeFolder,
  readToEnd,
  removeField,
  restoreFile,
  savedCopy,
  search,
  storedText,
  writeNote,
} from '../support/use';

const marked = runs =>
  runs
    .map(({text, marked: isMarked}) => (isMarked ? `«${text}»` : text))
    .join('');

describe.each([
  ['with', true],
  ['without', false],
])('%s FTS5', (word, has_fts5) => {
  let phone;
  beforeEach(async () => {
    phone = createPhone();
    Object.assign(phone.sqlite, {has_fts5});
    expect((await phone.launch()).library.has_fts).toBe(has_fts5);
  });

  const titles = async request => labelsOf(await search(phone, request));

  async function shown(query) {
    const {rows, words} = await search(phone, {query});
    return rows.map(row => {
      const {place, snippet} = describeMatch(row, words, 'en-GB');
      return (place ? `${place}: ` : '') + marked(snippet);
    });
  }

  test.each([
    ['creme', '«Crème» brûlée'],
    ['creme', '«Cre\u0300me»'],
    ['CRÈME', '«creme»'],
    ['nesbo', 'Jo «Nesbø»'],
    ['stanislaw', '«Stanisław» Lem'],
    ['strasse', 'Haupt«straße» 5'],
    ['dorde', '«Đorđe»'],
    ['λεξεις', 'οι «ΛΈΞΕΙΣ»'],
    ['istanbul', '«İstanbul»'],
    ['世', '你好«世»界'],
    ['世界', '你好«世界»'],
    ['kamera', 'Video«kamera»'],
    ['$', 'only 5«$»'],
    ['100%', '«100%» sure'],
    ['C++', 'in «C++»'],
    ['sci-fi', '«Sci-Fi»'],
    ["O'Brien", '«O’Brien»'],
    ['"', 'a 12«”» pizza'],
    ['_', 'a«_»b'],
    ['*', '2«*»3'],
    ['[?]', 'a «[?]»'],
    ['🍮', '😀«🍮»'],
    ['か', 'が«か»'],
    ['two NEAR', '«near» the «two»'],
  ])('%j finds %j', async (query, result) => {
    await writeNote(phone, undefined, {
      title: 'Decoy',
      text: 'が 1000 sure, C, sci fi, OBrien',
    });
    await writeNote(phone, undefined, {
      title: 'T',
      text: result.replace(/[«»]/g, ''),
    });
    expect(await shown(query)).toEqual([result]);
  });

  test.each([
    ['12.5', 'Price: €«12.5»0'],
    ['12,50', 'Price: «12,50» EUR'],
    ['31 jan', 'On: «31» «Jan» 2027'],
    ['2027-01-31', 'On: «2027-01-31»'],
    ['zola', 'Old: «Zola»'],
    ['#gift', 'Tag: «#gift»'],
    ['wrap', 'Checklist: «Wrap» it'],
  ])('%j names its place: %j', async (query, result) => {
    const folder = await makeFolder(phone, 'A', {
      Price: 'currency',
      On: 'date',
      Old: 'text',
    });
    await writeNote(phone, folder, {
      title: 'T',
      tags: 'gift',
      items: ['Wrap it'],
      values: {Price: '€12.5', On: '2027-01-31', Old: 'Zola'},
    });
    await removeField(phone, folder, 'Old');
    expect(await shown(query)).toEqual([result]);
  });

  test('a match deep in long writing shows the words around it', async () => {
    await writeNote(phone, undefined, {
      title: 'T',
      text: `${'été '.repeat(2499)}needle ${'after '.repeat(99)}`,
    });
    expect(await shown('needle')).toEqual([
      expect.stringMatching(/^…(été ){5,8}«needle»( after){10,20}…$/),
    ]);
  });

  test('titles come first, then the latest; folder names match; Trash is left out', async () => {
    const folder = await makeFolder(phone, 'Green tea');
    await writeNote(phone, undefined, {title: 'Teapot'});
    const edited = await writeNote(phone, undefined, {
      title: 'Edited',
      text: 'tea',
    });
    await writeNote(phone, folder, {title: 'Sencha'});
    await phone.store.trash.deleteNotes([
      await writeNote(phone, undefined, {title: 'Tea gone'}),
    ]);
    await editNote(phone, edited, {tags: 'x'});
    expect(await titles({query: 'tea'})).toEqual([
      'Teapot',
      'Edited',
      'Sencha',
    ]);
    expect(await titles({query: 'green sen'})).toEqual(['Sencha']);
    expect(
      idsOf((await search(phone, {query: 'tea'})).matching_folders),
    ).toEqual([folder.id]);
  });

  test('filters combine, and work with no text', async () => {
    const folder = await makeFolder(phone, 'A');
    await writeNote(phone, undefined, {
      title: 'One',
      tags: 'Café',
      items: ['x'],
    });
    const two = await writeNote(phone, folder, {
      title: 'Two',
      tags: 'cafe',
      items: ['x'],
    });
    await writeNote(phone, folder, {title: 'Three'});
    await editNote(phone, two, note =>
      note.setReminder({local_at: '2030-01-01T09:00', repeat: 'none'}),
    );
    expect(await titles({})).toEqual([]);
    expect(await titles({tag: 'CAFE'})).toEqual(['Two', 'One']);
    expect(await titles({folder_id: folder.id})).toEqual(['Three', 'Two']);
    expect(
      await titles({
        query: 'o',
        tag: 'cafe',
        has_reminder: true,
        has_unchecked: true,
      }),
    ).toEqual(['Two']);
    await editNote(phone, two, note =>
      note.toggleRow(note.checklists[0].lines[0].id),
    );
    expect(await titles({has_unchecked: true})).toEqual(['One']);
  });

  test('a slow answer never replaces a newer one', async () => {
    await writeNote(phone, undefined, {title: 'Apple'});
    await writeNote(phone, undefined, {title: 'Pear'});
    const model = phone.store.spawn(Search);
    const slowly = call => new Promise(setImmediate).then(call);
    phone.intercept = (name, [, params], call) =>
      params?.includes('*apple*') ? slowly(call) : call();
    const first = model.setQuery('apple');
    await new Promise(setImmediate);
    await Promise.all([first, model.setQuery('pe'), model.setQuery('pear')]);
    expect([labelsOf(model), model.words]).toEqual([['Pear'], ['pear']]);
  });
});

test('after random use, and as FTS5 comes and goes, results equal a plain reading', () => {
  const fragment = fc
    .tuple(
      fc.constantFrom(...WORDS, '12.5', '2027'),
      fc.nat(3),
      fc.integer({min: 1, max: 5}),
    )
    .map(
      ([word, from, length]) =>
        [...word].slice(from, from + length).join('') || word,
    );
  const queries = fc.array(fc.array(fragment, {minLength: 1, maxLength: 2}), {
    minLength: 8,
    maxLength: 8,
  });
  return fc.assert(
    fc.asyncProperty(someSteps(), queries, async (steps, asked) => {
      const phone = await populatedPhone();
      async function compare() {
        const records = await everything(phone);
        for (const request of asked.map(words => ({query: words.join(' ')}))) {
          expect(idsOf((await search(phone, request)).rows)).toEqual(
            referenceSearch(records, request),
          );
        }
      }
      for (const has_fts5 of [false, true]) {
        Object.assign(phone.sqlite, {has_fts5});
        await phone.launch();
        for (const step of steps) {
          await take(phone, step);
        }
        await compare();
        await phone.store.library.updateSearchIndex();
        await compare();
        await restoreFile(phone, await savedCopy(phone));
        await compare();
      }
    }),
    {numRuns: 15},
  );
});

test('typing a query letter by letter finds the same, whatever is still in the backlog', () => {
  const words = fc.string({
    unit: fc.constantFrom(...'ab世界.🍮  '),
    maxLength: 9,
  });
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(words, words, fc.boolean()), {
        minLength: 4,
        maxLength: 9,
      }),
      words,
      async (notes, query) => {
        const own = await launchedPhone();
        const folder = await makeFolder(own, 'Zoo');
        for (const [title, text, isIndexed] of notes) {
          await writeNote(own, folder, {title: `x ${title}`, text});
          await (isIndexed && own.store.library.updateSearchIndex());
        }
        const typing = await search(own, {});
        let typed = '';
        for (const letter of query.trim()) {
          typed += letter;
          await typing.setQuery(typed);
          const expected = notes.filter(([title, text]) =>
            typed.split(' ').every(word => `${title} ${text}`.includes(word)),
          );
          expect((await readToEnd(typing)).rows).toHaveLength(expected.length);
        }
      },
    ),
    {numRuns: 40},
  );
});

test('a part of very many words, or of a very long one, is still found', async () => {
  const phone = await launchedPhone();
  const long = 'q'.repeat(40000);
  const texts = {
    Many: Array.from({length: 300}, (_, n) => `w${n}xyz`).join(' '),
    One: 'axyzb',
    Long: `${long}end`,
    Other: `${long}fin`,
  };
  for (const [title, text] of Object.entries(texts)) {
    await writeNote(phone, undefined, {title, text});
  }
  await phone.store.library.updateSearchIndex();
  await phone.store.trash.mergeSearchIndex();
  const found = async query => labelsOf(await search(phone, {query}));
  expect(await found('xyz')).toEqual(['One', 'Many']);
  expect(await found('qend')).toEqual(['Long']);
});

test('what was just saved is found, even once the disk is full', async () => {
  const phone = await launchedPhone();
  const id = await writeNote(phone, undefined, {title: 'A', text: 'before'});
  await phone.store.library.updateSearchIndex();
  const model = await search(phone, {query: 'after'});
  await editNote(phone, id, {text: 'afterwards'});
  failCalls(phone, /COMMIT/, 'database or disk is full');
  await model.setQuery('afterw');
  expect(labelsOf(model)).toEqual(['A']);
  await model.setQuery('before');
  expect(labelsOf(model)).toEqual([]);
});

test('a damaged note stops no search and no change', async () => {
  const phone = await launchedPhone();
  const folder = await makeFolder(phone, 'Log', {On: 'date'});
  const id = await writeNote(phone, folder, {values: {On: '2024-12-05'}});
  await writeNote(phone, folder, {title: 'Sound'});
  phone.sqlite.query("UPDATE field_values SET value_date = '2024-13-05'");
  await editNote(phone, id, {title: 'Bad'});
  expect(labelsOf(await search(phone, {query: 'sound'}))).toEqual(['Sound']);
  expect(await phone.store.trash.deleteNotes([id])).toBe(true);
});

test('a list is found by a recipe that it copies from', async () => {
  const phone = await launchedPhone();
  const recipe = await writeNote(phone, undefined, {
    title: 'Cake',
    items: ['2 eggs'],
  });
  const list = await writeNote(phone, undefined, {
    title: 'Shop',
    items: ['soap'],
  });
  await editNote(phone, list, note =>
    note.linkRecipes(note.checklists[0].id, [recipe]),
  );
  await editNote(phone, recipe, {title: 'Gateau'});
  expect(labelsOf(await search(phone, {query: 'gateau'}))).toEqual([
    'Gateau',
    'Shop',
  ]);
});

test('a list that is called by its link is found by its own name, and by the link’s new one', async () => {
  const phone = await launchedPhone();
  const recipe = await writeNote(phone, undefined, {title: 'Pancakes'});
  const list = phone.store.notes.create();
  list.addChecklist();
  await list.linkNote(list.checklists[0].id, recipe);
  await phone.store.notes.close(list);
  await editNote(phone, recipe, {title: 'Waffles'});
  const {rows, words} = await search(phone, {query: 'waffles'});
  expect(
    rows.map(it => [it.label, describeMatch(it, words, 'en').place]),
  ).toEqual([
    ['Waffles', null],
    ['Pancakes', 'Checklist'],
  ]);
  expect(labelsOf(await search(phone, {query: 'pancakes'}))).toEqual([
    'Pancakes',
  ]);
});

test.each(['de-DE', 'ar-EG', 'fa-IR', 'bn-BD'])(
  'an amount is found by its digits as they are written in %s',
  async locale => {
    const own = await launchedPhone();
    const folder = await makeFolder(own, 'Bills', {Price: 'currency'});
    await writeNote(own, folder, {
      title: 'Rent',
      values: {Price: '1234.56 EUR'},
    });
    const query = (1234.56).toLocaleString(locale);
    expect(labelsOf(await search(own, {query}))).toEqual(['Rent']);
  },
);

test('a word under 100,000 stacked accents is kept whole, and found', async () => {
  const own = await launchedPhone();
  const text = `Ze${'\u0301\u0316'.repeat(50000)}bra`;
  const id = await writeNote(own, undefined, {title: 'Stripes', text});
  expect(labelsOf(await search(own, {query: 'zebra'}))).toEqual(['Stripes']);
  expect(await storedText(own, id)).toBe(text);
});
