import fc from 'fast-check';

fc.configureGlobal({seed: Number(process.env.SEED ?? 2027)});

beforeEach(() => {
  global.setTimeZone('Europe/London');
  jest.useFakeTimers({
    now: Date.UTC(2027, 0, 8, 12),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'],
  });
});
