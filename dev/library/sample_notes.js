// The sample library's notes. `days` is how long ago each was written.
const book = (days, title, values, tags, writing) => ({
  days,
  title,
  values,
  tags,
  writing,
});

export const INBOX = [
  {
    days: 0,
    writing:
      'Ask the framer whether oak or ash suits the hallway print.\nMeasure the wall first',
  },
  {
    days: 1,
    title: 'Birthday present ideas',
    tags: ['family'],
    writing:
      'Mum mentioned the botanical garden twice. A year’s membership, and the good secateurs.',
  },
  {
    days: 2,
    title: 'Boiler service',
    tags: ['home'],
    writing:
      'Due before the end of the month. The pressure drops to **0.8 bar** overnight, so ask about the valve.',
  },
  {
    days: 5,
    title: 'Weekend in the hills',
    tags: ['travel'],
    writing: 'The 08:12 train connects with the only bus.',
    items: ['x Book the inn', 'Waterproofs', 'Map and compass', 'Flask'],
  },
  {
    days: 9,
    writing: 'A story about a lighthouse keeper who is afraid of the dark',
  },
  {
    days: 16,
    title: 'Allotment',
    tags: ['home', 'garden'],
    writing: 'Broad beans in February, and move the rhubarb before it wakes.',
  },
  {
    days: 24,
    title: 'Words I like',
    writing: 'Petrichor, gloaming, smeuse, apricity.',
  },
];

export const BOOKS = [
  {
    ...book(
      6,
      'Middlemarch',
      ['George Eliot', 5, 'Finished', '2027-01-02', 'gutenberg.org/ebooks/145'],
      ['classic', 'book-club'],
      '# Why it stays with me\nNobody in it is a villain. Every bad choice is made for a reason I **recognise**.',
    ),
    pinned: true,
    list: 'For book club',
    items: [
      'x Mark three passages',
      'Reread the finale',
      'Bring the annotated copy',
    ],
  },
  book(
    0,
    'The Time Machine',
    ['H. G. Wells', 4, 'Reading'],
    ['sci-fi'],
    'Shorter and stranger than I remembered. The beach at the end of the world.',
  ),
  book(
    1,
    'Persuasion',
    ['Jane Austen', 5, 'Finished', '2026-11-20'],
    ['classic', 'reread'],
    'The letter, obviously. But also the walk to Winthrop.',
  ),
  book(
    4,
    'Walden',
    ['Henry David Thoreau', 3, 'Reading'],
    ['nature'],
    'Best a chapter at a time. The ice on the pond is worth the sermons.',
  ),
  book(
    11,
    'Frankenstein',
    ['Mary Shelley', 4, 'Finished', '2026-10-31'],
    ['gothic'],
    'The creature is by far the best talker in it.',
  ),
  book(
    20,
    'Kokoro',
    ['Natsume Sōseki', 4, 'Finished', '2026-12-19'],
    ['japan'],
    'Half of the book is one letter, and it earns it.',
  ),
  book(
    33,
    'Silas Marner',
    ['George Eliot', 4, 'Finished', '2026-09-14'],
    ['classic'],
  ),
  book(
    41,
    'The Moonstone',
    ['Wilkie Collins', '', 'To read'],
    ['book-club'],
    'Next for book club. Priya has a spare copy.',
  ),
  book(
    58,
    'North and South',
    ['Elizabeth Gaskell', 4, 'Finished', '2026-08-02'],
    ['classic'],
  ),
  book(75, 'Moby-Dick', ['Herman Melville', '', 'To read'], []),
  book(
    96,
    'My Ántonia',
    ['Willa Cather', 5, 'Finished', '2026-06-11'],
    ['reread'],
    'The plough against the sun.',
  ),
];

