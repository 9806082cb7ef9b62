// An iOS folder outside the app. Paths in it work once Swift has resolved its bookmark.
import {NativeModules} from 'react-native';
import {FOLDER_UNREACHABLE, Refusal} from '../rules/refusal';
import files from './files';

// iCloud Drive leaves one of these in place of a file that is not downloaded.
const PLACEHOLDER = /^\.(.+)\.icloud$/;

async function resolve(token, path) {
  const root = await NativeModules.BookmarkedFolder.open(token);
  if (!root) {
    throw new Refusal(FOLDER_UNREACHABLE);
  }
  return path ? `${root}/${path}` : root;
}

async function downloaded(token, path) {
  const resolved = await resolve(token, path);
  await NativeModules.BookmarkedFolder.download(resolved);
  return resolved;
}

export default {
  async list(token, path) {
    const dir = await resolve(token, path);
    const entries = (await files.exists(dir)) ? await files.list(dir) : [];
    return entries.map(entry => {
      const name = entry.name.match(PLACEHOLDER)?.[1];
      return name ? {...entry, name, bytes: null} : entry;
    });
  },
  makeDir: async (token, path) => files.makeDir(await resolve(token, path)),
  upload: async (token, path, from) =>
    files.copy(from, await resolve(token, path)),
  download: async (token, path, to) =>
    files.copy(await downloaded(token, path), to),
  readText: async (token, path) =>
    files.readText(await downloaded(token, path)),
  sha256: async (token, path) => files.sha256(await downloaded(token, path)),
  remove: async (token, path) =>
    NativeModules.BookmarkedFolder.remove(await resolve(token, path)),
};
