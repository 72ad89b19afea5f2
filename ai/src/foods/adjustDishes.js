// An entry is `{mention, match, food}`. These rules apply what a sentence says about a part of a
// dish to that dish: "karaage set, no rice", "牛丼 ご飯少なめ", "chicken curry with rice".
import {
  findSoleIngredientId,
  getDish,
  getDishIngredients,
  listIngredientAncestorIds,
} from '@tsugimeshi/catalog';
import { roundTo } from '@tsugimeshi/core';
import { getPurchasedKcal } from './ingredientFoods.js';
import { matchFood } from './matchFood.js';
import { convertToServings } from './portions.js';

const OMISSION_FORMATS = {
  en: (dish, part) => `${dish} (no ${part})`,
  ja: (dish, part) => `${dish}（${part}なし）`,
  ko: (dish, part) => `${dish} (${part} 없이)`,
  'zh-Hans': (dish, part) => `${dish}（不含${part}）`,
  'zh-Hant': (dish, part) => `${dish}（不含${part}）`,
  vi: (dish, part) => `${dish} (không ${part})`,
};

/** Returns whether `entry` names the catalog dish or ingredient `id`, or a general word for it. */
function refersToFood({ match, mention, food }, id) {
  if (food?.category === 'side' && findSoleIngredientId(food.id) === id) return true;
  const ids = [id, ...listIngredientAncestorIds(id)];
  if ([...match.terms, ...match.readings].some((term) => ids.includes(term.id))) return true;
  // "No soup" and "no bun" name a part by its head noun alone.
  return (
    mention.isExcluded &&
    match.similarTerms.some((term) => term.id === id && term.key.includes(match.key))
  );
}

function splitSetMeal({ food, mention }, foodIndex) {
  const setCount = convertToServings(mention, food) ?? 1;
  return food.items.map(({ dishId, name, quantity = 1 }) => ({
    mention: {
      name: mention.name,
      count: setCount * quantity,
      unit: 'serving',
      size: mention.size,
    },
    statedMention: mention,
    match: { ...matchFood(name, foodIndex), isExact: true },
    food: getDish(dishId, foodIndex.language),
    parentDish: { id: food.id, name: food.name },
  }));
}

function removeIngredients(entry, partEntry, language) {
  const ingredients = getDishIngredients(entry.food.id).filter(({ id }) =>
    refersToFood(partEntry, id),
  );
  if (ingredients.length === 0) return entry;
  const removedKcal = ingredients.reduce(
    (sum, ingredient) => sum + getPurchasedKcal(ingredient),
    0,
  );
  // Removing nearly everything means that the sentence ruled out another serving of the same food.
  if (removedKcal > 0.85 * entry.food.kcal) return entry;
  const dishName = entry.customName ?? (entry.match.isExact ? entry.food : entry.mention).name;
  return {
    ...entry,
    food: { ...entry.food, kcal: roundTo(entry.food.kcal - removedKcal) },
    customName: OMISSION_FORMATS[language](dishName, partEntry.mention.name),
  };
}

const isSetMeal = ({ food, match }) =>
  match.isExact && food?.source === 'standard' && food.items.length > 1;

/** Returns whether `entry` names the rice or noodles that the meal of `dishEntry` includes. */
const isStapleOf = (entry, { food }) =>
  food?.category === 'meal' &&
  entry.food?.category !== 'meal' &&
  getDishIngredients(food.id).some(({ id }) => /rice|noodles/.test(id) && refersToFood(entry, id));

/** Returns whether `entry` is the fries of a dish that the catalog calls "Steak with fries". */
function isNamedSideOf(entry, { food, mention }) {
  const [dishName, sideName] = [food, entry.food].map((dish) => getDish(dish?.id, 'en')?.name);
  const includedName = dishName?.split(' with ')[1];
  return (
    Boolean(includedName) &&
    sideName?.toLowerCase().endsWith(includedName) &&
    mention.name !== food.name
  );
}

/** Returns the entries that replace `dishEntry` and its staple, which is named after it. */
function applyStaple(dishEntry, stapleEntry, language) {
  const { size, count } = stapleEntry.mention;
  if (size && count === undefined) {
    return [{ ...dishEntry, mention: { ...dishEntry.mention, size } }];
  }
  // The catalog's curries come with rice, which would otherwise count twice.
  if (!(count < 1) && !/curry/.test(dishEntry.food.id)) return [dishEntry, stapleEntry];
  const dishWithoutStaple = removeIngredients(dishEntry, stapleEntry, language);
  return [{ ...dishWithoutStaple, customName: dishEntry.mention.name }, stapleEntry];
}

/**
 * Returns `entries` with set meals split into their dishes, without the excluded ones, and with
 * each part applied to the dish before it.
 */
export function adjustDishes(entries, foodIndex) {
  const { language } = foodIndex;
  const results = [];
  for (const entry of entries) {
    const { isExcluded } = entry.mention;
    const lastEntry = results.at(-1);
    const partIndex = results.findLastIndex(
      ({ parentDish, food }) => parentDish && food && refersToFood(entry, food.id),
    );
    if (lastEntry?.parentDish && partIndex >= 0) {
      const { parentDish } = results[partIndex];
      results.splice(partIndex, 1, ...(isExcluded ? [] : [{ ...entry, parentDish }]));
    } else if (isExcluded) {
      if (lastEntry?.food) results.push(removeIngredients(results.pop(), entry, language));
    } else if (lastEntry && isStapleOf(entry, lastEntry)) {
      results.push(...applyStaple(results.pop(), entry, language));
    } else if (lastEntry && isNamedSideOf(entry, lastEntry)) {
      const dishWithoutSide = removeIngredients(results.pop(), entry, language);
      results.push({ ...dishWithoutSide, customName: lastEntry.mention.name }, entry);
    } else {
      results.push(...(isSetMeal(entry) ? splitSetMeal(entry, foodIndex) : [entry]));
    }
  }
  return results;
}
