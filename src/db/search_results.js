import {plainText} from '../rules/writing/document';
import {memoised} from '../utils/memo';
import {decodeJson, decodeRows, jsonObject} from './columns';
import {clause, oneOf, raw, readMany} from './statements';
import {VALUES} from './values';

const CARD = ['id', 'folder_id', 'label', 'excerpt', 'item_count'];
const TITLE_MATCH = jsonObject(CARD);

const DETAILS = raw(
  jsonObject([...CARD, 'tags'], {
    values: VALUES,
    checklist_text: `concat_ws(char(10),
      (SELECT group_concat(title, char(10)) FROM checklists WHERE note_id = n.id),
      (SELECT group_concat(text, char(10)) FROM checklist_lines WHERE note_id = n.id),
      (SELECT group_concat(label, char(10)) FROM note_links CROSS JOIN notes ON id = target_id
        WHERE note_id = n.id))`,
  }),
);

/** Most results never show their writing, so it is decoded on demand. */
const writingOf = memoised(row =>
  decodeJson('body', row.writing).content.map(plainText).join('\n'),
);

/** A note that was found by its title shows no more than this. */
export const readTitleMatches = (sql, ids) =>
  readMany(sql, TITLE_MATCH, clause`notes WHERE id IN ${oneOf(ids)}`);

/** The same, with every text that a snippet may come from. */
export async function readSearchable(sql, ids) {
  const rows = await sql`SELECT ${DETAILS} AS details, body AS writing
    FROM notes n CROSS JOIN note_bodies ON note_id = n.id WHERE n.id IN ${oneOf(ids)}`;
  return decodeRows(
    rows.map(row => ({
      ...JSON.parse(row.details),
      writing: () => writingOf(row),
    })),
  );
}
