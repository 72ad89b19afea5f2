import { randomUUID } from 'node:crypto';
import { MS_PER_DAY, putBodyPhoto, putRecord } from '@tsugimeshi/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createMemoryFileStore } from '../../../tests/support/createMemoryFileStore.js';
import { createMemoryStorage } from '../../../tests/support/createMemoryStorage.js';
import { createImage } from '../../../tests/support/imageFixtures.js';
import { signIn, startTestBackend } from '../../../tests/support/index.js';
import { ApiError, createHttpClient } from '../services/api/httpClient.js';
import { createMediaApi } from '../services/api/mediaApi.js';
import { createSyncApi } from '../services/api/syncApi.js';
import { deleteUnreferencedPhotos } from './photoCleanup.js';
import { openPhotoStore } from './photoStore.js';
import { openReplica } from './replica.js';
import { createUserStorage } from './userStorage.js';

const DATE = '2027-01-05';

let backend;
let jpegBytes;
beforeAll(async () => {
  backend = await startTestBackend();
  jpegBytes = await createImage().jpeg().toBuffer();
});
afterAll(() => backend.close());

/** Returns a signed-in phone whose storage and files outlive each `open()`. */
async function createPhone() {
  const account = await signIn(backend);
  const http = createHttpClient({ apiUrl: backend.url, getToken: () => account.token });
  const fileStore = createMemoryFileStore();
  const storage = createMemoryStorage();
  const options = {
    userStorage: createUserStorage(storage, account.user.id),
    createUuid: randomUUID,
  };
  const { uploadPhoto } = createMediaApi(http, fileStore);

  return {
    storage,
    fileStore,
    userStorage: options.userStorage,
    isOnServer: async (photoKey) =>
      (await account.request('GET', `/media/${photoKey}`)).status === 200,

    /** `interceptUpload(photo, uploadPhoto)` injects a fault around each upload. */
    async open(interceptUpload = (photo) => uploadPhoto(photo)) {
      const photoStore = await openPhotoStore({
        ...options,
        directory: fileStore.openPhotoDirectory(account.user.id),
        mediaApi: { uploadPhoto: (photo) => interceptUpload(photo, uploadPhoto) },
      });
      const replica = await openReplica({
        ...options,
        syncApi: createSyncApi(http),
        signInId: 'initial',
        getNowMs: Date.now,
        onMissingPhotoKeys: photoStore.queueMissingPhotos,
      });
      function savePhoto({ bytes = jpegBytes, purpose = 'meal' } = {}) {
        const uri = `cache/${randomUUID()}`;
        fileStore.files.set(uri, bytes);
        return photoStore.savePhoto({ uri, purpose });
      }
      return {
        photoStore,
        replica,
        savePhoto,
        listUploads: () => photoStore.store.getState().uploads,
      };
    },
  };
}

test('a saved photo survives a restart and a purged cache, then uploads', async () => {
  const phone = await createPhone();
  const photoKey = await (await phone.open()).savePhoto();
  await phone.fileStore.clearCaches();

  const { photoStore, listUploads } = await phone.open();
  await photoStore.uploadPendingPhotos();
  expect(await phone.isOnServer(photoKey)).toBe(true);
  expect(listUploads()).toEqual([]);
  expect(await photoStore.findPhoto(photoKey)).toMatchObject({ purpose: 'meal' });
});

test('an upload whose reply is lost is repeated and stored once', async () => {
  const phone = await createPhone();
  const { photoStore, savePhoto, listUploads } = await phone.open(async (photo, uploadPhoto) => {
    await uploadPhoto(photo);
    throw new ApiError({ code: 'network' });
  });
  const photoKey = await savePhoto();
  await expect(photoStore.uploadPendingPhotos()).rejects.toMatchObject({ code: 'network' });
  expect(listUploads()).toEqual([{ photoKey, purpose: 'meal' }]);

  await (await phone.open()).photoStore.uploadPendingPhotos();
  const rows = await backend.queryRows('select 1 from photos where photo_key = $1', [photoKey]);
  expect(rows).toHaveLength(1);
});

test('a refused photo stays listed across restarts and does not block the next one', async () => {
  const phone = await createPhone();
  const firstRun = await phone.open();
  const refusedKey = await firstRun.savePhoto({ bytes: Buffer.from('plain text') });
  const validKey = await firstRun.savePhoto();
  await firstRun.photoStore.uploadPendingPhotos();
  expect(await phone.isOnServer(validKey)).toBe(true);

  const { photoStore, listUploads } = await phone.open();
  await photoStore.queueMissingPhotos([refusedKey]);
  expect(listUploads()).toMatchObject([{ photoKey: refusedKey, rejectionCode: 'invalid_image' }]);
  await photoStore.dismissUpload(listUploads()[0]);
  expect(listUploads()).toEqual([]);
});

test('a photo refused for lack of storage uploads when the user retries', async () => {
  const phone = await createPhone();
  const firstRun = await phone.open(() =>
    Promise.reject(new ApiError({ code: 'storage_full', status: 413 })),
  );
  const photoKey = await firstRun.savePhoto();
  await firstRun.photoStore.uploadPendingPhotos();

  const { photoStore, listUploads } = await phone.open();
  await photoStore.uploadPendingPhotos();
  expect(await phone.isOnServer(photoKey)).toBe(false);
  await photoStore.retryUpload(listUploads()[0]);
  await photoStore.uploadPendingPhotos();
  expect(await phone.isOnServer(photoKey)).toBe(true);
});

