import {getRunningActionContext, isActionContextChildOf} from 'mobx-state-tree';
import {createTaskQueue} from '../utils/tasks';
import Store from './Store';

/** Work that holds one of these may take only those after it. */
const ORDER = ['files', 'writes', 'connection'];

// A flow knows which action started it, so a holder is recognised after a yield.
export default Store.named('Locks').actions(self => {
  const queues = {files: createTaskQueue(), writes: createTaskQueue()};
  const holders = new Map();

  return {
    /** Throws if waiting for this lock could deadlock. */
    checkOrder(name) {
      const caller = getRunningActionContext();
      for (const held of ORDER.slice(ORDER.indexOf(name))) {
        if (
          holders.has(held) &&
          isActionContextChildOf(caller, holders.get(held))
        ) {
          throw new Error(
            `The ${name} lock cannot be taken inside the ${held} lock`,
          );
        }
      }
    },

    take(name, work, enqueue = queues[name]) {
      self.checkOrder(name);
      return enqueue(given => self.runAsHolder(name, () => work(given)));
    },

    runAsHolder(name, work) {
      holders.set(name, getRunningActionContext());
      return new Promise(resolve => resolve(work())).finally(() =>
        holders.delete(name),
      );
    },
  };
});
