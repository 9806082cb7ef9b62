import fc from 'fast-check';
import {isWellNested} from '../../src/rules/checklists/lines';
import {linkedNoteIds} from '../../src/rules/checklists/sources';
import {MINUTE} from '../../src/rules/dates';
import {byId} from '../../src/utils/lists';
import {launchedPhone} from '../support/phone';
import {recordsOf} from '../support/reference_search';
import {
  addItems,
  editNote,
  everything,
  fill,
  folderCalled,
  lastToast,
  openFolder,
  rowsOf,
  storedNote,
  undo,
  writeNote,
} from '../support/use';

let phone, note;
beforeEach(async () => {
  phone = await launchedPhone();
});

function list(...items) {
  note = phone.store.notes.create();
  addItems(note, items);
}
const block = () => note.checklists[0];
const rows = () => rowsOf(block());
const line = text => block().lines.find(it => it.text === text).id;
const shift = (text, ...directions) =>
  directions.forEach(way => note.shiftRow(line(text), way));
const recipe = (title, ...items) => writeNote(phone, undefined, {title, items});
const link = (...ids) => note.linkRecipes(block().id, ids);
const unlink = id =>
  note.unlinkRecipe(
    block().id,
    block().sources.find(it => it.note_id === id),
  );

describe('editing', () => {
  test('Return splits a line, and a paste makes an item of each line', () => {
    list('ab');
    note.typeLine(line('ab'), 'a\nb');
    expect(note.typing_line_id).toBe(line('b'));
    note.typeLine(line('b'), '- b\r\n\r\n• c \r\n- [x] d\r\n-5 degrees\r\n');
    expect(rows()).toEqual(['a', 'b', 'c', 'x d', '-5 degrees']);
  });

  test('Return on an empty line steps out, then ends the list, leaving no blank row', () => {
    list('a', 'b');
    shift('b', 'in');
    note.typeLine(line('b'), 'b\n');
    note.typeLine(line(''), '\n');
    expect(rows()).toEqual(['a', ' b', '']);
    note.typeLine(line(''), '\n');
    expect([rows(), note.typing_line_id]).toEqual([['a', ' b'], null]);
  });

  test('items nest three deep, move with their children, and no deeper', () => {
    list('a', 'b', 'c', 'd', 'e');
    shift('b', 'in');
    shift('c', 'in', 'in');
    shift('d', 'in', 'in', 'in');
    expect(lastToast(phone).message).toMatch(/three levels/);
    shift('a', 'down', 'in');
    shift('d', 'up');
    expect(rows()).toEqual(['e', 'a', ' b', '  d', '  c']);
    shift('d', 'out');
    expect(rows()).toEqual(['e', 'a', ' b', '  c', ' d']);
  });

  test('ticking a group ticks its children, and progress counts leaves', async () => {
    list('a', 'b', 'c', 'd');
    note.addLine(block().id);
    shift('b', 'in');
    shift('c', 'in');
    note.toggleRow(line('a'));
    expect(rows()).toEqual(['x a', ' x b', ' x c', 'd', '']);
    note.toggleRow(line('b'));
    expect(rows()[0]).toBe('a');
    await note.save();
    expect(
      (await openFolder(phone, folderCalled(phone, 'Inbox'))).rows,
    ).toMatchObject([{ticked_count: 1, item_count: 3}]);
  });

  test.each([
    ['deleting a group', () => note.removeRow(line('a')), [['x b']]],
    ['Uncheck all', () => note.uncheckAll(block().id), [['a', ' b']]],
    ['deleting the checklist', () => note.removeChecklist(block().id), []],
  ])('%s can be undone', async (what, change, after) => {
    list('a', 'b');
    shift('b', 'in');
    note.toggleRow(line('b'));
    change();
    expect(note.checklists.map(rowsOf)).toEqual(after);
    await undo(phone);
    expect(rows()).toEqual(['x a', ' x b']);
  });

  test('a paste past 1,000 lines is refused whole', () => {
    list('a', 'b');
    note.typeLine(line('b'), 'x\n'.repeat(1000));
    expect([rows(), lastToast(phone).message]).toEqual([
      ['a', 'b'],
      expect.stringMatching(/1,000/),
    ]);
  });
});

