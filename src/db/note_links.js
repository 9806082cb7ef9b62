import {linkedNoteIds, withLinkLabels} from '../rules/checklists/sources';
import {byId, idsOf} from '../utils/lists';
import {oneOf} from './statements';

/**
 * Those of `targetIds` that are the note or lead back to it. Links from notes
 * in Trash count, so that restoring one can never close a circle.
 */
export async function targetsLeadingTo(sql, noteId, targetIds) {
  const rows = await sql`
    WITH RECURSIVE reached (start_id, note_id) AS (
      SELECT value, value FROM json_each(${targetIds})
      UNION
      SELECT start_id, target_id FROM reached JOIN note_links USING (note_id)
    )
    SELECT start_id AS id FROM reached WHERE note_id = ${noteId}`;
  return idsOf(rows);
}

/** A map of `{label, folder_id, deleted_at}`, lacking the notes that are gone. */
export const readLinkTargets = async (sql, ids) =>
  byId(
    await sql`SELECT id, label, folder_id, deleted_at FROM notes WHERE id IN ${oneOf(ids)}`,
  );

export async function withCurrentLinkLabels(sql, notes) {
  const ids = linkedNoteIds(notes.flatMap(note => note.checklists));
  if (ids.length === 0) {
    return notes;
  }
  const targets = await readLinkTargets(sql, ids);
  return notes.map(note => ({
    ...note,
    checklists: note.checklists.map(block => withLinkLabels(block, targets)),
  }));
}
