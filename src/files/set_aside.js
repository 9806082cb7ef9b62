import {newId} from '../utils/ids';
import {listBackups} from './backups';
import {attachmentsDir, setAsideDir} from './places';

/** Moves a closed, damaged database and its attachments out of the way. */
export async function setLibraryAside({files, sqlite}) {
  const dir = `${setAsideDir(files)}/${newId()}`;
  await files.makeDir(dir);
  await sqlite.setAside(dir);
  if (await files.exists(attachmentsDir(files))) {
    await files.move(attachmentsDir(files), `${dir}/attachments`);
  }
}

/** Whether the files show that this phone had notes, so a new database is wrong. */
export const hadLibrary = async files =>
  (await files.exists(setAsideDir(files))) ||
  (await listBackups(files)).some(backup => backup.notes > 0);
