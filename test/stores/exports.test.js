import fs from 'node:fs';
import Papa from 'papaparse';

import {parse} from 'yaml';
import {entriesOf} from '../support/archives';
import {markdownTokens} from '../support/markup';
import {launchedPhone} from '../support/phone';
import {
  attach,
  fill,
  folderCalled,
  lastToast,
  makeFolder,
  removeField,
  storedNote,
  upkeep,
  writeNote,
} from '../support/use';

const AWKWARD = [
  'a: b',
  'x #1',
  'no',
  '007',
  '1e3',
  '- a',
  '"q", \'r\'',
  '---',
  'null',
  '~',
  '=',
  '<<',
  '2027-01-01',
  '12:30',
  '🍮 é',
];

let phone;
beforeEach(async () => {
  phone = await launchedPhone();
});

const sentText = () => phone.sent.at(-1).bytes.toString();

async function exported(folder, change) {
  await phone.store.exports.note(
    await storedNote(phone, await writeNote(phone, folder, change)),
  );
  const [, header, body] =
    sentText().match(/^---\n([^]*?)\n---\n\n?([^]*)$/) ?? [];
  return {header, body};
}

test.each(AWKWARD)(
  'the header gives back %j under YAML 1.1 and 1.2',
  async text => {
    const folder = await makeFolder(phone, text, {[text]: 'text'});
    const {header} = await exported(folder, {
      title: text,
      values: {[text]: text},
    });
    for (const version of ['1.1', '1.2']) {
      expect(parse(header, {version})).toMatchObject({
        title: text,
        folder: text,
        [text]: text,
      });
    }
  },
);

test('the header holds every kind of value, and no field hides another key', async () => {
  const values = {
    Title: 'Dr',
    N: '-1.5',
    Price: '€12.5',
    On: '2027-01-31',
    Gift: 'No',
    Old: 'kept',
  };
  const folder = await makeFolder(phone, 'A', {
    Title: 'text',
    N: 'number',
    Price: 'currency',
    On: 'date',
    Gift: 'boolean',
    Old: 'text',
  });
  const {header} = await exported(folder, note => {
    fill(note, {title: 'Note', tags: 'a, b', values});
    return removeField(phone, folder, 'Old');
  });
  expect(parse(header)).toEqual({
    title: 'Note',
    'Title (2)': 'Dr',
    N: -1.5,
    Price: '12.50 EUR',
    On: '2027-01-31',
    Gift: false,
    retained: {Old: 'kept'},
    folder: 'A',
    tags: ['a', 'b'],
    created: '2027-01-08T12:00:00Z',
    updated: '2027-01-08T12:00:00Z',
  });
});

test('writing that looks like Markdown or HTML stays text', async () => {
  const lines = [
    '# not a heading',
    '*a* _b_ `c` [d](e)',
    '<script>x</script> &amp;',
    '1. one',
    '1) two',
    '> q',
    '    four spaces',
    '+ plus',
  ];
  const {body} = await exported(undefined, {text: lines.join('\n')});
  expect(body).not.toMatch(/(^|[^\\])</);
  const [, {children}] = markdownTokens(body);
  expect(children.map(it => it.content || it.type)).toEqual(
    lines.flatMap(line => ['hardbreak', line]).slice(1),
  );
});

test('formatting, checklists and attachments are all there, linked relatively', async () => {
  const text = (words, type, attrs) => ({
    type: 'text',
    text: words,
    marks: type && [{type, attrs}],
  });
  const item = words => ({
    type: 'listItem',
    content: [{type: 'paragraph', content: [text(words)]}],
  });
  await exported(undefined, async note => {
    fill(note, {title: 'Trip', items: ['Pack', 'socks']});
    note.setWriting({
      type: 'doc',
      content: [
        {type: 'heading', attrs: {level: 2}, content: [text('Plan')]},
        {
          type: 'paragraph',
          content: [
            text('a', 'bold'),
            text(' '),
            text('b', 'italic'),
            text(' '),
            text('c', 'link', {href: 'https://a.org'}),
          ],
        },
        {
          type: 'orderedList',
          attrs: {start: 1},
          content: [item('one'), item('two')],
        },
      ],
    });
    const socks = note.checklists[0].lines[1].id;
    note.shiftRow(socks, 'in');
    note.toggleRow(socks);
    await attach(phone, note, 'my map.png', 'pixels');
    await attach(phone, note, 'ticket (1).pdf', 'paper');
  });
  const entries = entriesOf(phone.sent[0].bytes);
  expect(Object.keys(entries).sort()).toEqual([
    'Trip.md',
    'attachments/my map.png',
    'attachments/ticket (1).pdf',
  ]);
  expect(
    Buffer.from(entries['Trip.md'])
      .toString()
      .split('---\n\n')[1]
      .split('\n\n'),
  ).toEqual([
    '## Plan',
    '**a** *b* [c](https://a.org)',
    '1. one\n2. two',
    '![my map.png](attachments/my%20map.png)',
    '- [x] Pack\n  - [x] socks',
    '## Attachments',
    '- [ticket (1).pdf](attachments/ticket%20%281%29.pdf)\n',
  ]);
});

