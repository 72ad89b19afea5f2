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
const USED_INGREDIENT_BONUS = 0.22;
const MISSING_INGREDIENT_PENALTY = 0.12;
const SUBSTITUTE_PENALTY = 0.06;
const CUISINE_BONUS = 0.35;
const FAMILIAR_DISH_BONUS = 0.1;
const WHOLE_MEAL_BONUS = 0.05;
const SAME_INGREDIENTS_PENALTY = 0.15;
const GROUP_WEIGHTS = { meat: 1.6, fish: 1.6, shellfish: 1.6, egg: 1.2 };
const PANTRY_WEIGHT = 0.2;

/** Most kitchens have these and seasonings. They are listed as missing, and hardly lower a rank. */
const PANTRY_IDS = [
  'rice',
  'flour',
  'scallion',
  'cilantro',
  'parsley',
  'sesame',
  'nori',
  'butter',
  'lemon',
  'lime',
];
/** These are bought ready-made, or their recipe has a stand-in for a cut that the food table lacks. */
const READY_MADE_ID_PATTERN =
  /nuggets|sausage$|feet|blood|nigiri|sashimi|har-gow|siu-mai|bento|nem-chua|tea-egg|cutlet$|lox-bagel|com-binh-dan|salad-chicken|fried-chicken-fillet|peking-duck|stinky-tofu|pizza-rolls|^cup-|^instant-/;

/** Members of these families can replace each other in home cooking, except the special cuts and products. */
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
const IRREPLACEABLE_ID_PATTERN =
  /rib|wing|ham|bacon|sausage|roll|luncheon|char-siu|liver|offal|gizzard|tongue|tendon|trotter|cream|pouch|roe|cake|stick/;
const FAMILY_ID_SUFFIXES = ['tortilla', 'tomato'];
const GENERAL_IDS = ['meat', 'fish', 'seafood', 'noodles', 'nuts'];

function canReplaceIngredient(ownedId, requiredId) {
  if (ownedId === requiredId) return true;
  const isSameKind = (suffix) => ownedId.endsWith(suffix) && requiredId.endsWith(suffix);
  if (FAMILY_ID_SUFFIXES.some(isSameKind)) return true;
  if (IRREPLACEABLE_ID_PATTERN.test(ownedId) || IRREPLACEABLE_ID_PATTERN.test(requiredId)) {
    return false;
  }
  if (ownedId.startsWith('ground-')) return requiredId.startsWith('ground-');
  const [ownedIds, requiredIds] = [ownedId, requiredId].map((id) => [
    id,
    ...listIngredientAncestorIds(id),
  ]);
  if (GENERAL_IDS.includes(ownedId)) return requiredIds.includes(ownedId);
  return FAMILY_IDS.some((id) => ownedIds.includes(id) && requiredIds.includes(id));
}

const getGroup = ({ id }) => getIngredient(id, 'en').group;
const isPantryIngredient = (ingredient) =>
  PANTRY_IDS.includes(ingredient.id) || getGroup(ingredient) === 'seasoning';
const getWeight = (ingredient) =>
  isPantryIngredient(ingredient) ? PANTRY_WEIGHT : (GROUP_WEIGHTS[getGroup(ingredient)] ?? 1);

/** The square root keeps a garnish from counting for nothing beside 200 g of cabbage. */
const sumWeights = (ingredients) =>
  ingredients.reduce(
    (sum, ingredient) => sum + Math.sqrt(ingredient.grams) * getWeight(ingredient),
    0,
  );

/** Returns how well a dish with `used` and `missing` ingredients can be made from `ownedIds`. */
function scoreCoverage({ dish, used, missing }, ownedIds) {
  const isSubstituted = ({ id }) => !ownedIds.includes(id);
  // A single food is fully covered by itself, and is hardly a dish to make.
  const coverage =
    (sumWeights(used) / sumWeights([...used, ...missing])) * (dish.kind === 'food' ? 0.5 : 1);
  return (
    coverage +
    USED_INGREDIENT_BONUS * used.length -
    MISSING_INGREDIENT_PENALTY *
      missing.reduce((sum, ingredient) => sum + getWeight(ingredient), 0) -
    SUBSTITUTE_PENALTY * used.filter(isSubstituted).length
  );
}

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
    if (!availability.has(id)) {
      availability.set(
        id,
        ingredientIds.some((ownedId) => canReplaceIngredient(ownedId, id)),
      );
    }
    return availability.get(id);
  };
  const isForSlot = (dish) =>
    (slot ? [slot] : MAIN_SLOTS).some((other) => dish.slots.includes(other));

  const candidates = listDishes(language)
    .filter((dish) => dish.category !== 'drink' && dish.items.length === 1 && isForSlot(dish))
    .filter(({ id }) => !READY_MADE_ID_PATTERN.test(id))
    .flatMap((dish) => {
      const ingredients = getDishIngredients(dish.id);
      const used = ingredients.filter(isAvailable);
      if (used.length === 0 || isAvoided(dish)) return [];
      const missing = ingredients.filter((ingredient) => !isAvailable(ingredient));
      const score =
        scoreCoverage({ dish, used, missing }, ingredientIds) +
        CUISINE_BONUS * Number(dish.cuisine === getCuisineForLanguage(language)) +
        FAMILIAR_DISH_BONUS * Number(eatenIds.has(dish.id)) +
        WHOLE_MEAL_BONUS * Number(dish.category === 'meal');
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
