import { MAX_ITEMS_PER_MEAL } from '@tsugimeshi/core';
import { useMealActions } from '../../hooks/useMealActions.js';
import { useMealLabel } from '../../hooks/useMealLabel.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Grid } from '../common/Grid.js';
import { DishPickerSheet } from '../dish/DishPickerSheet.js';
import { SlotDishList } from './SlotDishList.js';
import { SuggestedDishes } from './SuggestedDishes.js';

/** The planned `items` of `target`. `onPick` receives the new items after the user picks dishes. */
export function PlannedDishesSection({ target, items, onPick }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { planMeal } = useMealActions();
  const mealLabel = useMealLabel(target);

  const openPicker = (keptItems) =>
    openSheet(DishPickerSheet, {
      title: t('ahead.pickDishes'),
      subtitle: mealLabel,
      confirmLabel: t('home.choose'),
      slot: target.slot,
      maxItemCount: MAX_ITEMS_PER_MEAL - keptItems.length,
      onConfirm: (pickedItems) => onPick([...keptItems, ...pickedItems]),
    });

  if (items.length === 0) {
    return (
      <>
        <SuggestedDishes target={target} onSelect={onPick} />
        <Button
          variant="tonal"
          isCompact
          icon="search"
          label={t('ahead.pickDishes')}
          onPress={() => openPicker([])}
        />
      </>
    );
  }
  return (
    <>
      <SlotDishList
        items={items}
        onChange={(keptItems) => planMeal(target, { items: keptItems })}
      />
      <Grid columnCount={2}>
        <Button
          variant="tonal"
          isCompact
          icon="sync"
          label={t('home.change')}
          onPress={() => openPicker([])}
        />
        <Button
          variant="tonal"
          isCompact
          icon="add"
          label={t('ahead.addDish')}
          onPress={() => openPicker(items)}
        />
      </Grid>
    </>
  );
}
