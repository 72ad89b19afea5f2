import { WEIGHT_KG_RANGE } from '../limits.js';
import { isInRange } from '../numbers.js';
import { parseDecimal } from '../text/parseNumber.js';
import { getWeightUnit, toDisplayMinimumWeight, toDisplayWeight, toStoredWeight } from './units.js';

/** Returns the field text of `kg` in the unit of `units`; empty if `kg` is absent. */
export const formatWeightInput = (kg, units) => (kg ? String(toDisplayWeight(kg, units)) : '');

/**
 * Parses the text of a weight field.
 * @param {number} [options.exactKg] The weight that the field was filled from. It is returned while
 *   the text is unchanged, so that rounding to lb never alters a stored weight.
 * @param {number} [options.maskedKg] The weight that a blank, masked field stands for.
 * @returns {{value: number} | {error: {code: string, min: number, max: number, unit: string}}}
 *   `value` is in kg; `min` and `max` are in `unit`.
 */
export function parseWeightInput(text, { units, exactKg, maskedKg }) {
  if (maskedKg && text.trim() === '') return { value: maskedKg };
  if (exactKg && text === formatWeightInput(exactKg, units)) return { value: exactKg };
  const unit = getWeightUnit(units);
  const kg = toStoredWeight(parseDecimal(text, unit) ?? 0, units);
  if (isInRange(kg, WEIGHT_KG_RANGE)) return { value: kg };
  const min = toDisplayMinimumWeight(WEIGHT_KG_RANGE.min, units);
  const max = toDisplayWeight(WEIGHT_KG_RANGE.max, units);
  return { error: { code: 'weightRange', min, max, unit } };
}
