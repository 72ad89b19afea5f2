import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { SignOutSheet } from './SignOutSheet.js';

export function SignOutButton() {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  return (
    <Button
      variant="secondary"
      icon="log-out-outline"
      label={t('auth.signOut')}
      onPress={() => openSheet(SignOutSheet)}
    />
  );
}
