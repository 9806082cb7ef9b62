import {storedFileName} from '../rules/file_names';
import {pastLimit} from '../rules/limits';
import {Refusal} from '../rules/refusal';
import {fileSize} from '../rules/words';
import {newId} from '../utils/ids';
import {noop} from '../utils/tasks';
import {attachmentPath, attachmentsDir, removeIfPresent} from './paths';

/** Whether a file is there, with the content that the SHA-256 in `name` promises. */
export const matchesName = async (files, path, name) =>
  (await files.exists(path)) && name.includes(await files.sha256(path));

export const isIntact = (files, fileName) =>
  matchesName(files, attachmentPath(files, fileName), fileName);

/**
 * Moves a temporary file in beside the other attachments. It gets its name only
 * when whole, and replaces a file of that name only if that one is damaged.
 */
export async function storeFile(files, source, fileName) {
  const target = attachmentPath(files, fileName);
  if (await isIntact(files, fileName)) {
    return;
  }
  const partial = attachmentPath(files, `${newId()}.partial`);
  await files.makeDir(attachmentsDir(files));
  await files.move(source, partial);
  await removeIfPresent(files, target);
  await files.move(partial, target);
}

/** The attachment that a picked file would become. */
export async function describeAttachment(files, picked, inline) {
  const {path, name, mime_type, bytes} = picked;
  const problem = pastLimit('attachment', bytes);
  if (problem) {
    throw new Refusal(`“${name}” is ${fileSize(bytes)}. ${problem}`);
  }
  if (picked.error) {
    throw picked.error;
  }
  if (inline && picked.is_damaged) {
    throw new Refusal(`“${name}” is damaged, and cannot be shown.`);
  }
  const sha256 = await files.sha256(path);
  const file_name = storedFileName(sha256, name);
  return {id: newId(), file_name, name, mime_type, bytes, sha256, inline};
}

/**
 * Looks in an open backup for those of the files that the phone lacks. Gives the
 * names that are `lost`, and a function to `store` the rest.
 */
export async function gatherFiles(files, opened, fileNames, report = noop) {
  const found = new Map();
  const lost = [];
  for (const [index, name] of fileNames.entries()) {
    if (!(await isIntact(files, name))) {
      const path = await opened.fetchFile(name);
      if (path && (await matchesName(files, path, name))) {
        found.set(name, path);
      } else {
        lost.push(name);
      }
    }
    report((index + 1) / fileNames.length);
  }
  async function store() {
    for (const [name, path] of found) {
      await storeFile(files, path, name);
    }
  }
  return {lost, store};
}

/** `paths` says, by stored name, where each attachment's file is now. */
export async function storeFiles(files, attachments, paths) {
  for (const {file_name} of attachments) {
    await storeFile(files, paths.get(file_name), file_name);
  }
}
