/** Removes binary floating-point error, so that rounding sees the decimal value. */
const toDecimalValue = (value) => Number(value.toPrecision(12));

/** Rounds `value` to `fractionDigits` decimal places. Halves round up. */
export function roundTo(value, fractionDigits = 0) {
  const scale = 10 ** fractionDigits;
  return Math.round(toDecimalValue(value * scale)) / scale;
}

/** Rounds `value` up to `fractionDigits` decimal places. */
export function ceilTo(value, fractionDigits = 0) {
  const scale = 10 ** fractionDigits;
  return Math.ceil(toDecimalValue(value * scale)) / scale;
}

/** Returns whether `value` is a number within the inclusive range. */
export const isInRange = (value, { min, max }) =>
  Number.isFinite(value) && value >= min && value <= max;

/** Returns the total `kcal` of items, dishes or exercise logs. */
export const sumKcal = (entries) => entries.reduce((total, entry) => total + entry.kcal, 0);
