import { areMealTimesOrdered, MAIN_SLOTS } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DateTimeField } from '../common/DateTimeField.js';
import { Notice } from '../common/Notice.js';

/**
 * The times of the three main meals. `onChange(mealTimes)` also reports times that are out of
 * order, which show an error here; check `areMealTimesOrdered` before saving.
 */
export function MealTimeFields({ mealTimes, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      {MAIN_SLOTS.map((slot) => (
        <DateTimeField
          key={slot}
          mode="time"
          label={t(`common.slot.${slot}`)}
          value={mealTimes[slot]}
          onChange={(time) => onChange({ ...mealTimes, [slot]: time })}
        />
      ))}
      {!areMealTimesOrdered(mealTimes) && <Notice message={t('onboarding.mealTimeOrder')} />}
    </>
  );
}
