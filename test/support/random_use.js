// Random things that a person might do, for property tests.
import fc from 'fast-check';
import {MINUTE} from '../../src/rules/dates';
import {typeOf} from '../../src/rules/field_types';
import {idsOf} from '../../src/utils/lists';
import {launchedPhone} from './phone';
import {
  addFields,
  attach,
  changeField,
  editFolder,
  editNote,
  fieldCalled,
  makeFolder,
  removeField,
  trashItems,
  undo,
  writeNote,
} from './use';

export const WORDS = [
  'Crème',
  'straße',
  '世界',
  'C++',
  '100%',
  'O’Brien',
  'a*b',
  '[x]',
  '"q"',
  '🍮',
  'cream',
  'abc',
];
const NAMES = ['F', 'G', 'H'];
const KINDS = [
  'text',
  'link',
  'number',
  'currency',
  'rating',
  'date',
  'boolean',
  ['Yes', 'abc'],
];
const TYPED = [
  'abc',
  'a.org',
  '3',
  '0.125',
  '12.5',
  '¥300',
  'KWD 1.234',
  '2027-01-31',
  'Yes',
];

const at = (items, n) => items[n % items.length];
const liveNoteIds = phone =>
  idsOf(
    phone.sqlite.query(
      'SELECT id FROM notes WHERE deleted_at IS NULL ORDER BY id',
    ),
  );

/** Gives each field the first of the texts, from the nth on, that it accepts. */
function fillFields(note, n) {
  for (const field of note.folder.fields) {
    TYPED.some((_, tried) => {
      note.setValue(field, at(TYPED, n + tried));
      return !note.inputFor(field).problem;
    });
  }
}

const STEPS = {
  write: ({phone, folder, word, a, b}) =>
    writeNote(phone, folder, {
      title: b % 3 ? word : '',
      text: `${at(WORDS, a)} ${at(WORDS, a + b)}`,
    }),
  edit: ({phone, id, word}) =>
    id && editNote(phone, id, {text: `${word}\n${word}`, tags: word}),
  fill: ({phone, id, b}) =>
    id && editNote(phone, id, note => fillFields(note, b)),
  list: ({phone, id, word}) =>
    id && editNote(phone, id, {items: [word, 'flour 1/3 cup']}),
  attach: ({phone, id, word, b}) =>
    id &&
    editNote(phone, id, note =>
      attach(phone, note, at(['a.png', 'b.pdf'], b), word),
    ),
  remind: ({phone, id}) =>
    id &&
    editNote(phone, id, note =>
      note.setReminder({local_at: '2030-01-31T09:00', repeat: 'monthly'}),
    ),
  rename: ({phone, folder, word}) =>
    folder && editFolder(phone, folder, draft => draft.setName(word)),
  addField: ({phone, folder, a, b}) =>
    folder &&
    !fieldCalled(folder, at(NAMES, a + b)) &&
    editFolder(phone, folder, draft =>
      addFields(draft, {[at(NAMES, a + b)]: at(KINDS, b)}),
    ),
  removeField: ({phone, folder, field}) =>
    field && removeField(phone, folder, field.name),
  retype: ({phone, folder, field}) =>
    field &&
    changeField(phone, folder, field.name, {
      type: typeOf(field).converts_to ?? field.type,
      options: ['abc'],
    }),
  move: ({phone, id, b}) =>
    id && phone.store.moves.move([id], at(phone.store.folders.all, b)),
  undo: ({phone}) => undo(phone),
  delete: ({phone, id}) => id && phone.store.trash.deleteNotes([id]),
  deleteFolder: ({phone, folder}) =>
    folder && phone.store.trash.deleteFolder(folder),
  async untrash({phone, a}) {
    const item = at(await trashItems(phone), a);
    return item && phone.store.trash.restore(item);
  },
  async purge({phone, a}) {
    const item = at(await trashItems(phone), a);
    return item && phone.store.trash.purge(item);
  },
  async restoreVersion({phone, id, b}) {
    const version = id && at(await phone.store.versions.list(id), b);
    return version && phone.store.versions.restore(id, version);
  },
};

export const someSteps = (names = Object.keys(STEPS)) =>
  fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(50), fc.nat(50)), {
    minLength: 10,
    maxLength: 30,
  });

/** Takes a step. Only a refusal with a reason may stop it. */
export async function take(phone, [name, a, b]) {
  const folder = at(phone.store.folders.all, a);
  phone.passTime((b % 7) * MINUTE);
  await STEPS[name]({
    phone,
    a,
    b,
    folder,
    field: folder && at(folder.fields, b),
    id: at(liveNoteIds(phone), a),
    word: at(WORDS, b),
  });
  expect([name, phone.errors, phone.store.notes.failing]).toEqual([
    name,
    [],
    [],
  ]);
}

/** A phone with three folders whose fields share names, and a filled note in each. */
export async function populatedPhone() {
  const phone = await launchedPhone();
  const shapes = [
    {F: 'text', G: 'number', H: ['Yes', 'abc']},
    {F: 'text', G: 'currency', H: ['abc']},
    {F: 'link', G: 'number'},
  ];
  for (const [n, fields] of shapes.entries()) {
    const folder = await makeFolder(phone, WORDS[n], fields);
    await writeNote(phone, folder, note => fillFields(note, n));
    await writeNote(phone, folder, note => fillFields(note, n + 3));
  }
  return phone;
}
