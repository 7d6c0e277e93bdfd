import { runInSlices } from '../../../src/page/anchoring/slices';
import { throttleByCost } from '../../../src/page/highlights/throttleByCost';

afterEach(() => jest.useRealTimers());

test('runInSlices lets timers fire while a task runs', async () => {
  let hasTimerFired = false;
  function* waitForTimer() {
    setTimeout(() => (hasTimerFired = true));
    while (!hasTimerFired) yield;
    return 'finished';
  }

  expect(await runInSlices(waitForTimer())).toBe('finished');
});

describe('throttleByCost', () => {
  beforeEach(() => jest.useFakeTimers());

  const createWork = (durationMs) =>
    jest.fn(() => new Promise((resolve) => setTimeout(resolve, durationMs)));

  test('keeps constant requests under a tenth of the time', async () => {
    const work = createWork(50);
    const scheduleWork = throttleByCost(work);
    setInterval(scheduleWork, 10);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(work).toHaveBeenCalledTimes(18);
  });

  test('runs again for a request that arrives during a run', async () => {
    const work = createWork(50);
    const scheduleWork = throttleByCost(work);
    scheduleWork();
    await jest.advanceTimersToNextTimerAsync();

    scheduleWork();
    await jest.runAllTimersAsync();

    expect(work).toHaveBeenCalledTimes(2);
  });
});
