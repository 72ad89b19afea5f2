import { DATED_RECORD_TYPES, listPhotoKeys, MS_PER_DAY } from '@tsugimeshi/core';
import { selectShardNames } from './selectRecords.js';

const CLEANUP_KEY = 'photoCleanup';
const CLEANUP_INTERVAL_MS = 7 * MS_PER_DAY;
const PHOTO_RECORD_TYPES = ['dish', 'bodyPhoto', 'mealLog'];

async function collectReferencedKeys(replica) {
  const photoKeys = new Set();
  for (const type of PHOTO_RECORD_TYPES) {
    // One month at a time, so that a write never waits for the whole history.
    const months = selectShardNames(replica.store.getState(), type);
    const queries = DATED_RECORD_TYPES.includes(type)
      ? months.map((month) => ({ from: `${month}-01`, to: `${month}-31` }))
      : [{}];
    for (const query of queries) {
      const records = await replica.loadRecords(type, query);
      records.flatMap(listPhotoKeys).forEach((photoKey) => photoKeys.add(photoKey));
    }
  }
  return photoKeys;
}

/**
 * Deletes the local photo files that no record names. It scans at most once a week and deletes
 * only what two consecutive scans found unreferenced, which keeps those of Undo and unsaved forms.
 */
export async function deleteUnreferencedPhotos({ photoStore, replica, userStorage, getNowMs }) {
  const previousScan = await userStorage.read(CLEANUP_KEY).catch(() => null);
  if (previousScan && Math.abs(getNowMs() - previousScan.scannedAtMs) < CLEANUP_INTERVAL_MS) return;
  const photos = await photoStore.listPhotos();
  if (photos.length === 0) return;

  const referencedKeys = await collectReferencedKeys(replica);
  const unreferencedKeys = [];
  for (const photo of photos.filter(({ photoKey }) => !referencedKeys.has(photoKey))) {
    if (previousScan?.unreferencedKeys.includes(photo.photoKey))
      await photoStore.deletePhoto(photo);
    else unreferencedKeys.push(photo.photoKey);
  }
  await userStorage.write(CLEANUP_KEY, { scannedAtMs: getNowMs(), unreferencedKeys });
}
