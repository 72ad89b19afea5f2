import { useErrorToast } from '../../hooks/useErrorToast.js';
import { useOverlay, useRuntime } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { ConfirmSheet } from '../overlay/ConfirmSheet.js';

/** Makes a professional without clients a dieter, for a user who chose the wrong role. */
export function RoleSwitchButton() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { openSheet } = useOverlay();
  const showError = useErrorToast();

  const handlePress = () =>
    openSheet(ConfirmSheet, {
      title: t('pro.switchRole.title'),
      message: t('pro.switchRole.message'),
      confirmLabel: t('pro.switchRole.confirm'),
      onConfirm: () => session.updateAccount({ role: 'dieter' }).catch(showError),
    });

  return (
    <Button variant="plain" isCompact label={t('pro.switchRole.action')} onPress={handlePress} />
  );
}
