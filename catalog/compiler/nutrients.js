/** The column of the food composition table for each nutrient, per 100 g. */
export const NUTRIENT_COLUMNS = {
  kcal: 'energy_kcal',
  proteinG: 'protein_g',
  fatG: 'fat_g',
  carbohydrateG: 'carbohydrate_g',
  saltG: 'salt_g',
};

/** Returns the key-wise sum of `[amounts, factor]` pairs, where `amounts` maps keys to numbers. */
export function sumWeightedAmounts(pairs) {
  const totals = {};
  for (const [amounts, factor] of pairs) {
    for (const [key, amount] of Object.entries(amounts)) {
      totals[key] = (totals[key] ?? 0) + amount * factor;
    }
  }
  return totals;
}

/** Returns the sum of the values of `amounts`. */
export const sumValues = (amounts) =>
  Object.values(amounts).reduce((total, amount) => total + amount, 0);

/**
 * Converts a cell of the published table to a number. Parentheses mark an estimate; `Tr` (trace)
 * and `-` (not measured) count as 0.
 * @throws {Error} If `cell` is none of these.
 */
export function parseTableValue(cell) {
  const text = cell.replace(/[()]/g, '');
  if (text === 'Tr' || text === '-') return 0;
  if (!/^\d+(\.\d+)?$/.test(text)) throw new Error(`Invalid food table value "${cell}"`);
  return Number(text);
}
