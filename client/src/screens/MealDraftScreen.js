import { useState } from 'react';
import { Button } from '../components/common/Button.js';
import { Grid } from '../components/common/Grid.js';
import { Screen } from '../components/common/Screen.js';
import { ItemsCard } from '../components/meal/ItemsCard.js';
import { MealHero } from '../components/meal/MealHero.js';
import { useScreenDiscardGuard } from '../components/overlay/useDiscardGuard.js';
import { useMealActions } from '../hooks/useMealActions.js';
import { useMealLabel } from '../hooks/useMealLabel.js';
import { useToday } from '../hooks/useRuntime.js';
import { useTranslation } from '../hooks/useTranslation.js';

/**
 * Meal detail of a suggested dish, which is saved only by "Choose this" or "Ate".
 * Route params: `date`, `slot`, `items`.
 */
export function MealDraftScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { planMeal, logMeal } = useMealActions();
  const [items, setItems] = useState(params.items);
  const [isSaved, setIsSaved] = useState(false);
  const leaveScreen = useScreenDiscardGuard(items !== params.items);
  const target = { date: params.date, slot: params.slot };
  const canLog = target.date <= useToday();
  // The screen still takes presses while it slides away.
  const isDisabled = isSaved || items.length === 0;

  async function leaveIfSaved(saveResult) {
    if (!(await saveResult)) return;
    setIsSaved(true);
    leaveScreen();
  }

  const footer = (
    <Grid columnCount={canLog ? 2 : 1}>
      <Button
        variant={canLog ? 'secondary' : 'primary'}
        label={t('home.choose')}
        isDisabled={isDisabled}
        onPress={() => leaveIfSaved(planMeal(target, { items }))}
      />
      {canLog && (
        <Button
          icon="checkmark"
          label={t('meal.ate')}
          isDisabled={isDisabled}
          onPress={() => leaveIfSaved(logMeal(target, { method: 'pick', items }))}
        />
      )}
    </Grid>
  );

  return (
    <Screen title={useMealLabel(target)} footer={footer}>
      <MealHero items={items} />
      <ItemsCard title={t('meal.items')} slot={target.slot} items={items} onChange={setItems} />
    </Screen>
  );
}
