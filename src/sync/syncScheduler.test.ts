import { createSyncScheduler } from './syncScheduler';

/** The smallest jitter, which halves each delay. */
const random = { getRandomBytes: () => Uint8Array.of(0) };

function createRecordingScheduler(isSuccessful) {
  const attemptTimesMs = [];
  const attemptSync = async () => {
    attemptTimesMs.push(Date.now());
    return isSuccessful;
  };
  return { scheduler: createSyncScheduler(attemptSync, random), attemptTimesMs };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('doubles the delay after each failure, up to a limit', async () => {
  const { scheduler, attemptTimesMs } = createRecordingScheduler(false);

  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptTimesMs).toEqual([0, 1000, 3000, 7000, 15_000, 31_000, 61_000, 91_000]);
});

test('a later request does not postpone an earlier one', async () => {
  const { scheduler, attemptTimesMs } = createRecordingScheduler(true);

  scheduler.requestSync(1500);
  await jest.advanceTimersByTimeAsync(1000);
  scheduler.requestSync(1500);
  await jest.advanceTimersByTimeAsync(5000);

  expect(attemptTimesMs).toEqual([1500]);
});

test('makes no attempt after stop', async () => {
  const { scheduler, attemptTimesMs } = createRecordingScheduler(false);

  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(0);
  scheduler.stop();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptTimesMs).toEqual([0]);
});
