import { buildDiaryDays, MAIN_SLOTS } from '@tsugimeshi/core';
import { useMemo } from 'react';
import { useCurrentTarget } from '../../hooks/useCurrentTarget.js';
import { usePagedRecords } from '../../hooks/usePagedRecords.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { AddSheet } from '../addSheet/AddSheet.js';
import { DiaryDayList } from './DiaryDayList.js';

const DAYS_PER_PAGE = 7;

const listLoggedDates = (mealLogs) => [...new Set(mealLogs.map((log) => log.date))];

const findUnloggedSlot = ({ meals }) =>
  MAIN_SLOTS.find((slot) => !meals.some((meal) => meal.slot === slot)) ?? 'snack';

/** The diary from `date` backwards. Earlier months load as the user scrolls. */
export function DiaryTimeline({ date }) {
  const { openSheet } = useOverlay();
  const currentTarget = useCurrentTarget();
  const paging = { to: date, pageSize: DAYS_PER_PAGE, buildRows: listLoggedDates };
  const { records: mealLogs, from, isLoading, loadMore } = usePagedRecords('mealLog', paging);
  const { records: exerciseLogs } = useRecords('exerciseLog', { from, to: date });
  const { isLoading: isDateLoading } = useRecords('mealLog', { from: date, to: date });
  const days = useMemo(
    () => (isDateLoading ? [] : buildDiaryDays({ mealLogs, exerciseLogs, includedDate: date })),
    [isDateLoading, mealLogs, exerciseLogs, date],
  );

  function handleAdd(day) {
    const slot = day.date === currentTarget.date ? currentTarget.slot : findUnloggedSlot(day);
    openSheet(AddSheet, { initialTarget: { date: day.date, slot } });
  }

  return (
    <DiaryDayList days={days} isLoading={isLoading} onAdd={handleAdd} onEndReached={loadMore} />
  );
}
