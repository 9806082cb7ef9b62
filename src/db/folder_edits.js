import {planFieldChanges, retypeProblem} from '../rules/field_changes';
import {placeValues} from '../rules/placing';
import {Refusal} from '../rules/refusal';
import {nameKey} from '../rules/text';
import {byId, idsOf} from '../utils/lists';
import {inBatches} from './batches';
import {readFields, writeFields} from './fields';
import {checkedDetails, updateFolder} from './folders';
import {indexNotes} from './search_index';
import {oneOf} from './statements';
import {readNoteValues, writeValues} from './values';

/** Notes with a value that will change, or a retained one that may revive. */
async function affectedNoteIds(sql, folderId, {altered, reviving}) {
  const sameNamed = (await sql`SELECT id, name, type FROM fields`).filter(
    field =>
      reviving.some(
        it =>
          it.type === field.type && nameKey(it.name) === nameKey(field.name),
      ),
  );
  const rows = await sql`
    SELECT note_id AS id FROM field_values WHERE field_id IN ${oneOf(idsOf(altered))}
    UNION
    SELECT note_id FROM field_values CROSS JOIN notes ON notes.id = note_id
    WHERE field_id IN ${oneOf(idsOf([...sameNamed, ...reviving]))}
      AND retained = 1 AND folder_id = ${folderId}`;
  return idsOf(rows);
}

/** Gives `work` batches of notes, with their `values` after the edit and `before`. */
async function forAffectedNotes(sql, folder, plan, work, onProgress) {
  const reshape = note => {
    const changed = note.values.map(plan.change);
    const isHere = note.folder_id === folder.id;
    const values = isHere ? placeValues(changed, folder.fields) : changed;
    return {id: note.id, before: note.values, values};
  };
  await inBatches(
    await affectedNoteIds(sql, folder.id, plan),
    async ids => work((await readNoteValues(sql, ids)).map(reshape)),
    onProgress,
  );
}

async function planFor(sql, folder) {
  const saved = await readFields(sql, folder.id);
  const edited = byId(folder.fields);
  const problem = saved
    .map(field => retypeProblem(field, (edited.get(field.id) ?? field).type))
    .find(Boolean);
  if (problem) {
    throw new Refusal(problem);
  }
  return planFieldChanges(saved, folder.fields);
}

/** How many values saving this folder would convert, and how many retain. */
export async function measureFolderEdit(sql, folder) {
  const impact = {converted: 0, retained: 0};
  await forAffectedNotes(sql, folder, await planFor(sql, folder), notes => {
    for (const {before, values} of notes) {
      values.forEach((value, index) => {
        impact.converted += Number(value.type !== before[index].type);
        impact.retained += Number(value.retained && !before[index].retained);
      });
    }
  });
  return impact;
}

const readsDifferently = ({before, values}) =>
  values.some(
    ({type, data}, at) => type !== before[at].type || data !== before[at].data,
  );

export async function saveFolderEdit(sql, folder, now, onProgress) {
  const plan = await planFor(sql, folder);
  const kept = oneOf(idsOf(folder.fields));
  await updateFolder(sql, folder.id, await checkedDetails(sql, folder, now));
  await writeFields(sql, folder.id, plan.added);
  // Values go first, while they can still be read as their old type.
  const reworded = [];
  const rewrite = notes => {
    reworded.push(...idsOf(notes.filter(readsDifferently)));
    return writeValues(sql, notes);
  };
  await forAffectedNotes(sql, folder, plan, rewrite, fraction =>
    onProgress(fraction / 2),
  );
  await writeFields(sql, folder.id, folder.fields);
  await sql`UPDATE fields SET archived = 1
    WHERE folder_id = ${folder.id} AND id NOT IN ${kept}`;
  await sql`UPDATE folders SET sort_by = 'updated', sort_descending = 1
    WHERE id = ${folder.id} AND sort_by NOT IN ('updated', 'title')
      AND sort_by NOT IN ${kept}`;
  await inBatches(
    reworded,
    ids => indexNotes(sql, ids),
    fraction => onProgress(0.5 + fraction / 2),
  );
}
