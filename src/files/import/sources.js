// The files of an import. An entry is `{path, name, bytes, dirs, source}`, where `dirs`
// leads to it from the picked file called `source`.
import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {analyse} from 'chardet';
import {splitExtension} from '../../rules/file_names';
import {checkLimit} from '../../rules/limits';
import {NO_SPACE, Refusal, causeOf} from '../../rules/refusal';
import {newId} from '../../utils/ids';
import {importDir} from '../paths';

const BYTES_EXAMINED = 16 * 1024;
const MOST_NESTED_ZIPS = 2;
const HIDDEN =
  /^(\._.*|\.(DS_Store|git\w*|obsidian|trash)|__MACOSX|Thumbs\.db|desktop\.ini)$/;
const IN_A_WORKBOOK = /^(workbook\.(xml|bin)|content\.xml|Document\.iwa)$/;

const SAVE_AS_CSV =
  'Sheaf cannot read a workbook. In your spreadsheet app, save it as CSV, and import that.';

export async function readTextOf(files, {path, bytes}) {
  checkLimit('import_text', bytes);
  const content = await files.readBytes(path, 0, bytes);
  // Plain ASCII says nothing about the encoding, and detecting is slow.
  const from = Math.max(0, content.findIndex(byte => byte > 127) - 1024);
  const guesses = analyse(
    content.subarray(from - (from % 2), from + BYTES_EXAMINED),
  );
  // chardet is 80% sure of valid UTF-8 with few accents, and may be surer that it is English.
  const guess =
    guesses.find(it => it.name === 'UTF-8' && it.confidence >= 80) ??
    guesses[0];
  return legacyHookDecode(content, guess?.name);
}

/** A file's first bytes, one to a character. */
const startOf = async (files, {path, bytes}) =>
  String.fromCharCode(
    ...(await files.readBytes(path, 0, Math.min(bytes, 2048))),
  );

async function walk(files, dir, dirs, found) {
  checkLimit('import_depth', dirs.length);
  for (const {name, bytes, is_dir} of (await files.list(dir)).sort(
    (a, b) => (a.name > b.name) - (a.name < b.name),
  )) {
    if (is_dir && !HIDDEN.test(name)) {
      await walk(files, `${dir}/${name}`, [...dirs, name.normalize()], found);
    } else if (!HIDDEN.test(name)) {
      checkLimit(
        'import_notes',
        found.push({
          path: `${dir}/${name}`,
          name: name.normalize(),
          bytes,
          dirs,
        }),
      );
    }
  }
  return found;
}

async function unzipped(services, archive, dirs, zipsLeft) {
  const {files, zip} = services;
  const dir = `${importDir(files)}/${newId()}`;
  await files.makeDir(dir);
  const refuse = cause =>
    Promise.reject(
      causeOf(cause)
        ? cause
        : new Refusal('This zip is damaged, or has a password.', {cause}),
    );
  const size = await zip.unpackedSize(archive).catch(refuse);
  if (size > (await files.freeSpace())) {
    throw new Refusal(NO_SPACE);
  }
  await zip.unpack(archive, dir).catch(refuse);
  const entries = await walk(files, dir, dirs, []);
  if (
    entries.some(it => IN_A_WORKBOOK.test(it.name)) &&
    !entries.some(it => /\.md$/.test(it.name))
  ) {
    throw new Refusal(SAVE_AS_CSV);
  }
  if (zipsLeft === 0 || !entries.every(it => /\.zip$/i.test(it.name))) {
    return entries;
  }
  const parts = [];
  for (const inner of entries) {
    parts.push(await unzipped(services, inner.path, dirs, zipsLeft - 1));
  }
  return parts.flat();
}

/** A picked file itself, or all that is in it if it is a zip. */
export async function entriesOf(services, picked) {
  const start = await startOf(services.files, picked);
  if (start.startsWith('\xD0\xCF\x11\xE0')) {
    throw new Refusal(SAVE_AS_CSV);
  }
  const entries = start.startsWith('PK\x03\x04')
    ? await unzipped(
        services,
        picked.path,
        [splitExtension(picked.name)[0]],
        MOST_NESTED_ZIPS,
      )
    : [{...picked, dirs: [], start}];
  return entries.map(entry => ({...entry, source: picked.name}));
}

export const isBackup = entries =>
  ['manifest.json', 'data.json'].every(name =>
    entries.some(it => it.name === name),
  );
