// A row is what a card or a line of the table shows of a note.
import {naturalKey} from '../rules/folding';
import {tidy} from '../rules/text';
import {byId} from '../utils/lists';
import {jsonObject} from './columns';
import {HAS_REMINDER, passing} from './note_filters';
import {clause, oneOf, readMany} from './statements';
import {VALUES} from './values';

const ROW = jsonObject(
  [
    'id',
    'folder_id',
    'label',
    'excerpt',
    'tags',
    'pinned',
    'created_at',
    'updated_at',
    'item_count',
    'ticked_count',
  ],
  {
    has_reminder: passing([HAS_REMINDER], 'n.id').text,
    photo:
      '(SELECT file_name FROM attachments WHERE note_id = n.id AND inline)',
    values: VALUES,
  },
);

/** Rows in the order of `ids`. */
export async function readRows(sql, ids) {
  const rows = byId(
    await readMany(sql, ROW, clause`notes n WHERE n.id IN ${oneOf(ids)}`),
  );
  return ids.map(id => rows.get(id)).filter(Boolean);
}

/** Live notes called `name`, as search folds it, newest first. */
export const findNotesCalled = (sql, name) => sql`
  SELECT n.id, n.folder_id, n.label, n.excerpt, n.updated_at
  FROM folders f CROSS JOIN notes n ON n.folder_id = f.id
  WHERE n.deleted_at IS NULL AND n.pinned IN (0, 1) AND n.label_key = ${naturalKey(tidy(name))}
  ORDER BY n.updated_at DESC LIMIT 50`;
