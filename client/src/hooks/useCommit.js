import { useCallback } from 'react';
import { loadMeal, loadMutationContext } from '../store/mealQueries.js';
import { useErrorToast } from './useErrorToast.js';
import { useOverlay, useServices } from './useRuntime.js';
import { useDiary } from './useSession.js';

/**
 * Returns `commit(mutations, undoMessage?)`, which stores one user action and resolves to whether
 * it was saved. A failure is shown as a toast. With `undoMessage`, a toast offers Undo, unless the
 * action changed nothing.
 * `mutations` is an array, or an async function of the mutation context
 * (`{nowMs, mealTimes, createUuid, loadMeal}`) that returns one.
 */
export function useCommit() {
  const { replica } = useDiary();
  const services = useServices();
  const { showToast } = useOverlay();
  const showError = useErrorToast();

  return useCallback(
    async (mutations, undoMessage) => {
      const handleError = (error) => showError(error, 'errors.saveFailed');
      const buildMutations = async () =>
        mutations({
          ...(await loadMutationContext(replica, services)),
          loadMeal: (target) => loadMeal(replica, target),
        });
      try {
        const builtMutations = Array.isArray(mutations) ? mutations : await buildMutations();
        const receipt = await replica.commit(builtMutations);
        if (undoMessage && builtMutations.length > 0) {
          showToast(undoMessage, { onUndo: () => replica.revert(receipt).catch(handleError) });
        }
        return true;
      } catch (error) {
        handleError(error);
        return false;
      }
    },
    [replica, services, showToast, showError],
  );
}
