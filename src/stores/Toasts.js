import {Refusal, causeOf} from '../rules/refusal';
import Store from './Store';
import {attempt} from './flow';

const BRIEF_MS = 4000;
const LONG_MS = 10000;

/** The latest message. A new one replaces it. */
export default Store.named('Toasts')
  .volatile(() => ({current: undefined}))
  .actions(self => {
    let timer = null;

    return {
      /** `{message, detail, is_error, outlasts_undo, action: {label, run}}` */
      show(toast) {
        self.current = toast;
        clearTimeout(timer);
        timer = setTimeout(
          self.dismiss,
          toast.action || toast.is_error ? LONG_MS : BRIEF_MS,
        );
      },

      dismiss() {
        self.current = undefined;
      },

      runAction() {
        const {action} = self.current ?? {};
        self.dismiss();
        return action?.run();
      },

      /** `message` is logged too, so it must hold nothing that the user wrote. */
      showFailure(message, error) {
        self.services.log.record(message, error);
        self.show({message, detail: causeOf(error), is_error: true});
        self.root.diagnostics.record({name: 'action_failed'});
      },

      /** As `attempt` in flow.js, for a plain function. */
      attempt: (failure, work) =>
        attempt(self, failure, function* () {
          yield work();
        })(),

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
