import {createAudit} from '../rules/backup_audit';
import {
  anExport,
  damaged,
  notABackup,
  readManifest,
} from '../rules/backup_format';
import {NO_SPACE, Refusal, causeOf} from '../rules/refusal';
import {newId} from '../utils/ids';
import {matchesName} from './attachments';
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

const MOST_NESTED_ZIPS = 2;

/** The folder with the manifest. Zipping a backup again wraps it in a folder or a zip. */
async function findRoot(services, dir, zipsLeft = MOST_NESTED_ZIPS) {
  const entries = (await services.files.list(dir)).filter(
    ({name}) => name !== '__MACOSX' && !name.startsWith('.'),
  );
  const named = pattern => entries.filter(({name}) => pattern.test(name));
  if (named(/^manifest\.json$/).length > 0) {
    return dir;
  }
  if (named(/\.md$/).length > 0) {
    throw anExport();
  }
  const [zips, folders] = [named(/\.zip$/i), entries.filter(it => it.is_dir)];
  if (zips.length === 1 && !zips[0].is_dir && zipsLeft > 0) {
    const inner = `${dir}/${newId()}`;
    await services.files.makeDir(inner);
    await unpack(services, `${dir}/${zips[0].name}`, inner);
    return findRoot(services, inner, zipsLeft - 1);
  }
  if (folders.length === 0) {
    throw notABackup();
  }
  const root = await findRoot(services, `${dir}/${folders[0].name}`, zipsLeft);
  if (folders.length > 1) {
    throw new Refusal(
      'This zip holds several folders. Zip the backup by itself.',
    );
  }
  return root;
}

/** Unpacks an archive into an empty folder and checks its records. See `openBackup`. */
export async function openArchive(services, archive, dir, report) {
  const {files} = services;
  await unpack(services, archive, dir);
  const root = await findRoot(services, dir);
  const manifest = readManifest(
    await files.readText(`${root}/manifest.json`),
    'archive',
  );
  const data = `${root}/data.json`;
  if (!(await matchesName(files, data, manifest.data_sha256))) {
    throw damaged('its data is missing or has been altered');
  }
  const readRecords = onBatch =>
    readDataFile(files, data, manifest.format_version, onBatch);
  const audit = createAudit(manifest);
  await readRecords((records, fraction) => {
    records.forEach(audit.add);
    report(fraction);
  });
  return {
    ...manifest,
    attachments: audit.finish(),
    damaged_notes: [],
    readRecords,
    are_checked: true,
    fetchFile: fileName => `${root}/attachments/${fileName}`,
  };
}

/** What to call each attachment that an open archive lacks, or holds altered. */
export async function alteredFiles(files, {attachments, fetchFile}) {
  const altered = [];
  for (const [name, title] of Object.entries(attachments)) {
    if (!(await matchesName(files, fetchFile(name), name))) {
      altered.push(title);
    }
  }
  return altered;
}
