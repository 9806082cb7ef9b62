import {documentFromText, plainText} from '../../src/rules/writing/document';
import {launchedPhone} from '../support/phone';
import {
  editNote,
  elapse,
  failCalls,
  fill,
  folderCalled,
  labelsIn,
  lastToast,
  makeFolder,
  openFolder,
  storedNote,
  storedText,
  storedValues,
  trashItems,
  writeNote,
} from '../support/use';

let phone;
beforeEach(async () => {
  phone = await launchedPhone();
});

function startNote(text) {
  const note = phone.store.notes.create();
  const close = () => phone.store.notes.close(note);
  fill(note, {text});
  return [note, close];
}

const noteCount = () => phone.sqlite.query('SELECT id FROM notes').length;

describe('a quick note', () => {
  test('makes Inbox on first use, and is there after a relaunch', async () => {
    await writeNote(phone, undefined, {text: 'Idea'});
    await phone.launch();
    const inbox = folderCalled(phone, 'Inbox');
    expect(phone.store.settings.default_folder_id).toBe(inbox.id);
    expect(await labelsIn(phone, inbox)).toEqual(['Idea']);
  });

  test('reuses a folder called inbox in any case', async () => {
    const inbox = await makeFolder(phone, 'iNBOX');
    await writeNote(phone, undefined, {text: 'Idea'});
    expect(phone.store.folders.all).toHaveLength(1);
    expect(phone.store.settings.default_folder_id).toBe(inbox.id);
    expect(await labelsIn(phone, inbox)).toEqual(['Idea']);
  });

  test.each([[{}], [{text: ' \n\t ', title: ' '}], [{items: ['']}]])(
    'of %j is not kept, and makes no Inbox',
    async typed => {
      await writeNote(phone, undefined, typed);
      expect(noteCount()).toBe(0);
      expect(phone.store.folders.all).toEqual([]);
    },
  );

  test('is not kept once its text is erased again', async () => {
    const [note, close] = startNote('Oops');
    await note.save();
    fill(note, {text: ''});
    await close();
    expect(noteCount()).toBe(0);
  });

  test('goes to Trash instead, if much writing was erased', async () => {
    const [note, close] = startNote('A long thought. '.repeat(20));
    await note.save();
    fill(note, {text: ''});
    await close();
    expect(await trashItems(phone)).toHaveLength(1);
    expect(await phone.store.versions.list(note.id)).toHaveLength(1);
  });

  test('takes its values along when its folder is changed, for this note only', async () => {
    const books = await makeFolder(phone, 'Books', {
      Author: 'text',
      Pages: 'number',
    });
    const essays = await makeFolder(phone, 'Essays', {author: 'text'});
    await phone.store.settings.setDefaultFolder(books.id);
    const id = await writeNote(phone, undefined, async note => {
      fill(note, {values: {Author: 'Woolf', Pages: '90'}});
      await note.save();
      note.setFolder(essays);
    });
    expect(await storedValues(phone, id)).toEqual([
      'Pages: 90 (retained)',
      'author: Woolf',
    ]);
    expect((await storedNote(phone, id)).folder_id).toBe(essays.id);
    expect(phone.store.folders.default.id).toBe(books.id);
  });

  test('that came with text is saved on closing, and not before', async () => {
    const note = phone.store.notes.create(undefined, 'Shared');
    const close = () => phone.store.notes.close(note);
    await jest.advanceTimersByTimeAsync(2500);
    expect(noteCount()).toBe(0);
    await close();
    expect(await storedText(phone, note.id)).toBe('Shared');
  });
});

describe('a kill', () => {
  test('leaves no emptied new note behind, and keeps one that was written in again', async () => {
    for (const texts of [
      ['Oops', ''],
      ['Oops', '', 'Kept'],
    ]) {
      const [note] = startNote('');
      for (const text of texts) {
        fill(note, {text});
        await note.save();
      }
      await phone.launch();
    }
    expect(await labelsIn(phone, folderCalled(phone, 'Inbox'))).toEqual([
      'Kept',
    ]);
  });

  test('keeps a tag that was still being typed, beside one that differs by an accent', async () => {
    const [note] = startNote('a');
    note.addTags('año');
    ['a', 'an', 'ano'].forEach(note.typeTag);
    phone.setActive(false);
    await elapse(0);
    await phone.launch();
    expect((await storedNote(phone, note.id)).tags).toEqual(['año', 'ano']);
  });
});

