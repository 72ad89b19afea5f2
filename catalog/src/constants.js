/** `common` holds what belongs to no single cuisine, such as fruit, coffee and plain rice. */
export const CUISINES = ['japanese', 'korean', 'chinese', 'vietnamese', 'western', 'common'];

export const DISH_KINDS = ['dish', 'food', 'roughEstimate'];

/** Shop sections, in the order of a shopping list. */
export const AISLES = [
  'produce',
  'meat',
  'seafood',
  'dairy',
  'chilled',
  'bakery',
  'grains',
  'pantry',
  'snacks',
  'drinks',
];

export const FOOD_GROUPS = [
  'grain',
  'potato',
  'vegetable',
  'mushroom',
  'seaweed',
  'fruit',
  'legume',
  'nut',
  'fish',
  'shellfish',
  'meat',
  'egg',
  'dairy',
  'seasoning',
  'confectionery',
  'beverage',
  'alcohol',
];

export const EXERCISE_CATEGORIES = [
  'walking',
  'running',
  'cycling',
  'gym',
  'studio',
  'water',
  'sports',
  'outdoor',
  'household',
];

export const FALLBACK_PICTURE_ID = 'covered-dish';

export const CUISINE_BY_LANGUAGE = {
  ja: 'japanese',
  ko: 'korean',
  'zh-Hans': 'chinese',
  'zh-Hant': 'chinese',
  vi: 'vietnamese',
};
