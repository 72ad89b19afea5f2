/**
 * Stores what has changed in memory, in an order that is safe to interrupt after any write: the
 * stored cursor is never ahead of the stored shards, and a queue entry outlives the write of its
 * shards. Rejects if a write fails; the next call continues from there.
 */
export async function saveReplica({ metadata, queue, shards }) {
  await metadata.saveRewind();
  await shards.saveShards();
  await metadata.save();
  await queue.removeAcknowledgedEntries();
}
