import {applySnapshot, types} from 'mobx-state-tree';
import {updateSettings} from '../db/settings';
import Store from './Store';
import {attempt} from './flow';

const NOT_SAVED = 'The setting was not saved';

export default Store.named('Settings')
  .props({
    default_folder_id: types.maybeNull(types.string),
    voice_enabled: true,
    diagnostics_enabled: false,
    last_backup_at: types.maybeNull(types.integer),
    last_copy_at: types.maybeNull(types.integer),
    change_count: 0,
    backed_up_change_count: 0,
    reminder_change_count: 0,
  })
  .views(self => ({
    get changed_since_backup() {
      return self.change_count !== self.backed_up_change_count;
    },
  }))
  .actions(self => ({
    applyStored: settings => applySnapshot(self, settings),

    /** For the settings that belong to this phone. */
    update: changes =>
      self.root.library.change(sql => updateSettings(sql, changes), {
        scope: 'phone',
      }),

    setDefaultFolder: attempt(self, NOT_SAVED, function* (id) {
      yield self.root.library.change(sql =>
        updateSettings(sql, {default_folder_id: id}),
      );
    }),

    setVoiceEnabled: attempt(self, NOT_SAVED, function* (enabled) {
      yield self.update({voice_enabled: enabled});
      yield self.services.links.setVoiceEnabled(enabled);
    }),

    setDiagnosticsEnabled: attempt(self, NOT_SAVED, function* (enabled) {
      yield self.update({diagnostics_enabled: enabled});
    }),
  }));
