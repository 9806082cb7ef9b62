import {plainText} from '../rules/writing/document';
import {memoised} from '../utils/memo';
import {decodeJson, jsonObject} from './columns';
import {clause, oneOf, raw, readMany} from './statements';

/** Most results never show their writing, so it is decoded on demand. */
const decodeWriting = memoised(note =>
  plainText(decodeJson('body', note.unread_body)),
);

function writing() {
  return decodeWriting(this);
}

const CARD = ['id', 'folder_id', 'label', 'excerpt', 'item_count'];

/** A note that was found by its title shows no more than this. */
export const readTitleMatches = (sql, ids) =>
  readMany(sql, jsonObject(CARD), clause`notes WHERE id IN ${oneOf(ids)}`);

/** The same, with every text that a snippet may come from. */
export const readSearchable = async (sql, ids) =>
  (
    await sql`
  SELECT ${raw(CARD.join())}, tags, body AS unread_body,
    concat_ws(char(10),
      (SELECT group_concat(title, char(10)) FROM checklists WHERE note_id = n.id),
      (SELECT group_concat(coalesce((SELECT label FROM notes WHERE id = linked_note_id), text), char(10))
        FROM checklist_lines WHERE note_id = n.id)
    ) AS checklist_text,
    (SELECT '' || json_group_array(json_object(
        'name', f.name, 'type', f.type, 'currency', v.currency,
        'data', coalesce(value_text, value_number, value_date)))
      FROM field_values v CROSS JOIN fields f ON f.id = v.field_id WHERE v.note_id = n.id
    ) AS "values"
  FROM notes n
    CROSS JOIN note_bodies b ON b.note_id = n.id
  WHERE n.id IN ${oneOf(ids)}`
  ).map(note => ({...note, writing}));
