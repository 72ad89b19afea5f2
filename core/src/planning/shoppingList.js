import { countServings } from '../meals/items.js';
import { roundTo } from '../numbers.js';
import { foldText } from '../text/foldText.js';
import { getMealContent } from './mealContent.js';

const sumAmounts = (amounts) =>
  roundTo(
    amounts.reduce((total, amount = 0) => total + amount, 0),
    2,
  );

function listRequirements(item, listIngredients) {
  const servingCount = countServings(item);
  const ingredients = listIngredients(item);
  if (ingredients) {
    return ingredients.map(({ id, grams }) => ({ id, amount: grams * servingCount }));
  }
  return [{ id: `name:${foldText(item.name)}`, name: item.name, amount: item.quantity ?? 1 }];
}

/**
 * Sums what the open plans of `days`, from `today` on, need.
 * @param {(item: object) => {id: string, grams: number}[] | undefined} options.listIngredients The
 *   ingredients of one serving, or undefined for an item without a recipe.
 * @param {object} options.purchases From `togglePurchase`.
 * @returns {{id, name?, amount, amountsByDate, missingAmount}[]} An ingredient's amounts are grams.
 *   An item without a recipe has a `name`, and its amounts are servings. `missingAmount` is the part
 *   of `amount` that `purchases` do not cover.
 */
export function buildShoppingList({ days, today, listIngredients, purchases = {} }) {
  const entriesById = new Map();
  for (const meal of days.flatMap(Object.values)) {
    const { kind, items } = getMealContent(meal, today);
    if (kind !== 'planned') continue;
    const requirements = items.flatMap((item) => listRequirements(item, listIngredients));
    for (const { id, name, amount } of requirements) {
      if (!entriesById.has(id)) entriesById.set(id, { id, name, amountsByDate: {} });
      const { amountsByDate } = entriesById.get(id);
      amountsByDate[meal.date] = sumAmounts([amountsByDate[meal.date], amount]);
    }
  }

  return Array.from(entriesById.values(), (entry) => {
    const amount = sumAmounts(Object.values(entry.amountsByDate));
    const purchasedAmount = sumAmounts(
      days.map(({ dinner }) => purchases[entry.id]?.[dinner.date]),
    );
    return { ...entry, amount, missingAmount: Math.max(0, roundTo(amount - purchasedAmount, 2)) };
  });
}

/**
 * Returns `purchases` (`{[entryId]: {[date]: amount}}`) with `entry` of the list for `dates` checked
 * or unchecked. A purchase is stored under the dates that need it, so it expires with those meals
 * and does not cover later ones. Dates before `today` are dropped.
 */
export function togglePurchase(purchases, entry, { dates, today }) {
  const filterDates = (amountsByDate = {}, isKept) =>
    Object.fromEntries(Object.entries(amountsByDate).filter(([date]) => isKept(date)));
  const entryAmounts = {
    ...filterDates(purchases[entry.id], (date) => !dates.includes(date)),
    ...(entry.missingAmount > 0 && entry.amountsByDate),
  };
  return Object.fromEntries(
    Object.entries({ ...purchases, [entry.id]: entryAmounts })
      .map(([id, amountsByDate]) => [id, filterDates(amountsByDate, (date) => date >= today)])
      .filter(([, amountsByDate]) => Object.keys(amountsByDate).length > 0),
  );
}
