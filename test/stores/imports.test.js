import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';
import Papa from 'papaparse';
import {toCalendarDate} from '../../src/rules/dates';
import {questionsAbout} from '../../src/rules/import/questions';
import {noteToMarkdown} from '../../src/rules/markdown/note';
import {plainText} from '../../src/rules/writing/document';
import {launchedPhone} from '../support/phone';
import {
  attach,
  editNote,
  everything,
  fill,
  folderCalled,
  importFiles,
  lastToast,
  listedBackups,
  makeFolder,
  rowsOf,
  savedCopy,
  storedNote,
  storedValues,
  undo,
  writeNote,
  yes,
} from '../support/use';

let phone;
beforeEach(async () => {
  phone = await launchedPhone();
});

const zipOf = files =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, it]) => [
        name,
        typeof it === 'string' ? strToU8(it) : it,
      ]),
    ),
  );
const notesOn = async (one = phone) =>
  (await everything(one))
    .filter(([kind]) => kind === 'note')
    .map(([, note]) => note);
const table = async (one = phone) =>
  (
    await Promise.all(
      (await notesOn(one)).map(async note =>
        [note.title, ...(await storedValues(one, note.id))].join(' | '),
      ),
    )
  ).sort();
const leftOut = () => phone.store.imports.result.left_out.map(it => it.name);

const ROWS = [
  ['Café crème, très léger', [2026, 4, 3], '-1234.5', '007', 'Food'],
  ['Détour par le "marché" couvert', [2026, 12, 25], '1000', '120', 'Food'],
  ['Dîner à côté de la gare', [2025, 1, 2], '0.25', '031', 'Food'],
];
const MONTHS = {1: 'Jan', 4: 'Apr', 12: 'Dec'};

test('however a CSV is saved, it gives the same notes', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.constantFrom(
        text => text,
        text => `\ufeff${text}`,
        text => Buffer.from(`\ufeff${text}`, 'utf16le'),
        text => Buffer.from(text, 'latin1'),
      ),
      fc.constantFrom(
        ([y, m, d]) => `${y}/${m}/${d}`,
        ([y, m, d]) => `${d}.${m}.${y}`,
        ([y, m, d]) => `${m}/${d}/${y - 2000}`,
        ([y, m, d]) => `${d}-${MONTHS[m].toUpperCase()}-${y}`,
        ([y, m, d]) => `${MONTHS[m]} ${d}, ${y}`,
      ),
      fc.constantFrom('en', 'de', 'fr'),
      fc.constantFrom([], [['Statement'], []], [['Statement', '', '', '', '']]),
      fc.constantFrom('a.csv', 'a.txt', 'a'),
      async (delimiter, newline, encode, date, locale, above, name) => {
        phone = await launchedPhone();
        const rows = ROWS.map(([title, day, amount, code, kind], at) => [
          title,
          date(day),
          Number(amount).toLocaleString(locale).replace(/\s/, '\u00a0'),
          code,
          at ? kind.toUpperCase() : kind,
        ]);
        await importFiles(phone, {
          [name]: encode(
            Papa.unparse(
              [
                ...above,
                ['Name', 'On', 'Amount (EUR)', 'Ref', 'Kind'],
                ...rows,
                [],
              ],
              {delimiter, newline},
            ),
          ),
        });
        expect(await table()).toEqual([
          'Café crème, très léger | Amount (EUR): -1234.50 EUR | Kind: Food | On: 2026-04-03 | Ref: 007',
          'Détour par le "marché" couvert | Amount (EUR): 1000.00 EUR | Kind: Food | On: 2026-12-25 | Ref: 120',
          'Dîner à côté de la gare | Amount (EUR): 0.25 EUR | Kind: Food | On: 2025-01-02 | Ref: 031',
        ]);
      },
    ),
    {numRuns: 30},
  ));

