import { SLOTS } from '@tsugimeshi/core';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SegmentedControl } from '../common/SegmentedControl.js';

const TOMORROW = 'tomorrow';

/** Switches Home to a slot of today or to tomorrow's breakfast, by `onChange(dayIndex, slot)`. */
export function MealSwitcher({ meal, isTomorrowOffered, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const options = SLOTS.map((slot) => ({ value: slot, label: t(`common.slot.${slot}`) }));
  if (isTomorrowOffered) options.push({ value: TOMORROW, label: t('home.tomorrowBreakfast') });

  return (
    <SegmentedControl
      label={t('common.meal')}
      options={options}
      value={meal.date === today ? meal.slot : TOMORROW}
      onChange={(value) => (value === TOMORROW ? onChange(1, 'breakfast') : onChange(0, value))}
    />
  );
}
