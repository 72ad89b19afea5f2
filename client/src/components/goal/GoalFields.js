import { GOALS } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { OptionList } from '../common/OptionList.js';
import { ChoiceField } from './ChoiceField.js';
import { TargetDateField } from './TargetDateField.js';
import { WeightField } from './WeightField.js';

const GOAL_APPEARANCES = {
  lose: { icon: 'flag', accent: 'orange' },
  keep: { icon: 'leaf', accent: 'blue' },
};

/** The goal and, for "lose", its target weight and date. `form` is from `useGoalForm`. */
export function GoalFields({ form }) {
  const { t } = useTranslation();
  const { control, values, parsed, formState } = form;
  // The BMI refusal shows while typing; other errors wait for a submit.
  const targetError =
    parsed.errors.targetWeight?.code === 'belowMinimum'
      ? form.describeError(parsed.errors.targetWeight)
      : formState.errors.targetWeight?.message;

  return (
    <>
      <ChoiceField
        Control={OptionList}
        control={control}
        name="goal"
        label={t('goal.goal')}
        isLabelHidden
        options={GOALS.map((value) => ({
          ...GOAL_APPEARANCES[value],
          value,
          title: t(`goal.goal.${value}`),
        }))}
      />
      {values.goal === 'lose' && (
        <>
          <WeightField
            control={control}
            name="targetWeight"
            label={t('goal.targetWeight')}
            units={values.units}
            isMasked={form.isMasked('targetWeight')}
            error={targetError}
          />
          <TargetDateField control={control} fields={parsed.fields} />
        </>
      )}
    </>
  );
}
