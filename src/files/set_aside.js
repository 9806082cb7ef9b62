// A damaged database is moved to a folder of its own, with a list of the
// attachments that it may refer to. Those join it once nothing else needs them.
import {newId} from '../utils/ids';
import {listBackups} from './backups';
import {
  attachmentsDir,
  discard,
  listIfPresent,
  removeIfPresent,
  setAsideDir,
} from './paths';

const ATTACHMENT_LIST = 'attachments.txt';
// This file says that nothing has taken the database's place yet.
const UNFINISHED = 'unfinished';

const setAsideDirs = async files =>
  (await listIfPresent(files, setAsideDir(files))).map(
    ({name}) => `${setAsideDir(files)}/${name}`,
  );

async function putBack({files, sqlite}, dir) {
  await sqlite.putBack(dir);
  await removeIfPresent(files, `${dir}/${UNFINISHED}`);
  await removeIfPresent(files, `${dir}/${ATTACHMENT_LIST}`);
}

/** Moves a closed database out of the way of `replace`, and back if that fails. */
export async function withLibrarySetAside(services, replace) {
  const {files, sqlite} = services;
  const dir = `${setAsideDir(files)}/${newId()}`;
  const attachments = await listIfPresent(files, attachmentsDir(files));
  await files.makeDir(dir);
  await files.writeText(
    `${dir}/${ATTACHMENT_LIST}`,
    attachments.map(it => it.name).join('\n'),
  );
  await sqlite.setAside(dir);
  try {
    await files.writeText(`${dir}/${UNFINISHED}`, '');
    await replace();
  } catch (error) {
    await putBack(services, dir);
    throw error;
  }
  await discard(services, `${dir}/${UNFINISHED}`);
}

/** If the app died in the middle of that, puts the library back and says so. */
export async function undoUnfinishedSetAside(services) {
  for (const dir of await setAsideDirs(services.files)) {
    if (await services.files.exists(`${dir}/${UNFINISHED}`)) {
      await putBack(services, dir);
      return true;
    }
  }
  return false;
}

/** By file name, the folder of the set-aside database that claims an attachment. */
export async function readSetAsideClaims(files) {
  const claims = new Map();
  for (const dir of await setAsideDirs(files)) {
    if (await files.exists(`${dir}/${ATTACHMENT_LIST}`)) {
      const list = await files.readText(`${dir}/${ATTACHMENT_LIST}`);
      list.split('\n').forEach(name => claims.set(name, dir));
    }
  }
  return claims;
}

/** Whether the files show that this phone had notes, so a new database is wrong. */
export const hadLibrary = async files =>
  (await files.exists(setAsideDir(files))) ||
  (await listBackups(files)).some(backup => backup.notes > 0);
