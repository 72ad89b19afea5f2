import { useNavigation } from '@react-navigation/native';
import { describeItems } from '@tsugimeshi/catalog';
import { sumKcal } from '@tsugimeshi/core';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AddSheet } from '../addSheet/AddSheet.js';
import { Button } from '../common/Button.js';
import { HomeDishCard } from './HomeDishCard.js';

/** What was eaten at a main `meal`, as one card with a button that logs more to it. */
export function EatenCard({ meal: { date, slot, loggedItems: items, photoKeys } }) {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const name = describeItems(items, language);

  return (
    <HomeDishCard
      dish={{ name, kcal: sumKcal(items), items, photoKey: photoKeys[0] }}
      badge={t('meal.status.eaten')}
      onPress={() => navigation.navigate('MealDetail', { date, slot })}
    >
      <Button
        variant="tonal"
        icon="add"
        label={t('home.addToMeal')}
        onPress={() => openSheet(AddSheet, { initialTarget: { date, slot } })}
      />
    </HomeDishCard>
  );
}
