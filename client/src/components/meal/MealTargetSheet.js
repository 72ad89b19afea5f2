import { useState } from 'react';
import { Button } from '../common/Button.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { MealTargetSelector } from './MealTargetSelector.js';

/** Asks for a date and slot. It closes once `onConfirm({date, slot})` resolves to true. */
export function MealTargetSheet(props) {
  const { title, subtitle, confirmLabel, initialTarget, minDate, maxDate } = props;
  const [target, setTarget] = useState(initialTarget);

  async function handleConfirm() {
    if (await props.onConfirm(target)) props.onClose();
  }

  return (
    <SheetLayout
      title={title}
      subtitle={subtitle}
      footer={<Button label={confirmLabel} onPress={handleConfirm} />}
    >
      <MealTargetSelector
        target={target}
        minDate={minDate}
        maxDate={maxDate}
        onChange={setTarget}
      />
    </SheetLayout>
  );
}
