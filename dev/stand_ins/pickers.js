const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...attributes,
    });
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  });

function downloadBlob(blob, name) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), {href, download: name}).click();
  return true;
}

const download = async (disk, path, name, type) =>
  downloadBlob(new Blob([await disk.read(path)], {type}), name);

export function createPickers(disk, files) {
  async function copyIn(file) {
    const path = `${files.cache_dir}/${crypto.randomUUID()}`;
    await disk.write(path, new Uint8Array(await file.arrayBuffer()));
    return {
      path,
      name: file.name,
      mime_type: file.type || 'application/octet-stream',
      bytes: file.size,
      is_damaged:
        file.type.startsWith('image/') &&
        (await createImageBitmap(file).then(
          () => false,
          () => true,
        )),
    };
  }
  const pick = async attributes =>
    Promise.all((await chooseFiles(attributes)).map(copyIn));
  return {
    pickPhotos: () => pick({multiple: true, accept: 'image/jpeg,image/png'}),
    takePhoto: () =>
      pick({accept: 'image/jpeg,image/png', capture: 'environment'}),
    pickFiles: ({multiple}) => pick({multiple}),
    saveCopy: (path, name, type) => download(disk, path, name, type),
  };
}

export const createSharing = disk => ({
  share: (path, type) => download(disk, path, path.split('/').at(-1), type),
  shareText: async text => downloadBlob(new Blob([text]), 'Shared text.txt'),
  open: (path, type, name) => download(disk, path, name, type),
});
