import files from './files';

const DIR = `${files.cache_dir}/named_copy`;

// System screens take a file's title and kind from its name on disk. They do
// not say when they have finished with it, so each copy lasts until the next.
export default async function namedCopy(path, name) {
  if (await files.exists(DIR)) {
    await files.remove(DIR);
  }
  await files.makeDir(DIR);
  const copy = `${DIR}/${name.replaceAll('/', '_')}`;
  await files.copy(path, copy);
  return copy;
}
