import {
  createAvoidFilter,
  getCuisineForLanguage,
  getDishIngredients,
  getIngredient,
  listDishes,
} from '@tsugimeshi/catalog';
import {
  addDays,
  buildDayMeals,
  buildSlotDishes,
  canWriteGeneratedPlan,
  DAYS_PER_WEEK,
  getDishKey,
  getItemKey,
  hashToFraction,
  isCardCandidate,
  listDates,
  REPEAT_WINDOW_DAYS,
  SLOTS,
} from '@tsugimeshi/core';
import { createDishScorer, getSlotShares } from './preferences.js';

const MAX_CANDIDATES_PER_SLOT = 40;
const MAX_SNACK_KCAL = 250;
// Seeded noise on the shortlist, so that asking again gives another week.
const SHORTLIST_NOISE = 0.5;
// One variant of each of these is shortlisted, so that a week does not hold three kinds of pizza.
const DISH_FAMILY_PATTERN =
  /pizza|spaghetti|burger$|burrito|tacos|fried-rice|hot-pot|curry-rice|ramen|ramyeon|tteokbokki|naengmyeon|bibimbap|gukbap/;

const isAlcoholic = ({ id, category }) =>
  category === 'drink' &&
  getDishIngredients(id).some((entry) => getIngredient(entry.id, 'en').group === 'alcohol');

/** Returns the options of core's `generatePlan` for the week from `startDate`. */
export function createPlanOptions({ diary, language, startDate, preferences, seed }) {
  const { now, mealTimes, mealLogs, planEntries, storedDishes, avoidTerms, getGuideKcal } = diary;
  const buildDays = (firstDate, dayCount) =>
    listDates(firstDate, dayCount).map((date) => buildDayMeals({ date, mealLogs, planEntries }));
  const ownDishes = buildSlotDishes({ mealLogs, storedDishes });
  const isAvoided = createAvoidFilter(avoidTerms, language);
  const knownKeys = new Set([
    ...Object.values(ownDishes).flat().map(getDishKey),
    ...mealLogs.flatMap(({ items }) => items.map(getItemKey)),
  ]);
  const cuisine = getCuisineForLanguage(language);
  const scoreDish = createDishScorer({ preferences, cuisine, knownKeys });
  const standardDishes = listDishes(language).filter((dish) => !isAlcoholic(dish));

  function listCandidates(slot) {
    const dishesByKey = new Map();
    const rankedDishes = [...ownDishes[slot], ...standardDishes]
      .filter(
        (dish) => isCardCandidate(dish, slot) && (slot !== 'snack' || dish.kcal <= MAX_SNACK_KCAL),
      )
      .map((dish) => {
        const key = getDishKey(dish);
        const noise = SHORTLIST_NOISE * hashToFraction(`${seed}:${key}`);
        return { dish, key, rank: scoreDish(dish, slot) + noise * (slot === 'snack' ? 0.2 : 1) };
      })
      .sort((first, second) => second.rank - first.rank);
    for (const { dish, key } of rankedDishes) {
      if (dishesByKey.size === MAX_CANDIDATES_PER_SLOT) break;
      const family = !knownKeys.has(key) && DISH_FAMILY_PATTERN.exec(dish.id)?.[0];
      const shortlistKey = family ? `family:${family}` : key;
      if (!dishesByKey.has(shortlistKey) && !isAvoided(dish)) dishesByKey.set(shortlistKey, dish);
    }
    return [...dishesByKey.values()];
  }

  return {
    days: buildDays(startDate, DAYS_PER_WEEK),
    adjacentDays: [
      ...buildDays(addDays(startDate, -REPEAT_WINDOW_DAYS), REPEAT_WINDOW_DAYS),
      ...buildDays(addDays(startDate, DAYS_PER_WEEK), REPEAT_WINDOW_DAYS),
    ],
    getGuideKcal,
    slotDishes: Object.fromEntries(SLOTS.map((slot) => [slot, listCandidates(slot)])),
    isWritable: (meal) => canWriteGeneratedPlan(meal, { origin: 'ai', now, mealTimes }),
    scoreDish,
    slotShares: getSlotShares(preferences),
    seed,
  };
}
