import { copyToPlans, planEvent } from '@tsugimeshi/core';
import { useCommit } from './useCommit.js';
import { useTranslation } from './useTranslation.js';

/** Returns the slot editor's own actions. Each offers Undo and resolves to whether it was saved. */
export function usePlanActions() {
  const commit = useCommit();
  const { t } = useTranslation();

  return {
    /** An empty `eventNote` removes the note of `target` (`{date, slot}`). */
    planEvent: (target, eventNote) =>
      commit(
        async (context) => planEvent(await context.loadMeal(target), eventNote, context),
        t(eventNote ? 'ahead.toast.eventSaved' : 'ahead.toast.eventRemoved'),
      ),
    /** `content` is `{items, eventNote}`. */
    copyToPlans: (content, targets) =>
      commit(
        async (context) =>
          copyToPlans(content, await Promise.all(targets.map(context.loadMeal)), context),
        t('ahead.toast.copied', { count: targets.length }),
      ),
  };
}
