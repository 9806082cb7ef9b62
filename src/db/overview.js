// What Home shows of the library. Each query reads a few rows off an index.

const MOST_DATES = 100;

/** `{seq, id}` of live notes, the latest edited first. */
export const readLatest = (sql, limit, before = Number.MAX_SAFE_INTEGER) => sql`
  SELECT seq, note_id AS id FROM search_notes WHERE seq < CAST(${before} AS INTEGER) AND +folder_id IS NOT NULL
  ORDER BY seq DESC LIMIT ${limit}`;

export async function readLatestTitles(sql) {
  const rows = await sql`
    SELECT f.id, (SELECT group_concat(label, ', ') FROM (
      SELECT label FROM search_notes s CROSS JOIN notes n ON n.id = s.note_id
      WHERE s.folder_id = f.id ORDER BY seq DESC LIMIT 3)) AS titles
    FROM folders f WHERE deleted_at IS NULL`;
  return Object.fromEntries(rows.map(row => [row.id, row.titles]));
}

export const readPinned = sql => sql`
  SELECT n.id FROM folders f CROSS JOIN notes n ON n.folder_id = f.id
  WHERE n.deleted_at IS NULL AND n.pinned = 1 ORDER BY n.updated_at DESC`;

/** The nearest values of date fields after a day. */
export const readDatesAfter = (sql, date) => sql`
  SELECT v.note_id, v.sort_key AS date, f.name, n.label, n.folder_id
  FROM fields f CROSS JOIN field_values v ON v.field_id = f.id CROSS JOIN notes n ON n.id = v.note_id
  WHERE f.type = 'date' AND v.retained = 0 AND v.sort_key > ${date} AND n.deleted_at IS NULL
    AND v.sort_key <= coalesce((SELECT sort_key FROM field_values WHERE field_id = f.id AND retained = 0
      AND sort_key > ${date} ORDER BY sort_key LIMIT 1 OFFSET ${2 * MOST_DATES}), '9999-12-31')
  ORDER BY date LIMIT ${MOST_DATES}`;

export async function countNotesChangedSince(sql, moment) {
  const [{count}] = await sql`
    SELECT count(*) AS count FROM folders f CROSS JOIN notes n ON n.folder_id = f.id
    WHERE n.deleted_at IS NULL AND n.pinned IN (0, 1) AND n.updated_at > ${moment}`;
  return count;
}
