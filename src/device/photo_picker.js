import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {Refusal} from '../rules/refusal';
import files from './files';
import {fromFileUri} from './paths';

const OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 0,
  // Large enough to leave the small print of a receipt or a long screenshot legible.
  maxWidth: 2560,
  maxHeight: 16384,
  // Any quality below 1 has the library encode small HEIC photos as JPEG too.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const FORMATS = [
  {signature: '\xFF\xD8\xFF', extension: 'jpg', mime_type: 'image/jpeg'},
  {signature: '\x89PNG', extension: 'png', mime_type: 'image/png'},
  {signature: 'RIFF', extension: 'webp', mime_type: 'image/webp'},
  {signature: 'GIF8', extension: 'gif', mime_type: 'image/gif'},
];

const LEFT_IN_CACHE = 'rn_image_picker_lib_temp_';

function failure(code, message) {
  return Object.assign(new Error(message), {code});
}

// Android keeps a photo's old name and type after turning it into a JPEG.
async function formatOf(path) {
  const start = await files.readAscii(path, 0, 4);
  return (
    FORMATS.find(({signature}) => start.startsWith(signature)) ?? {
      extension: path.split('.').at(-1),
      mime_type: 'application/octet-stream',
    }
  );
}

// iOS, and the camera, give a random id in place of the photo's name.
function titleOf({fileName}) {
  return Platform.OS === 'android' &&
    fileName &&
    !fileName.startsWith(LEFT_IN_CACHE)
    ? fileName.replace(/\.[^.]*$/, '')
    : 'Photo';
}

async function describe(asset) {
  try {
    const path = fromFileUri(asset.uri);
    const {extension, mime_type} = await formatOf(path);
    return {
      path,
      name: `${titleOf(asset)}.${extension}`,
      mime_type,
      bytes: await files.size(path),
    };
  } catch (error) {
    return {name: titleOf(asset), error};
  }
}

// Android leaves its full-size copy of each photo that it has shrunk.
async function removeOriginals(photos) {
  for (const {name} of await files.list(files.cache_dir)) {
    if (
      name.startsWith(LEFT_IN_CACHE) &&
      !photos.some(it => it.path?.endsWith(name))
    ) {
      await files.remove(`${files.cache_dir}/${name}`);
    }
  }
}

async function photosFrom(launch, log) {
  const {assets = [], errorCode, errorMessage} = await launch(OPTIONS);
  if (errorCode === 'camera_unavailable') {
    throw new Refusal('This phone has no camera that Sheaf can use.');
  }
  if (errorCode) {
    throw failure(errorCode, errorMessage ?? 'Photos could not be opened');
  }
  const photos = await Promise.all(assets.map(describe));
  await removeOriginals(photos).catch(log.recorder('Clearing picked photos'));
  return photos;
}

export default log => ({
  pickPhotos: () => photosFrom(launchImageLibrary, log),
  takePhoto: () => photosFrom(launchCamera, log),
});
