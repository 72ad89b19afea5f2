import { useCallback } from 'react';
import { useOverlay } from './useRuntime.js';
import { useTranslation } from './useTranslation.js';

/** Returns a function that shows an error's translated message as a toast. */
export function useErrorToast() {
  const { showToast } = useOverlay();
  const { describeError } = useTranslation();
  return useCallback(
    (error, fallbackKey) => showToast(describeError(error, fallbackKey), { isError: true }),
    [showToast, describeError],
  );
}
