import {readAllRecords} from '../db/library_records';
import {createTally} from '../rules/backup_audit';
import {FORMAT} from '../rules/backup_format';
import {splitExtension} from '../rules/file_names';
import {isIntact} from './attachments';
import {writeDataFile} from './data_file';
import {attachmentPath} from './paths';

/** Copies the library into an empty folder, laid out as the archive will be. */
export async function stageLibrary(files, db, dir, now, onProgress) {
  const tally = createTally();
  await writeDataFile(files, `${dir}/data.json`, write =>
    readAllRecords(db, async (records, fraction) => {
      await onProgress(fraction * 0.8);
      records.forEach(tally.add);
      await write(records);
    }),
  );

  const attachments = [];
  const missing = [];
  await files.makeDir(`${dir}/attachments`);
  for (const file_name of tally.file_names) {
    const source = attachmentPath(files, file_name);
    if (await isIntact(files, file_name)) {
      await files.copy(source, `${dir}/attachments/${file_name}`);
      attachments.push({file_name, sha256: splitExtension(file_name)[0]});
    } else {
      missing.push(file_name);
    }
    await onProgress(0.8 + (0.2 * attachments.length) / tally.file_names.size);
  }

  const manifest = {
    ...FORMAT,
    created_at: now,
    counts: {...tally.counts, attachments: attachments.length},
    data_sha256: await files.sha256(`${dir}/data.json`),
    attachments,
    missing_attachments: missing,
  };
  await files.writeText(
    `${dir}/manifest.json`,
    JSON.stringify(manifest, null, 2),
  );
  return manifest;
}