test('N notes give N files, with names that are safe on Windows', async () => {
  const folder = await makeFolder(phone, '../Aux');
  const titles = [
    'Soup',
    'soup',
    'Soup (2)',
    'CON',
    'nul.txt',
    'a/b\\c:d*e?"<>|',
    '..',
    'dot.',
    '世'.repeat(400),
  ];
  for (const title of titles) {
    await writeNote(phone, folder, {title});
  }
  await phone.store.exports.everything();
  const paths = Object.keys(entriesOf(phone.sent[0].bytes));
  expect(new Set(paths.map(path => path.toLowerCase())).size).toBe(
    titles.length,
  );
  for (const [dir, name, ...deeper] of paths.map(path => path.split('/'))) {
    expect([dir, deeper]).toEqual(['_Aux', []]);
    expect(name).not.toMatch(/[\\:*?"<>|]|^(con|nul)\.|^\./i);
    expect(Buffer.byteLength(name)).toBeLessThan(256);
  }
});

test('CSV reads back exactly, and no text becomes a formula', async () => {
  const folder = await makeFolder(phone, 'A', {
    '=Shop': 'text',
    N: 'number',
    Price: 'currency',
    On: 'date',
    Old: 'text',
  });
  await writeNote(phone, folder, {
    title: 'Crème, "best"',
    tags: 'a, b',
    values: {
      '=Shop': '-2+3',
      N: '-5',
      Price: '-1,234.5',
      On: '2027-01-31',
      Old: 'x',
    },
  });
  await writeNote(phone, folder, {
    title: '@SUM(A1)',
    values: {N: '0.0000001', Price: '¥1200'},
  });
  await removeField(phone, folder, 'Old');
  await phone.store.exports.fields(folderCalled(phone, 'A'));
  expect([...phone.sent[0].bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Papa.parse(sentText(), {skipEmptyLines: true}).data).toEqual([
    [
      'Title',
      "'=Shop",
      'N',
      'Price',
      'Price currency',
      'On',
      'Retained fields',
      'Tags',
      'Updated',
    ],
    [
      "'@SUM(A1)",
      '',
      '0.0000001',
      '1200',
      'JPY',
      '',
      '',
      '',
      '2027-01-08T12:00:01Z',
    ],
    [
      'Crème, "best"',
      "'-2+3",
      '-5',
      '-1234.50',
      'GBP',
      '2027-01-31',
      'Old: x',
      'a, b',
      '2027-01-08T12:00:00Z',
    ],
  ]);
});

test('the staged files are swept soon after sharing', async () => {
  const scratch = `${phone.home}/cache/scratch`;
  await writeNote(phone, undefined, {text: 'Idea'});
  await upkeep(phone);
  await phone.store.exports.everything();
  expect([phone.sent.length, fs.existsSync(scratch)]).toEqual([1, true]);
  await jest.advanceTimersByTimeAsync(3000);
  expect(fs.existsSync(scratch)).toBe(false);
});

test('an empty library says so, and shares nothing', async () => {
  await phone.store.exports.everything();
  expect([lastToast(phone).detail, phone.sent]).toEqual([
    'There is nothing to export yet.',
    [],
  ]);
});

test('a tiny number and a lone sign are written as every YAML parser reads them', async () => {
  const folder = await makeFolder(phone, 'A', {Size: 'number', T: 'text'});
  expect(
    (await exported(folder, {values: {Size: '0.0000001', T: '='}})).header,
  ).toContain("Size: 0.0000001\nT: '='");
});

test('a missing picture is named, in the file and on screen', async () => {
  await writeNote(
    phone,
    undefined,
    note => note.setTitle('Trip') && attach(phone, note, 'map.png', 'pixels'),
  );
  fs.rmSync(`${phone.home}/documents/attachments`, {recursive: true});
  await phone.store.exports.everything();
  expect(lastToast(phone).detail).toBe(
    'Missing from this phone: “map.png in Trip”.',
  );
  expect(
    String(Buffer.from(entriesOf(phone.sent[0].bytes)['Inbox/Trip.md'])),
  ).toContain('(Missing file: map.png)');
});

test('Share as text gives the title, fields, writing and checklists', async () => {
  const folder = await makeFolder(phone, 'A', {Price: 'currency'});
  const id = await writeNote(phone, folder, {
    title: 'Lamp',
    values: {Price: '12.5'},
    text: 'a * b\n\nc',
    items: ['Bulb'],
  });
  await phone.store.exports.text({id});
  expect(phone.sent).toEqual([
    {text: 'Lamp\nPrice: £12.50\n\na * b\n\nc\n\n☐ Bulb'},
  ]);
});
