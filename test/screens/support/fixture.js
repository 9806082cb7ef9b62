import {expect, test as base} from '@playwright/test';
import App from './app';

/** Every test begins at this moment on the app's clock: a Wednesday morning. */
const START = Date.parse('2027-01-13T10:00:00Z');

function watch(context, origin, faults) {
  context.on('weberror', thrown => faults.push(thrown.error().stack));
  context.on('console', message => {
    const text = message.text();
    if (['error', 'warning'].includes(message.type())) {
      faults.push(text);
    }
  });
  context.on('request', request => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) {
      faults.push(`A request left the preview: ${url}`);
    }
  });
}

export const test = base.extend({
  storageState: ({baseURL}, provide) =>
    provide({
      cookies: [],
      origins: [
        {
          origin: baseURL,
          localStorage: ['sample', 'empty'].map(install => ({
            name: `clock of ${install}`,
            value: String(START - Date.now()),
          })),
        },
      ],
    }),

  /** Errors, warnings and stray requests. Any that is left fails the test. */
  faults: [
    async ({context, baseURL}, provide) => {
      const faults = Object.assign([], {expected: []});
      watch(context, baseURL, faults);
      await provide(faults);
      expect(
        faults.filter(text => !faults.expected.some(it => it.test(text))),
      ).toEqual([]);
    },
    {auto: true},
  ],

  app: ({page, faults}, provide) => provide(new App(page, faults)),
});

export {expect};
