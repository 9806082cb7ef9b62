import {unzipSync, zipSync} from 'fflate';

const parentOf = path => path.slice(0, path.lastIndexOf('/'));

/** The zip service over a `disk`. Like Android's, it unpacks no empty folders. */
export default function createZip(disk) {
  async function gather(dir, prefix, entries) {
    for (const name of await disk.names(dir)) {
      if ((await disk.stat(`${dir}/${name}`)).is_dir) {
        await gather(`${dir}/${name}`, `${prefix}${name}/`, entries);
      } else {
        entries[prefix + name] = await disk.read(`${dir}/${name}`);
      }
    }
    return entries;
  }

  return {
    async pack(dir, archive) {
      if (await disk.stat(archive)) {
        throw new Error(`Android would add to ${archive}`);
      }
      await disk.write(archive, zipSync(await gather(dir, '', {}), {level: 1}));
    },

    async unpack(archive, dir) {
      const entries = unzipSync(await disk.read(archive), {
        filter: ({name}) => !name.endsWith('/'),
      });
      for (const [name, bytes] of Object.entries(entries)) {
        if (name.split(/[/\\]/).includes('..')) {
          throw new Error(`Zip path traversal: ${name}`);
        }
        await disk.makeDir(parentOf(`${dir}/${name}`));
        await disk.write(`${dir}/${name}`, bytes);
      }
    },

    async unpackedSize(archive) {
      let size = 0;
      const filter = ({originalSize}) => {
        size += originalSize;
        return false;
      };
      unzipSync(await disk.read(archive), {filter});
      return size;
    },
  };
}
