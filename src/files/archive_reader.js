import {createAudit} from '../rules/backup_audit';
import {damaged, notABackup, readManifest} from '../rules/backup_format';
import {NO_SPACE, Refusal, causeOf} from '../rules/refusal';
import {readDataFile} from './data_file';

const ZIP_SIGNATURE = 'PK';

async function unpack({files, zip}, archive, dir) {
  const isZip =
    (await files.size(archive)) >= ZIP_SIGNATURE.length &&
    (await files.readAscii(archive, 0, ZIP_SIGNATURE.length)) === ZIP_SIGNATURE;
  if (!isZip) {
    throw notABackup();
  }
  const space = await files.freeSpace();
  try {
    if ((await zip.unpackedSize(archive)) > space) {
      throw new Refusal(NO_SPACE);
    }
    await zip.unpack(archive, dir);
  } catch (error) {
    throw causeOf(error) ? error : damaged('it cannot be unpacked', error);
  }
}

/** The folder with the manifest. Zipping a backup again can wrap it in others. */
async function findRoot(files, dir) {
  const entries = (await files.list(dir)).filter(
    ({name}) => name !== '__MACOSX' && !name.startsWith('.'),
  );
  if (entries.some(({name}) => name === 'manifest.json')) {
    return dir;
  }
  const folders = entries.filter(entry => entry.is_dir);
  if (folders.length !== 1) {
    throw notABackup();
  }
  return findRoot(files, `${dir}/${folders[0].name}`);
}

async function checkFile(files, path, sha256, what) {
  if (!(await files.exists(path))) {
    throw damaged(`${what} is missing`);
  }
  if ((await files.sha256(path)) !== sha256) {
    throw damaged(`${what} has been altered`);
  }
}

/**
 * Unpacks an archive into an empty folder and checks all of it. Gives its
 * `manifest`, `pathOf` an attachment, and `readRecords`.
 */
export async function openArchive({files, zip}, archive, dir, onProgress) {
  await unpack({files, zip}, archive, dir);
  const root = await findRoot(files, dir);
  const manifest = readManifest(await files.readText(`${root}/manifest.json`));
  const pathOf = fileName => `${root}/attachments/${fileName}`;
  const readRecords = take =>
    readDataFile(files, `${root}/data.json`, manifest.format_version, take);

  await checkFile(files, `${root}/data.json`, manifest.data_sha256, 'its data');
  for (const {file_name, sha256} of manifest.attachments) {
    await checkFile(files, pathOf(file_name), sha256, 'an attachment');
  }
  const audit = createAudit(manifest);
  await readRecords((records, fraction) => {
    records.forEach(audit.add);
    return onProgress(fraction);
  });
  audit.finish();
  return {manifest, pathOf, readRecords};
}
