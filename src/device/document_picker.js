import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {newId} from '../utils/ids';
import files from './files';
import namedCopy from './named_copy';
import {fromFileUri, toFileUri} from './paths';

export function noneIfCancelled(error) {
  if (error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

async function copyToCache({uri, size}) {
  // Android refuses to copy an empty file.
  if (size === 0) {
    const path = `${files.cache_dir}/${newId()}`;
    await files.writeText(path, '');
    return path;
  }
  // Each call copies into a new folder, so the name on disk can be a fixed one.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  return fromFileUri(copy.localUri);
}

async function describe(chosen, largest) {
  const file = {
    name: chosen.name ?? 'File',
    mime_type: chosen.type ?? 'application/octet-stream',
    bytes: chosen.size,
  };
  if (file.bytes > largest) {
    return file;
  }
  try {
    const path = await copyToCache(chosen);
    return {...file, path, bytes: await files.size(path)};
  } catch (error) {
    return {...file, error};
  }
}

/** A file has no `path` if it is over `largest` bytes, or has an `error`. */
export async function pickFiles({multiple = false, largest = Infinity} = {}) {
  const chosen = await pick({allowMultiSelection: multiple}).catch(
    noneIfCancelled,
  );
  return Promise.all(chosen.map(it => describe(it, largest)));
}

export async function saveCopy(path, name, mimeType) {
  // iOS ignores fileName, and moves the source unless told to copy it.
  const source = Platform.OS === 'ios' ? await namedCopy(path, name) : path;
  const [saved] = await saveDocuments({
    sourceUris: [toFileUri(source)],
    fileName: name,
    mimeType,
    copy: true,
  }).catch(noneIfCancelled);
  if (saved?.error) {
    throw new Error(saved.error);
  }
  return saved !== undefined;
}
