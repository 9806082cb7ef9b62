import fs from 'node:fs';

export function flipBitInFile(path) {
  const bytes = fs.readFileSync(path);
  const at = Math.floor(bytes.length / 2);
  bytes[at] += bytes[at] % 2 ? -1 : 1;
  fs.writeFileSync(path, bytes);
}

/** Flips the lowest bit of one character in a note's rows of a table. */
export const flipBitInJson = ({sqlite}, table, column, noteId, at = 1) =>
  sqlite.query(
    `UPDATE ${table} SET ${column} = substr(${column}, 1, ${at - 1}) ||
      char(unicode(substr(${column}, ${at})) + 1 - 2 * (unicode(substr(${column}, ${at})) % 2)) ||
      substr(${column}, ${at + 1}) WHERE note_id = ?`,
    noteId,
  );

export function rotSnapshot({home}, {name}) {
  const dir = `${home}/documents/backups/${name}`;
  fs.appendFileSync(
    `${dir}/${fs.readdirSync(dir).find(it => it.startsWith('library'))}`,
    'x',
  );
}
