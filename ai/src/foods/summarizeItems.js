import { getDish, getDishIngredients, getIngredient } from '@tsugimeshi/catalog';
import { countServings } from '@tsugimeshi/core';

/**
 * Returns the totals of those `items` that are catalog dishes: `kcal`, the catalog's nutrients, and
 * `fishG` and `meatG`. `kcal` is 0 if none is.
 */
export function summarizeItems(items) {
  const totals = {
    kcal: 0,
    proteinG: 0,
    fatG: 0,
    carbohydrateG: 0,
    saltG: 0,
    vegetableG: 0,
    fishG: 0,
    meatG: 0,
  };
  for (const item of items) {
    const dish = getDish(item.dishId, 'en');
    if (!dish) continue;
    const servingCount = countServings(item);
    for (const [name, value] of Object.entries({ ...dish.nutrients, kcal: dish.kcal })) {
      totals[name] += value * servingCount;
    }
    for (const { id, grams } of getDishIngredients(dish.id)) {
      const { group } = getIngredient(id, 'en');
      if (group === 'fish' || group === 'meat') totals[`${group}G`] += grams * servingCount;
    }
  }
  return totals;
}
