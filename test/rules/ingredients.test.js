import fc from 'fast-check';
import {
  formatAmount,
  mergeKey,
  parseItem,
  sumAmounts,
} from '../../src/rules/ingredients';

const keyOf = line => mergeKey(parseItem(line));
const totalOf = lines => formatAmount(sumAmounts(lines.map(parseItem)));
const check = (...args) =>
  fc.assert(fc.property(...args), {seed: 5, numRuns: 500});

function reads(title, examples) {
  describe(title, () => {
    test.each(examples)('%s', (line, quantity, unit, name) => {
      expect(parseItem(line)).toEqual({quantity, unit, name});
    });
  });
}

reads('an amount before the name', [
  ['300 g flour', 300, 'g', 'flour'],
  ['2x milk', 2, null, 'milk'],
  ['x2 milk', 2, null, 'milk'],
  ['1 heaped tsp salt', 1, 'tsp', 'salt'],
  ['2 T oil', 2, 'tbsp', 'oil'],
  ['2 t oil', 2, 'tsp', 'oil'],
  ['3 fl. oz. cream', 3, 'fl oz', 'cream'],
  ['about 2 Kilos of Potatoes', 2, 'kg', 'Potatoes'],
  ['2 garlic cloves', 2, 'clove', 'garlic'],
  ['3 cloves', 3, null, 'cloves'],
  ['2 light bulbs', 2, null, 'light bulbs'],
  ['500 g gram flour', 500, 'g', 'gram flour'],
  ['200 g 00 flour', 200, 'g', '00 flour'],
  ['1 l 2% milk', 1, 'l', '2% milk'],
  ['zest and juice of 3 limes', 3, null, 'limes'],
  [' •  2\u00a0kg\trice ', 2, 'kg', 'rice'],
  ['1. 2 kg rice', 2, 'kg', 'rice'],
  ['500 g', 500, 'g', ''],
]);

reads('an amount after the name', [
  ['flour 0,3 kg', 0.3, 'kg', 'flour'],
  ['milk 2 litres', 2, 'l', 'milk'],
  ['00 flour 500 g', 500, 'g', '00 flour'],
  ['flour300g', 300, 'g', 'flour'],
  ['milk: 2l', 2, 'l', 'milk'],
  ['milk - 2 l', 2, 'l', 'milk'],
  ['milk (2 l)', 2, 'l', 'milk'],
  ['eggs x6', 6, null, 'eggs'],
  ['eggs 6 large', 6, null, 'eggs'],
  ['7up x 2', 2, null, '7up'],
  ['tomatoes 2 tins', 2, 'can', 'tomatoes'],
  ['butter 50 g, melted', 50, 'g', 'butter'],
]);

reads('ways of writing a number', [
  ['1½ cups oats', 1.5, 'cup', 'oats'],
  ['1 1/2 cups oats', 1.5, 'cup', 'oats'],
  ['1-1/2 cups oats', 1.5, 'cup', 'oats'],
  ['one and a half cups of oats', 1.5, 'cup', 'oats'],
  ['three quarters of a cup of oats', 0.75, 'cup', 'oats'],
  ['.5 l milk', 0.5, 'l', 'milk'],
  ['1,250 g flour', 1250, 'g', 'flour'],
  ['1.250 g flour', 1250, 'g', 'flour'],
  ['1,250 kg flour', 1.25, 'kg', 'flour'],
  ['a dozen eggs', 12, null, 'eggs'],
  ['half a dozen eggs', 6, null, 'eggs'],
  ['half an onion', 0.5, null, 'onion'],
  ['a lemon', 1, null, 'lemon'],
  ['2-3 apples', 3, null, 'apples'],
  ['apples 2 to 3', 3, null, 'apples'],
  ['500g–1kg beef', 1, 'kg', 'beef'],
]);

reads('several amounts in a line', [
  ['200g/7oz butter, softened', 200, 'g', 'butter'],
  ['1 lb 4 oz plums', 1.25, 'lb', 'plums'],
  ['1 cup plus 2 tbsp cocoa', 1.125, 'cup', 'cocoa'],
  ['1 tsp sumac 5 ml', 1, 'tsp', 'sumac'],
  ['2 x 400g tins of peas', 2, 'can', 'peas'],
  ['1 (14 oz) can peas', 1, 'can', 'peas'],
  ['2x400g peas', 800, 'g', 'peas'],
  ['milk 1 l x2', 2, 'l', 'milk'],
  ['4 6-oz steaks', 4, null, 'steaks'],
]);

reads('what belongs to the name', [
  ['2 large eggs', 2, null, 'eggs'],
  ['2 extra large eggs', 2, null, 'eggs'],
  ['3 peeled and finely chopped pears', 3, null, 'pears'],
  ['3 pears cut in half', 3, null, 'pears'],
  ['30 g frozen chopped spinach', 30, 'g', 'frozen spinach'],
  ['30 g dried apricots (optional)', 30, 'g', 'dried apricots'],
  ['sugar, brown 200 g', 200, 'g', 'brown sugar'],
  ['400 g minced beef', 400, 'g', 'minced beef'],
  ['80 g steel cut oats', 80, 'g', 'steel cut oats'],
  ['2 eggs, 1 milk', 2, null, 'eggs, 1 milk'],
  ['ghee for frying', null, null, 'ghee'],
  ['a few apples', null, null, 'apples'],
  ['a pinch of mace', null, 'pinch', 'mace'],
]);

