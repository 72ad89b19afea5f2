import { SLOTS } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SegmentedControl } from '../common/SegmentedControl.js';

/** Chooses breakfast, lunch, dinner or snack. */
export function SlotSelector({ value, onChange }) {
  const { t } = useTranslation();
  const options = SLOTS.map((slot) => ({ value: slot, label: t(`common.slot.${slot}`) }));
  return (
    <SegmentedControl
      label={t('common.meal')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
