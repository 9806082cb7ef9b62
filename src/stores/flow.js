import {flow as strictFlow} from 'mobx-state-tree';

/** MST's `flow` hangs if it is yielded a plain value. This one carries straight on with it. */
export const flow = generator =>
  strictFlow((...args) => {
    const steps = generator(...args);
    function untilWaiting(step) {
      while (!step.done && typeof step.value?.then !== 'function') {
        step = steps.next(step.value);
      }
      return step;
    }
    return {
      next: value => untilWaiting(steps.next(value)),
      throw: error => untilWaiting(steps.throw(error)),
    };
  });

/** A flow that says whether it succeeded. If not, it logs and shows `failure`. */
export const attempt = (self, failure, generator) =>
  flow(function* (...args) {
    try {
      yield* generator(...args);
      return true;
    } catch (error) {
      self.root.toasts.showFailure(failure, error);
      return false;
    }
  });
