import { compareVersions } from '@tsugimeshi/core';

/** Stores one page, and advances the cursor last. Returns whether the pull is complete. */
async function applyPage(context, since, page) {
  const { metadata, queue, shards } = context;
  await shards.applyChanges(page.changes, (pulledChange, storedChange) => {
    const queuedChange = queue.getPendingWrite(pulledChange)?.change;
    const isOutdated = queuedChange && compareVersions(queuedChange, pulledChange) > 0;
    const isAlreadyStored = storedChange && compareVersions(storedChange, pulledChange) === 0;
    return isOutdated || isAlreadyStored ? storedChange : pulledChange;
  });
  await shards.saveShards();
  await context.recordServerTime(page.serverTime);

  // An unreadable shard rewinds the cursor; the pull then continues from there.
  if (metadata.get().cursor !== since) return false;
  await metadata.update({ cursor: page.cursor });
  return !page.hasMore;
}

/**
 * Pulls pages until the phone is up to date. Calls `onProgress` with the number of changes received
 * so far. Rejects if a request or a storage write fails.
 */
export async function pullChanges(context, onProgress) {
  let pulledCount = 0;
  let isComplete = false;
  while (!isComplete) {
    const since = context.metadata.get().cursor;
    const page = await context.syncApi.pullChanges(since);
    isComplete = await context.runExclusive(() => applyPage(context, since, page));
    pulledCount += page.changes.length;
    onProgress(pulledCount);
  }
}
