import { useNavigation } from '@react-navigation/native';
import { describeItems } from '@tsugimeshi/catalog';
import { canEatPlan, isSlotPast } from '@tsugimeshi/core';
import { View } from 'react-native';
import { getGraphicColor, RADIUS, SLOT_APPEARANCES, SPACING } from '../../constants/theme.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useMealActions } from '../../hooks/useMealActions.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useDevice } from '../../hooks/useRuntime.js';
import { createStylesHook, useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Row.js';
import { Touchable } from '../common/Touchable.js';

/**
 * One main `meal` of today: empty, planned, eaten or skipped, never a share of the guide.
 * A plan whose slot has closed keeps "Ate" here, unless its card `isDisplayed` above.
 */
export function TodayBar({ meal, isDisplayed }) {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { eatPlan } = useMealActions();
  const { mealTimes } = useProfile();
  const isPast = useDevice((now) => isSlotPast(meal, now, mealTimes));
  const isLargeText = useIsLargeText();
  const { date, slot, status, plan } = meal;
  const { icon, accent } = SLOT_APPEARANCES[slot];
  const slotLabel = t(`common.slot.${slot}`);
  const statusLabel = t(`meal.status.${status}`);
  const summary =
    status === 'planned'
      ? describeItems(plan.items ?? [], language) || plan.eventNote
      : describeItems(meal.loggedItems, language);
  const accentColor = getGraphicColor(colors, accent);
  const indicatorStyles = {
    planned: { borderColor: accentColor, backgroundColor: colors[`${accent}Tint`] },
    eaten: { borderColor: accentColor, backgroundColor: accentColor },
  };

  return (
    <View style={[styles.column, isLargeText && styles.fullWidth]}>
      <Touchable
        aria-label={[slotLabel, statusLabel, summary].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('MealDetail', { date, slot })}
        style={[styles.bar, status === 'eaten' && { backgroundColor: colors[`${accent}Tint`] }]}
      >
        <Row gap="xs" isWrapping>
          <Icon name={status === 'eaten' ? 'checkmark-circle' : icon} size={15} color={accent} />
          <AppText variant="tiny">{slotLabel}</AppText>
        </Row>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {summary || statusLabel}
        </AppText>
        <View style={[styles.indicator, indicatorStyles[status]]} />
      </Touchable>
      {canEatPlan(meal) && isPast && !isDisplayed && (
        <Button
          variant="tonal"
          isCompact
          label={t('meal.ate')}
          aria-label={`${t('meal.ate')}, ${slotLabel}`}
          onPress={() => eatPlan(meal)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  column: { flex: 1, gap: SPACING.xs },
  fullWidth: { minWidth: '100%' },
  bar: { gap: 2, padding: 7, borderRadius: RADIUS.sm, backgroundColor: colors.tile },
  indicator: {
    height: 6,
    marginTop: 2,
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
}));