test('what the file cannot settle is asked, and what does not fit is retained', async () => {
  const {imports} = phone.store;
  phone.offer(
    'a.csv',
    'Title,Read,Pages,Paid,Currency\nA,03/04/2026,"1,250",5,jpy\nB,05/06/2026,,2.5,GBP\nC,Pending,,,',
  );
  await imports.read(await imports.pick());
  expect(
    questionsAbout(imports.groups[0].columns).map(it => it.question),
  ).toEqual(['Which day is 03/04/2026?']);
  imports.answer(0, 'order', 'month');
  await imports.run();
  expect(await table()).toEqual([
    'A | Pages: 1250 | Paid: 5 JPY | Read: 2026-03-04',
    'B | Paid: 2.50 GBP | Read: 2026-05-06',
    'C | Read: Pending (retained)',
  ]);
});

test('equal rows are kept, a second time skips them, and Undo leaves no trace', async () => {
  const folder = await makeFolder(phone, 'Mine', {Pages: 'text'});
  const before = await everything(phone);
  const files = {'a.csv': 'Title,Pages,Year\nEmma,3,1815\nEmma,3,1815'};
  await importFiles(phone, files, {folder});
  expect(lastToast(phone).message).toBe('Imported 2 notes');
  expect(await listedBackups(phone)).toMatchObject([{kind: 'safety'}]);
  await importFiles(phone, files);
  expect(await table()).toHaveLength(2);
  await undo(phone);
  await undo(phone);
  expect(await everything(phone)).toEqual(before);
});

test('the first edit leaves the original in History, and Undo then keeps the note in Trash', async () => {
  await importFiles(phone, {'Idea.txt': 'one'});
  const [{id}] = await notesOn();
  await editNote(phone, id, {text: 'two'});
  expect(await phone.store.versions.list(id)).toHaveLength(1);
  await undo(phone);
  expect(await notesOn()).toMatchObject([{deleted_at: expect.any(Number)}]);
});

test('the time of day in a date column is retained', async () => {
  await importFiles(phone, {
    'a.csv': 'Title,Due\nA,2027-01-05 14:30\nB,2027-01-06 00:00:00',
  });
  expect(await table()).toEqual([
    'A | Due time: 14:30 (retained) | Due: 2027-01-05',
    'B | Due: 2027-01-06',
  ]);
});

test('Cancel adds nothing', async () => {
  phone.intercept = (name, args, call) =>
    (/INTO notes/.test(args[0]) && phone.store.jobs.cancel()) || call();
  expect(await importFiles(phone, {'a.csv': 'Title\nEmma'})).toBe(false);
  expect([lastToast(phone).message, phone.store.folders.all]).toEqual([
    'Nothing was imported',
    [],
  ]);
});

test.each([
  ['a.xlsx', zipOf({'xl/workbook.xml': ''}), /save it as CSV/],
  ['a.csv', 'Title,N\n"Emma,3\nDune,4', /row 2 is never closed/],
  ['a.csv', 'a,'.repeat(600), /500 columns/],
  ['a.csv', '', /no notes/],
  ['a.md', `${'<div>'.repeat(600)}x`, /500 deep/],
])('%s that cannot be imported says why', async (name, content, cause) => {
  expect(await importFiles(phone, {[name]: content})).toBe(false);
  expect(lastToast(phone).detail).toMatch(cause);
});

test('a backup is offered for restore', async () => {
  await writeNote(phone, undefined, {title: 'Old'});
  const backup = await savedCopy(phone);
  phone = await launchedPhone();
  await importFiles(phone, {'x.bin': backup}, {confirmRestore: yes});
  expect(await table()).toEqual(['Old']);
});

test('a vault keeps its words, takes only its own files, and survives an odd one', async () => {
  await importFiles(phone, {
    'v.bear2bk': zipOf({
      'v/Films/Alien.md':
        '---\ndirector: ["[[Ridley Scott]]"]\nlast: {{date}}\ntags: [sf]\ncreated: 2023-09-12\n---\nList<String> #classic\n\n![[a b.png]] ![x](https://a.org/x.png) [key](../../../etc/passwd.txt)\n\n<script>run()</script>\n\n## To do\n- [x] see\n    - [ ] again',
      'v/Files/a b.png': 'pixels',
      'v/odd.json': '{',
      'v/.obsidian/app.json': '{}',
    }),
  });
  phone.expectErrors(/SyntaxError/);
  const [note] = await notesOn();
  expect(await table()).toEqual([
    'Alien | director: Ridley Scott | last: {{date}}',
  ]);
  expect(note).toMatchObject({
    tags: ['classic', 'sf'],
    attachments: [{name: 'a b.png', inline: true}],
    checklists: [{title: 'To do'}],
    folder_id: folderCalled(phone, 'Films').id,
  });
  expect([
    toCalendarDate(note.created_at),
    ...rowsOf(note.checklists[0]),
  ]).toEqual(['2023-09-12', 'see', ' again']);
  expect(plainText(note.body)).toMatch(
    /^List<String> #classic\n[^]*x key\n<script>run\(\)<\/script>$/,
  );
  expect(leftOut()).toEqual(['odd.json', 'passwd.txt']);
});

