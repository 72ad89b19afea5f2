import { compareStrings, groupBy, partition } from '../collections.js';
import { SLOTS } from '../constants.js';
import { sumKcal } from '../numbers.js';
import { toEpochMs } from '../records/changes.js';
import { deriveUuid } from '../records/recordIds.js';
import { compareMealLogs } from './dayMeals.js';
import {
  createItemsFromDish,
  findIdentifyingItem,
  getItemKey,
  getItemsCategory,
  joinItemNames,
} from './items.js';
import { isCardCandidate } from './nextMeal.js';

export const MIN_FREQUENT_USE_COUNT = 2;

/** Use counts cover the logs of this many most recent months that hold any. */
export const USAGE_MONTH_COUNT = 6;

const EATING_OUT_METHODS = ['rough', 'menu'];

const getMealKey = (items) => getItemKey(findIdentifyingItem(items));

const summarizeUsage = (sortedLogs = []) => ({
  useCount: sortedLogs.length,
  lastUsedAt: sortedLogs.length > 0 ? toEpochMs(sortedLogs.at(-1).eatenAt) : null,
});

const compareByUsage = (first, second) =>
  second.useCount - first.useCount ||
  second.lastUsedAt - first.lastUsedAt ||
  compareStrings(first.id, second.id);

/** Returns a Map from each item key and parent dish id to the logs that contain it, in order. */
function indexLogsByContent(sortedLogs) {
  const logsByKey = new Map();
  const addLog = (key, log) => {
    const logs = logsByKey.get(key);
    if (!logs) logsByKey.set(key, [log]);
    else if (logs.at(-1) !== log) logs.push(log);
  };
  for (const log of sortedLogs) {
    for (const item of log.items) {
      addLog(getItemKey(item), log);
      if (item.parentDish) addLog(item.parentDish.id, log);
    }
  }
  return logsByKey;
}

/** Returns the id of the frequent dish of `slot` whose identifying item has the item key `key`. */
export const getFrequentDishId = (slot, key) => deriveUuid(`frequent:${slot}:${key}`);

const createFrequentDish = ({ slot, key, items, logs, photoKey }) => ({
  id: getFrequentDishId(slot, key),
  name: joinItemNames(items),
  kcal: sumKcal(items),
  photoKey,
  slots: [slot],
  source: 'frequent',
  category: getItemsCategory(items),
  items,
  ...summarizeUsage(logs),
});

/**
 * Returns the meals of `mealLogs` that were eaten only once in `slot`, and not out, as dishes, the
 * latest first. A meal eaten more often is a frequent dish, or one that the user deleted.
 */
export function listSingleUseDishes(mealLogs, slot) {
  const slotLogs = mealLogs
    .filter((log) => log.slot === slot && log.items.length > 0)
    .sort((first, second) => compareMealLogs(second, first));
  return Array.from(groupBy(slotLogs, (log) => getMealKey(log.items)))
    .filter(([, logs]) => logs.length === 1 && !EATING_OUT_METHODS.includes(logs[0].method))
    .map(([key, logs]) => createFrequentDish({ slot, key, items: logs[0].items, logs }));
}

/** Returns the meals, and the sides and drinks within meals, that were logged twice in `slot`. */
function deriveFrequentDishes(slot, slotLogs) {
  const logsByMealKey = groupBy(slotLogs, (log) => getMealKey(log.items));
  return Array.from(indexLogsByContent(slotLogs)).flatMap(([key, logs]) => {
    const mealLogs = logsByMealKey.get(key) ?? [];
    if (mealLogs.length >= MIN_FREQUENT_USE_COUNT) {
      const photoKey = mealLogs.flatMap((log) => log.photoKeys).at(-1);
      const { items } = mealLogs.at(-1);
      return createFrequentDish({ slot, key, items, logs: mealLogs, photoKey });
    }
    if (logs.length < MIN_FREQUENT_USE_COUNT) return [];
    const item = logs.at(-1).items.find((candidate) => getItemKey(candidate) === key);
    if (item?.category !== 'side' && item?.category !== 'drink') return [];
    return createFrequentDish({ slot, key, items: [{ ...item, parentDish: undefined }], logs });
  });
}

/**
 * Returns the user's dishes for each slot, ranked by `useCount`, then `lastUsedAt`: the stored
 * dishes and the frequent dishes derived from the logs. A stored dish replaces the frequent dish
 * that has its id or its identifying item. In a main slot, sides and drinks follow the meals.
 * @param {{mealLogs: object[], storedDishes: object[]}} records `mealLogs` covers
 *   `USAGE_MONTH_COUNT` months.
 * @returns {Record<string, object[]>}
 */
export function buildSlotDishes({ mealLogs, storedDishes }) {
  const sortedLogs = mealLogs.filter((log) => log.items.length > 0).sort(compareMealLogs);
  const logsBySlot = groupBy(sortedLogs, (log) => log.slot);
  const logsByContent = indexLogsByContent(storedDishes.length > 0 ? sortedLogs : []);
  const storedIds = new Set(storedDishes.map((dish) => dish.id));
  const storedEntries = storedDishes
    .filter((dish) => !dish.isHidden)
    .map((dish) => {
      const key = getMealKey(createItemsFromDish(dish));
      const logs = new Set([key, dish.id].flatMap((id) => logsByContent.get(id) ?? []));
      const usage = summarizeUsage([...logs].sort(compareMealLogs));
      return { key, dish: { category: 'meal', ...dish, ...usage } };
    });

  const listDishes = (slot) => {
    const entries = storedEntries.filter(({ dish }) => dish.slots.includes(slot));
    const storedKeys = new Set(entries.map(({ key }) => key));
    const frequentDishes = deriveFrequentDishes(slot, logsBySlot.get(slot) ?? []).filter(
      (dish) => !storedIds.has(dish.id) && !storedKeys.has(getMealKey(dish.items)),
    );
    const dishes = [...entries.map(({ dish }) => dish), ...frequentDishes].sort(compareByUsage);
    return partition(dishes, (dish) => isCardCandidate(dish, slot)).flat();
  };
  return Object.fromEntries(SLOTS.map((slot) => [slot, listDishes(slot)]));
}
