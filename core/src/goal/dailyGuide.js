import { countDaysBetween } from '../dates/dates.js';
import { ceilTo, roundTo } from '../numbers.js';

const BMR_SEX_OFFSETS_KCAL = { male: 5, female: -161, other: -78 };
const ACTIVITY_FACTORS = { low: 1.3, mid: 1.5, high: 1.7 };
const KCAL_PER_KG = 7700;
const MAX_DAILY_DEFICIT_KCAL = 500;
const MIN_DEFICIT_PERIOD_DAYS = 7;
const MIN_DAILY_GUIDE_KCAL = 1200;

/** Returns the age in years: the year of `date` minus `birthYear`. */
export const calculateAge = (birthYear, date) => Number(date.slice(0, 4)) - birthYear;

function calculateDeficit({ goal, targetWeightKg, targetDate }, weightKg, date) {
  if (goal !== 'lose') return 0;
  const dayCount = Math.max(MIN_DEFICIT_PERIOD_DAYS, countDaysBetween(date, targetDate));
  const excessKg = Math.max(0, weightKg - targetWeightKg);
  return Math.min(MAX_DAILY_DEFICIT_KCAL, (excessKg * KCAL_PER_KG) / dayCount);
}

/**
 * Returns the terms of the daily guide in whole kcal, such that
 * `guideKcal = expenditureKcal - deficitKcal + floorAdjustmentKcal + exerciseKcal`.
 * Takes the parameters of `calculateDailyGuide`.
 */
export function calculateGuideBreakdown({
  profile,
  weightKg = profile.startWeightKg,
  exerciseKcal = 0,
  date,
}) {
  // Mifflin-St Jeor equation.
  const bmr =
    10 * weightKg +
    6.25 * profile.heightCm -
    5 * calculateAge(profile.birthYear, date) +
    BMR_SEX_OFFSETS_KCAL[profile.sex];
  const tdee = bmr * ACTIVITY_FACTORS[profile.activity];
  const expenditureKcal = roundTo(tdee);
  const reducedKcal = roundTo(tdee - calculateDeficit(profile, weightKg, date));
  const baseKcal = Math.max(reducedKcal, MIN_DAILY_GUIDE_KCAL, ceilTo(bmr));
  return {
    expenditureKcal,
    deficitKcal: expenditureKcal - reducedKcal,
    floorAdjustmentKcal: baseKcal - reducedKcal,
    exerciseKcal: roundTo(exerciseKcal),
    guideKcal: baseKcal + roundTo(exerciseKcal),
  };
}

/**
 * Returns the guide for a diary date in whole kcal.
 * @param {{profile: object, weightKg?: number, exerciseKcal?: number, date: string}} inputs
 *   `weightKg` is the weight that applies on `date`; `exerciseKcal` is that date's total.
 */
export const calculateDailyGuide = (inputs) => calculateGuideBreakdown(inputs).guideKcal;

/** Returns the kg of the latest of `weightLogs` on or before `date`, else the start weight. */
export function getWeightOnDate({ profile, weightLogs, date }) {
  let latestLog;
  for (const log of weightLogs) {
    if (log.date <= date && (!latestLog || log.date > latestLog.date)) latestLog = log;
  }
  return latestLog?.kg ?? profile.startWeightKg;
}

/** Returns the whole kcal used by an exercise: MET × kg × hours. */
export const calculateExerciseKcal = ({ met, weightKg, minutes }) =>
  roundTo((met * weightKg * minutes) / 60);
