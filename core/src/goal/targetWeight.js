import { DAYS_PER_WEEK } from '../constants.js';
import { addDays, countDaysBetween } from '../dates/dates.js';
import { ceilTo, roundTo } from '../numbers.js';

const MIN_TARGET_BMI = 18.5;
/** Days that one kg takes at the fastest recommended pace, 0.5 kg a week. */
const MIN_DAYS_PER_KG = 14;
const DEFAULT_GOAL_PERIOD_DAYS = 90;

/** Returns the lowest accepted target weight in kg for `heightCm`, rounded up to 0.1 kg. */
export const calculateMinimumWeight = (heightCm) =>
  ceilTo(MIN_TARGET_BMI * (heightCm / 100) ** 2, 1);

/** Returns the date on which a pace of 0.5 kg a week from `today` reaches `targetWeightKg`. */
const calculateEarliestTargetDate = ({ weightKg, targetWeightKg, today }) =>
  addDays(today, ceilTo(MIN_DAYS_PER_KG * Math.max(0, roundTo(weightKg - targetWeightKg, 2))));

/** Returns a realistic date if `goal.targetDate` needs more than 0.5 kg a week, otherwise null. */
export function suggestTargetDate(goal) {
  const earliestDate = calculateEarliestTargetDate(goal);
  return goal.targetDate < earliestDate ? earliestDate : null;
}

/** Returns the target date until the user picks one: 90 days on, or later if the pace needs it. */
export function calculateDefaultTargetDate({ weightKg, targetWeightKg, today }) {
  const targetDate = addDays(today, DEFAULT_GOAL_PERIOD_DAYS);
  if (!weightKg || !targetWeightKg) return targetDate;
  return suggestTargetDate({ weightKg, targetWeightKg, today, targetDate }) ?? targetDate;
}

/** Returns the loss in kg a week that reaches the target on `targetDate`, a date after `today`. */
export const calculateWeeklyPace = ({ weightKg, targetWeightKg, targetDate, today }) =>
  ((weightKg - targetWeightKg) * DAYS_PER_WEEK) / countDaysBetween(today, targetDate);

/** Returns whether `weightKg` has reached a target for which "keep" has not been offered yet. */
export const isKeepOfferDue = ({ goal, targetWeightKg, keepOfferedForKg }, weightKg) =>
  goal === 'lose' && weightKg <= targetWeightKg && keepOfferedForKg !== targetWeightKg;

/** Returns `profile` after the user has answered the offer to switch to "keep". */
export const answerKeepOffer = (profile, isAccepted) => ({
  ...profile,
  keepOfferedForKg: profile.targetWeightKg,
  ...(isAccepted && { goal: 'keep', targetWeightKg: null, targetDate: null }),
});
