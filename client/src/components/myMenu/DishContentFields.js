import { ITEM_KCAL_RANGE, parseInteger, sumKcal } from '@tsugimeshi/core';
import { useController } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { FieldFrame } from '../common/FieldFrame.js';
import { FormTextField } from '../common/FormTextField.js';
import { AddItemButton } from '../meal/AddItemButton.js';
import { ItemListEditor } from '../meal/ItemListEditor.js';

/** The dish form's `items`, or its typed `kcal` while it has none. Dishes of `slot` are offered first. */
export function DishContentFields({ control, slot }) {
  const { t, formatKcal } = useTranslation();
  const { validateRange } = useValidators();
  const { value: items, onChange } = useController({ control, name: 'items' }).field;
  const validateKcal = (text, values) =>
    values.items.length > 0
      ? undefined
      : validateRange(parseInteger(text, 'kcal'), ITEM_KCAL_RANGE);

  return (
    <>
      {items.length > 0 ? (
        <FieldFrame label={`${t('myMenu.form.items')} · ${formatKcal(sumKcal(items))}`}>
          <ItemListEditor items={items} onChange={onChange} />
        </FieldFrame>
      ) : (
        <FormTextField
          control={control}
          name="kcal"
          label={t('common.calories')}
          unit={t('common.unit.kcal')}
          hint={t('myMenu.form.kcalHint')}
          inputMode="numeric"
          validate={validateKcal}
        />
      )}
      <AddItemButton slot={slot} items={items} onChange={onChange} />
    </>
  );
}
