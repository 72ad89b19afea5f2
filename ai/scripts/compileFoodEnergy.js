import { roundTo } from '@tsugimeshi/core';
import { compileIngredients } from '../../catalog/compiler/compileIngredients.js';
import { loadSources } from '../../catalog/compiler/loadSources.js';

/**
 * Returns `[kcal per 100 g eaten, grams bought per gram eaten]` by ingredient id, from the first
 * food table row of each. Only the server needs these, so they stay out of the bundled catalog.
 */
export function compileFoodEnergy() {
  const table = {};
  const { foodsByKey } = compileIngredients(loadSources());
  for (const { id, nutrientsPerGram, purchaseRatio } of foodsByKey.values()) {
    table[id] ??= [roundTo(nutrientsPerGram.kcal * 100), purchaseRatio];
  }
  return table;
}
