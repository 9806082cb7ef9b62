// The backups kept on the phone.
import {DamagedBackup} from '../rules/backup_format';
import {backupName, newestFirst, readBackupName} from '../rules/backup_names';
import {outdatedBackups} from '../rules/backup_rotation';
import {newId} from '../utils/ids';
import {sum} from '../utils/lists';
import {backupsDir, discard, listIfPresent} from './paths';
import {
  isSnapshotIntact,
  readSnapshotManifest,
  takeSnapshot,
} from './snapshots';

export const backupPath = (files, {name}) => `${backupsDir(files)}/${name}`;

/** Newest first. An archive has its size in `bytes`. */
export async function listBackups(files) {
  return (await listIfPresent(files, backupsDir(files)))
    .map(({name, bytes}) => ({bytes, ...readBackupName(name)}))
    .filter(backup => backup.name)
    .sort(newestFirst);
}

export async function withSize(files, backup) {
  const parts = backup.is_archive
    ? [backup]
    : await listIfPresent(files, backupPath(files, backup));
  return {...backup, bytes: sum(parts.map(part => part.bytes))};
}

/**
 * Adds the backup that `write(path)` makes. That gives `{kind, manifest}`, and
 * only then does the backup get its name.
 */
async function addBackup(services, extension, write) {
  const {files} = services;
  const partial = `${backupsDir(files)}/${newId()}.partial`;
  try {
    await files.makeDir(backupsDir(files));
    const {kind, manifest, ...details} = await write(partial);
    const serial = ((await listBackups(files))[0]?.serial ?? 0) + 1;
    const name =
      backupName({...manifest, ...manifest.counts, kind, serial}) + extension;
    await files.move(partial, backupPath(files, {name}));
    return {...readBackupName(name), ...details};
  } catch (error) {
    await discard(services, partial);
    throw error;
  }
}

/** A daily snapshot of a damaged library is of a kind that displaces no other. */
export const addSnapshot = (services, db, kind) =>
  addBackup(services, '', async dir => {
    await services.files.makeDir(dir);
    const taken = await takeSnapshot(
      services.files,
      db,
      dir,
      services.clock.now(),
    );
    const isDamaged = !taken.is_sound || taken.damaged_notes.length > 0;
    return {...taken, kind: isDamaged && kind !== 'safety' ? 'damaged' : kind};
  });

export const addArchive = (services, path, manifest) =>
  addBackup(services, '.zip', async partial => {
    await services.files.move(path, partial);
    return {kind: 'manual', manifest};
  });

/** The backups that can go. One that has rotted does not count as a replacement. */
export async function findOutdated(files, now, clockJumpedAt) {
  const backups = await listBackups(files);
  if (outdatedBackups(backups, now, clockJumpedAt).length > 0) {
    for (const backup of backups.filter(it => !it.is_archive)) {
      if (!(await isSnapshotIntact(files, backupPath(files, backup)))) {
        backup.kind = 'damaged';
      }
    }
  }
  return outdatedBackups(backups, now, clockJumpedAt);
}

/** The attachments that snapshots share. One with no sound manifest cannot be opened. */
export async function filesInSnapshots(files) {
  const names = new Set();
  for (const backup of (await listBackups(files)).filter(
    it => !it.is_archive,
  )) {
    const {attachments = {}} = await readSnapshotManifest(
      files,
      backupPath(files, backup),
    ).catch(error =>
      error instanceof DamagedBackup ? {} : Promise.reject(error),
    );
    Object.keys(attachments).forEach(name => names.add(name));
  }
  return names;
}
