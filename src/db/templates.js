import {upsertRows} from './statements';

export const readTemplates = sql => sql`SELECT * FROM templates ORDER BY id`;

export const writeTemplates = (sql, templates) =>
  upsertRows(sql, 'templates', templates);

export const deleteTemplate = (sql, id) =>
  sql`DELETE FROM templates WHERE id = ${id}`;
