const {existsSync} = require('node:fs');
const {delimiter, join} = require('node:path');
const {defineConfig} = require('@playwright/test');

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];
const VITE_CONFIG = '--config dev/vite.config.mjs';
// One above the port of `npm run dev`, so that both can run.
const {CHROMIUM_PATH, PATH, PORT = '5312'} = process.env;
const baseURL = `http://127.0.0.1:${PORT}`;

function findChromium() {
  const places = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : BROWSERS.flatMap(name =>
        PATH.split(delimiter).map(dir => join(dir, name)),
      );
  const found = places.find(place => existsSync(place));
  if (!found) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH is ${CHROMIUM_PATH}, and there is no such file.`
        : `The screen tests need Chromium. Put one of ${BROWSERS.join(', ')} on PATH, or set CHROMIUM_PATH.`,
    );
  }
  return found;
}

module.exports = defineConfig({
  testDir: 'test/screens',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 90000,
  expect: {timeout: 10000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 10000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-domain-reliability',
        '--disable-sync',
        '--no-pings',
        '--disable-gpu',
      ],
    },
  },
  webServer: {
    command: `npx vite build ${VITE_CONFIG} --logLevel error && npx vite preview ${VITE_CONFIG}`,
    url: baseURL,
    env: {PORT},
    timeout: 180000,
  },
});
