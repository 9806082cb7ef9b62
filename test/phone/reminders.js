import {expect} from '@playwright/test';
import {MINUTE} from '../../src/rules/dates';
import {
  addReminder,
  createFolder,
  expectLogged,
  goBack,
  startNote,
} from './support/steps';
import {eventually} from './support/user';

const [PRESS, DELIVERED] = [1, 3];
const [INEXACT, EXACT] = [1, 3];

const alarmOf = phone => [...phone.alarms.values()][0];

const expectAlarms = (phone, ...moments) =>
  eventually(() =>
    expect([...phone.alarms.values()].map(it => it.trigger.timestamp)).toEqual(
      moments.map(Date.parse),
    ),
  );

async function remindOfBins(user) {
  await createFolder(user, 'Notes');
  await startNote(user, 'Bins & <boxes>');
  await addReminder(user);
}

export default {
  async 'A reminder keeps its time on the clock after a flight'(user, phone) {
    await remindOfBins(user);
    await expectAlarms(phone, '2027-01-09T09:00+01:00');
    expect(alarmOf(phone).notification.title).toBe(
      phone.is_ios ? 'Bins & <boxes>' : 'Bins &#38; &#60;boxes&#62;',
    );
    phone.time_zone = 'America/New_York';
    phone.passTime(MINUTE);
    phone.leaveAndReturn();
    await expectAlarms(phone, '2027-01-09T09:00-05:00');
  },

  async 'A refused or inexact alarm is shown, and put right'(user, phone) {
    phone.refuses_alarms = true;
    await remindOfBins(user);
    await user.sees(/did not accept a reminder/);
    await user.control('Try again');
    phone.refuses_alarms = false;
    await user.tap('Try again');
    await expectAlarms(phone, '2027-01-09T09:00+01:00');
    await expectLogged(phone, /alarm was refused/);
    if (!phone.is_ios) {
      expect(alarmOf(phone).trigger.alarmManager.type).toBe(INEXACT);
      await user.tap('Allow alarms');
      await eventually(() => expect(phone.opened).toEqual(['alarm settings']));
      phone.may_set_exact_alarms = true;
      phone.leaveAndReturn();
      await eventually(() =>
        expect(alarmOf(phone).trigger.alarmManager.type).toBe(EXACT),
      );
    }
    await eventually(() =>
      expect(user.texts().join()).not.toMatch(/late|accept/),
    );
  },

  async 'A tap on a notification opens its note, from a cold start too'(
    user,
    phone,
  ) {
    await remindOfBins(user);
    await goBack(user, 2);
    const {notification} = await eventually(() => ({
      notification: alarmOf(phone).notification,
    }));
    for (const type of [DELIVERED, PRESS]) {
      phone.runtime.emit('app.notifee.notification-event', {
        type,
        detail: {notification},
      });
    }
    await user.input('Title');
    phone.initial_notification = {notification};
    phone.launch();
    expect((await user.input('Title')).props.text).toBe('Bins & <boxes>');
  },

  async 'The date picker gives a date, or nothing if it is cancelled'(
    user,
    phone,
  ) {
    const timestamp = Date.parse('2027-03-14T12:00+01:00');
    await createFolder(user, 'Trips', {Leaves: 'Date'});
    await startNote(user, 'Rome');
    await user.tap(/^Leaves/);
    if (phone.is_ios) {
      await user.leaveBy('Cancel');
      await user.tap(/^Leaves/);
      phone.fabric.send(await user.view('RNDateTimePicker'), 'topChange', {
        timestamp,
      });
      await user.leaveBy('Done');
    } else {
      await user.control(/^Leaves/);
      phone.picked = [new Error('No activity'), timestamp];
      await user.tap(/^Leaves/);
      await expectLogged(phone, /No activity/);
      await user.tap(/^Leaves/);
    }
    await user.sees(/14 Mar|Mar 14/);
  },
};
