// data.json is a JSON array with one record to a line, handled a page at a time.
import {
  RECORD_SEPARATOR,
  asAscii,
  damaged,
  readRecord,
} from '../rules/backup_format';
import {checkLimit} from '../rules/limits';

const PAGE_BYTES = 256 * 1024;

/** Writes the pages of lines that `readPages` hands to its callback. */
export async function writeDataFile(files, path, readPages) {
  let separator = '\n';
  await files.writeText(path, '[');
  await readPages(async text => {
    if (text) {
      await files.appendText(path, separator + asAscii(text));
      separator = RECORD_SEPARATOR;
    }
  });
  await files.appendText(path, '\n]\n');
}

/** Gives `onBatch` each page of records, with the fraction read so far. */
export async function readDataFile(files, path, format, onBatch) {
  const size = await files.size(path);
  let unfinished = '';
  for (let position = 0; position < size; position += PAGE_BYTES) {
    const length = Math.min(PAGE_BYTES, size - position);
    const lines = (await files.readAscii(path, position, length)).split('\n');
    lines[0] = unfinished + lines[0];
    checkLimit('backup_record', lines[0].length);
    unfinished = lines.pop();
    const records = lines
      .filter(line => line !== '[' && line !== ']')
      .map(line =>
        readRecord(line.endsWith(',') ? line.slice(0, -1) : line, format),
      );
    await onBatch(records, (position + length) / size);
  }
  if (unfinished !== '' && unfinished !== ']') {
    throw damaged('it is cut short');
  }
}
