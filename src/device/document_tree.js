// An Android folder outside the app, reached through its content:// tree.
import {AndroidScoped, FileSystem} from 'react-native-file-access';
import {FOLDER_UNREACHABLE, Refusal} from '../rules/refusal';

const {appendPath} = AndroidScoped;
const segmentsOf = path => path.split('/').filter(Boolean);

// Children are addressed through the tree's own document, not through the tree.
const rootOf = tree => `${tree}/document/${tree.split('/').at(-1)}`;

/** By the address that a name suggests, the one that a listing gave. */
const listed = new Map();

async function listDir(dir) {
  const entries = await FileSystem.statDir(dir);
  entries.forEach(it => listed.set(appendPath(dir, it.filename), it.path));
  return entries;
}

/** On the phone's storage an address follows from a name. Elsewhere it must be looked up. */
async function findChild(dir, name) {
  const guess = listed.get(appendPath(dir, name)) ?? appendPath(dir, name);
  return (await FileSystem.exists(guess))
    ? guess
    : (await listDir(dir)).find(it => it.filename === name)?.path;
}

async function locate(tree, segments, {create = false} = {}) {
  let uri = rootOf(tree);
  // Without permission the library does not fail: everything is just absent.
  if (!(await FileSystem.exists(uri))) {
    throw new Refusal(FOLDER_UNREACHABLE);
  }
  for (const name of segments) {
    uri &&=
      (await findChild(uri, name)) ??
      (create ? await FileSystem.mkdir(appendPath(uri, name)) : null);
  }
  return uri;
}

async function existing(tree, path) {
  const uri = await locate(tree, segmentsOf(path));
  if (!uri) {
    throw new Error('ENOENT in the backup folder');
  }
  return uri;
}

export default {
  nameOf: async tree => (await FileSystem.stat(rootOf(tree))).filename,

  async list(tree, path) {
    const dir = await locate(tree, segmentsOf(path));
    return (dir ? await listDir(dir) : []).map(entry => ({
      name: entry.filename,
      bytes: entry.size,
      is_dir: entry.type === 'directory',
    }));
  },
  makeDir: (tree, path) => locate(tree, segmentsOf(path), {create: true}),
  async upload(tree, path, from) {
    const segments = segmentsOf(path);
    const dir = await locate(tree, segments.slice(0, -1), {create: true});
    await FileSystem.cp(from, appendPath(dir, segments.at(-1)));
  },
  download: async (tree, path, to) =>
    FileSystem.cp(await existing(tree, path), to),
  readText: async (tree, path) =>
    FileSystem.readFile(await existing(tree, path)),
  sha256: async (tree, path) =>
    FileSystem.hash(await existing(tree, path), 'SHA-256'),
  remove: async (tree, path) => FileSystem.unlink(await existing(tree, path)),
};
