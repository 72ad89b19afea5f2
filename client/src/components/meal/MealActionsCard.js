import { useMealActions } from '../../hooks/useMealActions.js';
import { useOverlay, useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { ListRow } from '../common/ListRow.js';
import { MealTargetSheet } from './MealTargetSheet.js';
import { useRepeatActions } from './useRepeatActions.js';

/** The actions on a whole `meal`. `onMoved` receives its new `{date, slot}`. */
export function MealActionsCard({ meal, onMoved }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { moveMeal, skipMeal, clearPlan, deleteMealLogs } = useMealActions();
  const repeatActions = useRepeatActions(meal);
  const today = useToday();
  const hasLogs = meal.logs.length > 0;
  const isPlanned = meal.status === 'planned';

  async function handleMove(target) {
    const isSaved = await moveMeal(meal, target);
    if (isSaved) onMoved(target);
    return isSaved;
  }

  const actions = [
    ...repeatActions,
    (hasLogs || isPlanned) && {
      title: t('meal.move'),
      icon: 'swap-horizontal',
      accent: 'blue',
      onPress: () =>
        openSheet(MealTargetSheet, {
          title: t('meal.move'),
          confirmLabel: t('meal.moveHere'),
          initialTarget: { date: meal.date, slot: meal.slot },
          maxDate: hasLogs ? today : undefined,
          isForPlan: !hasLogs,
          onConfirm: handleMove,
        }),
    },
    !hasLogs &&
      meal.status !== 'skipped' &&
      meal.slot !== 'snack' && {
        title: t('meal.skip'),
        icon: 'play-skip-forward',
        accent: 'purple',
        onPress: () => skipMeal(meal),
      },
    isPlanned && {
      title: t('meal.clearPlan'),
      icon: 'close-circle',
      accent: 'orange',
      onPress: () => clearPlan(meal),
    },
    hasLogs && {
      title: t('meal.delete'),
      icon: 'trash',
      accent: 'orange',
      onPress: () => deleteMealLogs(meal),
    },
  ].filter(Boolean);

  if (actions.length === 0) return null;
  return (
    <Card>
      {actions.map((action) => (
        <ListRow key={action.icon} trailing={false} {...action} />
      ))}
    </Card>
  );
}
