import {types} from 'mobx-state-tree';
import {Cancelled} from '../rules/refusal';
import {noop} from '../utils/tasks';
import Store from './Store';
import {flow} from './flow';

/** Long work, and its progress on screen. */
export default Store.named('Jobs')
  .props({
    title: types.maybeNull(types.string),
    fraction: 0,
    running: 0,
    can_cancel: false,
    is_cancelled: false,
  })
  .actions(self => ({
    /**
     * Runs `work(report)` as the only user of the app's files. It shows progress
     * if it has a title.
     */
    run: (title, work) =>
      self.showProgress(title, report =>
        self.root.locks.take('files', () => work(report)),
      ),

    /** As `run`, with a Cancel button. Once that is tapped, `report` throws. */
    runCancellable: flow(function* (title, work) {
      self.can_cancel = true;
      try {
        return yield self.run(title, report =>
          work(fraction => {
            if (self.is_cancelled) {
              throw new Cancelled();
            }
            report(fraction);
          }),
        );
      } finally {
        self.can_cancel = false;
        self.is_cancelled = false;
      }
    }),

    cancel() {
      self.is_cancelled = self.can_cancel;
    },

    showProgress: (title, work) =>
      title ? self.cover(title, work) : work(noop),

    cover: flow(function* (title, work) {
      self.running += 1;
      self.startStep(title);
      try {
        return yield work(self.report);
      } finally {
        self.running -= 1;
        self.title = self.running > 0 ? self.title : null;
      }
    }),

    /** With null, progress hides while the user answers a question. */
    startStep(title) {
      self.title = title;
      self.fraction = 0;
    },

    report(fraction) {
      self.fraction = fraction;
    },
  }));
