import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import files from './files';
import namedCopy from './named_copy';
import {fromFileUri, toFileUri} from './paths';

export function noneIfCancelled(error) {
  if (error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

// Each call copies into a new folder, so the name on disk can be a fixed one.
async function localCopy({uri, name, type}) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  const path = fromFileUri(copy.localUri);
  return {
    path,
    name: name ?? 'File',
    mime_type: type ?? 'application/octet-stream',
    bytes: await files.size(path),
  };
}

export async function pickFiles({multiple = false} = {}) {
  const chosen = await pick({allowMultiSelection: multiple}).catch(
    noneIfCancelled,
  );
  return Promise.all(chosen.map(localCopy));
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
