import {assignments} from './statements';

export async function readSettings(sql) {
  const [{id, ...settings}] = await sql`SELECT * FROM settings`;
  return settings;
}

export const updateSettings = (sql, changes) =>
  sql`UPDATE settings SET ${assignments(changes)}`;

/** Marks the library as changed since its last backup. */
export const countChange = (sql, now) => sql`UPDATE settings
  SET change_count = change_count + 1, last_seen_at = coalesce(last_seen_at, ${now})`;
