import {getUncompressedSize, unzip, zip} from 'react-native-zip-archive';

let lastJob = Promise.resolve();

// The library keeps one progress and cancel state for all of its jobs.
function enqueue(job) {
  const result = lastJob.then(job);
  lastJob = result.catch(() => {});
  return result;
}

export default {
  pack: (dir, archivePath) => enqueue(() => zip(dir, archivePath)),
  unpack: (archivePath, dir) => enqueue(() => unzip(archivePath, dir)),
  unpackedSize: archivePath => enqueue(() => getUncompressedSize(archivePath)),
};
