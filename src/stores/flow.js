import {flow as strictFlow} from 'mobx-state-tree';

const asPromise = ({done, value}) => ({
  done,
  value: done ? value : Promise.resolve(value),
});

/** MST's `flow` hangs if it is yielded a plain value. This one takes any, as `await` does. */
export const flow = generator =>
  strictFlow((...args) => {
    const steps = generator(...args);
    return {
      next: value => asPromise(steps.next(value)),
      throw: error => asPromise(steps.throw(error)),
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
