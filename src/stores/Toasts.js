import {Refusal, causeOf} from '../rules/refusal';
import {without} from '../utils/lists';
import Store from './Store';

const BRIEF_MS = 4000;
const LONG_MS = 10000;
const MOST_AT_ONCE = 3;

export default Store.named('Toasts')
  .volatile(() => ({shown: []}))
  .views(self => ({
    get has_offers() {
      return self.shown.some(toast => toast.action);
    },
  }))
  .actions(self => {
    let lastId = 0;

    return {
      /** `{message, detail, is_error, action: {label, run}}`. An offer outlasts news. */
      show(toast) {
        const id = ++lastId;
        const others = self.shown.filter(other => other.action);
        self.shown = [...others, {...toast, id}].slice(-MOST_AT_ONCE);
        const isLong = toast.action || toast.is_error;
        setTimeout(() => self.dismiss(id), isLong ? LONG_MS : BRIEF_MS);
      },

      dismiss(id) {
        self.shown = without(self.shown, id);
      },

      /** For when what could have been undone is no longer there. */
      withdrawOffers() {
        self.shown = self.shown.filter(toast => !toast.action);
      },

      act(toast) {
        self.dismiss(toast.id);
        return toast.action.run();
      },

      offerUndo(message, undo) {
        const run = () => self.attempt('That could not be undone', undo);
        self.show({message, action: {label: 'Undo', run}});
      },

      fail(message, error) {
        self.show({message, detail: causeOf(error), is_error: true});
        self.root.diagnostics.record({name: 'action_failed'});
      },

      /** Says whether `work` succeeded. If not, shows `message` and the cause. */
      async attempt(message, work) {
        try {
          await work();
          return true;
        } catch (error) {
          self.fail(message, error);
          return false;
        }
      },

      /** Says whether an edit was accepted. If it was refused, shows why. */
      unlessRefused(edit) {
        try {
          edit();
          return true;
        } catch (error) {
          if (!(error instanceof Refusal)) {
            throw error;
          }
          self.show({message: error.message, is_error: true});
          return false;
        }
      },
    };
  });
