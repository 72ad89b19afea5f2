import {
  addDays,
  calculateDailyGuide,
  DAYS_PER_WEEK,
  DEFAULT_MEAL_TIMES,
  getWeightOnDate,
  REPEAT_WINDOW_DAYS,
  sumKcal,
  USAGE_MONTH_COUNT,
} from '@tsugimeshi/core';

const HISTORY_DAY_COUNT = 31 * USAGE_MONTH_COUNT;
const MAX_RECORD_COUNT = 5000;
const MAX_AVOID_TERM_COUNT = 500;
/** Applies until the profile has synced. */
const DEFAULT_GUIDE_KCAL = 1800;

/** Returns the part of the diary that names are resolved against. */
export const loadDishes = async ({ records }, userId) => ({
  storedDishes: await records.listRecords(userId, 'dish', MAX_RECORD_COUNT),
});

/** Returns the `diary` of `createAiService`: the week from `startDate` and the months before it. */
export async function loadDiary(repositories, userId, { now, startDate }) {
  const { records } = repositories;
  const from = addDays(startDate, -HISTORY_DAY_COUNT);
  const to = addDays(startDate, DAYS_PER_WEEK + REPEAT_WINDOW_DAYS);
  const listFrom = (firstDate, type) =>
    records.listDatedRecords(userId, type, { from: firstDate, to, limit: MAX_RECORD_COUNT });

  // One query at a time, so that a request holds one pooled connection.
  const profile = await records.findProfile(userId);
  const weightLogs = await records.listLatestRecords(userId, 'weightLog', {
    to,
    limit: HISTORY_DAY_COUNT,
  });
  const exerciseLogs = await listFrom(startDate, 'exerciseLog');
  const avoidTerms = await records.listRecords(userId, 'avoidTerm', MAX_AVOID_TERM_COUNT);
  return {
    ...(await loadDishes(repositories, userId)),
    now,
    mealTimes: profile?.mealTimes ?? DEFAULT_MEAL_TIMES,
    avoidTerms: avoidTerms.map(({ text }) => text),
    mealLogs: await listFrom(from, 'mealLog'),
    planEntries: await listFrom(addDays(startDate, -REPEAT_WINDOW_DAYS), 'planEntry'),
    exerciseLogs,

    getGuideKcal(date) {
      if (!profile) return DEFAULT_GUIDE_KCAL;
      const weightKg = getWeightOnDate({ profile, weightLogs, date });
      const exerciseKcal = sumKcal(exerciseLogs.filter((log) => log.date === date));
      return calculateDailyGuide({ profile, weightKg, exerciseKcal, date });
    },

    // From the last weight of the previous week, or else the first of this one.
    getWeightChangeKg(firstDate, lastDate) {
      const logs = weightLogs.filter(
        ({ date }) => date >= addDays(firstDate, -DAYS_PER_WEEK) && date <= lastDate,
      );
      const baseline = logs.findLast(({ date }) => date < firstDate) ?? logs[0];
      return baseline === logs.at(-1) ? undefined : logs.at(-1).kg - baseline.kg;
    },
  };
}
