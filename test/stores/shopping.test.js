import fc from 'fast-check';
import {newChecklist, newLine} from '../../src/rules/checklists/lines';
import {paragraph} from '../../src/rules/writing/document';
import {launchedPhone} from '../support/phone';
import {
  addItems,
  editNote,
  fill,
  labelsOf,
  makeFolder,
  rowsOf,
  search,
  storedNote,
  undo,
  writeNote,
} from '../support/use';

const merged = texts =>
  rowsOf({
    ...newChecklist(),
    merges: true,
    lines: texts.map(text => newLine(text)),
  });

test.each([
  ['2 eggs plus 1 egg for glazing|2 eggs', 'eggs 5'],
  ['100 g butter, plus 20 g for greasing|50 g butter', 'butter 170 g'],
  [
    '100 g flour (plus 2 tbsp)|50 g flour',
    'flour 150 g (100 g flour (plus 2 tbsp))',
  ],
  ['2 eggs plus 1 yolk|1 egg', 'eggs 3 (2 eggs plus 1 yolk)'],
  [
    '400 g tin chopped tomatoes|500 g tomatoes',
    'tinned chopped tomatoes 400 g|tomatoes 500 g',
  ],
  [
    '500 g beef, minced|300 g beef, diced|100 g minced beef',
    'minced beef 600 g|diced beef 300 g',
  ],
  ['200 ml milk (evaporated)|1 l milk', 'evaporated milk 200 ml|milk 1 l'],
  ['sugar, powdered|sugar', 'sugar, powdered|sugar'],
  [
    '5 g coriander (seeds)|20 g coriander (leaves)',
    'coriander seeds 5 g|coriander leaves 20 g',
  ],
  ['2 x 400g tins tomatoes|400g tin tomatoes', 'tinned tomatoes 1200 g'],
  ['100 ml crème fraîche|50 ml creme fraiche', 'crème fraîche 150 ml'],
  ['mince 500g 5%|250 g 5% mince', '5% mince 750 g'],
  ['1 onion, finely chopped|2 large onions', 'onions 3'],
])('%s gives %s', (lines, expected) => {
  expect(merged(lines.split('|')).join('|').replaceAll(' [manual]', '')).toBe(
    expected,
  );
});

test('every amount on every line is in a total or on screen', () => {
  const forms = [
    (a, b) => `${a} g flour plus ${b} g for dusting`,
    (a, b) => `${a}g flour (+ ${b}g)`,
    (a, b) => `flour ${a} g, and ${b} g more`,
    (a, b) => `${a} g flour, plus ${b} tbsp`,
    (a, b) => `${a} g plus ${b} tsp flour`,
    (a, b) => `${a} g flour, with another ${b} g to hand`,
    (a, b) => `${a} g flour or ${b} g starch`,
    (a, b) => `${a} g flour, sifted with ${b} g cocoa`,
    (a, b) => `${a} g flour; ${b} g extra for the tin`,
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...forms), {minLength: 1, maxLength: 6}),
      chosen => {
        // Each amount is its own power of two, so a total says which are in it.
        const amounts = chosen.map((form, at) => [
          4 ** (at + 1),
          2 * 4 ** (at + 1),
        ]);
        const figures = merged(chosen.map((form, at) => form(...amounts[at])))
          .join()
          .match(/\d+/g);
        const isSeen = amount =>
          figures.some(it => Math.floor(it / amount) % 2 === 1);
        expect(amounts.flat().filter(it => !isSeen(it))).toEqual([]);
      },
    ),
  );
});

