import {checkRecords} from '../rules/schemas/records';
import {upsertRows} from './statements';

export const readTemplates = sql => sql`SELECT * FROM templates ORDER BY id`;

export function writeTemplates(sql, templates) {
  checkRecords('template', templates);
  return upsertRows(sql, 'templates', templates);
}

export const deleteTemplate = (sql, id) =>
  sql`DELETE FROM templates WHERE id = ${id}`;
