import { addDays, hasAllMainMeals, isLastNightOffered, putRecord } from '@tsugimeshi/core';
import { useEffect, useState } from 'react';
import { useCommit } from './useCommit.js';
import { useMealsOfDays } from './useDayMeals.js';
import { useRecords } from './useRecords.js';
import { useDevice, useToday } from './useRuntime.js';

/**
 * Returns `{isVisible, dismissCelebration}` for the three-meal celebration. A synced `celebration` record
 * marks a date as celebrated, so it fires once across restarts and devices. A dinner logged as
 * "Last night" completes the previous date.
 */
export function useCelebration() {
  const commit = useCommit();
  const today = useToday();
  const dayCount = useDevice((state) => (isLastNightOffered(state.time) ? 2 : 1));
  const from = addDays(today, 1 - dayCount);
  const { days } = useMealsOfDays(from, dayCount);
  const { records: celebrations, isLoading } = useRecords('celebration', { from, to: today });
  const [celebratedDate, setCelebratedDate] = useState(null);

  const completeDates = days.filter(hasAllMainMeals).map((dayMeals) => dayMeals.dinner.date);
  const dueDate = completeDates.find(
    (date) => !isLoading && !celebrations.some((record) => record.id === date),
  );

  useEffect(() => {
    if (!dueDate) return;
    commit([putRecord('celebration', { id: dueDate, date: dueDate })]).then((isSaved) => {
      if (isSaved) setCelebratedDate(dueDate);
    });
  }, [dueDate, commit]);

  return {
    isVisible: completeDates.includes(celebratedDate),
    dismissCelebration: () => setCelebratedDate(null),
  };
}
