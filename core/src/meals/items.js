import { groupBy } from '../collections.js';
import { AMOUNT_FACTORS } from '../constants.js';
import { MAX_NAME_LENGTH } from '../limits.js';
import { roundTo, sumKcal } from '../numbers.js';
import { foldText } from '../text/foldText.js';
import { joinNames } from '../text/languages.js';

/** Returns how many normal servings `item` holds: its amount factor times its quantity. */
export const countServings = ({ amount, quantity }) =>
  AMOUNT_FACTORS[amount ?? 'normal'] * (quantity ?? 1);

/** Returns `item` with the `amount` and `quantity` given in `size`, and its kcal scaled to match. */
export function resizeItem(item, size) {
  const servingKcal = item.servingKcal ?? item.kcal / countServings(item);
  const resizedItem = { ...item, ...size, servingKcal };
  return { ...resizedItem, kcal: roundTo(servingKcal * countServings(resizedItem)) };
}

/** Returns `item` with the typed total `kcal`; later resizing scales from that figure. */
export const overrideItemKcal = (item, kcal) => ({
  ...item,
  kcal,
  servingKcal: kcal / countServings(item),
});

/** Returns a key that is equal for items that are the same food. */
export const getItemKey = (item) =>
  item.dishId && !item.hasCustomName ? item.dishId : `name:${foldText(item.name)}`;

const findHighestKcal = (items) =>
  items.reduce((highest, item) => (item.kcal > highest.kcal ? item : highest), items[0]);

/**
 * Returns the item that identifies a meal: the highest-kcal item that is neither a staple nor a
 * drink, else the highest-kcal item. Returns undefined if `items` is empty.
 */
export const findIdentifyingItem = (items) =>
  findHighestKcal(items.filter((item) => !item.isStaple && item.category !== 'drink')) ??
  findHighestKcal(items);

/**
 * Returns the category of non-empty `items` taken together. Sides add up to a meal when there are
 * two of them (yogurt and a banana), or a staple with anything else (toast and coffee).
 */
export function getItemsCategory(items) {
  const foods = groupItemsByDish(items).filter((dish) => dish.category !== 'drink');
  if (foods.length === 0) return 'drink';
  const isStapleMeal = items.length > foods[0].items.length && foods[0].items[0].isStaple;
  return foods.length > 1 || foods[0].category === 'meal' || isStapleMeal ? 'meal' : 'side';
}

/**
 * Groups `items` into the dishes that they were added as, so that a set meal is one entry.
 * @returns {{id?: string, name: string, category: string, kcal: number, items: object[]}[]}
 */
export function groupItemsByDish(items) {
  const groups = groupBy(items, (item) => item.parentDish?.id ?? getItemKey(item));
  return Array.from(groups.values(), (dishItems) => {
    const [{ parentDish, dishId, name, category }] = dishItems;
    const dish = parentDish ?? { id: dishId, name, category };
    return {
      ...dish,
      category: dish.category ?? 'meal',
      kcal: sumKcal(dishItems),
      items: dishItems,
    };
  });
}

/** Returns the dish names of `items` as one line, cut to `MAX_NAME_LENGTH` characters. */
export function joinItemNames(items, language) {
  const names = groupItemsByDish(items).map((dish) => dish.name);
  const characters = Array.from(joinNames(names, language));
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`
    : characters.join('');
}

/** Returns whether the user chose the name of `dish`; other names follow from the dish's items. */
export const isNamedByUser = (dish) =>
  dish.source === 'user' || Boolean(dish.hasCustomName) || !dish.items?.length;

/** Returns the snapshot of `dish` that a log or plan stores. */
export function createItemsFromDish(dish) {
  const { id, name, kcal, category = 'meal', items } = dish;
  if (!items?.length) return [{ name, kcal, amount: 'normal', quantity: 1, dishId: id, category }];
  if (!isNamedByUser(dish)) return items;
  return items.map((item) => ({ ...item, parentDish: { id, name, category } }));
}

/** Returns a key that is equal for dishes with the same identifying item. */
export const getDishKey = (dish) => getItemKey(findIdentifyingItem(createItemsFromDish(dish)));
