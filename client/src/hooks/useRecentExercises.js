import { getExercise } from '@tsugimeshi/catalog';
import { listLatestExerciseLogs } from '@tsugimeshi/core';
import { useMemo } from 'react';
import { useRecords } from './useRecords.js';
import { useTranslation } from './useTranslation.js';

const RECENT_MONTH_COUNT = 2;
const MAX_RECENT_COUNT = 6;

/** Returns the catalog's most recently logged exercises, each with its last `minutes`. */
export function useRecentExercises() {
  const { language } = useTranslation();
  const { records } = useRecords('exerciseLog', { monthCount: RECENT_MONTH_COUNT });
  return useMemo(
    () =>
      listLatestExerciseLogs(records)
        .map(({ type, minutes }) => ({ ...getExercise(type, language), minutes }))
        .filter((exercise) => exercise.id)
        .slice(0, MAX_RECENT_COUNT),
    [records, language],
  );
}
