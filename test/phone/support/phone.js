import fs from 'node:fs';
import {tmpdir} from 'node:os';
import animationModules from '../native/animation';
import coreModules from '../native/core';
import createFabric from '../native/fabric';
import fileModules from '../native/files';
import {strictModule} from '../native/modules';
import notifee from '../native/notifee';
import createRuntime from '../native/runtime';
import installSqlite from '../native/sqlite';
import systemScreens from '../native/system_screens';

const INSTALLED_AT = Date.parse('2027-01-08T10:00:00+01:00');

/** A phone with the release bundle installed. Its state outlives each launch. */
export default function createPhone(platform) {
  // A space in the path shows up any mix-up of paths and URIs.
  const home = fs.mkdtempSync(`${tmpdir()}/sheaf phone-`);
  let ahead = INSTALLED_AT - Date.now();
  let closeDatabases;

  const phone = {
    platform,
    is_ios: platform === 'ios',
    home,
    documents_dir: `${home}/files`,
    cache_dir: `${home}/cache`,
    private_dir:
      platform === 'ios'
        ? `${home}/Library/Application Support`
        : `${home}/files`,
    outside: `${home}/Outside`,
    time_zone: 'Europe/Berlin',
    may_notify: true,
    may_set_exact_alarms: false,
    alarms: new Map(),
    user_defaults: {},
    picked: [],
    sent: [],
    opened: [],
    injected: [],
    /** Fatal errors, and calls that the native side does not have. */
    faults: [],
    expected_errors: [],

    now: () => Date.now() + ahead,
    passTime: ms => (ahead += ms),

    launch() {
      phone.kill();
      global.setTimeZone(phone.time_zone);
      const runtime = (phone.runtime = createRuntime(phone));
      const strict = (name, members) =>
        strictModule(phone, runtime, name, members);
      phone.fabric = createFabric(phone, runtime, strict);
      closeDatabases = installSqlite(phone, runtime, strict);
      const modules = {
        ...coreModules(phone, runtime),
        ...animationModules(phone, runtime, strict),
        ...phone.fabric.modules,
        ...fileModules(phone),
        ...systemScreens(phone, runtime),
        NotifeeApiModule: notifee(phone),
      };
      runtime.realm.nativeModuleProxy = Object.fromEntries(
        Object.entries(modules).map(([name, members]) => [
          name,
          strict(name, members),
        ]),
      );
      runtime.load();
      runtime.realm.RN$AppRegistry.runApplication('Sheaf', {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      });
    },

    kill() {
      phone.runtime?.stop();
      closeDatabases?.();
    },

    leaveAndReturn: () =>
      ['background', 'active'].forEach(app_state =>
        phone.runtime.emit('appStateDidChange', {app_state}),
      ),

    openLink: url => phone.runtime.emit('url', {url}),

    discard() {
      phone.kill();
      fs.rmSync(home, {recursive: true});
    },
  };
  [phone.documents_dir, phone.cache_dir, phone.outside].forEach(dir =>
    fs.mkdirSync(dir),
  );
  return phone;
}
