// What the stores hold in memory, and so read again after a change.
import {readFolders} from './folders';
import {readNotes} from './note_reads';
import {readSettings} from './settings';

export const readState = async (sql, openNoteIds = []) => ({
  folders: await readFolders(sql),
  settings: await readSettings(sql),
  notes: await readNotes(sql, openNoteIds),
});
