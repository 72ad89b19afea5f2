import { createItemsFromDish, MAX_ITEMS_PER_MEAL, sumKcal } from '@tsugimeshi/core';
import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import { useOverlay, useServices } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Chip } from '../common/Chip.js';
import { Notice } from '../common/Notice.js';
import { Row } from '../common/Row.js';
import { SearchField } from '../common/SearchField.js';
import { ItemEditorSheet } from '../meal/ItemEditorSheet.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';
import { DishPickerList } from './DishPickerList.js';

/**
 * Picks several dishes by search, or by a typed name and kcal.
 * @param {string} props.slot The slot whose dishes are listed first.
 * @param {number} [props.maxItemCount] How many items the destination can still take.
 * @param {boolean} [props.isStandardOnly] Offers only the catalog.
 * @param {(items: object[], dishes: object[]) => unknown} props.onConfirm The sheet stays open if it
 *   resolves to false.
 */
export function DishPickerSheet(props) {
  const { title, subtitle, confirmLabel, slot, isStandardOnly, onConfirm, onClose } = props;
  const { maxItemCount = MAX_ITEMS_PER_MEAL } = props;
  const { t, formatKcal } = useTranslation();
  const { openSheet } = useOverlay();
  const { createUuid } = useServices();
  const [query, setQuery] = useState('');
  const [selectedDishes, setSelectedDishes] = useState([]);
  const items = selectedDishes.flatMap(createItemsFromDish);
  const hasTooManyItems = items.length > maxItemCount;
  useSheetDiscardGuard(items.length > 0);

  const toggleDish = useCallback(
    (dish) =>
      setSelectedDishes((dishes) =>
        dishes.some(({ id }) => id === dish.id)
          ? dishes.filter(({ id }) => id !== dish.id)
          : [...dishes, dish],
      ),
    [],
  );

  const handleTypeItem = () =>
    openSheet(ItemEditorSheet, {
      initialName: query.trim(),
      onSave: (item) => toggleDish({ ...item, id: createUuid(), items: [item] }),
    });

  async function handleConfirm() {
    if ((await onConfirm(items, selectedDishes)) !== false) onClose();
  }

  const footer = items.length > 0 && (
    <>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <Row>
          {selectedDishes.map((dish) => (
            <Chip
              key={dish.id}
              role="button"
              icon="close"
              label={dish.name}
              aria-label={t('common.removeNamed', { name: dish.name })}
              onPress={() => toggleDish(dish)}
            />
          ))}
        </Row>
      </ScrollView>
      {hasTooManyItems && (
        <Notice message={t('errors.tooManyItems', { max: MAX_ITEMS_PER_MEAL })} />
      )}
      <Button
        label={`${confirmLabel ?? t('common.add')} · ${formatKcal(sumKcal(items))}`}
        isDisabled={hasTooManyItems}
        onPress={handleConfirm}
      />
    </>
  );

  return (
    <SheetLayout title={title} subtitle={subtitle} footer={footer} isFullHeight>
      <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
      {!isStandardOnly && (
        <Button
          variant="tonal"
          isCompact
          icon="create-outline"
          label={t('picker.typeItem')}
          onPress={handleTypeItem}
        />
      )}
      <DishPickerList
        query={query}
        slot={slot}
        isStandardOnly={isStandardOnly}
        selectedDishes={selectedDishes}
        onToggle={toggleDish}
      />
    </SheetLayout>
  );
}
