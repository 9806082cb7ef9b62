import {withOfferedValues} from '../rules/offers';
import {placeOf, placeValues, returnValues} from '../rules/placing';
import {Refusal} from '../rules/refusal';
import {newId} from '../utils/ids';
import {byId, groupBy, idsOf} from '../utils/lists';
import {BATCH_SIZE, inBatches, inPages} from './batches';
import {readFields} from './fields';
import {createFolder, isLiveFolder, reassignDefault} from './folders';
import {readNotes} from './note_reads';
import {insertRows, oneOf} from './statements';
import {readNoteValues, writeValues} from './values';
import {takeVersions} from './versions';

async function fieldsOfLiveFolder(sql, id) {
  if (!(await isLiveFolder(sql, id))) {
    throw new Refusal('The folder has been deleted.');
  }
  return readFields(sql, id);
}

/**
 * Moves notes to a folder, which is made first if it `is_new`. `accepted` holds, by
 * note id, offers of values to fill in. Gives a batch id.
 */
export async function moveNotes(
  sql,
  noteIds,
  {folder, accepted},
  now,
  onProgress,
) {
  const batch = {
    id: newId(),
    to_folder_id: folder.id,
    created_folder_id: folder.is_new
      ? await createFolder(sql, folder, now)
      : null,
    created_at: now,
  };
  const fields = await fieldsOfLiveFolder(sql, folder.id);
  await insertRows(sql, 'move_batches', [batch]);
  const moveSome = async ids => {
    const notes = (await readNotes(sql, ids)).filter(
      note => note.deleted_at === null && note.folder_id !== folder.id,
    );
    const moved = notes.map(({id, values}) => ({
      id,
      values: withOfferedValues(
        placeValues(values, fields),
        accepted[id] ?? [],
      ),
    }));
    await takeVersions(sql, notes, 'move', now);
    await insertRows(
      sql,
      'moved_notes',
      notes.map((note, at) => ({
        batch_id: batch.id,
        note_id: note.id,
        from_folder_id: note.folder_id,
        places: [
          ...note.values.map(placeOf),
          ...moved[at].values
            .slice(note.values.length)
            .map(({id, data}) => ({id, filled_with: data})),
        ],
      })),
    );
    await writeValues(sql, moved);
    await sql`UPDATE notes SET folder_id = ${folder.id}, versioned_at = ${now}
      WHERE id IN ${oneOf(idsOf(notes))}`;
  };
  await inBatches(noteIds, moveSome, onProgress);
  return batch.id;
}

async function returnNotes(sql, batch, folderId, moves) {
  const fields = await fieldsOfLiveFolder(sql, folderId);
  const existing = byId(await sql`SELECT id, type FROM fields`);
  const stillExists = place =>
    existing.get(place.field_id)?.type === place.type;
  const movesById = byId(moves);
  const notes = (await readNoteValues(sql, idsOf(moves)))
    .filter(note => note.folder_id === batch.to_folder_id)
    .map(({id, values}) => ({
      id,
      values: returnValues(
        values.filter(
          value =>
            !movesById
              .get(id)
              .places.some(
                it => it.id === value.id && it.filled_with === value.data,
              ),
        ),
        movesById.get(id).places.filter(stillExists),
        fields,
      ),
    }));
  await writeValues(sql, notes);
  await sql`UPDATE notes SET folder_id = ${folderId}
    WHERE id IN ${oneOf(idsOf(notes))}`;
}

export async function undoMove(sql, batchId) {
  const [batch] = await sql`SELECT * FROM move_batches WHERE id = ${batchId}`;
  if (!batch || !(await isLiveFolder(sql, batch.to_folder_id))) {
    throw new Refusal('It is too late to undo this move.');
  }
  await inPages(
    last => sql`
      SELECT note_id AS id, from_folder_id, places FROM moved_notes
      WHERE batch_id = ${batchId} AND note_id > ${last?.id ?? ''}
      ORDER BY note_id LIMIT ${BATCH_SIZE}`,
    async page => {
      for (const [folderId, moves] of groupBy(page, it => it.from_folder_id)) {
        await returnNotes(sql, batch, folderId, moves);
      }
    },
  );
  const created = batch.created_folder_id;
  const remaining =
    await sql`SELECT 1 FROM notes WHERE folder_id = ${created} LIMIT 1`;
  if (created && remaining.length === 0) {
    await reassignDefault(sql, created);
    await sql`DELETE FROM folders WHERE id = ${created}`;
  }
  await sql`DELETE FROM move_batches WHERE id = ${batchId}`;
}

export const forgetMoves = (sql, before) =>
  sql`DELETE FROM move_batches WHERE created_at < ${before}`;
