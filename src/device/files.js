import * as fs from '@dr.pogodin/react-native-fs';
import {toFileUri} from './paths';

export default {
  documents_dir: fs.DocumentDirectoryPath,
  cache_dir: fs.CachesDirectoryPath,
  exists: path => fs.exists(path),
  makeDir: path => fs.mkdir(path),
  list: async dir =>
    (await fs.readDir(dir)).map(entry => ({
      name: entry.name,
      bytes: entry.size,
      is_dir: entry.isDirectory(),
    })),
  size: async path => (await fs.stat(path)).size,
  remove: path => fs.unlink(path),
  copy: (from, to) => fs.copyFile(from, to),
  move: (from, to) => fs.moveFile(from, to),
  writeText: (path, text) => fs.writeFile(path, text, 'utf8'),
  appendText: (path, text) => fs.appendFile(path, text, 'utf8'),
  readText: path => fs.readFile(path, 'utf8'),
  // To iOS, a length of 0 means the rest of the file.
  readAscii: async (path, position, length) =>
    length > 0 ? fs.read(path, length, position, 'ascii') : '',
  readBase64: path => fs.readFile(path, 'base64'),
  uriOf: async path => toFileUri(path),
  sha256: path => fs.hash(path, 'sha256'),
  freeSpace: async () => (await fs.getFSInfo()).freeSpace,
};
