import { checkUniqueNames } from './checkNames.js';
import { NUTRIENT_COLUMNS, parseTableValue, sumValues, sumWeightedAmounts } from './nutrients.js';
import { createProblemCollector, indexUniqueEntries, parseEntries } from './problems.js';
import { ingredientSchema } from './schemas.js';

const VEGETABLE_GROUPS = ['vegetable', 'mushroom', 'seaweed'];

/** Returns a row for each recipe key of the parsed `ingredients`: the id and each variant. */
export const listFoodRows = (ingredients) =>
  ingredients.flatMap(({ id, file, names, group, food, variants }) =>
    [...(food ? [[id, food]] : []), ...Object.entries(variants)].map(([key, row]) => ({
      id,
      file,
      key,
      group,
      isMain: Boolean(names),
      purchaseRatio: 1,
      ...row,
    })),
  );

function checkParents(mainIngredients, problems) {
  const parentsById = new Map(mainIngredients.map(({ id, parent }) => [id, parent]));
  for (const ingredient of mainIngredients) {
    const visitedIds = new Set();
    let parentId = ingredient.parent;
    while (parentsById.has(parentId) && !visitedIds.has(parentId)) {
      visitedIds.add(parentId);
      parentId = parentsById.get(parentId);
    }
    if (parentId) problems.add(ingredient, `unknown or circular parent "${parentId}"`);
  }
}

/** Returns whether `reference`, a recipe key or an ingredient id, selects `row`. */
const isRowSelected = (row, reference) => reference === row.key || reference === row.id;

function checkContainedIn(mainIngredients, rows, problems) {
  for (const ingredient of mainIngredients) {
    for (const reference of ingredient.containedIn) {
      if (!rows.some((row) => isRowSelected(row, reference))) {
        problems.add(ingredient, `unknown recipe key or ingredient "${reference}" in containedIn`);
      }
    }
  }
}

const listContainedIds = (row, mainIngredients) =>
  mainIngredients
    .filter(({ containedIn }) => containedIn.some((reference) => isRowSelected(row, reference)))
    .map(({ id }) => id);

/**
 * Returns the named ingredients, and a Map from recipe key to its row with `nutrientsPerGram` and
 * `containedIds`.
 * @throws {SourceError}
 */
export function compileIngredients({ ingredients: entries, foodTable }) {
  const problems = createProblemCollector();
  const ingredients = parseEntries(entries, ingredientSchema);
  const mainIngredients = ingredients.filter(({ names }) => names);
  const tableRows = new Map(foodTable.map((tableRow) => [tableRow.food_number, tableRow]));
  const rows = listFoodRows(ingredients);
  const rowsByKey = indexUniqueEntries(rows, problems, 'recipe key', ({ key }) => key);

  checkUniqueNames(mainIngredients, problems);
  checkParents(mainIngredients, problems);
  checkContainedIn(mainIngredients, rows, problems);
  for (const row of rows) {
    if (row.foodNumber && !tableRows.has(row.foodNumber)) {
      problems.add(
        row,
        `unknown food number ${row.foodNumber}; if it is new, run "npm run catalog:import -- TABLE.csv"`,
      );
    }
    for (const key of Object.keys(row.blend ?? {})) {
      if (!rowsByKey.get(key)?.foodNumber) {
        problems.add(row, `blend component "${key}" must be a recipe key with a food number`);
      }
    }
  }
  problems.throwIfAny();

  function getNutrientsPerGram({ foodNumber, blend, group }) {
    if (blend) {
      return sumWeightedAmounts(
        Object.entries(blend).map(([key, grams]) => [
          getNutrientsPerGram(rowsByKey.get(key)),
          grams / sumValues(blend),
        ]),
      );
    }
    const nutrients = Object.entries(NUTRIENT_COLUMNS).map(([nutrient, column]) => [
      nutrient,
      parseTableValue(tableRows.get(foodNumber)[column]) / 100,
    ]);
    return {
      ...Object.fromEntries(nutrients),
      vegetableG: Number(VEGETABLE_GROUPS.includes(group)),
    };
  }

  const foodsByKey = new Map(
    rows.map((row) => [
      row.key,
      {
        ...row,
        nutrientsPerGram: getNutrientsPerGram(row),
        containedIds: listContainedIds(row, mainIngredients),
      },
    ]),
  );
  return { mainIngredients, foodsByKey };
}
