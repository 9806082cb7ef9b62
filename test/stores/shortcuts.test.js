import {plainText} from '../../src/rules/writing/document';
import {EXAMPLE_VALUES, nativeLinks} from '../native/native_links';
import {launchedPhone} from '../support/phone';
import {
  editNote,
  everything,
  failCalls,
  fill,
  folderCalled,
  labelsIn,
  lastToast,
  makeFolder,
  storedNote,
  storedText,
  writeNote,
} from '../support/use';

const FIVE = [
  'create-note?text=a',
  'append?note=Dune&text=a',
  'open-folder?name=Books',
  'open-note?note=Dune',
  'create-folder?name=New',
];

let phone, books, dune, ui;
beforeEach(async () => {
  phone = await launchedPhone();
  books = await makeFolder(phone, 'Books');
  dune = await writeNote(phone, books, {title: 'Dune', text: 'Sand'});
  ui = {
    confirm: jest.fn(async () => true),
    choose: jest.fn(async ({options}) => options.at(-1).value),
    pickNote: jest.fn(async () => ({id: dune, label: 'Dune'})),
    showFolder: jest.fn(),
    showNote: jest.fn(),
    showQuickNote: jest.fn(),
  };
});

const send = (link, trusted = false) =>
  phone.store.shortcuts.receive(
    {url: link.includes('://') ? link : `sheaf://${link}`, trusted},
    ui,
  );

async function expectNoChange(work) {
  const before = await everything(phone);
  await work();
  expect(await everything(phone)).toEqual(before);
}

test('create-note shows what it will do, and text arrives whole', async () => {
  const {text, title} = EXAMPLE_VALUES;
  await send(
    `create-note?${new URLSearchParams({folder: ' BÓOKS', title, text})}`,
  );
  expect(ui.confirm).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Create a note in Books?',
      quote: `${title}\n${text}`,
    }),
  );
  const [[id]] = ui.showNote.mock.calls;
  expect(await storedNote(phone, id)).toMatchObject({
    title,
    folder_id: books.id,
  });
  expect(await storedText(phone, id)).toBe(text);
});

test('the others open and create by name', async () => {
  await send('open-folder?name=books');
  await send('SHEAF://open-note/?note=d%C3%BAne');
  expect(ui.confirm).not.toHaveBeenCalled();
  await send('create-folder?name=100% wool #1');
  expect(ui.showNote.mock.calls).toEqual([[dune]]);
  expect(ui.showFolder.mock.calls).toEqual([
    [books.id],
    [folderCalled(phone, '100% wool #1').id],
  ]);
});

test('several matches ask which', async () => {
  await writeNote(phone, undefined, {title: 'dune'});
  await send('append?note=Dune&text=Worms');
  expect(ui.choose.mock.calls[0][0].options.map(it => it.detail)).toEqual([
    'Inbox · Today',
    'Books · Today · Sand',
  ]);
  expect(await storedText(phone, dune)).toBe('Sand\nWorms');
});

test.each(FIVE)('%s changes nothing when declined', link => {
  ui.confirm = async () => false;
  return expectNoChange(() => send(link));
});

test.each(FIVE)(
  '%s is refused with voice off, however it arrives',
  async link => {
    await phone.store.settings.setVoiceEnabled(false);
    await expectNoChange(() => send(link).then(() => send(link, true)));
    expect([lastToast(phone).message, phone.voice_mirror]).toEqual([
      "This app's voice access is turned off",
      false,
    ]);
    expect(Object.values(ui).flatMap(fn => fn.mock.calls)).toEqual([]);
  },
);

test('quick-note works with voice off, and saves nothing by itself', async () => {
  await phone.store.settings.setVoiceEnabled(false);
  await expectNoChange(() => send('quick-note?text=Shared'));
  expect(plainText(ui.showQuickNote.mock.calls[0][0].body)).toBe('Shared');
});

test.each([
  ['remind?text=milk', /does not know this link/],
  ['https://example.com/append', /does not know this link/],
  ['constructor', /does not know this link/],
  ['append?note=Dune', /missing its “text”/],
  ['append?note=Dune&text=salt & pepper', /extra part.*%26/],
  ['append?note=Dune&text=caf%E9', /UTF-8/],
  ['append?note=Emma&text=a', /no note called “Emma”/],
  ['create-note?folder=Films&text=a', /no folder called “Films”/],
  ['create-folder?name=BOOKS', /already exists/],
  [`create-note?title=${'x'.repeat(501)}`, /500/],
  [`create-note?text=${'x'.repeat(100001)}`, /100,000/],
])('bad link %# names its cause and changes nothing', async (link, cause) => {
  await expectNoChange(() => send(link));
  expect(lastToast(phone).message).toMatch(cause);
});

test('dictated words go to Quick note when the name was misheard', async () => {
  await send('append?note=June&text=Spoken', true);
  expect(lastToast(phone).message).toMatch(/no note called “June”/);
  expect(plainText(ui.showQuickNote.mock.calls[0][0].body)).toBe('Spoken');
});

test('an append to the open note survives its autosave', async () => {
  await editNote(phone, dune, async note => {
    fill(note, {text: 'Unsaved'});
    await send('append?note=Dune&text=Spoken', true);
    fill(note, {title: 'Dune II'});
  });
  expect(await storedText(phone, dune)).toBe('Unsaved\nSpoken');
  expect(ui.confirm).not.toHaveBeenCalled();
});

test('an action delivered again, even after a relaunch, happens once', async () => {
  const both = () =>
    [
      'append?note=Dune&text=Once&id=1',
      'create-note?folder=Books&text=New&id=2',
    ].map(link => send(link, true));
  await Promise.all([...both(), ...both()]);
  await phone.launch();
  await Promise.all(both());
  expect(await storedText(phone, dune)).toBe('Sand\nOnce');
  expect((await labelsIn(phone, books)).sort()).toEqual(['Dune', 'New']);
});

test('a queued action is not called done until it is stored', async () => {
  const fix = failCalls(phone, /COMMIT/);
  const done = jest.fn();
  send('append?note=Dune&text=Late&id=1', true).then(done);
  await jest.advanceTimersByTimeAsync(100);
  expect(done).not.toHaveBeenCalled();
  fix();
  await jest.advanceTimersByTimeAsync(2000);
  expect([done.mock.calls.length, await storedText(phone, dune)]).toEqual([
    1,
    'Sand\nLate',
  ]);
});

test.each(nativeLinks())(
  'the router accepts the native link %s',
  async link => {
    await send(
      link.replace('create-folder?name=Books', 'create-folder?name=Films'),
    );
    expect(lastToast(phone)).toBeUndefined();
    expect(
      [ui.showFolder, ui.showNote, ui.showQuickNote].flatMap(
        fn => fn.mock.calls,
      ),
    ).toHaveLength(1);
  },
);
