import {NitroSQLite, open} from 'react-native-nitro-sqlite';
import {newId} from '../utils/ids';
import files from './files';
import {PRIVATE_DIR} from './paths';

const FOLDER = 'database';
const NAME = 'sheaf.sqlite';

const TEMPORARY_FOLDER = 'temporary_databases';

let current = null;
let hasClearedTemporary = false;

const executorFor =
  database =>
  async (sql, params = []) =>
    (await database.executeAsync(sql, params)).rows._array;

function closeCurrent() {
  current?.close();
  current = null;
}

// The native handle outlives a JavaScript reload, and cannot be asked about.
function closeOrphan() {
  try {
    NitroSQLite.native.close(NAME);
  } catch (error) {
    if (!/not open/i.test(error.message)) {
      throw error;
    }
  }
}

async function removeFolder(name) {
  if (await files.exists(`${PRIVATE_DIR}/${name}`)) {
    await files.remove(`${PRIVATE_DIR}/${name}`);
  }
}

export default {
  async open() {
    closeCurrent();
    closeOrphan();
    if (!hasClearedTemporary) {
      hasClearedTemporary = true;
      await removeFolder(TEMPORARY_FOLDER);
    }
    const database = open({name: NAME, location: FOLDER});
    current = database;
    return {
      execute: executorFor(database),
      async close() {
        if (current === database) {
          closeCurrent();
        }
      },
    };
  },

  async openTemporary() {
    const name = `${newId()}.sqlite`;
    const database = open({name, location: TEMPORARY_FOLDER});
    return {
      execute: executorFor(database),
      async close() {
        database.close();
        await files.remove(`${PRIVATE_DIR}/${TEMPORARY_FOLDER}/${name}`);
      },
    };
  },

  async copyTo(dir) {
    for (const {name} of await files.list(`${PRIVATE_DIR}/${FOLDER}`)) {
      await files.copy(`${PRIVATE_DIR}/${FOLDER}/${name}`, `${dir}/${name}`);
    }
  },

  // One rename of the whole folder never parts the file from its -wal and -shm.
  async setAside(dir) {
    closeCurrent();
    await files.move(`${PRIVATE_DIR}/${FOLDER}`, `${dir}/${FOLDER}`);
  },

  async putBack(dir) {
    closeCurrent();
    if (await files.exists(`${dir}/${FOLDER}`)) {
      await removeFolder(FOLDER);
      await files.move(`${dir}/${FOLDER}`, `${PRIVATE_DIR}/${FOLDER}`);
    }
  },
};
