import fs from 'node:fs';
import {tmpdir} from 'node:os';
import createBackupFolder from '../../dev/stand_ins/backup_folder';
import createDiagnostics from '../../dev/stand_ins/diagnostics';
import createFiles from '../../dev/stand_ins/files';
import createWatchedLog from '../../dev/stand_ins/log';
import createZip from '../../dev/stand_ins/zip';
import createStore from '../../src/stores/Root';
import createScheduler from '../stand_ins/memory_scheduler';
import disk from '../stand_ins/node_disk';
import createSqlite from '../stand_ins/node_sqlite';

const phones = new Set();

/** Puts each call of a service through `around(name, args, call)`. */
const watched = (prefix, service, around) =>
  Object.fromEntries(
    Object.entries(service).map(([key, member]) => [
      key,
      typeof member === 'function'
        ? async (...args) =>
            around(`${prefix}.${key}`, args, () => member(...args))
        : member,
    ]),
  );

const injected = new WeakSet();

async function intercepted(phone, name, args, call) {
  let real = null;
  try {
    return await phone.intercept(name, args, async () => {
      try {
        return await call();
      } catch (error) {
        throw (real = error);
      }
    });
  } catch (error) {
    if (error !== real) {
      injected.add(error);
    }
    throw error;
  }
}

/** The real stores in Node, on real SQLite and real files that outlive a launch. */
export function createPhone({
  sqlite3 = global.sqlite3,
  locale = 'en-GB',
  platform,
  outside,
} = {}) {
  let ahead = 0;
  let launches = 0;
  let picks = 0;
  const clock = {now: () => Date.now() + ahead};

  const phone = {
    home: fs.mkdtempSync(`${tmpdir()}/sheaf-`),
    sqlite: createSqlite(sqlite3),
    scheduler: createScheduler(clock, platform),
    diagnostics: createDiagnostics(),
    /** Files handed to the share sheet, the viewer or "Save a copy": `{name, bytes}`. */
    sent: [],
    /** What the next picker gives: files from `offer`, or an error to throw. */
    picked: [],
    cancels_saving: false,
    /** The backup folder, if it is not this phone's own. */
    outside,
    may_use_folder: true,
    /** Sees every database, file and zip call, and may fail it. */
    intercept: (name, args, call) => call(),

    /** What the app has logged, less the failures that `intercept` caused. */
    errors: [],

    /** Takes these out of `errors`. Any that is left fails the test. */
    expectErrors(pattern) {
      const others = phone.errors.filter(text => !pattern.test(text));
      expect(others.length).toBeLessThan(phone.errors.length);
      phone.errors = others;
    },

    passTime: ms => (ahead += ms),

    offer(name, content, mime_type = 'application/octet-stream') {
      const path = `${phone.home}/picked-${++picks}`;
      fs.writeFileSync(path, content);
      phone.picked.push({path, name, mime_type, bytes: fs.statSync(path).size});
    },

    /** Stops the running app dead: none of its calls is answered again. */
    kill() {
      launches += 1;
    },

    async launch() {
      const launch = ++launches;
      const around = (...call) =>
        launch === launches
          ? intercepted(phone, ...call)
          : new Promise(() => {});
      const send = (path, name = path.split('/').at(-1)) =>
        phone.sent.push({name, bytes: fs.readFileSync(path)});
      const pick = async () =>
        Array.isArray(phone.picked)
          ? phone.picked.splice(0)
          : Promise.reject(phone.picked);
      const files = createFiles(disk, phone.home);
      await files.makeDir(files.documents_dir);
      await files.makeDir(files.cache_dir);
      const open = async () => watched('db', await phone.sqlite.open(), around);
      phone.store = createStore({
        backup_folder: watched(
          'folder',
          createBackupFolder(
            files,
            phone.outside ?? `${phone.home}/Outside`,
            () => phone.may_use_folder,
          ),
          around,
        ),
        clock,
        diagnostics: phone.diagnostics,
        files: watched('files', files, around),
        links: {
          setVoiceEnabled: async enabled => (phone.voice_mirror = enabled),
        },
        log: createWatchedLog(files, clock, (error, context) => {
          if (!injected.has(error)) {
            phone.errors.push(`${context}: ${error.stack}`);
          }
        }),
        pickers: {
          pickPhotos: pick,
          takePhoto: pick,
          pickFiles: pick,
          saveCopy: async (path, name) =>
            !phone.cancels_saving && !!send(path, name),
        },
        scheduler: phone.scheduler,
        sharing: {
          share: async path => send(path),
          shareText: async text => phone.sent.push({text}),
          open: async (path, type, name) => send(path, name),
        },
        sqlite: watched(
          'sqlite',
          {
            open,
            openTemporary: async () =>
              watched('temporary', await phone.sqlite.openTemporary(), around),
            copyTo: phone.sqlite.copyTo,
            setAside: phone.sqlite.setAside,
            putBack: phone.sqlite.putBack,
          },
          around,
        ),
        system: {
          locale,
          openUrl: async url => (phone.opened = url),
          openSettings: async () => (phone.opened = 'settings'),
          onActiveChange(listener) {
            phone.setActive = listener;
            return () => {};
          },
        },
        zip: watched('zip', createZip(disk), around),
      });
      await phone.store.library.open();
      return phone.store;
    },

    discard() {
      phone.kill();
      phone.sqlite.closeTemporaries();
      phone.sqlite.load(new Uint8Array(0));
      fs.rmSync(phone.home, {recursive: true, force: true});
      phones.delete(phone);
      if (phone.errors.length > 0) {
        throw new Error(`Unexpected in the log:\n${phone.errors[0]}`);
      }
    },
  };
  phones.add(phone);
  return phone;
}

export async function launchedPhone(options) {
  const phone = createPhone(options);
  await phone.launch();
  return phone;
}

// The benchmarks use phones too, outside Jest.
global.afterEach?.(() => phones.forEach(phone => phone.discard()));
