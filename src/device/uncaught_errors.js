/* global ErrorUtils, HermesInternal */
import {wait} from '../utils/tasks';

const LONGEST_WRITE_MS = 500;

export default function logUncaughtErrors(log) {
  const passOn = ErrorUtils.getGlobalHandler();
  // React Native's handler closes a release build, so the entry is written first.
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    Promise.race([
      log.record('Uncaught error', error),
      wait(LONGEST_WRITE_MS),
    ]).then(() => passOn(error, isFatal)),
  );
  // In development, React Native tracks these itself.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (id, error) => log.record('Unhandled rejection', error),
    });
  }
}
