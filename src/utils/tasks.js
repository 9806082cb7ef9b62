export const noop = () => {};

export const wait = ms => new Promise(resolve => setTimeout(resolve, ms));

/** Returns a function that runs the tasks given to it one after another. */
export function createTaskQueue() {
  let last = Promise.resolve();
  return task => {
    const result = last.then(() => task());
    last = result.then(noop, noop);
    return result;
  };
}

/**
 * Wraps a task that reads current state. Calls made while it runs share one
 * further run, so the last state is always seen and no backlog builds up.
 */
export function coalesced(task) {
  const enqueue = createTaskQueue();
  let waiting = null;
  return () =>
    (waiting ??= enqueue(() => {
      waiting = null;
      return task();
    }));
}
