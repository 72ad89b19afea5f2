import { extendTreatDay, listTreatTargets } from '@tsugimeshi/core';
import { useEffect } from 'react';
import { useCommit } from '../../hooks/useCommit.js';
import { useProfile, useRecords } from '../../hooks/useRecords.js';
import { useDevice, useToday } from '../../hooks/useRuntime.js';
import { useDiary } from '../../hooks/useSession.js';
import { loadTreatDayState } from '../../store/planningQueries.js';

/** Keeps the treat day planned eight weeks ahead: when an occurrence passes, and after a sync. */
export function TreatDayScheduler() {
  const { replica } = useDiary();
  const commit = useCommit();
  const today = useToday();
  const [treatDay] = useRecords('treatDay').records;
  const { mealTimes } = useProfile();
  const nextDate = useDevice(
    (now) => treatDay && listTreatTargets(treatDay, now, mealTimes)[0].date,
  );
  const occurrenceIds = useRecords('planEntry', { from: today })
    .records.filter(({ origin }) => origin === 'treat')
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (!treatDay && !occurrenceIds) return;
    commit(async (context) => extendTreatDay(await loadTreatDayState(replica, today), context));
  }, [treatDay, nextDate, occurrenceIds, today, replica, commit]);

  return null;
}
