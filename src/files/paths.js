// Paths are worked out on each use: the documents folder moves between updates.
import {newId} from '../utils/ids';

export const attachmentsDir = files => `${files.documents_dir}/attachments`;
export const attachmentPath = (files, name) =>
  `${attachmentsDir(files)}/${name}`;
export const backupsDir = files => `${files.documents_dir}/backups`;
export const setAsideDir = files => `${files.documents_dir}/set-aside`;
export const scratchDir = files => `${files.cache_dir}/scratch`;
export const openedDir = files => `${files.cache_dir}/opened`;
export const importDir = files => `${files.cache_dir}/import`;
export const exportsDir = files => `${files.cache_dir}/exports`;

export const listIfPresent = async (files, dir) =>
  (await files.exists(dir)) ? files.list(dir) : [];

export async function removeIfPresent(files, path) {
  if (await files.exists(path)) {
    await files.remove(path);
  }
}

/** For leftovers: if this fails, the next sweep takes them. */
export const discard = ({files, log}, path) =>
  removeIfPresent(files, path).catch(log.recorder('Deleting a leftover file'));

export const newScratchPath = files => `${scratchDir(files)}/${newId()}`;

/** Gives `work` an empty folder, which is gone again afterwards. */
export async function withScratch(services, work) {
  const dir = newScratchPath(services.files);
  try {
    await services.files.makeDir(dir);
    return await work(dir);
  } finally {
    await discard(services, dir);
  }
}
