import {
  canEatPlan,
  clearPlan,
  deleteMealLogs,
  eatPlan,
  logMeal,
  moveMeal,
  movePlan,
  planMeal,
  skipMeal,
  unskipMeal,
  updateMealLog,
} from '@tsugimeshi/core';
import { useMemo } from 'react';
import { useCommit } from './useCommit.js';
import { useTranslation } from './useTranslation.js';

/**
 * Returns the actions on the meal at a `target` (`{date, slot}`). Each one reloads the stored
 * meal, offers Undo in a toast and resolves to whether it was saved.
 */
export function useMealActions() {
  const commit = useCommit();
  const { t } = useTranslation();

  return useMemo(() => {
    const formatToast = (key, { slot }) => t(key, { slot: t(`common.slot.${slot}`) });
    const commitMeal = (target, undoMessage, buildMutations) =>
      commit(
        async (context) => buildMutations(await context.loadMeal(target), context),
        undoMessage,
      );
    const commitMove = (source, target, move) =>
      commitMeal(source, t('meal.toast.moved'), async (meal, context) =>
        move(meal, await context.loadMeal(target), context),
      );

    return {
      /** `fields` is `{items, eventNote}`. */
      planMeal: (target, fields) =>
        commitMeal(target, formatToast('meal.toast.planned', target), (meal, context) =>
          planMeal(meal, fields, context),
        ),
      clearPlan: (target) => commitMeal(target, t('meal.toast.planCleared'), clearPlan),
      eatPlan: (target) =>
        commitMeal(target, formatToast('meal.toast.logged', target), (meal, context) =>
          canEatPlan(meal) ? eatPlan(meal, context) : [],
        ),
      /** `fields` is `{method, items, photoKeys}`. */
      logMeal: (target, fields) =>
        commitMeal(target, formatToast('meal.toast.logged', target), (meal, context) =>
          logMeal(meal, fields, context),
        ),
      updateMealLog: (log, fields) =>
        commitMeal(log, t('meal.toast.updated'), (meal) => updateMealLog(meal, log, fields)),
      deleteMealLogs: (target) => commitMeal(target, t('meal.toast.deleted'), deleteMealLogs),
      skipMeal: (target) => commitMeal(target, formatToast('meal.toast.skipped', target), skipMeal),
      unskipMeal: (target) => commitMeal(target, undefined, unskipMeal),
      moveMeal: (source, target) => commitMove(source, target, moveMeal),
      movePlan: (source, target) => commitMove(source, target, movePlan),
    };
  }, [commit, t]);
}
