import { hashToFraction } from '../hash.js';

/** A dish differs from this many dishes before it, while any does. */
const VARIETY_WINDOW_DISH_COUNT = 4;
const VEGETABLE_GRAMS_PER_WEIGHT_UNIT = 40;
const MAX_CARD_WEIGHT = 4;
const MAX_LIGHT_SNACK_KCAL = 220;

/** Returns whether `dish` belongs to `cuisine` or, like fruit and yogurt, to every cuisine. */
export const isInCuisine = (dish, cuisine) => dish.cuisine === cuisine || dish.cuisine === 'common';

/**
 * Orders `dishes` with those of `cuisine` first, and within each group by a shuffle that `seed`
 * fixes. A dish is as likely to come first as its share of `getWeight(dish)`.
 */
export function rotateStandardDishes(dishes, { cuisine, seed, getWeight = () => 1 }) {
  return dishes
    .map((dish) => ({
      dish,
      group: isInCuisine(dish, cuisine) ? 0 : 1,
      rank: -Math.log(1 - hashToFraction(seed + dish.id)) / getWeight(dish),
    }))
    .sort((first, second) => first.group - second.group || first.rank - second.rank)
    .map(({ dish }) => dish);
}

/** Favours meals with vegetables in a main `slot`, and light, local foods as a snack. */
export function getCardWeight({ category, cuisine, kcal, nutrients }, slot) {
  if (slot === 'snack') {
    const isLight = category !== 'drink' && kcal <= MAX_LIGHT_SNACK_KCAL;
    // The common foods outnumber any one cuisine's snacks.
    return (isLight ? MAX_CARD_WEIGHT : 1) * (cuisine === 'common' ? 0.5 : 1);
  }
  return Math.min(
    MAX_CARD_WEIGHT,
    1 + (nutrients?.vegetableG ?? 0) / VEGETABLE_GRAMS_PER_WEIGHT_UNIT,
  );
}

/**
 * Yields standard `dishes` in order, but defers one whose id shares a word with a recent one's:
 * `shio-ramen` after `miso-ramen`, `chicken-tacos` after `chicken-fajitas`.
 */
export function* separateSimilarDishes(dishes) {
  const entries = dishes.map((dish) => ({ dish, words: dish.id.split('-') }));
  const yieldedEntries = [];
  while (entries.length > 0) {
    const recentWords = yieldedEntries
      .slice(-VARIETY_WINDOW_DISH_COUNT)
      .flatMap(({ words }) => words);
    const index = entries.findIndex(
      ({ words }) => !words.some((word) => recentWords.includes(word)),
    );
    const [entry] = entries.splice(Math.max(0, index), 1);
    yieldedEntries.push(entry);
    yield entry.dish;
  }
}
