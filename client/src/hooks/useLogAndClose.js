import { useMealActions } from './useMealActions.js';
import { useOverlay } from './useRuntime.js';

/** Returns `logMeal` (see `useMealActions`) extended to close every sheet once the log is saved. */
export function useLogAndClose() {
  const { logMeal } = useMealActions();
  const { closeAllSheets } = useOverlay();
  return async function logAndClose(target, fields) {
    const isSaved = await logMeal(target, fields);
    if (isSaved) closeAllSheets();
    return isSaved;
  };
}
