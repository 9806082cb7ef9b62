import {readFileSync} from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

export const bundlePath = platform =>
  path.resolve(__dirname, `../../../build/${platform}/index.jsbundle`);

const scripts = {};

const NOT_IN_HERMES = [
  'Array.prototype.toSorted',
  'FinalizationRegistry',
  'Intl.ListFormat',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Iterator',
  'Map.groupBy',
  'Object.groupBy',
  'SharedArrayBuffer',
  'WebAssembly',
  'console',
];
const NOT_ON_IOS = ['Intl.NumberFormat.prototype.formatToParts'];
const TWO_MONTHS = 60 * 24 * 60 * 60 * 1000;

/** Like Hermes, this takes up a new time zone only when asked about a new, distant date. */
function dateOf(phone, RealDate) {
  const seen = new Set();
  return class PhoneDate extends RealDate {
    constructor(...parts) {
      super(...(parts.length > 0 ? parts : [phone.now()]));
    }
    static now() {
      return phone.now();
    }
    getHours() {
      const season = Math.round(this / TWO_MONTHS);
      if (this - phone.now() > TWO_MONTHS && !seen.has(season)) {
        seen.add(season);
        global.setTimeZone(phone.time_zone);
      }
      return super.getHours();
    }
  };
}

/** A JavaScript realm with only the globals that Hermes and React Native's host give. */
export default function createRuntime(phone) {
  const context = vm.createContext({});
  const realm = vm.runInContext('globalThis', context);
  const missing = [...NOT_IN_HERMES, ...(phone.is_ios ? NOT_ON_IOS : [])];
  vm.runInContext(
    missing.map(name => `delete globalThis.${name}`).join(';'),
    context,
  );
  const timers = new Map();
  let timersMade = 0;

  const runtime = {
    realm,
    is_alive: true,
    calls_waiting: 0,
    /** Calls into the app. What that throws goes to its handler of fatal errors. */
    call(run) {
      try {
        return runtime.is_alive ? run() : undefined;
      } catch (error) {
        return realm.ErrorUtils.reportFatalError(error);
      }
    },
    copyIn: value =>
      value === undefined ? value : realm.JSON.parse(JSON.stringify(value)),
    emit: (name, payload) =>
      runtime.call(() =>
        realm.__rctDeviceEventEmitter.emit(name, runtime.copyIn(payload)),
      ),
    load() {
      const filename = bundlePath(phone.platform);
      scripts[filename] ??= new vm.Script(readFileSync(filename, 'utf8'), {
        filename,
      });
      scripts[filename].runInContext(context);
    },
    stop() {
      runtime.is_alive = false;
      timers.forEach(timer => clearTimeout(timer));
    },
  };

  const timerBy =
    start =>
    (run, ms, ...args) => {
      if (runtime.is_alive) {
        timers.set(
          ++timersMade,
          start(() => runtime.call(() => run(...args)), ms),
        );
      }
      return timersMade;
    };
  const clear = id => clearTimeout(timers.get(id));

  Object.assign(realm, {
    Date: dateOf(phone, realm.Date),
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker: ({onUnhandled}) =>
        (runtime.onUnhandled = onUnhandled),
    },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException: (error, isFatal) =>
      !isFatal || !!phone.faults.push(`Fatal: ${error.stack}`),
    // With no module of feature flags, React Native says so and takes its defaults.
    nativeLoggingHook: (message, level) =>
      level > 2 &&
      !message.includes('feature flag') &&
      phone.faults.push(message),
    nativePerformanceNow: () => performance.now(),
    TextEncoder,
    atob,

    btoa,
    setTimeout: timerBy(setTimeout),
    setInterval: timerBy(setInterval),
    clearTimeout: clear,
    clearInterval: clear,
    requestAnimationFrame: run =>
      realm.setTimeout(() => run(performance.now()), 8),
    cancelAnimationFrame: clear,
  });
  return runtime;
}
