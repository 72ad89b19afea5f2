import { getDishKey } from '../meals/items.js';
import { isCardCandidate } from '../meals/nextMeal.js';
import { listSingleUseDishes } from '../meals/slotDishes.js';
import { getCardWeight, rotateStandardDishes } from '../meals/standardDishOrder.js';
import { REPEAT_WINDOW_DAYS, ROTATED_SLOTS } from './dishUses.js';

const MAX_FALLBACK_COUNT = 24;

function getMinCandidateCount(slot) {
  if (ROTATED_SLOTS.includes(slot)) return REPEAT_WINDOW_DAYS + 1;
  return slot === 'snack' ? 0 : 1;
}

/**
 * Returns the distinct dishes that the planner may put in `slot`, as
 * `{dish, key, kcal, score, rank, isFallback}`. `options` are those of `generatePlan`.
 */
export function listCandidates(slot, options) {
  const { slotDishes, standardDishes = [], cuisine, seed = '', isAvoided, scoreDish } = options;
  const candidatesByKey = new Map();

  function addCandidates(dishes, isFallback, maxCount) {
    for (const dish of dishes) {
      if (candidatesByKey.size >= maxCount) return;
      if (!isCardCandidate(dish, slot)) continue;
      const key = getDishKey(dish);
      if (candidatesByKey.has(key) || isAvoided?.(dish)) continue;
      candidatesByKey.set(key, { dish, key, kcal: dish.kcal, isFallback });
    }
  }

  addCandidates(slotDishes[slot] ?? [], false, Infinity);
  if (candidatesByKey.size < getMinCandidateCount(slot)) {
    // After one week, most of a user's meals have been eaten once and are not in `slotDishes` yet.
    addCandidates(listSingleUseDishes(options.mealLogs ?? [], slot), false, MAX_FALLBACK_COUNT);
  }
  if (candidatesByKey.size < getMinCandidateCount(slot)) {
    const dishes = rotateStandardDishes(standardDishes, {
      cuisine,
      seed: `${seed}:${slot}:`,
      getWeight: (dish) => getCardWeight(dish, slot),
    });
    addCandidates(dishes, true, candidatesByKey.size + MAX_FALLBACK_COUNT);
  }
  return Array.from(candidatesByKey.values(), (candidate, index) => ({
    ...candidate,
    score: scoreDish?.(candidate.dish, slot) ?? 0,
    rank: index / candidatesByKey.size,
  }));
}
