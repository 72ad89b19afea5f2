import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

export const STORAGE_DATABASE_NAME = 'storage';
export const STORAGE_STORE_NAME = 'values';

const store = createStore(STORAGE_DATABASE_NAME, STORAGE_STORE_NAME);

/**
 * Stands in for AsyncStorage, on IndexedDB. The library's own browser version uses localStorage,
 * whose 5 MB quota holds only about five years of records.
 */
export const browserStorage = {
  getAllKeys: () => keys(store),
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  multiRemove: (removedKeys) => delMany(removedKeys, store),
};
