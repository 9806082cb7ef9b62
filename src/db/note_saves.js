import {cutLinks, linkedNoteIds} from '../rules/checklists/sources';
import {CONTENT_PARTS} from '../rules/schemas/note';
import {isSame} from '../utils/compare';
import {pick} from '../utils/lists';
import {adoptInbox, ensureDefaultFolder, isLiveFolder} from './folders';
import {markHandled} from './handled_links';
import {targetsLeadingTo} from './note_links';
import {readNote} from './note_reads';
import {checkNotes, insertCheckedNotes, updateNotes} from './notes';
import {markLinksTo, markNewest, markStale, moveToNewest} from './search_index';
import {updateSettings} from './settings';
import {trashNotes} from './trash';
import {placeAndStoreFields} from './values';
import {listVersions, takeVersions, takeVersionsBefore} from './versions';

/** A note may have been open while its folder or fields changed. */
async function withCurrentFolder(sql, note, now) {
  const stays =
    note.deleted_at !== null || (await isLiveFolder(sql, note.folder_id));
  const folder_id = stays
    ? note.folder_id
    : await ensureDefaultFolder(sql, now);
  const values = await placeAndStoreFields(sql, note.values, folder_id, {
    revive: false,
  });
  return {...note, folder_id, values};
}

/**
 * Saves the named `parts` of an open note. Gives the `note` as stored, the `sitting`
 * to hand back at the next save, and whether it `keeps_folders` as they were.
 *
 * - Without `is_edit`, as for a pin, neither its date nor its history changes.
 * - `known` is the stored note, if that need not be read.
 * - `is_blank` and `was_blank` are for a new note that was emptied again.
 * - `link_ids` are the incoming links that made the change.
 */
export async function saveNote(
  sql,
  note,
  {parts, is_edit, sitting, known, is_blank, was_blank, link_ids},
  now,
) {
  if (is_blank || was_blank) {
    await updateSettings(sql, {blank_note_id: is_blank ? note.id : null});
  }
  await markHandled(sql, link_ids, now);
  const stored = known ?? (await readNote(sql, note.id));
  if (!stored) {
    const live = {...note, deleted_at: null, trashed_with_folder: false};
    const fresh = await withCurrentFolder(sql, live, now);
    const times = {created_at: now, updated_at: now, versioned_at: now};
    const added = [{...fresh, ...times}];
    checkNotes(added);
    await insertCheckedNotes(sql, added, now);
    await markNewest(sql, [note.id]);
    await adoptInbox(sql, fresh.folder_id);
    return {note: added[0], sitting, keeps_folders: false};
  }
  const changed = parts.filter(part => !isSame(stored[part], note[part]));
  let next = {...stored, ...pick(note, changed)};
  if (changed.includes('values') || changed.includes('folder_id')) {
    next = await withCurrentFolder(sql, next, now);
    changed.push('values', 'folder_id');
  }
  const hasNewContent = changed.some(part => CONTENT_PARTS.includes(part));
  if (hasNewContent && is_edit) {
    const history = await takeVersionsBefore(sql, stored, next, sitting, now);
    sitting = history.sitting;
    next.versioned_at = history.took_any ? now : next.versioned_at;
    next.updated_at = now;
  }
  await updateNotes(sql, [next], [...new Set(changed)], now);
  if (hasNewContent) {
    await (is_edit ? moveToNewest(sql, note.id) : markStale(sql, [note.id]));
    await markLinksTo(sql, stored, next);
  }
  return {
    note: next,
    sitting,
    keeps_folders: [stored, next].every(it => it.folder_id === note.folder_id),
  };
}

/** Drops a new note that was left blank. If it has a history, Trash keeps it. */
export async function discardNote(sql, id, now) {
  await sql`UPDATE settings SET blank_note_id = NULL WHERE blank_note_id = ${id}`;
  if ((await listVersions(sql, id)).length > 0) {
    await trashNotes(sql, [id], now);
  } else {
    await sql`DELETE FROM notes WHERE id = ${id}`;
  }
}

/** Deletes a note that was just made, unless it has been changed or linked to since. */
export async function deleteIfUntouched(sql, made) {
  const stored = await readNote(sql, made.id);
  if (stored && isSame(pick(stored, Object.keys(made)), made)) {
    await sql`DELETE FROM notes WHERE id = ${made.id}
      AND NOT EXISTS (SELECT 1 FROM note_links WHERE target_id = notes.id)
      AND NOT EXISTS (SELECT 1 FROM versions WHERE note_id = notes.id)`;
  }
}

export const addIfMissing = (sql, note, now) =>
  saveNote(sql, note, {parts: [], link_ids: []}, now);

/** An earlier note, with its values in today's fields and no link that makes a circle. */
export async function fittedToLibrary(sql, note) {
  const circular = await targetsLeadingTo(
    sql,
    note.id,
    linkedNoteIds(note.checklists),
  );
  return {
    ...note,
    values: await placeAndStoreFields(sql, note.values, note.folder_id),
    checklists: cutLinks(note.checklists, circular),
  };
}

/** Gives the content that it replaced. */
export async function restoreVersion(sql, noteId, content, now) {
  const stored = await readNote(sql, noteId);
  await takeVersions(sql, [stored], 'restore', now);
  const restored = await fittedToLibrary(sql, {
    ...stored,
    ...content,
    updated_at: now,
    versioned_at: now,
  });
  await updateNotes(sql, [restored], CONTENT_PARTS, now);
  await moveToNewest(sql, noteId);
  await markLinksTo(sql, stored, restored);
  return pick(stored, CONTENT_PARTS);
}
