import { readFileSync } from 'node:fs';
import { groupBy } from '@tsugimeshi/core';
import { parse } from 'yaml';
import { SourceError } from '../compiler/problems.js';

/** For each section of pairs.yaml: the column that its values refer to, and the rows to use. */
const REFERENCE_TABLES = {
  mfds: {
    keyColumn: 'name_ko',
    isComparable: (row) => row.method === 'analyzed' && row.basis_unit === 'g',
  },
  fndds: { keyColumn: 'food_code', isComparable: () => true },
};

/** Returns pairs.yaml as `{[tableName]: {[dishId]: referenceKey}}`; every value is a string. */
export const loadPairs = () =>
  parse(readFileSync(new URL('pairs.yaml', import.meta.url), 'utf8'), { schema: 'failsafe' });

/** Returns the median of the non-empty array `values`. */
export function calculateMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/**
 * Returns `{id, kcalPer100G, referenceKcalPer100G, difference}` for each entry of `keysByDishId`.
 * `difference` is a signed fraction of the reference, which is the median of the `rows` with its key.
 * @throws {SourceError} If `findDish(id)` returns nothing, or a key has no comparable row.
 */
export function compareEnergy({ tableName, rows, keysByDishId, findDish }) {
  const { keyColumn, isComparable } = REFERENCE_TABLES[tableName];
  const rowsByKey = groupBy(rows.filter(isComparable), (row) => row[keyColumn]);
  return Object.entries(keysByDishId).map(([id, key]) => {
    const dish = findDish(id);
    if (!dish) throw new SourceError(`pairs.yaml: unknown dish "${id}"`);
    if (!rowsByKey.has(key)) {
      throw new SourceError(`pairs.yaml: ${id}: no ${tableName} row with ${keyColumn} "${key}"`);
    }
    const kcalPer100G = (dish.kcal / dish.grams) * 100;
    const referenceKcalPer100G = calculateMedian(
      rowsByKey.get(key).map((row) => Number(row.energy_kcal)),
    );
    const difference = kcalPer100G / referenceKcalPer100G - 1;
    return { id, kcalPer100G, referenceKcalPer100G, difference };
  });
}
