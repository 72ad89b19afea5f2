import { roundTo, sumKcal } from '@tsugimeshi/core';
import { checkDishSources, checkEnergy } from './checkDishes.js';
import { compileServing } from './compileServing.js';
import { sumValues, sumWeightedAmounts } from './nutrients.js';
import { createProblemCollector, parseEntries } from './problems.js';
import { dishSchema, servingUnitSchema } from './schemas.js';

const listComponents = (dish, { dishesById }) =>
  Object.entries(dish.setMeal ?? dish.includes ?? {}).map(([id, quantity]) => [
    dishesById.get(id),
    quantity,
  ]);

/** Returns grams by recipe key for `dish` and the dishes that it refers to. */
const flattenRecipe = (dish, context) =>
  sumWeightedAmounts([
    [dish.recipe ?? {}, 1],
    ...listComponents(dish, context).map(([component, quantity]) => [
      flattenRecipe(component, context),
      quantity,
    ]),
  ]);

const calculateServedGrams = (dish, context) =>
  dish.servedGrams ??
  listComponents(dish, context).reduce(
    (total, [component, quantity]) => total + calculateServedGrams(component, context) * quantity,
    sumValues(dish.recipe ?? {}),
  );

function listMainIngredients(foodAmounts) {
  const gramsById = sumWeightedAmounts(
    foodAmounts
      .filter(([food]) => food.isMain)
      .map(([food, grams]) => [{ [food.id]: grams }, food.purchaseRatio]),
  );
  return Object.entries(gramsById)
    .map(([id, grams]) => ({ id, grams: Math.max(1, roundTo(grams)) }))
    .sort((first, second) => second.grams - first.grams);
}

function compileDish(dish, context) {
  const foodAmounts = Object.entries(flattenRecipe(dish, context)).map(([key, grams]) => [
    context.foodsByKey.get(key),
    grams,
  ]);
  const { kcal, ...nutrients } = sumWeightedAmounts(
    foodAmounts.map(([food, grams]) => [food.nutrientsPerGram, grams]),
  );
  const components =
    dish.setMeal &&
    listComponents(dish, context).map(([component, quantity]) => ({
      id: component.id,
      quantity,
      kcal: roundTo(compileDish(component, context).kcal * quantity),
    }));
  const serving = compileServing(dish.serving, context.units);
  return {
    ...dish,
    // A set meal is logged as its components, so it must equal the sum of their rounded kcal.
    kcal: components ? sumKcal(components) : roundTo(kcal),
    grams: roundTo(calculateServedGrams(dish, context)),
    nutrients,
    components,
    ingredients: listMainIngredients(foodAmounts),
    containedIds: [...new Set(foodAmounts.flatMap(([food]) => food.containedIds))],
    servingLabels: serving.labels,
    pieceCount: dish.pieceCount ?? serving.pieceCount,
  };
}

/**
 * Returns the dishes of `sources` with energy, nutrients, weight and main ingredients derived.
 * @throws {SourceError}
 */
export function compileDishes(sources, foodsByKey) {
  const problems = createProblemCollector();
  const dishes = parseEntries(sources.dishes, dishSchema);
  const context = {
    foodsByKey,
    dishesById: new Map(dishes.map((dish) => [dish.id, dish])),
    units: parseEntries(sources.servingUnits, servingUnitSchema),
    pictureIds: sources.pictureIds,
  };
  checkDishSources(dishes, context, problems);
  problems.throwIfAny();

  const compiledDishes = dishes.map((dish) => compileDish(dish, context));
  compiledDishes.forEach((dish) => checkEnergy(dish, problems));
  problems.throwIfAny();
  return compiledDishes;
}
