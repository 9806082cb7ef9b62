// Swift adds one whole file per link and never touches it again; this side only
// reads and removes. So the two need no lock.
import {createTaskQueue} from '../utils/tasks';

export default function createIntentQueue({files, log}, dir) {
  const enqueue = createTaskQueue();

  async function waitingPaths() {
    const entries = (await files.exists(dir)) ? await files.list(dir) : [];
    return entries
      .map(({name}) => `${dir}/${name}`)
      .filter(path => path.endsWith('.link'))
      .sort();
  }

  async function runWaiting(run) {
    for (const path of await waitingPaths()) {
      try {
        await run(await files.readText(path));
        await files.remove(path);
      } catch (error) {
        // It stays for the next drain, without holding up the links after it.
        log.record('Running a voice action', error);
      }
    }
  }

  return {drain: run => enqueue(() => runWaiting(run))};
}
