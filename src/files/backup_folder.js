// The folder outside the app. Each install writes only inside a folder of its
// own there, `dir`, which holds its snapshots and one set of attachments.
import {damaged, readManifest} from '../rules/backup_format';
import {newestFirst, readBackupName} from '../rules/backup_names';
import {outdatedBackups} from '../rules/backup_rotation';
import {sliceForDay} from '../rules/dates';
import {isStoredFileName} from '../rules/file_names';
import {Refusal} from '../rules/refusal';
import {newId} from '../utils/ids';
import {chunk, sum} from '../utils/lists';
import {gatherFiles, matchesName} from './attachments';
import {backupPath} from './backups';
import {
  attachmentsDir,
  listIfPresent,
  removeIfPresent,
  withScratch,
} from './paths';
import {
  isSnapshotIntact,
  openSnapshot,
  readSnapshotManifest,
  snapshotParts,
} from './snapshots';

const INSTALL_DIR = /^Sheaf backups [a-f\d]{8}$/;

const UPLOADS_AT_ONCE = 20;
const RECHECKED_EACH_DAY = 20;

export const newInstallDir = () => `Sheaf backups ${newId().slice(-8)}`;

/** The service, for the paths inside one install's folder. */
function connect({backup_folder}, {token, dir}) {
  const methods = [
    'list',
    'makeDir',
    'upload',
    'download',
    'readText',
    'sha256',
    'remove',
  ];
  const call =
    method =>
    (path, ...rest) =>
      backup_folder[method](
        token,
        [dir, path].filter(Boolean).join('/'),
        ...rest,
      );
  return Object.fromEntries(methods.map(method => [method, call(method)]));
}

/** Newest first. The manifest is copied last, so without it one `is_unfinished`. */
async function listSnapshots(folder) {
  const snapshots = [];
  for (const {name, is_dir} of await folder.list('')) {
    if (is_dir && readBackupName(name)) {
      const entries = await folder.list(name);
      const {manifest, data} = snapshotParts(entries);
      const isWhole =
        manifest &&
        data &&
        manifest.includes(await folder.sha256(`${name}/${manifest}`));
      const bytes = sum(entries.map(entry => entry.bytes));
      snapshots.push({
        ...readBackupName(name),
        bytes,
        parts: [manifest, data],
        is_unfinished: !isWhole,
      });
    }
  }
  return snapshots.sort(newestFirst);
}

/** The backups of every install in a chosen folder, which may be one install's own. */
export async function listRemoteBackups(services, token) {
  const installs = (await services.backup_folder.list(token, ''))
    .map(entry => entry.name)
    .filter(name => INSTALL_DIR.test(name));
  const backups = [];
  for (const remote of ['', ...installs].map(dir => ({token, dir}))) {
    const snapshots = await listSnapshots(connect(services, remote));
    backups.push(
      ...snapshots.filter(it => !it.is_unfinished).map(it => ({...it, remote})),
    );
  }
  return backups.sort((a, b) => b.created_at - a.created_at);
}

async function fileFetcher({files}, folder, dir) {
  const present = new Set(
    (await folder.list('attachments')).map(it => it.name),
  );
  return async fileName => {
    const path = `${dir}/${fileName}`;
    if (present.has(fileName)) {
      await removeIfPresent(files, path);
      await folder.download(`attachments/${fileName}`, path);
    }
    return path;
  };
}

export async function openRemoteSnapshot(services, {name, parts, remote}, dir) {
  const folder = connect(services, remote);
  for (const part of parts) {
    await folder.download(`${name}/${part}`, `${dir}/${part}`);
  }
  const fetchFile = await fileFetcher(services, folder, dir);
  return {...(await openSnapshot(services, dir, dir)), fetchFile};
}

const arrivedWhole = async (folder, dir, name) =>
  name.includes(await folder.sha256(`${dir}/${name}`));

/**
 * Copies the `{name, bytes}` entries that are not there yet, and reads each back.
 * It also reads back the day's share of the others. Gives those that are damaged here.
 */
