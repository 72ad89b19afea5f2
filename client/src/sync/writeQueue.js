const QUEUE_KEY_PREFIX = 'queue/';

/** Returns the key that identifies the record of a change or mutation. */
export const getRecordKey = ({ type, id }) => `${type}/${id}`;

/**
 * Opens the durable queue of local writes. One user action is one entry under a key of its own, so
 * it is stored whole or not at all. A write is `{change, baseUpdatedAt, deviceTimeMs}`: the change,
 * the `updatedAt` of the synced version that it replaces, and the phone's uncorrected time.
 * The caller serializes the async methods.
 * @param {string[]} options.keys The keys of `userStorage`.
 * @param {() => void} options.onMalformedEntry Called for an entry that is skipped.
 */
export async function openWriteQueue({ userStorage, keys, onMalformedEntry }) {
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
    const writes = await userStorage.read(QUEUE_KEY_PREFIX + sequenceNumber).catch((error) => {
      // Any other failure can be temporary, and the entry can be the only copy of its writes.
      if (!(error instanceof SyntaxError)) throw error;
    });
    if (Array.isArray(writes)) return writes;
    onMalformedEntry();
    return [];
  }

  const getPendingWrite = (reference) => pendingWrites.get(getRecordKey(reference));
  const isPending = (write) => getPendingWrite(write.change) === write;

  const sequenceNumbers = keys
    .filter((key) => key.startsWith(QUEUE_KEY_PREFIX))
    .map((key) => Number(key.slice(QUEUE_KEY_PREFIX.length)))
    .sort((first, second) => first - second);
  const storedWrites = await Promise.all(sequenceNumbers.map(readWrites));
  storedWrites.forEach((writes, index) => addEntry(sequenceNumbers[index], writes));
  let lastSequenceNumber = sequenceNumbers.at(-1) ?? 0;

  return {
    getPendingWrite,
    isPending,
    listPendingWrites: () => [...pendingWrites.values()],
    countPendingWrites: () => pendingWrites.size,

    /** Returns the writes of every entry, superseded and acknowledged ones included. */
    listStoredWrites: () => entries.flatMap((entry) => entry.writes),

    async append(writes) {
      await userStorage.write(QUEUE_KEY_PREFIX + (lastSequenceNumber + 1), writes);
      lastSequenceNumber += 1;
      addEntry(lastSequenceNumber, writes);
    },

    /** Marks `writes` as answered by the server, in memory. */
    acknowledge(writes) {
      writes.filter(isPending).forEach((write) => pendingWrites.delete(getRecordKey(write.change)));
    },

    /** Removes the leading entries none of whose records has a pending write. */
    async removeAcknowledgedEntries() {
      const isAcknowledged = ({ writes }) => !writes.some(({ change }) => getPendingWrite(change));
      // Oldest first, so that a superseded write never outlives the write that superseded it.
      while (entries.length > 0 && isAcknowledged(entries[0])) {
        await userStorage.remove(QUEUE_KEY_PREFIX + entries[0].sequenceNumber);
        entries.shift();
      }
    },
  };
}
