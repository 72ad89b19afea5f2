import { convertGoalValues, SEXES, UNIT_SYSTEMS } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ChipGroup } from '../common/ChipGroup.js';
import { FieldFrame } from '../common/FieldFrame.js';
import { FormTextField } from '../common/FormTextField.js';
import { ChoiceField } from './ChoiceField.js';
import { HeightField } from './HeightField.js';
import { WeightField } from './WeightField.js';

const UNIT_SYMBOLS = { metric: 'kg · cm', imperial: 'lb · ft' };

/** Sex, birth year, units, height and current weight. `form` is from `useGoalForm`. */
export function BodyFields({ form }) {
  const { t } = useTranslation();
  const { control, values } = form;

  function handleUnitsChange(units) {
    const convertedValues = convertGoalValues(form.getValues(), units);
    form.reset(convertedValues, { keepDefaultValues: true, keepIsSubmitted: true });
  }

  return (
    <>
      <ChoiceField
        Control={ChipGroup}
        control={control}
        name="sex"
        label={t('goal.sex')}
        options={SEXES.map((value) => ({ value, label: t(`goal.sex.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="birthYear"
        label={t('goal.birthYear')}
        inputMode="numeric"
        autoComplete="bday-year"
      />
      <FieldFrame label={t('goal.units')}>
        <ChipGroup
          label={t('goal.units')}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: UNIT_SYMBOLS[value] }))}
          value={values.units}
          onChange={handleUnitsChange}
        />
      </FieldFrame>
      <HeightField control={control} units={values.units} />
      <WeightField
        control={control}
        name="weight"
        label={t('goal.weight')}
        units={values.units}
        isMasked={form.isMasked('weight')}
      />
    </>
  );
}
