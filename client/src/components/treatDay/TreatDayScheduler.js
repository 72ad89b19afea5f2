import { extendTreatDay } from '@tsugimeshi/core';
import { useEffect } from 'react';
import { useCommit } from '../../hooks/useCommit.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useRuntime.js';
import { useDiary } from '../../hooks/useSession.js';
import { loadTreatDayState } from '../../store/planningQueries.js';

/** Keeps the treat day planned eight weeks ahead: each day, and when sync changes its records. */
export function TreatDayScheduler() {
  const { replica } = useDiary();
  const commit = useCommit();
  const today = useToday();
  const [treatDay] = useRecords('treatDay').records;
  const occurrenceIds = useRecords('planEntry', { from: today })
    .records.filter(({ origin }) => origin === 'treat')
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (!treatDay && !occurrenceIds) return;
    commit(async (context) => extendTreatDay(await loadTreatDayState(replica, today), context));
  }, [treatDay, occurrenceIds, today, replica, commit]);

  return null;
}
