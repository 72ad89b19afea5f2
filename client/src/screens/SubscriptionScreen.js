import { useState } from 'react';
import { Button } from '../components/common/Button.js';
import { Notice } from '../components/common/Notice.js';
import { Screen } from '../components/common/Screen.js';
import { PlanStatusCard } from '../components/subscription/PlanStatusCard.js';
import { PremiumCodeSheet } from '../components/subscription/PremiumCodeSheet.js';
import { PremiumOfferCard } from '../components/subscription/PremiumOfferCard.js';
import { useErrorToast } from '../hooks/useErrorToast.js';
import { useIsOnline, useOverlay } from '../hooks/useRuntime.js';
import { useSubscription } from '../hooks/useSubscription.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** The user's plan, with purchase and restore through the `Billing` service. */
export function SubscriptionScreen() {
  const { t } = useTranslation();
  const { openSheet, showToast } = useOverlay();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const { isPremium, expiryDate, hasCheckout, purchase, restore } = useSubscription();
  const [pendingAction, setPendingAction] = useState(null);
  const isCheckoutOffered = hasCheckout && !isPremium;
  const isDisabled = !isOnline || pendingAction !== null;

  const announceEntitlement = ({ premium }) =>
    showToast(t(premium ? 'subscription.toast.active' : 'subscription.toast.none'), {
      isError: !premium,
    });

  const getActionProps = (name, action) => ({
    label: t(`subscription.${name}`),
    isLoading: pendingAction === name,
    isDisabled,
    async onPress() {
      setPendingAction(name);
      await action().then(announceEntitlement, showError);
      setPendingAction(null);
    },
  });

  const handleEnterCode = () =>
    openSheet(PremiumCodeSheet, { onRedeem: (code) => purchase(code).then(announceEntitlement) });

  return (
    <Screen title={t('account.subscription')}>
      {!isOnline && (
        <Notice accent="blue" icon="cloud-offline" message={t('subscription.offline')} />
      )}
      <PlanStatusCard isPremium={isPremium} expiryDate={expiryDate} />
      <PremiumOfferCard>
        {isCheckoutOffered && <Button icon="sparkles" {...getActionProps('purchase', purchase)} />}
        <Button
          variant={isCheckoutOffered || isPremium ? 'tonal' : 'primary'}
          icon="ticket"
          label={t('subscription.code.enter')}
          isDisabled={isDisabled}
          onPress={handleEnterCode}
        />
      </PremiumOfferCard>
      <Button variant="plain" {...getActionProps('restore', restore)} />
    </Screen>
  );
}
