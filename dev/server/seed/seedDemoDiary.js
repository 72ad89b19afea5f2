import { getDish } from '@tsugimeshi/catalog';
import { createItemsFromDish, deriveUuid, putRecord, sumKcal } from '@tsugimeshi/core';
import { seedDiary } from './seedDiary.js';

/** Own dishes by key. Each is made of the standard dishes `dishIds`. */
const OWN_DISHES = {
  morningBowl: {
    name: 'My morning bowl',
    slots: ['breakfast'],
    dishIds: ['oatmeal', 'kiwi', 'greek-yogurt'],
  },
  deskLunch: {
    name: 'Desk lunch',
    slots: ['lunch'],
    dishIds: ['salmon-onigiri', 'salad-chicken', 'green-salad', 'miso-soup'],
  },
  roastDinner: {
    name: "Mom's roast chicken",
    slots: ['dinner'],
    dishIds: ['roast-chicken', 'green-salad'],
  },
};

/** Standard dish ids and keys of `OWN_DISHES`, favourites first. */
const DISH_KEYS_BY_SLOT = {
  breakfast: [
    'avocado-toast',
    'smoothie-bowl',
    'tamagoyaki-set',
    'morningBowl',
    'yogurt-parfait',
    'vegetable-omelette',
  ],
  lunch: [
    'poke-bowl',
    'bibimbap',
    'chicken-pho',
    'quinoa-bowl',
    'deskLunch',
    'zaru-soba',
    'chicken-wrap',
    'gimbap',
    'cobb-salad',
  ],
  dinner: [
    'grilled-salmon-set',
    'grilled-chicken-plate',
    'roastDinner',
    'soft-tofu-stew-set',
    'tomato-pasta',
    'nigiri-sushi',
    'fish-tacos',
    'yosenabe',
    'thai-green-curry',
    'margherita-pizza',
  ],
  snack: ['cut-fruit', 'latte', 'mixed-nuts', 'apple', 'dark-chocolate'],
};

/** Sunday is 0. */
const EXERCISES_BY_WEEKDAY = {
  0: { type: 'cycling', minutes: 45 },
  1: { type: 'brisk-walking', minutes: 30 },
  3: { type: 'yoga', minutes: 40 },
  5: { type: 'swimming', minutes: 30 },
  6: { type: 'badminton', minutes: 60 },
};

function createOwnDish(key) {
  const { dishIds, ...fields } = OWN_DISHES[key];
  const items = dishIds.flatMap((id) => getDish(id, 'en').items);
  return {
    ...fields,
    id: deriveUuid(key),
    source: 'user',
    category: 'meal',
    items,
    kcal: sumKcal(items),
  };
}

const resolveDish = (key) =>
  key in OWN_DISHES ? { items: createItemsFromDish(createOwnDish(key)) } : getDish(key, 'en');

/** Seeds the diary of the demo login. `context` and the overriding `options` are those of `seedDiary`. */
export const seedDemoDiary = (context, options) =>
  seedDiary(context, {
    dayCount: 91,
    todaySlots: ['breakfast'],
    plans: { planProbability: 0.3, eventNote: 'Dinner with friends' },
    dishesBySlot: Object.fromEntries(
      Object.entries(DISH_KEYS_BY_SLOT).map(([slot, keys]) => [slot, keys.map(resolveDish)]),
    ),
    exercisesByWeekday: EXERCISES_BY_WEEKDAY,
    mutations: Object.keys(OWN_DISHES).map((key) => putRecord('dish', createOwnDish(key))),
    ...options,
  });
