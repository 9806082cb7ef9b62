import {updateSettings} from '../db/settings';
import Store from './Store';

const NOT_SAVED = 'The setting was not saved';

export default Store.named('Settings')
  .volatile(() => ({
    default_folder_id: null,
    voice_enabled: true,
    diagnostics_enabled: false,
    last_backup_at: null,
    last_copy_at: null,
    change_count: 0,
    backed_up_change_count: 0,
  }))
  .views(self => ({
    get changed_since_backup() {
      return self.change_count !== self.backed_up_change_count;
    },
  }))
  .actions(self => ({
    update: changes =>
      self.root.writeLocal(sql => updateSettings(sql, changes)),

    setDefaultFolder: id =>
      self.root.toasts.attempt(NOT_SAVED, () =>
        self.root.write(sql => updateSettings(sql, {default_folder_id: id})),
      ),

    setVoiceEnabled: enabled =>
      self.root.toasts.attempt(NOT_SAVED, async () => {
        await self.update({voice_enabled: enabled});
        await self.services.links.setVoiceEnabled(enabled);
      }),

    setDiagnosticsEnabled: enabled =>
      self.root.toasts.attempt(NOT_SAVED, () =>
        self.update({diagnostics_enabled: enabled}),
      ),
  }));
