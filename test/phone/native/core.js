// React Native's own modules, and the small libraries that need no state.
import {randomBytes} from 'node:crypto';
import {EMITTER, constants, unobserved} from './modules';

export const WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};

export default function coreModules(phone, runtime) {
  const linking = {
    ...EMITTER,
    getInitialURL: async () => phone.initial_url ?? null,
    openURL: async url => phone.opened.push(url),
    openSettings: async () => phone.opened.push('settings'),
  };
  const answersNo = reply => reply(false);
  const accessibility = {
    ...unobserved(
      'announceForAccessibility announceForAccessibilityWithOptions',
    ),
    getCurrentPrefersCrossFadeTransitionsState: answersNo,
    getCurrentReduceMotionState: answersNo,
    isReduceMotionEnabled: answersNo,
  };
  return {
    PlatformConstants: constants({
      reactNativeVersion: {major: 0, minor: 86, patch: 3},
      ...(phone.is_ios
        ? {osVersion: '18.2', interfaceIdiom: 'phone'}
        : {Version: 34, uiMode: 'normal'}),
    }),
    DeviceInfo: constants({Dimensions: {window: WINDOW, screen: WINDOW}}),
    AppState: {
      ...EMITTER,
      ...constants({initialAppState: 'active'}),
      getCurrentAppState: reply => reply({app_state: 'active'}),
    },
    Appearance: {...EMITTER, getColorScheme: () => 'light'},
    I18nManager: constants({isRTL: false, doLeftAndRightSwapInRTL: true}),
    SourceCode: constants({scriptURL: 'file:///Sheaf/main.jsbundle'}),
    ImageLoader: {
      getSize: async () =>
        phone.is_ios ? [400, 300] : {width: 400, height: 300},
    },
    StatusBarManager: {
      ...EMITTER,
      ...constants({HEIGHT: 47}),
      ...unobserved(
        'setStyle setHidden setColor setTranslucent setNetworkActivityIndicatorVisible',
      ),
    },
    NativeMicrotasksCxx: {
      queueMicrotask: run => queueMicrotask(() => runtime.call(run)),
    },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: {
        frame: {x: 0, y: 0, ...WINDOW},
        insets: {top: 47, right: 0, bottom: 34, left: 0},
      },
    }),
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    RNCWebViewModule: {
      shouldStartLoadWithLockIdentifier: allowed =>
        (phone.web_view_may_load = allowed),
    },
    ...(phone.is_ios
      ? {
          AccessibilityManager: accessibility,
          KeyboardObserver: EMITTER,
          LinkingManager: linking,
          SettingsManager: {
            ...constants({settings: {}}),
            setValues: values => Object.assign(phone.user_defaults, values),
          },
        }
      : {
          AccessibilityInfo: accessibility,
          DeviceEventManager: unobserved('invokeDefaultBackPressHandler'),
          IntentAndroid: linking,
        }),
  };
}
