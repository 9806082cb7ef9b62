import {unreferencedFiles} from '../db/attachments';
import {filesInSnapshots} from './backups';
import {
  attachmentPath,
  attachmentsDir,
  backupsDir,
  listIfPresent,
  removeIfPresent,
  scratchDir,
} from './paths';
import {readSetAsideClaims} from './set_aside';

/** The attachment files that no note, version or snapshot refers to. */
export async function findUnusedFiles(files, db) {
  const entries = await listIfPresent(files, attachmentsDir(files));
  const names = await db.read(sql =>
    unreferencedFiles(
      sql,
      entries.map(it => it.name),
    ),
  );
  const shared = names.length > 0 && (await filesInSnapshots(files));
  return names.filter(name => !shared.has(name));
}

export async function deleteAttachments(files, names) {
  const claims = await readSetAsideClaims(files);
  for (const name of names) {
    const kept = claims.has(name) && `${claims.get(name)}/${name}`;
    await (kept && !(await files.exists(kept))
      ? files.move(attachmentPath(files, name), kept)
      : files.remove(attachmentPath(files, name)));
  }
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
