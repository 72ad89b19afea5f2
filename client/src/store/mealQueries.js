import { buildDayMeals } from '@tsugimeshi/core';

/** Resolves to the current meal (see `buildDayMeals`) at `date` and `slot` of `replica`. */
export async function loadMeal(replica, { date, slot }) {
  const query = { from: date, to: date };
  const [mealLogs, planEntries] = await Promise.all([
    replica.loadRecords('mealLog', query),
    replica.loadRecords('planEntry', query),
  ]);
  return buildDayMeals({ date, mealLogs, planEntries })[slot];
}

/** Resolves to the `context` that core's mutation functions take. */
export async function loadMutationContext(replica, { getNowMs, createUuid }) {
  const [profile] = await replica.loadRecords('profile');
  return { nowMs: getNowMs(), mealTimes: profile?.mealTimes, createUuid };
}
