import fs from 'node:fs';
import {MINUTE} from '../../src/rules/dates';
import {imagesIn, paragraph, plainText} from '../../src/rules/writing/document';
import {launchedPhone} from '../support/phone';
import {
  attach,
  changeField,
  editNote,
  fill,
  lastToast,
  makeFolder,
  removeField,
  storedFiles,
  storedNote,
  storedText,
  storedValues,
  undo,
  upkeep,
  writeNote,
} from '../support/use';

let phone;
beforeEach(async () => {
  phone = await launchedPhone();
});

const history = id => phone.store.versions.list(id);
const restoreOldest = async id =>
  phone.store.versions.restore(id, (await history(id)).at(-1));

function editLater(id, change) {
  phone.passTime(6 * MINUTE);
  return editNote(phone, id, change);
}

test('a version is the note before an edit, at most every five minutes from its creation', async () => {
  const id = await writeNote(phone, undefined, {text: 'one'});
  phone.passTime(4 * MINUTE);
  await editNote(phone, id, {text: 'two'});
  expect(await history(id)).toEqual([]);
  const {updated_at} = await storedNote(phone, id);
  phone.passTime(MINUTE);
  await editNote(phone, id, {text: 'three'});
  await editNote(phone, id, {text: 'four'});
  expect(await history(id)).toMatchObject([
    {written_at: updated_at, summary: 'Writing differs'},
  ]);
  await restoreOldest(id);
  expect(await storedText(phone, id)).toBe('two');
});

test.each([
  [21, 1],
  [20, 0],
])(
  'removing most of %d characters takes %d versions',
  async (length, count) => {
    const id = await writeNote(phone, undefined, {text: 'x'.repeat(length)});
    await editNote(phone, id, {text: 'x'});
    expect(await history(id)).toHaveLength(count);
  },
);

test.each([
  ['pasted over', text => ['z'.repeat(text.length)], 1],
  [
    'erased bit by bit',
    text =>
      [0.8, 0.6, 0.4].map(fraction => text.slice(0, text.length * fraction)),
    1,
  ],
  [
    'split into paragraphs',
    text => [text.replace('100 ', '100\n'), text.replace(/0 /g, '0\n')],
    0,
  ],
  ['added to at both ends', text => [`a${text}`, `a${text}z`], 0],
])('a long note that is %s', async (how, edits, count) => {
  const text = Array.from({length: 200}, (_, n) => n).join(' ');
  const id = await writeNote(phone, undefined, {text});
  await editNote(phone, id, async note => {
    for (const edited of edits(text)) {
      fill(note, {text: edited});
      await note.save();
    }
  });
  const kept = await Promise.all(
    (await history(id)).map(it => phone.store.versions.preview(id, it)),
  );
  expect(kept.map(({content}) => plainText(content.body))).toEqual(
    Array(count).fill(text),
  );
});

describe('a removal', () => {
  const words = (from, count) =>
    Array.from({length: count}, (_, n) => `w${from + n}`).join(' ');

  test.each([
    [
      'of three door codes',
      {text: 'Front 1234\nBack 5678\nShed 90'},
      {text: ''},
    ],
    [
      'of the writing beside a long checklist',
      {text: words(0, 8), items: words(9, 90).split(' ')},
      {text: ''},
    ],
    [
      'of a photo',
      note => attach(phone, note, 'a.png', 'pixels'),
      note => note.removeImage(0),
    ],
    [
      'of text that JSON escapes',
      {text: '"C:\\Users\\Ana" "a" "b" "c" "d"'},
      {text: ''},
    ],
    [
      'of text with formatting inside a word',
      note =>
        note.setWriting({
          type: 'doc',
          content: [
            {
              type: 'paragraph',
              content: [
                {type: 'text', text: 'The key is by the un'},
                {type: 'text', text: 'locked', marks: [{type: 'bold'}]},
              ],
            },
          ],
        }),
      {text: ''},
    ],
    ['of 40% of a long note', {text: words(0, 100)}, {text: words(0, 60)}],
    [
      'of a checklist',
      {text: words(0, 100), items: ['oat milk', 'brown bread', 'eggs']},
      note => note.removeChecklist(note.checklists[0].id),
    ],
  ])(
    '%s leaves a version, and the second time no other',
    async (what, written, removal) => {
      const id = await writeNote(phone, undefined, written);
      await editNote(phone, id, async note => {
        for (const time of [1, 2]) {
          await (typeof removal === 'function'
            ? removal(note)
            : fill(note, removal));
          expect([time, (await history(id)).map(it => it.reason)]).toEqual([
            time,
            ['removal'],
          ]);
          await note.undo();
          await note.save();
        }
      });
    },
  );

  test('at each of many sittings leaves no more than fifty versions', async () => {
    const id = await writeNote(phone, undefined, {text: words(0, 30)});
    for (let n = 1; n <= 52; n++) {
      await editNote(phone, id, {text: words(n * 100, 30)});
    }
    expect(await history(id)).toHaveLength(50);
    await restoreOldest(id);
    expect(await storedText(phone, id)).toBe(words(200, 30));
  });

  test('after removal in one sitting takes ten places, with the first and the last', async () => {
    const id = await writeNote(phone, undefined, {text: words(0, 30)});
    await editNote(phone, id, async note => {
      for (let n = 1; n <= 15; n++) {
        fill(note, {text: words(n * 100, 30)});
        await note.save();
      }
    });
    const kept = await Promise.all(
      (await history(id)).map(it => phone.store.versions.preview(id, it)),
    );
    expect([
      kept.length,
      ...[0, -1].map(at => plainText(kept.at(at).content.body)),
    ]).toEqual([10, words(1400, 30), words(0, 30)]);
  });
});

