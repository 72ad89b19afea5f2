import { createStore } from 'zustand/vanilla';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Runs the async `task` on request, one run at a time and only while `isOnline()`. A failed run is
 * repeated without limit, with exponential backoff and jitter.
 * `store` holds `{isRunning, error, lastSuccessAtMs}`.
 */
export function createRetryScheduler({ task, isOnline, getNowMs, getRandom = Math.random }) {
  const store = createStore(() => ({ isRunning: false, error: null, lastSuccessAtMs: null }));
  let timer;
  let failureCount = 0;
  let isStopped = false;
  let activeRun = Promise.resolve();
  let queuedRun = null;

  async function runTask() {
    queuedRun = null;
    clearTimeout(timer);
    if (isStopped || !isOnline()) return false;
    store.setState({ isRunning: true });
    try {
      await task();
      failureCount = 0;
      store.setState({ isRunning: false, error: null, lastSuccessAtMs: getNowMs() });
      return true;
    } catch (error) {
      const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** failureCount);
      failureCount += 1;
      store.setState({ isRunning: false, error });
      scheduleRun(delayMs * (0.5 + getRandom() / 2));
      return false;
    }
  }

  /** Runs the task after the run in progress, if any. Resolves to whether it succeeded. */
  function runNow() {
    queuedRun ??= activeRun = activeRun.then(runTask);
    return queuedRun;
  }

  /** Runs the task after `delayMs`, replacing an earlier schedule. */
  function scheduleRun(delayMs) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(runNow, delayMs);
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }

  return { store, runNow, scheduleRun, stop };
}
