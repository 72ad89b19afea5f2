import { sumKcal } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { AddItemButton } from './AddItemButton.js';
import { ItemListEditor } from './ItemListEditor.js';

/** A card of editable `items` with their neutral total. `children` stand above the list. */
export function ItemsCard({ title, slot, items, onChange, children }) {
  const { formatKcal } = useTranslation();
  const total = items.length > 0 && (
    <AppText variant="bodyStrong" color="textSecondary">
      {formatKcal(sumKcal(items))}
    </AppText>
  );
  return (
    <Card role="group" aria-label={title} title={title} trailing={total}>
      {children}
      <ItemListEditor items={items} onChange={onChange} />
      <AddItemButton slot={slot} items={items} onChange={onChange} />
    </Card>
  );
}
