import {FORMAT, FailedCheck, damaged} from '../rules/backup_format';
import {splitExtension} from '../rules/file_names';
import {NO_SPACE, Refusal, causeOf} from '../rules/refusal';
import {alteredFiles, openArchive} from './archive_reader';
import {isIntact} from './attachments';
import {writeDataFile} from './data_file';
import {attachmentPath, withScratch} from './paths';

/** Lays a backup out in an empty folder as its archive will be. */
async function stage(files, contents, dir, report) {
  await writeDataFile(files, `${dir}/data.json`, write =>
    contents.readLines((text, fraction) => {
      report(fraction);
      return write(text);
    }),
  );

  const attachments = [];
  const missing = [];
  await files.makeDir(`${dir}/attachments`);
  for (const file_name of Object.keys(contents.attachments)) {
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
    created_at: contents.created_at,
    counts: {...contents.counts, attachments: attachments.length},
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

async function check(services, path, manifest, report) {
  await withScratch(services, async dir => {
    const opened = await openArchive(services, path, dir, report);
    const altered = await alteredFiles(services.files, opened);
    if (altered.length > manifest.missing_attachments.length) {
      throw damaged('it is not whole');
    }
  }).catch(error => {
    throw error instanceof Refusal && causeOf(error) !== NO_SPACE
      ? new FailedCheck(error)
      : error;
  });
}

/** Writes an archive, and checks that as a restore would. */
export async function writeArchive(services, contents, path, report) {
  const manifest = await withScratch(services, async dir => {
    const staged = await stage(services.files, contents, dir, it =>
      report(it * 0.4),
    );
    await services.zip.pack(dir, path);
    return staged;
  });
  await check(services, path, manifest, it => report(0.6 + it * 0.4));
  return manifest;
}
