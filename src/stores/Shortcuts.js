import {when} from 'mobx';
import {wasHandled} from '../db/handled_links';
import {actionOf, isVoiceAction, readAppLink} from '../rules/app_links';
import {Refusal} from '../rules/refusal';
import {createTaskQueue} from '../utils/tasks';
import {flow} from './flow';
import ShortcutActions from './models/ShortcutActions';
import Store from './Store';

/** Routes `sheaf://` links, from the voice assistant, shortcuts or other apps. */
export default Store.named('Shortcuts').actions(self => {
  const enqueue = createTaskQueue();
  const pendingByUrl = new Map();

  const route = flow(function* ({url, trusted}, ui) {
    const {library, diagnostics, jobs, settings} = self.root;
    if (isVoiceAction(actionOf(url)) && !settings.voice_enabled) {
      throw new Refusal("This app's voice access is turned off");
    }
    const link = readAppLink(url);
    yield when(() => jobs.running === 0);
    if (link.id && (yield library.read(sql => wasHandled(sql, link.id)))) {
      if (!trusted) {
        self.root.toasts.show({message: 'That link has already been answered'});
      }
      return undefined;
    }
    diagnostics.record({name: 'shortcut_run'});
    return yield self.root.spawn(ShortcutActions, {link, trusted}).run(ui);
  });

  const deliver = flow(function* (delivery, ui) {
    try {
      // Waiting for a slow save is left outside the turn, so later links still run.
      const {saved} = (yield enqueue(() => self.route(delivery, ui))) ?? {};
      yield saved;
    } catch (error) {
      if (error instanceof Refusal) {
        self.root.toasts.show({message: error.message, is_error: true});
        return;
      }
      self.root.toasts.showFailure(
        'The shortcut failed; nothing has changed',
        error,
      );
      // The app's own intents stay in their queue, and come again.
      if (delivery.trusted) {
        throw error;
      }
    } finally {
      pendingByUrl.delete(delivery.url);
    }
  });

  return {
    route,

    /**
     * Resolves once the link is dealt with for good. `ui` has `confirm`,
     * `choose`, `pickNote`, `showFolder`, `showNote` and `showQuickNote`.
     */
    receive(delivery, ui) {
      if (!pendingByUrl.has(delivery.url)) {
        pendingByUrl.set(delivery.url, deliver(delivery, ui));
      }
      return pendingByUrl.get(delivery.url);
    },
  };
});
