import { getIngredient, listIngredients, listIngredientTerms } from '@tsugimeshi/catalog';
import INGREDIENT_ENERGY from '@tsugimeshi/catalog/ingredientEnergy.json' with { type: 'json' };
import { LANGUAGES, roundTo } from '@tsugimeshi/core';
// Water, oil and seasonings, which the catalog leaves unnamed. The first name is the displayed one.
import BASIC_NAMES from './basicIngredientNames.json' with { type: 'json' };

/** The serving of an ingredient that is named without a weight, by id or else by food group. */
const SERVING_GRAMS = {
  grain: 60,
  potato: 120,
  vegetable: 80,
  mushroom: 50,
  seaweed: 10,
  fruit: 100,
  legume: 80,
  nut: 25,
  fish: 80,
  shellfish: 80,
  meat: 100,
  egg: 50,
  dairy: 20,
  seasoning: 10,
  confectionery: 40,
  beverage: 200,
  alcohol: 100,
  water: 200,
  sugar: 4,
  butter: 10,
  cocoa: 5,
  nori: 3,
  ham: 30,
  bacon: 30,
  spirits: 30,
  lemon: 15,
  lime: 15,
  raisin: 25,
  scallion: 10,
  cilantro: 5,
  basil: 5,
  parsley: 5,
  shiso: 5,
  'liver-pate': 25,
};
const COOKED_GRAIN_SERVING_GRAMS = 180;
const DRINK_GROUPS = ['beverage', 'alcohol'];

/** Returns the kcal in one gram, as eaten, of ingredient `id`; undefined for a general food. */
export const getKcalPerGram = (id) =>
  INGREDIENT_ENERGY[id] && INGREDIENT_ENERGY[id].kcalPer100G / 100;

/** Returns the kcal of `{id, grams}` from `getDishIngredients`, whose grams are as bought. */
export const getPurchasedKcal = ({ id, grams }) =>
  INGREDIENT_ENERGY[id] ? (grams / INGREDIENT_ENERGY[id].purchaseRatio) * getKcalPerGram(id) : 0;

/** Returns `{id, text, language, isAlias}` for every name of an ingredient or kitchen basic. */
export const listAllIngredientTerms = () => [
  ...listIngredients('en').flatMap(({ id }) =>
    listIngredientTerms(id).map((term) => ({ ...term, id })),
  ),
  ...Object.entries(BASIC_NAMES).flatMap(([id, names]) =>
    LANGUAGES.flatMap((language) =>
      names[language].map((text) => ({ id, text, language, isAlias: true })),
    ),
  ),
];

/** Returns ingredient `id` shaped like a dish without an `id`. `kcal` is null for a general food. */
export function getIngredientFood(id, language) {
  const { name, group } = getIngredient(id, language) ?? {
    name: BASIC_NAMES[id][language][0],
    group: id === 'water' ? 'beverage' : 'seasoning',
  };
  const isCookedGrain = group === 'grain' && getKcalPerGram(id) < 2 && id !== 'tapioca';
  const grams = isCookedGrain
    ? COOKED_GRAIN_SERVING_GRAMS
    : (SERVING_GRAMS[id] ?? SERVING_GRAMS[group]);
  return {
    name,
    kcal: INGREDIENT_ENERGY[id] ? roundTo(getKcalPerGram(id) * grams) : null,
    grams,
    category: DRINK_GROUPS.includes(group) ? 'drink' : 'side',
  };
}
