import { groupBy, MAX_CLOCK_SKEW_MS } from '@tsugimeshi/core';
import { getRecordKey } from './writeQueue.js';

/**
 * Queues `writes`, which the server refused at `serverTime` as too far ahead, again. The new stamp
 * is the time of the action by the corrected clock, and outranks the versions that it replaced.
 */
export async function restampWrites({ queue, serverClock, shards }, writes, serverTime) {
  const maxUpdatedAt = serverTime + MAX_CLOCK_SKEW_MS;
  const writesByRecord = groupBy(queue.listStoredWrites(), ({ change }) => getRecordKey(change));

  const restampedWrites = writes.map((write) => {
    // The server may have accepted a superseded write whose reply was lost.
    const replacedUpdatedAt = writesByRecord
      .get(getRecordKey(write.change))
      .map(({ change }) => change.updatedAt)
      .filter((updatedAt) => updatedAt <= maxUpdatedAt)
      .reduce((first, second) => Math.max(first, second), write.baseUpdatedAt);
    const actionTime = Math.min(serverTime, serverClock.toServerTime(write.deviceTimeMs));
    const updatedAt = Math.min(maxUpdatedAt, Math.max(actionTime, replacedUpdatedAt + 1));
    return { ...write, change: { ...write.change, updatedAt } };
  });
  await queue.append(restampedWrites);
  await shards.applyChanges(restampedWrites.map((write) => write.change));
}
