import { canEatPlan } from '@tsugimeshi/core';
import { AddSheet } from '../components/addSheet/AddSheet.js';
import { Button } from '../components/common/Button.js';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard.js';
import { Notice } from '../components/common/Notice.js';
import { Screen } from '../components/common/Screen.js';
import { EmptyMealCard } from '../components/meal/EmptyMealCard.js';
import { ItemsCard } from '../components/meal/ItemsCard.js';
import { MealActionsCard } from '../components/meal/MealActionsCard.js';
import { MealHero } from '../components/meal/MealHero.js';
import { MealPhotosCard } from '../components/photos/MealPhotosCard.js';
import { useDayMeals } from '../hooks/useDayMeals.js';
import { useMealActions } from '../hooks/useMealActions.js';
import { useMealLabel } from '../hooks/useMealLabel.js';
import { useOverlay, useToday } from '../hooks/useRuntime.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** The plan and logs of one slot. Route params: `date`, `slot`. Each edit is saved at once. */
export function MealDetailScreen({ navigation, route }) {
  const { date, slot } = route.params;
  const { t, formatTime } = useTranslation();
  const { openSheet } = useOverlay();
  const { eatPlan, planMeal, updateMealLog } = useMealActions();
  const { dayMeals, isLoading } = useDayMeals(date);
  const title = useMealLabel({ date, slot });
  const isFuture = date > useToday();
  const meal = dayMeals[slot];
  const isPlanned = meal.status === 'planned';

  if (isLoading) return <Screen title={title} />;

  const footer = (
    <>
      {canEatPlan(meal) ? (
        <Button icon="checkmark" label={t('meal.ate')} onPress={() => eatPlan(meal)} />
      ) : (
        <Button
          variant={meal.logs.length > 0 ? 'secondary' : 'primary'}
          icon="add"
          label={t('addSheet.title')}
          onPress={() => openSheet(AddSheet, { initialTarget: { date, slot } })}
        />
      )}
      <DoubleTapGuard contentKey={meal.status} />
    </>
  );

  return (
    <Screen title={title} footer={!isFuture && footer}>
      <MealHero
        items={canEatPlan(meal) ? meal.plan.items : meal.loggedItems}
        photoKey={meal.photoKeys[0]}
      />
      {isPlanned && (
        <ItemsCard
          title={t('meal.status.planned')}
          slot={slot}
          items={meal.plan.items ?? []}
          onChange={(items) => planMeal(meal, { items })}
        >
          {Boolean(meal.plan.eventNote) && <Notice icon="people" message={meal.plan.eventNote} />}
        </ItemsCard>
      )}
      {meal.logs.map((log) => (
        <ItemsCard
          key={log.id}
          title={[t('meal.status.eaten'), log.localTime && formatTime(log.localTime)]
            .filter(Boolean)
            .join(' · ')}
          slot={slot}
          items={log.items}
          onChange={(items) => updateMealLog(log, { items })}
        />
      ))}
      {!isPlanned && meal.logs.length === 0 && <EmptyMealCard meal={meal} />}
      {!isFuture && <MealPhotosCard meal={meal} />}
      <MealActionsCard meal={meal} onMoved={navigation.setParams} />
    </Screen>
  );
}