reads('other alphabets', [
  ['молоко 2 л', 2, 'l', 'молоко'],
  ['γάλα 1,5 l', 1.5, 'l', 'γάλα'],
  ['牛奶500ml', 500, 'ml', '牛奶'],
  ['٣ تفاح', 3, null, 'تفاح'],
  ['2 🥚', 2, null, '🥚'],
]);

reads(
  'lines with no amount',
  [
    '7up',
    '7 Up',
    '2% milk',
    'milk 2 %',
    'vitamin B12',
    'omega 3',
    'flour 00',
    'A4 paper',
    'nappies size 4',
    'pound cake',
    'milk £2',
    'card for Mum',
    'collect at 12:30',
    '6-pack of beer',
    '8-inch tortillas',
    '1/0 cup',
    'code 5012345678900',
  ].map(line => [line, null, null, line]),
);

describe('merging', () => {
  test.each([
    [['300 g flour', 'Flour 0,3 kg'], '600 g'],
    [['1 cup milk', '1 tbsp milk', '1 tsp milk', '1 l milk'], '1260 ml'],
    [['⅓ cup oil', '1/3 cup oil', '⅓ cup oil'], '240 ml'],
    [['2 large eggs', '1 egg', 'eggs x5'], '8'],
    [['2 garlic cloves', '1 clove of garlic'], '3 cloves'],
    [['½ tin peas', '0.5 can peas'], '1 can'],
    [['0.1 oz yeast', '0.2 oz yeast'], '0.3 oz'],
    [['2 cookies', '1 cookie'], '3'],
    [['2 chillies', '1 chilli'], '3'],
    [['2 bay leaves', '1 bay leaf'], '3'],
    [['2 quiches', '1 quiche'], '3'],
    [['2 tomatoes', '1 tomato'], '3'],
    [['2 legs of lamb', '1 leg of lamb'], '3'],
    [['1 cre\u0300me', '1 CRÈME'], '2'],
    [['salt', 'pinch of salt', 'Salt, to taste'], ''],
  ])('%j make "%s"', (lines, total) => {
    expect(new Set(lines.map(keyOf)).size).toBe(1);
    expect(totalOf(lines)).toBe(total);
  });

  test.each([
    ['100 g flour', '1 cup flour'],
    ['100 g flour', '4 oz flour'],
    ['1 garlic', '1 clove garlic'],
    ['eggs', '2 eggs'],
    ['50 g sugar', '50 g brown sugar'],
    ['1 tsp basil', '1 tsp basil (dried)'],
    ['eggs', 'eggs, milk'],
  ])('"%s" stays apart from "%s"', (line, other) => {
    expect(keyOf(line)).not.toBe(keyOf(other));
  });

  test.each(['', '  ', '500 g', '2'])('"%s" has no key', line => {
    expect(keyOf(line)).toBeNull();
  });
});

describe('any line', () => {
  const foods = fc.constantFrom('flour', 'brown sugar', '2% milk', 'мука');
  const quantities = fc.integer({min: 1, max: 99999}).map(n => n / 100);
  const volumes = fc.constantFrom('ml', 'l', 'tsp', 'tbsp', 'cup');
  const units = fc.oneof(
    volumes,
    fc.constantFrom('g', 'kg', 'oz', 'can', null),
  );
  const jumble = fc.string({
    maxLength: 14,
    size: 'max',
    unit: fc.constantFrom(
      ...'   10½/-,.()x%',
      ...[
        'g ',
        'tin ',
        'a ',
        'of ',
        'or ',
        'large ',
        'chopped ',
        'dozen ',
        'egg',
      ],
    ),
  });

  test('gives a finite amount or none, and a trimmed name', () => {
    check(fc.oneof(jumble, fc.string({unit: 'binary'})), line => {
      const item = parseItem(line);
      expect(formatAmount(item)).toMatch(/^$|^\d+(\.\d{1,3})?( [a-z ]+)?$/);
      expect(item.name).toBe(item.name.trim());
      expect(mergeKey(item) === null).toBe(item.name === '');
    });
  });

  test('reads back a shown amount, before or after the name', () => {
    check(quantities, units, foods, (quantity, unit, name) => {
      const amount = formatAmount({quantity, unit});
      const item = {quantity, unit, name};
      expect(parseItem(`${amount} ${name}`)).toEqual(item);
      expect(parseItem(`${name} ${amount.replace('.', ',')}`)).toEqual(item);
    });
  });

  test('totals the same in any order, with no floating-point tail', () => {
    const items = fc.array(fc.record({quantity: quantities, unit: volumes}), {
      minLength: 1,
    });
    const orders = items.chain(list =>
      fc.tuple(
        fc.constant(list),
        fc.shuffledSubarray(list, {minLength: list.length}),
      ),
    );
    check(orders, ([list, shuffled]) => {
      expect(sumAmounts(shuffled)).toEqual(sumAmounts(list));
      expect(`${sumAmounts(list).quantity}`).toMatch(/^\d+(\.\d\d?)?$/);
    });
  });

  test('is kept whole when it is far too long for an item', () => {
    const name = `${'1 g '.repeat(2500)}salt`;
    expect(parseItem(name)).toEqual({quantity: null, unit: null, name});
  });
});
