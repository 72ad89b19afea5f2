import { addDays, listMealPhotos } from '@tsugimeshi/core';

/** Resolves to the photos (see `listMealPhotos`) of the latest month that has any before `date`. */
export async function loadEarlierPhotos(replica, date) {
  const query = { to: addDays(date, -1), monthCount: 1, isPhotoQuery: true };
  const mealLogs = await replica.loadRecords('mealLog', query);
  const photos = listMealPhotos(mealLogs);
  if (photos.length > 0 || mealLogs.length === 0) return photos;
  return loadEarlierPhotos(replica, mealLogs.map((log) => log.date).sort()[0]);
}
