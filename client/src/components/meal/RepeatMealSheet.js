import { describeItems } from '@tsugimeshi/catalog';
import { addDays, hasLoggedMainMeal } from '@tsugimeshi/core';
import { useState } from 'react';
import { useDayMeals } from '../../hooks/useDayMeals.js';
import { useMealActions } from '../../hooks/useMealActions.js';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Grid } from '../common/Grid.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { MealTargetSelector } from './MealTargetSelector.js';
import { PlanTargetNotice } from './PlanTargetNotice.js';

/**
 * Repeats the `items` eaten at `source` (`{date, slot}`): as a log on a past date, as a plan on a
 * future one, and as either today.
 */
export function RepeatMealSheet({ source, items, onClose }) {
  const { t, language } = useTranslation();
  const { planMeal, logMeal } = useMealActions();
  const today = useToday();
  const [target, setTarget] = useState({
    date: source.date === today ? addDays(today, 1) : today,
    slot: source.slot,
  });
  const targetMeal = useDayMeals(target.date).dayMeals[target.slot];
  const isToday = target.date === today;

  async function closeIfSaved(saveResult) {
    if (await saveResult) onClose();
  }

  const footer = (
    <Grid columnCount={isToday ? 2 : 1}>
      {target.date >= today && (
        <Button
          variant={isToday ? 'secondary' : 'primary'}
          label={t('myMenu.repeat.plan')}
          isDisabled={hasLoggedMainMeal(targetMeal)}
          onPress={() => closeIfSaved(planMeal(target, { items }))}
        />
      )}
      {target.date <= today && (
        <Button
          icon="checkmark"
          label={t('meal.ate')}
          onPress={() => closeIfSaved(logMeal(target, { method: 'same', items }))}
        />
      )}
    </Grid>
  );

  return (
    <SheetLayout
      title={t('myMenu.repeat.title')}
      subtitle={describeItems(items, language)}
      footer={footer}
    >
      <MealTargetSelector target={target} onChange={setTarget} />
      <PlanTargetNotice meal={targetMeal} />
    </SheetLayout>
  );
}