test('no version is blank', async () => {
  const id = await writeNote(phone, undefined, {text: 'a'});
  await editNote(phone, id, {text: ''});
  await editLater(id, {text: 'b'});
  expect(await history(id)).toEqual([]);
});

test('fifty are kept, and the oldest of them can be restored', async () => {
  const id = await writeNote(phone, undefined, {text: 'v0'});
  for (let n = 1; n <= 52; n++) {
    await editLater(id, {text: `v${n}`});
  }
  await restoreOldest(id);
  expect(await storedText(phone, id)).toBe('v2');
  expect((await history(id)).map(it => it.reason)).toEqual([
    'restore',
    ...Array(49).fill('edit'),
  ]);
});

test('restoring leaves folder, pin and reminders, and places values by the move rules', async () => {
  const from = await makeFolder(phone, 'A', {
    Author: 'text',
    Pages: 'number',
    Price: 'currency',
  });
  const to = await makeFolder(phone, 'B', {author: 'text'});
  const id = await writeNote(phone, from, {
    title: 'Old',
    tags: 'x',
    items: ['a'],
    values: {Author: 'Eliot', Pages: '9', Price: '¥5'},
  });
  await editLater(id, {
    title: 'New',
    items: ['b'],
    values: {Author: 'Evans', Pages: '', Price: ''},
  });
  await removeField(phone, from, 'Price');
  await changeField(phone, from, 'Pages', {type: 'currency'});
  await upkeep(phone);
  await phone.store.moves.move([id], to);
  await editNote(phone, id, async note => {
    await note.setPinned(true);
    await note.setReminder({local_at: '2030-01-01T09:00', repeat: 'none'});
    expect((await history(id)).map(it => it.summary)).toEqual([
      'Same as now',
      '3 fields, title and 1 checklist item differ',
    ]);
    await restoreOldest(id);
    expect(note.title).toBe('Old');
  });
  expect(await storedNote(phone, id)).toMatchObject({
    title: 'Old',
    folder_id: to.id,
    pinned: true,
    reminders: [{repeat: 'none'}],
    checklists: [{lines: [{text: 'a'}]}],
  });
  expect(await storedValues(phone, id)).toEqual([
    'Pages: 9.00 GBP (retained)',
    'Price: 5 JPY (retained)',
    'author: Eliot',
  ]);
});