test('Bear’s bundles keep their titles, tags, dates, pins and Trash', async () => {
  const info = details =>
    JSON.stringify({
      'net.shinyfrog.bear': {
        creationDate: '2021-03-04T10:00:00Z',
        modificationDate: '2022-05-06T10:00:00Z',
        ...details,
      },
    });
  await importFiles(phone, {
    'b.bear2bk': zipOf({
      'Packing.textbundle/text.md':
        '# Packing\n#tax 2024# #plan b# #week 12# #learn C#\n#gate code 1234#\n\n    #include <a.h>\n\n<pre>\n#define\n</pre>\n\n<br>\n#spain\n\n- [ ] #soon',
      'Packing.textbundle/info.json': info({pinned: 1}),
      'Packing 2.textbundle/text.md': '# Packing\nOld',
      'Packing 2.textbundle/info.json': info({trashed: 1}),
      'Plain.textbundle/text.md': '# Summary\nNo details',
      'Torn.textbundle/text.md': 'Still here',
      'Torn.textbundle/info.json': '{',
    }),
  });
  phone.expectErrors(/SyntaxError/);
  const dates = {
    created_at: Date.UTC(2021, 2, 4, 10),
    updated_at: Date.UTC(2022, 4, 6, 10),
  };
  const notes = (await notesOn()).sort(
    (a, b) => a.title.localeCompare(b.title) || b.pinned - a.pinned,
  );
  expect(notes).toMatchObject([
    {
      title: 'Packing',
      ...dates,
      pinned: true,
      deleted_at: null,
      tags: ['tax 2024', 'plan b', 'week 12', 'learn', 'gate', 'spain', 'soon'],
    },
    {title: 'Packing', ...dates, deleted_at: expect.any(Number)},
    {title: 'Plain', pinned: false, deleted_at: null},
    {title: 'Torn', pinned: false, deleted_at: null},
  ]);
  expect(leftOut()).toEqual(['Torn.textbundle/info.json']);
});

test('a table or text file that a note links to is attached, and any other is imported', async () => {
  await importFiles(phone, {
    'b.zip': zipOf({
      'Budget/costs.csv': 'Title\nRent',
      'Budget/log.txt': 'Paid',
      'Budget.md':
        '[costs](Budget/costs.csv) ![[log.txt]] [dead](../Desktop/Loose.txt)',
      'Big.md': `[a](rows.csv)\n\n${'- [ ] a\n'.repeat(1001)}`,
      'rows.csv': 'Title\nRow',
      'Loose.txt': 'Not linked',
    }),
  });
  expect(await table()).toEqual(['Budget', 'Loose', 'Row']);
  expect(
    (await notesOn()).flatMap(it => it.attachments).map(it => it.name),
  ).toEqual(['costs.csv', 'log.txt']);
});

test('Joplin’s times are local, its positions retained, and its notebooks of one name told apart', async () => {
  global.setTimeZone('Europe/London');
  await importFiles(phone, {
    'j.zip': zipOf({
      'Home/Archive/Bins.md':
        '---\ntitle: Bins\nlatitude: 51.50735090\nlongitude: -0.12775830\naltitude: 0.0000\ndue: 2027-07-01 23:30:00Z\n---\nGreen',
      'Work/Archive/Tax.md':
        '---\ntitle: Tax\ndue: 2027-07-01 00:00:00Z\n---\nFile',
    }),
  });
  expect(await table()).toEqual([
    'Bins | altitude: 0.0000 (retained) | due time: 00:30 (retained) | due: 2027-07-02 | latitude: 51.50735090 (retained) | longitude: -0.12775830 (retained)',
    'Tax | due: 2027-07-01',
  ]);
  expect(phone.store.folders.all.map(it => it.name)).toEqual([
    'Archive (Home)',
    'Archive (Work)',
  ]);
});

