import { getGraphQueryStart } from '@tsugimeshi/core';
import { useState } from 'react';
import { useProfile, useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useRuntime.js';
import { WeightGraphCard } from './WeightGraphCard.js';

/** The graph of the dieter's own weigh-ins. It loads only the months of the chosen period. */
export function DiaryWeightGraphCard() {
  const today = useToday();
  const { goal, startWeightKg, targetWeightKg, units, hideWeight } = useProfile();
  const [period, setPeriod] = useState('month');
  const from = getGraphQueryStart(period, today);
  const { records, isLoading } = useRecords('weightLog', { from, to: today });
  return (
    <WeightGraphCard
      weightLogs={records}
      isLoading={isLoading}
      today={today}
      period={period}
      startWeightKg={startWeightKg}
      targetWeightKg={goal === 'lose' ? targetWeightKg : null}
      units={units}
      hideWeight={hideWeight}
      onPeriodChange={setPeriod}
    />
  );
}
