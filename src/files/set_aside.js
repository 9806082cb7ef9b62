import {newId} from '../utils/ids';
import {listBackups} from './backups';
import {
  attachmentsDir,
  discard,
  listIfPresent,
  removeIfPresent,
  setAsideDir,
} from './paths';

// In a set-aside folder, this file says that nothing has taken its place yet.
const UNFINISHED = 'unfinished';

async function putBack({files, sqlite}, dir) {
  if (await files.exists(`${dir}/attachments`)) {
    await removeIfPresent(files, attachmentsDir(files));
    await files.move(`${dir}/attachments`, attachmentsDir(files));
  }
  await removeIfPresent(files, `${dir}/${UNFINISHED}`);
  await sqlite.putBack(dir);
}

/**
 * Moves a closed, damaged database and its attachments out of the way of
 * `replace`, and back again if that fails.
 */
export async function withLibrarySetAside(services, replace) {
  const {files, sqlite} = services;
  const dir = `${setAsideDir(files)}/${newId()}`;
  await files.makeDir(dir);
  await sqlite.setAside(dir);
  try {
    await files.writeText(`${dir}/${UNFINISHED}`, '');
    if (await files.exists(attachmentsDir(files))) {
      await files.move(attachmentsDir(files), `${dir}/attachments`);
    }
    await replace();
  } catch (error) {
    await putBack({files, sqlite}, dir);
    throw error;
  }
  await discard(services, `${dir}/${UNFINISHED}`);
}

/** If the app died in the middle of that, puts the library back and says so. */
export async function undoUnfinishedSetAside({files, sqlite}) {
  for (const {name} of await listIfPresent(files, setAsideDir(files))) {
    const dir = `${setAsideDir(files)}/${name}`;
    if (await files.exists(`${dir}/${UNFINISHED}`)) {
      await putBack({files, sqlite}, dir);
      return true;
    }
  }
  return false;
}

/** Whether the files show that this phone had notes, so a new database is wrong. */
export const hadLibrary = async files =>
  (await files.exists(setAsideDir(files))) ||
  (await listBackups(files)).some(backup => backup.notes > 0);
