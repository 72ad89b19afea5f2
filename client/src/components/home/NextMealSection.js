import { canEatPlan, hasLoggedMainMeal } from '@tsugimeshi/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { DoubleTapGuard } from '../common/DoubleTapGuard.js';
import { Notice } from '../common/Notice.js';
import { EmptyMealCard } from '../meal/EmptyMealCard.js';
import { EatenCard } from './EatenCard.js';
import { EventCard } from './EventCard.js';
import { LoggedMealRow } from './LoggedMealRow.js';
import { PlanCard } from './PlanCard.js';
import { SuggestedCards } from './SuggestedCards.js';

/** The plan of `meal`, the cards to choose one from, or the outcome once it is eaten or skipped. */
export function NextMealSection({ meal }) {
  const { t } = useTranslation();
  // Choosing a card saves a new plan record, which ends the replacement.
  const [replacedPlan, setReplacedPlan] = useState(null);
  const isReplacing = meal.status === 'planned' && replacedPlan === meal.plan;
  const isPlanShown = meal.status === 'planned' && !isReplacing;
  const mealKey = `${meal.date}:${meal.slot}`;
  const isMealLogged = hasLoggedMainMeal(meal);

  function renderContent() {
    if (isMealLogged) return <EatenCard meal={meal} />;
    if (meal.status === 'skipped') return <EmptyMealCard meal={meal} />;
    if (!isPlanShown) return <SuggestedCards key={mealKey} meal={meal} />;
    const PlanComponent = canEatPlan(meal) ? PlanCard : EventCard;
    return <PlanComponent meal={meal} onReplacePlan={() => setReplacedPlan(meal.plan)} />;
  }

  return (
    <View style={styles.section}>
      {meal.logs.length > 0 && !isMealLogged && <LoggedMealRow meal={meal} />}
      {canEatPlan(meal) && Boolean(meal.plan.eventNote) && (
        <Notice icon="people" message={meal.plan.eventNote} />
      )}
      {renderContent()}
      {isReplacing && (
        <Button
          variant="plain"
          isCompact
          label={t('home.keepPlan')}
          onPress={() => setReplacedPlan(null)}
        />
      )}
      <DoubleTapGuard contentKey={`${mealKey}:${meal.status}:${isReplacing}`} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
