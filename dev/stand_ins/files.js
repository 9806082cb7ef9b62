import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {md5} from '@noble/hashes/legacy.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {textToBase64} from '../../src/utils/base64';

/**
 * The files service over a `disk`, which is the browser's or Node's. It refuses
 * what the strictest phone refuses, such as copying onto an existing file.
 */
export default function createFiles(disk, home) {
  // The phone's own conversion, so that benchmarks include it.
  const encode = text => fromBase64(textToBase64(text));
  const readText = async (...range) =>
    new TextDecoder('utf-8', {ignoreBOM: true}).decode(
      await disk.read(...range),
    );

  async function vacant(path) {
    if (await disk.stat(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    return path;
  }

  return {
    documents_dir: `${home}/documents`,
    cache_dir: `${home}/cache`,
    exists: async path => !!(await disk.stat(path)),
    makeDir: disk.makeDir,
    list: async dir =>
      Promise.all(
        (await disk.names(dir)).map(async name => ({
          name,
          ...(await disk.stat(`${dir}/${name}`)),
        })),
      ),
    size: async path => (await disk.stat(path)).bytes,
    remove: disk.remove,
    copy: async (from, to) =>
      disk.write(await vacant(to), await disk.read(from)),
    move: async (from, to) => disk.rename(from, await vacant(to)),
    writeText: (path, text) => disk.write(path, encode(text)),
    appendText: (path, text) => disk.write(path, encode(text), {append: true}),
    readText: path => readText(path),
    readAscii: readText,
    readBase64: async path => toBase64(await disk.read(path)),
    readBytes: async (...range) =>
      fromBase64(toBase64(await disk.read(...range))),
    appendBase64: (path, base64) =>
      disk.write(path, fromBase64(base64), {append: true}),
    md5: async path => bytesToHex(md5(new Uint8Array(await disk.read(path)))),
    uriOf: async path => URL.createObjectURL(new Blob([await disk.read(path)])),
    sha256: disk.sha256,
    freeSpace: disk.freeSpace,
  };
}
