import fc from 'fast-check';
import {typeOf} from '../../src/rules/field_types';
import MovePreview from '../../src/stores/models/MovePreview';
import {byId, hasRepeats, idsOf} from '../../src/utils/lists';
import {launchedPhone} from '../support/phone';
import {recordsOf} from '../support/reference_search';
import {populatedPhone, someSteps, take} from '../support/random_use';
import {
  editNote,
  everything,
  fill,
  folderCalled,
  labelsIn,
  lastToast,
  makeFolder,
  readToEnd,
  storedNote,
  storedValues,
  undo,
  writeNote,
} from '../support/use';

let phone;
beforeEach(async () => {
  phone = await launchedPhone();
});

const move = (id, folder) => phone.store.moves.move([id].flat(), folder);

async function preview(id, {fields}) {
  const {rows} = await readToEnd(
    phone.store.spawn(MovePreview, {note_ids: [id], fields}),
  );
  return rows[0].values.map(value => `${value.data} ${value.outcome}`);
}

test('values map by name and type, and a choice only to an option that is there', async () => {
  const from = await makeFolder(phone, 'A', {
    Author: 'text',
    Year: 'number',
    Status: ['Read'],
  });
  const to = await makeFolder(phone, 'B', {
    author: 'text',
    Year: 'text',
    Status: ['Lent'],
  });
  const id = await writeNote(phone, from, {
    values: {Author: 'Eliot', Year: '1871', Status: 'Read'},
  });
  expect(await preview(id, to)).toEqual([
    'Eliot mapped',
    '1871 retained',
    'Read retained',
  ]);
  await move(id, to);
  expect(await storedValues(phone, id)).toEqual([
    'Status: Read (retained)',
    'Year: 1871 (retained)',
    'author: Eliot',
  ]);
  expect(await preview(id, from)).toEqual([
    'Eliot mapped',
    '1871 kept',
    'Read kept',
  ]);
});

test('where two values want one field, the live one wins', async () => {
  const first = await makeFolder(phone, 'A', {Status: ['Read', 'Lent']});
  const id = await writeNote(phone, first, {values: {Status: 'Read'}});
  await move(id, await makeFolder(phone, 'B', {Status: ['Lent']}));
  await editNote(phone, id, {values: {Status: 'Lent'}});
  await move(id, first);
  expect(await storedValues(phone, id)).toEqual([
    'Status: Lent',
    'Status: Read (retained)',
  ]);
});

test.each(['12.50 EUR', '1200 JPY', '1.234 KWD'])(
  '%s survives a move',
  async price => {
    const id = await writeNote(
      phone,
      await makeFolder(phone, 'A', {Price: 'currency'}),
      {values: {Price: price}},
    );
    await move(id, await makeFolder(phone, 'B', {Price: 'currency'}));
    expect(await storedValues(phone, id)).toEqual([`Price: ${price}`]);
  },
);

test('an open note saves first, and follows its move', async () => {
  const to = await makeFolder(phone, 'B', {Author: 'text'});
  const id = await writeNote(
    phone,
    await makeFolder(phone, 'A', {Author: 'text'}),
    async note => {
      fill(note, {values: {Author: 'Eliot'}});
      await move(note.id, to);
      expect(note.inputFor(to.fields[0]).text).toBe('Eliot');
      fill(note, {title: 'After'});
    },
  );
  expect(await storedNote(phone, id)).toMatchObject({
    folder_id: to.id,
    title: 'After',
  });
});

describe('Undo', () => {
  test('reverses each mapping, and keeps edits made since', async () => {
    const from = await makeFolder(phone, 'A', {Author: 'text'});
    const id = await writeNote(phone, from, {
      title: 'Book',
      values: {Author: 'Eliot'},
    });
    await move(id, await makeFolder(phone, 'B', {AUTHOR: 'text', Due: 'date'}));
    await editNote(phone, id, {
      title: 'Edited',
      values: {AUTHOR: 'Evans', Due: '2027-02-01'},
    });
    await undo(phone);
    expect(await labelsIn(phone, from)).toEqual(['Edited']);
    expect(await storedValues(phone, id)).toEqual([
      'Author: Evans',
      'Due: 2027-02-01 (retained)',
    ]);
  });

  test('removes the folder that the move made, unless even a trashed note is in it', async () => {
    const id = await writeNote(phone, undefined, {text: 'Idea'});
    await move(id, phone.store.moves.newDestination('B'));
    await undo(phone);
    expect(folderCalled(phone, 'B')).toBeUndefined();

    await move(id, phone.store.moves.newDestination('B'));
    const offer = lastToast(phone);
    await phone.store.trash.deleteNotes([
      await writeNote(phone, folderCalled(phone, 'B'), {text: 'Other'}),
    ]);
    await phone.store.undo.accept(offer);
    expect(folderCalled(phone, 'B').note_count).toBe(0);
  });

  test('is offered for ten seconds', async () => {
    await move(
      await writeNote(phone, undefined, {text: 'Idea'}),
      await makeFolder(phone, 'B'),
    );
    jest.advanceTimersByTime(9999);
    expect(lastToast(phone)).toMatchObject({
      message: 'Moved 1 note to B',
      label: 'Undo',
    });
    jest.advanceTimersByTime(1);
    expect(lastToast(phone)).toBeUndefined();
  });
});

/** What each value reads as, whatever its type has become. */
const readings = records =>
  recordsOf(records, 'note').flatMap(note =>
    note.values.map(value => {
      const text = typeOf(value).typed(value, 'en').replace('https://', '');
      return `${value.id} ${Number(text) || text}`;
    }),
  );

function expectWellPlaced(records) {
  const fields = byId(recordsOf(records, 'field'));
  for (const {values, folder_id} of recordsOf(records, 'note')) {
    const live = values
      .filter(value => !value.retained)
      .map(value => fields.get(value.field_id));
    expect(hasRepeats(live)).toBe(false);
    live.forEach(field =>
      expect(field).toMatchObject({folder_id, archived: false}),
    );
    values.forEach(value => expect(typeOf(value).holds(value)).toBe(true));
  }
}

test('no run of field changes, moves and undos loses a value, and a move then Undo changes nothing', () =>
  fc.assert(
    fc.asyncProperty(
      someSteps(['fill', 'addField', 'removeField', 'retype', 'move', 'undo']),
      async steps => {
        phone = await populatedPhone();
        for (const step of steps) {
          const before = await everything(phone);
          await take(phone, step);
          const after = await everything(phone);
          expectWellPlaced(after);
          expect(
            step[0] === 'fill' ? readings(before) : readings(after),
          ).toEqual(readings(before));
        }
        const notes = async () =>
          recordsOf(await everything(phone), 'note').map(
            ({versioned_at, ...note}) => note,
          );
        const before = await notes();
        for (const folder of phone.store.folders.all) {
          await move(idsOf(before), folder);
          await undo(phone);
          expect(await notes()).toEqual(before);
        }
      },
    ),
    {numRuns: 25},
  ));
