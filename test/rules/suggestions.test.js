import fc from 'fast-check';
import {typeOf} from '../../src/rules/field_types';
import {suggest} from '../../src/rules/suggestions';
import {folders, lines, locale, now} from './suggestion_lines.json';

const suggestIn = (name, text) =>
  suggest(text, {
    fields: folders[name].fields.map(it => ({...it, id: it.name})),
    known: folders[name].known,
    now: Date.parse(now),
    locale,
  });

test.each(lines)('$folder: $text', ({folder, text, ...expected}) => {
  const {values, tags, reminder_at} = suggestIn(folder, text);
  const shown = Object.entries(values).map(([name, {data, currency}]) => [
    name,
    currency ? `${data} ${currency}` : data,
  ]);
  expect({values: Object.fromEntries(shown), tags, reminder_at}).toEqual(
    expected,
  );
});

test('any jumble of words gives only values that their fields can hold', () => {
  const words = fc.constantFrom(
    ...lines.flatMap(it => it.text.split(' ')),
    '\n',
    ':',
    '99999999999999999999',
    'in 99999 years',
    '😀',
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(folders)),
      fc.array(words),
      (name, some) => {
        const {values} = suggestIn(name, some.join(' '));
        expect(
          folders[name].fields.filter(
            it => values[it.name] && !typeOf(it).holds(values[it.name]),
          ),
        ).toEqual([]);
      },
    ),
    {numRuns: 1000},
  );
});

test('an address that is labelled as a text fills no link too', () => {
  const fields = Object.entries({Shop: 'text', Site: 'link'}).map(
    ([name, type]) => ({id: name, name, type}),
  );
  expect(
    suggest('Lamp Shop: Amazon.de', {fields, now: 0, locale}).values,
  ).toEqual({Shop: {data: 'Amazon.de', currency: null}});
});

test.each([
  ['fr-FR', 'Café 3€50', '350 EUR'],
  ['fr-FR', 'Café 3€5', ''],
  ['fr-FR', 'Loyer €1 200', '120000 EUR'],
  ['en-GB', 'Paper £4 500 sheets', '400 GBP'],
  ['de-DE', 'Kino 12,- €', '1200 EUR'],
  ['de-DE', 'Brot 3,40 Euro', '340 EUR'],
  ['ja-JP', 'コーヒー450円でした', '450 JPY'],
  ['ja-JP', 'コーヒー￥４５０', '450 JPY'],
  ['ja-JP', '家賃 1万2000円', ''],
  ['ja-JP', '家賃 ¥8万', ''],
  ['ja-JP', '本 ¥900 01/05', '900 JPY, 2027-01-05'],
  ['fr-FR', 'Loyer 1 200€50', '120050 EUR'],
  ['en-GB', 'Order 4 Euro pallets 38.50', '3850 USD'],
  ['zh-CN', '打印 ¥25，100张', '2500 CNY'],
  ['zh-CN', '午饭，¥25', '2500 CNY'],
  ['zh-HK', 'HK$2萬 01/05/2027', '2027-05-01'],
  ['ar-EG', '١٢،٥ EGP', '1250 EGP'],
  ['ar-TN', '١٫٢٥٠ TND', '1250 TND'],
  ['ar-EG', 'قهوة ١٬٢٣٥٫٥٠ EGP', '123550 EGP'],
])('in %s, %j offers %j', (itsLocale, text, offered) => {
  const fields = [
    {id: 'Price', name: 'Price', type: 'currency', currency: 'USD'},
    {id: 'Date', name: 'Date', type: 'date'},
  ];
  const {values} = suggest(text, {
    fields,
    now: Date.UTC(2027, 0, 13),
    locale: itsLocale,
  });
  expect(
    Object.values(values)
      .map(it => [it.data, it.currency].join(' ').trim())
      .join(', '),
  ).toBe(offered);
});
