import { addDays, buildDayMeals, listDates } from '@tsugimeshi/core';

/** Returns the record query of `dayCount` dates from `startDate`. */
export const toDateQuery = (startDate, dayCount) => ({
  from: startDate,
  to: addDays(startDate, dayCount - 1),
});

/** Resolves to the result of `buildDayMeals` for `dayCount` dates from `startDate`. */
export async function loadDays(replica, startDate, dayCount) {
  const query = toDateQuery(startDate, dayCount);
  const [mealLogs, planEntries] = await Promise.all([
    replica.loadRecords('mealLog', query),
    replica.loadRecords('planEntry', query),
  ]);
  return listDates(startDate, dayCount).map((date) =>
    buildDayMeals({ date, mealLogs, planEntries }),
  );
}

/** Resolves to the current meal (see `buildDayMeals`) at `date` and `slot` of `replica`. */
export async function loadMeal(replica, { date, slot }) {
  const [dayMeals] = await loadDays(replica, date, 1);
  return dayMeals[slot];
}

/** Resolves to the `context` that core's mutation functions take. */
export async function loadMutationContext(replica, { getNowMs, createUuid }) {
  const [profile] = await replica.loadRecords('profile');
  return { nowMs: getNowMs(), mealTimes: profile?.mealTimes, createUuid };
}
