import { deleteTreatDay, saveTreatDay } from '@tsugimeshi/core';
import { loadTreatDayState, resolveTreatDay } from '../store/planningQueries.js';
import { useCommit } from './useCommit.js';
import { useRecords } from './useRecords.js';
import { useToday } from './useRuntime.js';
import { useDiary } from './useSession.js';
import { useTranslation } from './useTranslation.js';

/** Returns `{treatDay, saveTreatDay, deleteTreatDay}`. Each action offers Undo. */
export function useTreatDay() {
  const { replica } = useDiary();
  const commit = useCommit();
  const { t } = useTranslation();
  const today = useToday();
  const [record] = useRecords('treatDay').records;
  const { records: storedDishes } = useRecords('dish');

  return {
    treatDay: resolveTreatDay(record, storedDishes),
    saveTreatDay: (fields) =>
      commit(
        async (context) => saveTreatDay(await loadTreatDayState(replica, today), fields, context),
        t('treatDay.toast.saved'),
      ),
    deleteTreatDay: () =>
      commit(
        async (context) => deleteTreatDay(await loadTreatDayState(replica, today), context),
        t('treatDay.toast.deleted'),
      ),
  };
}
