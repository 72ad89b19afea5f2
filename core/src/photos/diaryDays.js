import { groupBy } from '../collections.js';
import { buildDayMeals } from '../meals/dayMeals.js';

/**
 * Returns the days that hold a meal or exercise log, and `includedDate` even if it is empty, newest
 * first. `meals` are the logged meals (see `buildDayMeals`) in slot order.
 * @returns {{date: string, meals: object[], exerciseLogs: object[]}[]}
 */
export function buildDiaryDays({ mealLogs, exerciseLogs = [], includedDate }) {
  const mealLogsByDate = groupBy(mealLogs, (log) => log.date);
  const exerciseLogsByDate = groupBy(exerciseLogs, (log) => log.date);
  const dates = new Set([...mealLogsByDate.keys(), ...exerciseLogsByDate.keys()]);
  if (includedDate) dates.add(includedDate);

  const buildDay = (date) => {
    const records = { date, mealLogs: mealLogsByDate.get(date) ?? [], planEntries: [] };
    return {
      date,
      meals: Object.values(buildDayMeals(records)).filter((meal) => meal.logs.length > 0),
      exerciseLogs: exerciseLogsByDate.get(date) ?? [],
    };
  };
  return [...dates].sort().reverse().map(buildDay);
}

/**
 * Returns the photos of `mealLogs` as `{photoKey, date, slot}`: the newest day first, and in slot
 * order within a day.
 */
export function listMealPhotos(mealLogs) {
  const days = buildDiaryDays({ mealLogs: mealLogs.filter((log) => log.photoKeys.length > 0) });
  const photos = days
    .flatMap((day) => day.meals)
    .flatMap(({ date, slot, photoKeys }) =>
      photoKeys.map((photoKey) => ({ photoKey, date, slot })),
    );
  // A meal that was moved on two offline phones leaves two logs with the same photos.
  return [...new Map(photos.map((photo) => [photo.photoKey, photo])).values()];
}
