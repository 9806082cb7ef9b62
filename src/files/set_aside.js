import {newId} from '../utils/ids';
import {listBackups} from './backups';
import {attachmentsDir, removeIfPresent, setAsideDir} from './places';

/**
 * Moves a closed, damaged database and its attachments out of the way of
 * `replace`, and back again if that fails.
 */
export async function withLibrarySetAside({files, sqlite}, replace) {
  const dir = `${setAsideDir(files)}/${newId()}`;
  await files.makeDir(dir);
  await sqlite.setAside(dir);
  const [attachments, aside] = [attachmentsDir(files), `${dir}/attachments`];
  try {
    if (await files.exists(attachments)) {
      await files.move(attachments, aside);
    }
    await replace();
  } catch (error) {
    if (await files.exists(aside)) {
      await removeIfPresent(files, attachments);
      await files.move(aside, attachments);
    }
    await sqlite.putBack(dir);
    throw error;
  }
}

/** Whether the files show that this phone had notes, so a new database is wrong. */
export const hadLibrary = async files =>
  (await files.exists(setAsideDir(files))) ||
  (await listBackups(files)).some(backup => backup.notes > 0);