describe('merging', () => {
  test('is off in an ordinary list, and joins only compatible lines under one parent', () => {
    list('Chapter 1', 'Chapter 2');
    expect(rows()).toEqual(['Chapter 1', 'Chapter 2']);
    list(
      'milk 1 cup',
      'milk 2',
      '1 tbsp Milk',
      'salt',
      'Salt',
      '1 egg',
      '2 eggs',
      '3 oz ham',
      'ham 5 g',
      'Deli',
      '2 oz ham',
    );
    shift('2 oz ham', 'in');
    note.setMerging(block().id, true);
    expect(rows()).toEqual([
      'milk 255 ml [manual]',
      'milk 2',
      'salt [manual]',
      'eggs 3 [manual]',
      'ham 3 oz',
      'ham 5 g',
      'Deli',
      ' ham 2 oz',
    ]);
  });

  test('recipes and a manual line make one row, and a removed link takes its share', async () => {
    const [x, y] = [
      await recipe('X', 'flour 200 g'),
      await recipe('Y', 'flour 0.3 kg'),
    ];
    list('flour 100 g');
    await link(x, y);
    expect(rows()).toEqual(['flour 600 g [X, Y, manual]']);
    unlink(y);
    expect(rows()).toEqual(['flour 300 g [X, manual]']);
    await undo(phone);
    expect(rows()).toEqual(['flour 600 g [X, Y, manual]']);
  });

  test('only the Ingredients of a recipe that has them are copied', async () => {
    const id = await writeNote(phone, undefined, other => {
      addItems(other, ['Preheat']);
      other.addChecklist();
      addItems(other, ['2 eggs']);
      other.setChecklistTitle(other.checklists[1].id, 'ingredients:');
    });
    list('tea');
    await link(id);
    expect(rows()).toEqual(['tea [manual]', 'eggs 2 [Preheat]']);
  });

  test('a changed recipe offers Update, which unticks only what rose; a deleted one leaves its lines', async () => {
    const id = await recipe('X', 'flour 200 g', '2 eggs');
    list('flour 100 g');
    await link(id);
    ['flour 100 g', '2 eggs'].forEach(text => note.toggleRow(line(text)));
    expect(note.isOutOfDate(block().sources[0])).toBe(false);
    await editNote(phone, id, other => {
      expect(rowsOf(other.checklists[0])).toEqual(['flour 200 g', '2 eggs']);
      other.typeLine(other.checklists[0].lines[1].id, '3 eggs');
    });
    await note.refreshLinks();
    expect([note.isOutOfDate(block().sources[0]), rows()[1]]).toEqual([
      true,
      'x eggs 2 [X]',
    ]);
    await link(id);
    await phone.store.trash.deleteNotes([id]);
    await phone.store.trash.empty();
    note.rewordLine(line('flour 100 g'), 'flour 50 g');
    expect(rows()).toEqual(['x flour 250 g [X, manual]', 'eggs 3 [X]']);
    note.rewordLine(line('flour 50 g'), 'flour 1 kg');
    expect(rows()[0]).toBe('flour 1200 g [X, manual]');
  });

  test('the order of linking changes no total, totals have no tails, and unlinking changes no line', () => {
    const item = fc
      .tuple(
        fc.constantFrom('flour', 'milk'),
        fc.constantFrom('0.1', '0,2', '1/3', '1½', '7'),
        fc.constantFrom('g', 'kg', 'cup', 'tsp', 'oz', ''),
      )
      .map(words => words.join(' ').trim());
    const items = fc.array(item, {minLength: 1, maxLength: 5});
    return fc.assert(
      fc.asyncProperty(items, items, items, async (own, first, second) => {
        const ids = [await recipe('X', ...first), await recipe('Y', ...second)];
        const totals = [];
        for (const order of [ids, [...ids].reverse()]) {
          list(...own);
          const {lines} = block();
          await link(...order);
          totals.push(
            rows()
              .map(row => row.replace(/ \[.*/, ''))
              .sort(),
          );
          ids.forEach(unlink);
          expect(block().lines).toEqual(lines);
        }
        expect(totals[0]).toEqual(totals[1]);
        expect(totals[0].join()).not.toMatch(/\.\d{4}/);
      }),
      {numRuns: 30},
    );
  });
});

describe('links to notes', () => {
  test('follow the title, and show when the note is in Trash or gone', async () => {
    const id = await recipe('Old', 'x');
    list('a');
    await note.linkNote(block().id, id);
    await editNote(phone, id, {title: 'New'});
    const seen = [];
    for (const change of [
      () => {},
      () => phone.store.trash.deleteNotes([id]),
      phone.store.trash.empty,
    ]) {
      await change();
      await note.refreshLinks();
      seen.push(`${rows()[1]} ${note.linkState(id)}`);
    }
    expect(seen).toEqual(['New live', 'New trashed', 'New gone']);
  });

  test('to itself, or round in a circle, are refused with the reason', async () => {
    const [b, c] = [await recipe('B', 'x'), await recipe('C', 'x')];
    list('a');
    await note.linkNote(block().id, note.id);
    expect(lastToast(phone).detail).toBe('A note cannot link to itself.');
    await editNote(phone, b, other =>
      other.linkNote(other.checklists[0].id, c),
    );
    await editNote(phone, c, other =>
      other.linkRecipes(other.checklists[0].id, [note.id]),
    );
    await note.linkNote(block().id, b);
    expect([lastToast(phone).detail, rows()]).toEqual([
      '“B” already leads back to this note.',
      ['a'],
    ]);
  });

  test('no run of edits, undos and restores makes a circle or a fourth level', () => {
    const ways = ['in', 'in', 'out', 'up', 'down'];
    const steps = {
      link: ({open, blockId, other}) => open.linkNote(blockId, other),
      copy: ({open, blockId, other}) => open.linkRecipes(blockId, [other]),
      shift: ({open, lineId, n}) =>
        lineId && open.shiftRow(lineId, ways[n % 5]),
      split: ({open, lineId}) => lineId && open.rewordLine(lineId, 'a\nb'),
      remove: ({open}) =>
        open.checklists[0].lines.length > 0 &&
        open.removeRow(open.checklists[0].lines.at(-1).id),
      undo: () => undo(phone),
      trash: ({other}) => phone.store.trash.deleteNotes([other]),
      async restore({open, n}) {
        const versions = await phone.store.versions.list(open.id);
        return (
          versions.length > 0 &&
          phone.store.versions.restore(open.id, versions[n % versions.length])
        );
      },
    };
    const step = fc.tuple(
      fc.constantFrom(...Object.keys(steps)),
      fc.nat(2),
      fc.nat(29),
    );
    return fc.assert(
      fc.asyncProperty(
        fc.array(step, {minLength: 30, maxLength: 50}),
        async run => {
          phone = await launchedPhone();
          const ids = [
            await recipe('A', 'a', 'b', 'c', 'd'),
            await recipe('B', 'a', 'e'),
            await recipe('C', 'f'),
          ];
          for (const [name, which, n] of run) {
            phone.passTime(6 * MINUTE);
            await phone.store.trash.restore({id: ids[which]});
            await editNote(phone, ids[which], open => {
              const {id, lines} = open.checklists[0];
              return steps[name]({
                open,
                n,
                blockId: id,
                lineId: lines[n % lines.length]?.id,
                other: ids[n % 3],
              });
            });
            const notes = byId(recordsOf(await everything(phone), 'note'));
            const depth = (id, sofar) =>
              sofar > 3
                ? sofar
                : Math.max(
                    sofar,
                    ...linkedNoteIds(notes.get(id).checklists).map(next =>
                      depth(next, sofar + 1),
                    ),
                  );
            expect(depth(ids[which], 0)).toBeLessThan(3);
            expect(
              [...notes.values()].every(it =>
                isWellNested(it.checklists[0].lines),
              ),
            ).toBe(true);
            expect(phone.store.notes.failing).toEqual([]);
          }
        },
      ),
      {numRuns: 15},
    );
  });
});

test('a new note emptied by a deletion waits for its Undo', async () => {
  const emptied = () =>
    writeNote(phone, undefined, async draft => {
      fill(draft, {items: ['milk']});
      await note.save();
      draft.removeChecklist(draft.checklists[0].id);
    });
  const kept = await emptied();
  await undo(phone);
  const dropped = await emptied();
  await jest.advanceTimersByTimeAsync(10000);
  expect((await storedNote(phone, kept)).checklists.map(rowsOf)).toEqual([
    ['milk'],
  ]);
  expect(await storedNote(phone, dropped)).toBeUndefined();
});

test('Update leaves a deleted line out until it changes, and Undo then does not double it', async () => {
  const id = await writeNote(phone, undefined, {text: 'one'});
  const recipeId = await writeNote(phone, undefined, {
    title: 'X',
    items: ['flour 200 g'],
  });
  note = await phone.store.notes.open(id);
  fill(note, {items: ['tea']});
  const update = () => note.linkRecipes(note.checklists[0].id, [recipeId]);
  await update();
  note.removeRow(note.checklists[0].lines[1].id);
  await editNote(phone, recipeId, {items: ['salt']});
  await update();
  expect(rowsOf(note.checklists[0])).toEqual(['tea [manual]', 'salt [X]']);
  await editNote(phone, recipeId, other =>
    other.typeLine(other.checklists[0].lines[0].id, 'flour 300 g'),
  );
  await update();
  await undo(phone);
  expect(rowsOf(note.checklists[0])).toEqual([
    'tea [manual]',
    'salt [X]',
    'flour 300 g [X]',
  ]);
});
