import fc from 'fast-check';
import {linesOf} from '../../src/rules/notes';
import {CONTENT_PARTS} from '../../src/rules/schemas/note';
import {imagesIn, plainText} from '../../src/rules/writing/document';
import {pick} from '../../src/utils/lists';
import {launchedPhone} from '../support/phone';
import {
  addItems,
  attach,
  makeFolder,
  storedFiles,
  storedNote,
  storedValues,
  undo,
  writeNote,
} from '../support/use';

let phone, folder, note;
beforeEach(async () => {
  phone = await launchedPhone();
  folder = await makeFolder(phone, 'A', {Shop: 'text', Price: 'currency'});
  note = phone.store.notes.create(folder);
});

const typeInto = (set, text) =>
  [...text].forEach((_, at, all) => set(all.slice(0, at + 1).join('')));

async function statesOnUndo(read) {
  const states = [];
  while (note.can_undo) {
    await note.undo();
    states.push(read());
  }
  return states;
}

test('steps are word-sized, and put the caret where the change was', async () => {
  typeInto(note.typeWriting, 'Meet at 10\nOK');
  expect(
    await statesOnUndo(() => [plainText(note.body), note.focus_request.caret]),
  ).toEqual([
    ['Meet at 10\n', 11],
    ['Meet at 10', 10],
    ['Meet at ', 8],
    ['Meet ', 5],
    ['', 0],
  ]);
});

test('one history runs across the inputs', async () => {
  const [shop, price] = folder.fields;
  typeInto(note.setTitle, 'Desk lamp');
  typeInto(text => note.typeValue(shop, text), 'The Yard');
  typeInto(text => note.typeValue(price, text), '1234.5');
  typeInto(note.typeTag, 'study');
  expect(await statesOnUndo(() => note.focus_request.input)).toEqual([
    'tags',
    price.id,
    shop.id,
    shop.id,
    'title',
    'title',
  ]);
  expect(note.inputFor(price).text).toBe('');
});

test('a word is one step with the sounds that a keyboard converted into it', async () => {
  [
    't',
    'と',
    'とう',
    'とうk',
    'とうky',
    'とうきょ',
    'とうきょう',
    '東京',
    '東京お',
    '東京おお',
    '東京おおさ',
    '東京おおさか',
    '東京大坂',
    '東京大阪',
  ].forEach(note.setTitle);
  expect(await statesOnUndo(() => note.title)).toEqual(['東京', '']);
});

test('a paste over a Japanese word is a step of its own', async () => {
  typeInto(note.setTitle, 'ありがとう');
  note.setTitle('明日の会議は午後三時から始まります');
  expect(await statesOnUndo(() => note.title)).toEqual(['ありがとう', '']);
});

test.each(['3.00x', '3.0'])(
  'Undo of %j, which changed no value, takes back only that',
  async text => {
    const [shop, price] = folder.fields;
    note.setValue(price, '3');
    note.setValue(shop, 'Yard');
    note.typeValue(price, text);
    expect(
      await statesOnUndo(() => folder.fields.map(it => note.inputFor(it).text)),
    ).toEqual([
      ['Yard', '3.00'],
      ['', '3.00'],
      ['', ''],
    ]);
  },
);

const inputs = () => folder.fields.map(it => note.inputFor(it).text);

function enter(field, text) {
  typeInto(it => note.typeValue(field, it), text);
  note.finishValue(field);
}

test.each(['99', '45x'])(
  'typing %j on a second visit to a field is a step of its own',
  async text => {
    enter(folder.fields[1], '40');
    enter(folder.fields[1], text);
    expect(await statesOnUndo(() => inputs()[1])).toEqual(['40.00', '']);
  },
);

test('invalid text outlasts the Undo of a later edit', async () => {
  enter(folder.fields[1], 'a lot');
  enter(folder.fields[0], 'Yard');
  expect(await statesOnUndo(inputs)).toEqual([
    ['', 'a lot'],
    ['', ''],
  ]);
});

test('a cleared amount does not come back with a later typo', () => {
  const [, price] = folder.fields;
  note.setValue(price, '€5');
  note.setValue(price, '');
  enter(price, 'x');
  expect(note.values).toEqual([]);
});

test.each([
  [{data: 800, currency: 'GBP'}, '8.00'],
  [null, ''],
])(
  'Undo leaves a value that was set to %j from outside',
  async (content, shown) => {
    const [shop, price] = folder.fields;
    note = await phone.store.notes.open(
      await writeNote(phone, folder, {values: {Price: '50'}}),
    );
    enter(shop, 'Yard');
    await phone.store.bulk_edits.setValue([note.id], price, content);
    expect(await statesOnUndo(inputs)).toEqual([['', shown]]);
    await note.redo();
    expect(inputs()).toEqual(['Yard', shown]);
  },
);

