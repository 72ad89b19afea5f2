import { calculateDailyGuide } from '@tsugimeshi/core';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useToday } from '../../hooks/useRuntime.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { ListRow } from '../common/ListRow.js';

const TIPS = [
  { name: 'choose', icon: 'albums', accent: 'orange' },
  { name: 'log', icon: 'checkmark-circle', accent: 'primary' },
  { name: 'adapt', icon: 'refresh', accent: 'blue' },
];

/** The closing step: the first daily guide, and how a day with the app goes. */
export function GuideSummary({ form }) {
  const styles = useStyles();
  const { t, formatNumber } = useTranslation();
  const guideKcal = calculateDailyGuide({ profile: form.parsed.fields, date: useToday() });
  return (
    <>
      <View accessible style={styles.guide}>
        <AppText variant="bodyStrong" color="primary">
          {t('guide.today')}
        </AppText>
        <AppText variant="hero" color="primary">
          {formatNumber(guideKcal)}
        </AppText>
        <AppText variant="bodyStrong" color="primary">
          {t('common.unit.kcal')}
        </AppText>
      </View>
      <View style={styles.tips}>
        {TIPS.map(({ name, icon, accent }) => (
          <ListRow
            key={name}
            icon={icon}
            accent={accent}
            title={t(`onboarding.tip.${name}`)}
            subtitle={t(`onboarding.tipDetail.${name}`, { ate: t('meal.ate') })}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  guide: {
    alignItems: 'center',
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.primaryTint,
  },
  tips: { gap: SPACING.xs },
}));