export const RECIPES = [
  {
    days: 3,
    title: 'Pancakes',
    values: [4, 25, 5],
    tags: ['weekend'],
    writing:
      'Rest the batter for half an hour. The first one is always the cook’s.',
    items: ['flour 200 g', 'milk 1 cup', '2 eggs'],
  },
  {
    days: 8,
    title: 'Focaccia',
    values: [6, 180, 4],
    tags: ['bread'],
    writing: 'Wetter than feels right. Dimple it just before it goes in.',
    items: ['flour 0.3 kg', 'olive oil 90 ml'],
  },
  {
    days: 13,
    title: 'Crème brûlée',
    values: [4, 60, 5],
    writing: 'Chill overnight, and torch just before serving.',
    items: [
      '500 ml double cream',
      '5 egg yolks',
      '75 g caster sugar',
      '1 vanilla pod',
    ],
  },
  {
    days: 19,
    title: 'Leek tart',
    values: [6, 70, 4],
    tags: ['vegetarian'],
    writing:
      'Soften the leeks slowly in butter, then fold in the crème fraîche off the heat so that it does not split.',
    items: ['3 large leeks', '40 g butter', '2 eggs', '200 g flour'],
  },
  {
    days: 27,
    title: 'Red lentil dal',
    values: [4, 35, 4],
    tags: ['vegetarian'],
    writing: 'Fry the spices separately and pour them over at the table.',
    items: [
      '250 g red lentils',
      '1 onion, chopped',
      '3 garlic cloves',
      '2 tsp cumin seeds',
      '1 can tomatoes',
    ],
  },
];

export const PURCHASES = [
  ['Desk lamp', '64', '2027-01-04', 'Lumen & Co', '2029-01-04'],
  ['Kettle', '39.90', '2026-12-29', 'Hearth', '2028-12-29'],
  ['Walking boots', '£120', '2026-12-12', 'Fell & Field'],
  ['Notebook', '12.50', '2026-12-02', 'Paper Mill'],
  ['Headphones', '179', '2026-11-27', 'Sound Room', '2028-11-27'],
  ['Bike lights', '28', '2026-11-09', 'Spokes'],
  ['Rain jacket', '£85', '2026-10-21', 'Fell & Field'],
  ['Ramekins', '45', '2026-10-03', 'La Crèmerie'],
  ['Bookshelf', '110', '2026-09-14', 'Joinery Yard'],
].map(([title, ...values], index) => ({days: 4 + index * 12, title, values}));

export const MEETINGS = [
  {
    days: 2,
    title: 'Kitchen quote',
    values: ['2027-01-06', 'Tomasz', 'Yes'],
    writing: 'He can start in March if we choose the worktop this month.',
    items: ['Send the measurements', 'Ask about the oak offcuts'],
  },
  {
    days: 22,
    title: 'Parents’ evening',
    values: ['2026-12-17', 'Ms Okafor', 'No'],
    tags: ['family'],
    writing: 'Reading is well ahead. Times tables need ten minutes a day.',
  },
  {
    days: 36,
    title: 'Allotment committee',
    values: ['2026-12-03', 'Priya', 'Yes'],
    tags: ['garden'],
    writing: 'The water goes back on in April. We agreed to share a skip.',
  },
];

export const RUNS = [
  ['Canal and back', '2027-01-07', 'Easy', 6.4],
  ['Park run', '2027-01-02', 'Race', 5],
  ['Reservoir loop', '2026-12-27', 'Long', 14.2],
  ['Hill repeats', '2026-12-22', 'Hills', 7.1],
  ['Round the common', '2026-12-18', 'Easy', 4.8],
].map(([title, ...values], index) => ({days: 1 + index * 5, title, values}));

/** Title, amount, days ago, category and shop. */
export const EXPENSES = [
  ['Coffee', '3.40', 0, 'Food', 'Laynes'],
  ['Groceries', '42.10', 2, 'Food', 'Co-op'],
  ['Lunch with Ana', '18.50', 4, 'Food', 'Laynes'],
  ['Bus pass', '54', 6, 'Travel', ''],
  ['Train to Leeds', '68', 17, 'Travel', ''],
  ['Paint', '36.50', 21, 'Home', 'Wickes'],
  ['Bakery', '8.20', 22, 'Food', ''],
  ['Big shop', '96.35', 32, 'Food', 'Co-op'],
  ['Stamps', '13.20', 33, '', ''],
];
