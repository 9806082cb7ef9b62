import {appendLines, tickLines} from '../../src/rules/checklists/editing';
import {newChecklist, newLine} from '../../src/rules/checklists/lines';
import {
  INGREDIENTS,
  ingredientsOf,
  linkSource,
} from '../../src/rules/checklists/sources';
import {DAY, MINUTE, toCalendarDate} from '../../src/rules/dates';
import {INBOX as INBOX_FOLDER, shapeField} from '../../src/rules/templates';
import {appendImages} from '../../src/rules/writing/images';
import {newId} from '../../src/utils/ids';
import attachHills from './picture';
import {
  checklistFrom,
  folderFrom,
  folderRecords,
  loadRecords,
  noteFrom,
  valuesFrom,
  versionFrom,
  writingFrom,
} from './records';
import {
  BOOKS,
  EXPENSES,
  INBOX,
  MEETINGS,
  PURCHASES,
  RECIPES,
  RUNS,
} from './sample_notes';

function shoppingList(called) {
  const linked = ['Pancakes', 'Focaccia'].map(called).reduce(
    (block, recipe) =>
      linkSource(block, {
        note_id: recipe.id,
        title: recipe.title,
        texts: ingredientsOf(recipe),
      }),
    newChecklist('Groceries'),
  );
  const ideas = called('Birthday present ideas');
  return appendLines(tickLines(linked, [linked.lines.at(-1).id], true), [
    ...checklistFrom('', [
      'flour 100 g',
      'eggs 6',
      'Chemist',
      ' plasters',
      ' x sun cream',
    ]).lines,
    newLine(ideas.title, {linked_note_id: ideas.id}),
  ]);
}

function historyOf(note, books) {
  const body = writingFrom(
    '# Why it stays with me\nNobody in it is a villain. The first two hundred pages are slow, and then I could not put it down.',
  );
  const rated = note.values.map(value =>
    value.name === 'Rating' ? {...value, data: 4} : value,
  );
  const started = {
    body: writingFrom('Started on the train.'),
    values: valuesFrom(books, ['George Eliot', '', 'Reading']),
    checklists: [],
  };
  return [
    versionFrom(note, note.updated_at - 20 * DAY, started, 'move'),
    versionFrom(note, note.updated_at - 95 * MINUTE, {body, values: rated}),
  ];
}

function expensesFolder() {
  const fields = [
    {name: 'Amount', type: 'currency'},
    {name: 'Date', type: 'date'},
    {name: 'Category', type: 'choice', options: ['Food', 'Travel', 'Home']},
    {name: 'Shop', type: 'text'},
  ].map(field => shapeField(field, 'GBP'));
  const [, date, category, shop] = fields;
  const view = {
    id: newId(),
    name: 'Food this month',
    sort_by: date.id,
    sort_descending: true,
    summary: {by: shop.id},
    filters: {
      [date.id]: {period: 'This month'},
      [category.id]: {any_of: ['Food']},
    },
  };
  return {
    ...folderFrom('blank', {name: 'Expenses', icon: 'wallet', color: 'blue'}),
    fields,
    saved_views: [view],
  };
}

export async function loadSampleLibrary(store, disk) {
  const now = store.now();
  const books = folderFrom('book');
  const recipes = folderFrom('recipe');
  const shopping = folderFrom('blank', {
    name: 'Shopping',
    icon: 'basket',
    color: 'green',
  });
  const expenses = expensesFolder();
  const shelves = new Map([
    [
      folderFrom('blank', INBOX_FOLDER),
      [
        ...INBOX,
        {
          days: 30,
          title: 'Paint colours',
          writing: 'Sage for the hall?',
          deleted_at: now,
        },
      ],
    ],
    [
      expenses,
      EXPENSES.map(([title, amount, days, category, shop]) => ({
        title,
        days,
        values: [amount, toCalendarDate(now - days * DAY), category, shop],
      })),
    ],
    [books, BOOKS],
    [
      recipes,
      [
        ...RECIPES,
        {days: 60, title: 'Soda bread', values: [8, 50, 2], deleted_at: now},
      ],
    ],
    [
      shopping,
      [
        {
          days: 7,
          title: 'Hardware shop',
          items: ['x Picture hooks', 'Wood glue', 'Sandpaper, fine'],
        },
      ],
    ],
    [folderFrom('purchase'), PURCHASES],
    [folderFrom('meeting'), MEETINGS],
    [folderFrom('log', {name: 'Running log'}), RUNS],
  ]);
  const notes = [...shelves].flatMap(([folder, described]) =>
    described.map(
      ({
        days,
        items,
        list = folder === recipes ? INGREDIENTS : '',
        ...details
      }) =>
        noteFrom(folder, now - days * DAY - 20 * MINUTE, {
          ...details,
          checklists: items ? [checklistFrom(list, items)] : [],
        }),
    ),
  );
  const called = title => notes.find(note => note.title === title);
  const remind = (title, days, repeat) =>
    called(title).reminders.push({
      id: newId(),
      local_at: `${toCalendarDate(now + days * DAY)}T09:00`,
      repeat,
    });

  notes.push(
    noteFrom(shopping, now - 10 * MINUTE, {
      title: 'Saturday shop',
      writing: 'Market first, it closes at one.',
      checklists: [shoppingList(called)],
    }),
  );
  remind('Boiler service', 1, 'none');
  remind('Persuasion', 5, 'monthly');
  const photo = await attachHills(store.services.files, disk);
  const weekend = called('Weekend in the hills');
  Object.assign(weekend, {
    attachments: [photo],
    body: appendImages(weekend.body, [photo.file_name]),
  });

  await loadRecords(store, take =>
    take([
      ...folderRecords([...shelves.keys()], now),
      ...notes.map(note => ['note', note]),
      ...historyOf(called('Middlemarch'), books).map(version => [
        'version',
        version,
      ]),
    ]),
  );
}
