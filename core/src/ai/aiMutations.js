// `context` is `{nowMs, mealTimes, createUuid}`, as in meals/mealMutations.js.
import { MAX_ITEMS_PER_MEAL } from '../limits.js';
import { logMeal, planMeal, updateMealLog } from '../meals/mealMutations.js';
import { importMealPhotos } from '../photos/photoMutations.js';
import { putRecord } from '../records/changes.js';

const USER_CHOSEN_ORIGINS = ['user', 'treat'];

const hasPhoto = (photos, photoKey) => photos.some((photo) => photo.photoKey === photoKey);

const listPhotoLogs = (meal, photos) =>
  meal.logs.filter((log) => log.photoKeys.some((photoKey) => hasPhoto(photos, photoKey)));

const detachPhotos = (meal, photos) =>
  listPhotoLogs(meal, photos).flatMap((log) =>
    updateMealLog(meal, log, { photoKeys: log.photoKeys.filter((key) => !hasPhoto(photos, key)) }),
  );

function createPhotoLog(meal, photos, context) {
  const [{ id, data }] = importMealPhotos(meal, photos, context);
  return { ...data, id };
}

/**
 * Returns the mutations that log `items` in `meal`, in the log that holds `photos`
 * (`{photoKey, capturedAt}`). Photos that `meal` lacks are added, and leave `sourceMeal` if given.
 */
export function logPhotoItems(meal, { items, photos, sourceMeal }, context) {
  const [storedLog] = listPhotoLogs(meal, photos);
  const log = storedLog ?? createPhotoLog(meal, photos, context);
  const [separateLog, ...planMutations] = logMeal(meal, { method: 'photo', items }, context);
  const allItems = [...log.items, ...items];
  return [
    ...(sourceMeal && !storedLog ? detachPhotos(sourceMeal, photos) : []),
    ...(allItems.length <= MAX_ITEMS_PER_MEAL
      ? [putRecord('mealLog', { ...log, items: allItems })]
      : [putRecord('mealLog', log), separateLog]),
    ...planMutations,
  ];
}

/** Returns the mutations that plan `items` in `meal`, after any dishes that the user chose for it. */
export function addItemsToPlan(meal, items, context) {
  const { state, origin, items: plannedItems = [] } = meal.plan ?? {};
  const keptItems = state === 'planned' && USER_CHOSEN_ORIGINS.includes(origin) ? plannedItems : [];
  return planMeal(meal, { items: [...keptItems, ...items] }, context);
}
