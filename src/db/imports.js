import {createNoteMaker, planFields} from '../rules/import/drafts';
import {newFolder} from '../rules/templates';
import {numberRepeats} from '../rules/text';
import {newId} from '../utils/ids';
import {groupBy, idsOf} from '../utils/lists';
import {inBatches} from './batches';
import {readFields, writeFields} from './fields';
import {createFolder, isLiveFolder, readLiveFolders} from './folders';
import {addNotes} from './notes';
import {oneOf} from './statements';
import {trashNotes} from './trash';

/** Those of the keys that an earlier import made a note of. A note's id starts with its key. */
export async function readImportedKeys(sql, keys) {
  const rows =
    await sql`SELECT value ->> 0 AS id FROM json_each(${keys}) WHERE EXISTS (
    SELECT 1 FROM notes WHERE notes.id > value ->> 0 AND notes.id < (value ->> 0) || '~' AND (deleted_at IS NULL OR value ->> 1))`;
  return new Set(idsOf(rows));
}

/**
 * Adds the drafts that `readDrafts` hands over, each to its group's folder.
 * `beforeAdding(notes)` stores their files. Gives what `undoImport` needs.
 */
export async function importDrafts(
  sql,
  {groups, readDrafts, beforeAdding, locale},
  now,
) {
  const done = {
    note_ids: [],
    count: 0,
    folder_ids: [],
    made_folder_ids: [],
    made_field_ids: [],
  };
  const makers = new Map();
  const suffix = newId().slice(-8);

  async function prepare({folder_id, name, columns}) {
    const isNew = !(await isLiveFolder(sql, folder_id));
    const free = numberRepeats((await readLiveFolders(sql)).map(it => it.name))(
      name,
    );
    const id = isNew
      ? await createFolder(sql, newFolder({name: free}), now)
      : folder_id;
    const existing = await readFields(sql, id);
    const plan = planFields(columns, existing);
    await writeFields(sql, id, [...existing, ...plan.added]);
    done.folder_ids.push(id);
    done.made_folder_ids.push(...(isNew ? [id] : []));
    done.made_field_ids.push(...idsOf(plan.added));
    return createNoteMaker(id, plan.columns, {now, locale});
  }

  const supply = addBatch =>
    readDrafts(async drafts => {
      const notes = [];
      for (const [id, some] of groupBy(drafts, it => it.group_id)) {
        makers.set(id, makers.get(id) ?? (await prepare(groups[id])));
        const {noteFrom, archived} = makers.get(id);
        notes.push(
          ...some.map(draft =>
            noteFrom({...draft, id: `${draft.key}-${suffix}`}),
          ),
        );
        await writeFields(sql, null, [...archived.values()]);
      }
      await beforeAdding(notes);
      await addBatch(notes);
      done.note_ids.push(...idsOf(notes));
      done.count += notes.filter(note => note.deleted_at === null).length;
    });
  await addNotes(sql, supply, now);
  makers.forEach(({archived}) =>
    done.made_field_ids.push(...idsOf([...archived.values()])),
  );
  return done;
}

/** A note that has been edited since goes to Trash, and the rest simply go. */
export async function undoImport(
  sql,
  {note_ids, made_folder_ids, made_field_ids},
  now,
  report,
) {
  await inBatches(
    note_ids,
    async some => {
      await sql`DELETE FROM notes WHERE id IN ${oneOf(some)} AND versioned_at = 0`;
      await trashNotes(sql, some, now);
    },
    report,
  );
  await sql`DELETE FROM fields WHERE id IN ${oneOf(made_field_ids)}
    AND NOT EXISTS (SELECT 1 FROM field_values WHERE field_id = fields.id)`;
  await sql`DELETE FROM folders WHERE id IN ${oneOf(made_folder_ids)}
    AND NOT EXISTS (SELECT 1 FROM notes WHERE folder_id = folders.id)`;
}
