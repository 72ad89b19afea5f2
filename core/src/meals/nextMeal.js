import { partition } from '../collections.js';
import { MAIN_SLOTS } from '../constants.js';
import { isSlotPast } from '../dates/slotTimes.js';
import { sumLoggedKcal } from './dayMeals.js';
import { getDishKey } from './items.js';
import {
  getCardWeight,
  isInCuisine,
  rotateStandardDishes,
  separateSimilarDishes,
} from './standardDishOrder.js';

const MAX_CARD_COUNT = 10;
const MIN_OWN_CARD_COUNT = 5;
const MIN_CARD_COUNT_WITHOUT_LIGHTER_DISHES = 3;
const LIGHTER_DISH_COUNT = 5;
/** A hot dog is small, but no lighter idea. */
const MAX_LIGHT_KCAL_PER_GRAM = 1.4;
const CARD_FIT_PERCENT = 120;

const isUndecided = ({ status }) => status === 'empty' || status === 'planned';

/**
 * Returns the first main slot of today's `dayMeals` that is not logged, not skipped and still open
 * at `now` (`{date, time}`), or `snack` if none is left.
 */
export const getNextSlot = ({ dayMeals, now, mealTimes }) =>
  MAIN_SLOTS.find(
    (slot) => isUndecided(dayMeals[slot]) && !isSlotPast(dayMeals[slot], now, mealTimes),
  ) ?? 'snack';

/**
 * Returns the highest whole kcal that a card for `slot` may have: what `guideKcal` leaves after the
 * logs of `dayMeals`, divided by the main slots still to eat, times 1.2. It can be negative.
 * A snack shares the guide with the undecided main slots that are still open at `now`.
 */
export function calculateMaxCardKcal({ guideKcal, dayMeals, slot, now, mealTimes }) {
  const sharingSlots =
    slot === 'snack'
      ? MAIN_SLOTS.filter((other) => !isSlotPast(dayMeals[other], now, mealTimes))
      : MAIN_SLOTS.slice(MAIN_SLOTS.indexOf(slot));
  const slotCount = sharingSlots.filter(
    (other) => other === slot || isUndecided(dayMeals[other]),
  ).length;
  const availableKcal = guideKcal - sumLoggedKcal(dayMeals);
  return Math.floor((availableKcal * CARD_FIT_PERCENT) / (100 * Math.max(1, slotCount)));
}

/** Returns whether `dish` can be a card of `slot`. Sides and drinks stay off the main slots. */
export const isCardCandidate = (dish, slot) =>
  dish.slots.includes(slot) && (slot === 'snack' || (dish.category ?? 'meal') === 'meal');

/**
 * Selects the Next meal cards of `slot` on `date`.
 * @param {object} options
 * @param {number} options.maxKcal From `calculateMaxCardKcal`.
 * @param {object[]} options.ownDishes The slot's ranked dishes from `buildSlotDishes`.
 * @param {() => object[]} options.listStandardDishes Called only when too few own dishes fit.
 * @param {string} options.cuisine The cuisine whose standard dishes come first.
 * @param {(dish: object) => boolean} options.isAvoided
 * @returns {{cards: object[], lighterDishes: object[]}} `lighterDishes` is empty unless fewer than
 *   three cards fit.
 */
export function selectCards(options) {
  const { date, slot, maxKcal, ownDishes, listStandardDishes, cuisine, isAvoided } = options;
  const isCandidate = (dish) => isCardCandidate(dish, slot);
  const isWithinLimit = (dish) => dish.kcal <= maxKcal;

  const ownCandidates = ownDishes.filter((dish) => isCandidate(dish) && !isAvoided(dish));
  const ownCards = ownCandidates.filter(isWithinLimit).slice(0, MAX_CARD_COUNT);
  if (ownCards.length >= MIN_OWN_CARD_COUNT) return { cards: ownCards, lighterDishes: [] };

  const selectedKeys = new Set(ownCards.map(getDishKey));
  const takeDistinctDishes = (dishes, maxCount) => {
    const selectedDishes = [];
    for (const dish of dishes) {
      if (selectedDishes.length === maxCount) break;
      if (selectedKeys.has(getDishKey(dish)) || isAvoided(dish)) continue;
      selectedKeys.add(getDishKey(dish));
      selectedDishes.push(dish);
    }
    return selectedDishes;
  };

  const [localDishes, foreignDishes] = partition(listStandardDishes().filter(isCandidate), (dish) =>
    isInCuisine(dish, cuisine),
  );
  const cards = [...ownCards];
  for (const dishes of [localDishes, foreignDishes]) {
    if (cards.length === MAX_CARD_COUNT) break;
    const rotatedDishes = rotateStandardDishes(dishes.filter(isWithinLimit), {
      cuisine,
      seed: `${date}:${slot}:`,
      getWeight: (dish) => getCardWeight(dish, slot),
    });
    cards.push(
      ...takeDistinctDishes(separateSimilarDishes(rotatedDishes), MAX_CARD_COUNT - cards.length),
    );
  }
  if (cards.length >= MIN_CARD_COUNT_WITHOUT_LIGHTER_DISHES) return { cards, lighterDishes: [] };

  const [denseDishes, lightDishes] = partition(
    localDishes,
    ({ kcal, grams }) => kcal > grams * MAX_LIGHT_KCAL_PER_GRAM,
  );
  const rankedDishes = [[...ownCandidates, ...lightDishes], denseDishes, foreignDishes].flatMap(
    (dishes) => dishes.sort((first, second) => first.kcal - second.kcal),
  );
  return { cards, lighterDishes: takeDistinctDishes(rankedDishes, LIGHTER_DISH_COUNT) };
}
