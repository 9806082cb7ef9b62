const ES_MODULES = [
  '@exodus/bytes',
  '@noble/hashes',
  'character-entities',
  'country-to-currency',
  'decode-named-character-reference',
  'dom.*',
  'entities',
  'htmlparser2',
  'longest-streak',
  '(mdast|micromark|unist)-util-.*',
  'uuid',
  'zwitch',
];

module.exports = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  // These need the bundles: see jest.phone.config.js.
  testPathIgnorePatterns: ['/test/phone/'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  // These are published only as ES modules.
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`],
  testTimeout: 300000,
};
