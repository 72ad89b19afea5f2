import { isInRange, roundTo } from '@tsugimeshi/core';
import { checkKanaReading, checkUniqueNames } from './checkNames.js';
import { compileServing } from './compileServing.js';

const KCAL_PER_100_G_RANGES = {
  meal: { min: 25, max: 420 },
  side: { min: 3, max: 600 },
  drink: { min: 0, max: 320 },
};
// A single food can be as dense as butter or macadamia nuts.
const SINGLE_FOOD_KCAL_PER_100_G_RANGE = { min: 0, max: 900 };
const MEAL_KCAL_RANGE = { min: 120, max: 2000 };

function checkDishReferences(dish, dishesById, problems, path = [dish.id]) {
  for (const id of Object.keys(dish.setMeal ?? dish.includes ?? {})) {
    const component = dishesById.get(id);
    if (!component) problems.add(dish, `unknown dish "${id}"`);
    else if (path.includes(id)) problems.add(dish, `circular reference to dish "${id}"`);
    else if (dish.setMeal && component.setMeal) {
      problems.add(dish, `setMeal component "${id}" is itself a set meal`);
    } else checkDishReferences(component, dishesById, problems, [...path, id]);
  }
}

/** Reports repeated names and unresolved references among the parsed `dishes`. */
export function checkDishSources(dishes, { dishesById, foodsByKey, units, pictureIds }, problems) {
  const isRoughEstimate = ({ kind }) => kind === 'roughEstimate';
  checkUniqueNames(dishes.filter(isRoughEstimate), problems);
  checkUniqueNames(
    dishes.filter((dish) => !isRoughEstimate(dish)),
    problems,
  );
  for (const dish of dishes) {
    const pictureId = dish.picture ?? dish.id;
    if (!pictureIds.includes(pictureId)) {
      problems.add(
        dish,
        `missing picture "${pictureId}"; add its scene and run "npm run catalog:pictures"`,
      );
    }
    if (dish.slots.length === 0 && dish.kind !== 'food') {
      problems.add(dish, 'empty slots: only a single food may have none');
    }
    if (!compileServing(dish.serving, units)) {
      problems.add(dish, `unknown unit in serving "${dish.serving}"`);
    }
    if (isRoughEstimate(dish) !== dish.id.startsWith('rough-')) {
      problems.add(
        dish,
        'the id prefix "rough-" is required for, and reserved for, rough estimates',
      );
    }
    if (!isRoughEstimate(dish) && !dish.setMeal) checkKanaReading(dish, problems);
    for (const key of Object.keys(dish.recipe ?? {})) {
      if (!foodsByKey.has(key)) problems.add(dish, `unknown recipe key "${key}"`);
    }
    checkDishReferences(dish, dishesById, problems);
  }
}

/** Reports the compiled `dish` if its energy is outside the range of its category. */
export function checkEnergy(dish, problems) {
  const { kind, category, kcal, grams } = dish;
  const density = roundTo((kcal / grams) * 100);
  const range =
    kind === 'food' && category === 'side'
      ? SINGLE_FOOD_KCAL_PER_100_G_RANGE
      : KCAL_PER_100_G_RANGES[category];
  if (!isInRange(density, range)) {
    problems.add(
      dish,
      `implausible energy density ${density} kcal/100 g; expected ${range.min}–${range.max} for category "${category}"`,
    );
  }
  if (category === 'meal' && !isInRange(kcal, MEAL_KCAL_RANGE)) {
    problems.add(
      dish,
      `implausible energy ${kcal} kcal; expected ${MEAL_KCAL_RANGE.min}–${MEAL_KCAL_RANGE.max} for category "meal"`,
    );
  }
}
