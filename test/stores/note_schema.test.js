// Fails when a property is declared, and storage, history, backup or export misses it.
import fc from 'fast-check';
import {addNotes, updateNotes} from '../../src/db/notes';
import {updateSettings} from '../../src/db/settings';
import {takeVersions} from '../../src/db/versions';
import {newChecklist, newLine} from '../../src/rules/checklists/lines';
import {DAY} from '../../src/rules/dates';
import {
  SAME,
  compareNotes,
  summariseChanges,
} from '../../src/rules/differences';
import {documentFromText} from '../../src/rules/writing/document';
import {noteToMarkdown} from '../../src/rules/markdown/note';
import {newNote} from '../../src/rules/notes';
import {SchemaError} from '../../src/rules/schemas/checks';
import {CONTENT_PARTS, NOTE} from '../../src/rules/schemas/note';
import Search from '../../src/stores/models/Search';
import {byId, pick} from '../../src/utils/lists';
import writeFullNote from '../support/full_note';
import {launchedPhone} from '../support/phone';
import {recordsOf} from '../support/reference_search';
import {
  everything,
  readToEnd,
  restoreFile,
  savedCopy,
  storedNote,
} from '../support/use';

function pathsIn(schema, path) {
  if (schema.item) {
    return pathsIn(schema.item, `${path}.0`);
  }
  return schema.type === 'strict_object'
    ? Object.entries(schema.entries).flatMap(([key, it]) =>
        pathsIn(it, `${path}.${key}`),
      )
    : [path];
}

const PATHS = Object.entries(NOTE).flatMap(([key, it]) => pathsIn(it, key));

/** Valid other values, where flipping, adding one or adding a letter gives none. */
const OTHER_VALUES = {
  body: documentFromText('Late'),
  currency: 'JPY',
  file_name: 'a'.repeat(64),
  sha256: 'a'.repeat(64),
  local_at: '2031-01-01T09:00',
  repeat: 'weekly',
  cleared: ['salt'],
  scale: 2,
  servings: 4,
  linked_note_id: 'other',
  source_note_id: 'other',
};
/** These cannot change alone. The tests of moves, Trash and nesting cover them. */
const TIED =
  /^(id|folder_id|deleted_at|trashed_with_folder|values.0.(field_id|name|type))$|depth$/;
const NOT_EXPORTED =
  /(\.id|_id|versioned_at|folded|hides_ticked|texts.0|cleared|servings|mime_type|bytes|sha256|lines.0.(quantity|unit|name|checked))$/;
const NOT_COMPARED =
  /(\.id|_id|folded|hides_ticked|merges|sources.*|mime_type|bytes|sha256|inline|lines.0.(quantity|unit|name))$/;

function withOtherValue(value, [key, ...rest], name) {
  if (key === undefined) {
    const other = {boolean: !value, number: value + 1000, string: `${value}x`};
    return OTHER_VALUES[name] ?? other[typeof value];
  }
  const copy = Array.isArray(value) ? [...value] : {...value};
  return Object.assign(copy, {[key]: withOtherValue(value[key], rest, key)});
}

let phone, note;
beforeEach(async () => {
  phone = await launchedPhone();
  note = await storedNote(phone, await writeFullNote(phone));
});

const add = (...notes) =>
  phone.store.library.change((sql, now) =>
    addNotes(sql, take => take(notes), now),
  );

test.each(PATHS.filter(path => !TIED.test(path)))(
  '%s is stored, versioned, backed up, exported and compared',
  async path => {
    const changed = {...withOtherValue(note, path.split('.')), id: 'changed'};
    await add(changed);
    expect(await storedNote(phone, 'changed')).toEqual(changed);

    await phone.store.library.change((sql, now) =>
      takeVersions(sql, [changed], 'edit', now),
    );
    const other = await launchedPhone();
    await restoreFile(other, await savedCopy(phone));
    expect(await storedNote(other, 'changed')).toEqual(changed);
    expect(
      recordsOf(await everything(other), 'version').at(-1).content,
    ).toEqual(pick(changed, CONTENT_PARTS));

    const paths = new Map([[note.attachments[0].file_name, 'a.pdf']]);
    const markdown = it =>
      noteToMarkdown(it, phone.store.folders.get(note.folder_id), paths);
    if (!NOT_EXPORTED.test(path)) {
      expect(markdown(changed)).not.toBe(markdown(note));
    }
    if (
      CONTENT_PARTS.includes(path.split('.')[0]) &&
      !NOT_COMPARED.test(path)
    ) {
      expect(summariseChanges(compareNotes(note, changed))).not.toBe(SAME);
    }
  },
);

describe('the database refuses what a backup would', () => {
  test.each([
    ['an empty tag', () => ({tags: ['']})],
    ['a tag of one NUL', () => ({tags: ['\0']})],
    [
      'an undeclared property',
      () => ({attachments: [{...note.attachments[0], extra: 1}]}),
    ],
    [
      'two values in one field',
      () => ({values: [note.values[0], {...note.values[0], id: 'b'}]}),
    ],
  ])('%s', async (what, parts) => {
    await expect(add({...note, ...parts(), id: 'new'})).rejects.toThrow(
      SchemaError,
    );
    await expect(
      phone.store.library.change((sql, now) =>
        updateNotes(sql, [{...note, ...parts()}], Object.keys(parts()), now),
      ),
    ).rejects.toThrow(SchemaError);
    expect(await phone.store.archives.backUpNow()).toBe(true);
  });

  test('a folder in Trash that has live notes, or is the default', async () => {
    const {library, trash} = phone.store;
    await trash.deleteFolder({id: note.folder_id, name: ''});
    await expect(add({...note, id: 'new'})).rejects.toThrow(/in use/);
    await expect(
      library.change(sql =>
        updateSettings(sql, {default_folder_id: note.folder_id}),
      ),
    ).rejects.toThrow(/in use/);
  });
});

describe('adding finished notes', () => {
  test.each([
    [{title: 'x'.repeat(501)}, /500 characters/],
    [{body: documentFromText('x'.repeat(1000001))}, /1,000,000/],
    [
      {
        checklists: [
          {
            ...newChecklist(),
            lines: Array.from({length: 1001}, () => newLine('a')),
          },
        ],
      },
      /1,000 checklist/,
    ],
  ])('applies limit %#, and then adds none', async (parts, limit) => {
    await expect(
      add({...note, id: 'a'}, {...note, ...parts, id: 'b'}),
    ).rejects.toThrow(limit);
    expect(await storedNote(phone, 'a')).toBeUndefined();
  });

  test('ranks them in search by their dates', () => {
    const batch = fc.array(fc.integer({min: -40, max: 3}), {
      maxLength: 40,
      size: 'max',
    });
    return fc.assert(
      fc.asyncProperty(batch, async days => {
        await add(
          ...days.map(day => ({
            ...newNote({id: note.folder_id}, note.updated_at + day * DAY),
            title: 'Shop',
          })),
        );
        const dates = byId(recordsOf(await everything(phone), 'note'));
        const {rows} = await readToEnd(
          phone.store.spawn(Search, {query: 'shop'}),
          500,
        );
        const found = rows.map(row => dates.get(row.id).updated_at);
        expect(found).toHaveLength(dates.size - 1);
        expect(found).toEqual([...found].sort((a, b) => b - a));
      }),
      {numRuns: 15},
    );
  });
});
