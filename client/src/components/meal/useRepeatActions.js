import { describeItems, localizeItems } from '@tsugimeshi/catalog';
import { getItemsCategory, MAX_ITEMS_PER_MEAL } from '@tsugimeshi/core';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DishFormSheet } from '../myMenu/DishFormSheet.js';
import { RepeatMealSheet } from './RepeatMealSheet.js';

/** Returns the `ListRow` props of the actions that reuse what is logged in `meal`. */
export function useRepeatActions({ date, slot, logs, loggedItems, photoKeys }) {
  const { t, language } = useTranslation();
  const { openSheet } = useOverlay();
  const items = loggedItems.slice(0, MAX_ITEMS_PER_MEAL);

  const handleSaveDish = () =>
    openSheet(DishFormSheet, {
      initialFields: {
        name: describeItems(items, language),
        items: localizeItems(items, language),
        slots: [slot],
        category: items.length > 0 ? getItemsCategory(items) : undefined,
        photoKey: photoKeys.at(-1),
      },
    });

  return [
    items.length > 0 && {
      title: t('myMenu.repeat.title'),
      icon: 'repeat',
      onPress: () => openSheet(RepeatMealSheet, { source: { date, slot }, items }),
    },
    logs.length > 0 && { title: t('myMenu.saveMeal'), icon: 'bookmark', onPress: handleSaveDish },
  ].filter(Boolean);
}
