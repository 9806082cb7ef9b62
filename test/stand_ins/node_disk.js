import {createHash} from 'node:crypto';
import fs from 'node:fs';

/** Real files, for the preview's files and zip services. */
export default {
  async stat(path) {
    const stats = fs.statSync(path, {throwIfNoEntry: false});
    return stats ? {is_dir: stats.isDirectory(), bytes: stats.size} : null;
  },
  makeDir: async path => fs.mkdirSync(path, {recursive: true}),
  names: async dir => fs.readdirSync(dir),
  remove: async path => fs.rmSync(path, {recursive: true}),
  async read(path, start = 0, length = fs.statSync(path).size) {
    const bytes = new Uint8Array(length);
    const file = fs.openSync(path);
    try {
      return bytes.subarray(0, fs.readSync(file, bytes, 0, length, start));
    } finally {
      fs.closeSync(file);
    }
  },
  write: async (path, bytes, {append} = {}) =>
    fs.writeFileSync(path, bytes, {flag: append ? 'a' : 'w'}),
  rename: async (from, to) => fs.renameSync(from, to),
  sha256: async path =>
    createHash('sha256').update(fs.readFileSync(path)).digest('hex'),
  freeSpace: async () => 8 * 1024 ** 3,
};
