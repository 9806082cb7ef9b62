import {replaceAllRecords} from '../db/library_restore';
import {migrate} from '../db/migrate';
import {openTemporary} from '../db/snapshots';
import {newId} from '../utils/ids';
import {noop} from '../utils/tasks';
import {openArchive} from './archive_reader';
import {openRemoteSnapshot} from './backup_folder';
import {backupPath} from './backups';
import {discard, openedDir} from './paths';
import {openSnapshot} from './snapshots';

function openByType(services, backup, dir, report) {
  if (backup.remote) {
    return openRemoteSnapshot(services, backup, dir);
  }
  const path = backup.path ?? backupPath(services.files, backup);
  return backup.is_archive
    ? openArchive(services, path, dir, report)
    : openSnapshot(services, path, dir);
}

/**
 * Opens and checks a snapshot or an archive, wherever it is. Either gives:
 *
 * - `created_at` and `counts`;
 * - `attachments`, what to call each file in a message;
 * - `readRecords(onBatch)`, after which `damaged_notes` has the labels of any;
 * - `are_checked`, if every record has already passed its schema;
 * - `fetchFile(fileName)`, the path of its own copy of a file, if it has one;
 * - `close()`, which must be called.
 */
export async function openBackup(services, backup, report = noop) {
  const dir = `${openedDir(services.files)}/${newId()}`;
  try {
    await services.files.makeDir(dir);
    const opened = await openByType(services, backup, dir, report);
    return Object.assign(opened, {
      async close() {
        await opened.db
          ?.close()
          .catch(services.log.recorder('Closing a backup'));
        await discard(services, dir);
      },
    });
  } catch (error) {
    await discard(services, dir);
    throw error;
  }
}

/** Gives an open archive the `db` that a snapshot already has. */
export async function loadForReading(services, opened, report) {
  opened.db ??= await openTemporary(services, async sql => {
    await sql`BEGIN`;
    await migrate(sql, 0);
    await replaceAllRecords(sql, opened, services.clock.now(), report);
    await sql`COMMIT`;
  });
}
