import {
  getCuisineForLanguage,
  getDishIngredients,
  getIngredient,
  listDishes,
} from '@tsugimeshi/catalog';
import {
  isInRange,
  ITEM_KCAL_RANGE,
  MAX_NAME_LENGTH,
  QUANTITY_RANGE,
  resizeItem,
  roundTo,
  sanitizeText,
} from '@tsugimeshi/core';
import { convertToServings, isMeasureUnit } from './portions.js';

const ALTERNATIVE_COUNT = 3;
const DIFFERENCE_PENALTY_KCAL = 100;

/** Returns `text` as an item's name: storable, within the length limit, with a capital. */
export function toItemName(text) {
  const [initial = '', ...characters] = sanitizeText(text.replace(/\s+/g, ' '));
  return [...initial.toUpperCase(), ...characters].slice(0, MAX_NAME_LENGTH).join('');
}

/** Returns the item for a food that has no figure. */
export const createUnresolvedItem = ({ name, size = 'normal' }) => ({
  name: toItemName(name),
  kcal: null,
  amount: size,
  quantity: 1,
  dishId: null,
});

/**
 * Returns the core item for the amount of `food` that `mention` states, or undefined if the food has
 * no figure or that amount cannot be stored.
 */
export function createFoodItem(food, mention) {
  const servingCount = convertToServings(mention, food);
  if (food.kcal === null || servingCount === undefined) return undefined;
  const { id = null, name, kcal, category = 'meal', isStaple } = food;
  // A weight or volume overrides `mention.size`.
  const isMeasured = isMeasureUnit(mention.unit);
  const item = resizeItem(
    { name, kcal, dishId: id, category, ...(isStaple && { isStaple }) },
    {
      amount: (!isMeasured && mention.size) || 'normal',
      quantity: Math.max(QUANTITY_RANGE.min, roundTo(servingCount, 3)),
    },
  );
  const isStorable =
    isInRange(item.kcal, ITEM_KCAL_RANGE) && isInRange(item.quantity, QUANTITY_RANGE);
  return isStorable ? item : undefined;
}

const getMainGroup = ({ id }) => getIngredient(getDishIngredients(id)[0]?.id, 'en')?.group;

function* iterateAlternativeFoods({ readings, closeTerms, similarTerms }, food, foodIndex) {
  for (const term of [...readings, ...(food ? closeTerms : similarTerms)]) {
    yield foodIndex.getFood(term);
  }
  if (!food) return;
  const { category = 'meal', kcal, cuisine = getCuisineForLanguage(foodIndex.language) } = food;
  const group = getMainGroup(food);
  yield* listDishes(foodIndex.language)
    .filter((dish) => dish.category === category)
    .map((dish) => {
      const differenceCount =
        Number(dish.cuisine !== cuisine) + Number(getMainGroup(dish) !== group);
      return {
        dish,
        distance: Math.abs(dish.kcal - kcal) + DIFFERENCE_PENALTY_KCAL * differenceCount,
      };
    })
    .sort((first, second) => first.distance - second.distance)
    .map(({ dish }) => dish);
}

/**
 * Returns up to three items that could replace `food` for `mention`: those with the most similar
 * names in `match`, then dishes of the same category and about the same energy.
 */
export function listAlternatives({ match, food, mention }, foodIndex) {
  const seenNames = new Set([food?.name]);
  const alternatives = [];
  for (const candidate of iterateAlternativeFoods(match, food, foodIndex)) {
    const item = !seenNames.has(candidate.name) && createFoodItem(candidate, mention);
    if (!item || (food && !item.dishId)) continue;
    seenNames.add(candidate.name);
    alternatives.push(item);
    if (alternatives.length === ALTERNATIVE_COUNT) break;
  }
  return alternatives;
}
