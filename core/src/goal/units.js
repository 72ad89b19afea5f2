import { ceilTo, roundTo } from '../numbers.js';

const KG_PER_LB = 0.45359237;
const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

const getKgPerUnit = (units) => (units === 'imperial' ? KG_PER_LB : 1);

/** Returns the weight unit of the unit system `units`: `lb` for `imperial`, otherwise `kg`. */
export const getWeightUnit = (units) => (units === 'imperial' ? 'lb' : 'kg');

/** Converts a weight in the unit of `units` to the stored form: kg, rounded to 0.01. */
export const toStoredWeight = (weight, units) => roundTo(weight * getKgPerUnit(units), 2);

/** Converts `kg` to the unit of `units`, without rounding. */
export const convertWeight = (kg, units) => kg / getKgPerUnit(units);

/** Converts `kg` to the displayed weight: kg to 0.01, or lb to 0.1. */
export const toDisplayWeight = (kg, units) =>
  roundTo(convertWeight(kg, units), units === 'imperial' ? 1 : 2);

/** Converts a lower bound in kg to the unit of `units`, rounded up to 0.1 so that it is accepted. */
export const toDisplayMinimumWeight = (kg, units) => ceilTo(convertWeight(kg, units), 1);

/** Converts feet and inches to cm, rounded to 0.1. */
export const toCentimeters = ({ feet, inches }) =>
  roundTo((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH, 1);

/** Converts `heightCm` to `{feet, inches}`, with inches rounded to 0.1. */
export function toFeetAndInches(heightCm) {
  const totalInches = roundTo(heightCm / CM_PER_INCH, 1);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundTo(totalInches % INCHES_PER_FOOT, 1),
  };
}
