import {unreferencedFiles} from '../db/attachments';
import {inBatches} from '../db/batches';
import {
  attachmentPath,
  attachmentsDir,
  backupsDir,
  listIfPresent,
  removeIfPresent,
  scratchDir,
} from './paths';

/**
 * Deletes attachment files that nothing stored refers to and `isInUse` does not
 * claim. Writes wait meanwhile, so none can gain a reference as it goes.
 */
export async function sweepAttachments(files, db, isInUse) {
  const names = (await listIfPresent(files, attachmentsDir(files))).map(
    it => it.name,
  );
  const unreferenced = some => db.read(sql => unreferencedFiles(sql, some));
  await inBatches(names, async some => {
    if ((await unreferenced(some)).length === 0) {
      return;
    }
    await db.holdWrites(async () => {
      for (const name of await unreferenced(some)) {
        if (!isInUse(name)) {
          await removeIfPresent(files, attachmentPath(files, name));
        }
      }
    });
  });
}

/** Deletes what interrupted work left behind. Run it while none is under way. */
export async function sweepLeftovers(files) {
  await removeIfPresent(files, scratchDir(files));
  for (const {name} of await listIfPresent(files, backupsDir(files))) {
    if (name.endsWith('.partial')) {
      await files.remove(`${backupsDir(files)}/${name}`);
    }
  }
}
