import { compareVersions } from '@tsugimeshi/core';
import { loadRecentRecords } from './loadRecords.js';
import { pushQueue } from './push.js';
import { saveReplica } from './saveReplica.js';

// One page can touch every shard, so saving after each page would take quadratic time.
const MAX_UNSAVED_PAGE_COUNT = 50;

/** Applies one page in memory and advances the cursor. Returns whether the pull is complete. */
async function applyPage({ metadata, queue, shards }, since, page) {
  const applicableChanges = page.changes.filter((pulledChange) => {
    const queuedChange = queue.getPendingWrite(pulledChange)?.change;
    return !queuedChange || compareVersions(queuedChange, pulledChange) <= 0;
  });
  await shards.applyChanges(applicableChanges, (pulledChange, storedChange) =>
    storedChange && compareVersions(storedChange, pulledChange) === 0 ? storedChange : pulledChange,
  );

  // A queued change can still be restamped or rejected, so the page is repeated after its push.
  if (applicableChanges.length < page.changes.length) return false;
  // An unreadable shard rewinds the cursor; the pull then continues from there.
  if (metadata.get().cursor !== since) return false;
  metadata.set({ cursor: page.cursor });
  return !page.hasMore;
}

async function completePull(context) {
  await loadRecentRecords(context);
  await saveReplica(context);
  context.metadata.set({ hasCompletedFirstPull: true });
  await context.metadata.save();
}

/**
 * Pulls pages until the phone is up to date, and pushes the queue before each. Calls `onProgress`
 * with the number of changes received so far. Rejects if a request or a storage write fails.
 */
export async function pullChanges(context, onProgress) {
  let pulledCount = 0;
  for (let pageCount = 1, isComplete = false; !isComplete; pageCount += 1) {
    await pushQueue(context);
    const since = context.metadata.get().cursor;
    const page = await context.syncApi.pullChanges(since);
    pulledCount += page.changes.length;
    onProgress(pulledCount);
    await context.runExclusive(async () => {
      isComplete = await applyPage(context, since, page);
      if (isComplete) await completePull(context);
      else if (pageCount % MAX_UNSAVED_PAGE_COUNT === 0) await saveReplica(context);
    });
  }
}
