import FolderDraft from '../../src/stores/models/FolderDraft';
import {launchedPhone} from '../support/phone';
import {
  addFields,
  changeField,
  editFolder,
  editNote,
  lastToast,
  makeFolder,
  removeField,
  storedNote,
  storedValues,
  undo,
  upkeep,
  writeNote,
  yes,
} from '../support/use';

let phone;
beforeEach(async () => {
  phone = await launchedPhone();
});

async function notesWith(folder, name, texts) {
  const ids = [];
  for (const text of texts) {
    ids.push(await writeNote(phone, folder, {values: {[name]: text}}));
  }
  return async () =>
    (await Promise.all(ids.map(id => storedValues(phone, id)))).flat();
}

describe('a folder', () => {
  test.each([
    [' éTÉ  ', /already exists/],
    ['e\u0301te\u0301', /already exists/],
    ['  ', /Enter a name/],
    ['x'.repeat(61), /60/],
  ])('cannot be called %j beside Été', async (name, problem) => {
    await makeFolder(phone, 'Été');
    const draft = phone.store.spawn(FolderDraft);
    draft.setName(name);
    expect(await draft.save(yes)).toBe(false);
    expect(draft.name_problem).toMatch(problem);
  });

  test('takes at most 100 fields', () => {
    const draft = phone.store.spawn(FolderDraft);
    addFields(
      draft,
      Object.fromEntries(
        Array.from({length: 101}, (_, n) => [`F${n}`, 'text']),
      ),
    );
    expect(draft.fields).toHaveLength(100);
    expect(lastToast(phone).message).toMatch(/100 fields/);
  });

  test('keeps its place in the order', async () => {
    for (const name of 'ABC') {
      await makeFolder(phone, name);
    }
    await phone.store.folders.reorder(2, 0);
    await phone.launch();
    expect(phone.store.folders.all.map(it => it.name)).toEqual(['C', 'A', 'B']);
  });
});

describe('templates', () => {
  test.each([
    ['book', 'Author, Rating, Status, Finished on, Link'],
    ['recipe', 'Servings, Minutes, Rating, Source'],
    ['purchase', 'Price, Bought on, Shop, Warranty ends, Link'],
    ['meeting', 'Date, With, Follow up'],
    ['log', 'Date, Kind, Amount'],
    ['blank', ''],
  ])('%s gives the fields %j', async (template, names) => {
    const {fields} = await makeFolder(phone, 'A', {}, template);
    expect(fields.map(field => field.name).join(', ')).toBe(names);
  });

  test('a recipe starts with Ingredients, which alone is not worth keeping', async () => {
    const recipes = await makeFolder(phone, 'Recipes', {}, 'recipe');
    expect(
      await storedNote(phone, await writeNote(phone, recipes, {})),
    ).toBeUndefined();
    const {checklists} = await storedNote(
      phone,
      await writeNote(phone, recipes, {title: 'Soup'}),
    );
    expect(checklists).toMatchObject([{title: 'Ingredients'}]);
  });

  test('another template replaces the last one’s fields, and not the user’s', () => {
    const draft = phone.store.spawn(FolderDraft, {template_id: 'book'});
    addFields(draft, {date: 'text'});
    draft.applyTemplate(draft.templates.find(({id}) => id === 'meeting'));
    expect([draft.name, ...draft.fields.map(it => it.name)]).toEqual([
      'Meetings',
      'date',
      'With',
      'Follow up',
    ]);
  });

  test('the user’s own is offered for later folders', async () => {
    const first = phone.store.spawn(FolderDraft);
    addFields(first, {Grape: ['Gamay'], Price: 'currency'});
    await first.saveAsTemplate('Wine');
    const second = phone.store.spawn(FolderDraft);
    await second.loadTemplates();
    second.applyTemplate(second.templates.at(-1));
    expect(second.fields).toMatchObject([
      {options: ['Gamay']},
      {name: 'Price', currency: 'GBP'},
    ]);
  });
});

describe('a value', () => {
  test('stays as it was before the edit while input is invalid, and the rest saves', async () => {
    const folder = await makeFolder(phone, 'A', {Pages: 'number'});
    const id = await writeNote(phone, folder, {values: {Pages: '7'}});
    await editNote(phone, id, async note => {
      for (const text of ['', '1', '12', '12x']) {
        note.typeValue(folder.fields[0], text);
        await note.save();
      }
      note.finishValue(folder.fields[0]);
      note.setTitle('Saved');
      expect(note.inputFor(folder.fields[0])).toMatchObject({
        text: '12x',
        problem: expect.any(String),
      });
    });
    expect(await storedValues(phone, id)).toEqual(['Pages: 7']);
    expect((await storedNote(phone, id)).title).toBe('Saved');
    expect(lastToast(phone).message).toBe('Not saved: Pages “12x”');
  });

  test('is reported as not saved if its note is moved while it is invalid', async () => {
    const from = await makeFolder(phone, 'A', {Pages: 'number'});
    const to = await makeFolder(phone, 'B', {});
    const id = await writeNote(phone, from, {title: 'Emma'});
    await editNote(phone, id, async note => {
      note.typeValue(from.fields[0], '12x');
      await phone.store.moves.move([id], to);
      expect(phone.store.toasts.current.message).toBe('Not saved: Pages “12x”');
    });
  });

  test.each(['20 from Sam', '20 RMB', '20 EUR'])(
    'keeps its currency when %j is cut back to the amount',
    async text => {
      const folder = await makeFolder(phone, 'A', {Price: 'currency'});
      const id = await writeNote(phone, folder, {values: {Price: '5 USD'}});
      const typed = [...text].map((_, at) => text.slice(0, at + 1));
      await editNote(phone, id, note =>
        [...typed, ...typed.slice(1).reverse()].forEach(it =>
          note.typeValue(folder.fields[0], it),
        ),
      );
      expect(await storedValues(phone, id)).toEqual(['Price: 20.00 USD']);
    },
  );

  test('keeps its own currency when the field’s default changes', async () => {
    const folder = await makeFolder(phone, 'A', {Price: 'currency'});
    const values = await notesWith(folder, 'Price', ['19.99']);
    await changeField(phone, folder, 'Price', {currency: 'JPY'});
    expect(await values()).toEqual(['Price: 19.99 GBP']);
    expect(
      phone.sqlite.query('SELECT value_number AS n FROM field_values'),
    ).toEqual([{n: 1999}]);
  });

  test('is suggested to other notes of its folder', async () => {
    const folder = await makeFolder(phone, 'A', {Author: 'text'});
    await notesWith(folder, 'Author', [
      'George Eliot',
      'Émile Zola',
      'George Eliot',
    ]);
    await notesWith(await makeFolder(phone, 'B', {Author: 'text'}), 'Author', [
      'T. S. Eliot',
    ]);
    const note = phone.store.notes.create(folder);
    expect(await note.suggestionsFor(folder.fields[0], 'eli')).toEqual([
      'George Eliot',
    ]);
    expect(await note.suggestionsFor(folder.fields[0], '')).toEqual([
      'Émile Zola',
      'George Eliot',
    ]);
  });
});

