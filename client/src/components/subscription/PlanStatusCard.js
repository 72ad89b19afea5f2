import { useAiAvailability } from '../../hooks/useAiAvailability.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { ListRow } from '../common/ListRow.js';

/** The user's plan, its `expiryDate` if it has or had one, and the available AI uses. */
export function PlanStatusCard({ isPremium, expiryDate }) {
  const { t, formatDate } = useTranslation();
  const { availableCount, period } = useAiAvailability();
  const expiryKey = isPremium ? 'subscription.activeUntil' : 'subscription.endedOn';
  const lines = [
    expiryDate && t(expiryKey, { date: formatDate(expiryDate, 'full') }),
    period &&
      t(`subscription.${availableCount > 0 ? 'available' : 'exhausted'}.${period}`, {
        count: availableCount,
      }),
  ];
  return (
    <Card
      role="group"
      aria-label={t('subscription.currentPlan')}
      title={t('subscription.currentPlan')}
    >
      <ListRow
        icon={isPremium ? 'sparkles' : 'leaf'}
        accent={isPremium ? 'blue' : 'primary'}
        title={t(isPremium ? 'subscription.premium' : 'subscription.free')}
        subtitle={lines.filter(Boolean).join('\n')}
      />
    </Card>
  );
}
