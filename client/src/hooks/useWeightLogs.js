import { sortWeightLogs } from '@tsugimeshi/core';
import { useMemo } from 'react';
import { useRecords } from './useRecords.js';

/** Returns `{weightLogs, isLoading}` for the `monthCount` latest months with any, newest first. */
export function useWeightLogs(monthCount) {
  const { records, isLoading } = useRecords('weightLog', { monthCount });
  const weightLogs = useMemo(() => sortWeightLogs(records).reverse(), [records]);
  return { weightLogs, isLoading };
}
