module.exports = {
  ...require('./jest.config'),
  roots: ['<rootDir>/test/phone'],
  testPathIgnorePatterns: [],
  // The bundles run on real timers.
  setupFilesAfterEnv: [],
};