describe('saving', () => {
  test('happens 800 ms after the last change', async () => {
    startNote('a');
    await jest.advanceTimersByTimeAsync(799);
    expect(noteCount()).toBe(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(noteCount()).toBe(1);
  });

  test('is never more than 2 s behind unbroken typing', async () => {
    const [note] = startNote('');
    for (let keys = 1; keys <= 100; keys++) {
      fill(note, {text: 'x'.repeat(keys)});
      await jest.advanceTimersByTimeAsync(100);
      const [{saved}] = phone.sqlite.query(
        "SELECT total(length(body ->> '$.content[0].content[0].text')) AS saved FROM note_bodies",
      );
      expect(keys - saved).toBeLessThanOrEqual(20);
    }
  });

  test('happens at once on going to the background', async () => {
    startNote('a');
    phone.setActive(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(noteCount()).toBe(1);
  });

  test('keeps a key typed while a save is under way', async () => {
    const [note, close] = startNote('one');
    phone.intercept = (name, [sql], call) => {
      if (sql === 'COMMIT' && plainText(note.body) === 'one') {
        fill(note, {text: 'one two'});
      }
      return call();
    };
    await note.save();
    await close();
    expect(await storedText(phone, note.id)).toBe('one two');
  });

  test('that fails keeps the text, says why, and tries again even after closing', async () => {
    const fix = failCalls(phone, /COMMIT/, 'database or disk is full');
    const [note, close] = startNote('Precious');
    await close();
    expect(note.failure.cause).toMatch(/not enough space/);
    expect(phone.store.notes.failing).toEqual([note]);
    expect(await phone.store.notes.edit(note.id, open => open)).toBe(note);
    fix();
    await jest.advanceTimersByTimeAsync(2000);
    expect(await storedText(phone, note.id)).toBe('Precious');
    expect(phone.store.notes.opened.size).toBe(0);
  });

  test.each([
    '👩‍👩‍👧 🍮',
    'שלום עולם',
    '</script><b>',
    "'; DROP TABLE notes; --",
    'a\0b',
    '  two\n\nlines  ',
  ])('gives back %j as typed', async text => {
    const id = await writeNote(phone, undefined, {text});
    await phone.launch();
    expect(await storedText(phone, id)).toBe(text);
  });

  test('refuses a title or writing past its limit, and keeps what was there', async () => {
    const [note] = startNote('kept');
    expect(note.setTitle('🍮'.repeat(500))).toBe(true);
    expect(note.setTitle('x'.repeat(501))).toBe(false);
    expect(lastToast(phone).message).toMatch(/500 characters/);
    expect(note.setWriting(documentFromText('x'.repeat(1000001)))).toBe(false);
    expect(lastToast(phone).message).toMatch(/1,000,000/);
    expect(plainText(note.body)).toBe('kept');
    expect(note.setWriting(documentFromText('x'.repeat(1000000)))).toBe(true);
  });
});

describe('a stored note', () => {
  test('stays when it is emptied', async () => {
    const id = await writeNote(phone, undefined, {text: 'Old'});
    await editNote(phone, id, {text: ''});
    expect(await labelsIn(phone, folderCalled(phone, 'Inbox'))).toEqual([
      'Untitled',
    ]);
  });

  test('is called by its title, else its first line, else its first item', async () => {
    const folder = await makeFolder(phone, 'A');
    await writeNote(phone, folder, {items: ['milk', 'eggs', 'tea']});
    await writeNote(phone, folder, {
      text: '\n First line\nand more',
      items: ['milk'],
    });
    await writeNote(phone, folder, {title: 'Title', text: 'Writing'});
    const {rows} = await openFolder(phone, folder);
    expect(rows.map(row => [row.label, row.excerpt])).toEqual([
      ['Title', 'Writing'],
      ['First line', 'and more'],
      ['milk', 'eggs, tea'],
    ]);
  });

  test('keeps its date when opened, pinned, moved or brought back, but not when ticked', async () => {
    const {moves, trash} = phone.store;
    const id = await writeNote(phone, undefined, {items: ['milk']});
    const date = async () => (await storedNote(phone, id)).updated_at;
    const written = await date();
    await editNote(phone, id, {});
    await editNote(phone, id, note => note.setPinned(true));
    await moves.move([id], await makeFolder(phone, 'B'));
    await trash.deleteNotes([id]);
    await trash.restore({id});
    expect(await date()).toBe(written);
    await editNote(phone, id, note =>
      note.toggleRow(note.checklists[0].lines[0].id),
    );
    expect(await date()).toBeGreaterThan(written);
  });

  test('takes tags as people type them, and suggests those of other notes', async () => {
    const id = await writeNote(phone, undefined, {
      tags: ' #Café, book  club,CAFÉ #sci-fi,,',
    });
    expect((await storedNote(phone, id)).tags).toEqual([
      'Café',
      'book club',
      'sci-fi',
    ]);
    const [note] = startNote('');
    expect(await note.tagSuggestions('#CAF', [])).toEqual(['Café']);
    expect(await note.tagSuggestions('', ['cafe'])).toEqual([
      'book club',
      'sci-fi',
    ]);
    await phone.store.trash.deleteNotes([id]);
    expect(await note.tagSuggestions('', [])).toEqual([]);
  });
});
