import {createTally} from '../rules/backup_audit';
import {FORMAT, damaged} from '../rules/backup_format';
import {splitExtension} from '../rules/file_names';
import {NO_SPACE, Refusal, causeOf} from '../rules/refusal';
import {alteredFiles, openArchive} from './archive_reader';
import {isIntact} from './attachments';
import {writeDataFile} from './data_file';
import {attachmentPath, withScratch} from './paths';

/** Lays a backup out in an empty folder as its archive will be. */
async function stage(files, backup, dir, report) {
  const tally = createTally();
  await writeDataFile(files, `${dir}/data.json`, write =>
    backup.readRecords((records, fraction) => {
      report(fraction);
      records.forEach(tally.add);
      return write(records);
    }),
  );

  const attachments = [];
  const missing = [];
  await files.makeDir(`${dir}/attachments`);
  for (const file_name of Object.keys(tally.attachments)) {
    if (await isIntact(files, file_name)) {
      await files.copy(
        attachmentPath(files, file_name),
        `${dir}/attachments/${file_name}`,
      );
      attachments.push({file_name, sha256: splitExtension(file_name)[0]});
    } else {
      missing.push(file_name);
    }
  }

  const manifest = {
    ...FORMAT,
    created_at: backup.created_at,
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

async function check(services, path, backup, manifest, report) {
  await withScratch(services, async dir => {
    const opened = await openArchive(services, path, dir, report);
    const altered = await alteredFiles(services.files, opened);
    if (
      opened.counts.notes !== backup.counts.notes ||
      altered.length > manifest.missing_attachments.length
    ) {
      throw damaged('it is not whole');
    }
  }).catch(error => {
    throw error instanceof Refusal && causeOf(error) !== NO_SPACE
      ? new Refusal('The new backup did not pass its check.', {cause: error})
      : error;
  });
}

/** Writes an open backup as an archive, and checks that as a restore would. */
export async function writeArchive(services, backup, path, report) {
  const manifest = await withScratch(services, async dir => {
    const staged = await stage(services.files, backup, dir, it =>
      report(it * 0.6),
    );
    await services.zip.pack(dir, path);
    return staged;
  });
  await check(services, path, backup, manifest, it => report(0.7 + it * 0.3));
  return manifest;
}
