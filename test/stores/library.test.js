import {flow} from '../../src/stores/flow';
import FolderDraft from '../../src/stores/models/FolderDraft';
import {launchedPhone} from '../support/phone';
import {
  editNote,
  failCalls,
  fill,
  lastToast,
  makeFolder,
  openFolder,
  storedNote,
  trashItems,
  undo,
  writeNote,
} from '../support/use';

let phone, library, jobs, notes, id;
beforeEach(async () => {
  phone = await launchedPhone();
  ({library, jobs, notes} = phone.store);
  id = await writeNote(phone, undefined, {text: 'one'});
});

const nothing = () => {};

describe('locks', () => {
  const TAKERS = {
    'a job': work => jobs.run(null, work),
    'a pause': work => library.pauseChanges(work),
    'a change': work => library.change(work),
    'a read': work => library.read(work),
    'a save': () => notes.create().save(),
  };
  const nest = (outer, inner) =>
    TAKERS[outer](
      flow(function* () {
        yield new Promise(setImmediate);
        yield TAKERS[inner](nothing);
        return 'done';
      }),
    );

  test.each([
    ['a job', ['a job']],
    ['a pause', ['a job', 'a pause', 'a change', 'a save']],
    ['a change', Object.keys(TAKERS)],
    ['a read', Object.keys(TAKERS)],
  ])('inside %s, %j throw and the rest run', async (outer, refused) => {
    for (const inner of Object.keys(TAKERS)) {
      expect(await nest(outer, inner).catch(error => error.message)).toMatch(
        refused.includes(inner) ? /cannot be taken inside/ : /^done$/,
      );
    }
  });

  test('work from elsewhere waits its turn', async () => {
    const order = [];
    const pause = library.pauseChanges(() =>
      new Promise(setImmediate).then(() => order.push('pause')),
    );
    await Promise.all([pause, library.change(() => order.push('change'))]);
    expect(order).toEqual(['pause', 'change']);
  });
});

describe('a change', () => {
  test('saves open notes first, and refreshes them afterwards', async () => {
    const note = await notes.open(id);
    fill(note, {title: 'Typed'});
    await library.change(
      sql => sql`UPDATE notes SET title = title || ' first'`,
    );
    expect([note.title, note.status]).toEqual(['Typed first', 'saved']);
  });

  test('is refused only if it touches a note that cannot be saved', async () => {
    const other = await writeNote(phone, undefined, {text: 'Junk'});
    failCalls(phone, /INSERT INTO note_bodies/, 'database or disk is full');
    fill(await notes.open(id), {text: 'two'});
    expect(await phone.store.trash.deleteNotes([other])).toBe(true);
    expect(await phone.store.trash.deleteNotes([id])).toBe(false);
    expect(lastToast(phone).detail).toMatch(/not saved yet/);
    expect((await storedNote(phone, id)).deleted_at).toBeNull();
  });

  test('reschedules reminders when it affects one, and only then', async () => {
    await editNote(phone, id, note =>
      note.setReminder({local_at: '2030-01-01T09:00', repeat: 'none'}),
    );
    const asked = jest.spyOn(phone.scheduler, 'pending');
    await editNote(phone, id, {tags: 'a'});
    await new Promise(setImmediate);
    expect(asked).not.toHaveBeenCalled();
    await library.change(sql => sql`DELETE FROM notes`);
    await new Promise(setImmediate);
    expect(phone.scheduler.notifications.size).toBe(0);
  });

  test('takes notes that have left a folder out of its selection', async () => {
    const folder = await makeFolder(phone, 'B');
    const own = await writeNote(phone, folder, {text: 'Own'});
    await phone.store.moves.move([id], folder);
    const list = await openFolder(phone, folder);
    await list.selectAll();
    await undo(phone);
    await list.update();
    expect([...list.selection]).toEqual([own]);
  });
});

describe('Undo', () => {
  test('that fails stays on offer', async () => {
    await phone.store.trash.deleteNotes([id]);
    jest.advanceTimersByTime(9000);
    const fix = failCalls(phone, /COMMIT/);
    expect(await undo(phone)).toBe(false);
    fix();
    jest.advanceTimersByTime(9000);
    expect([await undo(phone), lastToast(phone)]).toEqual([true, undefined]);
    expect([await trashItems(phone), phone.store.undo.offers]).toEqual([
      [],
      [],
    ]);
  });

  test('tapped twice runs once', async () => {
    await editNote(phone, id, async note => {
      await note.setReminder({local_at: '2030-01-01T09:00', repeat: 'none'});
      await note.removeReminder(note.reminders[0]);
    });
    const [offer] = phone.store.undo.offers;
    await Promise.all([offer, offer].map(phone.store.undo.accept));
    expect((await storedNote(phone, id)).reminders).toHaveLength(1);
  });
});

test('a note opened while it is closing stays open', async () => {
  for (let delay = 0; delay < 150; delay += 3) {
    const note = await notes.open(id);
    fill(note, {text: `${delay}`});
    const closing = notes.close(note);
    for (let tick = 0; tick < delay; tick++) {
      await null;
    }
    const again = await notes.open(id);
    await closing;
    expect(notes.get(id)).toBe(again);
    await notes.close(again);
  }
  expect(notes.all).toEqual([]);
});

test('stores refuse a value of the wrong type, and have no general setter', () => {
  const draft = phone.store.spawn(FolderDraft);
  expect(() => draft.setName(7)).toThrow(/not assignable/);
  expect([draft.set, phone.store.settings.set]).toEqual([undefined, undefined]);
});
