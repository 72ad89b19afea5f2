import { MAX_ITEMS_PER_MEAL } from '@tsugimeshi/core';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { DishPickerSheet } from '../dish/DishPickerSheet.js';

/** Opens the dish picker for `slot`, and passes `items` with the picked ones to `onChange`. */
export function AddItemButton({ slot, items, onChange }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();

  const handlePress = () =>
    openSheet(DishPickerSheet, {
      title: t('meal.addItem'),
      slot,
      maxItemCount: MAX_ITEMS_PER_MEAL - items.length,
      onConfirm: (pickedItems) => onChange([...items, ...pickedItems]),
    });

  return (
    <Button variant="tonal" isCompact icon="add" label={t('meal.addItem')} onPress={handlePress} />
  );
}
