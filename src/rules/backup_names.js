// A backup's file name says all that its list shows, so the list needs no
// database and one rename makes a backup appear whole.
import {groupBy} from '../utils/lists';
import {DAY, MINUTE} from './dates';

const NAME =
  /^sheaf-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)-(\d{3})Z-(automatic|manual|safety)-(\d+)-notes-(\d+)-files\.zip$/;
const KEPT_OF_EACH_KIND = 2;
const LARGEST_KEPT_FOR = 30 * DAY;

export function backupFileName({created_at, kind, notes, attachments}) {
  const moment = new Date(created_at).toISOString().replace(/[:.]/g, '-');
  return `sheaf-${moment}-${kind}-${notes}-notes-${attachments}-files.zip`;
}

export function readBackupFileName(name) {
  const match = name.match(NAME);
  if (!match) {
    return null;
  }
  const [, hour, minute, second, ms, kind, notes, attachments] = match;
  return {
    name,
    kind,
    created_at: Date.parse(`${hour}:${minute}:${second}.${ms}Z`),
    notes: Number(notes),
    attachments: Number(attachments),
  };
}

const largestOf = backups =>
  backups.reduce((a, b) => (b.notes > a.notes ? b : a), backups[0]);

/**
 * The backups that stay so that an emptied library cannot push a full one out:
 * the largest of the last 30 days. After a long rest the last full one is older
 * than that, so it stays too, with the backups on either side of the rest to mark its end.
 */
function protectedBackups(backups, now) {
  const isRecent = backup => now - backup.created_at < LARGEST_KEPT_FOR;
  const largest = largestOf(backups.filter(isRecent));
  const next = backups.findLast(isRecent);
  const older = backups.filter(backup => !isRecent(backup));
  const beforeRest = largestOf(
    older.filter(it => older[0].created_at - it.created_at < LARGEST_KEPT_FOR),
  );
  return beforeRest?.notes > largest?.notes
    ? [largest, beforeRest, older[0], next]
    : [largest];
}

/** Of backups listed newest first, those that can go. */
export function outdatedBackups(backups, now) {
  // One dated in the future was made on a wrong clock, and is not the newest.
  const isAhead = backup => Number(backup.created_at > now + MINUTE);
  const ranked = [...backups].sort((a, b) => isAhead(a) - isAhead(b));
  const kept = protectedBackups(backups, now);
  return [...groupBy(ranked, backup => backup.kind).values()]
    .flatMap(ofKind => ofKind.slice(KEPT_OF_EACH_KIND))
    .filter(backup => !kept.includes(backup));
}
