import {AppState, Linking} from 'react-native';

export default {
  locale: new Intl.NumberFormat().resolvedOptions().locale,
  openUrl: async url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),

  onActiveChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
