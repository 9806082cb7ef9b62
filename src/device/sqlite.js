import {NitroSQLite, open} from 'react-native-nitro-sqlite';
import files from './files';
import {PRIVATE_DIR} from './paths';

const FOLDER = 'database';
const NAME = 'sheaf.sqlite';

let current = null;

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

export default {
  async open() {
    closeCurrent();
    closeOrphan();
    const database = open({name: NAME, location: FOLDER});
    current = database;
    return {
      async execute(sql, params = []) {
        const {rows} = await database.executeAsync(sql, params);
        return rows._array;
      },
      async close() {
        if (current === database) {
          closeCurrent();
        }
      },
    };
  },

  // One rename of the whole folder never parts the file from its -wal and -shm.
  async setAside(dir) {
    closeCurrent();
    await files.move(`${PRIVATE_DIR}/${FOLDER}`, `${dir}/${FOLDER}`);
  },

  async putBack(dir) {
    closeCurrent();
    if (await files.exists(`${PRIVATE_DIR}/${FOLDER}`)) {
      await files.remove(`${PRIVATE_DIR}/${FOLDER}`);
    }
    await files.move(`${dir}/${FOLDER}`, `${PRIVATE_DIR}/${FOLDER}`);
  },
};
