import executeStrictly from './strict_sql';

/**
 * A connection to a sqlite-wasm database. WebAssembly cannot open the `disk`'s
 * files, so one that is attached is read in, and a new one is written on DETACH.
 */
export default function createConnection({capi, wasm}, database, disk) {
  const newFiles = new Map();

  async function attach(schema, path) {
    const bytes = (await disk.stat(path)) && (await disk.read(path));
    database.exec(`ATTACH DATABASE ':memory:' AS ${schema}`);
    if (bytes) {
      const {length} = bytes;
      const pointer = wasm.alloc(length + 1);
      wasm.heap8u().set(bytes, pointer);
      capi.sqlite3_deserialize(
        database,
        schema,
        pointer,
        length,
        length,
        capi.SQLITE_DESERIALIZE_FREEONCLOSE,
      );
    } else {
      await disk.write(path, new Uint8Array(0));
      newFiles.set(schema, path);
    }
    return [];
  }

  return {
    async execute(sql, params) {
      const [, verb, schema] =
        sql.match(/^(ATTACH|DETACH) DATABASE .*?(\w+)$/) ?? [];
      if (verb === 'ATTACH') {
        return attach(schema, params[0]);
      }
      if (newFiles.has(schema)) {
        await disk.write(
          newFiles.get(schema),
          capi.sqlite3_js_db_export(database, schema),
        );
      }
      return executeStrictly(database, sql, params);
    },
    close: async () => database.close(),
  };
}
