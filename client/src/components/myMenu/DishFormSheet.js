import { DISH_CATEGORIES, parseInteger, sanitizeText, sumKcal } from '@tsugimeshi/core';
import { useController, useForm } from 'react-hook-form';
import { useDishActions } from '../../hooks/useDishActions.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { EditorButtons } from '../common/EditorButtons.js';
import { FieldFrame } from '../common/FieldFrame.js';
import { FormTextField } from '../common/FormTextField.js';
import { SegmentedControl } from '../common/SegmentedControl.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';
import { DishContentFields } from './DishContentFields.js';
import { DishPhotoField } from './DishPhotoField.js';
import { SlotTagsField } from './SlotTagsField.js';

const toFormValues = ({
  name = '',
  kcal = '',
  items = [],
  slots,
  category = 'meal',
  photoKey,
}) => ({
  name,
  kcal: String(kcal),
  items,
  slots,
  category,
  photoKey: photoKey ?? null,
});

const toDishFields = ({ name, kcal, items, slots, category, photoKey }) => ({
  name: sanitizeText(name),
  kcal: items.length > 0 ? sumKcal(items) : parseInteger(kcal, 'kcal'),
  items,
  slots,
  category,
  photoKey,
});

/** Edits or deletes `dish`, or creates an own dish from `initialFields`, which must hold `slots`. */
export function DishFormSheet({ dish, initialFields = dish, onClose }) {
  const { t } = useTranslation();
  const { validateName } = useValidators();
  const { createDish, updateDish, deleteDish } = useDishActions();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: toFormValues(initialFields),
  });
  const { field: categoryField } = useController({ control, name: 'category' });
  const { field: photoField } = useController({ control, name: 'photoKey' });
  useSheetDiscardGuard(formState.isDirty);

  async function closeIfSaved(saveResult) {
    if (await saveResult) onClose();
  }

  const handleSave = handleSubmit((values) => {
    const fields = toDishFields(values);
    return closeIfSaved(dish ? updateDish(dish, fields) : createDish(fields));
  });

  const handleDelete = () => closeIfSaved(deleteDish(dish));
  const footer = <EditorButtons onSave={handleSave} onDelete={dish && handleDelete} />;

  return (
    <SheetLayout title={t(dish ? 'myMenu.edit' : 'myMenu.create')} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        validate={validateName}
      />
      <DishContentFields control={control} slot={initialFields.slots[0]} />
      <SlotTagsField control={control} name="slots" />
      <FieldFrame
        label={t('myMenu.form.category')}
        hint={categoryField.value !== 'meal' && t('myMenu.form.categoryHint')}
      >
        <SegmentedControl
          label={t('myMenu.form.category')}
          options={DISH_CATEGORIES.map((value) => ({
            value,
            label: t(`myMenu.category.${value}`),
          }))}
          value={categoryField.value}
          onChange={categoryField.onChange}
        />
      </FieldFrame>
      <DishPhotoField photoKey={photoField.value} onChange={photoField.onChange} />
    </SheetLayout>
  );
}
