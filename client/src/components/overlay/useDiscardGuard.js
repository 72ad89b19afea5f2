import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ConfirmSheet } from './ConfirmSheet.js';

/** Returns `confirmDiscard(onConfirm)`, which asks whether to discard unsaved input. */
export function useConfirmDiscard() {
  const { openSheet } = useOverlay();
  const { t } = useTranslation();
  return useCallback(
    (onConfirm) =>
      openSheet(ConfirmSheet, {
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        onConfirm,
      }),
    [openSheet, t],
  );
}

/** While `isDirty`, dismissing the enclosing sheet asks first. Its `onClose` prop never asks. */
export function useSheetDiscardGuard(isDirty) {
  const { id } = useSheet();
  const { setSheetDirty } = useOverlay();
  useEffect(() => {
    if (!isDirty) return undefined;
    setSheetDirty(id, true);
    return () => setSheetDirty(id, false);
  }, [id, isDirty, setSheetDirty]);
}

/** While `isDirty`, leaving the screen asks first. Returns a function that goes back without asking. */
export function useScreenDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else confirmDiscard(() => navigation.dispatch(data.action));
  });

  return function leaveScreen() {
    isLeavingRef.current = true;
    navigation.goBack();
  };
}
