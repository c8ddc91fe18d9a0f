import {SyncScheduler} from './SyncScheduler';

function startScheduler({isSuccessful}: {isSuccessful: boolean}) {
  const startTime = Date.now();
  const syncSeconds: number[] = [];
  const scheduler = new SyncScheduler({
    async sync() {
      syncSeconds.push((Date.now() - startTime) / 1000);
      return isSuccessful;
    },
    onBusyChange() {},
  });
  scheduler.start();
  return {scheduler, syncSeconds};
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  [0, [0, 2, 6, 14]],
  [1, [0, 1, 3, 7, 15]],
])(
  'doubles the retry delay with jitter %i',
  async (random, expectedSeconds) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);
    const {scheduler, syncSeconds} = startScheduler({isSuccessful: false});
    await scheduler.requestSync();

    await jest.advanceTimersByTimeAsync(20_000);

    expect(syncSeconds).toEqual(expectedSeconds);
  },
);

it('caps the retry delay at 15 minutes', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const {scheduler, syncSeconds} = startScheduler({isSuccessful: false});
  await scheduler.requestSync();

  await jest.advanceTimersByTimeAsync(3 * 60 * 60_000);

  expect(syncSeconds.at(-1)! - syncSeconds.at(-2)!).toBe(900);
});

it('sets no timer after a success', async () => {
  const {scheduler} = startScheduler({isSuccessful: true});

  await scheduler.requestSync();

  expect(jest.getTimerCount()).toBe(0);
});

it('merges simultaneous requests into one sync', async () => {
  const {scheduler, syncSeconds} = startScheduler({isSuccessful: true});

  await Promise.all([1, 2, 3].map(() => scheduler.requestSync()));

  expect(syncSeconds).toEqual([0]);
});

it('cancels the retry on stop', async () => {
  const {scheduler} = startScheduler({isSuccessful: false});
  await scheduler.requestSync();

  await scheduler.stop();

  expect(jest.getTimerCount()).toBe(0);
});
