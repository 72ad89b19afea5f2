import { MAX_CHANGES_PER_PUSH, MAX_CLOCK_SKEW_MS, MAX_JSON_BODY_BYTES } from '@tsugimeshi/core';
import { getRecordKey } from './writeQueue.js';

// One UTF-16 code unit takes at most three bytes in UTF-8; the fourth is headroom.
const MAX_BATCH_JSON_LENGTH = MAX_JSON_BODY_BYTES / 4;

/** Returns how many of the leading `changes` fit one request. */
function countBatchChanges(changes) {
  let jsonLength = 0;
  const overflowIndex = changes.findIndex((change, index) => {
    jsonLength += JSON.stringify(change).length;
    return index === MAX_CHANGES_PER_PUSH || (index > 0 && jsonLength > MAX_BATCH_JSON_LENGTH);
  });
  return overflowIndex === -1 ? changes.length : overflowIndex;
}

async function sendChanges({ syncApi, onMissingPhotoKeys }, changes) {
  const reply = await syncApi.pushChanges(changes);
  if (reply.missingPhotoKeys?.length > 0) await onMissingPhotoKeys(reply.missingPhotoKeys);
  return reply;
}

/** Queues `writes`, which the server refused as too far ahead, again with the server's time. */
async function restampWrites({ metadata, queue, shards }, writes, serverTime) {
  // A future stamp may have hidden a pulled record that outranks the corrected stamp.
  const cursor = Math.min(metadata.get().cursor, ...writes.map((write) => write.cursor));
  await metadata.update({ cursor });
  const restampedWrites = writes.map((write) => {
    const minUpdatedAt = Math.min(write.baseUpdatedAt + 1, serverTime + MAX_CLOCK_SKEW_MS);
    return { ...write, change: { ...write.change, updatedAt: Math.max(serverTime, minUpdatedAt) } };
  });
  await queue.append(restampedWrites);
  await shards.applyChanges(restampedWrites.map((write) => write.change));
}

async function applyPushReply(context, writes, { rejected, serverTime }) {
  const { queue, rejectedChanges, shards } = context;
  const codes = new Map(rejected.map((rejection) => [getRecordKey(rejection), rejection.code]));
  const getCode = (write) => codes.get(getRecordKey(write.change));
  // A record that changed during the request is decided by its newer write.
  const answeredWrites = writes.filter(queue.isPending);

  await context.recordServerTime(serverTime);
  const skewedWrites = answeredWrites.filter((write) => getCode(write) === 'clock_skew');
  if (skewedWrites.length > 0) await restampWrites(context, skewedWrites, serverTime);
  await rejectedChanges.replace(
    answeredWrites.map((write) => write.change),
    answeredWrites
      .map((write) => ({ change: write.change, code: getCode(write) }))
      .filter(({ code }) => code && code !== 'clock_skew'),
  );
  await shards.saveShards();
  await queue.acknowledge(writes);
}

/** Pushes the queued writes in order until none is left. Rejects if a request fails. */
export async function pushQueue(context) {
  while (context.queue.countPendingWrites() > 0) {
    const writes = context.queue.listPendingWrites();
    const changes = writes.map((write) => write.change);
    const batchSize = countBatchChanges(changes);
    const reply = await sendChanges(context, changes.slice(0, batchSize));
    await context.runExclusive(() => applyPushReply(context, writes.slice(0, batchSize), reply));
  }
}

/**
 * Pushes every stored record and tombstone, so that a server restored from a backup regains what
 * it lost. The server ignores the versions that it already has.
 */
export async function pushAllRecords(context) {
  const { runExclusive, shards } = context;
  const changes = [];
  const sendBatches = async (minChangeCount) => {
    while (changes.length >= minChangeCount) {
      await sendChanges(context, changes.splice(0, countBatchChanges(changes)));
    }
  };
  for (const [type, names] of Object.entries(shards.getSnapshot().shardNames)) {
    for (const name of names) {
      changes.push(...(await runExclusive(() => shards.readChanges(type, name))));
      await sendBatches(MAX_CHANGES_PER_PUSH);
    }
  }
  await sendBatches(1);
}
