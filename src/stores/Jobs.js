import {flow} from 'mobx-state-tree';
import {createTaskQueue} from '../utils/tasks';
import Store from './Store';

/** Long work: its progress on screen, and its turn with the app's files. */
export default Store.named('Jobs')
  .volatile(() => ({title: null, share: 0, running: 0}))
  .actions(self => {
    const withFiles = createTaskQueue();

    return {
      /** Shows progress during `work`, which is given `report(share)`. */
      show: flow(function* (title, work) {
        self.set({title, share: 0, running: self.running + 1});
        try {
          return yield work(share => self.set({share}));
        } finally {
          self.running -= 1;
          self.title = self.running > 0 ? self.title : null;
        }
      }),

      /** Names the next step. With null, progress hides while the user answers. */
      retitle: title => self.set({title, share: 0}),

      run: (title, work) =>
        self.show(title, report => withFiles(() => work(report))),

      runUnseen: withFiles,
    };
  });
