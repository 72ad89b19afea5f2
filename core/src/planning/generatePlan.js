import { groupBy } from '../collections.js';
import { MAIN_SLOTS, SLOTS } from '../constants.js';
import { countDaysBetween } from '../dates/dates.js';
import { hashToFraction } from '../hash.js';
import { canEatPlan } from '../meals/dayMeals.js';
import { createItemsFromDish } from '../meals/items.js';
import { sumKcal } from '../numbers.js';
import { listDishUses } from './dishUses.js';
import { findBestCombination } from './findBestCombination.js';
import { listCandidates } from './listCandidates.js';
import { getCandidateCost, getGuideCost, getReuseCost } from './planCosts.js';

/** The fraction of the daily guide that each slot aims at. */
const DEFAULT_SLOT_SHARES = { breakfast: 0.24, lunch: 0.32, dinner: 0.36, snack: 0.08 };

const MAX_OPTIONS_PER_SLOT = 12;
// A day's best choice can leave the following days none, so the week is planned once for each
// amplitude of seeded noise on the costs, and the cheapest result is kept.
const NOISE_AMPLITUDES = [0.01, 0.03, 0.06, 0.1, 0.15, 0.25];
const NO_SNACK_OPTION = { kcal: 0, cost: 0, searchCost: 0 };

const compareSearchCosts = (first, second) => first.searchCost - second.searchCost;

/** Returns the kcal of a meal that stays as it is. An event or unlogged meal counts as its share. */
function estimateFixedKcal(meal, shareKcal) {
  const items = [...meal.loggedItems, ...(canEatPlan(meal) ? meal.plan.items : [])];
  if (items.length > 0) return sumKcal(items);
  const isOmitted = meal.status === 'skipped' || (meal.status === 'empty' && meal.slot === 'snack');
  return isOmitted ? 0 : shareKcal;
}

/** Plans `openDays` in date order. Returns the selected options and their cost without noise. */
function planOpenDays({ openDays, fixedUses, candidates, slotShares, seed }, noiseAmplitude) {
  const selections = [];
  let totalCost = 0;

  for (const { date, dayIndex, slots, guideKcal, availableKcal } of openDays) {
    const usesByKey = groupBy([...fixedUses, ...selections], (use) => use.key);
    const createOption = (slot, candidate) => {
      const { dish, key, kcal } = candidate;
      const cost = (usesByKey.get(key) ?? []).reduce(
        (sum, use) => sum + getReuseCost(use, { dayIndex, slot }),
        getCandidateCost(candidate, slotShares[slot], guideKcal),
      );
      const noise = hashToFraction(`${noiseAmplitude}:${seed}:${date}:${slot}:${key}`) - 0.5;
      const searchCost = cost + noise * noiseAmplitude;
      return { date, dayIndex, slot, dish, key, kcal, cost, searchCost };
    };
    const listOptions = (slot) => {
      const options = candidates[slot]
        .map((candidate) => createOption(slot, candidate))
        .sort(compareSearchCosts)
        .slice(0, MAX_OPTIONS_PER_SLOT);
      return slot === 'snack' ? [...options, NO_SNACK_OPTION].sort(compareSearchCosts) : options;
    };
    const getKcalCost = (kcal) => getGuideCost(kcal - availableKcal, guideKcal);

    const options = findBestCombination(slots.map(listOptions), getKcalCost);
    totalCost += options.reduce((sum, { cost }) => sum + cost, getKcalCost(sumKcal(options)));
    selections.push(...options.filter((option) => option !== NO_SNACK_OPTION));
  }
  return { selections, totalCost };
}

/**
 * Chooses a dish for each writable main slot of `days`, and a snack where that brings such a day
 * nearer its guide. The result depends only on `options`.
 * @param {object} options
 * @param {object[]} options.days Results of `buildDayMeals`, in date order.
 * @param {object[]} [options.adjacentDays] Days around `days`, read only to prevent repeats.
 * @param {(date: string) => number} options.getGuideKcal
 * @param {Record<string, object[]>} options.slotDishes The candidates of each slot, best first.
 *   Those that fail `isCardCandidate` are ignored.
 * @param {object[]} [options.mealLogs] Their meals fill in where a slot has too few to rotate.
 * @param {object[]} [options.standardDishes] Fill in where it still has too few.
 * @param {string} [options.cuisine] The cuisine whose standard dishes come first.
 * @param {(dish: object) => boolean} [options.isAvoided]
 * @param {(meal: object) => boolean} [options.isWritable] See `canWriteGeneratedPlan`. By default,
 *   every empty slot.
 * @param {(dish: object, slot: string) => number} [options.scoreDish] A preference from about -1
 *   to 1. A score of 1 outweighs missing the guide by 6%, and never causes a repeat.
 * @param {Record<string, number>} [options.slotShares] Replaces values of `DEFAULT_SLOT_SHARES`.
 * @param {string} [options.seed]
 * @returns {{date: string, slot: string, dish: object, items: object[]}[]} In date and slot order.
 */
export function generatePlan(options) {
  const { days, adjacentDays = [], getGuideKcal, seed = '' } = options;
  const { isWritable = (meal) => meal.status === 'empty' } = options;
  if (days.length === 0) return [];
  const startDate = days[0].dinner.date;
  const slotShares = { ...DEFAULT_SLOT_SHARES, ...options.slotShares };
  const candidates = Object.fromEntries(SLOTS.map((slot) => [slot, listCandidates(slot, options)]));

  const fixedUses = listDishUses(adjacentDays.flatMap(Object.values), startDate);
  const openDays = [];
  for (const dayMeals of days) {
    const { date } = dayMeals.dinner;
    const slots = SLOTS.filter((slot) => candidates[slot].length > 0 && isWritable(dayMeals[slot]));
    const fixedMeals = Object.values(dayMeals).filter((meal) => !slots.includes(meal.slot));
    fixedUses.push(...listDishUses(fixedMeals, startDate));
    // A snack alone is never added, so a second run leaves a planned day as it is.
    if (!slots.some((slot) => MAIN_SLOTS.includes(slot))) continue;

    const guideKcal = getGuideKcal(date);
    const availableKcal = fixedMeals.reduce(
      (kcal, meal) => kcal - estimateFixedKcal(meal, slotShares[meal.slot] * guideKcal),
      guideKcal,
    );
    const dayIndex = countDaysBetween(startDate, date);
    openDays.push({ date, dayIndex, slots, guideKcal, availableKcal });
  }

  const problem = { openDays, fixedUses, candidates, slotShares, seed };
  const [{ selections }] = NOISE_AMPLITUDES.map((amplitude) =>
    planOpenDays(problem, amplitude),
  ).sort((first, second) => first.totalCost - second.totalCost);
  return selections.map(({ date, slot, dish }) => ({
    date,
    slot,
    dish,
    items: createItemsFromDish(dish),
  }));
}
