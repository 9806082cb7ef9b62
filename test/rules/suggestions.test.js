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
