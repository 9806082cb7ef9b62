import {Linking, Platform, Settings} from 'react-native';
import files from './files';
import createIntentQueue from './intent_queue';
import {PRIVATE_DIR} from './paths';
import system from './system';

// ios/Sheaf/IntentQueue.swift holds the same three names.
const QUEUE_FOLDER = 'intent_queue';
const WAKE_UP_LINK = 'sheaf://intents-waiting';
const VOICE_SETTING = 'voice_enabled';

const delivered = new Set();

export default log => ({
  subscribe(listener) {
    const intentQueue = createIntentQueue(
      {files, log},
      `${PRIVATE_DIR}/${QUEUE_FOLDER}`,
    );

    function drainIntents() {
      if (Platform.OS === 'ios') {
        intentQueue.drain(url => listener({url, trusted: true}));
      }
    }

    function receive(url) {
      if (url === WAKE_UP_LINK) {
        drainIntents();
      } else {
        delivered.add(url);
        listener({url, trusted: false});
      }
    }

    // Android can start a new activity while JavaScript lives on, and sends no
    // event for its link. So ask at each return, and skip a repeated answer.
    async function catchUp() {
      drainIntents();
      const url = await Linking.getInitialURL();
      if (url && !delivered.has(url)) {
        receive(url);
      }
    }

    const subscription = Linking.addEventListener('url', ({url}) =>
      receive(url),
    );
    const stopWatching = system.onActiveChange(
      isActive => isActive && catchUp(),
    );
    catchUp();

    return () => {
      subscription.remove();
      stopWatching();
    };
  },

  async setVoiceEnabled(enabled) {
    if (Platform.OS === 'ios') {
      Settings.set({[VOICE_SETTING]: enabled});
    }
  },
});