test('a currency chosen for an empty field outlasts the Undo of a later edit', async () => {
  const [shop, price] = folder.fields;
  note.setCurrency(price, 'EUR');
  enter(shop, 'Yard');
  await note.undo();
  enter(price, '5');
  expect(note.values).toMatchObject([{data: 500, currency: 'EUR'}]);
});

test('going back to invalid text makes that the latest edit', async () => {
  const [shop, price] = folder.fields;
  enter(price, 'a lot');
  enter(shop, 'Yard');
  note.typeValue(price, 'a lo');
  expect(await statesOnUndo(inputs)).toEqual([
    ['Yard', ''],
    ['', ''],
  ]);
});

describe('with a price changed from 50 to 60', () => {
  const setInBulk = data =>
    phone.store.bulk_edits.setValue(
      [note.id],
      folder.fields[1],
      data && {data, currency: 'GBP'},
    );
  const saved = () => note.save().then(() => storedValues(phone, note.id));
  beforeEach(async () => {
    note = await phone.store.notes.open(
      await writeNote(phone, folder, {values: {Price: '50'}}),
    );
    enter(folder.fields[1], '60');
  });

  test('Undo and Redo follow it through a move and back', async () => {
    await phone.store.moves.move([note.id], await makeFolder(phone, 'B'));
    await note.undo();
    expect(await saved()).toEqual(['Price: 50.00 GBP (retained)']);
    await phone.store.moves.move([note.id], folder);
    await note.redo();
    expect(await saved()).toEqual(['Price: 60.00 GBP']);
  });

  test.each([5000, null])(
    'Undo still works once a bulk edit to %j is undone',
    async data => {
      await setInBulk(data);
      await undo(phone);
      await note.undo();
      expect(await saved()).toEqual(['Price: 50.00 GBP']);
    },
  );

  test.each(['70', ''])(
    'Undo of typing %j leaves a later bulk edit',
    async text => {
      note.setValue(folder.fields[1], text);
      await setInBulk(800);
      await note.undo();
      expect(await saved()).toEqual(['Price: 8.00 GBP']);
    },
  );
});

test('an edit after Undo ends what could be redone', async () => {
  note.setTitle('a');
  await note.undo();
  note.setTitle('b');
  expect([note.can_redo, await statesOnUndo(() => note.title)]).toEqual([
    false,
    [''],
  ]);
});

const anyLine = n => linesOf(note).at(n % linesOf(note).length)?.id;
const EDITS = [
  text => note.setTitle(note.title + text),
  text =>
    typeInto(
      typed => note.typeWriting(typed),
      plainText(note.body).slice(0, -1) + text,
    ),
  text => note.append(text),
  text => note.addTags(text),
  () => note.removeTag(note.tags[0]),
  (text, n) => note.setValue(folder.fields[n % 2], `${n}`),
  text => addItems(note, [text]),
  (text, n) => anyLine(n) && note.toggleRow(anyLine(n)),
  (text, n) =>
    anyLine(n) && note.shiftRow(anyLine(n), ['in', 'out', 'up'][n % 3]),
  (text, n) => anyLine(n) && note.removeRow(anyLine(n)),
  (text, n) => attach(phone, note, ['a.png', 'b.pdf'][n % 2], text),
  () => imagesIn(note.body).length > 0 && note.removeImage(0),
  () =>
    note.listed_attachments.length > 0 &&
    note.removeAttachment(note.listed_attachments[0]),
  () => note.save().then(phone.store.upkeep.sweep),
];

test('any run of edits undoes to the start, and redoes to the end', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.nat(EDITS.length - 1),
          fc.constantFrom('a', 'b c', 'd\ne', '😀'),
          fc.nat(20),
        ),
        {minLength: 10, maxLength: 30},
      ),
      async edits => {
        note = await phone.store.notes.open(
          await writeNote(phone, folder, {
            title: 'T',
            text: 'Start',
            items: ['x'],
          }),
        );
        const stored = async () =>
          (await note.save()) &&
          pick(await storedNote(phone, note.id), CONTENT_PARTS);
        const start = await stored();
        for (const [which, text, n] of edits) {
          await EDITS[which](text, n);
        }
        const end = await stored();
        await statesOnUndo(() => {});
        expect(await stored()).toEqual(start);
        await phone.store.upkeep.sweep();
        while (note.can_redo) {
          await note.redo();
        }
        expect(await stored()).toEqual(end);
        expect(storedFiles(phone)).toEqual(
          expect.arrayContaining(end.attachments.map(it => it.file_name)),
        );
        await phone.store.notes.close(note);
      },
    ),
    {numRuns: 40},
  ));
