/** Those of the stored file names that no note, in Trash or not, or version uses. */
export async function unreferencedFiles(sql, fileNames) {
  const rows = await sql`
    SELECT value FROM json_each(${fileNames})
    WHERE NOT EXISTS (SELECT 1 FROM attachments WHERE file_name = value)
      AND NOT EXISTS (SELECT 1 FROM version_files WHERE file_name = value)`;
  return rows.map(row => row.value);
}