describe('a list', () => {
  let phone, list, blockId;
  const rows = () => rowsOf(list.checklists[0]);
  const lineAt = index => list.checklists[0].lines[index].id;

  beforeEach(async () => {
    phone = await launchedPhone();
    list = phone.store.notes.create();
    addItems(list, ['rice 200 g', 'salt']);
    blockId = list.checklists[0].id;
    list.setMerging(blockId, true);
  });

  test('cooks for any number, and unticks only what rises', async () => {
    const folder = await makeFolder(phone, 'Recipes', {}, 'recipe');
    const id = await writeNote(phone, folder, {
      title: 'Pie',
      values: {Servings: '4'},
      items: ['600 g fish', 'salt'],
    });
    list.toggleRow(lineAt(1));
    await list.linkRecipes(blockId, [id]);
    list.toggleRow(lineAt(2));
    list.scaleRecipe(blockId, id, 6 / 4);
    expect(rows().slice(1)).toEqual([
      'x salt [Pie, manual]',
      'fish 900 g [Pie]',
    ]);
    list.clearTicked(blockId);
    expect(rows()).toHaveLength(2);
    await undo(phone);
    await list.save();
    expect(rowsOf((await storedNote(phone, list.id)).checklists[0])).toEqual([
      'rice 200 g [manual]',
      'x salt [Pie, manual]',
      'fish 900 g [Pie]',
    ]);
  });

  test('keeps a tick while an amount is typed lower', () => {
    list.toggleRow(lineAt(0));
    ['20', '2', '', '1', '15', '150'].forEach(amount =>
      list.rewordLine(lineAt(0), `rice ${amount} g`),
    );
    expect(rows()[0]).toBe('x rice 150 g');
  });

  test('keeps pasted nesting, joins lines, and leaves no stale tick on a group', () => {
    list.typeLine(lineAt(1), '- Chemist\n    - plasters\n- jam');
    expect(rows().slice(1)).toEqual(['Chemist', ' plasters', 'jam']);
    list.toggleRow(lineAt(1));
    list.toggleRow(lineAt(2));
    list.removeRow(lineAt(2));
    list.joinUp(lineAt(2));
    expect(rows().slice(1)).toEqual(['Chemistjam']);
  });

  test('takes appended text as an item, and keeps its name', () => {
    list.append('100 g rice');
    expect([rows()[0], list.label]).toEqual([
      'rice 300 g [manual]',
      'rice 200 g',
    ]);
  });

  test('is found by the new name of a note made from its item', async () => {
    await list.turnIntoNote(lineAt(1));
    await list.save();
    await phone.store.library.updateSearchIndex();
    await editNote(phone, list.checklists[0].lines[1].linked_note_id, {
      title: 'Maldon',
    });
    expect(labelsOf(await search(phone, {query: 'maldon'}))).toEqual([
      'Maldon',
      'rice 200 g',
    ]);
    expect((await search(phone, {query: 'sal'})).rows).toEqual([]);
  });

  describe('with an item turned into a note', () => {
    const linkedId = () => list.checklists[0].lines[1].linked_note_id;
    let before;
    beforeEach(async () => {
      await list.save();
      before = phone.store.folders.note_count;
      await list.turnIntoNote(lineAt(1));
    });

    test('takes the note away on Undo, and brings it back on Redo', async () => {
      const id = linkedId();
      await list.undo();
      expect(phone.store.folders.note_count).toBe(before);
      await list.redo();
      expect(linkedId()).toBe(id);
      expect((await storedNote(phone, id)).title).toBe(
        list.checklists[0].lines[1].text,
      );
      await Promise.all([list.undo(), list.turnIntoNote(lineAt(1))]);
      expect(phone.store.folders.note_count).toBe(before + 1);
    });

    test.each([
      ['written in', {text: 'The flaky kind'}],
      ['pinned', note => note.setPinned(true)],
      [
        'linked to from another list',
        made =>
          writeNote(phone, undefined, other => {
            fill(other, {items: ['pepper']});
            return other.linkNote(other.checklists[0].id, made.id);
          }),
      ],
      [
        'emptied again, with writing in its History',
        async note => {
          fill(note, {text: 'The flaky kind, from the corner shop'});
          await note.save();
          fill(note, {text: ''});
        },
      ],
    ])('keeps the note on Undo once it is %s', async (name, change) => {
      const id = linkedId();
      await editNote(phone, id, change);
      const edited = await storedNote(phone, id);
      await list.undo();
      expect(linkedId()).toBe(null);
      await list.redo();
      expect(await storedNote(phone, id)).toEqual(edited);
    });
  });

  test('links every list of ingredients, once bullets have been made checklists', async () => {
    const section = (title, text) => [
      {...paragraph(title), type: 'heading', attrs: {level: 2}},
      {
        type: 'bulletList',
        content: [{type: 'listItem', content: [paragraph(text)]}],
      },
    ];
    const content = [
      paragraph('Cake'),
      ...section('Ingredients', '3 eggs'),
      ...section('Ingredients for the icing', '1 lemon'),
      ...section('Tools', 'whisk'),
    ];
    const id = await writeNote(phone, undefined, note =>
      note.setWriting({type: 'doc', content}),
    );
    expect(labelsOf(await search(phone, {has_list: true}))).toContain('Cake');
    await editNote(phone, id, note => note.makeBulletsChecklists());
    await list.linkRecipes(blockId, [id]);
    expect(rows().slice(2)).toEqual(['eggs 3 [Cake]', 'lemon 1 [Cake]']);
  });

  test.each([
    ['علي', 'علی'],
    ['كتــاب', 'كتاب'],
    ['2019–2020', '2019-2020'],
    ['zero\u200dwi\u200bdth', 'zerowidth'],
  ])('holding %s is found by %s', async (text, query) => {
    list.append(text);
    await list.save();
    expect((await search(phone, {query})).rows).toHaveLength(1);
  });
});
