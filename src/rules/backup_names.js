// A backup's file name says all that its list shows, so the list needs no
// database and one rename makes a backup appear whole.
import {groupBy} from '../utils/lists';
import {DAY} from './dates';

const NAME =
  /^sheaf-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)-(\d{3})Z-(automatic|manual|safety)-(\d+)-notes-(\d+)-files\.zip$/;
const KEPT_OF_EACH_KIND = 2;
const FULLEST_KEPT_FOR = 30 * DAY;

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

/**
 * Of backups listed newest first, those that can go. The fullest stays for 30
 * days after the next was made, so an emptied library cannot push it out.
 */
export function outdatedBackups(backups, now) {
  const recent = backups.filter(
    (backup, index) =>
      index === 0 || now - backups[index - 1].created_at < FULLEST_KEPT_FOR,
  );
  const fullest = recent.reduce(
    (a, b) => (b.notes > a.notes ? b : a),
    recent[0],
  );
  return [...groupBy(backups, backup => backup.kind).values()]
    .flatMap(ofKind => ofKind.slice(KEPT_OF_EACH_KIND))
    .filter(backup => backup !== fullest);
}
