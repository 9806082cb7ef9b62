import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

// Where the SQLite library keeps databases, and Swift the intent queue.
export const PRIVATE_DIR =
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support`
    : DocumentDirectoryPath;

export function toFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function fromFileUri(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
