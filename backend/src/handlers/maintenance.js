import { MS_PER_DAY, MS_PER_HOUR } from '@tsugimeshi/core';
import { deleteScheduledFiles } from './mediaHandlers.js';

const MAINTENANCE_INTERVAL_MS = MS_PER_HOUR;
const UNREFERENCED_PHOTO_LIFETIME_MS = 30 * MS_PER_DAY;
// Until then an old code is reported as expired, not as unknown.
const EXPIRED_LINK_CODE_LIFETIME_MS = 365 * MS_PER_DAY;

/**
 * Removes expired rows and files, and finishes interrupted deletions. Each task is idempotent, so
 * instances need no coordination. A failed task is logged and runs again next time. `signal` ends
 * the run early.
 */
export async function runMaintenance(dependencies, signal) {
  const { repositories, clock, logger } = dependencies;
  const now = new Date(clock.now());
  const tasks = {
    signInCodes: () => repositories.signInCodes.deleteExpiredCodes(now),
    linkCodes: () =>
      repositories.linkCodes.deleteExpiredCodes(new Date(now - EXPIRED_LINK_CODE_LIFETIME_MS)),
    rateLimits: () => repositories.rateLimits.deleteExpiredCounters(),
    aiRequests: () => repositories.aiQuota.deleteExpiredRequests(now),
    sockets: () => repositories.sockets.deleteStaleSockets(),
    photos: () =>
      repositories.photos.expireUnreferencedPhotos({
        now,
        cutoff: new Date(now - UNREFERENCED_PHOTO_LIFETIME_MS),
      }),
    mediaDeletions: async () => {
      for await (const { storagePrefix } of repositories.mediaDeletions.iterateDueDeletions(now)) {
        if (signal?.aborted) return;
        await deleteScheduledFiles(dependencies, storagePrefix);
      }
    },
  };
  for (const [task, runTask] of Object.entries(tasks)) {
    if (signal?.aborted) return;
    try {
      await runTask();
    } catch (error) {
      logger.warn({ error, task }, 'maintenance task failed');
    }
  }
}

/** Runs maintenance now and every hour. Returns an async function that stops it. */
export function startMaintenance(dependencies) {
  const abortController = new AbortController();
  let currentRun;
  function startRun() {
    currentRun ??= runMaintenance(dependencies, abortController.signal).finally(() => {
      currentRun = undefined;
    });
  }
  startRun();
  const timer = setInterval(startRun, MAINTENANCE_INTERVAL_MS);
  return async function stopMaintenance() {
    clearInterval(timer);
    abortController.abort();
    await currentRun;
  };
}
