import { getMealContent } from '@tsugimeshi/core';
import { useState } from 'react';
import { useClientWeek } from '../../hooks/useClientRecords.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { WeekBoard } from '../ahead/WeekBoard.js';
import { EmptyState } from '../common/EmptyState.js';
import { QueryStatus } from '../common/QueryStatus.js';
import { WeekStepper } from '../common/WeekStepper.js';
import { ClientMealSheet } from './ClientMealSheet.js';
import { ClientSection } from './ClientSection.js';

/** A client's board, a week at a time. As for the dieter, a past date shows only what was eaten. */
export function ClientPlans({ clientId, today }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const [selectedDate, setSelectedDate] = useState(null);
  const startDate = selectedDate ?? today;
  const query = useClientWeek(clientId, startDate);
  const days = query.data;
  const isEmpty = days
    ?.flatMap(Object.values)
    .every((meal) => getMealContent(meal, today).kind === 'empty');

  function handleViewMeal(meal) {
    const isPlan = getMealContent(meal, today).kind === 'planned';
    openSheet(ClientMealSheet, { clientId, meal, today, isPlan });
  }

  return (
    <ClientSection>
      <WeekStepper startDate={startDate} today={today} onChange={setSelectedDate} />
      <QueryStatus query={query} />
      {isEmpty && (
        <EmptyState
          icon="calendar"
          title={t('pro.emptyWeek')}
          message={t('pro.emptySectionHint')}
        />
      )}
      {days && !isEmpty && (
        <WeekBoard days={days} today={today} isReadOnly onPressMeal={handleViewMeal} />
      )}
    </ClientSection>
  );
}
