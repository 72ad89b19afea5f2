import { fromWallClock } from '../dates/dates.js';
import { MAX_PHOTOS_PER_MEAL } from '../limits.js';
import { addMealPhotos, logMeal, updateMealLog } from '../meals/mealMutations.js';
import { deleteRecord, putRecord } from '../records/changes.js';
import { getDatedRecordId } from '../records/recordIds.js';

/**
 * Adds `photos` (`{photoKey, capturedAt}`, earliest first) to the latest log of `meal`. If there is
 * none, or it is full, they start a log at the first capture time on the meal's date.
 */
export function importMealPhotos(meal, photos, context) {
  const photoKeys = photos.map((photo) => photo.photoKey);
  const latestLog = meal.logs.at(-1);
  if (latestLog && latestLog.photoKeys.length + photoKeys.length <= MAX_PHOTOS_PER_MEAL) {
    return addMealPhotos(meal, photoKeys, context);
  }
  const [{ id, data }] = logMeal(meal, { method: 'photo', photoKeys }, context);
  const time = photos.find(({ capturedAt }) => capturedAt?.date === meal.date)?.capturedAt.time;
  const eatenTime = time && { localTime: time, eatenAt: fromWallClock(meal.date, time).getTime() };
  return [putRecord('mealLog', { ...data, ...eatenTime, id })];
}

/** Removes `photoKey` from `meal`. A log left without items and photos is deleted. */
export const removeMealPhoto = (meal, photoKey) =>
  meal.logs
    .filter((log) => log.photoKeys.includes(photoKey))
    .flatMap((log) =>
      updateMealLog(meal, log, { photoKeys: log.photoKeys.filter((key) => key !== photoKey) }),
    );

/** Returns the mutation that records the body photo `photoKey` on `date`. */
export const putBodyPhoto = ({ date, photoKey, ...fields }) =>
  putRecord('bodyPhoto', { ...fields, id: getDatedRecordId(date, photoKey), date, photoKey });

/** Moves the record `bodyPhoto` to `date`. Its id holds the date, so it is deleted and recreated. */
export const moveBodyPhoto = (bodyPhoto, date) =>
  date === bodyPhoto.date
    ? []
    : [deleteRecord('bodyPhoto', bodyPhoto.id), putBodyPhoto({ ...bodyPhoto, date })];
