import { DISH_CATEGORIES, SLOTS } from '@tsugimeshi/core';
import { CUISINE_BY_LANGUAGE, CUISINES, DISH_KINDS } from './constants.js';
import { memoize } from './memoize.js';
import { createTable, getLocalizedSection, getSection } from './tables.js';

const createItem = ({ id, name, kcal, category, isStaple }) => ({
  name,
  kcal,
  amount: 'normal',
  quantity: 1,
  dishId: id,
  category,
  ...(isStaple && { isStaple }),
});

/** The inverse of `encodeDish` in compiler/encodeCatalog.js. */
function decodeDish(row, name, language) {
  const [id, kindIndex, , cuisineIndex, categoryIndex, slotMask, stapleFlag, ...figures] = row;
  const [kcal, grams, pieceCount, nutrients, components] = figures;
  const [proteinG, fatG, carbohydrateG, saltG, vegetableG] = nutrients;
  const dish = {
    id,
    name,
    kcal,
    source: 'standard',
    kind: DISH_KINDS[kindIndex],
    slots: SLOTS.filter((_, index) => slotMask & (1 << index)),
    category: DISH_CATEGORIES[categoryIndex],
    isStaple: stapleFlag === 1,
    cuisine: CUISINES[cuisineIndex],
    pictureId: getDishPictureId(id),
    grams,
    pieceCount: pieceCount || undefined,
    nutrients: { proteinG, fatG, carbohydrateG, saltG, vegetableG },
  };
  const componentItems = components?.map(([componentId, quantity, componentKcal]) => ({
    ...createItem(getDish(componentId, language)),
    kcal: componentKcal,
    quantity,
    parentDish: { id, name },
  }));
  dish.items = componentItems ?? [createItem(dish)];
  return dish;
}

export const dishTable = createTable('dishes', decodeDish);

/** Returns whether the catalog has a dish, single food or rough estimate `id`. */
export const isCatalogDishId = (id) => dishTable.getRowIndex(id) !== undefined;

/**
 * Returns the standard dish, single food or rough estimate `id` in `language`, or undefined.
 * The result is cached and must not be mutated. `items` is the snapshot that a log stores.
 */
export const getDish = (id, language) => dishTable.getRecord(id, language);

/** Returns every standard dish and single food in `language`. The array is cached. */
export const listDishes = memoize((language) =>
  dishTable.listRecords(language).filter((dish) => dish.kind !== 'roughEstimate'),
);

/** Returns the eating-out types in `language`, shaped like dishes, in display order. */
export const listRoughEstimates = memoize((language) =>
  dishTable.listRecords(language).filter((dish) => dish.kind === 'roughEstimate'),
);

/** Returns `{text, language, isAlias}` for every name and alias of dish `id`; [] if unknown. */
export const listDishTerms = (id) => dishTable.listTerms(id);

/** Returns the picture id of dish `id`, or undefined, without decoding any name. */
export function getDishPictureId(id) {
  const [dishId, , sharedPictureId] = getSection('dishes')[dishTable.getRowIndex(id)] ?? [];
  return sharedPictureId || dishId;
}

/** Returns one serving of dish `id` in words ("1 bowl", "6 pieces"), or undefined. */
export function getServingLabel(id, language) {
  const servingIndex = getSection('dishes.servings')[dishTable.getRowIndex(id)];
  return getLocalizedSection('servingLabels', language)[servingIndex];
}

/** Returns the cuisine whose dishes are offered first to users of `language`. */
export const getCuisineForLanguage = (language) => CUISINE_BY_LANGUAGE[language] ?? 'western';
