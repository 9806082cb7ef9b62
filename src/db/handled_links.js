import {insertRows} from './statements';

export const wasHandled = async (sql, id) =>
  (await sql`SELECT 1 FROM handled_links WHERE id = ${id}`).length > 0;

/** Goes in the same transaction as the link's own change, so it happens once. */
export const markHandled = (sql, ids, now) =>
  insertRows(
    sql,
    'handled_links',
    ids.filter(Boolean).map(id => ({id, handled_at: now})),
    'ON CONFLICT DO NOTHING',
  );

export const forgetHandledLinks = (sql, before) =>
  sql`DELETE FROM handled_links WHERE handled_at < ${before}`;
