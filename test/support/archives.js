import {unzipSync, zipSync} from 'fflate';
import {createHash} from 'node:crypto';

const parse = bytes => JSON.parse(Buffer.from(bytes));

export const zipOf = entries =>
  zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([name, it]) => [
        name,
        new Uint8Array(Buffer.from(it)),
      ]),
    ),
  );

export const entriesOf = bytes => unzipSync(new Uint8Array(bytes));

export function readArchive(bytes) {
  const entries = entriesOf(bytes);
  return {
    entries,
    manifest: parse(entries['manifest.json']),
    records: parse(entries['data.json']),
  };
}

/** The archive after `change({entries, manifest, records})`, with a true checksum. */
export function altered(bytes, change) {
  const {entries, manifest, records} = readArchive(bytes);
  change({entries, manifest, records});
  const data = `[\n${records.map(record => JSON.stringify(record)).join(',\n')}\n]\n`;
  manifest.data_sha256 = createHash('sha256').update(data).digest('hex');
  return zipOf({
    ...entries,
    'data.json': data,
    'manifest.json': JSON.stringify(manifest),
  });
}
