import { addDays } from '../dates/dates.js';
import { ceilTo, roundTo } from '../numbers.js';

const MIN_TARGET_BMI = 18.5;
/** Days that one kg takes at the fastest recommended pace, 0.5 kg a week. */
const MIN_DAYS_PER_KG = 14;

/** Returns the lowest accepted target weight in kg for `heightCm`, rounded up to 0.1 kg. */
export const calculateMinimumWeight = (heightCm) =>
  ceilTo(MIN_TARGET_BMI * (heightCm / 100) ** 2, 1);

/** Returns the date on which a pace of 0.5 kg a week from `today` reaches `targetWeightKg`. */
export const calculateEarliestTargetDate = ({ weightKg, targetWeightKg, today }) =>
  addDays(today, ceilTo(MIN_DAYS_PER_KG * Math.max(0, roundTo(weightKg - targetWeightKg, 2))));

/** Returns a realistic date if `goal.targetDate` needs more than 0.5 kg a week, otherwise null. */
export function suggestTargetDate(goal) {
  const earliestDate = calculateEarliestTargetDate(goal);
  return goal.targetDate < earliestDate ? earliestDate : null;
}
