import {newId} from '../utils/ids';
import {without} from '../utils/lists';
import Store from './Store';
import {flow} from './flow';

const OFFERED_MS = 10000;
const MOST_AT_ONCE = 3;

/** The changes that can still be undone, each for ten seconds. */
export default Store.named('Undo')
  .volatile(() => ({offers: [], running: []}))
  .views(self => ({
    /** Whether an Undo still needs the note with this id, or the file of this name. */
    needs: key =>
      [...self.offers, ...self.running].some(offer =>
        offer.needs?.includes(key),
      ),
  }))
  .actions(self => {
    function add(offer) {
      const id = newId();
      self.offers = [...self.offers, {...offer, id}].slice(-MOST_AT_ONCE);
      setTimeout(() => self.withdraw(id), OFFERED_MS);
    }

    return {
      /** `details` may have the button's `label`, a `failure` message and `needs`. */
      offer(message, run, details) {
        if (!self.root.toasts.current?.outlasts_undo) {
          self.root.toasts.dismiss();
        }
        add({
          label: 'Undo',
          failure: 'That could not be undone',
          ...details,
          message,
          run,
        });
      },

      /** Says whether it was undone. If not, it is on offer again. */
      accept: flow(function* (offer) {
        if (!self.offers.includes(offer)) {
          return false;
        }
        self.running = [...self.running, offer];
        self.withdraw(offer.id);
        self.root.toasts.dismiss();
        const wasUndone = yield self.root.toasts.attempt(
          offer.failure,
          offer.run,
        );
        if (!wasUndone && self.running.includes(offer)) {
          add(offer);
        }
        self.running = without(self.running, offer.id);
        return wasUndone;
      }),

      withdraw(id) {
        self.offers = without(self.offers, id);
      },

      withdrawFor(noteId) {
        self.offers = self.offers.filter(
          offer => !offer.needs?.includes(noteId),
        );
      },

      withdrawAll() {
        self.running = [];
        self.offers = [];
      },
    };
  });
