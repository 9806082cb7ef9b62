import {storedFileName} from '../rules/file_names';
import {pastLimit} from '../rules/limits';
import {Refusal} from '../rules/refusal';
import {fileSize} from '../rules/words';
import {newId} from '../utils/ids';
import {attachmentPath, attachmentsDir, removeIfPresent} from './paths';

/** Whether a stored file is there, with the content that its name promises. */
export async function isIntact(files, fileName) {
  const path = attachmentPath(files, fileName);
  return (
    (await files.exists(path)) && fileName.startsWith(await files.sha256(path))
  );
}

/**
 * Copies a file in beside the other attachments. It gets its name only when
 * whole, and replaces a file of that name only if that one is damaged.
 */
export async function storeFile(files, source, fileName) {
  const target = attachmentPath(files, fileName);
  if (await isIntact(files, fileName)) {
    return;
  }
  const partial = attachmentPath(files, `${newId()}.partial`);
  await files.makeDir(attachmentsDir(files));
  await files.copy(source, partial);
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
  const sha256 = await files.sha256(path);
  const file_name = storedFileName(sha256, name);
  return {id: newId(), file_name, name, mime_type, bytes, sha256, inline};
}
