import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRetryScheduler } from './retryScheduler.js';

const createScheduler = (options) =>
  createRetryScheduler({
    isOnline: () => true,
    getNowMs: () => Date.now(),
    getRandom: () => 1,
    ...options,
  });

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

test.each([
  [1, [1, 2, 4, 8, 16, 32, 60, 60]],
  [0, [0.5, 1, 2, 4, 8, 16, 30, 30]],
])('with jitter %i, failures repeat after %j seconds', async (jitter, expectedDelays) => {
  const runTimes = [];
  async function task() {
    runTimes.push(Date.now() / 1000);
    throw new Error('network');
  }
  await createScheduler({ task, getRandom: () => jitter }).runNow();
  await vi.advanceTimersByTimeAsync(200_000);
  expect(runTimes.slice(1, 9).map((time, index) => time - runTimes[index])).toEqual(expectedDelays);
});

test('a success clears the error and resets the backoff', async () => {
  const error = new Error('network');
  const task = vi.fn().mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  const scheduler = createScheduler({ task });
  expect(await scheduler.runNow()).toBe(false);
  expect(scheduler.store.getState().error).toBe(error);
  await vi.runAllTimersAsync();
  expect(scheduler.store.getState()).toEqual({
    isRunning: false,
    error: null,
    lastSuccessAtMs: 3000,
  });

  task.mockRejectedValueOnce(error);
  await scheduler.runNow();
  await vi.runAllTimersAsync();
  expect(scheduler.store.getState().lastSuccessAtMs).toBe(4000);
});

test('requests during a run become one run after it', async () => {
  const task = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const scheduler = createScheduler({ task });
  scheduler.runNow();
  await vi.advanceTimersByTimeAsync(10);
  scheduler.runNow();
  scheduler.runNow();
  await vi.advanceTimersByTimeAsync(10);
  expect(task).toHaveBeenCalledTimes(1);
  await vi.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(2);
});

test('a schedule replaces the earlier one', async () => {
  const task = vi.fn();
  const scheduler = createScheduler({ task });
  scheduler.scheduleRun(100);
  scheduler.scheduleRun(250);
  await vi.runAllTimersAsync();
  expect([task.mock.calls.length, scheduler.store.getState().lastSuccessAtMs]).toEqual([1, 250]);
});

test('nothing runs offline', async () => {
  const task = vi.fn();
  expect(await createScheduler({ task, isOnline: () => false }).runNow()).toBe(false);
  expect(task).not.toHaveBeenCalled();
});

test('a run that fails after stop is not repeated', async () => {
  const task = vi.fn(async () => {
    scheduler.stop();
    throw new Error('network');
  });
  const scheduler = createScheduler({ task });
  await scheduler.runNow();
  await scheduler.runNow();
  expect([task.mock.calls.length, vi.getTimerCount()]).toEqual([1, 0]);
});
