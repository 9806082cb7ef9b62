import {when} from 'mobx';
import Store from './Store';

export const IDLE_AFTER_MS = 3000;

/** Whether the user is typing, so that background work can wait for a pause. */
export default Store.named('Activity')
  .props({is_idle: true})
  .views(self => ({whenIdle: () => when(() => self.is_idle)}))
  .actions(self => {
    let timer = null;
    return {
      markBusy() {
        self.is_idle = false;
        clearTimeout(timer);
        timer = setTimeout(self.markIdle, IDLE_AFTER_MS);
      },

      markIdle() {
        self.is_idle = true;
      },
    };
  });
