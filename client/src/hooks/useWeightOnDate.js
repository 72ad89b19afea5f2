import { getWeightOnDate } from '@tsugimeshi/core';
import { useProfile, useRecords } from './useRecords.js';

/** Returns the weight in kg that applies on `date`. */
export function useWeightOnDate(date) {
  const profile = useProfile();
  const { records: weightLogs } = useRecords('weightLog', { to: date, monthCount: 1 });
  return getWeightOnDate({ profile, weightLogs, date });
}
