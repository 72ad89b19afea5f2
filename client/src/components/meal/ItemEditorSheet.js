import {
  AMOUNTS,
  isInRange,
  ITEM_KCAL_RANGE,
  overrideItemKcal,
  parseDecimal,
  parseInteger,
  QUANTITY_RANGE,
  resizeItem,
  sanitizeText,
} from '@tsugimeshi/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { Button } from '../common/Button.js';
import { FieldFrame } from '../common/FieldFrame.js';
import { FormTextField } from '../common/FormTextField.js';
import { IconButton } from '../common/IconButton.js';
import { SegmentedControl } from '../common/SegmentedControl.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';

const BLANK_ITEM = { kcal: 0, amount: 'normal', quantity: 1 };

// The buttons step through 0.5, 1, 2, 3 and so on; other quantities are typed.
const incrementQuantity = (quantity) => Math.min(QUANTITY_RANGE.max, Math.floor(quantity) + 1);
const decrementQuantity = (quantity) => Math.ceil(quantity) - 1 || Math.min(quantity, 0.5);

/**
 * Edits the name, amount, quantity and kcal of `item`, or creates an item named `initialName`.
 * The sheet stays open if `onSave(item)` resolves to false.
 */
export function ItemEditorSheet({ item, initialName = item?.name ?? '', onSave, onClose }) {
  const { t } = useTranslation();
  const { validateName, validateRange } = useValidators();
  // Holds the last valid size and kcal, from which the next resize scales.
  const [sizedItem, setSizedItem] = useState(item ?? BLANK_ITEM);
  const quantity = sizedItem.quantity ?? 1;
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: {
      name: initialName,
      quantity: String(quantity),
      kcal: String(item?.kcal ?? ''),
    },
  });
  useSheetDiscardGuard(formState.isDirty);

  function setNumber(name, value) {
    setValue(name, String(value), { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  function applySize(size) {
    const resizedItem = resizeItem(sizedItem, size);
    setSizedItem(resizedItem);
    if (resizedItem.kcal !== sizedItem.kcal) setNumber('kcal', resizedItem.kcal);
  }

  function handleQuantityStep(newQuantity) {
    setNumber('quantity', newQuantity);
    applySize({ quantity: newQuantity });
  }

  function handleQuantityText(text) {
    if (isInRange(parseDecimal(text), QUANTITY_RANGE)) applySize({ quantity: parseDecimal(text) });
  }

  const handleSave = handleSubmit(async (values) => {
    const name = sanitizeText(values.name);
    const isRenamed = Boolean(item?.dishId) && name !== initialName;
    const savedItem = { ...sizedItem, name, ...(isRenamed && { hasCustomName: true }) };
    if ((await onSave(savedItem)) !== false) onClose();
  });

  return (
    <SheetLayout
      title={t(item ? 'meal.item.edit' : 'meal.item.create')}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        validate={validateName}
      />
      <FieldFrame label={t('meal.item.amount')}>
        <SegmentedControl
          label={t('meal.item.amount')}
          options={AMOUNTS.map((value) => ({ value, label: t(`common.amount.${value}`) }))}
          value={sizedItem.amount ?? 'normal'}
          onChange={(amount) => applySize({ amount })}
        />
      </FieldFrame>
      <FormTextField
        control={control}
        name="quantity"
        label={t('meal.item.quantity')}
        inputMode="decimal"
        validate={(text) => validateRange(parseDecimal(text), QUANTITY_RANGE)}
        onChangeText={handleQuantityText}
        trailing={
          <>
            <IconButton
              icon="remove-circle-outline"
              size={28}
              color="primary"
              label={t('common.decrease')}
              onPress={() => handleQuantityStep(decrementQuantity(quantity))}
            />
            <IconButton
              icon="add-circle-outline"
              size={28}
              color="primary"
              label={t('common.increase')}
              onPress={() => handleQuantityStep(incrementQuantity(quantity))}
            />
          </>
        }
      />
      <FormTextField
        control={control}
        name="kcal"
        label={t('common.calories')}
        unit={t('common.unit.kcal')}
        hint={t('meal.item.kcalHint')}
        inputMode="numeric"
        validate={(text) => validateRange(parseInteger(text, 'kcal'), ITEM_KCAL_RANGE)}
        onChangeText={(text) =>
          setSizedItem(overrideItemKcal(sizedItem, parseInteger(text, 'kcal') ?? 0))
        }
        onSubmitEditing={handleSave}
      />
    </SheetLayout>
  );
}