async function uploadMissing({clock, files}, folder, entries, from, to) {
  await folder.makeDir(to);
  const sizes = new Map((await folder.list(to)).map(it => [it.name, it.bytes]));
  const rechecked = new Set(
    sliceForDay(entries, RECHECKED_EACH_DAY, clock.now()),
  );
  const damagedHere = [];
  for (const some of chunk(entries, UPLOADS_AT_ONCE)) {
    const sent = [];
    for (const entry of some) {
      const {name, bytes} = entry;
      // A file that is only in the cloud has no size.
      const hasItsSize = [bytes, null].includes(sizes.get(name));
      if (
        hasItsSize &&
        (!rechecked.has(entry) || (await arrivedWhole(folder, to, name)))
      ) {
        continue;
      }
      if (!(await matchesName(files, `${from}/${name}`, name))) {
        damagedHere.push(name);
        continue;
      }
      if (sizes.has(name)) {
        await folder.remove(`${to}/${name}`);
      }
      await folder.upload(`${to}/${name}`, `${from}/${name}`);
      sent.push(name);
    }
    for (const name of sent) {
      if (!(await arrivedWhole(folder, to, name))) {
        for (const unproven of sent.slice(sent.indexOf(name))) {
          await folder.remove(`${to}/${unproven}`);
        }
        throw new Refusal('A file did not arrive whole in the backup folder.');
      }
    }
  }
  return damagedHere;
}

/** A phone cloned from this one starts with the same `dir`, and so shows up in it. */
export async function hasOtherWriter(services, remote, ownBackups) {
  const copied = readBackupName(remote.copied);
  const entries = await connect(services, remote).list('');
  return entries.some(
    ({name}) =>
      name !== remote.copied &&
      readBackupName(name)?.serial > copied?.serial &&
      !ownBackups.some(it => it.name === name),
  );
}

export async function isInFolder(services, remote, {name}) {
  const {manifest, data} = snapshotParts(
    await connect(services, remote).list(name),
  );
  return !!(manifest && data);
}

/**
 * Copies a snapshot and its attachments, and gives any that are too damaged to copy.
 * Run again, it carries on where it stopped.
 */
export async function copyToFolder(services, remote, backup) {
  const {files} = services;
  const folder = connect(services, remote);
  const dir = backupPath(files, backup);
  if (!(await isSnapshotIntact(files, dir))) {
    throw damaged('it has been altered');
  }
  const {attachments} = await readSnapshotManifest(files, dir);
  const stored = await listIfPresent(files, attachmentsDir(files));
  const damagedHere = await uploadMissing(
    services,
    folder,
    stored.filter(it => attachments[it.name]),
    attachmentsDir(files),
    'attachments',
  );
  const entries = await files.list(dir);
  const {data, manifest} = snapshotParts(entries);
  const parts = [data, manifest].map(name =>
    entries.find(it => it.name === name),
  );
  await uploadMissing(services, folder, parts, dir, backup.name);
  return damagedHere;
}

/** Deletes this install's outdated snapshots, and the files that only they used. */
export async function rotateFolder(services, remote, now, clockJumpedAt) {
  const folder = connect(services, remote);
  const snapshots = await listSnapshots(folder);
  const whole = snapshots.filter(it => !it.is_unfinished);
  if (outdatedBackups(whole, now, clockJumpedAt).length > 0) {
    for (const snapshot of whole) {
      if (!(await arrivedWhole(folder, snapshot.name, snapshot.parts[1]))) {
        snapshot.kind = 'damaged';
      }
    }
  }
  const outdated = [
    ...snapshots.filter(it => it.is_unfinished),
    ...outdatedBackups(whole, now, clockJumpedAt),
  ];
  if (outdated.length === 0) {
    return;
  }
  const used = {};
  for (const {name, parts} of whole.filter(it => !outdated.includes(it))) {
    Object.assign(
      used,
      readManifest(await folder.readText(`${name}/${parts[0]}`), 'snapshot')
        .attachments,
    );
  }
  for (const {name} of outdated) {
    await folder.remove(name);
  }
  for (const {name} of await folder.list('attachments')) {
    if (isStoredFileName(name) && !used[name]) {
      await folder.remove(`attachments/${name}`);
    }
  }
}

/** Replaces damaged attachments with the folder's copies. Gives those that it lacks. */
export const repairFromFolder = (services, remote, fileNames) =>
  withScratch(services, async dir => {
    const fetchFile = await fileFetcher(
      services,
      connect(services, remote),
      dir,
    );
    const {lost, store} = await gatherFiles(
      services.files,
      {fetchFile},
      fileNames,
    );
    await store();
    return lost;
  });
