import {
  addItemsToPlan,
  DAYS_PER_WEEK,
  logPhotoItems,
  putRecord,
  writeGeneratedPlan,
} from '@tsugimeshi/core';
import { loadDays } from '../store/mealQueries.js';
import { useCommit } from './useCommit.js';
import { useDiary } from './useSession.js';
import { useTranslation } from './useTranslation.js';

/** Returns the actions that store confirmed AI results. Each resolves to whether it was saved. */
export function useAiActions() {
  const { replica, photoStore } = useDiary();
  const commit = useCommit();
  const { t } = useTranslation();
  const formatToast = (key, { slot }) => t(key, { slot: t(`common.slot.${slot}`) });

  const savePhoto = async ({ uri, photoKey, capturedAt }) => ({
    photoKey: photoKey ?? (await photoStore.savePhoto({ uri, purpose: 'meal' })),
    capturedAt,
  });

  return {
    /** Logs `items` with `photos`, which are unsaved, or saved in the meal at `source`. */
    logPhotoItems: (target, { items, photos, source }) =>
      commit(
        async (context) => {
          const fields = {
            items,
            photos: await Promise.all(photos.map(savePhoto)),
            sourceMeal: source && (await context.loadMeal(source)),
          };
          return logPhotoItems(await context.loadMeal(target), fields, context);
        },
        formatToast('meal.toast.logged', target),
      ),

    addItemsToPlan: (target, items) =>
      commit(
        async (context) => addItemsToPlan(await context.loadMeal(target), items, context),
        formatToast('meal.toast.planned', target),
      ),

    /** Stores `proposals` of the week from `startDate` as one action with one Undo. */
    acceptProposals: (startDate, proposals) =>
      commit(
        async (context) => {
          const days = await loadDays(replica, startDate, DAYS_PER_WEEK);
          return writeGeneratedPlan({ days, proposals, origin: 'ai' }, context);
        },
        t('aiPlan.toast.added', { count: proposals.length }),
      ),

    saveReview: ({ date, language, text, idea }) =>
      commit([putRecord('weeklyReview', { id: date, date, language, text, idea })]),
  };
}
