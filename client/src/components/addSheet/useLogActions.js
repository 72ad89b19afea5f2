import { useLogAndClose } from '../../hooks/useLogAndClose.js';
import { useMealLabel } from '../../hooks/useMealLabel.js';
import { useIsOnline, useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useAiLimitGuard } from '../ai/useAiLimitGuard.js';
import { DishPickerSheet } from '../dish/DishPickerSheet.js';

// Each hook returns the props of a button, `{icon, label, isDisabled, onPress}`, that logs a meal at
// `target`. `onLog(target, {method, items})` replaces `logAndClose`.

/** Returns the button props of Pick. */
export function usePickAction({ target, onLog }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const logAndClose = useLogAndClose();
  const mealLabel = useMealLabel(target);
  const onPress = () =>
    openSheet(DishPickerSheet, {
      title: t('addSheet.pick'),
      subtitle: mealLabel,
      confirmLabel: t('addSheet.log'),
      slot: target.slot,
      onConfirm: (items) => (onLog ?? logAndClose)(target, { method: 'pick', items }),
    });
  return { icon: 'search', label: t('addSheet.pick'), onPress };
}

/** Returns the button props of an AI `method`: `WRITE_METHOD` or `PRINTED_MENU_METHOD`. */
export function useAiLogAction(method, { target, onLog }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const logAndClose = useLogAndClose();
  const runWithinLimit = useAiLimitGuard();
  const sheetProps = { target, onLog: onLog ?? logAndClose };
  return {
    icon: method.icon,
    label: t(method.labelKey),
    isDisabled: !useIsOnline(),
    onPress: () => runWithinLimit(() => openSheet(method.Sheet, sheetProps)),
  };
}
