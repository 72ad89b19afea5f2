import { ACTIVITY_LEVELS } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { OptionList } from '../common/OptionList.js';
import { ChoiceField } from './ChoiceField.js';

const ACTIVITY_APPEARANCES = {
  low: { icon: 'laptop-outline', accent: 'blue' },
  mid: { icon: 'walk', accent: 'orange' },
  high: { icon: 'barbell', accent: 'purple' },
};

/** The activity level. `form` is from `useGoalForm`. */
export function ActivityField({ form }) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      Control={OptionList}
      control={form.control}
      name="activity"
      label={t('goal.activity')}
      isLabelHidden
      options={ACTIVITY_LEVELS.map((value) => ({
        ...ACTIVITY_APPEARANCES[value],
        value,
        title: t(`goal.activity.${value}`),
        subtitle: t(`goal.activityHint.${value}`),
      }))}
    />
  );
}
