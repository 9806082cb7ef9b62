// The backups kept on the phone.
import {
  backupFileName,
  outdatedBackups,
  readBackupFileName,
} from '../rules/backup_names';
import {NO_SPACE, Refusal, causeOf} from '../rules/refusal';
import {newId} from '../utils/ids';
import {openArchive} from './archive_reader';
import {stageLibrary} from './archive_writer';
import {backupsDir, discard, listIfPresent, withScratch} from './paths';

export const backupPath = (files, {name}) => `${backupsDir(files)}/${name}`;

/** Newest first. */
export async function listBackups(files) {
  return (await listIfPresent(files, backupsDir(files)))
    .map(({name, bytes}) => ({bytes, ...readBackupFileName(name)}))
    .filter(backup => backup.name)
    .sort((a, b) => b.created_at - a.created_at);
}

export const checkArchive = (services, archive, onProgress) =>
  withScratch(services, dir => openArchive(services, archive, dir, onProgress));

async function checkNew(services, archive, onProgress) {
  try {
    await checkArchive(services, archive, onProgress);
  } catch (error) {
    throw error instanceof Refusal && causeOf(error) !== NO_SPACE
      ? new Refusal('The new backup did not pass its check.')
      : error;
  }
}

/**
 * Writes a backup, which gets its name only after passing a restore's checks.
 * The library must not change while `onRead` is being called.
 */
export async function makeBackup(services, db, kind, {onRead, onCheck}) {
  const {files, zip, clock} = services;
  const taken = (await listBackups(files)).map(backup => backup.created_at);
  let created_at = clock.now();
  while (taken.includes(created_at)) {
    created_at += 1;
  }
  const partial = `${backupsDir(files)}/${newId()}.partial`;
  try {
    await files.makeDir(backupsDir(files));
    const manifest = await withScratch(services, async dir => {
      const staged = await stageLibrary(files, db, dir, created_at, onRead);
      await onRead(1);
      await zip.pack(dir, partial);
      return staged;
    });
    await checkNew(services, partial, onCheck);
    const name = backupFileName({kind, created_at, ...manifest.counts});
    await files.move(partial, backupPath(files, {name}));
    return {
      ...readBackupFileName(name),
      missing: manifest.missing_attachments.length,
    };
  } finally {
    await discard(services, partial);
  }
}

/** Deletes backups that newer ones replace, but never `latest`, whatever the clock says. */
export async function rotateBackups(files, latest, now) {
  for (const backup of outdatedBackups(await listBackups(files), now)) {
    if (backup.name !== latest.name) {
      await files.remove(backupPath(files, backup));
    }
  }
}
