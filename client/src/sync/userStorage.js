/**
 * Returns a JSON view of the keys in `storage` (the AsyncStorage interface) that belong to
 * `userId`. Everything a user has on the phone goes through it, so one account never reads
 * another's keys and `clear` erases them all.
 */
export function createUserStorage(storage, userId) {
  const prefix = `user/${userId}/`;

  async function listKeys() {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return {
    listKeys,
    /** Resolves to null for a missing key, and rejects if the value is unreadable. */
    read: async (key) => JSON.parse(await storage.getItem(prefix + key)),
    write: (key, value) => storage.setItem(prefix + key, JSON.stringify(value)),
    remove: (key) => storage.removeItem(prefix + key),
    clear: async () => storage.multiRemove((await listKeys()).map((key) => prefix + key)),
  };
}
