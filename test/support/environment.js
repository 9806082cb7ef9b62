const {TestEnvironment} = require('jest-environment-node');
const Parser = require('web-tree-sitter');

// SQLite would log each error that the tests cause on purpose.
globalThis.sqlite3ApiConfig = {warn() {}};

let sqlite3;

const parsers = {};

async function loadParser(language) {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Parser.Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`),
    ),
  );
  return parser;
}

/** Hands in what cannot be reached from inside Jest's sandbox. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    sqlite3 ??= await require('@sqlite.org/sqlite-wasm').default();
    this.global.sqlite3 = sqlite3;
    this.global.parserFor = language =>
      (parsers[language] ??= loadParser(language));
    this.global.setTimeZone = zone => (process.env.TZ = zone);
  }
};
