import { joinNames } from '@tsugimeshi/core';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAiActions } from '../../hooks/useAiActions.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { useOverlay, useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Fill } from '../common/Fill.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Row.js';
import { DishCard } from '../dish/DishCard.js';
import { MealTargetSheet } from '../meal/MealTargetSheet.js';

/** A `suggestion` with the ingredients that it uses and lacks. Planning starts at `defaultTarget`. */
export function FridgeSuggestionCard({ suggestion, defaultTarget: { date, slot } }) {
  const { name, items, usedIngredients, missingIngredients } = suggestion;
  const { t, language } = useTranslation();
  const { openSheet } = useOverlay();
  const { addItemsToPlan } = useAiActions();
  const today = useToday();
  const pictureHeight = useIsWideLayout() ? 320 : 168;
  const isComplete = missingIngredients.length === 0;

  const handlePlan = () =>
    openSheet(MealTargetSheet, {
      title: t('meal.plan'),
      subtitle: name,
      confirmLabel: t('fridge.addToPlan'),
      initialTarget: { date: date < today ? today : date, slot },
      minDate: today,
      isForPlan: true,
      onConfirm: (target) => addItemsToPlan(target, items),
    });

  function renderIngredients(messageKey, ingredients, iconProps) {
    const names = ingredients.map((ingredient) => ingredient.name);
    return (
      <Row>
        <Icon size={18} {...iconProps} />
        <Fill>
          <AppText variant="caption">
            {t(messageKey, { names: joinNames(names, language) })}
          </AppText>
        </Fill>
      </Row>
    );
  }

  return (
    <DishCard
      dish={suggestion}
      badge={isComplete && t('fridge.complete')}
      pictureHeight={pictureHeight}
      onPress={handlePlan}
    >
      <View style={styles.ingredients}>
        {renderIngredients('fridge.uses', usedIngredients, {
          name: 'checkmark-circle',
          color: 'primary',
        })}
        {!isComplete &&
          renderIngredients('fridge.missing', missingIngredients, {
            name: 'basket',
            color: 'orange',
          })}
      </View>
      <Button isCompact icon="calendar" label={t('fridge.addToPlan')} onPress={handlePlan} />
    </DishCard>
  );
}

const styles = StyleSheet.create({ ingredients: { gap: SPACING.xs, marginBottom: SPACING.ms } });
