import {getUncompressedSize, unzip, zip} from 'react-native-zip-archive';
import {createTaskQueue} from '../utils/tasks';

// The library keeps one progress and cancel state for all of its jobs.
const enqueue = createTaskQueue();

export default {
  pack: (dir, archivePath) => enqueue(() => zip(dir, archivePath)),
  unpack: (archivePath, dir) => enqueue(() => unzip(archivePath, dir)),
  unpackedSize: archivePath => enqueue(() => getUncompressedSize(archivePath)),
};