test('a position stays a field unless Joplin wrote it', async () => {
  const position = {latitude: '46', longitude: '8', altitude: '2100'};
  const folder = await makeFolder(phone, 'Huts', {
    latitude: 'number',
    longitude: 'number',
    altitude: 'number',
  });
  const id = await writeNote(phone, folder, {title: 'Hut', values: position});
  const exported = noteToMarkdown(
    await storedNote(phone, id),
    folder,
    new Map(),
  );
  phone = await launchedPhone();
  await importFiles(phone, {
    'Hut.md': exported,
    'Peak.md': '---\naltitude: 3000\n---\nCold',
  });
  expect(await table()).toEqual([
    'Hut | altitude: 2100 | latitude: 46 | longitude: 8',
    'Peak | altitude: 3000',
  ]);
});

test('a Notion database is one folder, with one note to a row', async () => {
  const id = 'a'.repeat(32);
  await importFiles(phone, {
    'n.zip': zipOf({
      'Part-1.zip': zipOf({
        [`Log ${id}.csv`]: 'Day\n@May 1',
        [`Log ${id}_all.csv`]: 'Day,Ran\n@May 1,Yes',
        [`Log ${id}/@Today ${id}.md`]: '# @Today\n\nRan: Yes\n\nWindy',
        'index.html': '',
      }),
    }),
  });
  expect([
    await table(),
    plainText((await notesOn())[0].body),
    leftOut(),
  ]).toEqual([['@May 1 | Ran: true'], 'Windy', []]);
  expect(folderCalled(phone, 'Log').note_count).toBe(1);
});

test('Keep’s trashed notes go to Trash uncounted, and a missing file is named', async () => {
  const note = details =>
    JSON.stringify({userEditedTimestampUsec: 1690866186278000, ...details});
  await importFiles(phone, {
    't.zip': zipOf({
      'Takeout/Notizen/a.json': note({
        title: 'A\nB',
        isPinned: true,
        labels: [{name: 'two words'}],
        listContent: [{text: 'jam', isChecked: true}],
        attachments: [{filePath: 'gone.3gp'}],
      }),
      'Takeout/Notizen/b.json': note({textContent: 'bin', isTrashed: true}),
      'Takeout/Notizen/a.html': '',
      'Takeout/Notizen/Labels.txt': 'two words',
    }),
  });
  expect([phone.store.imports.result.message, leftOut()]).toEqual([
    'Imported 1 note',
    ['gone.3gp'],
  ]);
  expect(await notesOn()).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        title: 'A B',
        pinned: true,
        tags: ['two words'],
        updated_at: 1690866186278,
      }),
      expect.objectContaining({deleted_at: expect.any(Number)}),
    ]),
  );
});

test('ENEX gives both styles of checklist, a large file and a reminder, and expands no entity', async () => {
  const scan = Buffer.alloc(1e6, 'scan');
  await importFiles(phone, {
    notebook: `<?xml version="1.0"?><!DOCTYPE en-export [<!ENTITY x "expanded">]><en-export><note><title>é &x;</title>
      <content><![CDATA[<en-note><div><en-todo checked="true"/>old</div><ul style="--en-todo:true"><li style="--en-checked:false"><div>new</div></li></ul></en-note>]]></content>
      <note-attributes><reminder-time>20270301T070000Z</reminder-time></note-attributes>
      <resource><data>${scan.toString('base64').replace(/.{76}/g, '$&\n')}</data><mime>application/pdf</mime></resource></note></en-export>`,
  });
  const [note] = await notesOn();
  expect(note).toMatchObject({
    title: 'é &x;',
    reminders: [{repeat: 'none'}],
    attachments: [{bytes: scan.length}],
  });
  expect(rowsOf(note.checklists[0])).toEqual(['x old', 'new']);
});

