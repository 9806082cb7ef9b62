// Brings chosen notes back from a backup, and leaves the rest of the library alone.
import {salvageNote} from '../rules/salvage';
import {CONTENT_PARTS} from '../rules/schemas/note';
import {newId} from '../utils/ids';
import {pick} from '../utils/lists';
import {createFolder, readLiveFolders} from './folders';
import {fittedToLibrary, restoreVersion} from './note_saves';
import {readNote} from './note_reads';
import {addNotes} from './notes';
import {restoreFolder, restoreNotes, trashNotes} from './trash';
import {addVersions} from './versions';

/** The note's own folder, out of Trash if need be; else its namesake; else made anew. */
async function findOrMakeFolder(sql, folder, now) {
  await restoreFolder(sql, folder.id, {alone: true});
  const live = await readLiveFolders(sql);
  const found =
    live.find(it => it.id === folder.id) ??
    live.find(it => it.name_key === folder.name_key);
  // The old fields' ids may still belong to retained values.
  const fields = folder.fields.map(field => ({...field, id: newId()}));
  return found?.id ?? createFolder(sql, {...folder, fields}, now);
}

/**
 * `readBatches` hands `{note, folder, versions}` to its callback. A note that is
 * still here keeps its present state as a version. Gives what `undoBringBack` needs.
 */
export async function bringBackNotes(sql, readBatches, now) {
  const done = {added: [], replaced: []};

  async function bringBack({note, folder, versions}, addBatch) {
    const present = await readNote(sql, note.id);
    if (present?.deleted_at !== null) {
      done.added.push(note.id);
    }
    if (!present) {
      const folder_id = await findOrMakeFolder(sql, folder, now);
      await addBatch([await fittedToLibrary(sql, {...note, folder_id})]);
      await addVersions(sql, versions);
      return;
    }
    await restoreNotes(sql, [note.id], now);
    if (present.updated_at !== note.updated_at) {
      await restoreVersion(sql, note.id, pick(note, CONTENT_PARTS), now);
      done.replaced.push(present);
    }
  }

  const addAll = addBatch =>
    readBatches(async batch => {
      for (const item of batch) {
        await bringBack(item, addBatch);
      }
    });
  await addNotes(sql, addAll, now, {from_backup: true});
  return done;
}

export async function undoBringBack(sql, {added, replaced}, now) {
  for (const note of replaced) {
    await restoreVersion(
      sql,
      note.id,
      pick(salvageNote(note), CONTENT_PARTS),
      now,
    );
  }
  await trashNotes(sql, added, now);
}
