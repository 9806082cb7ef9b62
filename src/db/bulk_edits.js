import {isSame} from '../utils/compare';
import {byId, idsOf} from '../utils/lists';
import {inBatches} from './batches';
import {readNotes} from './note_reads';
import {updateNotes} from './notes';
import {foldStaleTexts, indexByDate, markNewest} from './search_index';
import {placeAndStoreFields} from './values';
import {takeVersions} from './versions';

/** Makes one of `rules/bulk_edits` on many notes. Gives what `undoBulkEdit` needs. */
export async function editInBulk(sql, ids, {part, apply, recall}, now, report) {
  const edited = [];
  await inBatches(
    ids,
    async some => {
      const notes = (await readNotes(sql, some)).filter(
        note => note.deleted_at === null && !isSame(apply(note), note[part]),
      );
      await takeVersions(sql, notes, 'edit', now);
      const changed = notes.map(note => ({
        ...note,
        [part]: apply(note),
        updated_at: now,
        versioned_at: now,
      }));
      await updateNotes(sql, changed, [part], now);
      await markNewest(sql, idsOf(changed));
      await foldStaleTexts(sql);
      edited.push(
        ...notes.map((note, at) => ({
          id: note.id,
          updated_at: note.updated_at,
          states: [note, changed[at]].map(recall),
        })),
      );
    },
    report,
  );
  return {edited, at: now};
}

/** Later edits stay. A note that has none gets its date back too. */
export function undoBulkEdit(sql, {part, revert}, {edited, at}, report) {
  async function undoSome(some, index) {
    const earlier = byId(some);
    const notes = await readNotes(sql, idsOf(some));
    for (const note of notes) {
      const {states, updated_at} = earlier.get(note.id);
      const known = note.values.map(it => it.field_id);
      note[part] = revert(note, ...states);
      note.updated_at = note.updated_at === at ? updated_at : note.updated_at;
      if (note.values.some(it => !known.includes(it.field_id))) {
        note.values = await placeAndStoreFields(
          sql,
          note.values,
          note.folder_id,
          {revive: false},
        );
      }
    }
    await updateNotes(sql, notes, [part], at);
    await index(notes);
  }
  return indexByDate(sql, index =>
    inBatches(edited, some => undoSome(some, index), report),
  );
}
