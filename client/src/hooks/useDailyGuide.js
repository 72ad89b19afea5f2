import { calculateGuideBreakdown, getWeightOnDate, sumKcal } from '@tsugimeshi/core';
import { useProfile, useRecords } from './useRecords.js';

/** Returns the weight in kg that applies on `date`. */
export function useWeightOnDate(date) {
  const profile = useProfile();
  const { records: weightLogs } = useRecords('weightLog', { to: date, monthCount: 1 });
  return getWeightOnDate({ profile, weightLogs, date });
}

/** Returns the result of `calculateGuideBreakdown` for `date`. */
export function useDailyGuide(date) {
  const profile = useProfile();
  const weightKg = useWeightOnDate(date);
  const { records: exerciseLogs } = useRecords('exerciseLog', { from: date, to: date });
  return calculateGuideBreakdown({ profile, weightKg, exerciseKcal: sumKcal(exerciseLogs), date });
}
