const {TestEnvironment} = require('jest-environment-node');

// SQLite would log each error that the tests cause on purpose.
globalThis.sqlite3ApiConfig = {warn() {}};

let sqlite3;

/** Hands in two things that cannot be reached from inside Jest's sandbox. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    sqlite3 ??= await require('@sqlite.org/sqlite-wasm').default();
    this.global.sqlite3 = sqlite3;
    this.global.setTimeZone = zone => (process.env.TZ = zone);
  }
};
