// Runs an operation once to find every database, file and zip call that it makes.
// Then runs it again for each: with that call failing, and with the app dying there.
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {unique} from '../../src/utils/lists';
import {createPhone, launchedPhone} from './phone';
import {everything, restoreFile, storedFiles} from './use';

const UUID = /[a-f\d]{8}(-[a-f\d]{4}){3}-[a-f\d]{12}/g;
const WRITES = {
  'files.copy': 1,
  'files.writeText': 0,
  'files.appendText': 0,
  'zip.pack': 1,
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
  if (name in WRITES) {
    await call();
    const path = args[WRITES[name]];
    fs.truncateSync(path, Math.floor(fs.statSync(path).size / 2));
  }
}

async function runWithFault(phone, operation, point, dies) {
  let calls = 0;
  await new Promise((resolve, reject) => {
    phone.intercept = async (name, args, call) => {
      if (calls++ !== point) {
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

async function expectBackupsToRestore(phone) {
  for (const {name, parentPath} of filesIn(`${phone.home}/documents/backups`)) {
    const bytes = fs.readFileSync(`${parentPath}/${name}`);
    if (!provenBackups.has(sha256(bytes))) {
      const other = await launchedPhone();
      expect([name, await restoreFile(other, bytes)]).toEqual([
        expect.stringMatching(/\.zip$/),
        true,
      ]);
      other.discard();
      provenBackups.add(sha256(bytes));
    }
  }
}

function expectFilesToMatch(phone, library) {
  const referred = unique(library.match(/[a-f\d]{64}\.\w+/g) ?? []).sort();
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
    return JSON.stringify([await everything(phone), indexed, counts]).replace(
      UUID,
      id => (known.has(id) ? id : 'new'),
    );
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
      expectFilesToMatch(phone, library);
      expect(fs.readdirSync(`${phone.home}/documents/backups`)).toEqual(
        expect.arrayContaining(earlierBackups),
      );
      await expectBackupsToRestore(phone);
      phone.discard();
    }
  }
  return {points, changes: before !== after};
}
