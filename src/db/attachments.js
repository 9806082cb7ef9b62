/** Those of the stored file names that no note, in Trash or not, or version uses. */
export async function unreferencedFiles(sql, fileNames) {
  const rows = await sql`
    SELECT value FROM json_each(${fileNames})
    WHERE NOT EXISTS (SELECT 1 FROM attachments WHERE file_name = value)
      AND NOT EXISTS (SELECT 1 FROM version_files WHERE file_name = value)`;
  return rows.map(row => row.value);
}

/** By file name, what to call each attachment in a message: "Map.png in Trip". */
export async function readAttachmentNames(sql) {
  const [{names}] = await sql`
    SELECT json_group_object(file_name, name || ' in ' || label) AS names FROM (
      SELECT file_name, name, note_id, min(is_history) FROM (
        SELECT file_name, name, note_id, 0 AS is_history FROM attachments
        UNION ALL SELECT file_name, 'an earlier file', note_id, 1
        FROM version_files CROSS JOIN versions ON seq = version_seq
      ) GROUP BY file_name
    ) CROSS JOIN notes ON id = note_id`;
  return JSON.parse(names);
}
