import {getSnapshot, types} from 'mobx-state-tree';
import {updateSettings} from '../db/settings';
import {isSame} from '../utils/compare';
import Store from './Store';
import {attempt} from './flow';

const NOT_SAVED = 'The setting was not saved';

export default Store.named('Settings')
  .props({
    default_folder_id: types.maybeNull(types.string),
    trashed_default_id: types.maybeNull(types.string),
    /** A new note that was emptied again, to discard if the app is killed while it is open. */
    blank_note_id: types.maybeNull(types.string),
    voice_enabled: true,
    diagnostics_enabled: false,
    last_backup_at: types.maybeNull(types.integer),
    /** The calendar dates of the last daily backup, and of the last check of attachments. */
    last_daily_on: types.maybeNull(types.string),
    last_checked_on: types.maybeNull(types.string),
    /** When the newest copy of this library outside Sheaf was made. */
    last_copy_at: types.maybeNull(types.integer),
    backup_folder: types.maybeNull(
      types.model({
        token: types.string,
        name: types.string,
        dir: types.string,
        /** The name of the last snapshot that was copied whole. */
        copied: '',
        copied_on: '',
        /** Why copying is failing, in words for the user. */
        failure: types.maybeNull(types.string),
      }),
    ),
    /** Sentences about damage that the user has yet to dismiss. */
    damage: types.array(types.string),
    /** Attachments that no backup could repair, so that each is reported once. */
    lost_files: types.array(types.string),
    notice_snoozed_at: types.maybeNull(types.integer),
    last_seen_at: types.maybeNull(types.integer),
    clock_jumped_at: types.maybeNull(types.integer),
    change_count: 0,
    backed_up_change_count: 0,
    backed_up_note_count: 0,
    copied_change_count: types.maybeNull(types.integer),
    /** The ids of reminders that came due, or will, with no permission to show them. */
    undelivered_reminders: types.frozen([]),
    reminder_change_count: 0,
    purged_count: 0,
  })
  .views(self => ({
    get changed_since_copy() {
      return self.change_count !== self.copied_change_count;
    },
    get changed_since_backup() {
      return self.change_count !== self.backed_up_change_count;
    },
  }))
  .actions(self => ({
    applyStored(settings) {
      const known = getSnapshot(self);
      for (const [name, value] of Object.entries(settings)) {
        if (!isSame(value, known[name])) {
          self[name] = value;
        }
      }
    },

    /** For the settings that belong to this phone. */
    update: changes =>
      self.root.library.change(sql => updateSettings(sql, changes), {
        scope: 'phone',
      }),

    setDefaultFolder: attempt(self, NOT_SAVED, function* (id) {
      yield self.root.library.change(sql =>
        updateSettings(sql, {default_folder_id: id, trashed_default_id: null}),
      );
    }),

    setVoiceEnabled: attempt(self, NOT_SAVED, function* (enabled) {
      yield self.update({voice_enabled: enabled});
      yield self.services.links.setVoiceEnabled(enabled);
    }),

    snoozeNotice: attempt(self, NOT_SAVED, function* () {
      yield self.update({notice_snoozed_at: self.now()});
    }),

    setDiagnosticsEnabled: attempt(self, NOT_SAVED, function* (enabled) {
      yield self.update({diagnostics_enabled: enabled});
    }),
  }));
