import {
  planFieldChanges,
  retypeProblem,
  reversedEdit,
} from '../rules/field_changes';
import {placeValues} from '../rules/placing';
import {Refusal} from '../rules/refusal';
import {viewAfter} from '../rules/saved_views';
import {nameKey} from '../rules/text';
import {isSame} from '../utils/compare';
import {byId, idsOf, pick} from '../utils/lists';
import {inBatches} from './batches';
import {readFields, writeFields} from './fields';
import {checkedDetails, readFolders, updateFolder} from './folders';
import {foldStaleTexts, markStale} from './search_index';
import {oneOf} from './statements';
import {readNoteValues, writeValues} from './values';

/** Notes with a value that will change, or a retained one that may revive. */
async function affectedNoteIds(sql, folderId, {altered, reviving}) {
  const names = [...altered, ...reviving].map(it => nameKey(it.name));
  const sameNamed = (await sql`SELECT id, name FROM fields`).filter(field =>
    names.includes(nameKey(field.name)),
  );
  const rows = await sql`
    SELECT note_id AS id FROM field_values WHERE field_id IN ${oneOf(idsOf(altered))}
    UNION
    SELECT note_id FROM field_values CROSS JOIN notes ON notes.id = note_id
    WHERE field_id IN ${oneOf(idsOf([...sameNamed, ...reviving]))}
      AND retained = 1 AND folder_id = ${folderId}`;
  return idsOf(rows);
}

/** A function from a note or a version to its values after the edit. */
function reshaper(folder, plan, {earlier = () => null, revive = true} = {}) {
  return ({id, folder_id = folder.id, values}) => {
    const isHere = folder_id === folder.id;
    const changed = values.map(
      value => earlier(id, value) ?? plan.change(value, isHere),
    );
    return isHere ? placeValues(changed, folder.fields, {revive}) : changed;
  };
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
  const plan = await planFor(sql, folder);
  const reshape = reshaper(folder, plan);
  await inBatches(await affectedNoteIds(sql, folder.id, plan), async ids => {
    for (const note of await readNoteValues(sql, ids)) {
      reshape(note).forEach((value, index) => {
        impact.converted += Number(value.type !== note.values[index].type);
        impact.retained += Number(
          value.retained && !note.values[index].retained,
        );
      });
    }
  });
  return impact;
}

/** Gives `replaced`: by note id or version number, each value `before` and `after`. */
async function rewriteValues(
  sql,
  folder,
  plan,
  {note_ids = [], ...options},
  report,
) {
  const reshape = reshaper(folder, plan, options);
  const altered = byId(plan.altered);
  const replaced = new Map();
  const reworded = new Set();

  function rewritten(owner) {
    const values = reshape(owner);
    const pairs = owner.values
      .map((before, at) => ({before, after: values[at]}))
      .filter(
        ({before, after}) => before !== after || altered.has(before.field_id),
      );
    replaced.set(owner.id, pairs);
    if (
      owner.folder_id &&
      pairs.some(
        ({before, after}) =>
          before.type !== after.type || before.data !== after.data,
      )
    ) {
      reworded.add(owner.id);
    }
    return isSame(values, owner.values) ? [] : [{id: owner.id, values}];
  }

  const ids = new Set([
    ...(await affectedNoteIds(sql, folder.id, plan)),
    ...note_ids,
  ]);
  await inBatches(
    [...ids],
    async some => {
      const notes = (await readNoteValues(sql, some)).flatMap(rewritten);
      await writeFields(sql, folder.id, plan.archived);
      await writeValues(sql, notes);
    },
    fraction => report(fraction / 2),
  );

  const versions =
    altered.size === 0 && !options.earlier
      ? []
      : await sql`
    SELECT seq AS id FROM notes CROSS JOIN versions ON note_id = notes.id WHERE folder_id = ${folder.id}`;
  await inBatches(idsOf(versions), async seqs => {
    const held =
      await sql`SELECT seq AS id, content -> 'values' AS "values" FROM versions
      WHERE seq IN ${oneOf(seqs)} AND json_valid(content)`;
    await sql`UPDATE versions SET content = json_set(content, '$.values', value -> 'values')
      FROM json_each(${held.flatMap(rewritten)}) WHERE seq = value ->> 'id'`;
  });
  return {replaced, reworded: [...reworded]};
}

/** Gives what `undoFolderEdit` needs. */
export async function saveFolderEdit(sql, folder, now, report, options = {}) {
  const before = byId(await readFolders(sql)).get(folder.id);
  if (!before) {
    throw new Refusal('The folder has been deleted.');
  }
  const plan = await planFor(sql, folder);
  const kept = idsOf(folder.fields);
  const losesSort =
    byId(before.fields).has(before.sort_by) && !kept.includes(before.sort_by);
  const removed =
    await sql`SELECT id, name, type FROM fields WHERE folder_id = ${folder.id} AND id NOT IN ${oneOf(kept)}`;
  const saved_views = before.saved_views.map(
    view =>
      options.earlierView?.(view) ?? viewAfter(view, folder.fields, removed),
  );
  await updateFolder(sql, folder.id, {
    ...(await checkedDetails(sql, folder, now)),
    ...(losesSort && {sort_by: 'updated', sort_descending: true}),
    saved_views,
  });
  await writeFields(
    sql,
    folder.id,
    folder.fields.filter(it => !byId(before.fields).has(it.id)),
  );
  // Values go first, while they can still be read as their old type.
  const {replaced, reworded} = await rewriteValues(
    sql,
    folder,
    plan,
    options,
    report,
  );
  await writeFields(sql, folder.id, folder.fields);
  await sql`UPDATE fields SET archived = 1 WHERE folder_id = ${folder.id} AND id NOT IN ${oneOf(kept)}`;
  await inBatches(
    reworded,
    ids => markStale(sql, ids).then(() => foldStaleTexts(sql)),
    fraction => report(0.5 + fraction / 2),
  );
  return {
    folder: {...before, fields: reversedEdit(before.fields, folder.fields)},
    made_field_ids: [...kept, ...idsOf(plan.archived)],
    lost_sort: losesSort,
    edited_views: saved_views,
    replaced,
  };
}

const CONTENT = ['id', 'field_id', 'type', 'data', 'currency', 'retained'];

/** Values return to exactly what they were. One edited since is converted back. */
export async function undoFolderEdit(
  sql,
  {folder, made_field_ids, lost_sort, edited_views, replaced},
  report,
) {
  const earlier = (id, value) =>
    replaced
      .get(id)
      ?.find(({after}) => isSame(pick(after, CONTENT), pick(value, CONTENT)))
      ?.before;
  const earlierView = view =>
    isSame(view, byId(edited_views).get(view.id))
      ? byId(folder.saved_views).get(view.id)
      : null;
  const note_ids = [...replaced.keys()].filter(id => typeof id === 'string');
  await saveFolderEdit(sql, folder, folder.updated_at, report, {
    earlier,
    earlierView,
    note_ids,
    revive: false,
  });
  if (lost_sort) {
    await updateFolder(
      sql,
      folder.id,
      pick(folder, ['sort_by', 'sort_descending']),
    );
  }
  await sql`DELETE FROM fields WHERE archived AND id IN ${oneOf(made_field_ids)}
    AND NOT EXISTS (SELECT 1 FROM field_values WHERE field_id = fields.id)`;
}
