// A snapshot's folder holds a manifest and the library's tables, which are zipped
// afterwards. Each has its SHA-256 in its name. Attachments are not copied.
import {readAttachmentNames} from '../db/attachments';
import {findDamagedNotes} from '../db/damage';
import {readSoundRecords} from '../db/library_records';
import {readSettings} from '../db/settings';
import {loadSnapshot, openTemporary, writeSnapshot} from '../db/snapshots';
import {FORMAT, damaged, readManifest} from '../rules/backup_format';
import {matchesName} from './attachments';
import {withScratch} from './paths';

const MANIFEST = /^manifest-[a-f\d]{64}\.json$/;
const ZIPPED = /^library-[a-f\d]{64}\.zip$/;
const UNZIPPED = /^library-[a-f\d]{64}\.sqlite$/;

/** The names of a snapshot's `manifest` and `data`, among its folder's entries. */
export function snapshotParts(entries) {
  const find = pattern => entries.find(({name}) => pattern.test(name))?.name;
  return {
    manifest: find(MANIFEST),
    data: find(ZIPPED) ?? find(UNZIPPED),
    unzipped: find(UNZIPPED),
  };
}

async function nameByContent(files, path, dir, stem, extension) {
  await files.move(
    path,
    `${dir}/${stem}-${await files.sha256(path)}.${extension}`,
  );
}

async function checkedPath(files, dir, part) {
  const name = snapshotParts(await files.list(dir))[part];
  if (!name || !(await matchesName(files, `${dir}/${name}`, name))) {
    throw damaged(`its ${part} has been altered`);
  }
  return `${dir}/${name}`;
}

/**
 * Writes a snapshot into an empty folder. Gives its `manifest`, whether the
 * database `is_sound`, and its `damaged_notes`.
 */
export async function takeSnapshot(files, db, dir, now) {
  const {counts, attachments, ...health} = await db.read(async sql => ({
    ...(await writeSnapshot(sql, `${dir}/library`)),
    attachments: await readAttachmentNames(sql),
    damaged_notes: await findDamagedNotes(sql),
    change_count: (await readSettings(sql)).change_count,
  }));
  const manifest = {
    ...FORMAT,
    created_at: now,
    counts: {...counts, attachments: Object.keys(attachments).length},
    attachments,
  };
  await files.writeText(`${dir}/manifest`, JSON.stringify(manifest));
  await nameByContent(files, `${dir}/library`, dir, 'library', 'sqlite');
  await nameByContent(files, `${dir}/manifest`, dir, 'manifest', 'json');
  return {manifest, ...health};
}

/** Zips a snapshot's tables, and deletes the originals once the zip is proven. */
export async function compressSnapshot(services, dir) {
  const {files, zip} = services;
  const {data, unzipped} = snapshotParts(await files.list(dir));
  if (unzipped && data === unzipped) {
    await withScratch(services, async scratch => {
      await files.makeDir(`${scratch}/in`);
      await files.copy(`${dir}/${data}`, `${scratch}/in/${data}`);
      await zip.pack(`${scratch}/in`, `${scratch}/library.zip`);
      await zip.unpack(`${scratch}/library.zip`, `${scratch}/out`);
      await checkedPath(files, `${scratch}/out`, 'data');
      await nameByContent(
        files,
        `${scratch}/library.zip`,
        dir,
        'library',
        'zip',
      );
    });
  }
  if (unzipped) {
    await files.remove(`${dir}/${unzipped}`);
  }
}

export const readSnapshotManifest = async (files, dir) =>
  readManifest(
    await files.readText(await checkedPath(files, dir, 'manifest')),
    'snapshot',
  );

export async function isSnapshotIntact(files, dir) {
  const {manifest, data} = snapshotParts(await files.list(dir));
  const isThere = async name =>
    !!name && matchesName(files, `${dir}/${name}`, name);
  return (await isThere(manifest)) && isThere(data);
}

/** Checks a snapshot and loads it into a temporary database, `db`. See `openBackup`. */
export async function openSnapshot(services, dir, scratch) {
  const {files, zip} = services;
  const {attachments, ...manifest} = await readSnapshotManifest(files, dir);
  let path = await checkedPath(files, dir, 'data');
  if (path.endsWith('.zip')) {
    await zip.unpack(path, `${scratch}/unzipped`);
    path = await checkedPath(files, `${scratch}/unzipped`, 'data');
  }
  const db = await openTemporary(services, sql =>
    loadSnapshot(sql, path, manifest.format_version),
  );
  const damaged_notes = new Set();
  return {
    ...manifest,
    attachments,
    db,
    damaged_notes,
    readRecords: onBatch =>
      readSoundRecords(db, onBatch, label => damaged_notes.add(label)),
    fetchFile: () => null,
  };
}
