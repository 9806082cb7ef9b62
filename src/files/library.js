import {discardNote} from '../db/note_saves';
import {openDatabase} from '../db/open';
import {readSettings} from '../db/settings';
import {Refusal} from '../rules/refusal';
import {hadLibrary, undoUnfinishedSetAside} from './set_aside';

/** Opens the database, but never an empty one in place of notes that were here. */
export async function openLibrary(services, whileUpgrading) {
  const db = await openDatabase(services, whileUpgrading);
  const {blank_note_id, change_count} = await db.read(readSettings);
  const isNew = change_count === 0;
  if (blank_note_id) {
    await db
      .write(sql => discardNote(sql, blank_note_id, services.clock.now()))
      .catch(services.log.recorder('Discarding a blank note'));
  }
  if (!isNew || !(await hadLibrary(services.files))) {
    return db;
  }
  await db.close();
  if (await undoUnfinishedSetAside(services)) {
    return openLibrary(services, whileUpgrading);
  }
  throw new Refusal('Their database is missing. Restore a backup.');
}
