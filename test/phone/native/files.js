// The file and zip libraries, and the two ways into a folder outside the app.
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {basename} from 'node:path';
import createZip from '../../../dev/stand_ins/zip';
import disk from '../../stand_ins/node_disk';
import {EMITTER, constants, rejection} from './modules';

export const TREE =
  'content://com.android.externalstorage.documents/tree/primary%3AOutside';
export const BOOKMARK = 'Ym9va21hcms=';

const hashOf = (path, algorithm) =>
  createHash(algorithm).update(fs.readFileSync(path)).digest('hex');

function stat(path) {
  const stats = fs.statSync(path);
  return {size: stats.size, type: stats.isDirectory() ? 'directory' : 'file'};
}

function fileSystem(phone) {
  function vacant(path) {
    if (phone.is_ios && fs.existsSync(path)) {
      throw rejection('ENSCOCOAERRORDOMAIN516');
    }
    return path;
  }
  const writing = write => async (path, base64) => {
    if (phone.is_full) {
      throw phone.is_ios
        ? rejection('ENOENT')
        : rejection('EUNSPECIFIED', 'write failed: ENOSPC');
    }
    write(path, base64, 'base64');
  };
  return {
    ...constants({
      FileTypeDirectory: 'directory',
      FileTypeRegular: 'file',
      DocumentDirectoryPath: phone.documents_dir,
      CachesDirectoryPath: phone.cache_dir,
      LibraryDirectoryPath: phone.is_ios ? `${phone.home}/Library` : undefined,
    }),
    exists: async path => fs.existsSync(path),
    mkdir: async path => fs.mkdirSync(path, {recursive: true}),
    readDir: async dir =>
      fs.readdirSync(dir).map(name => ({name, ...stat(`${dir}/${name}`)})),
    stat: async path => stat(path),
    unlink: async path => fs.rmSync(path, {recursive: true}),
    copyFile: async (from, to) => fs.copyFileSync(from, vacant(to)),
    moveFile: async (from, to) => fs.renameSync(from, vacant(to)),
    writeFile: writing(fs.writeFileSync),
    appendFile: writing(fs.appendFileSync),
    readFile: async path => fs.readFileSync(path, 'base64'),
    read: async (path, length, position) =>
      fs
        .readFileSync(path)
        .toString(
          'base64',
          position,
          length === 0 && phone.is_ios ? undefined : position + length,
        ),
    hash: async (path, algorithm) => hashOf(path, algorithm),
    getFSInfo: async () => ({freeSpace: 2 ** 34}),
  };
}

function documentTree(phone) {
  const root = `${TREE}/document/primary%3AOutside`;
  const pathOf = uri =>
    uri.startsWith(root) && phone.may_use_folder
      ? phone.outside + decodeURIComponent(uri.slice(root.length))
      : uri;
  const describe = uri => ({
    ...stat(pathOf(uri)),
    path: uri,
    filename: basename(pathOf(uri)),
  });
  return {
    ...constants({}),
    exists: async uri => fs.existsSync(pathOf(uri)),
    stat: async uri => describe(uri),
    statDir: async uri =>
      fs
        .readdirSync(pathOf(uri))
        .map(name => describe(uri + encodeURIComponent(`/${name}`))),
    mkdir: async uri => fs.mkdirSync(pathOf(uri)) ?? uri,
    cp: async (from, to) => fs.copyFileSync(pathOf(from), pathOf(to)),
    readFile: async (uri, encoding) => fs.readFileSync(pathOf(uri), encoding),
    hash: async (uri, algorithm) =>
      hashOf(pathOf(uri), {'SHA-256': 'sha256'}[algorithm]),
    unlink: async uri => fs.rmSync(pathOf(uri), {recursive: true}),
  };
}

const bookmarkedFolder = phone => ({
  open: async bookmark =>
    bookmark === BOOKMARK && phone.may_use_folder ? phone.outside : null,
  download: async path => fs.accessSync(path),
  remove: async path => fs.rmSync(path, {recursive: true}),
});

export default function fileModules(phone) {
  const zip = createZip(disk);
  return {
    ReactNativeFs: fileSystem(phone),
    RNZipArchive: {
      ...EMITTER,
      zipFolder: zip.pack,
      unzip: zip.unpack,
      getUncompressedSize: zip.unpackedSize,
    },
    FileAccess: phone.is_ios ? constants({}) : documentTree(phone),
    ...(phone.is_ios && {BookmarkedFolder: bookmarkedFolder(phone)}),
  };
}
