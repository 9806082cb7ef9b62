import {
  occurrencesAfter,
  quickTimes,
  toLocalTime,
} from '../../src/rules/repeats';

const after = (local_at, repeat, now, count) =>
  occurrencesAfter({local_at, repeat}, Date.parse(now), count);
const local = (...args) => after(...args).map(toLocalTime);

test.each([
  ['2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['2027-01-30', ['2027-02-28', '2027-03-30', '2027-04-30']],
  ['2027-01-29', ['2027-02-28', '2027-03-29', '2027-04-29']],
  ['2028-01-31', ['2028-02-29', '2028-03-31', '2028-04-30']],
])('monthly from %s keeps its day where the month has it', (first, days) => {
  expect(local(`${first}T09:00`, 'monthly', `${first}T10:00Z`, 3)).toEqual(
    days.map(day => `${day}T09:00`),
  );
});

test('09:00 stays 09:00 across both clock changes', () => {
  expect(local('2027-01-01T09:00', 'daily', '2027-03-27T00:00Z', 2)).toEqual([
    '2027-03-27T09:00',
    '2027-03-28T09:00',
  ]);
  expect(local('2027-06-01T09:00', 'weekly', '2027-10-25T00:00Z', 2)).toEqual([
    '2027-10-26T09:00',
    '2027-11-02T09:00',
  ]);
});

test('a skipped time fires an hour on, that day only', () => {
  expect(local('2027-03-27T01:30', 'daily', '2027-03-27T12:00Z', 2)).toEqual([
    '2027-03-28T02:30',
    '2027-03-29T01:30',
  ]);
});

test('a repeated time fires once', () => {
  expect(after('2027-10-30T01:30', 'daily', '2027-10-30T12:00Z', 2)).toEqual(
    ['2027-10-31T00:30Z', '2027-11-01T01:30Z'].map(Date.parse),
  );
});

test('a reminder set years ago is next due today', () => {
  expect(local('2001-05-31T18:00', 'daily', '2027-01-08T12:00Z', 1)).toEqual([
    '2027-01-08T18:00',
  ]);
});

test('quick choices are all in the future', () => {
  const choices = now => quickTimes(Date.parse(now)).map(it => it.local_at);
  expect(choices('2027-01-08T12:00Z')).toEqual([
    '2027-01-08T18:00',
    '2027-01-09T09:00',
    '2027-01-11T09:00',
  ]);
  expect(choices('2027-01-10T19:00Z')).toEqual([
    '2027-01-11T09:00',
    '2027-01-18T09:00',
  ]);
});
