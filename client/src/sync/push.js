import { MAX_CHANGES_PER_PUSH, MAX_JSON_BODY_BYTES } from '@tsugimeshi/core';
import { restampWrites } from './restamp.js';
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

async function applyPushReply(context, writes, { rejected, serverTime }) {
  const { queue, rejectedChanges } = context;
  const codes = new Map(rejected.map((rejection) => [getRecordKey(rejection), rejection.code]));
  const getCode = (write) => codes.get(getRecordKey(write.change));
  // A record that changed during the request is decided by its newer write.
  const answeredWrites = writes.filter(queue.isPending);

  const skewedWrites = answeredWrites.filter((write) => getCode(write) === 'clock_skew');
  if (skewedWrites.length > 0) await restampWrites(context, skewedWrites, serverTime);
  await rejectedChanges.replace(
    answeredWrites.map((write) => write.change),
    answeredWrites
      .map((write) => ({ change: write.change, code: getCode(write) }))
      .filter(({ code }) => code && code !== 'clock_skew'),
  );
  queue.acknowledge(writes);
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
 * it lost. The server ignores the versions that it already has. After a failed request, the next
 * call skips the shards in `context.pushedShardKeys`.
 */
export async function pushAllRecords(context) {
  const { pushedShardKeys, queue, runExclusive, shards } = context;
  const batch = { changes: [], shardKeys: [] };

  // Queued changes are left to `pushQueue`, which handles their rejection.
  const readAnsweredChanges = async (shardKey) =>
    (await shards.readChanges(shardKey)).filter((change) => !queue.getPendingWrite(change));

  async function sendBatch() {
    while (batch.changes.length > 0) {
      await sendChanges(context, batch.changes.splice(0, countBatchChanges(batch.changes)));
    }
    batch.shardKeys.splice(0).forEach((shardKey) => pushedShardKeys.add(shardKey));
  }

  for (const shardKey of shards.listShardKeys().filter((key) => !pushedShardKeys.has(key))) {
    const changes = await runExclusive(() => readAnsweredChanges(shardKey));
    if (batch.changes.length + changes.length > MAX_CHANGES_PER_PUSH) await sendBatch();
    batch.changes.push(...changes);
    batch.shardKeys.push(shardKey);
  }
  await sendBatch();
}
