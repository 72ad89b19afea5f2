import { getDish } from '@tsugimeshi/catalog';
import {
  calculateDailyGuide,
  createItemsFromDish,
  DEFAULT_TREAT_SLOT,
  getWeightOnDate,
  listDates,
  sumKcal,
} from '@tsugimeshi/core';
import { toDateQuery } from './mealQueries.js';

/** Resolves to a Map from each of `dayCount` dates from `startDate` to its guide in kcal. */
export async function loadDailyGuides(replica, startDate, dayCount) {
  const query = toDateQuery(startDate, dayCount);
  const [[profile], earlierWeightLogs, laterWeightLogs, exerciseLogs] = await Promise.all([
    replica.loadRecords('profile'),
    replica.loadRecords('weightLog', { to: startDate, monthCount: 1 }),
    replica.loadRecords('weightLog', query),
    replica.loadRecords('exerciseLog', query),
  ]);
  const weightLogs = [...earlierWeightLogs, ...laterWeightLogs];
  return new Map(
    listDates(startDate, dayCount).map((date) => {
      const weightKg = getWeightOnDate({ profile, weightLogs, date });
      const exerciseKcal = sumKcal(exerciseLogs.filter((log) => log.date === date));
      return [date, calculateDailyGuide({ profile, weightKg, exerciseKcal, date })];
    }),
  );
}

/** Resolves to the `state` that core's treat day functions take. */
export async function loadTreatDayState(replica, today) {
  const [[treatDay], planEntries, mealLogs, storedDishes] = await Promise.all([
    replica.loadRecords('treatDay'),
    replica.loadRecords('planEntry', { from: today }),
    replica.loadRecords('mealLog', { from: today }),
    replica.loadRecords('dish'),
  ]);
  return { treatDay: resolveTreatDay(treatDay, storedDishes), planEntries, mealLogs };
}

/** Returns the `treatDay` record, if any, with its optional `slot` and `items` filled in. */
export function resolveTreatDay(treatDay, storedDishes) {
  if (!treatDay) return undefined;
  const { dishId, slot = DEFAULT_TREAT_SLOT, items } = treatDay;
  if (items) return { ...treatDay, slot };
  const dish = storedDishes.find(({ id }) => id === dishId) ?? getDish(dishId, 'en');
  return { ...treatDay, slot, items: dish ? createItemsFromDish(dish) : [] };
}
