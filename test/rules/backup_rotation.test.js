import {outdatedBackups} from '../../src/rules/backup_rotation';
import {DAY} from '../../src/rules/dates';

const MONDAY = Date.UTC(2027, 0, 4, 12);

/** What is left after a daily backup on each `[day, notes]`, as "day:notes". */
function rotated(days) {
  let backups = [];
  for (const [day, notes] of days) {
    const created_at = MONDAY + day * DAY;
    backups = [
      {kind: 'automatic', created_at, notes, is_archive: false},
      ...backups,
    ];
    const outdated = outdatedBackups(backups, created_at);
    backups = backups.filter(backup => !outdated.includes(backup));
  }
  return backups.map(it => `${(it.created_at - MONDAY) / DAY}:${it.notes}`);
}

const daily = (from, to, notes) =>
  Array.from({length: to - from + 1}, (_, n) => [from + n, notes]);

test('seven days stay, and one for each of four earlier weeks', () => {
  expect(rotated(daily(0, 60, 1)).map(parseFloat)).toEqual([
    60, 59, 58, 57, 56, 55, 54, 49, 42, 35, 28,
  ]);
});

test('they are kept by count, whatever the clock says', () => {
  expect(
    rotated([
      [0, 1],
      [1, 1],
      [400, 1],
      [2, 1],
      [-900, 1],
    ]),
  ).toHaveLength(5);
});

test('the one with the most notes stays for 30 days, and an older, larger one does not take its place', () => {
  const emptied = until =>
    rotated([[0, 5], ...daily(1, 100, 4), ...daily(101, until, 0)]);
  expect(emptied(129)).toContain('100:4');
  expect(emptied(130)).not.toContain('100:4');
});

test('after a long rest, the last full one outlasts a month of empty ones', () => {
  expect(rotated([[0, 5], ...daily(200, 223, 0)])).toContain('0:5');
});
