import { getWeightUnit, toDisplayWeight } from '@tsugimeshi/core';
import { useTranslation } from './useTranslation.js';

const SIGN_SYMBOLS = { '-1': '−', 0: '±', 1: '+' };

/**
 * Returns the weight formatters for the `units`, `hideWeight` and `startWeightKg` of a profile.
 * Every displayed body weight goes through `formatWeight`, which applies Hide weight.
 */
export function useWeightFormat({ units, hideWeight, startWeightKg }) {
  const { formatNumber } = useTranslation();
  const unit = getWeightUnit(units);
  const formatSigned = (value) => SIGN_SYMBOLS[Math.sign(value)] + formatNumber(Math.abs(value));
  const formatAmount = (kg) => `${formatNumber(toDisplayWeight(kg, units))} ${unit}`;
  const formatChange = (kg) =>
    `${formatSigned(toDisplayWeight(kg - startWeightKg, units))} ${unit}`;

  return {
    unit,
    /** Formats a number with −, ± or +. */
    formatSigned,
    /** Formats a quantity in kg that is not a body weight, such as a pace. */
    formatAmount,
    /** Formats a body weight in kg as its change from the start weight. */
    formatChange,
    /** Formats a body weight in kg. */
    formatWeight: hideWeight ? formatChange : formatAmount,
  };
}
