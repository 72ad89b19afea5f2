import { describeItems } from '@tsugimeshi/catalog';
import { sumKcal } from '@tsugimeshi/core';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { EmptyState } from '../common/EmptyState.js';
import { DishCard } from '../dish/DishCard.js';
import { DishPickerSheet } from '../dish/DishPickerSheet.js';

/** Shows the treat's `items`, or invites a choice. `onChange` receives `{dishId, items}`. */
export function TreatDishCard({ items, slot, onChange }) {
  const { t, language } = useTranslation();
  const { openSheet } = useOverlay();
  const pictureHeight = useIsWideLayout() ? 320 : 160;

  const handlePick = () =>
    openSheet(DishPickerSheet, {
      title: t('home.chooseDish'),
      confirmLabel: t('home.choose'),
      slot,
      onConfirm: (pickedItems, [dish]) => onChange({ dishId: dish.id, items: pickedItems }),
    });

  if (items.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="gift"
          accent="purple"
          title={t('treatDay.emptyTitle')}
          message={t('treatDay.emptyMessage')}
        >
          <Button variant="tonal" icon="search" label={t('home.chooseDish')} onPress={handlePick} />
        </EmptyState>
      </Card>
    );
  }
  const dish = { name: describeItems(items, language), kcal: sumKcal(items), items };
  return (
    <DishCard dish={dish} pictureHeight={pictureHeight} onPress={handlePick}>
      <Button variant="tonal" isCompact icon="sync" label={t('home.change')} onPress={handlePick} />
    </DishCard>
  );
}
