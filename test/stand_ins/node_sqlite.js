import fs from 'node:fs';
import createConnection from '../../dev/stand_ins/connection';
import executeStrictly from '../../dev/stand_ins/strict_sql';
import disk from './node_disk';

let filesMade = 0;

/** Real SQLite, on a file in WebAssembly's memory that outlives its connections. */
export default function createSqlite(sqlite3) {
  const {capi, oo1, wasm} = sqlite3;
  const file = `/sheaf-${++filesMade}.sqlite`;
  let database = null;
  const temporaries = [];

  const sqlite = {
    has_fts5: true,

    async open() {
      sqlite.close();
      const opened = (database = new oo1.DB(file));
      // Without shared memory, WAL needs this.
      opened.exec('PRAGMA locking_mode = EXCLUSIVE');
      if (!sqlite.has_fts5) {
        capi.sqlite3_drop_modules(opened, wasm.allocMainArgv(['json_each']));
      }
      return createConnection(sqlite3, opened, disk);
    },

    async openTemporary() {
      temporaries.push(new oo1.DB(':memory:'));
      return createConnection(sqlite3, temporaries.at(-1), disk);
    },

    copyTo: async dir =>
      fs.writeFileSync(`${dir}/sheaf.sqlite`, sqlite.loaded ?? ''),

    async setAside(dir) {
      await sqlite.copyTo(dir);
      sqlite.load(new Uint8Array(0));
    },

    putBack: async dir => sqlite.load(fs.readFileSync(`${dir}/sheaf.sqlite`)),

    close: () => database?.close(),

    closeTemporaries: () => temporaries.splice(0).forEach(it => it.close()),

    query: (sql, ...params) => executeStrictly(database, sql, params),

    dump: () => capi.sqlite3_js_db_export(database),

    /** Replaces the database file with these bytes. */
    load(bytes) {
      sqlite.close();
      sqlite.loaded = bytes;
      const pointer = wasm.alloc(bytes.length + 1);
      wasm.heap8u().set(bytes, pointer);
      capi.sqlite3_js_posix_create_file(file, pointer, bytes.length);
      wasm.dealloc(pointer);
    },
  };
  return sqlite;
}
