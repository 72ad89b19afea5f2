import { useCallback, useEffect, useState } from 'react';
import { useErrorToast } from './useErrorToast.js';
import { useDevice, useRuntime } from './useRuntime.js';
import { useTranslation } from './useTranslation.js';

/**
 * Asks for device authentication on mount and on `unlock()`, and locks again when the app goes to
 * the background. Returns `{isUnlocked, isNotEnrolled, unlock}`.
 */
export function useDeviceLock(promptMessage) {
  const { services, device } = useRuntime();
  const { t } = useTranslation();
  const showError = useErrorToast();
  const [result, setResult] = useState(null);
  // iOS is `inactive` in the app switcher, and during its own prompts: that hides without locking.
  const isActive = useDevice((state) => state.appState === 'active');

  const unlock = useCallback(
    () =>
      services.deviceLock
        .authenticate({ promptMessage, cancelLabel: t('common.cancel') })
        .then(setResult, showError),
    [services, promptMessage, t, showError],
  );

  useEffect(() => {
    unlock();
    return device.store.subscribe(({ appState }, previousState) => {
      if (appState === 'background' && previousState.appState !== 'background') setResult(null);
    });
  }, [device, unlock]);

  useEffect(() => {
    const setHidden = (isHidden) =>
      services.deviceLock.setHiddenInAppSwitcher(isHidden).catch(showError);
    setHidden(true);
    return () => {
      setHidden(false);
    };
  }, [services, showError]);

  return {
    isUnlocked: result === 'authenticated' && isActive,
    isNotEnrolled: result === 'notEnrolled',
    unlock,
  };
}
