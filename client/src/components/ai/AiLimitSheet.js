import { useEffect } from 'react';
import { useAccountRefresh } from '../../hooks/useAccountRefresh.js';
import { useAiAvailability } from '../../hooks/useAiAvailability.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { UpgradeButton } from './UpgradeButton.js';

/**
 * The upgrade or "try tomorrow" message for `limitCode`. `fallback` (`{label, icon, onPress}`) is an
 * action that needs no AI. `onAvailable` is called if the server reports that the limit has lifted.
 */
export function AiLimitSheet({ limitCode, fallback, onAvailable, onClose }) {
  const { t } = useTranslation();
  const { refusalCode } = useAiAvailability();
  useAccountRefresh();

  useEffect(() => {
    if (refusalCode) return;
    onClose();
    onAvailable();
  }, [refusalCode, onClose, onAvailable]);

  function handleFallback() {
    onClose();
    fallback.onPress();
  }

  return (
    <SheetLayout title={t('subscription.aiUses')}>
      <EmptyState
        icon="sparkles"
        accent="blue"
        title={t(`errors.code.${limitCode}`)}
        message={t('subscription.alwaysFree')}
      >
        {limitCode === 'ai_free_limit' && <UpgradeButton />}
        {fallback && <Button variant="tonal" {...fallback} onPress={handleFallback} />}
        <Button variant="plain" label={t('subscription.continueWithoutAi')} onPress={onClose} />
      </EmptyState>
    </SheetLayout>
  );
}
