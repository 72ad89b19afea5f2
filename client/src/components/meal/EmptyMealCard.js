import { SLOT_APPEARANCES } from '../../constants/theme.js';
import { useMealActions } from '../../hooks/useMealActions.js';
import { useMealLabel } from '../../hooks/useMealLabel.js';
import { useOverlay, useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { EmptyState } from '../common/EmptyState.js';
import { DishPickerSheet } from '../dish/DishPickerSheet.js';

/** Stands in Meal detail and on Home for a `meal` that is empty or skipped. */
export function EmptyMealCard({ meal }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { planMeal, unskipMeal } = useMealActions();
  const today = useToday();
  const mealLabel = useMealLabel(meal);
  const isSkipped = meal.status === 'skipped';

  const handlePlan = () =>
    openSheet(DishPickerSheet, {
      title: t('meal.plan'),
      subtitle: mealLabel,
      confirmLabel: t('home.choose'),
      slot: meal.slot,
      onConfirm: (items) => planMeal(meal, { items }),
    });

  return (
    <Card>
      <EmptyState
        {...SLOT_APPEARANCES[meal.slot]}
        title={t(isSkipped ? 'meal.status.skipped' : 'meal.empty')}
      >
        {meal.date >= today && (
          <Button
            variant="tonal"
            icon="calendar-outline"
            label={t('meal.plan')}
            onPress={handlePlan}
          />
        )}
        {isSkipped && (
          <Button variant="plain" label={t('meal.unskip')} onPress={() => unskipMeal(meal)} />
        )}
      </EmptyState>
    </Card>
  );
}
