import * as fs from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {textToBase64} from '../utils/base64';
import {toFileUri} from './paths';

/** The library converts text in JavaScript, slowly, so it is given only base64. */
const writing = write => async (path, text) => {
  const content = textToBase64(text);
  try {
    await write(path, content, 'base64');
  } catch (error) {
    // iOS reports a full disk as a missing folder, or only in an exception's details.
    const isFull =
      /no space/i.test(error.userInfo?.ExceptionReason) ||
      (error.code === 'ENOENT' &&
        (await fs.exists(path.slice(0, path.lastIndexOf('/')))));
    throw isFull ? new Error('ENOSPC', {cause: error}) : error;
  }
};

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
  writeText: writing(fs.writeFile),
  appendText: writing(fs.appendFile),
  readText: path => fs.readFile(path, 'utf8'),
  // To iOS, a length of 0 means the rest of the file.
  readAscii: async (path, position, length) =>
    length > 0 ? atob(await fs.read(path, length, position, 'base64')) : '',
  readBase64: path => fs.readFile(path, 'base64'),
  readBytes: async (path, position, length) =>
    fromBase64(await fs.read(path, length, position, 'base64')),
  appendBase64: (path, base64) => fs.appendFile(path, base64, 'base64'),
  md5: path => fs.hash(path, 'md5'),
  uriOf: async path => toFileUri(path),
  sha256: path => fs.hash(path, 'sha256'),
  freeSpace: async () => (await fs.getFSInfo()).freeSpace,
};
