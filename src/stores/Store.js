import {getEnv, types} from 'mobx-state-tree';

/** The base of every store and model: its way to the root and the services. */
export default types.model('Store').views(self => ({
  get root() {
    return getEnv(self).root;
  },
  get services() {
    return getEnv(self).services;
  },
  now: () => self.services.clock.now(),
}));
