import { AISLES, getDish, getDishIngredients, getIngredient } from '@tsugimeshi/catalog';
import { groupBy } from '@tsugimeshi/core';

/** The section of the dishes that have no recipe. */
export const OTHER_AISLE = 'other';

/** The `listIngredients` of `buildShoppingList`. A meal eaten out needs no shopping. */
export function listItemIngredients({ dishId }) {
  const dish = getDish(dishId, 'en');
  if (!dish) return undefined;
  return dish.kind === 'roughEstimate' ? [] : getDishIngredients(dishId);
}

/**
 * Returns the `entries` of `buildShoppingList` as `{aisle, entries}` in aisle order, named in
 * `language`, the largest amount first.
 */
export function groupByAisle(entries, language) {
  const namedEntries = entries
    .map((entry) => ({ aisle: OTHER_AISLE, ...entry, ...getIngredient(entry.id, language) }))
    .sort((first, second) => second.amount - first.amount);
  const entriesByAisle = groupBy(namedEntries, (entry) => entry.aisle);
  return [...AISLES, OTHER_AISLE]
    .filter((aisle) => entriesByAisle.has(aisle))
    .map((aisle) => ({ aisle, entries: entriesByAisle.get(aisle) }));
}
