import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {groupBy} from '../utils/lists';
import {DAY, toCalendarDate} from './dates';

const DAYS_KEPT = 7;
const WEEKS_KEPT = 4;
const DAMAGED_KEPT = 2;
const PROTECTED_FOR = 30 * DAY;

const earliestOfEach = (backups, periodOf) =>
  [...groupBy(backups, it => periodOf(it.created_at)).values()].map(group =>
    group.at(-1),
  );

function dailiesToKeep(dailies) {
  const recent = [
    ...dailies.slice(0, DAYS_KEPT),
    ...earliestOfEach(dailies, toCalendarDate).slice(0, DAYS_KEPT),
  ];
  const weekly = earliestOfEach(
    dailies.filter(it => !recent.includes(it)),
    moment => startOfISOWeek(moment).getTime(),
  );
  return [...recent, ...weekly.slice(0, WEEKS_KEPT)];
}

/**
 * Of backups listed newest first, those that can go. No backup is taken to be
 * 30 days old until 30 days after the clock last jumped.
 */
export function outdatedBackups(backups, now, clockJumpedAt = null) {
  const ofKind = kind => backups.filter(backup => backup.kind === kind);
  const isNear = moment =>
    moment !== null && Math.abs(now - moment) < PROTECTED_FOR;
  const isProtected = it => isNear(it.created_at) || isNear(clockJumpedAt);
  const [largest] = backups
    .filter(it => it.kind !== 'damaged' && isProtected(it))
    .sort((a, b) => b.notes - a.notes || a.is_archive - b.is_archive);
  const kept = [
    ...dailiesToKeep(ofKind('automatic')),
    ...ofKind('safety').filter(isProtected),
    ...ofKind('damaged').slice(0, DAMAGED_KEPT),
    ofKind('manual')[0],
    largest,
  ];
  return backups.filter(backup => !kept.includes(backup));
}
