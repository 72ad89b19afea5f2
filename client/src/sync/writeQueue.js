const QUEUE_KEY_PREFIX = 'queue/';

/** Returns the key that identifies the record of a change or mutation. */
export const getRecordKey = ({ type, id }) => `${type}/${id}`;

/**
 * Opens the durable queue of local writes. One user action is one entry under a key of its own, so
 * it is stored whole or not at all. A write is `{change, baseUpdatedAt, cursor}`: the change, the
 * `updatedAt` of the synced version that it replaces, and the pull cursor at that time.
 * The caller serializes the async methods.
 * @param {string[]} options.keys The keys of `userStorage`.
 */
export async function openWriteQueue({ userStorage, keys }) {
  const entries = [];
  // The latest unacknowledged write of each record, in queue order. It supersedes earlier ones.
  const pendingWrites = new Map();

  function addEntry(sequenceNumber, writes) {
    entries.push({ sequenceNumber, writes });
    for (const write of writes) {
      pendingWrites.delete(getRecordKey(write.change));
      pendingWrites.set(getRecordKey(write.change), write);
    }
  }

  async function readWrites(sequenceNumber) {
    try {
      return (await userStorage.read(QUEUE_KEY_PREFIX + sequenceNumber)) ?? [];
    } catch (error) {
      // Malformed JSON is an interrupted write, which the screen never confirmed.
      if (error instanceof SyntaxError) return [];
      throw error;
    }
  }

  const getPendingWrite = (reference) => pendingWrites.get(getRecordKey(reference));
  const isPending = (write) => getPendingWrite(write.change) === write;

  const sequenceNumbers = keys
    .filter((key) => key.startsWith(QUEUE_KEY_PREFIX))
    .map((key) => Number(key.slice(QUEUE_KEY_PREFIX.length)))
    .sort((first, second) => first - second);
  const storedWrites = await Promise.all(sequenceNumbers.map(readWrites));
  storedWrites.forEach((writes, index) => addEntry(sequenceNumbers[index], writes));

  return {
    getPendingWrite,
    isPending,
    listPendingWrites: () => [...pendingWrites.values()],
    countPendingWrites: () => pendingWrites.size,

    async append(writes) {
      const sequenceNumber = (entries.at(-1)?.sequenceNumber ?? 0) + 1;
      await userStorage.write(QUEUE_KEY_PREFIX + sequenceNumber, writes);
      addEntry(sequenceNumber, writes);
    },

    /** Marks `writes` as answered by the server and removes the entries that are complete. */
    async acknowledge(writes) {
      writes.filter(isPending).forEach((write) => pendingWrites.delete(getRecordKey(write.change)));
      // Oldest first, so that a superseded write never outlives the write that superseded it.
      while (entries.length > 0 && !entries[0].writes.some(isPending)) {
        await userStorage.remove(QUEUE_KEY_PREFIX + entries[0].sequenceNumber);
        entries.shift();
      }
    },
  };
}
