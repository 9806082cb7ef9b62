import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {Refusal} from '../rules/refusal';
import files from './files';
import {fromFileUri} from './paths';

const OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 0,
  maxWidth: 2048,
  maxHeight: 2048,
  // Any quality below 1 has the library encode small HEIC photos as JPEG too.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const FORMATS = [
  {signature: '\xFF\xD8\xFF', extension: 'jpg', mime_type: 'image/jpeg'},
  {signature: '\x89PNG', extension: 'png', mime_type: 'image/png'},
];

function failure(code, message) {
  return Object.assign(new Error(message), {code});
}

// Android keeps a photo's old name and type after turning it into a JPEG.
async function formatOf(path) {
  const start = await files.readAscii(path, 0, 4);
  const format = FORMATS.find(({signature}) => start.startsWith(signature));
  if (!format) {
    throw new Refusal('This picture can only be attached as a file');
  }
  return format;
}

// iOS gives a random id in place of the photo's name.
function titleOf({fileName}) {
  return Platform.OS === 'android' && fileName
    ? fileName.replace(/\.[^.]*$/, '')
    : 'Photo';
}

async function describe(asset) {
  const path = fromFileUri(asset.uri);
  const {extension, mime_type} = await formatOf(path);
  return {
    path,
    name: `${titleOf(asset)}.${extension}`,
    mime_type,
    bytes: await files.size(path),
  };
}

export async function pickPhotos() {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary(OPTIONS);
  if (errorCode) {
    throw failure(errorCode, errorMessage ?? 'Photos could not be opened');
  }
  return Promise.all(assets.map(describe));
}
