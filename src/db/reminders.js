import {oneOf} from './statements';

/**
 * Reminders that are still to come, were missed, or fired after a wall-clock time.
 * Those of notes in Trash are suspended, and left out.
 */
export const readActiveReminders = (sql, firedAfter) => sql`
  SELECT r.id, r.note_id, r.local_at, r.repeat, r.state, n.label
  FROM reminders r CROSS JOIN notes n ON n.id = r.note_id
  WHERE (r.state = 'scheduled' OR r.local_at > ${firedAfter}
    OR r.id IN (SELECT value FROM settings, json_each(undelivered_reminders))) AND n.deleted_at IS NULL`;

export const setReminderState = (sql, ids, state) =>
  sql`UPDATE reminders SET state = ${state} WHERE id IN ${oneOf(ids)}`;
