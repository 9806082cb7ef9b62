// Real files in the origin's private file system. For use in a worker.
const segments = path => path.split('/').filter(Boolean);

async function folderAt(names, create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) {
    folder = await folder.getDirectoryHandle(name, {create});
  }
  return folder;
}

async function locate(path) {
  const names = segments(path);
  return [await folderAt(names.slice(0, -1)), names.at(-1)];
}

async function fileAt(path, create = false) {
  const [folder, name] = await locate(path);
  return folder.getFileHandle(name, {create});
}

const disk = {
  async stat(path) {
    try {
      return {
        is_dir: false,
        bytes: (await (await fileAt(path)).getFile()).size,
      };
    } catch (error) {
      return error.name === 'TypeMismatchError'
        ? {is_dir: true, bytes: 0}
        : null;
    }
  },

  async makeDir(path) {
    await folderAt(segments(path), true);
  },

  names: async dir => Array.fromAsync((await folderAt(segments(dir))).keys()),

  async remove(path) {
    const [folder, name] = await locate(path);
    await folder.removeEntry(name, {recursive: true});
  },

  async read(path, start = 0, length = Number.MAX_SAFE_INTEGER) {
    const file = await (await fileAt(path)).getFile();
    return new Uint8Array(
      await file.slice(start, start + length).arrayBuffer(),
    );
  },

  async write(path, bytes, {append} = {}) {
    const file = await (await fileAt(path, true)).createSyncAccessHandle();
    try {
      if (!append) {
        file.truncate(0);
      }
      file.write(bytes, {at: file.getSize()});
    } finally {
      file.close();
    }
  },

  async rename(from, to) {
    if ((await disk.stat(from)).is_dir) {
      await disk.makeDir(to);
      for (const name of await disk.names(from)) {
        await disk.rename(`${from}/${name}`, `${to}/${name}`);
      }
      await disk.remove(from);
    } else {
      await (await fileAt(from)).move(...(await locate(to)));
    }
  },

  async sha256(path) {
    const digest = await crypto.subtle.digest('SHA-256', await disk.read(path));
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },

  async freeSpace() {
    const {quota, usage} = await navigator.storage.estimate();
    return quota - usage;
  },
};

export default disk;
