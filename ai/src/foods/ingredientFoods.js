import { getIngredient, listIngredients, listIngredientTerms } from '@tsugimeshi/catalog';
import INGREDIENT_ENERGY from '@tsugimeshi/catalog/ingredientEnergy.json' with { type: 'json' };
import { LANGUAGES, roundTo } from '@tsugimeshi/core';

/** The catalog leaves kitchen basics unnamed. Names are in the order of `LANGUAGES`. */
const BASIC_NAMES = {
  water: ['Water', '水/お水/白湯', '물/생수', '水/白开水/温水', '水/白開水/溫水', 'Nước lọc/nước'],
  oil: [
    'Oil/olive oil/vegetable oil/cooking oil/sesame oil',
    '油/オリーブオイル/ごま油',
    '식용유/올리브유/참기름/기름',
    '食用油/橄榄油',
    '食用油/橄欖油',
    'Dầu ăn/dầu ô liu',
  ],
  salt: ['Salt', '食塩', '소금', '食盐', '食鹽', 'Muối'],
  sugar: ['Sugar/syrup', '砂糖/シロップ', '설탕/시럽', '糖/白糖/红糖', '糖/砂糖', 'Đường'],
  starch: ['Starch/cornstarch', '片栗粉', '전분', '淀粉', '太白粉', 'Bột năng'],
  'soy-sauce': ['Soy sauce', 'しょうゆ/醤油', '간장', '酱油', '醬油', 'Nước tương/xì dầu'],
  'fish-sauce': ['Fish sauce', 'ナンプラー', '액젓', '鱼露', '魚露', 'Nước mắm'],
  vinegar: ['Vinegar', 'お酢', '식초', '醋', '醋', 'Giấm'],
  stock: ['Broth/stock/dashi', 'だし汁', '육수', '高汤', '高湯', 'Nước dùng'],
  sauce: ['Sauce', 'ソース', '소스', '酱汁', '醬汁', 'Nước sốt'],
  dressing: [
    'Dressing/vinaigrette',
    'ドレッシング',
    '드레싱',
    '沙拉酱',
    '沙拉醬',
    'Sốt trộn salad',
  ],
  spice: ['Spices/black pepper', 'こしょう', '후추', '胡椒', '胡椒', 'Hạt tiêu'],
};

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
    LANGUAGES.flatMap((language, index) =>
      names[index].split('/').map((text) => ({ id, text, language, isAlias: true })),
    ),
  ),
];

/** Returns ingredient `id` shaped like a dish without an `id`. `kcal` is null for a general food. */
export function getIngredientFood(id, language) {
  const { name, group } = getIngredient(id, language) ?? {
    name: BASIC_NAMES[id][LANGUAGES.indexOf(language)].split('/')[0],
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
