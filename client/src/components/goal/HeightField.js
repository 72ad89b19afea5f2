import { useFormState } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { FieldFrame } from '../common/FieldFrame.js';
import { FormTextField } from '../common/FormTextField.js';
import { Grid } from '../common/Grid.js';

/** The height in cm, or in feet and inches with one error below both. */
export function HeightField({ control, units }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name: 'height' });
  const label = t('goal.height');

  if (units !== 'imperial') {
    return (
      <FormTextField control={control} name="height" label={label} unit="cm" inputMode="decimal" />
    );
  }
  return (
    <FieldFrame label={label} error={errors.height?.message}>
      <Grid columnCount={2}>
        <FormTextField
          control={control}
          name="height"
          label={t('goal.heightFeet')}
          isLabelHidden
          error={undefined}
          aria-invalid={Boolean(errors.height)}
          unit="ft"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="inches"
          label={t('goal.heightInches')}
          isLabelHidden
          unit="in"
          inputMode="decimal"
        />
      </Grid>
    </FieldFrame>
  );
}
