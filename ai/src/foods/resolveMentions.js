import { itemSchema, MAX_ITEMS_PER_MEAL, roundTo } from '@tsugimeshi/core';
import { AiError } from '../AiError.js';
import { mapWithYields } from '../mapWithYields.js';
import { adjustDishes } from './adjustDishes.js';
import {
  createFoodItem,
  createUnresolvedItem,
  listAlternatives,
  toItemName,
} from './createItems.js';
import { getKcalPerGram } from './ingredientFoods.js';
import { matchFood } from './matchFood.js';
import { describePortion } from './portions.js';

const SUSHI_ID_PATTERN = /sushi|nigiri|maki|roll/;

function findKcalPerGram(name, foodIndex) {
  const { terms, readings } = matchFood(name, foodIndex);
  const term = readings.find(({ kind }) => kind === 'ingredient') ?? terms[0];
  if (!term) return undefined;
  if (term.kind === 'ingredient') return getKcalPerGram(term.id);
  const { kcal, grams } = foodIndex.getFood(term);
  return kcal / grams;
}

/** Returns the food that a model's `ingredients` add up to, or undefined if one has no figure. */
function composeFood({ name, ingredients = [] }, foodIndex) {
  let kcal = 0;
  let grams = 0;
  for (const ingredient of ingredients) {
    kcal += ingredient.grams * findKcalPerGram(ingredient.name, foodIndex);
    grams += ingredient.grams;
  }
  return grams > 0 && Number.isFinite(kcal)
    ? { name, kcal: roundTo(kcal), grams, pieceCount: 1 }
    : undefined;
}

/** Two slices of "bánh mì" are bread, not sandwiches, and 30 g of "oatmeal" are oats, not porridge. */
function selectTerms({ terms, readings }, { count, unit }, foodIndex) {
  const ingredientTerm = readings.find(({ kind }) => kind === 'ingredient');
  if (!ingredientTerm) return terms;
  const { category, pieceCount, grams } = foodIndex.getFood(terms[0]);
  const isPartOfMeal = (unit === 'slice' && pieceCount === 1) || (unit === 'g' && count < grams);
  return category === 'meal' && isPartOfMeal ? [ingredientTerm] : terms;
}

/** まぐろ4貫 is four pieces of sushi, whose rice the fish alone would leave out. */
function matchSushi(name, foodIndex) {
  const match = matchFood(`${name}の握り`, foodIndex);
  return match.isExact ? match : { ...matchFood('握り寿司', foodIndex), isExact: false };
}

function matchMention({ name, englishName, unit }, foodIndex) {
  const matches = [name, englishName].filter(Boolean).map((text) => matchFood(text, foodIndex));
  const match =
    matches.find(({ isExact }) => isExact) ?? matches.find(({ terms }) => terms[0]) ?? matches[0];
  const [{ id, kind } = {}] = match.terms;
  const isSushiTopping = unit === 'sushi' && kind !== 'own' && !SUSHI_ID_PATTERN.test(id);
  return isSushiTopping ? matchSushi(name, foodIndex) : match;
}

function createEntries(mention, foodIndex, isMenu) {
  const match = matchMention(mention, foodIndex);
  const foods = selectTerms(match, mention, foodIndex).map(foodIndex.getFood);
  const isKnown = match.isExact && foods[0].kcal !== null;
  const composedFood = isKnown ? undefined : composeFood(mention, foodIndex);
  if (composedFood) return [{ mention, match, food: composedFood, isComposed: true }];
  if (foods.length < 2) return [{ mention, match, food: foods[0] }];
  // A dish on rice is logged like a set meal, so that the rice can be resized alone.
  if (foods.at(-1).id === 'rice' && mention.unit !== 'g' && !isMenu) {
    return foods.map((food) => ({ mention, match: matchFood(food.name, foodIndex), food }));
  }
  const kcal = foods.some((food) => food.kcal === null)
    ? null
    : foods.reduce((sum, food) => sum + food.kcal, 0);
  const grams = foods.reduce((sum, food) => sum + food.grams, 0);
  return [{ mention, match, food: { name: mention.name, kcal, grams }, isComposed: true }];
}

function createResultItem(entry, foodIndex, isFromModel) {
  const { mention, statedMention = mention, match, food, parentDish, isComposed } = entry;
  const item = food && createFoodItem(food, mention);
  if (isFromModel && !item && food?.grams && food.kcal !== null) {
    throw new AiError('ai_unreadable', "The model's amount exceeds the limits of an item");
  }
  const details = {
    sourceText: toItemName(mention.name),
    portion: describePortion(statedMention, food),
    alternatives: listAlternatives({ ...entry, food: item && food }, foodIndex),
  };
  if (!item) return { ...createUnresolvedItem(mention), match: 'none', ...details };
  const isNearest = !match.isExact && !isComposed;
  const customName = entry.customName ?? (match.isExact && !isComposed ? undefined : mention.name);
  return {
    ...item,
    ...(customName && { name: toItemName(customName), hasCustomName: true }),
    ...(parentDish && { parentDish }),
    ...(isNearest && { nearestName: food.name }),
    match: isComposed ? 'ingredients' : isNearest ? 'nearest' : 'exact',
    ...details,
  };
}

/**
 * Resolves `mentions` (see `parseSentence`; a model adds `englishName` and `ingredients`) to core
 * items with `match`, `sourceText`, `portion` and `alternatives`. An unresolved item has `kcal: null`.
 * @throws {AiError} `ai_unreadable` if there is no item or more than a meal can hold, or if
 *   `isFromModel` and an amount is implausible
 */
export async function resolveMentions(mentions, foodIndex, { isFromModel, isMenu } = {}) {
  if (mentions.length > MAX_ITEMS_PER_MEAL) {
    throw new AiError('ai_unreadable', `The input names more than ${MAX_ITEMS_PER_MEAL} foods`);
  }
  const entries = (
    await mapWithYields(mentions, (mention) => createEntries(mention, foodIndex, isMenu))
  ).flat();
  // The lines of a menu say nothing about each other.
  const items = await mapWithYields(isMenu ? entries : adjustDishes(entries, foodIndex), (entry) =>
    createResultItem(entry, foodIndex, isFromModel),
  );
  const isValid = (item) => itemSchema.safeParse({ ...item, kcal: item.kcal ?? 0 }).success;
  if (items.length === 0 || items.length > MAX_ITEMS_PER_MEAL || !items.every(isValid)) {
    throw new AiError('ai_unreadable', 'No food could be read from the input');
  }
  return items;
}
