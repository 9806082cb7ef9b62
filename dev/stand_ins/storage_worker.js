// SQLite, files and zips, off the main thread as they are on a phone.
import loadSqlite from '@sqlite.org/sqlite-wasm';
import disk from './browser_disk';
import createConnection from './connection';
import createFiles from './files';
import createZip from './zip';

const FILE = '/sheaf.sqlite';
// After a reload, the last page's worker takes a moment to let go.
const HANDOVER_MS = 4000;

// SQLite warns that it cannot set up a kind of storage that is not used here.
self.sqlite3ApiConfig = {warn() {}};

let sqlite3 = null;
let pool = null;
const connections = [];

const connect = opened =>
  connections.push(createConnection(sqlite3, opened, disk)) - 1;

let database = null;

const holdLock = name =>
  new Promise((resolve, reject) => {
    const keepForever = () => new Promise(() => resolve());
    navigator.locks
      .request(name, {signal: AbortSignal.timeout(HANDOVER_MS)}, keepForever)
      .catch(reject);
  });

const sqlite = {
  async claim(home) {
    [sqlite3] = await Promise.all([loadSqlite(), holdLock(home)]);
    pool = await sqlite3.installOpfsSAHPoolVfs({directory: `${home}/database`});
  },
  open() {
    sqlite.close();
    database = new pool.OpfsSAHPoolDb(FILE);
    // Without shared memory, WAL needs this.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    return connect(database);
  },
  openTemporary: () => connect(new sqlite3.oo1.DB(':memory:')),
  execute: (id, sql, params) => connections[id].execute(sql, params),
  disconnect: id => connections[id].close(),
  copyTo: dir => disk.write(dir + FILE, pool.exportFile(FILE)),
  close: () => database?.close(),
  erase() {
    sqlite.close();
    return pool.wipeFiles();
  },
  async setAside(dir) {
    for (const name of pool.getFileNames()) {
      await disk.write(dir + name, pool.exportFile(name));
      pool.unlink(name);
    }
  },
  async putBack(dir) {
    await sqlite.erase();
    pool.importDb(FILE, await disk.read(dir + FILE));
  },
  damage() {
    sqlite.close();
    pool.importDb(FILE, pool.exportFile(FILE).fill(0xff, 100, 4096));
  },
};

const services = {
  sqlite,
  disk,
  files: createFiles(disk, ''),
  zip: createZip(disk),
};

self.onmessage = async ({data: {id, service, method, args}}) => {
  try {
    self.postMessage({id, result: await services[service][method](...args)});
  } catch (error) {
    self.postMessage({id, error: error.message});
  }
};
