import { calculateGuideBreakdown, sumKcal } from '@tsugimeshi/core';
import { useProfile, useRecords } from './useRecords.js';
import { useWeightOnDate } from './useWeightOnDate.js';

/** Returns the result of `calculateGuideBreakdown` for `date`. */
export function useDailyGuide(date) {
  const profile = useProfile();
  const weightKg = useWeightOnDate(date);
  const { records: exerciseLogs } = useRecords('exerciseLog', { from: date, to: date });
  return calculateGuideBreakdown({ profile, weightKg, exerciseKcal: sumKcal(exerciseLogs), date });
}
