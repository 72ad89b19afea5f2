import { isNamedByUser, joinItemNames } from '@tsugimeshi/core';
import { getDish, isCatalogDishId } from './dishes.js';

function localizeItem(item, language) {
  const dish = item.hasCustomName ? undefined : getDish(item.dishId, language);
  const parentDish = getDish(item.parentDish?.id, language);
  return {
    ...item,
    ...(dish && { name: dish.name }),
    ...(parentDish && { parentDish: { ...item.parentDish, name: parentDish.name } }),
  };
}

/** Returns `items` with the names of catalog dishes in `language`. Typed names are kept. */
export const localizeItems = (items, language) => items.map((item) => localizeItem(item, language));

/** Returns the dish names of `items` as one line in `language`. */
export const describeItems = (items, language) =>
  joinItemNames(localizeItems(items, language), language);

/** Returns `dish` with its items, and its name unless the user chose it, in `language`. */
export function localizeDish(dish, language) {
  if (!dish.items) return dish;
  const items = localizeItems(dish.items, language);
  return { ...dish, items, name: isNamedByUser(dish) ? dish.name : joinItemNames(items, language) };
}

/** Returns the distinct names that `dish` and its items show in `language`, its own name first. */
export function listDisplayedNames(dish, language) {
  const { name, items } = localizeDish(dish, language);
  const itemNames = (items ?? []).flatMap((item) => [item.name, item.parentDish?.name]);
  // Without a `source`, nothing says that `dish.name` was derived from the items.
  const givenName = dish.source ? undefined : dish.name;
  return [...new Set([givenName, name, ...itemNames].filter(Boolean))];
}

/** Returns the distinct ids of the catalog dishes that `dish` and its items refer to. */
export function listReferencedDishIds({ id, items }) {
  const itemIds = (items ?? []).flatMap((item) => [item.dishId, item.parentDish?.id]);
  return [...new Set([id, ...itemIds].filter(isCatalogDishId))];
}
