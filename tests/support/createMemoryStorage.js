/**
 * Returns the AsyncStorage interface on a Map, `values`. While `isFull(key)` is true, writing that
 * key fails. `readCounters()` returns the traffic since its previous call.
 */
export function createMemoryStorage(entries) {
  const values = new Map(entries);
  const createCounters = () => ({ readCount: 0, readBytes: 0, writeCount: 0, writtenBytes: 0 });
  let counters = createCounters();

  const storage = {
    values,
    isFull: () => false,
    readCounters() {
      const previousCounters = counters;
      counters = createCounters();
      return previousCounters;
    },
    getAllKeys: async () => [...values.keys()],
    async getItem(key) {
      counters.readCount += 1;
      counters.readBytes += Buffer.byteLength(values.get(key) ?? '');
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.isFull(key)) throw new Error('database or disk is full');
      counters.writeCount += 1;
      counters.writtenBytes += Buffer.byteLength(value);
      values.set(key, value);
    },
    removeItem: async (key) => void values.delete(key),
  };
  return storage;
}