describe('attachments', () => {
  test('an image taken out comes back with a version, after the documents folder has moved', async () => {
    const id = await writeNote(phone, undefined, note =>
      attach(phone, note, 'cat.png', 'pixels'),
    );
    await editLater(id, {text: 'No picture'});
    expect((await storedNote(phone, id)).attachments).toEqual([]);
    await upkeep(phone);
    fs.renameSync(phone.home, (phone.home += '-updated'));
    await phone.launch();
    await restoreOldest(id);
    const note = await phone.store.notes.open(id);
    expect(await note.readPicture(imagesIn(note.body)[0])).toBe(
      `data:image/png;base64,${btoa('pixels')}`,
    );
    await note.openAttachment(note.attachments[0]);
    expect(phone.sent).toEqual([
      {name: 'cat.png', bytes: Buffer.from('pixels')},
    ]);
  });

  test('an image brought back by the editor’s own undo is stored again', async () => {
    const id = await writeNote(phone, undefined, note =>
      attach(phone, note, 'cat.png', 'pixels'),
    );
    await editNote(phone, id, async note => {
      const {body} = note;
      fill(note, {text: 'gone'});
      await note.save();
      await upkeep(phone);
      note.setWriting(body);
    });
    await upkeep(phone);
    expect(storedFiles(phone)).toEqual([
      (await storedNote(phone, id)).attachments[0].file_name,
    ]);
  });

  test('an image typed over can be brought back, even after leaving', async () => {
    const id = await writeNote(phone, undefined, note =>
      attach(phone, note, 'cat.png', 'pixels'),
    );
    await editNote(phone, id, {text: 'x'});
    await undo(phone);
    const {body, attachments} = await storedNote(phone, id);
    expect([imagesIn(body), plainText(body)]).toEqual([
      [attachments[0].file_name],
      '\nx',
    ]);
  });

  test('Remove photo takes one copy, and Undo puts it back in its list', async () => {
    const id = await writeNote(phone, undefined, note =>
      attach(phone, note, 'cat.png', 'pixels'),
    );
    const note = await phone.store.notes.open(id);
    const copy = () => ({
      type: 'image',
      attrs: {src: note.attachments[0].file_name},
    });
    const body = {
      type: 'doc',
      content: [
        copy(),
        {
          type: 'bulletList',
          content: [{type: 'listItem', content: [paragraph('a'), copy()]}],
        },
      ],
    };
    note.setWriting(body);
    note.removeImage(1);
    expect([imagesIn(note.body).length, note.body.content[0].type]).toEqual([
      1,
      'image',
    ]);
    await undo(phone);
    expect(note.body).toEqual(body);
  });

  test('a file goes only when nothing, not even an Undo, refers to it', async () => {
    const [first, second] = [
      await writeNote(phone, undefined, note =>
        attach(phone, note, 'a.pdf', 'same'),
      ),
      await writeNote(phone, undefined, note =>
        attach(phone, note, '../b.PDF', 'same'),
      ),
    ];
    const remove = () =>
      editNote(phone, second, note =>
        note.removeAttachment(note.attachments[0]),
      );
    await phone.store.trash.deleteNotes([first]);
    await phone.store.trash.empty();
    await remove();
    await phone.store.upkeep.sweep();
    await undo(phone);
    expect(storedFiles(phone)).toEqual([
      expect.stringMatching(/^[a-f\d]{64}\.pdf$/),
    ]);
    await remove();
    await phone.store.library.change(sql => sql`DELETE FROM versions`);
    await phone.store.upkeep.sweep();
    expect(storedFiles(phone)).toHaveLength(1);
    await phone.launch();
    await upkeep(phone);
    expect(storedFiles(phone)).toEqual([]);
  });

  test('a file over 25 MB is refused, and the others chosen with it are kept', async () => {
    phone.offer('film.mov', Buffer.alloc(26 * 1024 * 1024));
    phone.offer('song.wav', Buffer.alloc(25 * 1024 * 1024 + 1));
    const id = await writeNote(phone, undefined, note =>
      attach(phone, note, 'a.pdf', 'small'),
    );
    expect(lastToast(phone).detail).toBe(
      '“film.mov” is 26.0 MB. A file can be up to 25 MB.\n“song.wav” is 25.1 MB. A file can be up to 25 MB.',
    );
    expect((await storedNote(phone, id)).attachments).toMatchObject([
      {name: 'a.pdf'},
    ]);
  });

  test('when photos are refused, a file can be chosen instead', async () => {
    const id = await writeNote(phone, undefined, async note => {
      phone.picked = Object.assign(new Error('Denied'), {code: 'permission'});
      await note.attachPhotos({inWriting: true});
      expect(lastToast(phone).action.label).toBe('Choose a file');
      phone.picked = [];
      phone.offer('cat.png', 'pixels', 'image/png');
      await phone.store.toasts.runAction();
    });
    expect(imagesIn((await storedNote(phone, id)).body)).toEqual(
      storedFiles(phone),
    );
  });
});

test('“Choose a file”, tapped after reopening the note, keeps newer writing', async () => {
  const id = await writeNote(phone, undefined, {text: 'one'});
  phone.picked = Object.assign(new Error('Denied'), {code: 'permission'});
  await editNote(phone, id, note => note.attachPhotos({inWriting: true}));
  fill(await phone.store.notes.open(id), {text: 'one two'});
  phone.picked = [];
  phone.offer('cat.png', 'pixels', 'image/png');
  await phone.store.toasts.runAction();
  expect((await storedText(phone, id)).trim()).toBe('one two');
});
