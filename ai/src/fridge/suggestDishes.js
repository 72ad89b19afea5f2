import {
  createAvoidFilter,
  getCuisineForLanguage,
  getDishIngredients,
  getIngredient,
  listDishes,
  listIngredientAncestorIds,
} from '@tsugimeshi/catalog';
import { MAIN_SLOTS } from '@tsugimeshi/core';

const SUGGESTION_COUNT = 3;
const USED_INGREDIENT_BONUS = 0.1;
const MISSING_INGREDIENT_PENALTY = 0.03;
const CUISINE_BONUS = 0.12;
const FAMILIAR_DISH_BONUS = 0.05;
const WHOLE_MEAL_BONUS = 0.05;
const SAME_INGREDIENTS_PENALTY = 0.1;
const GROUP_WEIGHTS = { meat: 1.6, fish: 1.6, shellfish: 1.6, egg: 1.2, seasoning: 0.5 };

/** Members of these families can replace each other in home cooking, except the processed ones. */
const FAMILY_IDS = [
  'pork',
  'beef',
  'chicken',
  'mushrooms',
  'cheese',
  'scallion',
  'tofu',
  'bean-sprouts',
];
const PROCESSED_PATTERN =
  /ham|bacon|sausage|roll|luncheon|char-siu|liver|offal|gizzard|tongue|tendon|trotter|cream|pouch|roe|cake|stick/;
const GENERAL_IDS = ['meat', 'fish', 'seafood', 'noodles', 'nuts'];

function canReplace(ownedId, requiredId) {
  if (ownedId === requiredId) return true;
  if (PROCESSED_PATTERN.test(ownedId) || PROCESSED_PATTERN.test(requiredId)) return false;
  const [ownedIds, requiredIds] = [ownedId, requiredId].map((id) => [
    id,
    ...listIngredientAncestorIds(id),
  ]);
  if (GENERAL_IDS.includes(ownedId)) return requiredIds.includes(ownedId);
  return FAMILY_IDS.some((id) => ownedIds.includes(id) && requiredIds.includes(id));
}

/** The square root keeps a garnish from counting for nothing beside 200 g of cabbage. */
const sumWeights = (ingredients) =>
  ingredients.reduce(
    (sum, { id, grams }) =>
      sum + Math.sqrt(grams) * (GROUP_WEIGHTS[getIngredient(id, 'en').group] ?? 1),
    0,
  );

/**
 * Returns up to three standard dishes that `ingredientIds` cover best, each with
 * `usedIngredients` and `missingIngredients`. Without a `slot`, any main slot's dishes qualify.
 */
export function suggestDishes({ ingredientIds, language, slot, diary }) {
  const isAvoided = createAvoidFilter(diary.avoidTerms, language);
  const eatenIds = new Set(
    diary.mealLogs.flatMap(({ items }) => items.map(({ dishId }) => dishId)),
  );
  const availability = new Map();
  const isAvailable = ({ id }) => {
    if (!availability.has(id))
      availability.set(
        id,
        ingredientIds.some((ownedId) => canReplace(ownedId, id)),
      );
    return availability.get(id);
  };
  const suitsSlot = (dish) =>
    (slot ? [slot] : MAIN_SLOTS).some((other) => dish.slots.includes(other));

  const candidates = listDishes(language)
    .filter((dish) => dish.category !== 'drink' && dish.items.length === 1 && suitsSlot(dish))
    .flatMap((dish) => {
      const ingredients = getDishIngredients(dish.id);
      const used = ingredients.filter(isAvailable);
      if (used.length === 0 || isAvoided(dish)) return [];
      const missing = ingredients.filter((ingredient) => !isAvailable(ingredient));
      // A single food is fully covered by itself, and is hardly a dish to make.
      const coverage =
        (sumWeights(used) / sumWeights(ingredients)) * (dish.kind === 'food' ? 0.5 : 1);
      const score =
        coverage +
        USED_INGREDIENT_BONUS * used.length -
        MISSING_INGREDIENT_PENALTY * missing.length +
        CUISINE_BONUS * (dish.cuisine === getCuisineForLanguage(language)) +
        FAMILIAR_DISH_BONUS * eatenIds.has(dish.id) +
        WHOLE_MEAL_BONUS * (dish.category === 'meal');
      return { dish, used, missing, score, usedKey: String(used.map(({ id }) => id).sort()) };
    });

  const selections = [];
  while (selections.length < SUGGESTION_COUNT && candidates.length > 0) {
    const best = candidates.sort((first, second) => second.score - first.score).shift();
    selections.push(best);
    for (const other of candidates) {
      if (other.usedKey === best.usedKey) other.score -= SAME_INGREDIENTS_PENALTY;
    }
  }
  const describeIngredient = ({ id }) => ({ id, name: getIngredient(id, language).name });
  return selections.map(({ dish, used, missing }) => ({
    dishId: dish.id,
    name: dish.name,
    kcal: dish.kcal,
    items: dish.items,
    usedIngredients: used.map(describeIngredient),
    missingIngredients: missing.map(describeIngredient),
  }));
}
