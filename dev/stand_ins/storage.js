import createFiles from './files';

/** Starts a storage worker, and gives a function that calls into it. */
function startWorker() {
  const worker = new Worker(new URL('./storage_worker.js', import.meta.url), {
    type: 'module',
  });
  const waiting = new Map();
  let lastId = 0;
  worker.onmessage = ({data: {id, result, error}}) => {
    const {resolve, reject} = waiting.get(id);
    waiting.delete(id);
    return error === undefined ? resolve(result) : reject(new Error(error));
  };
  return service =>
    new Proxy(
      {},
      {
        get:
          (target, method) =>
          (...args) =>
            new Promise((resolve, reject) => {
              waiting.set(++lastId, {resolve, reject});
              worker.postMessage({id: lastId, service, method, args});
            }),
      },
    );
}

function sqliteService(remote) {
  let failures = 0;
  let isErased = false;
  const executorFor = id => async (sql, params) => {
    // Erasing an install stops its app, which here runs on until the page reloads.
    if (isErased) {
      return new Promise(() => {});
    }
    if (sql === 'COMMIT' && failures > 0) {
      failures -= 1;
      throw new Error('database or disk is full');
    }
    return remote.execute(id, sql, params);
  };
  const connection = id => ({
    execute: executorFor(id),
    close: () => remote.disconnect(id),
  });
  return {
    open: () => remote.open().then(connection),
    openTemporary: () => remote.openTemporary().then(connection),
    copyTo: remote.copyTo,
    setAside: remote.setAside,
    putBack: remote.putBack,
    erase() {
      isErased = true;
      return remote.erase();
    },
    damage: remote.damage,
    failWrites: count => (failures = count),
  };
}

/** The storage of one install. Rejects if another tab has it open. */
export default async function connectStorage(install) {
  const home = `/${install}`;
  // Two workers, so that zipping never holds up a query.
  const sqlite = startWorker()('sqlite');
  const remote = startWorker();
  const files = Object.fromEntries(
    Object.entries(createFiles({}, home)).map(([key, member]) => [
      key,
      typeof member === 'string' ? member : remote('files')[key],
    ]),
  );
  await sqlite.claim(home);
  await files.makeDir(files.documents_dir);
  await files.makeDir(files.cache_dir);
  return {
    sqlite: sqliteService(sqlite),
    files,
    zip: remote('zip'),
    disk: remote('disk'),
  };
}
