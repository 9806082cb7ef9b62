import createIntentQueue from '../../src/device/intent_queue';

function queueOf(contents) {
  const disk = new Map(Object.entries(contents));
  const nameOf = path => path.replace('/queue/', '');
  const files = {
    exists: async () => disk.size > 0,
    list: async () => Array.from(disk.keys(), name => ({name})),
    readText: async path => disk.get(nameOf(path)),
    remove: async path => disk.delete(nameOf(path)),
  };
  const log = {record: jest.fn()};
  return {disk, log, queue: createIntentQueue({files, log}, '/queue')};
}

test('links run oldest first and once each, however many drains overlap', async () => {
  const {disk, queue} = queueOf({'2.link': 'second', '1.link': 'first'});
  const ran = [];
  const run = async url => ran.push(url);

  await Promise.all([queue.drain(run), queue.drain(run), queue.drain(run)]);

  expect(ran).toEqual(['first', 'second']);
  expect(disk.size).toBe(0);
});

test('a link that fails waits for the next drain, and blocks no other', async () => {
  const {disk, log, queue} = queueOf({'1.link': 'fails', '2.link': 'works'});

  await queue.drain(async url => {
    if (url === 'fails') {
      throw new Error('Disk full');
    }
  });
  expect([...disk.values()]).toEqual(['fails']);
  expect(log.record).toHaveBeenCalledTimes(1);

  await queue.drain(async () => {});
  expect(disk.size).toBe(0);
});

test('what Swift writes during a drain is neither lost nor read half done', async () => {
  const {disk, queue} = queueOf({'1.link': 'first', '3.link.tmp': 'hal'});
  const ran = [];

  await queue.drain(async () => disk.set('2.link', 'second'));
  await queue.drain(async url => ran.push(url));

  expect(ran).toEqual(['second']);
  expect([...disk.keys()]).toEqual(['3.link.tmp']);
});
