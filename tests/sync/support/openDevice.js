import { randomUUID } from 'node:crypto';
import { createHttpClient } from '../../../client/src/services/api/httpClient.js';
import { createMediaApi } from '../../../client/src/services/api/mediaApi.js';
import { createSyncApi } from '../../../client/src/services/api/syncApi.js';
import { openPhotoStore } from '../../../client/src/sync/photoStore.js';
import { openReplica } from '../../../client/src/sync/replica.js';
import { createUserStorage } from '../../../client/src/sync/userStorage.js';
import { createMemoryFileStore } from '../../support/createMemoryFileStore.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { createImage } from '../../support/imageFixtures.js';

/** Request interceptors, for `device.interceptRequest`. */
export const forwardRequest = ({ send }) => send();
export const dropRequest = () => Promise.reject(new Error('Injected fault: request lost'));
export const dropReply = ({ send }) =>
  send().then(() => Promise.reject(new Error('Injected fault: reply lost')));

/** Rethrows `error` unless a test injected it. */
export function ignoreInjectedFault(error) {
  if (!/^Injected fault|disk is full/.test(error.message)) throw error;
}

/** Returns `target` with each call of `methodNames` going through `intercept({name, input, send})`. */
const interceptCalls = (target, intercept, methodNames = Object.keys(target)) => ({
  ...target,
  ...Object.fromEntries(
    methodNames.map((name) => [
      name,
      async (...inputs) =>
        intercept({ name, input: inputs[0], send: () => target[name](...inputs) }),
    ]),
  ),
});

async function startApp(device, { backend, clock, createUuid, fileStore }) {
  const app = { isKilled: false, remainingWriteCount: Infinity };
  const assertRunning = () => {
    if (app.isKilled) throw new Error('Injected fault: app killed');
  };

  function interceptWrite({ send }) {
    if (app.remainingWriteCount === 0) app.isKilled = true;
    assertRunning();
    app.remainingWriteCount -= 1;
    return send();
  }

  function interceptRequest(request) {
    assertRunning();
    return device.interceptRequest(request);
  }

  const { token, user } = device.account;
  const storage = interceptCalls(device.storage, interceptWrite, ['setItem', 'removeItem']);
  const userStorage = createUserStorage(storage, user.id);
  const http = createHttpClient({ getToken: () => token, onUnauthorized: () => {} });
  http.interceptors.request.use((config) => ({ ...config, baseURL: backend.url }));

  device.app = app;
  device.photoStore = await openPhotoStore({
    userStorage,
    directory: fileStore.openPhotoDirectory(user.id),
    mediaApi: interceptCalls(createMediaApi(http, fileStore), interceptRequest),
    createUuid,
  });
  device.replica = await openReplica({
    userStorage,
    syncApi: interceptCalls(createSyncApi(http), interceptRequest),
    signInId: token,
    getNowMs: () => clock.now() + device.clockSkewMs,
    createUuid,
    onMissingPhotoKeys: device.photoStore.queueMissingPhotos,
  });
}

/**
 * Opens a simulated phone of `account` (from `signIn`): the app's replica, photo store and HTTP
 * client on storage in memory. `backend.url` is read for each request. A test injects faults by
 * setting `clockSkewMs`, `interceptRequest`, `storage.isFull` or `app.remainingWriteCount`, the
 * number of storage writes after which the app is killed.
 */
export async function openDevice(options) {
  const { account, backend, clock = Date, clockSkewMs = 0, createUuid = randomUUID } = options;
  const environment = { backend, clock, createUuid, fileStore: createMemoryFileStore() };
  const device = {
    account,
    clockSkewMs,
    storage: createMemoryStorage(),
    interceptRequest: forwardRequest,

    commit: (...mutations) => device.replica.commit(mutations),
    sync: () => device.replica.sync(),
    loadRecords: (type, query) => device.replica.loadRecords(type, query),
    getState: () => device.replica.store.getState(),
    getStorageKey: (key) => `user/${account.user.id}/${key}`,

    /** Saves a small meal photo and queues its upload. Resolves to its key. */
    async savePhoto() {
      const uri = 'cache/photo.jpg';
      environment.fileStore.files.set(
        uri,
        await createImage({ width: 96, height: 96 }).jpeg().toBuffer(),
      );
      return device.photoStore.savePhoto({ uri, purpose: 'meal' });
    },

    /** Resolves when the save that follows a commit has ended. */
    waitForSave: () => device.loadRecords('profile'),

    /** Runs one sync with `interceptRequest`, and ignores the faults that it injects. */
    async syncThrough(interceptRequest) {
      device.interceptRequest = interceptRequest;
      await device.sync().catch(ignoreInjectedFault);
      device.interceptRequest = forwardRequest;
    },

    /** Kills the app and starts it on the same storage. A `newAccount` is a new sign-in. */
    restart(newAccount = device.account) {
      device.app.isKilled = true;
      device.account = newAccount;
      return startApp(device, environment);
    },
  };
  await startApp(device, environment);
  return device;
}
