import {types} from 'mobx-state-tree';
import {noop} from '../utils/tasks';
import Store from './Store';
import {flow} from './flow';

/** Long work, and its progress on screen. */
export default Store.named('Jobs')
  .props({title: types.maybeNull(types.string), fraction: 0, running: 0})
  .actions(self => ({
    /**
     * Runs `work(report)` as the only user of the app's files. It shows progress
     * if it has a title.
     */
    run: (title, work) =>
      self.showProgress(title, report =>
        self.root.locks.take('files', () => work(report)),
      ),

    showProgress: flow(function* (title, work) {
      if (!title) {
        return yield work(noop);
      }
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
