import { buildDayMeals, listDates } from '@tsugimeshi/core';
import { useMemo } from 'react';
import { toDateQuery } from '../store/mealQueries.js';
import { useRecords } from './useRecords.js';

/** Returns `{days, isLoading}`: the result of `buildDayMeals` for `dayCount` dates from `startDate`. */
export function useMealsOfDays(startDate, dayCount) {
  const query = toDateQuery(startDate, dayCount);
  const { records: mealLogs, isLoading: areLogsLoading } = useRecords('mealLog', query);
  const { records: planEntries, isLoading: arePlansLoading } = useRecords('planEntry', query);
  const days = useMemo(
    () =>
      listDates(startDate, dayCount).map((date) => buildDayMeals({ date, mealLogs, planEntries })),
    [startDate, dayCount, mealLogs, planEntries],
  );
  return { days, isLoading: areLogsLoading || arePlansLoading };
}

/** Returns `{dayMeals, isLoading}`: the meal of each slot of `date`. */
export function useDayMeals(date) {
  const { days, isLoading } = useMealsOfDays(date, 1);
  return { dayMeals: days[0], isLoading };
}
