// react-native-nitro-sqlite's hybrid object. A database reaches the disk when it closes.
import fs from 'node:fs';
import {version} from 'react-native-nitro-modules/package.json';
import createSqlite from '../../stand_ins/node_sqlite';

export default function installSqlite(phone, {realm}, strict) {
  const databases = new Map();

  function named(name) {
    if (!databases.has(name)) {
      throw new Error(`${name} is not open`);
    }
    return databases.get(name);
  }

  const native = {
    open(name, location) {
      if (databases.has(name)) {
        throw new Error(`${name} is already open`);
      }
      const path = `${phone.private_dir}/${location}/${name}`;
      fs.mkdirSync(`${phone.private_dir}/${location}`, {recursive: true});
      const bytes = fs.readFileSync(path, {flag: 'a+'});
      const sqlite = createSqlite(global.sqlite3);
      sqlite.load(bytes);
      const isDatabase = /^(SQLite|$)/.test(bytes.toString('latin1', 0, 6));
      databases.set(name, {
        path,
        sqlite,
        isDatabase,
        connection: sqlite.open(),
      });
    },
    close(name) {
      const {path, sqlite, isDatabase} = named(name);
      databases.delete(name);
      if (isDatabase) {
        fs.writeFileSync(path, sqlite.dump());
      }
      sqlite.close();
    },
    async executeAsync(name, sql, params) {
      if (name === 'sheaf.sqlite' && phone.failing_sql?.test(sql)) {
        throw new Error('disk I/O error');
      }
      const connection = await named(name).connection;
      return {results: await connection.execute(sql, [...params])};
    },
  };

  realm.NitroModulesProxy = {
    version,
    createHybridObject: name =>
      strict(name, name === 'NitroSQLite' ? native : {init() {}}),
    box: it => ({unbox: () => it}),
    isHybridObject: () => false,
  };
  return () => [...databases.keys()].forEach(native.close);
}
