export const words = text => new Set(text.trim().split(/\s+/));
const phrases = text => new Set(text.trim().split(/,\s+/));

export const NUMBER_WORDS = new Map(
  Object.entries({
    one: 1,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    eleven: 11,
    twelve: 12,
    fifteen: 15,
    twenty: 20,
    half: 0.5,
    quarter: 0.25,
    'three-quarters': 0.75,
    'half-dozen': 6,
  }),
);

export const ARTICLES = words('a an');
export const OF = words('of');
export const TIMES = words('x × *');
export const PLUS = words('plus and + &');
export const DASHES = words('- – — ‑');
export const RANGE_MARKS = new Set([...DASHES, 'to', 'or']);
export const SEPARATORS = new Set([...DASHES, ...words(', ; : = .')]);
export const ROUGHLY = words('about approx approximately around roughly ~');
export const SOME = words('few several some couple');

export const SIZES = words(`
  large larger lg lge big huge jumbo extra-large xl large-sized medium med md
  medium-size medium-sized medium-large medium-small small smaller smallish sm
  small-sized tiny good-size good-sized bite-size bite-sized thumb-size
  thumb-sized thick-cut thin-cut
`);

// How full a measure is. Before a name these stay: "thick cream", "long beans".
export const MEASURE_SIZES = new Set([
  ...SIZES,
  ...words(`
    heaped heaping level rounded scant generous good full packed firmly loosely
    lightly tightly thick thin fat long very whole
  `),
]);

// What the cook does, and so not part of the name.
export const PREPARATIONS = words(`
  beaten blanched boiled boned bruised chilled chopped cleaned cooked cooled
  cored crumbled crushed cubed de-seeded defrosted deseeded deveined diced
  drained grated halved hard-boiled hard-cooked hulled juiced julienned mashed
  melted minced packed peeled quartered rinsed scrubbed seeded shaved shelled
  shredded shucked sieved sifted skinned sliced slivered smashed snipped soaked
  soft-boiled softened squeezed steamed stemmed thawed toasted torn trimmed
  uncooked warmed washed whisked zested
`);

// Bought so ("ground ginger"), unless the line says how ("freshly ground").
export const PROCESSES = words(
  'ground cracked milled cut whipped picked brewed',
);

export const MANNERS = words(`
  coarsely finely firmly freshly lightly loosely roughly slightly thickly thinly
  tightly very well
`);

// What the shop sells, so part of the name even as an aside: "sugar, brown".
export const KINDS = words(`
  black brown dark green red white yellow canned dried frozen pickled smoked
  tinned unsmoked salted unsalted sweetened unsweetened plain self-raising
  wholemeal wholegrain caster granulated icing skimmed semi-skimmed full-fat
  low-fat single double decaf gluten-free dairy-free vegan oat soya almond
  fresh ground whole free-range organic
`);

// After a name, each of these begins a remark: "butter at room temperature".
export const REMARK_OPENERS = words(`
  about approx approximately as divided if like optional plus preferably
  such weighing
`);

// "for" and "to" begin a remark before one of these, but not in "card for Mum".
export const PURPOSES = words(`
  the taste serve serving garnish garnishing decorate decorating decoration
  finish glaze glazing coat coating cover dust dusting drizzle drizzling grease
  greasing fry frying deep deep-frying shallow brushing sprinkling topping
  dipping dredging rolling cooking seasoning
`);

// An aside that holds one of these tells the cook something: "juice only".
export const REMARK_WORDS = words(`
  a an any available and both but each eg e extra for from ideally in into more
  no not note of off on only or page per recipe see the to with without your
  juice zest rind skin flesh leaves seeds fresh room temperature cold warm hot
  soft ripe raw whole split broken left kept made up lengthways lengthwise crosswise
`);

// Names whose first word would pass for a number, a unit, a size or a
// preparation, or whose last word for a number. All are in the singular.
export const SET_NAMES = phrases(`
  7 up, 5 spice, five spice, 7 spice, seven spice, 1000 island, four cheese,
  three bean, half and half, half & half, half fat, quarter pounder, 2 in 1,
  3 in 1, omega 3, omega 6, wd 40, t shirt, t bone, c battery, can opener,
  tin opener, bottle opener, tin foil, cup cake, cube steak, strip steak,
  leaf gelatine, big mac, minced beef, minced lamb, minced pork, minced turkey,
  minced chicken, minced meat, crushed red pepper, crushed chilli,
  shredded wheat, toasted sesame oil, boiled sweet, packed lunch, little gem,
  m & m, medium curry, medium grain, medium sherry
`);

// The number after one of these is a label: "nappies size 4".
export const LABELS = words('size no number type tipo grade factor spf page #');