const words = fc
  .array(
    fc.constantFrom(
      'a',
      'é',
      '*b*',
      '# c',
      '=1+1',
      'no',
      '"q"',
      'x, y',
      ': z',
      '[ ] t',
      '<b>',
      '😀',
    ),
    {minLength: 1, maxLength: 3},
  )
  .map(it => it.join(' '));
const anyNote = fc.record({
  title: words,
  text: fc
    .array(fc.oneof(words, fc.constant('')), {maxLength: 4})
    .map(lines => `start\n${lines.join('\n')}\nend`),
  items: fc.array(words, {minLength: 1, maxLength: 2}),
  tags: fc.constantFrom('one', 'two words, 3'),
  values: fc.record({
    Shop: words.map(it => `${it}!`),
    Size: fc.integer().map(it => String(it / 1000)),
    Price: fc.constantFrom('12.50', '1200 JPY', '-1.234 KWD'),
    On: fc.constantFrom('2026-04-03', ''),
    Rating: fc.constantFrom('1', '5'),
    Gift: fc.constantFrom('Yes', 'No'),
    Site: fc.constant('example.org/a?b=1'),
  }),
});

test('export then import gives the same notes from Markdown, and the same values from CSV', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyNote, {minLength: 1, maxLength: 4}),
      async notes => {
        phone = await launchedPhone();
        const folder = await makeFolder(phone, 'Things: 1', {
          Shop: 'text',
          Size: 'number',
          Price: 'currency',
          On: 'date',
          Rating: 'rating',
          Gift: 'boolean',
          Site: 'link',
        });
        for (const details of notes) {
          await writeNote(
            phone,
            folder,
            note =>
              fill(note, details) ?? attach(phone, note, 'a (1).csv', 'x,y'),
          );
        }
        await phone.store.exports.everything();
        await phone.store.exports.fields(folderCalled(phone, folder.name));
        const [markdown, csv] = [
          await launchedPhone(),
          await launchedPhone({locale: 'de-DE'}),
        ];
        await importFiles(markdown, {'all.zip': phone.sent[0].bytes});
        await importFiles(csv, {'all.csv': phone.sent[1].bytes});
        expect([await table(markdown), await table(csv)]).toEqual([
          await table(),
          await table(),
        ]);
        const contents = async one =>
          (await notesOn(one))
            .map(it =>
              JSON.stringify([
                it.body,
                it.tags,
                it.checklists.map(rowsOf),
                it.attachments.map(file => file.name),
                it.updated_at,
              ]),
            )
            .sort();
        expect(await contents(markdown)).toEqual(await contents(phone));
        expect(folderCalled(markdown, folder.name).note_count).toBe(
          notes.length,
        );
      },
    ),
    {numRuns: 12},
  ));

test.each([
  [
    'a.md',
    'It’s a plain line of English, with nothing else that is odd in the whole of it.',
    'a',
    /^It’s/,
  ],
  ['a.md', 'Note[^1]\n\n[^1]: Grandma', 'a', /Grandma/],
  [
    'a.tsv',
    'Title\tN\n"Weird Al" Yankovic\t1',
    '"Weird Al" Yankovic | N: 1',
    /^$/,
  ],
  [
    'a.csv',
    'Title,Date,N\nA,46115,1.2345E+03\nTotal,,1234.5',
    'A | Date: 2026-04-03 | N: 1234.5',
    /^$/,
  ],
  ['a.csv', 'Title;N\nWeb 2.0;1.000', 'Web 2.0 | N: 1000', /^$/],
  ['a.csv', 'Title,Paid,Currency\nA,$12.00,CAD', 'A | Paid: 12.00 CAD', /^$/],
  [
    'a.csv',
    'Date;Libellé;Payé\n3 février 2026;Café;VRAI',
    'Café | Date: 2026-02-03 | Payé: true',
    /^$/,
  ],
  [
    'a.csv',
    'Title,Review\nA,<div>Very <strong>good</strong></div>',
    'A',
    /^Very good$/,
  ],
])('%s holding %j is read right', async (name, content, row, writing) => {
  await importFiles(phone, {[name]: content});
  expect(await table()).toEqual([row]);
  expect(plainText((await notesOn())[0].body)).toMatch(writing);
});
