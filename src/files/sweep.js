import {unreferencedFiles} from '../db/attachments';
import {
  attachmentsDir,
  backupsDir,
  listIfPresent,
  removeIfPresent,
  scratchDir,
} from './paths';

/** The attachment files that nothing stored refers to. */
export async function findUnusedFiles(files, db) {
  const entries = await listIfPresent(files, attachmentsDir(files));
  return db.read(sql =>
    unreferencedFiles(
      sql,
      entries.map(it => it.name),
    ),
  );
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
