import {when} from 'mobx';
import {wasHandled} from '../db/handled_links';
import {actionOf, isVoiceAction, readAppLink} from '../rules/app_links';
import {Refusal} from '../rules/refusal';
import {createTaskQueue} from '../utils/tasks';
import ShortcutActions from './models/ShortcutActions';
import Store from './Store';

/** Routes `sheaf://` links, from the voice assistant, shortcuts or other apps. */
export default Store.named('Shortcuts').actions(self => {
  const enqueue = createTaskQueue();
  const underWay = new Map();

  async function route({url, trusted}, ui) {
    const {db, diagnostics, jobs, settings} = self.root;
    if (isVoiceAction(actionOf(url)) && !settings.voice_enabled) {
      throw new Refusal("This app's voice access is turned off");
    }
    const link = readAppLink(url);
    await when(() => jobs.running === 0);
    if (link.id && (await db.read(sql => wasHandled(sql, link.id)))) {
      return undefined;
    }
    diagnostics.record({name: 'shortcut_run'});
    const actions = self.root.spawn(ShortcutActions);
    actions.set({link, ui, trusted});
    return actions.run();
  }

  async function deliver(delivery, ui) {
    try {
      // Waiting for a slow save is left outside the turn, so later links still run.
      const {saved} = (await enqueue(() => route(delivery, ui))) ?? {};
      await saved;
    } catch (error) {
      if (error instanceof Refusal) {
        self.root.toasts.show({message: error.message, is_error: true});
        return;
      }
      self.root.toasts.fail('The shortcut failed; nothing has changed', error);
      // The app's own intents stay in their queue, and come again.
      if (delivery.trusted) {
        throw error;
      }
    } finally {
      underWay.delete(delivery.url);
    }
  }

  return {
    /**
     * Resolves once the link is dealt with for good. `ui` has `confirm`,
     * `choose`, `pickNote`, `showFolder`, `showNote` and `showQuickNote`.
     */
    receive(delivery, ui) {
      if (!underWay.has(delivery.url)) {
        underWay.set(delivery.url, deliver(delivery, ui));
      }
      return underWay.get(delivery.url);
    },
  };
});
