// A backup's name says all that its list shows, so the list needs no database
// and one rename makes a backup appear whole. An archive is a .zip file, and a
// snapshot is a folder. `serial` counts backups whatever the clock says.
const NAME =
  /^sheaf-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)-(\d{3})Z-(automatic|manual|safety|damaged)-(\d+)-notes-(\d+)-files(?:-(\d+))?(\.zip)?$/;

export function backupName({created_at, kind, notes, attachments, serial}) {
  const moment = new Date(created_at).toISOString().replace(/[:.]/g, '-');
  return `sheaf-${moment}-${kind}-${notes}-notes-${attachments}-files-${serial}`;
}

export function readBackupName(name) {
  const match = name.match(NAME);
  if (!match) {
    return null;
  }
  const [, hour, minute, second, ms, kind, notes, attachments, serial, zip] =
    match;
  return {
    name,
    kind,
    created_at: Date.parse(`${hour}:${minute}:${second}.${ms}Z`),
    notes: Number(notes),
    attachments: Number(attachments),
    serial: Number(serial ?? 0),
    is_archive: !!zip,
  };
}

export const newestFirst = (a, b) =>
  b.serial - a.serial || b.created_at - a.created_at;
