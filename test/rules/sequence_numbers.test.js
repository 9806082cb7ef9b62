import fc from 'fast-check';
import {planSequenceNumbers} from '../../src/rules/sequence_numbers';

function numbered(numbers) {
  const inUse = numbers
    .map((it, at) => [at + 1, it])
    .filter(([, it]) => it !== null);
  const result = [...numbers];
  for (const {first, last, start, step} of planSequenceNumbers(
    inUse,
    numbers.length,
  )) {
    for (let position = first; position <= last; position++) {
      result[position - 1] = start + (position - first) * step;
    }
  }
  return result;
}

test.each([
  [
    [null, null],
    [16, 32],
  ],
  [
    [null, 16, null, 32, null],
    [0, 16, 24, 32, 48],
  ],
  [
    [1, null, 2, 10, 11],
    [1, 4, 7, 10, 11],
  ],
])('%j becomes %j', (before, after) => expect(numbered(before)).toEqual(after));

test('the numbers always rise', () =>
  fc.assert(
    fc.property(
      fc.array(fc.option(fc.integer({min: -50, max: 50}), {freq: 2})),
      numbers =>
        numbered(numbers).every((it, at, all) => at === 0 || it > all[at - 1]),
    ),
  ));
