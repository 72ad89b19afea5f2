import { canEatPlan } from '@tsugimeshi/core';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { DoubleTapGuard } from '../common/DoubleTapGuard.js';
import { Notice } from '../common/Notice.js';
import { EventCard } from './EventCard.js';
import { LoggedMealRow } from './LoggedMealRow.js';
import { PlanCard } from './PlanCard.js';
import { SuggestedCards } from './SuggestedCards.js';

/** The height of everything on Home except the card's picture, which takes what is left. */
const FIXED_CONTENT_HEIGHT = 648;
const PICTURE_HEIGHT_RANGE = { min: 124, max: 280 };

/** The plan of `meal`, or the cards to choose one from. */
export function NextMealSection({ meal }) {
  const { t } = useTranslation();
  const freeHeight = useWindowDimensions().height - useSafeAreaInsets().top - FIXED_CONTENT_HEIGHT;
  const { min, max } = PICTURE_HEIGHT_RANGE;
  const pictureHeight = Math.max(min, Math.min(max, freeHeight));
  // Choosing a card saves a new plan record, which ends the replacement.
  const [replacedPlan, setReplacedPlan] = useState(null);
  const isReplacing = replacedPlan === meal.plan;
  const isPlanShown = meal.status === 'planned' && !isReplacing;
  const mealKey = `${meal.date}:${meal.slot}`;
  const PlanComponent = canEatPlan(meal) ? PlanCard : EventCard;

  return (
    <View style={styles.section}>
      {meal.logs.length > 0 && <LoggedMealRow meal={meal} />}
      {canEatPlan(meal) && Boolean(meal.plan.eventNote) && (
        <Notice icon="people" message={meal.plan.eventNote} />
      )}
      {isPlanShown ? (
        <PlanComponent
          meal={meal}
          pictureHeight={pictureHeight}
          onChange={() => setReplacedPlan(meal.plan)}
        />
      ) : (
        <SuggestedCards key={mealKey} meal={meal} pictureHeight={pictureHeight} />
      )}
      {isReplacing && (
        <Button
          variant="plain"
          isCompact
          label={t('home.keepPlan')}
          onPress={() => setReplacedPlan(null)}
        />
      )}
      <DoubleTapGuard contentKey={`${mealKey}:${isPlanShown}`} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
