import { useEffect, useState } from 'react';
import { useIsOnline } from './useRuntime.js';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 300_000;
const INITIAL_STATE = { retryCount: 0, isRetryDue: false, hasFailed: false };

/**
 * Schedules further attempts to load the image `imageKey`, with exponential backoff and only while
 * online: another phone's record usually arrives before its photo does.
 * Returns `{retryCount, hasFailed, onError, onLoad}`; the image remounts when `retryCount` changes.
 */
export function useImageRetry(imageKey) {
  const isOnline = useIsOnline();
  const [state, setState] = useState(null);
  // A recycled list cell resets this state for its new image.
  const { retryCount, isRetryDue, hasFailed } =
    state?.imageKey === imageKey ? state : INITIAL_STATE;

  useEffect(() => {
    if (!isRetryDue || !isOnline) return undefined;
    const timer = setTimeout(
      () => setState({ imageKey, retryCount: retryCount + 1, hasFailed: true }),
      Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** retryCount),
    );
    return () => clearTimeout(timer);
  }, [imageKey, retryCount, isRetryDue, isOnline]);

  return {
    retryCount,
    hasFailed,
    onError: () => setState({ imageKey, retryCount, isRetryDue: true, hasFailed: true }),
    onLoad: () => hasFailed && setState({ imageKey, retryCount, hasFailed: false }),
  };
}
