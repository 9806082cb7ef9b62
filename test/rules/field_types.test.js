import fc from 'fast-check';
import {readValue, showValue, typeOf} from '../../src/rules/field_types';

const read = (type, text, locale = 'en-GB', currency = 'EUR') =>
  readValue({type, currency, options: ['Red']}, text, locale);

describe('numbers', () => {
  test.each([
    ['12,50', 12.5],
    ['12.50', 12.5],
    ['1 234,50', 1234.5],
    ['1\u202f234,50', 1234.5],
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
    ["1'234.50", 1234.5],
    ['1,234,567', 1234567],
    ['12,34,567', 1234567],
    ['-5', -5],
    ['−5', -5],
    [' +7 ', 7],
    ['.5', 0.5],
    ['12.', 12],
    ['0,125', 0.125],
    ['-0', 0],
    ['１２．５', 12.5],
    ['١٢٫٥', 12.5],
    ['١٢،٥', 12.5],
    ['ー５', -5],
  ])('%j is %d in any locale', (text, number) => {
    for (const locale of ['en-GB', 'de-DE']) {
      expect(read('number', text, locale).content.data).toBe(number);
    }
  });

  test('the locale settles 1,234', () => {
    expect(read('number', '1,234', 'en-GB').content.data).toBe(1234);
    expect(read('number', '1,234', 'de-DE').content.data).toBe(1.234);
    expect(read('number', '1.234', 'de-DE').content.data).toBe(1234);
  });

  test.each([
    '12x',
    '1,2,3',
    '1 2',
    '1e5',
    '0x10',
    '-',
    '.',
    '2²',
    '1..5',
    'Infinity',
  ])('%j is refused', text => {
    expect(read('number', text).problem).toMatch(/Enter a number/);
  });

  test('a number too long to hold exactly is refused', () => {
    expect(read('number', '12345678901234567').problem).toMatch(/15 digits/);
  });
});

describe('money', () => {
  test.each([
    ['19.99', 'EUR', 1999, 'EUR'],
    ['€12', 'GBP', 1200, 'EUR'],
    ['12,5 €', 'EUR', 1250, 'EUR'],
    ['-£3.10', 'EUR', -310, 'GBP'],
    ['1200 jpy', 'EUR', 1200, 'JPY'],
    ['KWD 1.234', 'EUR', 1234, 'KWD'],
    ['$5', 'CAD', 500, 'CAD'],
    ['$5', 'EUR', 500, 'USD'],
    ['50 kr', 'NOK', 5000, 'NOK'],
    ['1200.00', 'JPY', 1200, 'JPY'],
    ['12€50', 'GBP', 1250, 'EUR'],
    ['12,50 Euro', 'GBP', 1250, 'EUR'],
    ['12 dollars', 'CAD', 1200, 'CAD'],
    ['70 LE', 'EGP', 7000, 'EGP'],
  ])('%j in a %s field is %d %s', (text, field, data, currency) => {
    expect(read('currency', text, 'en-GB', field).content).toEqual({
      data,
      currency,
    });
  });

  test.each([
    ['12.345', /EUR has 2/],
    ['¥1.5', /JPY has no/],
    ['12x', /amount/],
    ['50 kr', /which currency/],
    ['12€5', /amount/],
  ])('%j is refused, never rounded or guessed', (text, problem) =>
    expect(read('currency', text).problem).toMatch(problem),
  );
});

test.each([
  ['example.com/page', 'https://example.com/page'],
  [' Http://a.org ', 'http://a.org'],
  ['www.x.co.uk:8080/a?b=c', 'https://www.x.co.uk:8080/a?b=c'],
  ['bücher.de', 'https://bücher.de'],
])('the link %j becomes %j', (text, link) => {
  expect(read('link', text).content.data).toBe(link);
});

test.each([
  ['link', 'gutenberg'],
  ['link', 'ftp://a.org'],
  ['link', 'java'.concat('script:alert(1)')],
  ['link', 'a b.com'],
  ['link', 'me@a.org'],
  ['link', 'https://'],
  ['link', '12.5'],
  ['rating', '6'],
  ['rating', '0'],
  ['rating', '2.5'],
  ['date', '2027-02-30'],
  ['date', '2027-2-3'],
  ['choice', 'Blue'],
])('a %s of %j is refused', (type, text) => {
  expect(read(type, text)).toEqual({problem: expect.any(String)});
});

test.each([
  'text',
  'number',
  'currency',
  'date',
  'rating',
  'link',
  'boolean',
  'choice',
])('a blank %s is no value', type => {
  expect(read(type, '  ')).toEqual({content: null});
});

test('a date reads the same in every time zone', () => {
  global.setTimeZone('Pacific/Honolulu');
  const value = {type: 'date', ...read('date', '2027-01-01').content};
  expect(new Date().getTimezoneOffset()).toBe(600);
  expect(showValue(value)).toBe('1 Jan 2027');
  global.setTimeZone('Pacific/Kiritimati');
  expect(new Date().getTimezoneOffset()).toBe(-840);
  expect(showValue(value)).toBe('1 Jan 2027');
});

test('an amount, as offered for editing, reads back as itself', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.integer({min: 0, max: 9}),
      fc.constantFrom('EUR', 'JPY', 'KWD'),
      fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG'),
      (units, decimals, currency, locale) => {
        for (const value of [
          {type: 'currency', data: units, currency},
          {type: 'number', data: units / 10 ** decimals},
        ]) {
          const text = typeOf(value).typed(value, locale);
          expect(read(value.type, text, locale, currency).content.data).toBe(
            value.data,
          );
        }
      },
    ),
    {numRuns: 500},
  );
});
