import {withCleanBody} from '../rules/writing/clean';
import {salvageNote} from '../rules/salvage';
import {CONTENT_PARTS} from '../rules/schemas/note';
import {idsOf} from '../utils/lists';
import {isSoundJson} from './columns';
import {readNotes} from './note_reads';
import {updateNotes} from './notes';
import {markNewest} from './search_index';
import {raw} from './statements';

const DAMAGED_VERSIONS = raw('versions WHERE NOT json_valid(content)');

/** `{id, label, is_history}` for each note whose JSON, or a version's, is damaged. */
export const findDamagedNotes = sql => sql`
  SELECT id, label, min(is_history) AS is_history FROM (
    SELECT note_id, 0 AS is_history FROM note_bodies
      WHERE NOT ${raw(isSoundJson('body'))}
    UNION ALL SELECT id, 0 FROM notes WHERE NOT json_valid(tags)
    UNION ALL SELECT note_id, 0 FROM checklists WHERE NOT json_valid(sources)
    UNION ALL SELECT note_id, 1 FROM ${DAMAGED_VERSIONS}
  ) CROSS JOIN notes ON id = note_id GROUP BY id`;

/** Stores what can be read of each. Its new date shows it as different in backups. */
export async function repairNotes(sql, found, now) {
  await sql`DELETE FROM ${DAMAGED_VERSIONS}`;
  for (const note of await readNotes(
    sql,
    idsOf(found.filter(it => !it.is_history)),
  )) {
    const repaired = [{...withCleanBody(salvageNote(note)), updated_at: now}];
    await updateNotes(sql, repaired, CONTENT_PARTS, now);
    await markNewest(sql, [note.id]);
  }
}
