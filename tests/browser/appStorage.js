import { STORAGE_DATABASE_NAME, STORAGE_STORE_NAME } from '../../dev/browser/browserStorage.js';

/** Returns Playwright's `storageState` of a phone on which `account` is signed in. */
export function createStorageState(origin, { token, user }) {
  const records = [
    { key: 'session', value: JSON.stringify({ signInId: 'initial', account: { user } }) },
  ];
  const stores = [{ name: STORAGE_STORE_NAME, autoIncrement: false, indexes: [], records }];
  return {
    cookies: [],
    origins: [
      {
        origin,
        localStorage: [{ name: 'dev/sessionToken', value: token }],
        indexedDB: [{ name: STORAGE_DATABASE_NAME, version: 1, stores }],
      },
    ],
  };
}

/** Runs in the page: calls a method of an object store and resolves once that is committed. */
const runTransaction = ({ databaseName, storeName, methodName, args }) =>
  new Promise((resolve, reject) => {
    indexedDB.open(databaseName).onsuccess = ({ target: { result: database } }) => {
      const transaction = database.transaction(storeName, 'readwrite');
      const request = transaction.objectStore(storeName)[methodName](...args);
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    };
  });

const callObjectStore = (page, methodName, ...args) =>
  page.evaluate(runTransaction, {
    databaseName: STORAGE_DATABASE_NAME,
    storeName: STORAGE_STORE_NAME,
    methodName,
    args,
  });

/** Resolves to the string that the app in `page` has stored under `key`. */
export const readStoredValue = (page, key) => callObjectStore(page, 'get', key);

/** Replaces the string that the app in `page` has stored under `key`. */
export const writeStoredValue = (page, key, value) => callObjectStore(page, 'put', value, key);
