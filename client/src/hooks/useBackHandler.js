import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useRuntime.js';

/**
 * While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. Of several
 * handlers, the one enabled last is called.
 */
export function useBackHandler(isEnabled, onBack) {
  const { subscribeToBackButton } = useServices();
  const handleBack = useEffectEvent(() => onBack());
  useEffect(
    () => (isEnabled ? subscribeToBackButton(() => handleBack()) : undefined),
    [isEnabled, subscribeToBackButton],
  );
}
