import { localizeItems } from '@tsugimeshi/catalog';
import { addDays, DAYS_PER_WEEK, findIdentifyingItem, getItemKey, groupBy } from '@tsugimeshi/core';
import { summarizeItems } from '../foods/summarizeItems.js';

const VEGETABLE_MEAL_GRAMS = 70;
const FISH_MEAL_GRAMS = 30;
const STEADY_WEIGHT_RANGE_KG = 0.3;

function getWeightTrend(changeKg) {
  if (changeKg === undefined) return undefined;
  if (Math.abs(changeKg) <= STEADY_WEIGHT_RANGE_KG) return 'steady';
  return changeKg < 0 ? 'down' : 'varied';
}

/** Returns the facts of the seven days from `startDate`. None is a weight or a comparison with a goal. */
export function collectFacts({ diary, language, startDate }) {
  const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
  const isInWeek = ({ date }) => date >= startDate && date <= endDate;
  const meals = Array.from(
    groupBy(diary.mealLogs.filter(isInWeek), ({ date, slot }) => `${date}:${slot}`).values(),
    (logs) =>
      localizeItems(
        logs.flatMap(({ items }) => items),
        language,
      ),
  );
  const mainItems = meals.flatMap((items) => findIdentifyingItem(items) ?? []);
  const [mostFrequentItems = []] = [...groupBy(mainItems, getItemKey).values()].sort(
    (first, second) => second.length - first.length,
  );
  const earlierKeys = new Set(
    diary.mealLogs
      .filter(({ date }) => date < startDate)
      .flatMap(({ items }) => items.map(getItemKey)),
  );
  const newItem =
    earlierKeys.size > 0
      ? mainItems.findLast((item) => !earlierKeys.has(getItemKey(item)))
      : undefined;
  const totals = meals.map(summarizeItems);
  return {
    mealCount: meals.length,
    foodCount: new Set(meals.flat().map(getItemKey)).size,
    favoriteDish: mostFrequentItems[1]?.name,
    newDish: newItem?.name,
    vegetableMealCount: totals.filter(({ vegetableG }) => vegetableG >= VEGETABLE_MEAL_GRAMS)
      .length,
    fishMealCount: totals.filter(({ fishG }) => fishG >= FISH_MEAL_GRAMS).length,
    exerciseMinutes: diary.exerciseLogs
      .filter(isInWeek)
      .reduce((sum, { minutes }) => sum + minutes, 0),
    weightTrend: getWeightTrend(diary.getWeightChangeKg(startDate, endDate)),
  };
}
