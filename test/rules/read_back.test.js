import fc from 'fast-check';
import {CURRENCIES, localCurrency} from '../../src/rules/currencies';
import {readValue, showValue, typeOf} from '../../src/rules/field_types';
import {readRange} from '../../src/rules/filters';

const LOCALES =
  `ar-EG ar-MA ar-SA bg-BG bn-BD cs-CZ da-DK de-AT de-CH de-DE en-GB en-IN en-US en-ZA es-MX es-PE fa-IR fi-FI fr-CA
  fr-CH fr-FR he-IL hi-IN hu-HU id-ID ja-JP ko-KR mr-IN ms-MY my-MM nb-NO ne-NP nl-NL pl-PL pt-BR pt-PT ru-RU si-LK sv-SE th-TH tr-TR uk-UA ur-PK vi-VN zh-CN`.split(
    /\s+/,
  );

test('any amount or number reads back as it is shown and as it is typed', () =>
  fc.assert(
    fc.property(
      fc.constantFrom(...LOCALES),
      fc.integer(),
      fc.option(fc.constantFrom(...CURRENCIES.map(it => it.code)), {freq: 2}),
      (locale, data, code) => {
        for (const value of [
          {type: 'currency', data, currency: code ?? localCurrency(locale)},
          {type: 'number', data: data / 1000, currency: null},
        ]) {
          for (const text of [
            showValue(value, locale),
            typeOf(value).typed(value, locale),
          ]) {
            expect([text, readValue(value, text, locale)]).toEqual([
              text,
              {content: {data: value.data, currency: value.currency}},
            ]);
          }
        }
      },
    ),
    {numRuns: 3000},
  ));

test.each([
  ['number', '১২৩', 'bn-BD', 123],
  ['number', '१२३', 'hi-IN', 123],
  ['number', '١٬٢٣٤٫٥', 'ar-EG', 1234.5],
  ['rating', '٣', 'ar-EG', 3],
  ['currency', '12,-', 'de-DE', '12.00 EUR'],
  ['currency', 'Rs. 500', 'en-IN', '500.00 INR'],
  ['currency', 'Rs.500', 'en-PK', '500.00 PKR'],
  ['currency', '12.50 kr.', 'da-DK', '12.50 DKK'],
  ['currency', 'Rp 25.000', 'id-ID', '25000.00 IDR'],
  ['currency', 'RM12.50', 'ms-MY', '12.50 MYR'],
  ['currency', '(12.50)', 'en-US', '-12.50 USD'],
  ['currency', '($12.50)', 'en-US', '-12.50 USD'],
  ['link', 'https://example,com', 'en-GB', undefined],
  ['rating', '0x3', 'en-GB', undefined],
])('a %s typed as %s in %s is %s', (type, text, locale, expected) => {
  const {content} = readValue(
    {type, currency: localCurrency(locale)},
    text,
    locale,
  );
  expect(content && typeOf({type}).exported(content)).toBe(expected);
});

test.each([
  ['€0', '$300'],
  ['100', '5'],
])('a range from %s to %s is refused', (min, max) => {
  expect(
    readRange({type: 'currency', currency: 'EUR'}, {min, max}, 'en-GB'),
  ).toEqual({problem: expect.any(String)});
});
