import {assignments} from './statements';

export async function readSettings(sql) {
  const [{id, ...settings}] = await sql`SELECT * FROM settings`;
  return settings;
}

export const updateSettings = (sql, changes) =>
  sql`UPDATE settings SET ${assignments(changes)}`;

/** Marks the library as changed since its last backup. Gives the settings that an edit can alter. */
export async function countChange(sql, now) {
  const [settings] = await sql`UPDATE settings
    SET change_count = change_count + 1, last_seen_at = coalesce(last_seen_at, ${now})
    RETURNING change_count, last_seen_at, reminder_change_count, blank_note_id`;
  return settings;
}
