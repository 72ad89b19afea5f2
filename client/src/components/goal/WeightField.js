import { getWeightUnit } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { FormTextField } from '../common/FormTextField.js';

const MASK = '••••';

/** A form field for a body weight. With `isMasked`, a blank field stands for the saved weight. */
export function WeightField({ units, isMasked, hint, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      unit={getWeightUnit(units)}
      inputMode="decimal"
      autoComplete="off"
      placeholder={isMasked ? MASK : undefined}
      hint={hint ?? (isMasked && t('goal.maskedHint'))}
      {...fieldProps}
    />
  );
}
