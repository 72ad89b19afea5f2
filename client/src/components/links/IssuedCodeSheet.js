import { useEffect, useEffectEvent } from 'react';
import { useLinks } from '../../hooks/useLinks.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { PendingCode } from './PendingCode.js';

/** Shows a new `pendingCode` to pass on. It closes when the code is cancelled or redeemed. */
export function IssuedCodeSheet({ pendingCode, description, onClose }) {
  const { t, formatUserName } = useTranslation();
  const { showToast } = useOverlay();
  const link = useLinks().data?.links.find(({ id }) => id === pendingCode.id);
  const isRedeemed = Boolean(link);

  const handleRedeem = useEffectEvent(() => {
    onClose();
    showToast(t('links.redeem.done', { name: formatUserName(link) }));
  });
  useEffect(() => {
    if (isRedeemed) handleRedeem();
  }, [isRedeemed]);

  return (
    <SheetLayout title={t('links.code.title')}>
      <AppText color="textSecondary">{description}</AppText>
      <PendingCode pendingCode={pendingCode} onCancel={onClose} />
    </SheetLayout>
  );
}