describe('changing a field', () => {
  test('removing it retains its values, which revive in a field of that name and type', async () => {
    const folder = await makeFolder(phone, 'A', {Author: 'text'});
    const values = await notesWith(folder, 'Author', ['Eliot']);
    await removeField(phone, folder, 'Author');
    await upkeep(phone);
    await editFolder(phone, folder, draft =>
      addFields(draft, {Author: 'number'}),
    );
    expect(await values()).toEqual(['Author: Eliot (retained)']);
    await removeField(phone, folder, 'Author');
    await editFolder(phone, folder, draft =>
      addFields(draft, {AUTHOR: 'text'}),
    );
    expect(await values()).toEqual(['AUTHOR: Eliot']);
  });

  test('a retained value can be removed, and brought back', async () => {
    const folder = await makeFolder(phone, 'A', {Author: 'text'});
    const id = await writeNote(phone, folder, {values: {Author: 'Eliot'}});
    await removeField(phone, folder, 'Author');
    await editNote(phone, id, note =>
      note.removeRetained(note.retained_values[0]),
    );
    expect(await storedValues(phone, id)).toEqual([]);
    await undo(phone);
    expect(await storedValues(phone, id)).toEqual(['Author: Eliot (retained)']);
  });

  test.each([
    [
      'text',
      'link',
      ['a.org/b', 'no link'],
      ['F: https://a.org/b', 'F: no link (retained)'],
    ],
    [
      'number',
      'currency',
      ['12.5', '0.125'],
      ['F: 12.50 GBP', 'F: 0.125 (retained)'],
    ],
    [
      'currency',
      'number',
      ['12.50', '¥300'],
      ['F: 12.5', 'F: 300 JPY (retained)'],
    ],
  ])(
    '%s to %s converts what fits, retains the rest, and says so first',
    async (from, type, typed, after) => {
      const folder = await makeFolder(phone, 'A', {F: from});
      const values = await notesWith(folder, 'F', typed);
      const before = await values();
      const decline = jest.fn(async () => false);
      await changeField(phone, folder, 'F', {type}, decline);
      expect(decline).toHaveBeenCalledWith({converted: 1, retained: 1});
      expect(await values()).toEqual(before);
      await changeField(phone, folder, 'F', {type});
      expect(await values()).toEqual(after);
      await changeField(phone, folder, 'F', {type: from});
      expect((await values())[1]).toBe(before[1]);
    },
  );

  test('a link keeps its whole address as text', async () => {
    const folder = await makeFolder(phone, 'A', {F: 'link'});
    const values = await notesWith(folder, 'F', ['a.org/b']);
    await changeField(phone, folder, 'F', {type: 'text'});
    expect(await values()).toEqual(['F: https://a.org/b']);
  });

  test('other changes of type are refused', async () => {
    const folder = await makeFolder(phone, 'A', {F: 'text'});
    expect(await changeField(phone, folder, 'F', {type: 'date'})).toBe(false);
    expect(lastToast(phone).detail).toBe(
      'Text cannot become Date. Add a new field instead.',
    );
  });

  test('renamed options rename their values, even when swapped, and a removed one is retained', async () => {
    const folder = await makeFolder(phone, 'A', {F: ['a', 'b', 'c']});
    const values = await notesWith(folder, 'F', ['a', 'b', 'c']);
    await changeField(phone, folder, 'F', {
      options: ['b', 'a'],
      renamed_options: [
        ['a', 'b'],
        ['b', 'a'],
      ],
    });
    expect(await values()).toEqual(['F: b', 'F: a', 'F: c (retained)']);
    await changeField(phone, folder, 'F', {options: ['b', 'a', 'c']});
    expect(await values()).toEqual(['F: b', 'F: a', 'F: c']);
  });
});

test('retyping a field leaves its retained values in other folders as they are', async () => {
  const folder = await makeFolder(phone, 'A', {Price: 'currency'});
  const moved = await writeNote(phone, folder, {values: {Price: '12.50'}});
  await phone.store.moves.move([moved], await makeFolder(phone, 'B'));
  await changeField(phone, folder, 'Price', {type: 'number'});
  expect(await storedValues(phone, moved)).toEqual([
    'Price: 12.50 GBP (retained)',
  ]);
});
