import {DAY, MINUTE} from '../../src/rules/dates';
import {
  occurrencesAfter,
  showReminder,
  toLocalTime,
} from '../../src/rules/repeats';
import {ANDROID, IOS} from '../stand_ins/memory_scheduler';
import {launchedPhone} from '../support/phone';
import {
  editNote,
  labelsOf,
  restoreFile,
  savedCopy,
  search,
  storedNote,
  writeNote,
} from '../support/use';

let phone;
beforeEach(async () => {
  phone = await launchedPhone();
});

const remind = (title, local_at, repeat = 'none') =>
  writeNote(
    phone,
    undefined,
    note => note.setTitle(title) && note.setReminder({local_at, repeat}),
  );

/** What the scheduler holds once the app's own syncing has finished. */
async function pending() {
  await new Promise(setImmediate);
  return (await phone.scheduler.pending()).map(
    ({title, at, repeat}) =>
      `${title} ${toLocalTime(at)}${repeat === 'none' ? '' : ` ${repeat}`}`,
  );
}

test('the past is refused', async () => {
  await expect(remind('Late', '2027-01-08T11:59')).rejects.toThrow(
    'Choose a time in the future.',
  );
});

test('a reminder follows its note’s title, and can be changed and removed', async () => {
  const id = await remind('Call', '2027-01-09T09:00');
  await editNote(phone, id, {title: 'Ring'});
  expect(await pending()).toEqual(['Ring 2027-01-09T09:00']);
  await editNote(phone, id, note =>
    note.setReminder(
      {local_at: '2027-01-10T10:00', repeat: 'none'},
      note.reminders[0].id,
    ),
  );
  expect(await pending()).toEqual(['Ring 2027-01-10T10:00']);
  await editNote(phone, id, note => note.removeReminder(note.reminders[0]));
  expect(await pending()).toEqual([]);
});

test('without permission it is saved, and scheduled when permission comes', async () => {
  phone.scheduler.is_permitted = false;
  const id = await remind('Call', '2027-01-09T09:00');
  expect([
    (await storedNote(phone, id)).reminders.length,
    phone.store.reminders.are_blocked,
  ]).toEqual([1, true]);
  await phone.store.reminders.allow();
  expect(phone.opened).toBe('settings');
  phone.scheduler.is_permitted = true;
  phone.setActive(true);
  expect([await pending(), phone.store.reminders.are_blocked]).toEqual([
    ['Call 2027-01-09T09:00'],
    false,
  ]);
});

test('an alarm that is running late is left to fire, and the reminder then counts as past', async () => {
  await remind('Call', '2027-01-08T12:05');
  phone.passTime(10 * MINUTE);
  await phone.store.reminders.sync();
  await phone.store.reminders.sync();
  expect(await pending()).toEqual(['Call 2027-01-08T12:05']);
  expect(labelsOf(await search(phone, {has_reminder: true}))).toEqual([]);
});

test('09:00 is 09:00 in a new time zone', async () => {
  await remind('Call', '2027-01-10T09:00');
  global.setTimeZone('Asia/Tokyo');
  phone.setActive(true);
  expect(await pending()).toEqual(['Call 2027-01-10T09:00']);
});

test('a reminder whose hour is flown past still fires', async () => {
  await remind('Call', '2027-01-08T18:00');
  global.setTimeZone('Asia/Tokyo');
  phone.setActive(true);
  expect(await pending()).toEqual(['Call 2027-01-09T03:00']);
});

test('every reminder’s next time comes before any later repeat', async () => {
  await remind('Daily', '2027-01-09T09:00', 'daily');
  await remind('Far', '2029-01-01T09:00');
  const all = await pending();
  expect([all.length, all[48], all[49]]).toEqual([
    50,
    'Daily 2027-02-26T09:00',
    'Far 2029-01-01T09:00',
  ]);
});

test('iOS repeats by itself only once its next match is the right day', async () => {
  phone = await launchedPhone({platform: IOS});
  await remind('Pill', '2027-01-12T09:00', 'daily');
  expect((await pending()).slice(0, 2)).toEqual([
    'Pill 2027-01-12T09:00',
    'Pill 2027-01-13T09:00',
  ]);
  phone.passTime(3 * DAY);
  phone.setActive(true);
  expect(await pending()).toEqual(['Pill 2027-01-12T09:00 daily']);
});

test.each([ANDROID, IOS])(
  'of 200, the nearest $limit are held, whatever happens',
  async platform => {
    phone = await launchedPhone({platform});
    const {store, scheduler} = phone;
    const times = Array.from({length: 200}, (_, n) =>
      toLocalTime(store.now() + (n + 1) * DAY),
    );
    const ids = [];
    for (let n = times.length - 1; n >= 0; n--) {
      ids[n] = await remind(`R${n}`, times[n]);
    }
    const from = first =>
      times
        .map((time, n) => `R${n} ${time}`)
        .slice(first, first + platform.limit);
    const copy = await savedCopy(phone);
    expect(await pending()).toEqual(from(0));

    await store.trash.deleteNotes(ids.slice(0, 3));
    expect(await pending()).toEqual(from(3));
    await store.trash.restore({id: ids[2]});
    expect(await pending()).toEqual(from(2));

    const {schedule} = scheduler;
    scheduler.schedule = () => Promise.reject(new Error('Busy'));
    await store.trash.restore({id: ids[1]});
    expect(await pending()).not.toEqual(from(1));
    phone.expectErrors(/Busy/);
    scheduler.schedule = schedule;
    await jest.advanceTimersByTimeAsync(30000);
    expect(await pending()).toEqual(from(1));

    await restoreFile(phone, copy);
    expect(await pending()).toEqual(from(0));
  },
);

test('a repeat may start at a time that has passed, once, and not in the year 9999', async () => {
  const own = await launchedPhone();
  const note = own.store.notes.create();
  const daily = {local_at: '2027-01-08T08:00', repeat: 'daily'};
  await note.setReminder(daily);
  await note.setReminder(daily);
  expect(note.reminders.map(it => showReminder(it, own.store.now()))).toEqual([
    'Tomorrow, 08:00 · Daily',
  ]);
  await expect(
    note.setReminder({local_at: '9999-12-01T09:00', repeat: 'monthly'}),
  ).rejects.toThrow('100 years');
  expect(
    occurrencesAfter(
      {local_at: '9999-12-01T09:00', repeat: 'monthly'},
      own.store.now(),
      50,
    ),
  ).toHaveLength(1);
});

test('a reminder that comes due without permission stays missed', async () => {
  const own = await launchedPhone();
  own.scheduler.is_permitted = false;
  await own.store.notes
    .create()
    .setReminder({local_at: '2027-01-09T08:00', repeat: 'none'});
  own.passTime(3 * DAY);
  own.scheduler.is_permitted = true;
  await own.launch();
  await own.store.reminders.sync();
  await own.store.reminders.sync();
  expect(own.store.overview.upcoming).toMatchObject([{day: 'Missed'}]);
});