test('a photo that always meets a server error stays pending behind the others', async () => {
  const phone = await createPhone();
  const { photoStore, savePhoto, listUploads } = await phone.open((photo, uploadPhoto) =>
    photo.purpose === 'dish' ? Promise.reject(new ApiError({ status: 500 })) : uploadPhoto(photo),
  );
  const failingKey = await savePhoto({ purpose: 'dish' });
  const validKey = await savePhoto();
  await expect(photoStore.uploadPendingPhotos()).rejects.toMatchObject({ status: 500 });
  await expect(photoStore.uploadPendingPhotos()).rejects.toMatchObject({ status: 500 });
  expect(await phone.isOnServer(validKey)).toBe(true);
  expect(listUploads()).toEqual([{ photoKey: failingKey, purpose: 'dish' }]);
});

test('a photo whose file has vanished is reported', async () => {
  const phone = await createPhone();
  const { photoStore, savePhoto, listUploads } = await phone.open();
  await savePhoto();
  phone.fileStore.files.clear();
  await photoStore.uploadPendingPhotos();
  expect(listUploads()).toMatchObject([{ rejectionCode: 'file_missing' }]);
});

test('a photo that a push reports missing is uploaded again with its purpose', async () => {
  const phone = await createPhone();
  const { photoStore, replica, savePhoto, listUploads } = await phone.open();
  const photoKey = await savePhoto({ purpose: 'body' });
  await photoStore.uploadPendingPhotos();
  await backend.queryRows('delete from photos where photo_key = $1', [photoKey]);

  const otherPhoneKey = randomUUID();
  await replica.commit(
    [photoKey, otherPhoneKey].map((key) => putBodyPhoto({ date: DATE, photoKey: key })),
  );
  await replica.sync();
  expect(listUploads()).toEqual([{ photoKey, purpose: 'body' }]);
  await photoStore.uploadPendingPhotos();
  expect(await phone.isOnServer(photoKey)).toBe(true);
});

test('an unreadable queue is rebuilt from the files', async () => {
  const phone = await createPhone();
  const photoKey = await (await phone.open()).savePhoto({ purpose: 'dish' });
  const { values } = phone.storage;
  values.forEach((value, key) => values.set(key, value.slice(0, 10)));
  expect((await phone.open()).listUploads()).toEqual([{ photoKey, purpose: 'dish' }]);
});

test('saving rejects, and queues nothing, if the queue cannot be written', async () => {
  const phone = await createPhone();
  const { savePhoto, listUploads } = await phone.open();
  phone.storage.setItem = () => Promise.reject(new Error('disk full'));
  await expect(savePhoto()).rejects.toThrow('disk full');
  expect(listUploads()).toEqual([]);
});

test('closing during an upload sends nothing further and keeps the queue', async () => {
  const phone = await createPhone();
  const sentKeys = [];
  const { photoStore, savePhoto } = await phone.open(async ({ photoKey }) => {
    sentKeys.push(photoKey);
    await photoStore.close();
  });
  const photoKeys = [await savePhoto(), await savePhoto()];
  await expect(photoStore.uploadPendingPhotos()).rejects.toThrow('closed');
  expect(sentKeys).toEqual([photoKeys[0]]);
  expect((await phone.open()).listUploads().map((upload) => upload.photoKey)).toEqual(photoKeys);
});

describe('deleteUnreferencedPhotos', () => {
  test('deletes a file only after no record has named it for a week', async () => {
    const phone = await createPhone();
    const { photoStore, replica, savePhoto } = await phone.open();
    const mealKey = await savePhoto();
    const bodyKey = await savePhoto({ purpose: 'body' });
    const dishKey = await savePhoto({ purpose: 'dish' });
    const unreferencedKey = await savePhoto();
    const date = '2017-01-31';
    const log = {
      id: `${date}:${randomUUID()}`,
      date,
      slot: 'lunch',
      eatenAt: 0,
      method: 'photo',
      items: [],
    };
    await replica.commit([
      putRecord('mealLog', { ...log, photoKeys: [mealKey] }),
      putBodyPhoto({ date, photoKey: bodyKey }),
    ]);

    async function listKeysAfterCleanup(dayIndex) {
      const getNowMs = () => dayIndex * MS_PER_DAY;
      await deleteUnreferencedPhotos({
        ...(await phone.open()),
        userStorage: phone.userStorage,
        getNowMs,
      });
      return (await photoStore.listPhotos()).map((photo) => photo.photoKey);
    }

    expect(await listKeysAfterCleanup(0)).toEqual([mealKey, bodyKey, dishKey, unreferencedKey]);
    expect(await listKeysAfterCleanup(6)).toHaveLength(4);
    const dish = { id: randomUUID(), name: 'Stew', kcal: 400, slots: [], source: 'user' };
    await replica.commit([putRecord('dish', { ...dish, photoKey: dishKey })]);
    expect(await listKeysAfterCleanup(7)).toEqual([mealKey, bodyKey, dishKey]);
  });
});
