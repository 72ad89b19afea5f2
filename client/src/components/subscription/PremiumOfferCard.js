import { PREMIUM_DAILY_AI_USE_LIMIT } from '@tsugimeshi/core';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { Grid } from '../common/Grid.js';
import { IconBadge } from '../common/IconBadge.js';

const AI_FEATURES = [
  { titleKey: 'aiResult.write.title', icon: 'create', accent: 'primary' },
  { titleKey: 'photos.photo', icon: 'camera', accent: 'blue' },
  { titleKey: 'aiResult.menu.title', icon: 'receipt', accent: 'orange' },
  { titleKey: 'navigation.fridge', icon: 'snow', accent: 'blue' },
  { titleKey: 'aiPlan.title', icon: 'calendar', accent: 'purple' },
  { titleKey: 'review.title', icon: 'bulb', accent: 'primary' },
];

/** What premium includes. `children` is the purchase button, if there is one. */
export function PremiumOfferCard({ children }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" aria-level={2} variant="title" align="center">
          {t('subscription.premium')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('subscription.offer', { limit: PREMIUM_DAILY_AI_USE_LIMIT })}
        </AppText>
      </View>
      <Grid columnCount={3}>
        {AI_FEATURES.map(({ titleKey, ...badgeProps }) => (
          <View key={titleKey} style={styles.feature}>
            <IconBadge {...badgeProps} size={48} isRound />
            <AppText variant="captionStrong" align="center">
              {t(titleKey)}
            </AppText>
          </View>
        ))}
      </Grid>
      {children}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('subscription.alwaysFree')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.ms },
  feature: { alignItems: 'center', gap: SPACING.xs },
});
