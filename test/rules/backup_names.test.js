import {outdatedBackups} from '../../src/rules/backup_names';
import {DAY} from '../../src/rules/dates';

/** What is left after a daily backup on each `[day, notes]`, as "day:notes". */
function rotated(days) {
  let backups = [];
  for (const [day, notes] of days) {
    backups = [
      {kind: 'automatic', created_at: day * DAY, notes},
      ...backups,
    ].sort((a, b) => b.created_at - a.created_at);
    const outdated = outdatedBackups(backups, day * DAY);
    backups = backups.filter(backup => !outdated.includes(backup));
  }
  return backups.map(({created_at, notes}) => `${created_at / DAY}:${notes}`);
}

const daily = (from, to, notes) =>
  Array.from({length: to - from + 1}, (_, n) => [from + n, notes]);

test('an old, larger backup does not take the place of the last full one', () => {
  expect(rotated([[0, 5], ...daily(1, 100, 4), [101, 0], [102, 1]])).toEqual([
    '102:1',
    '101:0',
    '100:4',
  ]);
  expect(rotated([[0, 5], ...daily(1, 40, 4), [41, 0], [42, 1]])).toContain(
    '40:4',
  );
});

test('a full backup outlasts an emptying by 30 days, even after a long rest, and then goes', () => {
  expect(rotated([[0, 9], ...daily(200, 229, 0)])).toContain('0:9');
  expect(rotated([[0, 9], ...daily(200, 300, 0)])).toEqual(['300:0', '299:0']);
});

test('a later, empty backup of another kind does not cost the full one its place', () => {
  const backups = [
    [61, 0],
    [60, 0],
    [1, 0, 'safety'],
    [0.9, 500],
  ].map(([day, notes, kind = 'automatic']) => ({
    created_at: day * DAY,
    notes,
    kind,
  }));
  expect(outdatedBackups(backups, 61 * DAY)).toEqual([]);
});

test('backups dated in the future do not push out real ones', () => {
  expect(
    rotated([
      [900, 1],
      [901, 1],
      [10, 2],
      [11, 2],
    ]),
  ).toEqual(['11:2', '10:2']);
});
