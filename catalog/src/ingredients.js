import { AISLES, FOOD_GROUPS } from './constants.js';
import { dishTable } from './dishes.js';
import { createTable, getSection } from './tables.js';

const ingredientTable = createTable(
  'ingredients',
  ([id, aisleIndex, groupIndex, parentId], name) => ({
    id,
    name,
    aisle: AISLES[aisleIndex],
    group: FOOD_GROUPS[groupIndex],
    ...(parentId && { parentId }),
  }),
);

/** Returns `{id, name, aisle, group, parentId?}` in `language`, or undefined. */
export const getIngredient = (id, language) => ingredientTable.getRecord(id, language);

/** Returns every main ingredient in `language`, including general foods such as `fish`. */
export const listIngredients = (language) => ingredientTable.listRecords(language);

/** Returns `{text, language, isAlias}` for every name and alias of ingredient `id`. */
export const listIngredientTerms = (id) => ingredientTable.listTerms(id);

/** Returns the general foods of ingredient `id`, nearest first: `pork-belly` → `pork`, `meat`. */
export function listIngredientAncestorIds(id) {
  const parentId = getIngredient(id, 'en')?.parentId;
  return parentId ? [parentId, ...listIngredientAncestorIds(parentId)] : [];
}

/**
 * Returns the main ingredients of one serving of dish `id` as `{id, grams}`, heaviest first, or []
 * if the dish is unknown. `grams` is the edible weight as bought: rice and pasta are dry.
 */
export function getDishIngredients(id) {
  const amounts = getSection('dishes.ingredients')[dishTable.getRowIndex(id)] ?? [];
  return amounts.map(([rowIndex, grams]) => ({
    id: getSection('ingredients')[rowIndex][0],
    grams,
  }));
}

/** Returns the id of the only main ingredient of dish `id`, or undefined unless it has exactly one. */
export function findSoleIngredientId(id) {
  const ingredients = getDishIngredients(id);
  return ingredients.length === 1 ? ingredients[0].id : undefined;
}

/** Returns the ids of the ingredients inside the prepared foods of dish `id`: egg for mayonnaise. */
export function listContainedIngredientIds(id) {
  const rowIndexes = getSection('dishes.containedIngredients')[dishTable.getRowIndex(id)] ?? [];
  return rowIndexes.map((rowIndex) => getSection('ingredients')[rowIndex][0]);
}
