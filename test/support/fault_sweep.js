// Runs an operation once to find every database, file and zip call that it makes.
// Then runs it again for each: with that call failing, and with the app dying there.
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {filesInSnapshots} from '../../src/files/backups';
import {loadForReading, openBackup} from '../../src/files/open_backup';
import {unique} from '../../src/utils/lists';
import {createPhone} from './phone';
import {everything, listedBackups, storedFiles} from './use';

const UUID = /[a-f\d]{8}(-[a-f\d]{4}){3}-[a-f\d]{12}/g;
const IMPORT_SUFFIX = /(?<="[a-f\d]{20}-\d{6})-[a-f\d]{8}/g;
const WRITES = {
  'files.appendBase64': 0,
  'files.copy': 1,
  'files.writeText': 0,
  'files.appendText': 0,
  'zip.pack': 1,
  'folder.download': 2,
};

const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');
const filesIn = dir =>
  fs
    .readdirSync(dir, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile());

async function copyOf(template) {
  const phone = createPhone();
  phone.sqlite.load(template.sqlite.dump());
  fs.cpSync(`${template.home}/documents`, `${phone.home}/documents`, {
    recursive: true,
  });
  await phone.launch();
  phone.passTime(template.store.now() - phone.store.now());
  return phone;
}

/** A call that is interrupted while writing leaves half of a file. */
async function tear(name, args, call) {
  if (name in WRITES || name === 'folder.upload') {
    await call();
    const path = args[WRITES[name]] ?? `${args[0]}/${args[1]}`;
    fs.truncateSync(path, Math.floor(fs.statSync(path).size / 2));
  }
}

async function runWithFault(phone, operation, point, dies) {
  let calls = 0;
  await new Promise((resolve, reject) => {
    phone.intercept = async (name, args, call) => {
      // A temporary database's many CREATE statements all fail alike.
      const isRepeat =
        name === 'temporary.execute' && /^(CREATE|ALTER)/.test(args[0]);
      if (isRepeat || calls++ !== point) {
        return call();
      }
      await tear(name, args, call);
      if (!dies) {
        throw new Error('I/O error');
      }
      phone.kill();
      resolve();
      return new Promise(() => {});
    };
    operation(phone).then(() => setImmediate(resolve), reject);
  });
  phone.intercept = (name, args, call) => call();
  return calls;
}

const provenBackups = new Set();

/** Each different backup, on the phone or in its folder, is read whole. */
async function expectBackupsToOpen(phone) {
  const {backup_folder, services} = phone.store;
  const outside = `${phone.home}/Outside`;
  const backups = await listedBackups(phone);
  expect(backups).toHaveLength(
    fs.readdirSync(`${phone.home}/documents/backups`).length,
  );
  for (const backup of [
    ...backups,
    ...(fs.existsSync(outside) ? await backup_folder.list(outside) : []),
  ]) {
    const key = `${backup.name} ${backup.bytes}`;
    if (backup.remote || !provenBackups.has(key)) {
      const opened = await openBackup(services, backup);
      await loadForReading(services, opened);
      if (backup.remote || backup.is_archive) {
        for (const name of Object.keys(opened.attachments)) {
          expect(name).toContain(
            sha256(fs.readFileSync(await opened.fetchFile(name))),
          );
        }
      }
      await opened.close();
      provenBackups.add(key);
    }
  }
}

async function expectFilesToMatch(phone, library) {
  const shared = await filesInSnapshots(phone.store.services.files);
  const referred = unique([
    ...shared,
    ...(library.match(/[a-f\d]{64}\.\w+/g) ?? []),
  ]).sort();
  expect(storedFiles(phone)).toEqual(referred);
  for (const name of referred) {
    expect(name).toContain(
      sha256(fs.readFileSync(`${phone.home}/documents/attachments/${name}`)),
    );
  }
  expect(filesIn(`${phone.home}/cache`)).toEqual([]);
}

/** Gives the number of calls that were tried. */
export default async function sweepFaults(template, operation) {
  const known = new Set(JSON.stringify(await everything(template)).match(UUID));
  const libraryOf = async phone => {
    const indexed = phone.sqlite.query(
      'SELECT note_id, folder_id, folded_text FROM search_notes JOIN search_texts USING (seq)',
    );
    const counts = phone.store.folders.all.map(folder => folder.note_count);
    return JSON.stringify([await everything(phone), indexed, counts])
      .replace(UUID, id => (known.has(id) ? id : 'new'))
      .replace(IMPORT_SUFFIX, '');
  };
  const earlierBackups = fs.readdirSync(`${template.home}/documents/backups`);
  const clean = await copyOf(template);
  const before = await libraryOf(clean);
  const points = await runWithFault(clean, operation, -1);
  const after = await libraryOf(clean);

  for (let point = 0; point < points; point++) {
    for (const dies of [false, true]) {
      const phone = await copyOf(template);
      await runWithFault(phone, operation, point, dies);
      const {toasts, notes} = phone.store;
      const saidFailed = toasts.current?.is_error || notes.failing.length > 0;
      await (await phone.launch()).upkeep.sweep();
      const library = await libraryOf(phone);
      // What the app said must be true. If it died, it said nothing.
      const allowed = dies ? [before, after] : [saidFailed ? before : after];
      expect({point, dies, isIntact: allowed.includes(library)}).toEqual({
        point,
        dies,
        isIntact: true,
      });
      await expectFilesToMatch(phone, library);
      const kept = fs.readdirSync(`${phone.home}/documents/backups`);
      const hasNewArchive = kept.some(
        it => it.endsWith('.zip') && !earlierBackups.includes(it),
      );
      expect(kept).toEqual(
        expect.arrayContaining(
          earlierBackups.filter(it => !(hasNewArchive && it.endsWith('.zip'))),
        ),
      );
      await expectBackupsToOpen(phone);
      phone.discard();
    }
  }
  return {points, changes: before !== after};
}
