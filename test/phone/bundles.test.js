// One file, so that the last test can see what all the others have reached.
import acceptance from './acceptance';
import files from './files';
import links from './links';
import reminders from './reminders';
import watchDeviceCode from './support/coverage';
import createPhone from './support/phone';
import {loggedErrors} from './support/steps';
import createUser from './support/user';
import typing from './typing';

const SCENARIOS = {...acceptance, ...typing, ...files, ...links, ...reminders};

let takeCoverage;
beforeAll(async () => {
  takeCoverage = await watchDeviceCode();
});

describe.each(['ios', 'android'])('%s', platform => {
  test.each(Object.entries(SCENARIOS))('%s', async (name, scenario) => {
    const phone = createPhone(platform);
    try {
      phone.launch();
      await scenario(createUser(phone), phone);
    } catch (error) {
      phone.faults.unshift(error.stack);
    }
    const problems = [...new Set(phone.faults), ...loggedErrors(phone)];
    phone.discard();
    expect(problems.join('\n')).toBe('');
  });
});

test('every function in src/device/ has run', async () => {
  const {called, missed} = await takeCoverage();
  expect(missed).toEqual([]);
  expect(called.length).toBeGreaterThan(100);
});
