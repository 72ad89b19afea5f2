import { createItemsFromDish } from '@tsugimeshi/core';
import { useNextMealCards } from '../../hooks/useNextMealCards.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DishStrip } from '../dish/DishStrip.js';

/** The dishes that Home would offer for `target` (`{date, slot}`). `onSelect` receives the items. */
export function SuggestedDishes({ target, onSelect }) {
  const { t } = useTranslation();
  const { cards, lighterDishes } = useNextMealCards(target);
  return (
    <DishStrip
      title={t('home.cards')}
      dishes={[...cards, ...lighterDishes]}
      onSelect={(dish) => onSelect(createItemsFromDish(dish))}
    />
  );
}
