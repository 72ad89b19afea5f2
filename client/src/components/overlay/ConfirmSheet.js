import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { SheetLayout } from './SheetLayout.js';

/** Asks before an action that cannot be undone. Actions on the daily path offer Undo instead. */
export function ConfirmSheet(props) {
  const { title, message, confirmLabel, cancelLabel, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    setIsConfirming(true);
    try {
      await onConfirm();
    } finally {
      setIsConfirming(false);
    }
    onClose();
  }

  return (
    <SheetLayout title={title}>
      {children}
      <AppText color="textSecondary">{message}</AppText>
      <Button
        variant="caution"
        label={confirmLabel}
        isLoading={isConfirming}
        onPress={handleConfirm}
      />
      <Button variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </SheetLayout>
  );
}
