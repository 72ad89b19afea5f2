import { useNavigation } from '@react-navigation/native';
import { describeItems } from '@tsugimeshi/catalog';
import { sumKcal } from '@tsugimeshi/core';
import { useMealActions } from '../../hooks/useMealActions.js';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Grid } from '../common/Grid.js';
import { HomeDishCard } from './HomeDishCard.js';

/** The planned dishes of `meal` as one card, with "Ate" and "Change". */
export function PlanCard({ meal, onReplacePlan }) {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const { eatPlan } = useMealActions();
  const today = useToday();
  const { date, slot, plan } = meal;
  const { items } = plan;

  return (
    <HomeDishCard
      dish={{ name: describeItems(items, language), kcal: sumKcal(items), items }}
      badge={t(plan.origin === 'treat' ? 'navigation.treatDay' : 'meal.status.planned')}
      onPress={() => navigation.navigate('MealDetail', { date, slot })}
    >
      <Grid columnCount={date <= today ? 2 : 1}>
        <Button variant="secondary" label={t('home.change')} onPress={onReplacePlan} />
        {date <= today && (
          <Button icon="checkmark" label={t('meal.ate')} onPress={() => eatPlan(meal)} />
        )}
      </Grid>
    </HomeDishCard>
  );
}
