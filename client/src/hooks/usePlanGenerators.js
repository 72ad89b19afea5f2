import { getCuisineForLanguage, listDishes } from '@tsugimeshi/catalog';
import {
  addDays,
  canWriteGeneratedPlan,
  countLoggedDays,
  DAYS_PER_WEEK,
  generatePlan,
  MIN_LOGGED_DAY_COUNT,
  REPEAT_WINDOW_DAYS,
  repeatLastWeek,
  toWallClock,
  writeGeneratedPlan,
} from '@tsugimeshi/core';
import { loadDays } from '../store/mealQueries.js';
import { loadDailyGuides } from '../store/planningQueries.js';
import { useCommit } from './useCommit.js';
import { useAvoidFilter, useSlotDishes } from './useDishes.js';
import { useRecords } from './useRecords.js';
import { useOverlay } from './useRuntime.js';
import { useDiary } from './useSession.js';
import { useTranslation } from './useTranslation.js';

/**
 * Returns `{autoFill, fillFromLastWeek, missingDayCount, isLoading}` for the week from `startDate`.
 * Each action is one commit with one Undo. Both need `missingDayCount` more logged days first.
 */
export function usePlanGenerators(startDate) {
  const { replica } = useDiary();
  const commit = useCommit();
  const { showToast, store: overlayStore } = useOverlay();
  const { t, language } = useTranslation();
  const slotDishes = useSlotDishes();
  const isAvoided = useAvoidFilter();
  // Each month that holds a log holds a logged day.
  const { records: mealLogs, isLoading } = useRecords('mealLog', {
    monthCount: MIN_LOGGED_DAY_COUNT,
  });

  async function commitProposals(origin, loadProposals) {
    const undoMessage = t(`ahead.toast.filled.${origin}`);
    let mutations;
    const isSaved = await commit(async (context) => {
      const conditions = {
        origin,
        now: toWallClock(context.nowMs),
        mealTimes: context.mealTimes,
      };
      const days = await loadDays(replica, startDate, DAYS_PER_WEEK);
      const isWritable = (meal) => canWriteGeneratedPlan(meal, conditions);
      const proposals = await loadProposals({ days, isWritable, isAvoided });
      mutations = writeGeneratedPlan({ days, proposals, origin }, context);
      return mutations;
    }, undoMessage);
    // The second tap of a double tap must not replace the Undo of the first.
    const isUndoOffered = overlayStore.getState().toast?.message === undoMessage;
    if (isSaved && mutations.length === 0 && !isUndoOffered) {
      showToast(t(`ahead.toast.unchanged.${origin}`));
    }
  }

  const autoFill = () =>
    commitProposals('auto', async (options) => {
      const [guides, daysBefore, daysAfter] = await Promise.all([
        loadDailyGuides(replica, startDate, DAYS_PER_WEEK),
        loadDays(replica, addDays(startDate, -REPEAT_WINDOW_DAYS), REPEAT_WINDOW_DAYS),
        loadDays(replica, addDays(startDate, DAYS_PER_WEEK), REPEAT_WINDOW_DAYS),
      ]);
      return generatePlan({
        ...options,
        adjacentDays: [...daysBefore, ...daysAfter],
        getGuideKcal: (date) => guides.get(date),
        slotDishes,
        mealLogs,
        standardDishes: listDishes(language),
        cuisine: getCuisineForLanguage(language),
        // Two phones with the same diary generate the same week.
        seed: startDate,
      });
    });

  const fillFromLastWeek = () =>
    commitProposals('lastWeek', async (options) => {
      const previousDays = await loadDays(
        replica,
        addDays(startDate, -DAYS_PER_WEEK),
        DAYS_PER_WEEK,
      );
      return repeatLastWeek({ ...options, previousDays });
    });

  const missingDayCount = Math.max(0, MIN_LOGGED_DAY_COUNT - countLoggedDays(mealLogs));
  return { autoFill, fillFromLastWeek, missingDayCount, isLoading };
}
