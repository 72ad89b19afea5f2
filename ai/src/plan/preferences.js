import { createItemsFromDish, getDishKey, isInCuisine } from '@tsugimeshi/core';
import { summarizeItems } from '../foods/summarizeItems.js';

/** Maps `value` linearly to a score: -1 at `worst` and 1 at `best`, clamped. */
const scaleScore = (value, worst, best) =>
  Math.max(-1, Math.min(1, (2 * (value - worst)) / (best - worst) - 1));

// Nutrients are per 100 kcal, so that a preference favours neither large nor small dishes.
const NUTRIENT_SCORES = {
  moreVegetables: ({ vegetableG, kcal }) => scaleScore((100 * vegetableG) / kcal, 0, 35),
  moreProtein: ({ proteinG, kcal }) => scaleScore((100 * proteinG) / kcal, 2.5, 7),
  lessSalt: ({ saltG, kcal }) => scaleScore((100 * saltG) / kcal, 0.9, 0.2),
  lessFat: ({ fatG, kcal }) => scaleScore((100 * fatG) / kcal, 5, 1.5),
  fewerCarbs: ({ carbohydrateG, kcal }) => scaleScore((100 * carbohydrateG) / kcal, 17, 7),
  moreFish: ({ fishG }) => Math.min(1, fishG / 50),
  lessMeat: ({ meatG }) => scaleScore(meatG, 80, 0),
};

const LIGHT_SLOTS = { lightBreakfast: 'breakfast', lightDinner: 'dinner' };
const LIGHT_KCAL_RANGES = { breakfast: [550, 200], dinner: [800, 350] };
const SLOT_SHARES = {
  breakfast: { breakfast: 0.15, lunch: 0.36, dinner: 0.4, snack: 0.09 },
  dinner: { breakfast: 0.28, lunch: 0.38, dinner: 0.24, snack: 0.1 },
  'breakfast,dinner': { breakfast: 0.17, lunch: 0.43, dinner: 0.27, snack: 0.13 },
};
const USUAL_DISH_SCORE = 0.3;
const OWN_CUISINE_SCORE = 0.5;
// Without these a preference outweighs habit, and plans a Korean stew as an American breakfast.
const OTHER_CUISINE_SCORES = { breakfast: -1.5, lunch: -0.3, dinner: -0.2, snack: -1 };

export const PLAN_PREFERENCES = [
  ...Object.keys(LIGHT_SLOTS),
  ...Object.keys(NUTRIENT_SCORES),
  'somethingNew',
];

const listLightSlots = (preferences) =>
  Object.entries(LIGHT_SLOTS).flatMap(([name, slot]) => (preferences.includes(name) ? slot : []));

/** Returns the planner's `slotShares` for `preferences`, or undefined for its defaults. */
export const getSlotShares = (preferences) => SLOT_SHARES[listLightSlots(preferences).join()];

/** Returns the planner's `scoreDish`. `knownKeys` holds the `getDishKey` of the user's own dishes. */
export function createDishScorer({ preferences, knownKeys, cuisine }) {
  const nutrientScores = [...new Set(preferences)].flatMap((name) => NUTRIENT_SCORES[name] ?? []);
  const lightSlots = listLightSlots(preferences);
  const knownDishScore = preferences.includes('somethingNew')
    ? -0.5
    : USUAL_DISH_SCORE + OWN_CUISINE_SCORE;

  return function scoreDish(dish, slot) {
    const cuisineScore = isInCuisine(dish, cuisine)
      ? OWN_CUISINE_SCORE
      : OTHER_CUISINE_SCORES[slot];
    let score = knownKeys.has(getDishKey(dish)) ? knownDishScore : cuisineScore;
    if (lightSlots.includes(slot)) score += 1.5 * scaleScore(dish.kcal, ...LIGHT_KCAL_RANGES[slot]);
    const totals = nutrientScores.length > 0 && summarizeItems(createItemsFromDish(dish));
    if (totals.kcal > 0) {
      for (const getScore of nutrientScores) {
        score += getScore(totals) / Math.sqrt(nutrientScores.length);
      }
    }
    // A positive score would add a snack to a day that is at its guide already.
    return slot === 'snack' ? 0.2 * (score - 1) : score;
  };
}
