import {pick} from '../utils/lists';
import Store from './Store';

const EVENT_NAMES = [
  'launched',
  'note_saved',
  'save_failed',
  'action_failed',
  'notes_moved',
  'backup_made',
  'backup_restored',
  'shortcut_run',
  'screen_crashed',
];
const MEASURES = ['count', 'ms'];

export default Store.named('Diagnostics').actions(self => ({
  /** Passes on a known name and numbers, and nothing else that it is given. */
  record(event) {
    if (
      self.root.settings.diagnostics_enabled &&
      EVENT_NAMES.includes(event.name)
    ) {
      const numbers = MEASURES.filter(key => Number.isFinite(event[key]));
      self.services.diagnostics.record(pick(event, ['name', ...numbers]));
    }
  },
}));
